import type { Decoded, Size } from './types';

const TARGET_BYTES = 500_000;

/** Tried in order. Quality gives way before size does, since small print needs the pixels more. */
const STEPS = [
  { pixels: 3_000_000, quality: 0.8 },
  { pixels: 3_000_000, quality: 0.65 },
  { pixels: 3_000_000, quality: 0.5 },
  { pixels: 2_000_000, quality: 0.5 },
  { pixels: 1_300_000, quality: 0.5 },
];

/** A long screenshot keeps this width even when that exceeds the area, so its text stays readable. */
const MIN_SHORT_SIDE = 720;

/** Browsers refuse a canvas much longer than this. */
const MAX_LONG_SIDE = 16_000;

export function fitArea({ width, height }: Size, pixels: number): Size {
  const readable = Math.max(
    Math.sqrt(pixels / (width * height)),
    MIN_SHORT_SIDE / Math.min(width, height),
  );
  const scale = Math.min(1, readable, MAX_LONG_SIDE / Math.max(width, height));
  const side = (length: number) => Math.max(1, Math.round(length * scale));
  return { width: side(width), height: side(height) };
}

/** The first step that meets the target, or else the last and smallest. */
export async function compress(image: Decoded): Promise<Size & { jpeg: ArrayBuffer }> {
  let result = { width: 0, height: 0, jpeg: new ArrayBuffer(0) };
  for (const { pixels, quality } of STEPS) {
    const size = fitArea(image, pixels);
    result = { ...size, jpeg: await image.toJpeg(size, quality) };
    if (result.jpeg.byteLength <= TARGET_BYTES) break;
  }
  return result;
}
