import type { StaffRole } from '@portal/contract';
import { type Expression, sql, type SqlBool } from 'kysely';
import { notFound } from '../refusal';

/** The branches that a member of staff may see. */
export type Scope = 'all' | string[];

export interface CustomerCaller {
  role: 'customer';
  id: string;
  name: string;
  tokenHash: string;
  mustChangePin: boolean;
}

export interface StaffCaller {
  role: StaffRole;
  id: string;
  name: string;
  tokenHash: string;
  scope: Scope;
}

export type Caller = CustomerCaller | StaffCaller;

export function inScope(scope: Scope, branchColumn: string): Expression<SqlBool> {
  if (scope === 'all') return sql`1 = 1`;
  return scope.length ? sql`${sql.ref(branchColumn)} in (${sql.join(scope)})` : sql`1 = 0`;
}

export function covers(scope: Scope, branchId: string): boolean {
  return scope === 'all' || scope.includes(branchId);
}

/** A customer sees their own records, and staff those of their branches. */
export function visibleTo(
  caller: Caller,
  table: 'invoices' | 'payments' | 'credits',
): Expression<SqlBool> {
  if (caller.role === 'customer') return sql`${sql.ref(`${table}.customerId`)} = ${caller.id}`;
  return inScope(caller.scope, `${table}.branchId`);
}

/** The scope narrowed to one branch, if one is given. A branch outside it is not found. */
export function narrow(scope: Scope, branchId: string | undefined): Scope {
  if (branchId === undefined) return scope;
  if (!covers(scope, branchId)) throw notFound();
  return [branchId];
}
