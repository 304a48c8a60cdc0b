import { groupCode } from '@portal/contract';
import type { ReceiptRow } from '../../db/tables/payments';
import type { Reader } from '../../i18n/reader';
import type { Context } from '../../runtime/context';
import { documentBrand } from './document-brand';
import { onLetterhead } from './letterhead';
import { drawQr, INK } from './pdf';
import { receiptContent } from './receipt-content';
import { PAGE, phrase, type Row, type Sheet, WIDTH } from './sheet';

const QR_SIDE = 80;
/** Also the quiet zone that a scanner needs. */
const PADDING = 10;

function drawVerification(
  sheet: Sheet,
  reader: Reader,
  page: string,
  code: string,
  ink: string,
): void {
  const words = reader.words.documents;
  const link = `${page}/${code}`;
  const stack = [
    phrase('label', words.code),
    phrase('title', groupCode(code)),
    phrase('note', words.scan),
    phrase('note', page, ink),
  ];
  const indent = QR_SIDE + 2 * PADDING + 4;
  const width = WIDTH - indent - PADDING;
  const textHeight = sheet.heightOf(stack, width);
  const height = Math.max(QR_SIDE, textHeight) + 2 * PADDING;
  const top = sheet.reserveFoot(height);
  sheet.pdf.roundedRect(PAGE.margin, top, WIDTH, height, 12).lineWidth(0.75).stroke(INK.line);
  drawQr(sheet.pdf, link, PAGE.margin + PADDING, top + PADDING, QR_SIDE);
  sheet.write(stack, PAGE.margin + indent, top + (height - textHeight) / 2, width);
  sheet.pdf.link(PAGE.margin, top, WIDTH, height, link);
}

export async function receiptPdf(
  ctx: Context,
  reader: Reader,
  receipt: ReceiptRow,
  paper: 'a5' | 'a4',
): Promise<Buffer> {
  const content = await receiptContent(ctx, reader, receipt);
  const words = reader.words.documents;
  const voided = receipt.voidedAt
    ? { notice: words.receiptVoided, reason: receipt.voidReason }
    : null;
  const brand = await documentBrand(ctx.db);
  const head = { ...receipt, brand, title: words.receipt, sandbox: ctx.sandbox, voided, paper };

  return onLetterhead(reader, head, sheet => {
    // First, so that the code is on the first page however many invoices follow.
    drawVerification(sheet, reader, content.verifyPage, receipt.verificationCode, brand.ink);
    const status = words.receiptStatus[voided ? 'voided' : 'valid'];
    sheet.headline(words.received, content.total, status, voided ? 'bad' : 'good');
    sheet.details(content.details);
    sheet.rule();
    const rows = content.lines.map(({ title, note, amount, credit }): Row => [
      [phrase('body', title), phrase('note', note)],
      [phrase('body', amount, credit && INK.good)],
    ]);
    sheet.table(rows, [
      [phrase('heading', content.totalLabel)],
      [phrase('heading', content.total)],
    ]);
  });
}
