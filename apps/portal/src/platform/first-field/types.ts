import type { View } from 'react-native';

/** Puts the caret in the first text field of `within`, where there is a keyboard to type on. */
export type FocusFirstField = (within: View | null) => void;
