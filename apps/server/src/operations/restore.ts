import { existsSync } from 'node:fs';
import { chmod, copyFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { folderStore } from '../adapters/folder-store';
import { openFileStore } from '../adapters/open-file-store';
import { readMarker } from '../db/belonging';
import { refuseIfNewer } from '../db/migrate';
import { closing, connectPostgres, fileStamp, openRestored, postgresUrl } from '../db/open';
import { databaseFile, lockFile, openFile } from '../db/sqlite-file';
import { claimDataFolder } from '../runtime/data-folder';
import type { Settings } from '../runtime/settings';
import { StartError } from '../runtime/start-error';
import { syncPath } from '../runtime/sync-path';
import { checkBooks } from './check-books';
import { checkIntegrity } from './integrity';
import { carryNumbers, describeNumbers } from './lost-numbers';
import { databaseCopy, readManifest } from './manifest';
import { copyPhotos, type PhotoReport } from './photos';
import { runPostgresTool } from './postgres-tools';

function refuseIfServing(file: string): void {
  try {
    lockFile(file).close();
  } catch (error) {
    // Any other failure means a damaged database, which is what a restore is for.
    if (error instanceof StartError) throw error;
  }
}

/** Gives the name under which the replaced database is kept, if there was one. */
async function restoreSqlite(
  copy: string,
  folder: string,
  replace: boolean,
): Promise<string | null> {
  const file = databaseFile(folder);
  const occupied = existsSync(file);
  if (occupied && !replace) {
    throw new StartError(
      `${file} already exists. Restore into an empty DATA_DIR, or add --replace to set it aside.`,
    );
  }
  if (!replace && readMarker(folder)?.engine === 'postgres') {
    throw new StartError(
      `${folder} belongs to an installation on PostgreSQL. Add --replace to go back to SQLite.`,
    );
  }
  if (occupied) refuseIfServing(file);
  claimDataFolder(folder);
  const incoming = `${file}.restoring`;
  await copyFile(copy, incoming);
  await chmod(incoming, 0o600);
  await syncPath(incoming);
  const [fault] = await closing(openFile(incoming), checkIntegrity);
  if (fault) {
    await rm(incoming);
    throw new StartError(`${fault}. This backup cannot be restored. Try an earlier one.`);
  }

  // A write-ahead log that stayed behind would be replayed into the restored database.
  const aside = join(folder, `replaced-${fileStamp()}.db`);
  for (const suffix of ['', '-wal', '-shm'])
    if (existsSync(file + suffix)) await rename(file + suffix, aside + suffix);
  await rename(incoming, file);
  await syncPath(folder);
  return occupied ? aside : null;
}

async function restorePostgres(copy: string, url: string): Promise<null> {
  const tables = await closing(connectPostgres(url), db => db.introspection.getTables());
  if (tables.length > 0)
    throw new StartError('The database at DATABASE_URL is not empty. Restore into a new one.');
  const options = ['--single-transaction', '--no-owner', '--no-privileges', copy];
  await runPostgresTool('pg_restore', url, options);
  return null;
}

export interface Restored extends PhotoReport {
  createdAt: string;
  setAside: string | null;
  lastNumbers: string[];
  /** Billing waits until someone says which numbers were issued after the backup. */
  asks: boolean;
}

/** Restores a backup, upgrades it and checks the result. It deletes nothing, even with `replace`. */
export async function restore(
  settings: Settings,
  folder: string,
  replace: boolean,
): Promise<Restored> {
  const { engine, migrations, createdAt, photos: photoPath } = await readManifest(folder);
  refuseIfNewer(migrations);
  const url = postgresUrl(settings);
  if (engine === 'postgres' && !url)
    throw new StartError('This is a backup of PostgreSQL. Set DATABASE_URL to an empty database.');
  if (engine === 'sqlite' && url) {
    throw new StartError(
      'This is a backup of SQLite. Restore it without DATABASE_URL, then run move-to-postgres.',
    );
  }
  const copy = databaseCopy(folder, engine);
  const setAside = await (url
    ? restorePostgres(copy, url)
    : restoreSqlite(copy, settings.DATA_DIR, replace));

  claimDataFolder(settings.DATA_DIR);
  return closing(await openRestored(settings), async db => {
    const { asks } = await carryNumbers(db, setAside);
    const saved = folderStore(join(folder, photoPath));
    const { photos, problems } = await copyPhotos(db, saved, await openFileStore(settings));
    problems.unshift(...(await checkBooks(db)));
    return { photos, problems, createdAt, setAside, asks, lastNumbers: await describeNumbers(db) };
  });
}
