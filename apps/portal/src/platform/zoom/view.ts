import type { Size } from '../photo/types';

/** Measured from the centre of the frame. */
export interface Point {
  x: number;
  y: number;
}

export interface ZoomView extends Point {
  scale: number;
}

export interface Adjustment {
  factor?: number;
  around?: Point;
  by?: Point;
}

export const FITTED: ZoomView = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 6;

/** The size at which the whole photo fits the frame. */
export function fitInside(photo: Size, frame: Size): Size {
  const ratio = Math.min(frame.width / photo.width, frame.height / photo.height);
  return { width: photo.width * ratio, height: photo.height * ratio };
}

export function turn({ width, height }: Size, quarterTurns: number): Size {
  return quarterTurns % 2 ? { width: height, height: width } : { width, height };
}

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

/**
 * Zooms by `factor` around a point, and then moves by `by`.
 * The photo can't leave the frame, and a long screenshot can always grow to the frame's width.
 */
export function adjust(
  view: ZoomView,
  { factor = 1, around = FITTED, by = FITTED }: Adjustment,
  fitted: Size,
  frame: Size,
): ZoomView {
  const filling = Math.max(frame.width / fitted.width, frame.height / fitted.height);
  const scale = clamp(view.scale * factor, 1, Math.max(MAX_SCALE, filling));
  const offset = (axis: 'x' | 'y', side: keyof Size) => {
    const room = Math.max(0, (fitted[side] * scale - frame[side]) / 2);
    const zoomed = around[axis] + ((view[axis] - around[axis]) * scale) / view.scale;
    return clamp(zoomed + by[axis], -room, room);
  };
  return { scale, x: offset('x', 'width'), y: offset('y', 'height') };
}

function centre(points: Point[]): Point {
  const mean = (axis: keyof Point) => points.reduce((sum, at) => sum + at[axis], 0) / points.length;
  return { x: mean('x'), y: mean('y') };
}

function spread([first, second]: Point[]): number {
  return (first && second && Math.hypot(first.x - second.x, first.y - second.y)) || 1;
}

/** What moving the same one or two fingers from `before` to `after` asks for. */
export function gesture(before: Point[], after: Point[]): Adjustment {
  const [from, to] = [centre(before), centre(after)];
  const by = { x: to.x - from.x, y: to.y - from.y };
  return { factor: spread(after) / spread(before), around: from, by };
}
