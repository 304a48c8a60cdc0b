import {
  type Customer,
  type customerListQuery,
  type Instant,
  normalizeCode,
  type Page,
} from '@portal/contract';
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { z } from 'zod';
import { branchTime } from '../../billing/branch-time';
import { isOverdue, nextDueDate, overdueCutoff } from '../../billing/due';
import type { BranchRow, CustomerRow, PlanRow } from '../../db/tables/core';
import type { Db, Tables } from '../../db/types';
import { found } from '../../refusal';
import { branchesToday } from '../branches/queries';
import { inScope, narrow, type Scope } from '../caller';
import { fetchPage } from '../paging';
import { fold } from './search-text';

type Joined = CustomerRow &
  Pick<BranchRow, 'currency' | 'currencyDigits' | 'timezone'> &
  Pick<PlanRow, 'speedMbps' | 'monthlyPrice'> & { branchName: string; planName: string };

/** Paid up, and still suspended or cut off. */
export const AWAITS_RECONNECTION = sql<SqlBool>`customers."serviceStatus" <> 'active' and customers.balance <= 0`;

function customersIn(
  db: Db,
  scope: Scope,
): SelectQueryBuilder<Tables, 'customers' | 'branches' | 'plans', Joined> {
  return db
    .selectFrom('customers')
    .innerJoin('branches', 'branches.id', 'customers.branchId')
    .innerJoin('plans', 'plans.id', 'customers.planId')
    .selectAll('customers')
    .select(['branches.name as branchName', 'currency', 'currencyDigits', 'timezone'])
    .select(['plans.name as planName', 'speedMbps', 'monthlyPrice'])
    .where(inScope(scope, 'customers.branchId'));
}

function presentCustomer(row: Joined, now: Instant): Customer {
  const {
    id,
    code,
    name,
    phone,
    legacyNumber,
    branchId,
    branchName,
    planId,
    dueDay,
    serviceStatus,
    statusSince,
  } = row;
  return {
    ...{
      id,
      code,
      name,
      phone,
      legacyNumber,
      branchId,
      branchName,
      planId,
      dueDay,
      serviceStatus,
      statusSince,
    },
    plan: {
      id: planId,
      name: row.planName,
      speedMbps: row.speedMbps,
      monthlyPrice: row.monthlyPrice,
    },
    remindersOn: row.remindersOn === 1,
    mustChangePin: row.mustChangePin === 1,
    lockedUntil: row.lockedUntil && row.lockedUntil > now ? row.lockedUntil : null,
    currency: row.currency,
    currencyDigits: row.currencyDigits,
    balance: row.balance,
    nextDueDate: nextDueDate(row),
    overdue: isOverdue(row, branchTime(now, row.timezone).today),
    createdAt: row.createdAt,
  };
}

export async function findCustomer(
  db: Db,
  now: Instant,
  scope: Scope,
  id: string,
): Promise<Customer> {
  return presentCustomer(
    found(await customersIn(db, scope).where('customers.id', '=', id).executeTakeFirst()),
    now,
  );
}

/** Every word appears somewhere, or the whole text is a code typed with spaces or hyphens. */
function matching(search: string): Expression<SqlBool> {
  const words = fold(search).split(' ').slice(0, 8);
  const contains = words.map(
    word => sql`"searchText" like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`,
  );
  return sql`((${sql.join(contains, sql` and `)}) or code = ${normalizeCode(search)})`;
}

export async function listCustomers(
  db: Db,
  now: Instant,
  callerScope: Scope,
  query: z.output<typeof customerListQuery>,
): Promise<Page<Customer>> {
  const scope = narrow(callerScope, query.branchId);
  let customers = customersIn(db, scope);
  if (query.q) customers = customers.where(matching(query.q));
  if (query.filter === 'reconnect') customers = customers.where(AWAITS_RECONNECTION);
  if (query.filter === 'overdue') {
    const branches = await branchesToday(db, scope, now);
    customers = customers.where(eb =>
      eb.or(
        branches.map(({ id, today }) =>
          eb('customers.branchId', '=', id).and('oldestDueDate', '<=', overdueCutoff(today)),
        ),
      ),
    );
  }
  return fetchPage(
    customers,
    { table: 'customers', by: 'searchText', direction: 'asc' },
    query,
    row => presentCustomer(row, now),
  );
}
