import { type BillingChange, type Instant, LIMITS } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import { billingHorizon, type Charge, type Cycle, nextCharges } from '../../billing/cycle';
import type { PaymentRow } from '../../db/tables/payments';
import type { Db, Trx } from '../../db/types';
import { invalid } from '../../refusal';
import { branchOf } from '../branches/queries';
import { lockCustomer } from '../customers/lock';
import { voidDebt } from '../ledger/debts';
import { billingChange } from './billing-change';
import { type Billable, billCycles, loadCycle } from './cycles';
import { latestStart } from './limits';
import { releaseDays } from './voided-days';

async function chargesAhead(
  db: Db,
  now: Instant,
  customer: Billable,
  cycle: Cycle,
): Promise<Charge[]> {
  if (customer.serviceStatus === 'cut_off') return [];
  const { today } = branchTime(now, (await branchOf(db, customer)).timezone);
  return nextCharges(cycle, LIMITS.monthsAhead).filter(
    charge => charge.periodStart <= latestStart(today),
  );
}

/** The months that a customer can pay ahead, in order. A cut-off customer has none. */
export async function previewAhead(
  db: Db,
  now: Instant,
  customer: Billable,
): Promise<BillingChange> {
  const charges = await chargesAhead(db, now, customer, await loadCycle(db, customer));
  return billingChange(await branchOf(db, customer), charges);
}

/**
 * Issues a locked customer's next monthly invoices early, and gives their ids. Any credit is spent
 * on them, so read the customer and the invoices again afterwards.
 */
export async function issueAhead(
  trx: Trx,
  now: Instant,
  customer: Billable,
  months: number,
): Promise<string[]> {
  if (months === 0) return [];
  const cycle = await loadCycle(trx, customer);
  const charges = (await chargesAhead(trx, now, customer, cycle)).slice(0, months);
  if (charges.length < months)
    throw invalid('monthsAhead', charges.length ? 'tooBig' : 'noMonthsAhead', {
      max: charges.length,
    });
  return billCycles(trx, now, [cycle], () => charges, { quiet: true });
}

/**
 * After a payment is rejected or fails: voids the invoices that it chose and that would not exist
 * yet, unless money has reached them or another payment waits for them. Their days go back to the cycle.
 */
export async function releaseAhead(
  trx: Trx,
  now: Instant,
  payment: Pick<PaymentRow, 'id' | 'customerId' | 'branchId'>,
): Promise<void> {
  const { today } = branchTime(now, (await branchOf(trx, payment)).timezone);
  const chosenBy = trx.selectFrom('payment_invoices').select('invoiceId');
  const awaited = chosenBy
    .innerJoin('payments', 'payments.id', 'paymentId')
    .where('payments.customerId', '=', payment.customerId)
    .where('payments.id', '<>', payment.id)
    .where('payments.status', 'in', ['pending', 'processing']);
  const early = await trx
    .selectFrom('invoices')
    .selectAll()
    .where('id', 'in', chosenBy.where('paymentId', '=', payment.id))
    .where('id', 'not in', awaited)
    .where('kind', '=', 'monthly')
    .where('periodStart', '>', billingHorizon(today))
    .whereRef('remaining', '=', 'amount')
    .orderBy('periodStart', 'desc')
    .execute();
  for (const invoice of early) {
    const voided = await voidDebt(trx, now, invoice, null);
    await releaseDays(trx, now, await lockCustomer(trx, payment.customerId, 'all'), voided, true);
  }
}
