import { type Instant, LIMITS } from '@portal/contract';
import { minutesAfter, secondsUntil } from '../../adapters/clock';
import type { CustomerRow } from '../../db/tables/customers';
import type { Trx } from '../../db/types';
import { Refusal } from '../../refusal';

export function lockRefusal(lockedUntil: Instant | null, now: Instant): Refusal | null {
  if (lockedUntil === null || lockedUntil <= now) return null;
  const retryAfterSeconds = secondsUntil(lockedUntil, now);
  const minutes = Math.ceil(retryAfterSeconds / 60);
  return new Refusal('locked', 'locked', words => words.operations.locked(minutes), {
    lockedUntil,
    retryAfterSeconds,
  });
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
  const failures = right ? 0 : customer.failedAttempts + 1;
  const lockedUntil = failures >= LIMITS.pinAttempts ? minutesAfter(now, LIMITS.lockMinutes) : null;
  await trx
    .updateTable('customers')
    .set({ failedAttempts: lockedUntil ? 0 : failures, lockedUntil })
    .where('id', '=', customer.id)
    .execute();
  return lockRefusal(lockedUntil, now);
}
