import { type ReactNode, type TouchEvent, useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import type { PullToRefreshProps } from './types';

const TRIGGER = 56;

/** react-native-web's RefreshControl does nothing. The scroll view arrives here as the child. */
export function PullToRefresh({ colour, onRefresh, children }: PullToRefreshProps): ReactNode {
  const startY = useRef<number | null>(null);
  const [pull, setPull] = useState(0);

  function begin({ currentTarget, target, touches }: TouchEvent): void {
    const scroller = currentTarget.lastElementChild;
    // React also bubbles touches here from dialogs, which lie outside the scroll view.
    const atTop = scroller?.scrollTop === 0 && scroller.contains(target as Node);
    startY.current = atTop ? (touches[0]?.clientY ?? null) : null;
  }

  function pullOf({ changedTouches: { 0: touch } }: TouchEvent): number {
    if (startY.current === null || !touch) return 0;
    return Math.min(TRIGGER, Math.max(0, (touch.clientY - startY.current - 10) / 2));
  }

  function end(event: TouchEvent): void {
    if (pullOf(event) === TRIGGER) onRefresh?.();
    setPull(0);
  }

  return (
    <div
      style={{ display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 }}
      onTouchStart={begin}
      onTouchMove={event => setPull(pullOf(event))}
      onTouchEnd={end}
      onTouchCancel={() => setPull(0)}
    >
      {pull > 0 && (
        <ActivityIndicator
          aria-hidden
          color={colour}
          style={{ height: pull, opacity: pull / TRIGGER }}
        />
      )}
      {children}
    </div>
  );
}
