import { useSyncExternalStore } from 'react';
import type { UseSystemScheme } from './types';

const dark = matchMedia('(prefers-color-scheme: dark)');

function subscribe(changed: () => void): () => void {
  dark.addEventListener('change', changed);
  return () => dark.removeEventListener('change', changed);
}

// react-native-web's useColorScheme misses a change between its first drawing and its effect.
export const useSystemScheme: UseSystemScheme = () =>
  useSyncExternalStore(subscribe, () => (dark.matches ? 'dark' : 'light'));
