import { Clock } from '../adapters/clock';
import { schemaVersion } from '../db/migrate';
import { withDatabase } from '../db/open';
import { transact } from '../db/transact';
import type { Db } from '../db/types';
import { confirmDate } from '../modules/operations/confirm-date';
import { resumeNumbers } from '../modules/operations/resume-numbers';
import { checkBooks } from '../operations/check-books';
import { describeNumbers, parseNumbers } from '../operations/lost-numbers';
import { rebuildBalances } from '../operations/rebuild-balances';
import type { Settings } from '../runtime/settings';
import { StartError } from '../runtime/start-error';
import { report } from './report';

const clock = new Clock();

function withCurrentDatabase(settings: Settings, work: (db: Db) => Promise<void>): Promise<void> {
  return withDatabase(settings, async db => {
    if ((await schemaVersion(db)).pending.length > 0)
      throw new StartError('The database is of an earlier version. Start the server on it once.');
    await work(db);
  });
}

export function confirmToday(settings: Settings): Promise<void> {
  return withCurrentDatabase(settings, async db => {
    const now = clock.now();
    await transact(db, trx => confirmDate(trx, now, null));
    console.log(`Confirmed that it is ${now}.`);
  });
}

export function resumeAfter(
  settings: Settings,
  printed: string[],
  nothingLost: boolean,
): Promise<void> {
  return withCurrentDatabase(settings, async db => {
    if (printed.length === 0 && !nothingLost)
      throw new StartError('Give the last numbers that were issued, or --nothing-lost.');
    const numbers = await parseNumbers(db, printed);
    await transact(db, trx => resumeNumbers(trx, clock.now(), null, numbers));
    console.log(['Numbers go on after:', ...(await describeNumbers(db))].join('\n'));
  });
}

export function rebuild(settings: Settings): Promise<void> {
  return withCurrentDatabase(settings, async db => {
    const mended = await rebuildBalances(db, clock.now());
    for (const id of mended) console.log(`Mended the figures of customer ${id}`);
    report(`Rebuilt every balance and mended ${mended.length}.`, await checkBooks(db));
  });
}
