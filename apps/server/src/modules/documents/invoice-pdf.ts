import type { InvoiceRow } from '../../db/tables/invoices';
import type { Reader } from '../../i18n/reader';
import type { Context } from '../../runtime/context';
import { branchOf } from '../branches/queries';
import { readInstallation } from '../installation/queries';
import { onLetterhead } from './letterhead';
import { printedMoney } from './pdf';
import { phrase } from './sheet';
import { wordCharge, WORDS } from './words';

const TONES = { open: 'warning', paid: 'good', void: 'bad' } as const;

/** The invoice as it was issued, with what is left to pay and where to pay it as they are today. */
export async function invoicePdf(
  ctx: Context,
  reader: Reader,
  invoice: InvoiceRow,
): Promise<Buffer> {
  const { publicUrl } = await readInstallation(ctx.db);
  const branch = await branchOf(ctx.db, invoice);
  const { status, amount, remaining } = invoice;
  const words = reader.say(WORDS);
  const money = (value: number): string => printedMoney(reader, value, invoice);
  const voided =
    status === 'void' ? { notice: words.invoiceVoided, reason: invoice.voidReason } : null;
  const head = { ...invoice, title: words.invoice, sandbox: ctx.sandbox, voided };

  return onLetterhead(reader, head, sheet => {
    const total = `${words.total} (${invoice.currency})`;
    const open = status === 'open';
    sheet.headline(
      open ? words.remaining : words.total,
      money(open ? remaining : amount),
      words.invoiceStatus[status],
      TONES[status],
    );
    sheet.details([
      [words.customer, invoice.customerName],
      [words.issued, reader.day(invoice.issuedOn, 'long')],
      [words.due, reader.day(invoice.dueDate, 'long')],
    ]);
    sheet.rule();
    const { title, note } = wordCharge(reader, invoice, invoice.planName);
    sheet.row([phrase('body', title), phrase('note', note)], [phrase('body', money(amount))]);
    sheet.rule();
    sheet.row([phrase('heading', total)], [phrase('heading', money(amount))]);
    if (!voided && remaining < amount)
      sheet.details([
        [words.paid, money(amount - remaining)],
        [words.remaining, money(remaining)],
      ]);
    if (!open) return;

    sheet.y += 12;
    sheet.banner('brand', words.howToPay, words.payAt(publicUrl ?? ''));
    sheet.details([
      [words.bank, branch.bankName],
      [words.account, branch.bankAccount],
      [words.holder, branch.bankHolder],
      [words.quote, invoice.number],
      [words.phone, branch.phone],
    ]);
  });
}
