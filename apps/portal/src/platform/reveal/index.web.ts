import type { View } from 'react-native';

export function reveal(view: View | null): void {
  (view as HTMLElement | null)?.scrollIntoView({ block: 'nearest' });
}
