import type { GestureResponderEvent } from 'react-native';

/** Told of every press. True for the second of a double click or double tap. */
export type IsSecondPress = (event: GestureResponderEvent) => boolean;
