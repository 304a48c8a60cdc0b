import type { IssuingHold } from '@portal/contract';
import { minutesAfter } from '../adapters/clock';
import { issuingHoldOf } from '../modules/installation/issuing';
import { readInstallation } from '../modules/installation/queries';
import type { Context } from '../runtime/context';

/** The time of the last run is compared in days, so it is not worth a write every minute. */
const NOTE_EVERY_MINUTES = 10;
const LOG_EVERY_MS = 60 * 60 * 1000;

const ADVICE = 'Mend the clock, or confirm the date as an owner or with the confirm-date command.';
const LOG_LINES: Record<IssuingHold, string> = {
  clock_ahead: `Billing is paused: the clock is over 35 days ahead of the jobs' last run. ${ADVICE}`,
  clock_behind: `Billing is paused: the clock is over a day behind the jobs' last run. ${ADVICE}`,
  restored:
    'Billing is paused after a restore. Give the last invoice and receipt numbers as an owner, or with the resume-numbers command.',
};

const loggedAt = new WeakMap<Context, number>();

/** Whether the jobs may run. They trust the date, so each run also vouches for it. */
export async function openGate(ctx: Context): Promise<boolean> {
  const installation = await readInstallation(ctx.db);
  const now = ctx.clock.now();
  const { jobsRanAt } = installation;
  const hold = issuingHoldOf(installation, now);
  if (hold) {
    if (performance.now() - (loggedAt.get(ctx) ?? -Infinity) >= LOG_EVERY_MS) {
      loggedAt.set(ctx, performance.now());
      ctx.log.error({ hold, now, jobsRanAt }, LOG_LINES[hold]);
    }
    return false;
  }
  loggedAt.delete(ctx);
  if (jobsRanAt === null || now > minutesAfter(jobsRanAt, NOTE_EVERY_MINUTES)) {
    await ctx.db
      .updateTable('installation')
      .set({ jobsRanAt: now })
      // An owner may have confirmed another date meanwhile.
      .where('jobsRanAt', jobsRanAt === null ? 'is' : '=', jobsRanAt)
      .execute();
  }
  return true;
}
