import type { BranchRow, CounterRow, CustomerRow } from '../../db/tables/core';
import type { Trx } from '../../db/types';
import { found } from '../../refusal';
import { branchOf } from '../branches/queries';
import { inScope, type Scope } from '../caller';

/**
 * Opens every money transaction. The update changes nothing, but holds the customer's row until
 * the commit, so that two actions on one customer take turns. Read their other records after it.
 */
export async function lockCustomer(
  trx: Trx,
  id: string,
  scope: Scope = 'all',
): Promise<CustomerRow> {
  const customer = await trx
    .updateTable('customers')
    .set(eb => ({ remindersOn: eb.ref('remindersOn') }))
    .where('id', '=', id)
    .where(inScope(scope, 'branchId'))
    .returningAll()
    .executeTakeFirst();
  return found(customer);
}

/**
 * Takes the next `count` numbers and gives the first. The counter stays locked until the commit,
 * and a rollback gives the numbers back, so there are no gaps.
 */
export async function takeNumbers(
  trx: Trx,
  branchId: string,
  kind: CounterRow['kind'],
  count: number,
): Promise<number> {
  const { lastNumber } = await trx
    .updateTable('counters')
    .set(eb => ({ lastNumber: eb('lastNumber', '+', count) }))
    .where('branchId', '=', branchId)
    .where('kind', '=', kind)
    .returning('lastNumber')
    .executeTakeFirstOrThrow();
  return lastNumber - count + 1;
}

/** Reads a branch whose currency and state then cannot change until the commit. */
export async function lockBranch(trx: Trx, branchId: string): Promise<BranchRow> {
  await takeNumbers(trx, branchId, 'invoice', 0);
  return branchOf(trx, { branchId });
}
