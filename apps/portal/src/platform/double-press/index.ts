import type { NativeTouchEvent } from 'react-native';
import type { IsSecondPress } from './types';

const WITHIN = { ms: 400, points: 24 };

let last: NativeTouchEvent | undefined;

export const isSecondPress: IsSecondPress = ({ nativeEvent: touch }) => {
  const first = last;
  last = touch;
  return (
    first !== undefined &&
    touch.timestamp - first.timestamp < WITHIN.ms &&
    Math.hypot(touch.pageX - first.pageX, touch.pageY - first.pageY) < WITHIN.points
  );
};
