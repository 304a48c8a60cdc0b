import { type Customer, type customerListQuery, type Instant, type Page } from '@portal/contract';
import type { Expression, SqlBool } from 'kysely';
import type { z } from 'zod';
import { overdueCutoff } from '../../billing/due';
import type { Db } from '../../db/types';
import { branchesToday } from '../branches/queries';
import { inScope, narrow, type Scope } from '../caller';
import { fetchPage } from '../paging';
import { awaitsReconnection } from './arrears';
import { customersIn, presentCustomer } from './queries';

export async function listCustomers(
  db: Db,
  now: Instant,
  callerScope: Scope,
  query: z.output<typeof customerListQuery>,
  search?: Expression<SqlBool>,
): Promise<Page<Customer>> {
  const scope = narrow(callerScope, query.branchId);
  let matches = db
    .selectFrom('customers')
    .select(['id', 'searchText'])
    .where(inScope(scope, 'branchId'));
  if (search) matches = matches.where(search);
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
