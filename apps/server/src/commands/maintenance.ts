import { folderStore } from '../adapters/folder-store';
import { openFileStore } from '../adapters/open-file-store';
import { withDatabase } from '../db/open';
import { backUp } from '../operations/back-up';
import { checkBooks } from '../operations/check-books';
import { moveToPostgres } from '../operations/move-to-postgres';
import { checkPhotos, copyPhotos } from '../operations/photos';
import { restore } from '../operations/restore';
import { findStrayPhotos } from '../operations/stray-photos';
import type { Settings } from '../runtime/settings';

/** Says what was done. Any problem is named and makes the command fail. */
function report(done: string, problems: string[]): void {
  for (const problem of problems) console.log(problem);
  console.log(`${done} Problems found: ${problems.length}.`);
  if (problems.length > 0) process.exitCode = 1;
}

export function check(settings: Settings, booksOnly: boolean): Promise<void> {
  return withDatabase(settings, async db => {
    const books = await checkBooks(db);
    if (booksOnly) return report('Checked the books.', books);
    const { photos, problems } = await checkPhotos(db, await openFileStore(settings));
    report(`Checked the books and ${photos + problems.length} photos.`, [...books, ...problems]);
  });
}

export async function backUpTo(settings: Settings, folder: string): Promise<void> {
  const { photos, problems } = await backUp(settings, folder);
  report(`Backed up the database and ${photos} photos to ${folder}.`, problems);
}

export async function restoreFrom(
  settings: Settings,
  folder: string,
  replace: boolean,
): Promise<void> {
  const { photos, problems, createdAt, setAside } = await restore(settings, folder, replace);
  if (setAside) console.log(`The replaced database is kept as ${setAside}.`);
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

/** Never run by the server itself: beside the wrong database, every photo looks stray. */
export function strayPhotos(settings: Settings, remove: boolean): Promise<void> {
  return withDatabase(settings, async db => {
    const store = await openFileStore(settings);
    const keys = await findStrayPhotos(db, store);
    for (const key of keys) {
      if (remove) await store.remove(key);
      console.log(key);
    }
    console.log(`Photos of no payment ${remove ? 'deleted' : 'found'}: ${keys.length}.`);
  });
}
