import { join } from 'node:path';
import { folderStore } from '../adapters/folder-store';
import { openFileStore } from '../adapters/open-file-store';
import { schemaVersion } from '../db/migrate';
import { withDatabase } from '../db/open';
import { backUp } from '../operations/back-up';
import { checkBooks } from '../operations/check-books';
import { checkIntegrity } from '../operations/integrity';
import { moveToPostgres } from '../operations/move-to-postgres';
import { checkPhotos, copyPhotos } from '../operations/photos';
import { restore } from '../operations/restore';
import { findStrayPhotos } from '../operations/stray-photos';
import { checkAsUpgraded } from '../operations/trial-upgrade';
import type { Settings } from '../runtime/settings';
import { report } from './report';

export function check(settings: Settings, booksOnly: boolean): Promise<void> {
  return withDatabase(settings, async db => {
    const faults = await checkIntegrity(db);
    if (faults.length > 0) return report('Checked how the database is stored.', faults);
    const { pending } = await schemaVersion(db);
    if (pending.length > 0)
      console.log(
        'The database is of an earlier version. Its books are checked in a trial upgrade.',
      );
    const books = await (pending.length ? checkAsUpgraded(settings, db, pending) : checkBooks(db));
    if (booksOnly) return report('Checked the books.', books);
    const { photos, problems } = await checkPhotos(db, await openFileStore(settings));
    report(`Checked the books and ${photos + problems.length} photos.`, [...books, ...problems]);
  });
}

export async function backUpTo(settings: Settings, folder: string): Promise<void> {
  const { photos, problems } = await backUp(settings, folder);
  report(`Backed up the database and ${photos} photos to ${folder}.`, problems);
}

const WHICH_NUMBERS = `Were later ones issued after this backup? So that none is used twice, billing is paused
until you answer here, or an owner does in the app under More, Backups and checks:
  resume-numbers <number>...     the highest invoice and receipt numbers, as printed
  resume-numbers --nothing-lost  if there were none`;

export async function restoreFrom(
  settings: Settings,
  folder: string,
  replace: boolean,
): Promise<void> {
  const { photos, problems, createdAt, setAside, asks, lastNumbers } = await restore(
    settings,
    folder,
    replace,
  );
  if (setAside) console.log(`The replaced database is kept as ${setAside}.`);
  console.log(['The last invoice and receipt numbers known:', ...lastNumbers].join('\n'));
  if (asks) console.log(WHICH_NUMBERS);
  report(`Restored the database of ${createdAt} and ${photos} photos.`, problems);
}

export async function move(settings: Settings): Promise<void> {
  const { rows, problems, setAside } = await moveToPostgres(settings);
  console.log(`The SQLite database is kept as ${setAside}.`);
  report(`Moved and compared ${rows} rows. Keep DATABASE_URL set from now on.`, problems);
}

export function copyPhotosFrom(settings: Settings, folder: string): Promise<void> {
  return withDatabase(settings, async db => {
    const store = await openFileStore(settings);
    const { photos, problems } = await copyPhotos(db, folderStore(folder), store);
    report(`The photo store holds ${photos} intact photos.`, problems);
  });
}

/** A stray photo may be the only trace of a payment that a restore lost, so none is ever deleted. */
export function strayPhotos(settings: Settings, setAside: boolean): Promise<void> {
  return withDatabase(settings, async db => {
    const store = await openFileStore(settings);
    const folder = join(settings.DATA_DIR, 'stray-photos');
    const keys = await findStrayPhotos(db, store);
    for (const key of keys) {
      if (setAside) {
        await folderStore(folder).put(key, await store.get(key));
        await store.remove(key);
      }
      console.log(key);
    }
    console.log(
      `Photos of no payment ${setAside ? `moved to ${folder}` : 'found'}: ${keys.length}.`,
    );
  });
}
