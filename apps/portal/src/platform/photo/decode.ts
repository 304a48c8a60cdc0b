import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { readPdf } from './pdf-bytes';
import { drawFirstPage } from '../pdf/drawer';
import type { DecodeImage, Size } from './types';

async function render(source: string | ImageRef, sizes: Size[] = []): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    for (const size of sizes) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Android samples four pixels when it scales, so one large step would break up thin strokes. */
function halvings(from: Size, to: Size): Size[] {
  const half = { width: Math.round(from.width / 2), height: Math.round(from.height / 2) };
  return half.width > to.width ? [half, ...halvings(half, to)] : [to];
}

/** The library applies the EXIF orientation as it loads, and writes no metadata. */
export const decodeImage: DecodeImage = async ({ uri, type }) => {
  const pdf = type === 'application/pdf';
  const image = await render(pdf ? await drawFirstPage(await readPdf(new File(uri))) : uri);
  return {
    width: image.width,
    height: image.height,
    async toJpeg(size, quality) {
      const resized = await render(image, halvings(image, size));
      const saved = await resized
        .saveAsync({ format: SaveFormat.JPEG, compress: quality })
        .finally(() => resized.release());
      const file = new File(saved.uri);
      return file.arrayBuffer().finally(() => file.delete());
    },
    release: () => image.release(),
  };
};
