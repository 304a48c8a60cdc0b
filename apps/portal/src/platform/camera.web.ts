import type { ReceiptCamera } from './camera-types';
import { photoFrom } from './photo';
import { chooseImage } from './photo-sources.web';

/** The phone's own camera app takes the photo, so the page needs no permission. */
export function useCamera(): ReceiptCamera {
  return {
    available: matchMedia('(pointer: coarse)').matches,
    takePhoto: onPreparing => photoFrom(chooseImage('environment'), onPreparing),
    view: null,
  };
}
