import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { ReceiptFile } from './receipts';

/** Its first page has the reference 66204873. */
export async function pdfReceipt(): Promise<ReceiptFile> {
  const pdf = new PDFDocument().fontSize(12);
  for (const row of ['Amount: $25.00', 'Date: 4 January 2027', 'Reference: 66204873'])
    pdf.text(row).moveDown();
  pdf.addPage().text('Reference: 99999999').end();
  return { name: 'receipt.pdf', mimeType: 'application/pdf', buffer: await buffer(pdf) };
}

/** It has the reference TRX-735902. */
export const heicReceipt = (): ReceiptFile => ({
  name: 'IMG_0001.HEIC',
  mimeType: 'application/octet-stream',
  buffer: readFileSync(join(import.meta.dirname, 'receipt.heic')),
});
