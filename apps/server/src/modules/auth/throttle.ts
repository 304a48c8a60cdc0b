import type { Instant } from '@portal/contract';
import { sql } from 'kysely';
import { minutesAfter, secondsUntil } from '../../adapters/clock';
import { networkOf } from '../../adapters/network';
import { sha256 } from '../../adapters/secrets';
import type { Db, Trx } from '../../db/types';
import { type Refusal, tooMany } from '../../refusal';

const WINDOW_MINUTES = 15;

export interface Throttle {
  subject: string;
  allowed: number;
}

/** Subjects are hashed, since people type passwords into username fields. */
function throttle(allowed: number, ...parts: string[]): Throttle {
  return { subject: sha256(JSON.stringify(parts)), allowed };
}

/** Generous, because many subscribers share one public address. */
export function customerThrottles(address: string): Throttle[] {
  return [throttle(100, 'customer', networkOf(address))];
}

/** The tight limit is per address, so that a stranger cannot cheaply lock an owner out. */
export function staffThrottles(address: string, username: string): Throttle[] {
  return [
    throttle(10, 'staff', networkOf(address), username),
    throttle(50, 'staff', networkOf(address)),
    throttle(100, 'username', username),
  ];
}

/** Tells early, before any hashing, that a limit has been reached. */
export async function refuseIfThrottled(
  db: Db,
  now: Instant,
  throttles: Throttle[],
): Promise<void> {
  const full = await db
    .selectFrom('throttles')
    .select('resetAt')
    .where('resetAt', '>', now)
    .where(eb =>
      eb.or(
        throttles.map(({ subject, allowed }) =>
          eb('subject', '=', subject).and('failures', '>=', allowed),
        ),
      ),
    )
    .orderBy('resetAt', 'desc')
    .executeTakeFirst();
  if (full) throw tooMany(secondsUntil(full.resetAt, now));
}

/**
 * Counts an attempt under the throttles' row locks. Past a limit it gives a refusal whether or not
 * the attempt was right, so that guesses sent in parallel learn nothing.
 */
export async function countAttempt(
  trx: Trx,
  now: Instant,
  throttles: Throttle[],
  failed: boolean,
): Promise<Refusal | null> {
  const added = Number(failed);
  const resetAt = minutesAfter(now, WINDOW_MINUTES);
  const fresh = sql`throttles."resetAt" <= ${now} or throttles.failures = 0`;
  for (const { subject, allowed } of throttles) {
    const row = await trx
      .insertInto('throttles')
      .values({ subject, failures: added, resetAt })
      .onConflict(conflict =>
        conflict.column('subject').doUpdateSet({
          failures: sql`case when ${fresh} then 0 else throttles.failures end + ${added}`,
          resetAt: sql`case when ${fresh} then ${resetAt} else throttles."resetAt" end`,
        }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    if (row.failures - added >= allowed) return tooMany(secondsUntil(row.resetAt, now));
  }
  return null;
}
