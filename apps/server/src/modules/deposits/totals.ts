import type { Day } from '@portal/contract';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { DepositRow } from '../../db/tables/statements';
import type { Db, Tables } from '../../db/types';
import { accountIdsIn } from './accounts';

const freeWhen = (state: DepositRow['state']): RawBuilder<number> =>
  sql`case when state = ${sql.lit(state)} and "returnedOn" is null then remaining else 0 end`;

/** How much of a line falls under each heading. A line that backs a smaller payment is under two. */
const PARTS = {
  matched: sql<number>`amount - remaining`,
  setAside: freeWhen('aside'),
  unclaimed: freeWhen('open'),
};
export type DepositPart = keyof typeof PARTS;

export interface DepositRange {
  /** Branches of one currency. An account that they share counts once, and whole. */
  branchIds: string[];
  from: Day;
  to: Day;
}

type Line = Pick<DepositRow, 'id' | 'day' | 'text' | 'amount'>;

/** The lines behind one total, each with its part as `amount`. Page them by `day`. */
export function depositRows(
  db: Db,
  { branchIds, from, to }: DepositRange,
  part: DepositPart,
): SelectQueryBuilder<Tables, 'deposits', Line> {
  return db
    .selectFrom('deposits')
    .select(['id', 'day', 'text', PARTS[part].as('amount')])
    .where('accountId', 'in', accountIdsIn(db, branchIds))
    .where('day', '>=', from)
    .where('day', '<=', to)
    .where(PARTS[part], '>', 0);
}

export async function depositTotals(
  db: Db,
  range: DepositRange,
): Promise<Record<DepositPart, { amount: number; count: number }>> {
  const totalOf = (part: DepositPart): Promise<{ amount: number; count: number }> =>
    db
      .selectFrom(depositRows(db, range, part).as('lines'))
      .select(sql<number>`cast(coalesce(sum(amount), 0) as bigint)`.as('amount'))
      .select(eb => eb.fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
  return {
    matched: await totalOf('matched'),
    setAside: await totalOf('setAside'),
    unclaimed: await totalOf('unclaimed'),
  };
}
