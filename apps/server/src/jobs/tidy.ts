import { SIGN_IN_MINUTES, toInstant } from '@portal/contract';
import { minutesAfter } from '../adapters/clock';
import type { Context } from '../runtime/context';

const DAY_MINUTES = 24 * 60;
const KEYS_KEPT_DAYS = 30;

/** Forgets sign-ins, throttle counts and idempotency keys that have expired. None is a record of the business. */
export async function forgetExpired({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('throttles').where('resetAt', '<=', now).execute();
  const oldestKey = minutesAfter(toInstant(Date.now()), -KEYS_KEPT_DAYS * DAY_MINUTES);
  await db.deleteFrom('call_steps').where('at', '<', oldestKey).execute();
}

/** Brings back the deadlines that were set while the clock was far ahead. */
export async function mendFutureTimes({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await db
    .updateTable('card_checkouts')
    .set({ nextCheckAt: now })
    .where('nextCheckAt', '>', minutesAfter(now, 2 * DAY_MINUTES))
    .execute();
  const tooLate = minutesAfter(now, SIGN_IN_MINUTES.customer + DAY_MINUTES);
  for (const ownerType of ['customer', 'staff'] as const) {
    await db
      .updateTable('sessions')
      .set({ expiresAt: minutesAfter(now, SIGN_IN_MINUTES[ownerType]) })
      .where('expiresAt', '>', tooLate)
      .where('ownerType', '=', ownerType)
      .execute();
  }
}
