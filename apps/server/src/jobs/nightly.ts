import { type Instant, toInstant } from '@portal/contract';
import { DateTime } from 'luxon';
import { minutesAfter } from '../adapters/clock';
import type { Db } from '../db/types';
import { issuingHoldOf } from '../modules/installation/issuing';
import { readInstallation } from '../modules/installation/queries';
import { nightlyState, readNightly } from '../modules/operations/backup-status';
import type { NightlyOutcome } from '../operations/nightly';
import type { Context } from '../runtime/context';

const HOUR_OF_NIGHT = 3;
/** After a try that failed, or that was killed and so never ended. */
const RETRY_MINUTES = 3 * 60;
const LONGEST_WAIT_MINUTES = 26 * 60;

/** Does the night's work away from this process, which it would hold up. */
export type NightlyRunner = (signal: AbortSignal) => Promise<NightlyOutcome>;

/** In the time zone of the first branch. */
async function nextNight(db: Db, now: Instant): Promise<Instant> {
  const branch = await db
    .selectFrom('branches')
    .select('timezone')
    .orderBy('id')
    .executeTakeFirst();
  const local = DateTime.fromISO(now, { zone: branch?.timezone });
  const night = local.startOf('day').set({ hour: HOUR_OF_NIGHT });
  return toInstant((night > local ? night : night.plus({ days: 1 })).toMillis());
}

/** Of several servers, one gets each night's work. */
async function claim({ db }: Context, now: Instant): Promise<boolean> {
  const state = await readNightly(db);
  if (!state) {
    await db
      .insertInto('nightly')
      .values({ id: 1, since: now, dueAt: await nextNight(db, now), problemCount: 0 })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    return false;
  }
  // A time further off than tomorrow night was set by a wrong clock.
  if (state.dueAt > now && state.dueAt < minutesAfter(now, LONGEST_WAIT_MINUTES)) return false;
  const claimed = await db
    .updateTable('nightly')
    .set({ startedAt: now, dueAt: minutesAfter(now, RETRY_MINUTES) })
    .where('dueAt', '=', state.dueAt)
    .returning('id')
    .executeTakeFirst();
  return claimed !== undefined;
}

/** Runs the nightly backup and check if they are due, also after a night when the server was off. */
export async function backUpIfDue(
  ctx: Context,
  run: NightlyRunner,
  signal: AbortSignal,
): Promise<void> {
  if (nightlyState(ctx) !== 'on') return;
  const { db, clock, log } = ctx;
  const installation = await readInstallation(db);
  const now = clock.now();
  // Under a wrong date, or fresh from a restore, a new backup could push out a better one.
  if (installation.providerName === null || issuingHoldOf(installation, now)) return;
  if (!(await claim(ctx, now))) return;

  const outcome = await run(signal);
  const record = db.updateTable('nightly').set({ startedAt: null });
  if (signal.aborted) {
    await record.set({ dueAt: now }).execute();
  } else if ('failure' in outcome) {
    log.error({ reason: outcome.failure }, 'The nightly backup failed.');
    await record.set(outcome).execute();
  } else {
    const { lastGoodPlace: place, problemCount } = outcome;
    if (problemCount > 0)
      log.error({ problemCount }, 'The nightly check failed. Run the check command.');
    log.info({ place }, 'Made the nightly backup.');
    const dueAt = await nextNight(db, clock.now());
    await record.set({ ...outcome, failure: null, dueAt }).execute();
  }
}
