import type { ReactNode } from 'react';
import { Loading } from '../components/states';

export default function AuthArea(): ReactNode {
  return <Loading />;
}
