import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { ZoomSurfaceProps } from './types';
import { gesture, type Point } from './view';

function fingers({ nativeEvent }: GestureResponderEvent): Point[] {
  return nativeEvent.touches.map(touch => ({ x: touch.pageX, y: touch.pageY }));
}

export function ZoomSurface({ label, zoomed, onAdjust, children }: ZoomSurfaceProps): ReactNode {
  const last = useRef<Point[]>([]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={StyleSheet.absoluteFill}
      onMoveShouldSetResponder={event => zoomed || fingers(event).length > 1}
      onResponderTerminationRequest={() => false}
      onResponderGrant={event => {
        last.current = fingers(event);
        // True keeps Android's scroll view from taking the gesture.
        return true;
      }}
      onResponderMove={event => {
        const now = fingers(event);
        if (now.length === last.current.length) {
          const { factor, by } = gesture(last.current, now);
          onAdjust({ factor, by });
        }
        last.current = now;
      }}
    >
      {children}
    </View>
  );
}
