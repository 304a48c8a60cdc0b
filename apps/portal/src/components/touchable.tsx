import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useOwnPress } from './use-own-press';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

interface KeyEvent {
  key: string;
  preventDefault: () => void;
}

/** Anything that can be pressed: a button unless told otherwise, with a pressed and a hovered look. */
export function Touchable({ role = 'button', style, onPress, ...rest }: TouchableProps): ReactNode {
  const press = useOwnPress(onPress);
  // react-native-web presses only buttons with the space bar.
  const keys = role !== 'button' && {
    onKeyDown(event: KeyEvent) {
      if (event.key !== ' ' || rest.disabled) return;
      event.preventDefault();
      onPress?.();
    },
  };
  return (
    <Pressable
      role={role}
      onPress={press}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...keys}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.97)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
