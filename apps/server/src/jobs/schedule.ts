import { Cron } from 'croner';
import { syncClock } from '../modules/installation/sandbox-clock';
import type { Context } from '../runtime/context';
import { runJobs } from './run-jobs';

/** Runs the jobs now and every minute. Gives a function that stops them between two transactions. */
export function scheduleJobs(ctx: Context): () => Promise<void> {
  const stopping = new AbortController();
  let running: Promise<void> | null = null;
  const tick = (): void => {
    running ??= syncClock(ctx)
      .then(() => (ctx.clock.heldAt === null ? runJobs(ctx, stopping.signal) : undefined))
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
