import type { Instant } from '@portal/contract';
import { hashSecret } from '../../adapters/secrets';
import { transact } from '../../db/transact';
import type { Trx } from '../../db/types';
import type { Context } from '../../runtime/context';
import { audit } from '../audit/record';
import type { StaffCaller } from '../caller';
import { endSessions } from './sessions';
import { lockStaff } from './staff-accounts';
import { liftStaffThrottles } from './throttle';

/** Ends the account's sign-ins, except the actor's own. A null actor is a command on the server. */
export async function storePassword(
  trx: Trx,
  now: Instant,
  actor: StaffCaller | null,
  id: string,
  passwordHash: string,
): Promise<void> {
  await trx.updateTable('staff').set({ passwordHash }).where('id', '=', id).execute();
  await endSessions(trx, id, actor?.tokenHash);
  const action = actor?.id === id ? 'staff.change_password' : 'staff.reset_password';
  await audit(trx, now, { actorId: actor?.id ?? null, action, entityId: id });
}

export async function resetPassword(
  ctx: Context,
  actor: StaffCaller | null,
  id: string,
  password: string,
): Promise<void> {
  const passwordHash = await hashSecret(password);
  await transact(ctx.db, async trx => {
    const { signInSubject } = await lockStaff(trx, id);
    await liftStaffThrottles(trx, actor ? signInSubject : undefined);
    await storePassword(trx, ctx.clock.now(), actor, id, passwordHash);
  });
}
