import type { Instant, OneTimePin } from '@portal/contract';
import { hashSecret, randomPin } from '../../adapters/secrets';
import { transact } from '../../db/transact';
import type { Trx } from '../../db/types';
import { alreadyDone } from '../../refusal';
import type { Context } from '../../runtime/context';
import { audit } from '../audit/record';
import type { StaffCaller } from '../caller';
import { lockCustomer } from '../customers/lock';
import { forgetLocks } from './pin-attempts';
import { endSessions } from './sessions';

/** Gives a locked customer a one-time PIN, lifts any lock and ends their sign-ins. */
export async function storeOneTimePin(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  id: string,
  pinHash: string,
): Promise<void> {
  await trx
    .updateTable('customers')
    .set({ pinHash, mustChangePin: 1, failedAttempts: 0, lockedUntil: null })
    .where('id', '=', id)
    .execute();
  await forgetLocks(trx, id);
  await endSessions(trx, id);
  await audit(trx, now, { actorId: staff.id, action: 'customer.reset_pin', entityId: id });
}

async function issuePin(
  ctx: Context,
  staff: StaffCaller,
  id: string,
  replacesOwnPin: boolean,
): Promise<OneTimePin> {
  const oneTimePin = randomPin();
  const pinHash = await hashSecret(oneTimePin);
  await transact(ctx.db, async trx => {
    const { mustChangePin } = await lockCustomer(trx, id, staff.scope);
    if (!mustChangePin && !replacesOwnPin) throw alreadyDone();
    await storeOneTimePin(trx, ctx.clock.now(), staff, id, pinHash);
  });
  return { oneTimePin };
}

export function resetPin(ctx: Context, staff: StaffCaller, id: string): Promise<OneTimePin> {
  return issuePin(ctx, staff, id, true);
}

/** Replaces a one-time PIN whose reply was lost. A PIN that the customer has chosen since stays. */
export function reissuePin(ctx: Context, staff: StaffCaller, id: string): Promise<OneTimePin> {
  return issuePin(ctx, staff, id, false);
}
