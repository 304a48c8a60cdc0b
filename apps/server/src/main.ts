import type { Listener } from './http/listen';
import { scheduleJobs } from './jobs/schedule';
import { issueSetupToken } from './modules/auth/set-up';
import { listenToCardProcessor } from './modules/cards/callbacks';
import { openContext } from './open-context';
import type { Context } from './runtime/context';
import type { Settings } from './runtime/settings';
import { listenInWorkers, workerCount } from './runtime/workers';

export interface Server {
  ctx: Context;
  url: string;
  stop(): Promise<void>;
}

export interface RunningPortal extends Server {
  /** Null once the portal has an owner. */
  setupToken: string | null;
}

/** Fastify is loaded only by a process that answers requests. */
async function listenOn(ctx: Context, mayFork: boolean): Promise<Listener> {
  const workers = mayFork ? await workerCount(ctx) : 1;
  return workers > 1
    ? listenInWorkers(ctx, workers)
    : (await import('./http/listen')).listen(ctx, ctx.settings);
}

/** Serves the API and the web app, in this process or in several. */
export async function startServer(settings: Settings, mayFork = false): Promise<Server> {
  const ctx = await openContext(settings);
  const { url, close } = await listenOn(ctx, mayFork).catch(async (error: unknown) => {
    await ctx.db.destroy();
    throw error;
  });
  const stopListening = listenToCardProcessor(ctx);
  return {
    ctx,
    url,
    async stop() {
      await close();
      await stopListening();
      await ctx.db.destroy();
    },
  };
}

/** The server and the jobs. With workers, the jobs have this process to themselves. */
export async function startPortal(settings: Settings, mayFork = false): Promise<RunningPortal> {
  const server = await startServer(settings, mayFork);
  const setupToken = await issueSetupToken(server.ctx.db, settings.SETUP_TOKEN);
  const stopJobs = scheduleJobs(server.ctx);
  return { ...server, setupToken, stop: () => stopJobs().then(server.stop) };
}
