import { Cron } from 'croner';
import { syncClock } from '../modules/installation/sandbox-clock';
import type { Context } from '../runtime/context';
import { backUpIfDue, type NightlyRunner } from './nightly';
import { runJobs } from './run-jobs';

/** Runs `work` now and every minute, never twice at once. Gives a function that stops it. */
function everyMinute(
  ctx: Context,
  work: (signal: AbortSignal) => Promise<void>,
): () => Promise<void> {
  const stopping = new AbortController();
  let running: Promise<void> | null = null;
  const tick = (): void => {
    running ??= work(stopping.signal)
      .catch((error: unknown) => ctx.log.error({ err: error }, 'jobs failed'))
      .finally(() => (running = null));
  };
  const cron = new Cron('* * * * *', tick);
  tick();
  return async () => {
    cron.stop();
    stopping.abort();
    await running;
  };
}

/** Gives a function that stops the jobs between two transactions. */
export function scheduleJobs(ctx: Context): () => Promise<void> {
  return everyMinute(ctx, async signal => {
    await syncClock(ctx);
    if (ctx.clock.heldAt === null) await runJobs(ctx, signal);
  });
}

/** Apart from the jobs, which must not wait for a long backup. */
export function scheduleBackups(ctx: Context, run: NightlyRunner): () => Promise<void> {
  return everyMinute(ctx, signal => backUpIfDue(ctx, run, signal));
}
