import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { OffstageProps } from './types';

/** React Navigation only covers a screen that is out of view, which Tab would still walk through. */
export function Offstage({ children }: OffstageProps): ReactNode {
  const focused = useIsFocused();
  return (
    <div
      data-offstage={focused ? undefined : ''}
      style={{ display: focused ? 'contents' : 'none' }}
    >
      {children}
    </div>
  );
}
