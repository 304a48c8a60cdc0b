import type { CustomerSignInRequest, SignIn } from '@portal/contract';
import { secretMatches } from '../../adapters/secrets';
import { Refusal } from '../../refusal';
import type { Context } from '../../runtime/context';
import { lockCustomer } from '../customers/lock';
import { commitThenRefuse } from './commit-then-refuse';
import { countPinAttempt, lockRefusal } from './pin-attempts';
import { startSession } from './sessions';
import { countAttempt, customerThrottles, refuseIfThrottled } from './throttle';
import type { Visitor } from './visitor';

function wrongCredentials(): Refusal {
  return new Refusal(
    'unauthenticated',
    'wrong_credentials',
    words => words.operations.wrongCredentials,
  );
}

export async function signInCustomer(
  ctx: Context,
  { code, pin }: CustomerSignInRequest,
  visitor: Visitor,
): Promise<SignIn> {
  const now = ctx.clock.now();
  const throttles = customerThrottles(visitor.address);
  await refuseIfThrottled(ctx.db, now, throttles);
  const known = await ctx.db
    .selectFrom('customers')
    .select(['id', 'pinHash', 'lockedUntil'])
    .where('code', '=', code)
    .executeTakeFirst();
  const locked = lockRefusal(known?.lockedUntil ?? null, now);
  if (locked) throw locked;
  const matches = await secretMatches(known?.pinHash, pin, visitor);

  return commitThenRefuse(ctx.db, async trx => {
    const customer = known && (await lockCustomer(trx, known.id, 'all'));
    // The PIN may have been changed while it was being checked.
    const right = matches && customer?.pinHash === known?.pinHash;
    const refusal =
      (await countAttempt(trx, now, throttles, !right, ctx.log)) ??
      (customer && (await countPinAttempt(trx, now, customer, right)));
    if (refusal) return refusal;
    if (!customer || !right) return wrongCredentials();
    const account = { id: customer.id, name: customer.name, role: 'customer' as const };
    return startSession(trx, now, account, customer.mustChangePin === 1);
  });
}
