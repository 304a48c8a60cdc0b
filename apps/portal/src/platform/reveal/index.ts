import type { View } from 'react-native';

/** Scrolls a view into sight after a key has selected it. Phones have no such keys. */
export function reveal(_view: View | null): void {}
