import { buffer } from 'node:stream/consumers';
import type { Currency } from '@portal/contract';
import PDFDocument from 'pdfkit';
import QRCode from 'qrcode';
import type { Reader } from '../../i18n/reader';
import { interPrints, FONTS } from './pdf-fonts';

export type Pdf = PDFKit.PDFDocument;

/** The light theme of LOOK.md. */
export const INK = {
  text: '#333333',
  quiet: '#666666',
  line: '#e1e5e9',
  good: '#1e7e34',
  warning: '#8a5a00',
  bad: '#c82333',
};
export const TINT = { good: '#f0fff4', warning: '#fff8e1', bad: '#fff5f5' };

/** Makes a PDF whose fonts are named `regular` and `bold`. Import this file lazily: it is heavy. */
export async function renderPdf(
  options: PDFKit.PDFDocumentOptions,
  draw: (pdf: Pdf) => void | Promise<void>,
): Promise<Buffer> {
  // An empty default font keeps pdfkit from loading Helvetica.
  const pdf = new PDFDocument({ font: '', displayTitle: true, ...options });
  // pdfkit takes a parsed font, although its types list only paths and bytes.
  for (const [name, font] of Object.entries(FONTS)) pdf.registerFont(name, font as never);
  await draw(pdf.font('regular'));
  pdf.end();
  return buffer(pdf);
}

/** Draws a QR code as one vector path. Leave a light margin around it. */
export function drawQr(pdf: Pdf, text: string, x: number, y: number, side: number): void {
  const { modules } = QRCode.create(text, { errorCorrectionLevel: 'M' });
  const bars: string[] = [];
  for (let row = 0; row < modules.size; row++) {
    const cells = modules.data.subarray(row * modules.size, (row + 1) * modules.size).join('');
    for (const run of cells.matchAll(/1+/g)) bars.push(`${run.index} ${row} ${run[0].length} 1 re`);
  }
  pdf.save().translate(x, y);
  pdf.scale(side / modules.size).fillColor('#000000');
  pdf.addContent(`${bars.join('\n')} f`).restore();
}

/** An amount with the currency's ISO code in place of a sign that the font lacks. */
export function printedMoney(reader: Reader, amount: number, unit: Currency): string {
  const printable = [...reader.money(amount, unit)].map(character =>
    interPrints(character) ? character : ` ${unit.currency} `,
  );
  return printable.join('').replace(/\s+/g, ' ').trim();
}
