import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { isSecondPress } from '../platform/double-press';

let pressedId: string | undefined;

/**
 * A press handler that ignores the second half of a double click which began on another control,
 * such as the button of a dialog that has closed over this one.
 */
export function useOwnPress(onPress?: () => void): (event?: GestureResponderEvent) => void {
  const id = useId();
  return event => {
    if (event && isSecondPress(event) && pressedId !== id) return;
    pressedId = id;
    onPress?.();
  };
}
