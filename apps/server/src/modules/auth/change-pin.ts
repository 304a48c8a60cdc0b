import type { ChangePinRequest } from '@portal/contract';
import { invalid } from '../../refusal';
import type { Context } from '../../runtime/context';
import type { CustomerCaller } from '../caller';
import { lockCustomer } from '../customers/lock';
import { commitThenRefuse } from './commit-then-refuse';
import { countPinAttempt, lockRefusal } from './pin-attempts';
import { checkChange, rememberChange } from './secret-change';
import { endSessions } from './sessions';

export async function changePin(
  ctx: Context,
  caller: CustomerCaller,
  request: ChangePinRequest,
): Promise<void> {
  const { currentPin, newPin } = request;
  if (newPin === currentPin) throw invalid('newPin', 'pinUnchanged');
  const now = ctx.clock.now();
  const known = await ctx.db
    .selectFrom('customers')
    .select(['pinHash', 'lockedUntil'])
    .where('id', '=', caller.id)
    .executeTakeFirstOrThrow();
  const locked = lockRefusal(known.lockedUntil, now);
  if (locked) throw locked;
  const change = await checkChange(ctx.db, caller, known.pinHash, [currentPin, newPin]);
  if (change === 'done') return;

  const overtaken = await commitThenRefuse(ctx.db, async trx => {
    const customer = await lockCustomer(trx, caller.id, 'all');
    if (customer.pinHash !== known.pinHash) return true;
    const refusal = await countPinAttempt(trx, now, customer, change.newHash !== null);
    if (refusal || change.newHash === null) return refusal ?? invalid('currentPin', 'pinWrong');
    await trx
      .updateTable('customers')
      .set({ pinHash: change.newHash, mustChangePin: 0 })
      .where('id', '=', caller.id)
      .execute();
    await endSessions(trx, caller.id, caller.tokenHash);
    await rememberChange(trx, caller, known.pinHash);
    return false;
  });
  // The PIN changed while it was being checked, perhaps by another try of this call.
  if (overtaken) await changePin(ctx, caller, request);
}
