import type { View } from 'react-native';

/** Scrolls a view into sight after a key has selected it. */
export type Reveal = (view: View | null) => void;
