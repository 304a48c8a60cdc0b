import { type Instant, partsProblem, type PaymentPart } from '@portal/contract';
import type { BranchRow } from '../../db/tables/branches';
import type { CustomerRow } from '../../db/tables/customers';
import type { PaymentRow } from '../../db/tables/payments';
import type { Trx } from '../../db/types';
import type { Reader } from '../../i18n/reader';
import { invalid, invalidFields } from '../../refusal';
import { audit } from '../audit/record';
import { branchOf } from '../branches/queries';
import type { Scope, StaffCaller } from '../caller';
import { lockCustomer } from '../customers/lock';
import { moneyOf } from '../notifications/facts';
import { completePayment } from '../payments/complete-payment';
import { insertPayment, type PaymentDraft } from '../payments/insert-payment';
import { changeStatus } from '../service/change-status';

export interface LockedPart extends PaymentPart {
  customer: CustomerRow;
  branch: BranchRow;
}

/** Locks the customers in id order, so that two payments for the same people cannot deadlock. */
export async function lockParts(
  trx: Trx,
  scope: Scope,
  parts: PaymentPart[],
): Promise<LockedPart[]> {
  const locked: LockedPart[] = [];
  for (const part of parts.toSorted((a, b) => (a.customerId < b.customerId ? -1 : 1))) {
    const customer = await lockCustomer(trx, part.customerId, scope);
    locked.push({ ...part, customer, branch: await branchOf(trx, customer) });
  }
  return locked;
}

/** Checks the parts against the whole, and tells the payer's own from the others. */
export function sortParts(
  parts: LockedPart[],
  whole: Pick<PaymentRow, 'customerId' | 'amount'>,
  reader: Reader,
): { own: LockedPart; others: LockedPart[] } {
  const own = parts.find(part => part.customerId === whole.customerId);
  if (!own) throw invalid('parts', 'partsPayer');
  const foreign = parts.find(part => part.branch.currency !== own.branch.currency);
  if (foreign) throw invalid('parts', 'otherCurrency', { name: foreign.customer.name });
  const problem = partsProblem(parts, whole.amount, amount => reader.money(amount, own.branch));
  if (problem) throw invalidFields({ parts: problem });
  return { own, others: parts.filter(part => part !== own) };
}

/** Comes before the money is applied, so that the receipt shows the days that reconnecting bills. */
export async function reconnect(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  { customer, activateService }: LockedPart,
): Promise<CustomerRow> {
  if (!activateService) return customer;
  await changeStatus(trx, now, staff, customer, { serviceStatus: 'active' });
  return lockCustomer(trx, customer.id, 'all');
}

export type Money = Omit<PaymentDraft, 'customerId' | 'amount'>;

/** Approves a new payment for one customer. The money counts as taken by `staff`, unless it names who. */
export async function takePart(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  { customer, branch, amount }: LockedPart,
  money: Money,
  invoiceIds: string[] = [],
): Promise<PaymentRow> {
  const draft = { reviewedBy: staff.id, ...money, recordedBy: staff.id, customerId: customer.id };
  const undecided = await insertPayment(trx, now, branch, { ...draft, amount }, invoiceIds);
  const payment = await completePayment(trx, now, customer, undecided);
  const { method, bankReference } = payment;
  await audit(trx, now, {
    actorId: staff.id,
    action: 'payment.record',
    entityId: payment.id,
    after: { method, ...moneyOf(payment), ...(bankReference && { bankReference }) },
  });
  return payment;
}

/** Gives each of the other customers of a split payment their own payment and receipt. */
export async function takeOtherParts(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  first: PaymentRow,
  others: LockedPart[],
): Promise<PaymentRow[]> {
  const payments: PaymentRow[] = [];
  for (const part of others) {
    await reconnect(trx, now, staff, part);
    payments.push(await takePart(trx, now, staff, part, moneyFrom(first)));
  }
  return payments;
}

/** How a payment arrived. The photo is left out: it may show one customer's bank balance to another. */
export function moneyFrom(payment: PaymentRow): Money {
  const { method, paidOn, transferDate, bankReference, splitId, reviewedBy } = payment;
  return { method, paidOn, transferDate, bankReference, splitId, reviewedBy };
}
