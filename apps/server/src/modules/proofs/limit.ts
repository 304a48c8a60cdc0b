import { transact } from '../../db/transact';
import type { Context } from '../../runtime/context';
import { countAttempt } from '../auth/throttle';
import type { Caller } from '../caller';

/** In the throttles' window of 15 minutes, across all of the installation's processes. */
const TURNS = { customer: 20, staff: 400 };

/** Counts one of an account's uploads or readings, and refuses it past the limit. */
export async function spendTurn(
  ctx: Context,
  { id, role }: Caller,
  work: 'upload' | 'reading',
): Promise<void> {
  const allowed = TURNS[role === 'customer' ? 'customer' : 'staff'];
  await transact(ctx.db, async trx => {
    const throttle = { subject: `proof ${work} ${id}`, allowed };
    const refusal = await countAttempt(trx, ctx.clock.now(), [throttle], true);
    if (refusal) throw refusal;
  });
}
