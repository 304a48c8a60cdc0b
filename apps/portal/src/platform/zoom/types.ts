import type { ReactNode } from 'react';
import type { Adjustment } from './view';

export interface PhotoZoomProps {
  uri: string | undefined;
  visible: boolean;
  onClose(): void;
}

export interface InlineZoomProps {
  uri: string;
  /** What a screen reader says of the photo. */
  label: string;
}

/** Turns the gestures over its children into adjustments. It fills its parent. */
export interface ZoomSurfaceProps {
  label: string;
  /** Until then, a one-finger drag scrolls the page around the photo. */
  zoomed: boolean;
  onAdjust(adjustment: Adjustment): void;
  children: ReactNode;
}
