import { useEffect, useEffectEvent } from 'react';
import { keys } from '../platform/shortcuts';
import type { Shortcuts } from '../platform/shortcuts/types';
import { useScreenFocused } from './use-screen-focused';

/**
 * Single keys for the screen in view. A held key acts once, and a run of typing never acts. A run's
 * first letter looks like a shortcut, so one that changes a record must await `keys.stoodAlone()`.
 */
export function useShortcuts(shortcuts: Shortcuts): void {
  const focused = useScreenFocused();
  const current = useEffectEvent(() => shortcuts);
  useEffect(() => (focused ? keys.listen(() => current()) : undefined), [focused]);
}
