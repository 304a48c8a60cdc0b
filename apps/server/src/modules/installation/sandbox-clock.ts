import { type Instant, toInstant } from '@portal/contract';
import type { Context } from '../../runtime/context';
import { readInstallation } from './queries';

/** Sets a sandbox's clock and holds it there, across restarts too. Null lets it run again. */
export async function holdClock(ctx: Context, clockHeldAt: Instant | null): Promise<void> {
  const jobsRanAt = clockHeldAt ?? toInstant(Date.now());
  await ctx.db.updateTable('installation').set({ clockHeldAt, jobsRanAt }).execute();
  ctx.clock.heldAt = clockHeldAt;
}

/** Follows a change that another process made to a sandbox's clock. */
export async function syncClock(ctx: Context): Promise<void> {
  if (ctx.sandbox) ctx.clock.heldAt = (await readInstallation(ctx.db)).clockHeldAt;
}
