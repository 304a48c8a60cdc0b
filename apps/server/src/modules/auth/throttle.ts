import type { Instant } from '@portal/contract';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import { latestEnd, minutesAfter, secondsUntil } from '../../adapters/clock';
import { networkOf } from '../../adapters/network';
import { sha256 } from '../../adapters/secrets';
import type { Db, Trx } from '../../db/types';
import { type Refusal, tooMany } from '../../refusal';

const WINDOW_MINUTES = 15;

export interface Throttle {
  subject: string;
  allowed: number;
  /** Set when everyone at this address is refused, which the operator should be able to find out. */
  network?: string;
}

/** Usernames are hashed, since people type passwords into that field. */
function staffSubject(username = ''): string {
  return `staff ${username && sha256(username)} `;
}

/** Generous, because many subscribers share one public address. */
export function customerThrottles(address: string): Throttle[] {
  const network = networkOf(address);
  return [{ subject: `customer ${sha256(network)}`, allowed: 100, network }];
}

/** The tight limit is per address, so that a stranger cannot cheaply lock an owner out. */
export function staffThrottles(address: string, username: string): Throttle[] {
  const network = networkOf(address);
  return [
    { subject: staffSubject(username) + sha256(network), allowed: 10 },
    { subject: staffSubject() + sha256(network), allowed: 50, network },
    { subject: staffSubject(username), allowed: 100 },
  ];
}

/** Forgets the failed sign-ins of one username, or of all staff. */
export async function liftStaffThrottles(trx: Trx, username?: string): Promise<void> {
  const start = username ? staffSubject(username) : 'staff ';
  await trx.deleteFrom('throttles').where('subject', 'like', `${start}%`).execute();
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
    .where('resetAt', '<=', latestEnd(now, WINDOW_MINUTES))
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
  log?: FastifyBaseLogger,
): Promise<Refusal | null> {
  const added = Number(failed);
  const resetAt = minutesAfter(now, WINDOW_MINUTES);
  const fresh = sql`throttles."resetAt" <= ${now} or throttles.failures = 0
    or throttles."resetAt" > ${latestEnd(now, WINDOW_MINUTES)}`;
  for (const { subject, allowed, network } of throttles) {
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
    if (network && failed && row.failures === allowed) {
      log?.warn(
        { address: network, until: row.resetAt },
        'Too many failed sign-ins, so this address is refused for a while. If it is your proxy, make it send X-Forwarded-For and list it in TRUST_PROXY.',
      );
    }
    if (row.failures - added >= allowed) return tooMany(secondsUntil(row.resetAt, now));
  }
  return null;
}
