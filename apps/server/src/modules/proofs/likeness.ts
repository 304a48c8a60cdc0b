import { withSharp } from './clean-photo';

/**
 * A picture in 16 by 32 shades of grey. Resizing and recompressing barely move it. It only finds
 * candidates, since receipts from one bank's template are nearly as close.
 */
export interface Print {
  /** The sum of the shades, by which the database finds near prints. */
  tone: number;
  /** The shades in base64. Empty for a picture too plain to be told from others. */
  print: string;
}

export const NO_PRINT: Print = { tone: -1, print: '' };

const PRINT_SIZE = { width: 16, height: 32 };
const LEAST_CONTRAST = 12;
/** The distance between two prints, in shades, beyond which one is no copy of the other. */
export const NEAR = 6;

/** Small print still shows at this width, and a copy narrower than the least is not judged. */
const COMPARED_WIDTH = { least: 200, most: 480 };
const COMPARED_HEIGHT = 4000;
/** Recompression moves no spot of a softened picture by this many shades. Another digit does. */
const SPOT = 35;
const SHIFT = 0.75;

interface Size {
  width: number;
  height: number;
}

function shades(jpeg: Buffer, size: Size, blur: number | false): Promise<Buffer> {
  return withSharp(sharp =>
    sharp(jpeg)
      .greyscale()
      .resize({ ...size, fit: 'fill', fastShrinkOnLoad: false })
      .blur(blur)
      .raw()
      .toBuffer(),
  );
}

export async function printOf(jpeg: Buffer): Promise<Print> {
  const print = await shades(jpeg, PRINT_SIZE, false);
  if (Math.max(...print) - Math.min(...print) < LEAST_CONTRAST) return NO_PRINT;
  return { tone: print.reduce((sum, shade) => sum + shade, 0), print: print.toString('base64') };
}

/** The spread of two prints' differences. Recompression may lighten a whole picture, which does not count. */
export function distance(one: string, other: string): number {
  const [ours, theirs] = [Buffer.from(one, 'base64'), Buffer.from(other, 'base64')];
  let [sum, squares] = [0, 0];
  for (let at = 0; at < ours.length; at++) {
    const difference = (ours[at] ?? 0) - (theirs[at] ?? 0);
    sum += difference;
    squares += difference ** 2;
  }
  return Math.sqrt(squares / ours.length - (sum / ours.length) ** 2);
}

/** Resizing shifts a picture by part of a pixel, so a shade may be any that lies that near in the other. */
function excess(one: Buffer, other: Buffer, width: number): number {
  const steps = [-width, -1, 1, width];
  let worst = 0;
  for (let at = width; at < one.length - width; at++) {
    const [ours = 0, theirs = 0] = [one[at], other[at]];
    const apart = Math.abs(ours - theirs);
    if (apart <= worst) continue;
    const towards = steps.map(
      step => ((other[at + step] ?? 0) - theirs) * Math.sign(ours - theirs),
    );
    worst = Math.max(worst, apart - SHIFT * Math.max(0, ...towards));
  }
  return worst;
}

/** The largest difference at any spot of two pictures of one shape, or null if their shapes differ. */
async function worstSpot(one: Buffer, other: Buffer): Promise<number | null> {
  const sizeOf = (jpeg: Buffer): Promise<Size> => withSharp(sharp => sharp(jpeg).metadata());
  const [a, b] = [await sizeOf(one), await sizeOf(other)];
  const shape = a.height / a.width;
  const width = Math.min(a.width, b.width, COMPARED_WIDTH.most);
  if (width < COMPARED_WIDTH.least || Math.abs(b.height / b.width / shape - 1) > 0.02) return null;
  const size = { width, height: Math.min(Math.ceil(width * shape), COMPARED_HEIGHT) };
  const [first, second] = [await shades(one, size, 1), await shades(other, size, 1)];
  return Math.max(excess(first, second, width), excess(second, first, width));
}

export async function isCopy(one: Buffer, other: Buffer): Promise<boolean> {
  return ((await worstSpot(one, other)) ?? Infinity) < SPOT;
}
