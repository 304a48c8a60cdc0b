import { overlay } from '../../theme/overlay';
import type { DecodeImage } from './types';

/** The browser applies the EXIF orientation as it decodes, and a canvas writes no metadata. */
export const decodeImage: DecodeImage = async uri => {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const canvas = document.createElement('canvas');
  return {
    width: image.naturalWidth,
    height: image.naturalHeight,
    async toJpeg({ width, height }, quality) {
      Object.assign(canvas, { width, height });
      const context = canvas.getContext('2d');
      if (!context) throw new Error('The browser gave no canvas.');
      // JPEG has no transparency: dark text on a clear PNG would turn black on black.
      context.fillStyle = overlay.paper;
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, 0, 0, width, height);
      const jpeg = await new Promise<Blob | null>(resolve =>
        canvas.toBlob(resolve, 'image/jpeg', quality),
      );
      if (!jpeg) throw new Error('The browser could not encode the photo.');
      return jpeg.arrayBuffer();
    },
    // Safari caps the memory of all canvases, and frees it late unless they are emptied.
    release: () => Object.assign(canvas, { width: 0, height: 0 }),
  };
};
