import {
  amountToText,
  type BillingChange,
  checkTransfer,
  type Currency,
  type FieldProblems,
  type Home,
  LIMITS,
  parseAmount,
  type PaymentDetail,
  type TransferField,
} from '@portal/contract';
import { priceAhead } from '../../../components/months-picker';
import type { TransferEntries } from '../../../store/transfer-draft';
import { openAmong, remainingOn } from '../amounts';

/** What can be paid: the open invoices, and the coming months once their prices have arrived. */
export interface Payable extends Home {
  ahead?: BillingChange;
}

type Choice = Pick<TransferEntries, 'invoiceIds' | 'monthsAhead'>;

/** The typed amount in minor units, if it can be read. */
export function typedAmount(entries: TransferEntries, unit: Currency): number | undefined {
  const parsed = parseAmount(entries.amount, unit.currencyDigits);
  return parsed.ok ? parsed.amount : undefined;
}

/** What the chosen invoices and months come to. Any credit goes to the months first. */
export function chosenTotal({ invoiceIds, monthsAhead = 0 }: Choice, home: Payable): number {
  const months = priceAhead(home.ahead, monthsAhead) + Math.min(0, home.balance);
  return remainingOn(openAmong(home, invoiceIds)) + Math.max(0, months);
}

/** With nothing owed, the fewest months that leave something to pay. It is 0 if none do. */
export function leastMonths(home: Payable): number {
  if (home.balance > 0) return 0;
  const owing = (_: unknown, index: number): boolean =>
    chosenTotal({ invoiceIds: [], monthsAhead: index + 1 }, home) > 0;
  return (home.ahead?.charges ?? []).findIndex(owing) + 1;
}

/** The form as it opens: everything that is owed, or else the next month, paid today. */
export function usualEntries(home: Payable): TransferEntries {
  const choice = {
    invoiceIds: home.openInvoices.slice(0, LIMITS.invoicesPerPayment).map(invoice => invoice.id),
    monthsAhead: leastMonths(home),
  };
  return {
    photo: null,
    ...choice,
    amount: amountToText(chosenTotal(choice, home), home.currencyDigits),
    transferDate: home.today,
    bankReference: '',
  };
}

/** What a rejected transfer was for and is still unpaid. Its months ahead were voided with it. */
export function stillToPay(payment: PaymentDetail, home: Home): Required<Choice> {
  const chosen = payment.invoices.filter(invoice => invoice.selected);
  const released = chosen.filter(
    ({ status, periodStart }) =>
      status === 'void' && periodStart && periodStart > (home.paidThrough ?? home.today),
  );
  const open = chosen.length ? chosen.filter(({ status }) => status === 'open') : home.openInvoices;
  return { invoiceIds: open.map(invoice => invoice.id), monthsAhead: released.length };
}

/** The form for correcting a rejected transfer, without its photo. */
export function entriesOf(payment: PaymentDetail, home: Home): TransferEntries {
  return {
    photo: null,
    ...stillToPay(payment, home),
    amount: amountToText(payment.claimedAmount, payment.currencyDigits),
    transferDate: payment.transferDate ?? home.today,
    bankReference: payment.bankReference ?? '',
  };
}

/** The amount follows the ticks and the months for as long as the customer has typed no other. */
export function withChoice(
  entries: TransferEntries,
  change: Partial<Choice>,
  home: Payable,
): Partial<TransferEntries> {
  const after = chosenTotal({ ...entries, ...change }, home);
  const follows =
    !entries.amount.trim() || typedAmount(entries, home) === chosenTotal(entries, home);
  if (!follows) return change;
  return { ...change, amount: after ? amountToText(after, home.currencyDigits) : '' };
}

export function problemsOf(
  entries: TransferEntries,
  home: Payable,
  formatAmount: (amount: number) => string,
): FieldProblems<TransferField> {
  const parsed = parseAmount(entries.amount, home.currencyDigits);
  const balance = home.balance + priceAhead(home.ahead, entries.monthsAhead ?? 0);
  const problems = checkTransfer(
    { ...entries, amount: parsed.ok ? parsed.amount : 0, hasPhoto: entries.photo !== null },
    { balance, today: home.today, formatAmount },
  );
  return parsed.ok ? problems : { ...problems, amount: parsed.problem };
}

/** The text parts of the upload. */
export function formOf(entries: TransferEntries, home: Home, corrects?: string): FormData {
  const form = new FormData();
  form.append('amount', String(typedAmount(entries, home)));
  form.append('transferDate', entries.transferDate);
  form.append('bankReference', entries.bankReference.trim());
  for (const { id } of openAmong(home, entries.invoiceIds)) form.append('invoiceIds', id);
  if (entries.monthsAhead) form.append('monthsAhead', String(entries.monthsAhead));
  if (corrects) form.append('corrects', corrects);
  return form;
}
