import { MOVEMENT_SIGNS, type PaymentMethod, type ReportSection, TAKINGS } from '@portal/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/types';
import { recordsOf, SOURCES } from './movements';
import type { Range } from './range';

interface Taken {
  method: PaymentMethod;
  staffId: string | null;
  amount: number;
}

/** The rows of each key, with what they add up to, in the order in which the keys first appear. */
export function totalsBy<Row extends { amount: number }, Key>(
  rows: Row[],
  keyOf: (row: Row) => Key,
): { key: Key; rows: Row[]; amount: number }[] {
  const groups = new Map<Key, { key: Key; rows: Row[]; amount: number }>();
  for (const row of rows) {
    const key = keyOf(row);
    const group = groups.get(key) ?? { key, rows: [], amount: 0 };
    group.rows.push(row);
    group.amount += row.amount;
    groups.set(key, group);
  }
  return [...groups.values()];
}

const largestFirst = (a: { amount: number }, b: { amount: number }): number => b.amount - a.amount;

function byMethod(taken: Taken[]): ReportSection['byMethod'] {
  return totalsBy(taken, row => row.method)
    .map(({ key: method, amount }) => ({ method, amount }))
    .sort(largestFirst);
}

/** Money in less money out, by how it was paid and by who took it. */
export async function readTakings(
  db: Db,
  range: Range,
): Promise<Pick<ReportSection, 'byMethod' | 'byStaff'>> {
  const branchIds = range.branches.map(({ id }) => id);
  const taken: Taken[] = [];
  for (const movement of TAKINGS) {
    const source = SOURCES[movement];
    const { rows } = await sql<Taken>`
      select r.method, ${sql.raw(source.staff ?? 'null')} as "staffId",
        ${sql.lit(-MOVEMENT_SIGNS[movement])} * sum(r.amount) as amount
      ${recordsOf(source, branchIds, range)} group by 1, 2 order by 1, 2`.execute(db);
    taken.push(...rows);
  }
  const staff = await db.selectFrom('staff').select(['id', 'displayName']).execute();
  const names = new Map<string | null, string>(staff.map(row => [row.id, row.displayName]));
  const byStaff = totalsBy(taken, row => row.staffId).map(({ key: staffId, rows, amount }) => ({
    staffId,
    name: names.get(staffId) ?? null,
    amount,
    byMethod: byMethod(rows),
  }));
  return { byMethod: byMethod(taken), byStaff: byStaff.sort(largestFirst) };
}
