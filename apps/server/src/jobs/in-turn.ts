import { setTimeout } from 'node:timers/promises';
import { transact } from '../db/transact';
import type { Db, Trx } from '../db/types';
import { lockInstallation } from '../modules/installation/queries';

/** Small enough that a payment never waits long behind one transaction. */
const CHUNK = 512;

/** Long enough for a writer in another process to take SQLite's lock. */
const PAUSE_MS = 4;

/**
 * Works through customers, one transaction for each chunk. Chunks take turns across
 * servers, so `step` must ask again which customers still need it. They go in id order, which
 * keeps each transaction's writes on few pages.
 */
export async function inTurn(
  db: Db,
  customers: { id: string }[],
  signal: AbortSignal | undefined,
  step: (trx: Trx, customerIds: string[]) => Promise<void>,
): Promise<void> {
  const ids = customers.map(({ id }) => id).sort();
  for (let start = 0; start < ids.length && !signal?.aborted; start += CHUNK) {
    await transact(db, async trx => {
      await lockInstallation(trx);
      await step(trx, ids.slice(start, start + CHUNK));
    });
    await setTimeout(PAUSE_MS);
  }
}
