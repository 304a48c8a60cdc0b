import { type InvoiceDetail, invoiceLabel } from '@portal/contract';
import type { InvoiceRow } from '../../db/tables/invoices';
import type { Reader } from '../../i18n/reader';
import type { Context } from '../../runtime/context';
import { branchOf } from '../branches/queries';
import { readInstallation } from '../installation/queries';
import { documentBrand } from './document-brand';
import { onLetterhead } from './letterhead';
import { printedMoney } from './pdf';
import { phrase } from './sheet';
import { joinFacts, wordCharge, wordDays } from './word-charge';

const TONES = { open: 'warning', paid: 'good', void: 'bad' } as const;

/** The invoice as it was issued, with what is left to pay and where to pay it as they are today. */
export async function invoicePdf(
  ctx: Context,
  reader: Reader,
  invoice: InvoiceRow & InvoiceDetail,
): Promise<Buffer> {
  const { publicUrl } = await readInstallation(ctx.db);
  const branch = await branchOf(ctx.db, invoice);
  const brand = await documentBrand(ctx.db);
  const { status, amount, remaining, credits } = invoice;
  const words = reader.words.documents;
  const money = (value: number): string => printedMoney(reader, value, invoice);
  const voided =
    status === 'void' ? { notice: words.invoiceVoided, reason: invoice.voidReason } : null;
  const head = { ...invoice, title: words.invoice, sandbox: ctx.sandbox, brand, voided };
  const byPayments = credits.reduce((left, one) => left - one.appliedAmount, amount - remaining);

  return onLetterhead(reader, head, sheet => {
    const total = `${words.total} (${invoice.currency})`;
    sheet.headline(
      words.total,
      money(amount),
      words.invoiceStatus[invoiceLabel(invoice)],
      TONES[status],
    );
    sheet.details([
      [words.customer, invoice.customerName],
      [words.issued, reader.day(invoice.issuedOn, 'long')],
      [words.due, reader.day(invoice.dueDate, 'long')],
      [words.daysCredited, wordDays(reader, invoice.creditedFrom, invoice.periodEnd)],
    ]);
    sheet.rule();
    const { title, note } = wordCharge(reader, invoice, invoice.planName);
    sheet.table(
      [[[phrase('body', title), phrase('note', note)], [phrase('body', money(amount))]]],
      [[phrase('heading', total)], [phrase('heading', money(amount))]],
    );
    if (voided) return;
    sheet.details([[words.paid, byPayments ? money(byPayments) : null]]);
    for (const { source, periodStart, periodEnd, appliedAmount } of credits) {
      const origin = [
        source !== 'payment' && words.creditSources[source],
        wordDays(reader, periodStart, periodEnd),
      ];
      sheet.row(
        [phrase('label', words.paidFromCredit), phrase('note', joinFacts(origin))],
        [phrase('strong', money(appliedAmount))],
      );
    }
    sheet.details([[words.remaining, money(remaining)]]);
    if (status !== 'open') return;

    sheet.y += 12;
    sheet.banner(brand, words.howToPay, words.payAt(publicUrl ?? ''));
    sheet.details([
      [words.bank, branch.bankName],
      [words.account, branch.bankAccount],
      [words.holder, branch.bankHolder],
      [words.quote, invoice.number],
      [words.phone, branch.phone],
    ]);
  });
}
