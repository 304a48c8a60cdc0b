import type { SelectQueryBuilder } from 'kysely';
import type { BankAccountRow } from '../../db/tables/statements';
import type { Db, Tables, Trx } from '../../db/types';
import { inScope, type Scope } from '../caller';

type Ids = SelectQueryBuilder<Tables, 'bank_account_branches', { id: string }>;

/** The accounts of some branches. One in a currency that its branch has since left does not count. */
export function accountIdsIn(db: Db, scope: Scope): Ids {
  return db
    .selectFrom('bank_account_branches')
    .innerJoin('bank_accounts', 'bank_accounts.id', 'accountId')
    .innerJoin('branches', 'branches.id', 'bank_account_branches.branchId')
    .select('accountId as id')
    .where(inScope(scope, 'bank_account_branches.branchId'))
    .whereRef('bank_accounts.currency', '=', 'branches.currency');
}

export function accountsOf(db: Db, branchId: string): Promise<BankAccountRow[]> {
  return db
    .selectFrom('bank_accounts')
    .selectAll()
    .where('id', 'in', accountIdsIn(db, [branchId]))
    .orderBy('id')
    .execute();
}

/** A branch, and every other whose customers pay into one of its accounts. */
export async function branchesSharingWith(db: Db, branchId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('bank_account_branches')
    .select('branchId')
    .where('accountId', 'in', accountIdsIn(db, [branchId]))
    .execute();
  return [...new Set([branchId, ...rows.map(row => row.branchId)])];
}

export async function branchesOfAccount(db: Db, accountId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('bank_account_branches')
    .select('branchId')
    .where('accountId', '=', accountId)
    .orderBy('branchId')
    .execute();
  return rows.map(row => row.branchId);
}

/** Makes uploads, withdrawals and edits of one account take turns. */
export function lockAccount(trx: Trx, id: string): Promise<BankAccountRow | undefined> {
  return trx
    .updateTable('bank_accounts')
    .set(eb => ({ active: eb.ref('active') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}
