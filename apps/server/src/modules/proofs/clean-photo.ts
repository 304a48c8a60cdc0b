import { LIMITS } from '@portal/contract';
import pLimit from 'p-limit';
import type Sharp from 'sharp';
import { invalid } from '../../refusal';

/** Decoding is the server's largest use of memory, so only two photos are open at once. */
const decoding = pLimit(2);

/** Loads sharp when it is first needed, and gives `work` its turn. */
export async function withSharp<Result>(
  work: (sharp: typeof Sharp) => Promise<Result>,
): Promise<Result> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return decoding(() => work(sharp));
}

const SIGNATURES = [
  Buffer.from([0xff, 0xd8, 0xff]),
  Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]),
];

/** Wide enough for small print, and tall enough for a long screenshot. */
const STORED_SIZE = {
  width: 4096,
  height: 16_384,
  fit: 'inside',
  withoutEnlargement: true,
} as const;

/** Decodes a JPEG or PNG in full and gives an upright JPEG with no metadata, location included. */
export async function cleanPhoto(bytes: Buffer): Promise<Buffer> {
  if (bytes.length === 0) throw invalid('photo', 'photoEmpty');
  if (!SIGNATURES.some(signature => signature.equals(bytes.subarray(0, signature.length))))
    throw invalid('photo', 'photoType');
  const damaged = (): never => {
    throw invalid('photo', 'photoDamaged');
  };
  const { width, height } = await withSharp(sharp =>
    sharp(bytes, { limitInputPixels: false }).metadata(),
  ).catch(damaged);
  if (width * height > LIMITS.photoPixels)
    throw invalid('photo', 'photoPixels', { megapixels: LIMITS.photoPixels / 1_000_000 });
  return withSharp(sharp =>
    sharp(bytes, { failOn: 'truncated', autoOrient: true })
      .resize(STORED_SIZE)
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer()
      .catch(damaged),
  );
}
