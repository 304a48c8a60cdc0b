import type { Customer, Instant } from '@portal/contract';
import type { SelectQueryBuilder } from 'kysely';
import { branchTime } from '../../billing/branch-time';
import { isOverdue, nextDueDate } from '../../billing/due';
import type { BranchRow, PlanRow } from '../../db/tables/branches';
import type { CustomerRow } from '../../db/tables/customers';
import type { Db, Tables } from '../../db/types';
import { found } from '../../refusal';
import { inScope, type Scope } from '../caller';
import { runningLock } from './running-lock';

type Joined = Omit<CustomerRow, 'pinHash' | 'failedAttempts' | 'imported' | 'searchWords'> &
  Pick<BranchRow, 'currency' | 'currencyDigits' | 'timezone'> &
  Pick<PlanRow, 'speedMbps' | 'monthlyPrice'> & { branchName: string; planName: string };

export function customersIn(
  db: Db,
  scope: Scope,
): SelectQueryBuilder<Tables, 'customers' | 'branches' | 'plans', Joined> {
  return db
    .selectFrom('customers')
    .innerJoin('branches', 'branches.id', 'customers.branchId')
    .innerJoin('plans', 'plans.id', 'customers.planId')
    .select([
      'customers.id',
      'code',
      'customers.name',
      'customers.phone',
      'legacyNumber',
      'searchText',
    ])
    .select(['customers.branchId', 'planId', 'dueDay', 'serviceStatus', 'statusSince', 'createdAt'])
    .select([
      'remindersOn',
      'mustChangePin',
      'lockedUntil',
      'balance',
      'oldestDueDate',
      'nextBillDate',
    ])
    .select(['address', 'sector', 'idNumber', 'routerUser', 'ownPrice', 'firstDueDate', 'billFrom'])
    .select(['statusCause', 'promisedDate'])
    .select(['branches.name as branchName', 'currency', 'currencyDigits', 'timezone'])
    .select(['plans.name as planName', 'speedMbps', 'monthlyPrice'])
    .where(inScope(scope, 'customers.branchId'));
}

export function presentCustomer(row: Joined, now: Instant): Customer {
  return {
    ...row,
    plan: {
      id: row.planId,
      name: row.planName,
      speedMbps: row.speedMbps,
      monthlyPrice: row.monthlyPrice,
    },
    monthlyPrice: row.ownPrice,
    firstDueDate: row.billFrom === row.firstDueDate ? row.firstDueDate : null,
    remindersOn: row.remindersOn === 1,
    mustChangePin: row.mustChangePin === 1,
    lockedUntil: runningLock(row.lockedUntil, now),
    nextDueDate: nextDueDate(row),
    overdue: isOverdue(row, branchTime(now, row.timezone).today),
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
