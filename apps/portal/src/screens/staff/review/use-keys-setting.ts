import { createContext, useContext } from 'react';
import { hasShortcuts } from '../../../platform/shortcuts';
import { useIsWide } from '../../../theme/theme';

/** Single-key shortcuts can be turned off, since speech input sets them off by accident. */
export const KeysSetting = createContext<{ on: boolean; set: (on: boolean) => void }>({
  on: true,
  set: () => undefined,
});

export function useKeysOn(): boolean {
  const { on } = useContext(KeysSetting);
  return useIsWide() && hasShortcuts && on;
}

/** Adds its key to a button's label while the keys are on. */
export function useKeyLabel(): (label: string, key: string) => string {
  const on = useKeysOn();
  return (label, key) => (on ? `${label} (${key})` : label);
}
