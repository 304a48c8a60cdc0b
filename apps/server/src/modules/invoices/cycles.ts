import type { Instant } from '@portal/contract';
import { advance, type Charge, type Cycle, type Period } from '../../billing/cycle';
import { standingPeriod } from '../../billing/unused-days';
import { literal } from '../../db/literal';
import type { CustomerRow } from '../../db/tables/customers';
import type { Db, Trx } from '../../db/types';
import { found } from '../../refusal';
import { type InvoiceDraft, type IssueOptions, issueInvoices } from './issue';

export const BILLABLE = [
  'id',
  'name',
  'branchId',
  'planId',
  'ownPrice',
  'dueDay',
  'billFrom',
  'firstDueDate',
  'serviceStatus',
] as const;

export type Billable = Pick<CustomerRow, (typeof BILLABLE)[number]>;

export interface CustomerCycle extends Cycle {
  customer: Billable;
  planName: string;
}

/** Each customer's billing cycle: their price, and the days ahead of it that are billed or waived. */
export async function loadCycles(db: Db, customers: Billable[]): Promise<CustomerCycle[]> {
  const planRows = await db
    .selectFrom('plans')
    .select(['id', 'name', 'monthlyPrice'])
    .where('id', 'in', [...new Set(customers.map(customer => customer.planId))])
    .execute();
  const plans = new Map(planRows.map(plan => [plan.id, plan]));

  const ids = customers.map(customer => customer.id);
  const earliest = found(customers.map(customer => customer.billFrom).sort()[0]);
  const invoiced = await db
    .selectFrom('invoices')
    .select(['customerId', 'periodStart', 'periodEnd', 'creditedFrom'])
    .where('customerId', 'in', ids)
    .where('periodEnd', '>=', earliest)
    .where('status', '<>', literal('void'))
    .$narrowType<Period>()
    .execute();
  const waived = await db
    .selectFrom('waived_periods')
    .selectAll()
    .where('customerId', 'in', ids)
    .where('periodEnd', '>=', earliest)
    .execute();
  const billed = new Map<string, Period[]>(ids.map(id => [id, []]));
  for (const row of [...invoiced, ...waived]) {
    const period = standingPeriod({ creditedFrom: null, ...row });
    if (period) billed.get(row.customerId)?.push(period);
  }

  return customers.map(customer => {
    const plan = found(plans.get(customer.planId));
    const { billFrom, dueDay } = customer;
    return {
      customer,
      billFrom,
      dueDay,
      billed: billed.get(customer.id) ?? [],
      planName: plan.name,
      monthlyPrice: customer.ownPrice ?? plan.monthlyPrice,
    };
  });
}

export async function loadCycle(db: Db, customer: Billable): Promise<CustomerCycle> {
  return found((await loadCycles(db, [customer]))[0]);
}

export function monthlyDraft({ customer, planName }: CustomerCycle, charge: Charge): InvoiceDraft {
  return { ...charge, customer, planName, kind: 'monthly', dueDate: charge.periodStart };
}

/** Issues the charges that `chargesOf` finds for locked customers, moves their cycles on, and gives the invoices' ids. */
export async function billCycles(
  trx: Trx,
  now: Instant,
  cycles: CustomerCycle[],
  chargesOf: (cycle: CustomerCycle) => Charge[],
  options?: IssueOptions,
): Promise<string[]> {
  const draftsByBranch = new Map<string, InvoiceDraft[]>();
  // Most customers of one run reach the same dates, so one update serves many.
  const moves = new Map<
    string,
    { to: Pick<CustomerRow, 'billFrom' | 'nextBillDate'>; ids: string[] }
  >();
  for (const cycle of cycles) {
    const { customer } = cycle;
    const charges = chargesOf(cycle);
    const drafts = draftsByBranch.get(customer.branchId) ?? [];
    draftsByBranch.set(customer.branchId, drafts);
    for (const charge of charges) drafts.push(monthlyDraft(cycle, charge));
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
  const issued: string[] = [];
  for (const [branchId, drafts] of draftsByBranch)
    issued.push(...(await issueInvoices(trx, now, branchId, drafts, options)));
  return issued;
}

/** Finds a locked customer's next bill date again, after the days that are billed have changed. */
export async function reschedule(trx: Trx, now: Instant, customer: Billable): Promise<void> {
  await billCycles(trx, now, [await loadCycle(trx, customer)], () => []);
}
