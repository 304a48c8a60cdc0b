import { lazy, type ReactNode, Suspense } from 'react';
import { Loading } from '../components/states';
import { useAppSelector } from '../hooks/use-store';
import { CustomerArea } from './customer-area';

const AuthArea = lazy(() => import('./auth-area'));
const StaffArea = lazy(() => import('./staff-area'));

export function AreaSwitch(): ReactNode {
  const session = useAppSelector(state => state.session);
  const SignedInArea = session?.account.role === 'customer' ? CustomerArea : StaffArea;
  return (
    // The key unmounts one account's screens at once, even while the next area's code is loading.
    <Suspense key={`${session?.account.id} ${session?.mustChangePin}`} fallback={<Loading />}>
      {session && !session.mustChangePin ? (
        <SignedInArea />
      ) : (
        <AuthArea mustChangePin={session !== null} />
      )}
    </Suspense>
  );
}
