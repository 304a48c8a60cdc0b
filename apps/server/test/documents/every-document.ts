import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { type Client, ok } from '../support/client';

/** The receipt on each paper, the invoice and a sheet with the customer's slip. */
export async function everyDocument(
  staff: Client,
  customer: any,
  invoice: any,
  receipt: any,
): Promise<Buffer[]> {
  const slips = [{ customerId: customer.id, oneTimePin: '482915' }];
  return Promise.all([
    ...['a5', 'a4', 'roll'].map(paper => staff.read(`/receipts/${receipt.id}/pdf?paper=${paper}`)),
    staff.read(`/invoices/${invoice.id}/pdf`),
    staff.post('/slips/pdf', { slips }).then(ok),
  ]);
}

/** What a PDF's first page draws. `glyphs` are in the order drawn, which on a line is from the left. */
export async function drawnIn(bytes: Buffer) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const { fnArray, argsArray } = await (await pdf.getPage(1)).getOperatorList();
  await pdf.destroy();
  const drawn = { pictures: 0, boxes: 0, textColours: [] as string[], glyphs: '' };
  let colour = '#000000';
  for (const [at, operation] of fnArray.entries()) {
    if (operation === OPS.paintImageXObject) drawn.pictures++;
    if (operation === OPS.setFillRGBColor)
      colour = `#${Buffer.from(argsArray[at]).toString('hex')}`;
    if (operation !== OPS.showText) continue;
    drawn.textColours.push(colour);
    for (const glyph of argsArray[at][0].filter((one: unknown) => typeof one === 'object')) {
      if (glyph.originalCharCode === 0) drawn.boxes++;
      drawn.glyphs += glyph.unicode;
    }
  }
  return drawn;
}
