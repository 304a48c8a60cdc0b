import cluster from 'node:cluster';
import { scheduleBackups } from '../jobs/schedule';
import { type RunningPortal, startPortal, startServer } from '../main';
import { STOP_SIGNALS } from '../runtime/lean';
import type { Settings } from '../runtime/settings';
import type { WorkerReport } from '../runtime/workers';
import { inOwnProcess } from './nightly';

function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of STOP_SIGNALS) process.on(signal, () => (stopping ??= stop()));
}

/** Starts the portal, says where it is, and stops it cleanly on a signal. */
export async function serve(settings: Settings, mayFork = false): Promise<RunningPortal> {
  const portal = await startPortal(settings, mayFork);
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
  if (cluster.isWorker) return work(settings);
  // If the process that started this one is killed outright, the port must not stay taken.
  process.once('disconnect', () => process.exit(1)).channel?.unref();
  await serve(settings, true);
}
