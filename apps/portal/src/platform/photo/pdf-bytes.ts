/** A bank's receipt is a few hundred kB. Drawing a much larger file could exhaust a small phone. */
const MOST_BYTES = 10 * 1024 * 1024;

export class PdfTooLarge extends Error {}

export async function readPdf(file: Pick<Blob, 'size' | 'arrayBuffer'>): Promise<ArrayBuffer> {
  if (file.size > MOST_BYTES) throw new PdfTooLarge();
  return file.arrayBuffer();
}
