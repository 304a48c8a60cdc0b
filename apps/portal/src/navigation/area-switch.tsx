import { lazy, type ReactNode, Suspense, useState } from 'react';
import { Loading } from '../components/states';
import { useLiveSession } from '../hooks/use-live-session';
import { useAppSelector } from '../hooks/use-store';
import { CustomerArea } from './customer-area';

const AuthArea = lazy(() => import('./auth-area'));
const StaffArea = lazy(() => import('./staff-area'));

export function AreaSwitch(): ReactNode {
  const session = useLiveSession();
  const accountId = useAppSelector(state => state.session?.account.id);
  const [lastAccountId, setLastAccountId] = useState(accountId);
  if (accountId && accountId !== lastAccountId) setLastAccountId(accountId);
  if (session === undefined) return <Loading />;

  const SignedInArea = session?.account.role === 'customer' ? CustomerArea : StaffArea;
  return (
    // The key unmounts one account's screens at once, even while the next area's code is loading.
    <Suspense key={`${accountId} ${session?.mustChangePin}`} fallback={<Loading />}>
      {session && !session.mustChangePin ? (
        <SignedInArea />
      ) : (
        <AuthArea mustChangePin={session !== null} lastAccountId={lastAccountId} />
      )}
    </Suspense>
  );
}
