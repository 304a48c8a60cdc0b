import { setImmediate } from 'node:timers/promises';
import { transact } from '../db/transact';
import type { Db, Trx } from '../db/types';
import { takeNumbers } from '../modules/ledger/lock';

/** Small enough that requests never wait long behind one transaction. */
export const CHUNK = 200;

/**
 * Runs `step`, one transaction at a time, until it reports that it found no more work.
 * Steps of one branch take turns across every server, so none repeats another's work.
 */
export async function inChunks(
  db: Db,
  branchId: string,
  signal: AbortSignal | undefined,
  step: (trx: Trx) => Promise<boolean>,
): Promise<void> {
  let more = true;
  while (more && !signal?.aborted) {
    more = await transact(db, async trx => {
      await takeNumbers(trx, branchId, 'billing', 0);
      return step(trx);
    });
    await setImmediate();
  }
}
