import {
  type Customer,
  type customerListQuery,
  type Instant,
  normalizeCode,
  type Page,
} from '@portal/contract';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { z } from 'zod';
import { overdueCutoff } from '../../billing/due';
import type { Db } from '../../db/types';
import { fold } from '../../fold';
import { branchesToday } from '../branches/queries';
import { inScope, narrow, type Scope } from '../caller';
import { fetchPage } from '../paging';
import { awaitsReconnection } from './arrears';
import { customersIn, presentCustomer } from './queries';

const WORDS = 8;

/** A customer's whole code, however it is spaced, or else every word somewhere in the search text. */
async function matching(db: Db, search: string): Promise<Expression<SqlBool>> {
  const code = normalizeCode(search);
  const known = await db
    .selectFrom('customers')
    .select('id')
    .where('code', '=', code)
    .executeTakeFirst();
  if (known) return sql`code = ${code}`;
  const words = fold(search).split(' ').slice(0, WORDS);
  const patterns = words.map(word => `%${word.replace(/[!%_]/g, '!$&')}%`);
  return sql`${sql.join(
    patterns.map(pattern => sql`"searchText" like ${pattern} escape '!'`),
    sql` and `,
  )}`;
}

export async function listCustomers(
  db: Db,
  now: Instant,
  callerScope: Scope,
  query: z.output<typeof customerListQuery>,
): Promise<Page<Customer>> {
  const scope = narrow(callerScope, query.branchId);
  let matches = db
    .selectFrom('customers')
    .select(['id', 'searchText'])
    .where(inScope(scope, 'branchId'));
  if (query.q) matches = matches.where(await matching(db, query.q));
  if (query.filter) {
    const branches = await branchesToday(db, scope, now);
    matches = matches.where(eb =>
      eb.or(
        branches.map(({ id, today }) =>
          eb('branchId', '=', id).and(
            query.filter === 'reconnect'
              ? awaitsReconnection(today)
              : eb('oldestDueDate', '<=', overdueCutoff(today)),
          ),
        ),
      ),
    );
  }
  // The search reads only its index. Whole rows are fetched for the one page that it finds.
  const order = { table: 'customers', by: 'searchText', direction: 'asc' } as const;
  const { items: ids, nextCursor } = await fetchPage(matches, order, query, row => row.id);
  if (ids.length === 0) return { items: [], nextCursor };
  const rows = await customersIn(db, scope)
    .where('customers.id', 'in', ids)
    .orderBy('searchText')
    .orderBy('customers.id')
    .execute();
  return { items: rows.map(row => presentCustomer(row, now)), nextCursor };
}
