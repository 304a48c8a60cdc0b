import { setImmediate } from 'node:timers/promises';
import { type Day, MOVEMENT_SIGNS, MOVEMENTS, type Page, type PageQuery } from '@portal/contract';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../db/types';
import { inScope } from '../caller';
import { fetchPage, pageFrom } from '../paging';
import { dayOf, SOURCES } from './movements';
import { BLANK_ROW, type Row } from './record-rows';

const CUSTOMERS_PER_QUERY = 250;
const BY_ID = { table: 'customers', by: 'id', direction: 'asc' } as const;

/** The branch and day are tested inside the sum, which leaves the planner only the customer's index. */
function debtOn(branchIds: string[], day: Day): RawBuilder<number> {
  const terms = MOVEMENTS.map(movement => {
    const source = SOURCES[movement];
    const counts = sql`${inScope(branchIds, 'r.branchId')} and ${dayOf(source)} <= ${day}`;
    return sql`${sql.lit(MOVEMENT_SIGNS[movement])} * (
      select coalesce(sum(case when ${counts} then r.amount end), 0) from ${sql.table(source.table)} r
      where r."customerId" = customers.id and ${sql.raw(source.only ?? '1 = 1')})`;
  });
  return sql`(${sql.join(terms, sql` + `)})`;
}

/**
 * Everyone who owed these branches, or was in credit with them, at the end of a day. They may have
 * moved since, so all customers are gone through, a few at a time to let other requests in.
 */
export async function debtorRows(
  db: Db,
  branchIds: string[],
  day: Day,
  query: PageQuery & Pick<Row, 'figure'>,
): Promise<Page<Row>> {
  const everyone = db
    .selectFrom('customers')
    .select(['id', 'name', debtOn(branchIds, day).as('amount')]);
  const debtors: { id: string; name: string; amount: number }[] = [];
  let { cursor } = query;
  do {
    const page = await fetchPage(
      everyone,
      BY_ID,
      { cursor, limit: CUSTOMERS_PER_QUERY },
      row => row,
    );
    debtors.push(...page.items.filter(({ amount }) => amount !== 0));
    cursor = page.nextCursor ?? undefined;
    await setImmediate();
  } while (cursor && debtors.length <= query.limit);
  return pageFrom(debtors, BY_ID, query.limit, ({ id, name, amount }) => ({
    ...BLANK_ROW,
    id,
    kind: 'customer',
    recordId: id,
    figure: query.figure,
    day,
    customerId: id,
    customerName: name,
    amount,
  }));
}
