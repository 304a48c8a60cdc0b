import type { ReactNode } from 'react';
import type { PhotoOutcome } from '../photo/types';

export interface ReceiptCamera {
  /** False in a desktop browser, where "Camera" would only open the file picker again. */
  available: boolean;
  takePhoto(onPreparing?: () => void): Promise<PhotoOutcome>;
  /** The viewfinder. Render it anywhere in the screen. */
  view: ReactNode;
}
