import type { BillingChange, Instant } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import { type Charge, chargesFor } from '../../billing/cycle';
import type { Db, Trx } from '../../db/types';
import { branchOf } from '../branches/queries';
import { billingChange } from './billing-change';
import { creditDays, invoicedDaysFrom, type UnusedDays } from './credit-days';
import { type Billable, type CustomerCycle, loadCycle, monthlyDraft } from './cycles';
import { issueInvoices } from './issue';

interface Repricing {
  cycle: CustomerCycle;
  credits: UnusedDays[];
  charges: Charge[];
}

async function repricingOf(db: Db, now: Instant, customer: Billable): Promise<Repricing> {
  const { today } = branchTime(now, (await branchOf(db, customer)).timezone);
  const cycle = await loadCycle(db, customer);
  const credits =
    customer.serviceStatus === 'cut_off' ? [] : await invoicedDaysFrom(db, customer.id, today);
  return { cycle, credits, charges: credits.flatMap(days => chargesFor(cycle, days)) };
}

/** What `reprice` would do for a customer who had this plan and price. */
export async function previewReprice(
  db: Db,
  now: Instant,
  customer: Billable,
): Promise<BillingChange> {
  const { charges, credits } = await repricingOf(db, now, customer);
  return billingChange(await branchOf(db, customer), charges, credits);
}

/** Credits a locked customer's invoiced days from today on, and bills them at their present price. */
export async function reprice(
  trx: Trx,
  now: Instant,
  customer: Billable,
  staffId: string,
): Promise<void> {
  const { cycle, credits, charges } = await repricingOf(trx, now, customer);
  await creditDays(trx, now, customer, credits, staffId);
  await issueInvoices(
    trx,
    now,
    customer.branchId,
    charges.map(charge => monthlyDraft(cycle, charge)),
  );
}
