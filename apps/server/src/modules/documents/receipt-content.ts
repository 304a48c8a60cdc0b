import type { ReceiptRow } from '../../db/tables/payments';
import type { Reader } from '../../i18n/reader';
import type { Context } from '../../runtime/context';
import { readInstallation } from '../installation/queries';
import type { ReceiptLine } from '../payments/issue-receipt';
import { printedMoney } from './pdf';
import { receiptOrigin } from './receipt-origin';
import { wordCharge } from './word-charge';

export interface ReceiptContent {
  /** A row with no value is left out. */
  details: [label: string, value: string | null][];
  /** What the money paid, then what was kept as credit. */
  lines: { title: string; note: string; amount: string; credit?: true }[];
  total: string;
  totalLabel: string;
  verifyPage: string;
}

/**
 * What a receipt says, on any paper. The customer's code is left off: it is half of their sign-in,
 * and receipts get shared.
 */
export async function receiptContent(
  { db }: Context,
  reader: Reader,
  receipt: ReceiptRow,
): Promise<ReceiptContent> {
  const { publicUrl } = await readInstallation(db);
  const payment = await db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', receipt.paymentId)
    .executeTakeFirstOrThrow();
  const { method, transferDate, bankReference } = payment;
  const { paidOn, replaces } = await receiptOrigin(db, receipt, payment);
  const words = { ...reader.words.documents, ...reader.words.counter.receipt };
  const money = (amount: number): string => printedMoney(reader, amount, payment);
  const paid = JSON.parse(receipt.lines) as ReceiptLine[];
  const lines: ReceiptContent['lines'] = paid.map(line => ({
    ...wordCharge(reader, line, `${words.invoice} ${line.number}`),
    amount: money(line.appliedAmount),
  }));
  const credit = paid.reduce((left, line) => left - line.appliedAmount, payment.amount);
  if (credit > 0)
    lines.push({ title: words.credit, note: '', amount: money(credit), credit: true });
  return {
    details: [
      [words.customer, receipt.customerName],
      [words.date, reader.day(receipt.issuedOn, 'long')],
      [words.method, words.methods[method]],
      [words.paidOn, paidOn && paidOn !== transferDate ? reader.day(paidOn, 'long') : null],
      [words.transferDate, transferDate && reader.day(transferDate, 'long')],
      [method === 'transfer' ? words.bankReference : words.reference, bankReference],
      [words.replaces, replaces],
    ],
    lines,
    total: money(payment.amount),
    totalLabel: `${words.total} (${payment.currency})`,
    verifyPage: `${publicUrl}/verify`,
  };
}
