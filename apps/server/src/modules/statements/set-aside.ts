import type { Instant } from '@portal/contract';
import type { Trx } from '../../db/types';
import { audit } from '../audit/record';
import type { StaffCaller } from '../caller';
import { findDeposit } from '../deposits/queries';
import { depositTaken } from './assign-deposit';

/** Takes a deposit that is no customer's, such as interest, off the unclaimed list, or puts it back. */
export async function setAside(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  id: string,
  aside: boolean,
): Promise<void> {
  const { state: before, day, text } = await findDeposit(trx, staff.scope, id);
  const state = aside ? 'aside' : 'open';
  const changed = await trx
    .updateTable('deposits')
    .set({ state })
    .where('id', '=', id)
    .where('state', '<>', 'withdrawn')
    .where('remaining', '>', 0)
    .returning('id')
    .executeTakeFirst();
  if (!changed) throw depositTaken();
  await audit(trx, now, {
    actorId: staff.id,
    action: 'deposit.set_aside',
    entityId: id,
    before: { state: before },
    after: { state, day, text },
  });
}
