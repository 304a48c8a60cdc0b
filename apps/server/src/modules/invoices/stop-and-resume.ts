import type { BillingChange, Day, Instant } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import { cutOffCharges, reconnectionCharges } from '../../billing/cycle';
import type { Db, Trx } from '../../db/types';
import { branchOf } from '../branches/queries';
import { notify } from '../notifications/notify';
import { billingChange } from './billing-change';
import { creditDays, invoicedDaysFrom } from './credit-days';
import { type Billable, billCycles, type CustomerCycle, loadCycle } from './cycles';

/** What cutting off would credit today, and any earlier days that it would still bill. */
export async function previewCutOff(
  db: Db,
  now: Instant,
  customer: Billable,
): Promise<BillingChange> {
  const branch = await branchOf(db, customer);
  if (customer.serviceStatus === 'cut_off') return billingChange(branch, []);
  const { today } = branchTime(now, branch.timezone);
  const charges = cutOffCharges(await loadCycle(db, customer), today);
  return billingChange(branch, charges, await invoicedDaysFrom(db, customer.id, today));
}

/** Ends the billing of a locked customer who is being cut off. */
export async function stopBilling(
  trx: Trx,
  now: Instant,
  customer: Billable,
  { staffId, creditUnusedDays }: { staffId: string; creditUnusedDays: boolean },
): Promise<void> {
  const branch = await branchOf(trx, customer);
  const { today } = branchTime(now, branch.timezone);
  const cycle = await loadCycle(trx, { ...customer, serviceStatus: 'cut_off' });
  await billCycles(trx, now, [cycle], current => cutOffCharges(current, today));
  if (!creditUnusedDays) return;
  const days = await invoicedDaysFrom(trx, customer.id, today);
  await creditDays(trx, now, customer, days, staffId);
  const { total: amount, currency, currencyDigits } = billingChange(branch, days);
  if (amount === 0) return;
  const facts = { event: 'credit', amount, currency, currencyDigits } as const;
  await notify(trx, now, [{ ownerId: customer.id, facts, targetRoute: '/history?tab=credits' }]);
}

/** The cycle starts again today. Days spent cut off are never billed, and no waiver outlives them. */
export async function resumedCycle(db: Db, customer: Billable, today: Day): Promise<CustomerCycle> {
  const billFrom = customer.firstDueDate > today ? customer.firstDueDate : today;
  const cycle = await loadCycle(db, { ...customer, billFrom, serviceStatus: 'active' });
  return { ...cycle, billed: await invoicedDaysFrom(db, customer.id, billFrom) };
}

/** What reconnecting would bill today. Nothing, for a customer who is not cut off. */
export async function previewReconnection(
  db: Db,
  now: Instant,
  customer: Billable,
): Promise<BillingChange> {
  const branch = await branchOf(db, customer);
  if (customer.serviceStatus !== 'cut_off') return billingChange(branch, []);
  const { today } = branchTime(now, branch.timezone);
  return billingChange(branch, reconnectionCharges(await resumedCycle(db, customer, today), today));
}

/** Takes up the billing of a locked customer who was cut off, and gives the new invoices' ids. */
export async function resumeBilling(trx: Trx, now: Instant, customer: Billable): Promise<string[]> {
  const { today } = branchTime(now, (await branchOf(trx, customer)).timezone);
  await trx.deleteFrom('waived_periods').where('customerId', '=', customer.id).execute();
  const cycle = await resumedCycle(trx, customer, today);
  return billCycles(trx, now, [cycle], current => reconnectionCharges(current, today));
}
