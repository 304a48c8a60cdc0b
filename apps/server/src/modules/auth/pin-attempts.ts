import { type Instant, LIMITS, LOCKED_UNTIL_RESET } from '@portal/contract';
import { minutesAfter, secondsUntil } from '../../adapters/clock';
import type { CustomerRow } from '../../db/tables/customers';
import type { Trx } from '../../db/types';
import { Refusal } from '../../refusal';
import { audit } from '../audit/record';
import { runningLock } from '../customers/running-lock';
import { notify } from '../notifications/notify';

/** This many locks with no sign-in between them are someone guessing, so the last one holds. */
const LOCKS_IN_A_ROW = 4;

export function lockRefusal(stored: Instant | null, now: Instant): Refusal | null {
  const lockedUntil = runningLock(stored, now);
  if (lockedUntil === null) return null;
  if (lockedUntil === LOCKED_UNTIL_RESET)
    return new Refusal('locked', 'locked', words => words.operations.lockedOut, { lockedUntil });
  const retryAfterSeconds = secondsUntil(lockedUntil, now);
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const details = { lockedUntil, retryAfterSeconds };
  return new Refusal('locked', 'locked', words => words.operations.locked(minutes), details);
}

export async function forgetLocks(trx: Trx, customerId: string): Promise<void> {
  await trx.deleteFrom('pin_locks').where('customerId', '=', customerId).execute();
}

/** Tells staff and the customer, and gives the lock's end. */
async function startLock(trx: Trx, now: Instant, customerId: string): Promise<Instant> {
  const { inARow } = await trx
    .insertInto('pin_locks')
    .values({ customerId, inARow: 1, lastAt: now })
    .onConflict(conflict =>
      conflict
        .column('customerId')
        .doUpdateSet(eb => ({ inARow: eb('pin_locks.inARow', '+', 1), lastAt: now })),
    )
    .returning('inARow')
    .executeTakeFirstOrThrow();
  const holds = inARow >= LOCKS_IN_A_ROW;
  if (inARow === 1 || holds) {
    const action = holds ? 'customer.lock_out' : 'customer.lock';
    await audit(trx, now, { actorId: null, action, entityId: customerId });
    const facts = { event: holds ? 'locked_out' : 'locked' } as const;
    await notify(trx, now, [{ ownerId: customerId, facts, targetRoute: '/settings' }]);
  }
  return holds ? LOCKED_UNTIL_RESET : minutesAfter(now, LIMITS.lockMinutes);
}

/**
 * Counts a checked PIN against a customer whose row is locked, which puts parallel attempts in
 * order. Gives the lock's refusal if there is one. It is returned, since throwing would undo the count.
 */
export async function countPinAttempt(
  trx: Trx,
  now: Instant,
  customer: CustomerRow,
  right: boolean,
): Promise<Refusal | null> {
  const running = lockRefusal(customer.lockedUntil, now);
  if (running) return running;
  if (right) await forgetLocks(trx, customer.id);
  const failures = right ? 0 : customer.failedAttempts + 1;
  const lockedUntil =
    failures >= LIMITS.pinAttempts ? await startLock(trx, now, customer.id) : null;
  await trx
    .updateTable('customers')
    .set({ failedAttempts: lockedUntil ? 0 : failures, lockedUntil })
    .where('id', '=', customer.id)
    .execute();
  return lockRefusal(lockedUntil, now);
}
