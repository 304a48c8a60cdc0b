import type { ReactNode } from 'react';
import type { OffstageProps } from './types';

/** Phones animate between screens, and detach those that are out of view themselves. */
export function Offstage({ children }: OffstageProps): ReactNode {
  return children;
}
