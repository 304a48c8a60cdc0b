import type { BranchRow } from '../../db/tables/branches';
import type { CounterRow } from '../../db/tables/installation';
import type { Trx } from '../../db/types';
import { branchOf } from './queries';

/** Holds a branch's counter until the commit, as issuing a document does, and gives its last number. */
export async function lockCounter(
  trx: Trx,
  branchId: string,
  kind: CounterRow['kind'],
): Promise<number> {
  const { lastNumber } = await trx
    .updateTable('counters')
    .set(eb => ({ lastNumber: eb.ref('lastNumber') }))
    .where('branchId', '=', branchId)
    .where('kind', '=', kind)
    .returning('lastNumber')
    .executeTakeFirstOrThrow();
  return lastNumber;
}

/** Reads a branch whose currency and state then cannot change until the commit. */
export async function lockBranch(trx: Trx, branchId: string): Promise<BranchRow> {
  await lockCounter(trx, branchId, 'invoice');
  return branchOf(trx, { branchId });
}
