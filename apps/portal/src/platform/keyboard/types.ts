import type { RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

/** For a ScrollView that shrinks above the keyboard, which can leave the focused field out of view. */
export type UseFieldInView = () => ScrollViewProps & { ref?: RefObject<ScrollView | null> };

export type UseKeyboardOpen = () => boolean;
