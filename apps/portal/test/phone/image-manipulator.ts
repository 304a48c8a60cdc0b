// Stands in for expo-image-manipulator, with sharp doing the native side's work on real pixels.
import { randomUUID } from 'node:crypto';
import sharp, { type OutputInfo } from 'sharp';
import { disk } from './disk';

type Pixels = { data: Buffer; info: OutputInfo };

const open = ({ data, info: { width, height, channels } }: Pixels) =>
  sharp(data, { raw: { width, height, channels } });

const bytesAt = (uri: string) =>
  uri.startsWith('data:') ? Buffer.from(uri.split(',')[1]!, 'base64') : disk.read(uri);

function imageRef(pixels: Pixels) {
  return {
    pixels,
    width: pixels.info.width,
    height: pixels.info.height,
    async saveAsync({ compress }: { compress: number }) {
      const uri = `file:///cache/ImageManipulator/${randomUUID()}.jpg`;
      const quality = Math.round(compress * 100);
      disk.files.set(uri, await open(pixels).jpeg({ quality }).toBuffer());
      return { uri };
    },
    release() {},
  };
}

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate(source: string | { pixels: Pixels }) {
    let size: { width: number; height: number } | undefined;
    return {
      resize: (wanted: typeof size) => void (size = wanted),
      async renderAsync() {
        const image =
          typeof source === 'string' ? sharp(bytesAt(source)).autoOrient() : open(source.pixels);
        if (size) image.resize({ ...size, fit: 'fill' });
        return imageRef(await image.raw().toBuffer({ resolveWithObject: true }));
      },
      release() {},
    };
  },
};
