import { dateProblem, type Instant, type RecordPaymentRequest } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import { newId } from '../../db/ids';
import type { CustomerRow } from '../../db/tables/customers';
import type { Trx } from '../../db/types';
import type { Reader } from '../../i18n/reader';
import { invalidFields, Refusal } from '../../refusal';
import type { StaffCaller } from '../caller';
import { takeOwnDeposit } from '../deposits/link';
import { issueAhead } from '../invoices/pay-ahead';
import { payableInvoices } from '../payments/insert-payment';
import type { StoredPhoto } from '../proofs/proof';
import { lockParts, reconnect, sortParts, takeOtherParts, takePart } from './parts';
import { openInvoicesOf, versionOf } from './read-counter';
import { refuseDuplicate } from './refuse-duplicate';

export interface Recording extends RecordPaymentRequest {
  photo: StoredPhoto;
}

/** Issues any months ahead. Unless invoices were chosen, older debts are still paid before them. */
async function invoicesToPay(
  trx: Trx,
  now: Instant,
  customer: CustomerRow,
  { invoiceIds = [], monthsAhead = 0 }: Recording,
): Promise<string[]> {
  const ahead = await issueAhead(trx, now, customer, monthsAhead);
  if (invoiceIds.length > 0 || ahead.length === 0) return [...invoiceIds, ...ahead];
  return [...(await openInvoicesOf(trx, customer.id)).map(({ id }) => id), ...ahead];
}

/** Records money that staff took, approved at once in their name. Gives the payer's payment's id. */
export async function recordPayment(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  recording: Recording,
  reader: Reader,
): Promise<string> {
  const { customerId, method, amount, expectedVersion } = recording;
  const parts = await lockParts(trx, staff.scope, recording.parts ?? [{ customerId, amount }]);
  const { own, others } = sortParts(parts, recording, reader);
  const { name, balance } = own.customer;
  const { timezone } = own.branch;
  const { today } = branchTime(now, timezone);
  const day = recording.paidOn ?? today;
  const problem = dateProblem(day, today);
  if (problem) throw invalidFields({ paidOn: problem });
  if (expectedVersion && expectedVersion !== (await versionOf(trx, own.customer))) {
    throw new Refusal('conflict', 'account_changed', words =>
      words.counter.accountChanged(name, reader.money(balance, own.branch)),
    );
  }
  await payableInvoices(trx, customerId, recording.invoiceIds ?? []);

  const activateService = recording.activateService ?? own.activateService;
  const customer = await reconnect(trx, now, staff, { ...own, activateService });
  const money = {
    method,
    ...(method === 'transfer' ? { transferDate: day } : { paidOn: day }),
    ...recording.photo,
    bankReference: recording.bankReference || null,
    splitId: others.length > 0 ? newId() : null,
  };
  const invoiceIds = await invoicesToPay(trx, now, customer, recording);
  const payment = await takePart(trx, now, staff, own, money, invoiceIds);
  const rest = await takeOtherParts(trx, now, staff, payment, others);
  if (recording.refuseDuplicate)
    await refuseDuplicate(trx, staff.scope, [payment, ...rest], { reader, timezone });
  for (const each of [payment, ...rest]) await takeOwnDeposit(trx, now, each);
  return payment.id;
}
