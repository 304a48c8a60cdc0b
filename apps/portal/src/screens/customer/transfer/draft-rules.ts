import {
  amountToText,
  type Currency,
  type Home,
  type Payment,
  type ProofField,
} from '@portal/contract';
import {
  PROOF_FIELDS,
  type TransferDraft,
  type TransferEntries,
} from '../../../store/transfer-draft';
import { openAmong } from '../amounts';

type Texts = Partial<Pick<TransferEntries, ProofField>>;

/** What was read from the draft's photo, as the form's fields hold it. */
export function readTexts({ reading }: TransferDraft, unit: Currency): Texts {
  const { amount, transferDate, bankReference } = reading ?? {};
  return {
    ...(amount && { amount: amountToText(amount, unit.currencyDigits) }),
    ...(transferDate && { transferDate }),
    ...(bankReference && { bankReference }),
  };
}

/** The form's values. A reading lies over the usual ones, and under whatever the customer typed. */
export function shownEntries(draft: TransferDraft, unit: Currency): TransferEntries {
  const { entries, typed = PROOF_FIELDS } = draft;
  const own = Object.fromEntries(typed.map(field => [field, entries[field]]));
  return { ...entries, ...readTexts(draft, unit), ...own };
}

/** True once what a draft was for has been paid, or voided, in some other way. */
export function outlivedItsDebt({ entries, knownPayments }: TransferDraft, home: Home): boolean {
  if (entries.invoiceIds.length > 0) return openAmong(home, entries.invoiceIds).length === 0;
  return home.recentPayments.some(
    ({ id, label }) => label === 'approved' && !knownPayments?.includes(id),
  );
}

export function sameReference(draft: TransferDraft, payment: Payment): boolean {
  return shownEntries(draft, payment).bankReference.trim().normalize() === payment.bankReference;
}
