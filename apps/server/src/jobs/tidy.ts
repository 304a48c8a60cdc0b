import { toInstant } from '@portal/contract';
import type { Context } from '../runtime/context';

const KEYS_KEPT_MS = 30 * 24 * 60 * 60 * 1000;

/** Forgets sign-ins, throttle counts and idempotency keys that have expired. None is a record of the business. */
export async function forgetExpired({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('throttles').where('resetAt', '<=', now).execute();
  await db
    .deleteFrom('call_steps')
    .where('at', '<', toInstant(Date.now() - KEYS_KEPT_MS))
    .execute();
}
