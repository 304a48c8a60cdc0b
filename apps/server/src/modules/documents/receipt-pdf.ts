import { groupCode } from '@portal/contract';
import type { ReceiptRow } from '../../db/tables/payments';
import type { Reader } from '../../i18n/reader';
import type { Context } from '../../runtime/context';
import { readInstallation } from '../installation/queries';
import type { ReceiptLine } from '../payments/issue-receipt';
import { onLetterhead } from './letterhead';
import { drawQr, INK, printedMoney } from './pdf';
import { PAGE, phrase, type Sheet, WIDTH } from './sheet';
import { wordCharge, WORDS } from './words';

const QR_SIDE = 96;
/** Also the quiet zone that a scanner needs. */
const PADDING = 14;

function drawVerification(sheet: Sheet, reader: Reader, page: string, code: string): void {
  const words = reader.say(WORDS);
  const link = `${page}/${code}`;
  const stack = [
    phrase('label', words.code),
    phrase('title', groupCode(code)),
    phrase('note', words.scan),
    phrase('note', page, INK.brand),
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

/** The customer's code is left off: it is half of their sign-in, and receipts get shared. */
export async function receiptPdf(
  ctx: Context,
  reader: Reader,
  receipt: ReceiptRow,
): Promise<Buffer> {
  const { publicUrl } = await readInstallation(ctx.db);
  const payment = await ctx.db
    .selectFrom('payments')
    .select(['method', 'amount', 'currency', 'currencyDigits', 'transferDate', 'bankReference'])
    .where('id', '=', receipt.paymentId)
    .executeTakeFirstOrThrow();
  const words = reader.say(WORDS);
  const money = (amount: number): string => printedMoney(reader, amount, payment);
  const lines = JSON.parse(receipt.lines) as ReceiptLine[];
  const credit = lines.reduce((left, line) => left - line.appliedAmount, payment.amount);
  const voided = receipt.voidedAt
    ? { notice: words.receiptVoided, reason: receipt.voidReason }
    : null;
  const head = { ...receipt, title: words.receipt, sandbox: ctx.sandbox, voided };

  return onLetterhead(reader, head, sheet => {
    // First, so that the code is on the first page however many invoices follow.
    drawVerification(sheet, reader, `${publicUrl}/verify`, receipt.verificationCode);
    const status = words.receiptStatus[voided ? 'voided' : 'valid'];
    sheet.headline(words.received, money(payment.amount), status, voided ? 'bad' : 'good');
    sheet.details([
      [words.customer, receipt.customerName],
      [words.date, reader.day(receipt.issuedOn, 'long')],
      [words.method, words.methods[payment.method]],
      [words.transferDate, payment.transferDate && reader.day(payment.transferDate, 'long')],
      [words.bankReference, payment.bankReference],
    ]);
    sheet.rule();
    for (const line of lines) {
      const { title, note } = wordCharge(reader, line, `${words.invoice} ${line.number}`);
      const amount = phrase('body', money(line.appliedAmount));
      sheet.row([phrase('body', title), phrase('note', note)], [amount]);
    }
    if (credit > 0)
      sheet.row([phrase('body', words.credit)], [phrase('body', money(credit), INK.good)]);
    sheet.rule();
    sheet.row(
      [phrase('heading', `${words.total} (${payment.currency})`)],
      [phrase('heading', money(payment.amount))],
    );
  });
}
