import type { AddressInfo } from 'node:net';
import type { Context } from './context';
import { buildApp } from './http/app';
import { scheduleJobs } from './jobs/schedule';
import { issueSetupToken } from './modules/installation/set-up';
import { openContext } from './open-context';
import type { Settings } from './settings';
import { StartError } from './start-error';

export interface RunningPortal {
  ctx: Context;
  url: string;
  /** Null once the portal has an owner. */
  setupToken: string | null;
  stop(): Promise<void>;
}

function localUrl({ address, family, port }: AddressInfo): string {
  if (address === '0.0.0.0' || address === '::') return `http://localhost:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

/** Serves the API, the web app and the jobs on one port. */
export async function startPortal(settings: Settings): Promise<RunningPortal> {
  const { HOST: host, PORT: port } = settings;
  const ctx = await openContext(settings);
  const app = await buildApp(ctx, settings);
  try {
    await app.listen({ host, port, listenTextResolver: address => `listening on ${address}` });
  } catch (error) {
    await ctx.db.destroy();
    const { code, message } = error as NodeJS.ErrnoException;
    throw new StartError(
      code === 'EADDRINUSE'
        ? `Port ${port} on ${host} is busy. Set PORT to a free one.`
        : `Cannot listen on HOST ${host}, PORT ${port}: ${message}`,
    );
  }
  const setupToken = await issueSetupToken(ctx.db, settings.SETUP_TOKEN);
  const stopJobs = scheduleJobs(ctx);
  return {
    ctx,
    url: localUrl(app.server.address() as AddressInfo),
    setupToken,
    async stop() {
      await Promise.all([app.close(), stopJobs()]);
      await ctx.db.destroy();
    },
  };
}
