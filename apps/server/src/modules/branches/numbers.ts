import type { Instant } from '@portal/contract';
import type { CounterRow } from '../../db/tables/installation';
import type { Trx } from '../../db/types';
import { requireIssuing } from '../installation/issuing';

/**
 * Takes the next `count` numbers and gives the first. The counter stays locked until the commit,
 * and a rollback gives the numbers back, so there are no gaps.
 */
export async function takeNumbers(
  trx: Trx,
  now: Instant,
  branchId: string,
  kind: CounterRow['kind'],
  count: number,
): Promise<number> {
  await requireIssuing(trx, now);
  const { lastNumber } = await trx
    .updateTable('counters')
    .set(eb => ({ lastNumber: eb('lastNumber', '+', count) }))
    .where('branchId', '=', branchId)
    .where('kind', '=', kind)
    .returning('lastNumber')
    .executeTakeFirstOrThrow();
  return lastNumber - count + 1;
}
