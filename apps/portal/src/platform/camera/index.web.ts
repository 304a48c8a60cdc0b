import { photoFrom } from '../photo';
import { chooseImage } from '../photo/sources.web';
import type { ReceiptCamera } from './types';

/** The phone's own camera app takes the photo, so the page needs no permission. */
export function useCamera(): ReceiptCamera {
  return {
    available: matchMedia('(pointer: coarse)').matches,
    takePhoto: onPreparing => photoFrom(chooseImage('environment'), onPreparing),
    view: null,
  };
}
