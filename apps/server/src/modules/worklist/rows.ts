import { type Day, daysBetween, type Hold, type WorklistRow } from '@portal/contract';
import { type Expression, sql, type SqlBool } from 'kysely';
import { jsonRows, parseRows } from '../../db/json-rows';
import { literal } from '../../db/literal';
import type { BranchRow } from '../../db/tables/branches';
import type { Db } from '../../db/types';
import { arrearsOf } from '../customers/arrears';
import { UNSETTLED } from '../payments/queries';

/** Arrears are tiny when this many of them would not make one month's price. */
const TINY_PARTS = 10;

const THEIRS = sql<SqlBool>`payments."customerId" = customers.id`;

export interface Selection {
  branch: BranchRow & { today: Day };
  where: Expression<SqlBool>;
  limit: number;
  /** Customers whom an unclaimed deposit looks like. */
  withDeposit: Set<string>;
}

/** A branch's customers as the worklist shows them, the longest late first. */
export async function worklistRows(
  db: Db,
  { branch, where, limit, withDeposit }: Selection,
): Promise<WorklistRow[]> {
  const { today, currency, currencyDigits } = branch;
  const payments = db.selectFrom('payments').where(THEIRS);
  const last = payments
    .select(['approvedOn as day', 'amount'])
    .where('status', '=', literal('approved'))
    .where('reversedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(literal(1))
    .$narrowType<{ day: Day }>();
  const rows = await db
    .selectFrom('customers')
    .innerJoin('plans', 'plans.id', 'customers.planId')
    .select(['customers.id', 'code', 'customers.name', 'phone', 'sector', 'customers.branchId'])
    .select(['serviceStatus', 'statusSince', 'oldestDueDate', 'promisedDate'])
    .select(['ownPrice', 'monthlyPrice', arrearsOf(today).as('arrears')])
    .select(jsonRows(db, last).as('last'))
    .select(jsonRows(db, payments.select('status').where(UNSETTLED)).as('unsettled'))
    .where('customers.branchId', '=', branch.id)
    .where(where)
    .orderBy('oldestDueDate')
    .orderBy('customers.id')
    .limit(limit)
    .execute();

  return rows.map(({ oldestDueDate, ownPrice, monthlyPrice, last, unsettled, ...row }) => {
    const lateSince = row.arrears > 0 ? oldestDueDate : null;
    // A promise for a day before these arrears began was about an earlier debt.
    const promisedDate =
      lateSince && row.promisedDate && row.promisedDate >= lateSince ? row.promisedDate : null;
    const waiting = parseRows(unsettled).map(payment => payment.status);
    const applies: Record<Hold, boolean> = {
      transfer: waiting.includes('pending'),
      card: waiting.includes('processing'),
      deposit: withDeposit.has(row.id),
      promise: promisedDate !== null && promisedDate >= today,
      tiny_debt: row.arrears * TINY_PARTS < (ownPrice ?? monthlyPrice),
    };
    return {
      ...row,
      currency,
      currencyDigits,
      daysLate: lateSince ? daysBetween(lateSince, today) : 0,
      lastPayment: parseRows(last)[0] ?? null,
      promisedDate,
      holds: lateSince ? (Object.keys(applies) as Hold[]).filter(hold => applies[hold]) : [],
    };
  });
}
