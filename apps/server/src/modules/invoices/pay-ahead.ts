import { type BillingChange, type Instant, LIMITS } from '@portal/contract';
import { type RawBuilder, sql } from 'kysely';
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

/** Whether a row's period starts in a month that one of the payments chose, however it was repriced since. */
function inMonthsOf(table: string, payments: RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`exists (select 1 from payment_invoices join invoices as chosen on chosen.id = payment_invoices."invoiceId"
    where payment_invoices."paymentId" in (${payments}) and chosen.kind = 'monthly'
    and ${sql.ref(`${table}.periodStart`)} between chosen."periodStart" and chosen."periodEnd")`;
}

/**
 * After a payment is rejected, fails or is reversed: voids the invoices for its months that would not
 * exist yet, unless money has reached them or another payment waits for them. Their days go back to the cycle.
 */
export async function releaseAhead(
  trx: Trx,
  now: Instant,
  payment: Pick<PaymentRow, 'id' | 'customerId' | 'branchId'>,
): Promise<void> {
  const { today } = branchTime(now, (await branchOf(trx, payment)).timezone);
  const own = sql`${payment.id}`;
  const waiting = sql`select id from payments where "customerId" = ${payment.customerId}
    and id <> ${payment.id} and status in ('pending', 'processing')`;
  // Credit for the unused days of these same months is not money: it goes when they do.
  const reached = sql<boolean>`exists (select 1 from allocations join credits on credits.id = "creditId"
    where allocations."invoiceId" = invoices.id and "undoneAt" is null and not ${inMonthsOf('credits', own)})`;
  // Once that credit was paid out, its invoice is what the customer owes for it.
  const refunded = sql<boolean>`exists (select 1 from credits join refund_draws on "creditId" = credits.id
    where credits."customerId" = invoices."customerId" and "paymentId" is null
    and "invoiceId" = invoices.id and "undoneAt" is null)`;
  const early = await trx
    .selectFrom('invoices')
    .selectAll()
    .where('customerId', '=', payment.customerId)
    .where('voidedAt', 'is', null)
    .where('kind', '=', 'monthly')
    .where('periodStart', '>', billingHorizon(today))
    .where(inMonthsOf('invoices', own))
    .where(({ not, or }) => not(or([inMonthsOf('invoices', waiting), reached, refunded])))
    .orderBy('periodStart', 'desc')
    .execute();
  for (const invoice of early) {
    const voided = await voidDebt(trx, now, invoice, null);
    await releaseDays(trx, now, await lockCustomer(trx, payment.customerId, 'all'), voided, true);
  }
}
