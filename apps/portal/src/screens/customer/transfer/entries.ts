import {
  amountToText,
  checkTransfer,
  type FieldProblems,
  type Home,
  LIMITS,
  parseAmount,
  type Payment,
  type PaymentDetail,
  type TransferField,
} from '@portal/contract';
import type { TransferEntries } from '../../../store/transfer-draft';
import { openAmong, remainingOn } from '../amounts';

/** The typed amount in minor units, if it can be read. */
export function typedAmount(entries: TransferEntries, home: Home): number | undefined {
  const parsed = parseAmount(entries.amount, home.currencyDigits);
  return parsed.ok ? parsed.amount : undefined;
}

/** The form as it opens: everything that is owed, paid today. */
export function usualEntries(home: Home): TransferEntries {
  const invoices = home.openInvoices.slice(0, LIMITS.invoicesPerPayment);
  return {
    invoiceIds: invoices.map(invoice => invoice.id),
    amount: amountToText(remainingOn(invoices), home.currencyDigits),
    transferDate: home.today,
    bankReference: '',
    photo: null,
  };
}

/** The form for correcting a rejected transfer, without its photo. */
export function entriesOf(payment: PaymentDetail, home: Home): TransferEntries {
  const chosen = payment.invoices.filter(({ selected, status }) => selected && status === 'open');
  return {
    invoiceIds: chosen.length ? chosen.map(invoice => invoice.id) : usualEntries(home).invoiceIds,
    amount: amountToText(payment.claimedAmount, payment.currencyDigits),
    transferDate: payment.transferDate ?? home.today,
    bankReference: payment.bankReference ?? '',
    photo: null,
  };
}

/** The amount follows the ticks for as long as the customer has typed no other. */
export function withTicks(
  entries: TransferEntries,
  invoiceIds: string[],
  home: Home,
): Pick<TransferEntries, 'invoiceIds' | 'amount'> {
  const before = remainingOn(openAmong(home, entries.invoiceIds));
  const after = remainingOn(openAmong(home, invoiceIds));
  const follows = !entries.amount.trim() || typedAmount(entries, home) === before;
  if (!follows) return { invoiceIds, amount: entries.amount };
  return { invoiceIds, amount: after ? amountToText(after, home.currencyDigits) : '' };
}

export function problemsOf(
  entries: TransferEntries,
  home: Home,
  formatAmount: (amount: number) => string,
): FieldProblems<TransferField> {
  const parsed = parseAmount(entries.amount, home.currencyDigits);
  const problems = checkTransfer(
    { ...entries, amount: parsed.ok ? parsed.amount : 0, hasPhoto: entries.photo !== null },
    { balance: home.balance, today: home.today, formatAmount },
  );
  return parsed.ok ? problems : { ...problems, amount: parsed.problem };
}

/** The text parts of the upload. */
export function formOf(entries: TransferEntries, home: Home): FormData {
  const form = new FormData();
  form.append('amount', String(typedAmount(entries, home)));
  form.append('transferDate', entries.transferDate);
  form.append('bankReference', entries.bankReference.trim());
  for (const { id } of openAmong(home, entries.invoiceIds)) form.append('invoiceIds', id);
  return form;
}

export function sameReference(entries: TransferEntries, payment: Payment): boolean {
  return entries.bankReference.trim().normalize() === payment.bankReference;
}
