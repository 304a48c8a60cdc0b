import type { ChangePinRequest } from '@portal/contract';
import { hashSecret, secretMatches } from '../../adapters/secrets';
import { invalid } from '../../refusal';
import type { Context } from '../../runtime/context';
import type { CustomerCaller } from '../caller';
import { lockCustomer } from '../customers/lock';
import { commitThenRefuse } from './commit-then-refuse';
import { countPinAttempt, lockRefusal } from './pin-attempts';
import { endSessions } from './sessions';

export async function changePin(
  ctx: Context,
  caller: CustomerCaller,
  { currentPin, newPin }: ChangePinRequest,
): Promise<void> {
  if (newPin === currentPin) throw invalid('newPin', 'pinUnchanged');
  const now = ctx.clock.now();
  const known = await ctx.db
    .selectFrom('customers')
    .select(['pinHash', 'lockedUntil'])
    .where('id', '=', caller.id)
    .executeTakeFirstOrThrow();
  const locked = lockRefusal(known.lockedUntil, now);
  if (locked) throw locked;
  const pinHash = (await secretMatches(known.pinHash, currentPin))
    ? await hashSecret(newPin)
    : null;

  await commitThenRefuse(ctx.db, async trx => {
    const customer = await lockCustomer(trx, caller.id, 'all');
    const right = pinHash !== null && customer.pinHash === known.pinHash;
    const refusal = await countPinAttempt(trx, now, customer, right);
    if (refusal || !right) return refusal ?? invalid('currentPin', 'pinWrong');
    await trx
      .updateTable('customers')
      .set({ pinHash, mustChangePin: 0 })
      .where('id', '=', caller.id)
      .execute();
    await endSessions(trx, caller.id, caller.tokenHash);
  });
}
