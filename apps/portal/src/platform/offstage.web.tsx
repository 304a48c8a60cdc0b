import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

/** React Navigation only covers a screen that is out of view, which Tab would still walk through. */
export function Offstage({ children }: { children: ReactNode }): ReactNode {
  return <div style={{ display: useIsFocused() ? 'contents' : 'none' }}>{children}</div>;
}
