import { AGES, DEBT_AGES, daysBetween, type ReportSection } from '@portal/contract';
import { literal } from '../../db/literal';
import type { Db } from '../../db/types';
import type { BranchToday } from './range';

/** What open invoices and unspent credit come to now. Each branch ages its debts by its own day. */
export async function readStanding(
  db: Db,
  branches: BranchToday[],
): Promise<Pick<ReportSection, 'debts' | 'creditHeld'>> {
  // Every branch is read and the others are dropped, since the partial indexes are by customer.
  const todays = new Map(branches.map(({ id, today }) => [id, today]));
  const open = await db
    .selectFrom('invoices')
    .select(eb => ['branchId', 'dueDate', eb.fn.sum<number>('remaining').as('amount')])
    .where('status', '=', literal('open'))
    .groupBy(['branchId', 'dueDate'])
    .execute();
  const debts = { notDue: 0, upTo30: 0, upTo60: 0, upTo90: 0, over90: 0 };
  for (const { branchId, dueDate, amount } of open) {
    const today = todays.get(branchId);
    const age = today && AGES.find(each => daysBetween(dueDate, today) <= DEBT_AGES[each]);
    if (age) debts[age] += amount;
  }
  const held = await db
    .selectFrom('credits')
    .select(eb => ['branchId', eb.fn.sum<number>('unspent').as('amount')])
    .where('unspent', '>', literal(0))
    .groupBy('branchId')
    .execute();
  const creditHeld = held.reduce(
    (sum, row) => sum + (todays.has(row.branchId) ? row.amount : 0),
    0,
  );
  return { debts, creditHeld };
}
