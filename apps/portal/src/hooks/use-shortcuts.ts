import { useEffect, useEffectEvent } from 'react';
import { listenForKeys } from '../platform/shortcuts';
import type { Shortcuts } from '../platform/shortcuts/types';
import { useScreenFocused } from './use-screen-focused';

/** Single keys for the screen in view. A held key acts once, and typing in a field never acts. */
export function useShortcuts(shortcuts: Shortcuts, scope: 'page' | 'dialog' = 'page'): void {
  const focused = useScreenFocused();
  const onKey = useEffectEvent((key: string) => {
    const act = shortcuts[key];
    if (act) act();
    return Boolean(act);
  });
  useEffect(
    () => (focused ? listenForKeys(scope, key => onKey(key)) : undefined),
    [focused, scope],
  );
}
