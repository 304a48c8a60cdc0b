import type { ChangePasswordRequest } from '@portal/contract';
import { invalid } from '../../refusal';
import type { Context } from '../../runtime/context';
import type { StaffCaller } from '../caller';
import { commitThenRefuse } from './commit-then-refuse';
import { storePassword } from './reset-password';
import { checkChange, rememberChange } from './secret-change';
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
  const change = await checkChange(ctx.db, caller, known.passwordHash, [
    currentPassword,
    newPassword,
  ]);
  if (change === 'done') return;

  const overtaken = await commitThenRefuse(ctx.db, async trx => {
    const staff = await lockStaff(trx, caller.id);
    if (staff.passwordHash !== known.passwordHash) return true;
    const throttled = await countAttempt(trx, now, throttles, change.newHash === null);
    if (throttled || change.newHash === null)
      return throttled ?? invalid('currentPassword', 'passwordWrong');
    await storePassword(trx, now, caller, caller.id, change.newHash);
    await rememberChange(trx, caller, known.passwordHash);
    return false;
  });
  // The password changed while it was being checked, perhaps by another try of this call.
  if (overtaken) await changePassword(ctx, caller, { currentPassword, newPassword });
}
