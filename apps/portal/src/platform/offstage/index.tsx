import type { ReactNode } from 'react';

/** Phones animate between screens, and detach those that are out of view themselves. */
export function Offstage({ children }: { children: ReactNode }): ReactNode {
  return children;
}
