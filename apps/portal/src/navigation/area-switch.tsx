import { lazy, type ReactNode } from 'react';
import { useAppSelector } from '../hooks/use-store';
import { CustomerArea } from './customer-area';

const AuthArea = lazy(() => import('./auth-area'));
const StaffArea = lazy(() => import('./staff-area'));

export function AreaSwitch(): ReactNode {
  const session = useAppSelector(state => state.session);
  if (!session) return <AuthArea />;
  const { id, role } = session.account;
  return role === 'customer' ? <CustomerArea key={id} /> : <StaffArea key={id} />;
}
