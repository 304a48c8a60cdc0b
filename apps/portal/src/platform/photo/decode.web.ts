import { overlay } from '../../theme/overlay';
import { readPdf } from './pdf-bytes';
import type { DecodeImage } from './types';

const PDF_WIDTH = 1600;

/** A file's name and type are not to be trusted: Windows gives a HEIC file no type at all. */
const PDF_START = /^.{0,512}%PDF-/s;
const HEIC_START = /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s;

type Drawable = HTMLImageElement | HTMLCanvasElement | ImageBitmap;

/** Each converter outweighs the app, so it is fetched only for a file that needs it. */
async function open(uri: string): Promise<Drawable> {
  const image = new Image();
  image.src = uri;
  try {
    await image.decode();
    return image;
  } catch (error) {
    const blob = await (await fetch(uri)).blob();
    const start = new TextDecoder('latin1').decode(await blob.slice(0, 1024).arrayBuffer());
    if (HEIC_START.test(start))
      return (await import('heic-to/csp')).heicTo({ blob, type: 'bitmap' });
    if (!PDF_START.test(start)) throw error;
    const bytes = new Uint8Array(await readPdf(blob));
    const [page] = await (await import('../pdf/worker.web')).drawPages(bytes, PDF_WIDTH, 1);
    if (!page) throw error;
    return page;
  }
}

/** The browser applies the EXIF orientation as it decodes, and a canvas writes no metadata. */
export const decodeImage: DecodeImage = async ({ uri }) => {
  const image = await open(uri);
  const canvas = document.createElement('canvas');
  return {
    width: image.width,
    height: image.height,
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
