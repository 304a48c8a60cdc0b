import { useEffect, useRef, type ReactNode } from 'react';
import type { ZoomSurfaceProps } from './types';
import { gesture, type Point } from './view';

const STEP = 60;

const ARROWS: Record<string, Point> = {
  ArrowLeft: { x: STEP, y: 0 },
  ArrowRight: { x: -STEP, y: 0 },
  ArrowUp: { x: 0, y: STEP },
  ArrowDown: { x: 0, y: -STEP },
};

function pointOf(event: Pick<MouseEvent, 'clientX' | 'clientY' | 'currentTarget'>): Point {
  const { left, top, width, height } = (event.currentTarget as Element).getBoundingClientRect();
  return { x: event.clientX - left - width / 2, y: event.clientY - top - height / 2 };
}

export function ZoomSurface({ label, zoomed, onAdjust, children }: ZoomSurfaceProps): ReactNode {
  const surface = useRef<HTMLDivElement>(null);
  const pointers = useRef(new Map<number, Point>()).current;

  // React's own wheel handlers are passive, and so can't stop the page from scrolling.
  useEffect(() => {
    const element = surface.current;
    const onWheel = (event: WheelEvent) => {
      if (!zoomed && event.deltaY > 0 && !event.ctrlKey) return;
      event.preventDefault();
      // A trackpad's pinch arrives as small turns of the wheel with Ctrl held.
      const speed = event.ctrlKey ? 0.01 : 0.002;
      onAdjust({ factor: Math.exp(-event.deltaY * speed), around: pointOf(event) });
    };
    element?.addEventListener('wheel', onWheel, { passive: false });
    return () => element?.removeEventListener('wheel', onWheel);
  }, [zoomed, onAdjust]);

  return (
    <div
      ref={surface}
      role="img"
      aria-label={label}
      tabIndex={0}
      onDoubleClick={event => onAdjust({ factor: zoomed ? 0 : 2.5, around: pointOf(event) })}
      onKeyDown={event => {
        const by = ARROWS[event.key];
        if (!by || !zoomed) return;
        event.preventDefault();
        event.stopPropagation();
        onAdjust({ by });
      }}
      onPointerDown={event => {
        event.currentTarget.setPointerCapture(event.pointerId);
        pointers.set(event.pointerId, pointOf(event));
      }}
      onPointerMove={event => {
        if (!pointers.has(event.pointerId)) return;
        const before = [...pointers.values()];
        pointers.set(event.pointerId, pointOf(event));
        onAdjust(gesture(before, [...pointers.values()]));
      }}
      onLostPointerCapture={event => pointers.delete(event.pointerId)}
      style={{
        position: 'absolute',
        inset: 0,
        outlineOffset: -2,
        userSelect: 'none',
        cursor: zoomed ? 'grab' : 'zoom-in',
        touchAction: zoomed ? 'none' : 'pan-y',
      }}
    >
      {children}
    </div>
  );
}
