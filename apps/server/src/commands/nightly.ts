import { fork } from 'node:child_process';
import { setPriority } from 'node:os';
import { withDatabase } from '../db/open';
import type { NightlyRunner } from '../jobs/nightly';
import type { NightlyOutcome } from '../operations/nightly';
import type { Settings } from '../runtime/settings';

const LOW_PRIORITY = 10;

/** Runs the `nightly` command of this same program, in a process that ends with the work. */
export const inOwnProcess: NightlyRunner = signal =>
  new Promise(resolve => {
    let outcome: NightlyOutcome | undefined;
    fork(process.argv[1] ?? '', ['nightly'], { signal })
      .once('message', (message: NightlyOutcome) => (outcome = message))
      .once('error', ({ message }) => resolve({ failure: message }))
      .once('close', (code, killedBy) =>
        resolve(outcome ?? { failure: `The backup's process stopped (${killedBy ?? code}).` }),
      );
  });

export async function nightly(settings: Settings): Promise<void> {
  setPriority(LOW_PRIORITY);
  const { backUpNightly } = await import('../operations/nightly');
  const outcome = await withDatabase(settings, db => backUpNightly(settings, db)).catch(
    ({ message }: Error): NightlyOutcome => ({ failure: message }),
  );
  process.send?.(outcome);
}
