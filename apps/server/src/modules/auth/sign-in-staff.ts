import type { SignIn, StaffSignInRequest } from '@portal/contract';
import { secretMatches } from '../../adapters/secrets';
import { Refusal } from '../../refusal';
import type { Context } from '../../runtime/context';
import { commitThenRefuse } from './commit-then-refuse';
import { startSession } from './sessions';
import { lockStaff } from './staff-accounts';
import { countAttempt, refuseIfThrottled, staffThrottles } from './throttle';
import type { Visitor } from './visitor';

export async function signInStaff(
  ctx: Context,
  { username, password }: StaffSignInRequest,
  visitor: Visitor,
): Promise<SignIn> {
  const now = ctx.clock.now();
  const throttles = staffThrottles(visitor.address, username);
  await refuseIfThrottled(ctx.db, now, throttles);
  const known = await ctx.db
    .selectFrom('staff')
    .select(['id', 'passwordHash'])
    .where('signInSubject', '=', username)
    .executeTakeFirst();
  const matches = await secretMatches(known?.passwordHash, password, visitor);

  return commitThenRefuse(ctx.db, async trx => {
    const staff = known && (await lockStaff(trx, known.id));
    const right = matches && staff?.active === 1 && staff.passwordHash === known?.passwordHash;
    const throttled = await countAttempt(trx, now, throttles, !right, ctx.log);
    if (throttled) return throttled;
    if (!right) {
      return new Refusal(
        'unauthenticated',
        'no_staff_access',
        words => words.operations.noStaffAccess,
      );
    }
    return startSession(trx, now, { id: staff.id, name: staff.displayName, role: staff.role });
  });
}
