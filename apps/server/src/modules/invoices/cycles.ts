import type { Instant } from '@portal/contract';
import { advance, type Charge, type Cycle, type Period } from '../../billing/cycle';
import { literal } from '../../db/literal';
import type { CustomerRow } from '../../db/tables/core';
import type { Db, Trx } from '../../db/types';
import { found } from '../../refusal';
import { type InvoiceDraft, issueInvoices } from './issue';

export type Billable = Pick<
  CustomerRow,
  'id' | 'name' | 'balance' | 'branchId' | 'planId' | 'dueDay' | 'billFrom' | 'serviceStatus'
>;

export interface CustomerCycle extends Cycle {
  customer: Billable;
  planName: string;
}

/** Each customer's billing cycle: their plan's price, and the periods that staff billed ahead of it. */
export async function loadCycles(db: Db, customers: Billable[]): Promise<CustomerCycle[]> {
  const planRows = await db
    .selectFrom('plans')
    .select(['id', 'name', 'monthlyPrice'])
    .where('id', 'in', [...new Set(customers.map(customer => customer.planId))])
    .execute();
  const plans = new Map(planRows.map(plan => [plan.id, plan]));
  const periods = await db
    .selectFrom('invoices')
    .select(['customerId', 'periodStart', 'periodEnd'])
    .where(
      'customerId',
      'in',
      customers.map(customer => customer.id),
    )
    .where('kind', '=', literal('service'))
    .where('status', '<>', 'void')
    .$narrowType<Period>()
    .execute();
  const billed = new Map<string, Period[]>(customers.map(customer => [customer.id, []]));
  for (const period of periods) billed.get(period.customerId)?.push(period);

  return customers.map(customer => {
    const plan = found(plans.get(customer.planId));
    const { billFrom, dueDay } = customer;
    return {
      customer,
      billFrom,
      dueDay,
      billed: billed.get(customer.id) ?? [],
      planName: plan.name,
      monthlyPrice: plan.monthlyPrice,
    };
  });
}

export async function loadCycle(db: Db, customer: Billable): Promise<CustomerCycle> {
  return found((await loadCycles(db, [customer]))[0]);
}

/** Issues the charges that `chargesOf` finds for locked customers, and moves their cycles on. */
export async function billCycles(
  trx: Trx,
  now: Instant,
  cycles: CustomerCycle[],
  chargesOf: (cycle: CustomerCycle) => Charge[],
): Promise<void> {
  const draftsByBranch = new Map<string, InvoiceDraft[]>();
  // Most customers of one run reach the same dates, so one update serves many.
  const moves = new Map<
    string,
    { to: Pick<CustomerRow, 'billFrom' | 'nextBillDate'>; ids: string[] }
  >();
  for (const cycle of cycles) {
    const { customer, planName } = cycle;
    const charges = chargesOf(cycle);
    const drafts = draftsByBranch.get(customer.branchId) ?? [];
    draftsByBranch.set(customer.branchId, drafts);
    for (const charge of charges)
      drafts.push({ ...charge, customer, planName, kind: 'monthly', dueDate: charge.periodStart });
    const { billFrom, nextBillDate } = advance(cycle, charges);
    const to = {
      billFrom,
      nextBillDate: customer.serviceStatus === 'cut_off' ? null : nextBillDate,
    };
    const key = `${to.billFrom} ${to.nextBillDate}`;
    const move = moves.get(key) ?? { to, ids: [] };
    move.ids.push(customer.id);
    moves.set(key, move);
  }
  for (const { to, ids } of moves.values())
    await trx.updateTable('customers').set(to).where('id', 'in', ids).execute();
  for (const [branchId, drafts] of draftsByBranch) await issueInvoices(trx, now, branchId, drafts);
}

/** Finds a locked customer's next bill date again, after the days that are billed have changed. */
export async function reschedule(trx: Trx, now: Instant, customer: Billable): Promise<void> {
  await billCycles(trx, now, [await loadCycle(trx, customer)], () => []);
}
