import cluster from 'node:cluster';
import { scheduleBackups } from '../jobs/schedule';
import { type RunningPortal, startPortal, startServer } from '../main';
import type { Settings } from '../runtime/settings';
import { workerCount, type WorkerReport } from '../runtime/workers';
import { inOwnProcess } from './nightly';

function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));
}

/** Starts the portal, says where it is, and stops it cleanly on a signal. */
export async function serve(settings: Settings, workers = 1): Promise<RunningPortal> {
  const portal = await startPortal(settings, workers);
  const stopBackups = scheduleBackups(portal.ctx, inOwnProcess);
  stopOnSignal(() => stopBackups().then(portal.stop));
  console.log(`The portal (${settings.PORTAL_MODE}) is at ${portal.url}`);
  if (portal.setupToken) {
    // After the #, the token is not sent with the page request, so it reaches no proxy's log.
    console.log(
      `Create the owner at ${portal.url}/setup#token=${encodeURIComponent(portal.setupToken)}`,
    );
  }
  return portal;
}

/** A worker runs the same command as the main process, which words its failure for the operator. */
async function work(settings: Settings): Promise<void> {
  const report = (news: WorkerReport, then?: () => void): unknown =>
    cluster.worker?.send(news, then);
  try {
    const { url, stop } = await startServer(settings);
    stopOnSignal(() => stop().then(() => void cluster.worker?.disconnect()));
    report({ url });
  } catch (error) {
    report({ failure: (error as Error).message }, () => process.exit(1));
  }
}

export async function serveWithWorkers(settings: Settings): Promise<void> {
  await (cluster.isWorker ? work(settings) : serve(settings, workerCount(settings)));
}
