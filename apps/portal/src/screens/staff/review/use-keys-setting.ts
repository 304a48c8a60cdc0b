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
