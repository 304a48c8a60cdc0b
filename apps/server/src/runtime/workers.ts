import cluster, { type Worker } from 'node:cluster';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import type { Listener } from '../http/listen';
import type { Context } from './context';
import { StartError } from './start-error';

/** What a worker tells the main process, once. */
export type WorkerReport = { url: string } | { failure: string };

const DEFAULT_MOST = 3;
const RESTART_MS = 1000;

/**
 * A request's garbage is small and short-lived. V8's default for it costs more memory, and less is
 * slower. What outlives a request would otherwise be left to double a worker's memory.
 * The other workers fill the cores, so a collection that shares its work out only waits for one.
 */
const WORKER_FLAGS = [
  '--max-semi-space-size=8',
  '--heap-growing-percent=20',
  '--single-threaded-gc',
];

/** One process serves thousands of calls a second, and each further one costs its own memory. */
const CUSTOMERS_FOR_WORKERS = 10_000;

export async function workerCount({ db, settings }: Context): Promise<number> {
  // A database in memory cannot be shared.
  if (settings.DATABASE_URL === ':memory:') return 1;
  if (settings.WORKERS) return settings.WORKERS;
  const many = await db
    .selectFrom('customers')
    .select('id')
    .limit(1)
    .offset(CUSTOMERS_FOR_WORKERS - 1)
    .executeTakeFirst();
  return many ? Math.min(DEFAULT_MOST, availableParallelism()) : 1;
}

/** Answers requests in worker processes that share the port, and replaces any that dies. */
export async function listenInWorkers(ctx: Context, count: number): Promise<Listener> {
  cluster.setupPrimary({ execArgv: [...WORKER_FLAGS, ...process.execArgv] });
  const workers = new Set<Worker>();
  let state: 'starting' | 'serving' | 'closing' = 'starting';

  function start(): Promise<WorkerReport> {
    const worker = cluster.fork();
    workers.add(worker);
    return new Promise(resolve => {
      worker.once('message', resolve);
      // A message to a worker that has just died fails; its exit follows.
      worker.on('error', error => ctx.log.warn({ err: error }, 'worker unreachable'));
      worker.once('exit', (code, signal) => {
        workers.delete(worker);
        resolve({ failure: `A worker process stopped (${signal ?? code}).` });
        if (state !== 'serving') return;
        ctx.log.error({ code, signal }, 'worker stopped');
        setTimeout(() => state === 'serving' && start(), RESTART_MS);
      });
    });
  }

  async function close(): Promise<void> {
    state = 'closing';
    await Promise.all(
      [...workers].map(worker => (worker.process.kill('SIGTERM'), once(worker.process, 'exit'))),
    );
  }

  let url = '';
  for (const report of await Promise.all(Array.from({ length: count }, start))) {
    if ('failure' in report) {
      await close();
      throw new StartError(report.failure);
    }
    url = report.url;
  }
  state = 'serving';
  return { url, close };
}
