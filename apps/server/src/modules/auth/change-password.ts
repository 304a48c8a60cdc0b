import type { ChangePasswordRequest } from '@portal/contract';
import { hashSecret, secretMatches } from '../../adapters/secrets';
import { invalid } from '../../refusal';
import type { Context } from '../../runtime/context';
import type { StaffCaller } from '../caller';
import { commitThenRefuse } from './commit-then-refuse';
import { storePassword } from './reset-password';
import { lockStaff } from './staff-accounts';
import { countAttempt, refuseIfThrottled, staffThrottles } from './throttle';

export async function changePassword(
  ctx: Context,
  caller: StaffCaller,
  { currentPassword, newPassword }: ChangePasswordRequest,
): Promise<void> {
  const now = ctx.clock.now();
  // Counted by account, not by address: failed sign-ins nearby never touch a signed-in call.
  const throttles = staffThrottles(caller.id, caller.id);
  await refuseIfThrottled(ctx.db, now, throttles);
  const known = await ctx.db
    .selectFrom('staff')
    .select('passwordHash')
    .where('id', '=', caller.id)
    .executeTakeFirstOrThrow();
  const passwordHash = (await secretMatches(known.passwordHash, currentPassword))
    ? await hashSecret(newPassword)
    : null;

  await commitThenRefuse(ctx.db, async trx => {
    const staff = await lockStaff(trx, caller.id);
    const right = passwordHash !== null && staff.passwordHash === known.passwordHash;
    const throttled = await countAttempt(trx, now, throttles, !right);
    if (throttled || !right) return throttled ?? invalid('currentPassword', 'passwordWrong');
    await storePassword(trx, now, caller, caller.id, passwordHash);
  });
}
