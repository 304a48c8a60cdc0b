import type { Context } from '../runtime/context';

/** Forgets sign-ins and throttle counts that have expired. Neither is a record of the business. */
export async function forgetExpired({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('throttles').where('resetAt', '<=', now).execute();
}
