import { chmod, mkdir, readdir, rm } from 'node:fs/promises';
import { devNull } from 'node:os';
import { join } from 'node:path';
import { folderStore } from '../adapters/folder-store';
import { openFileStore } from '../adapters/open-file-store';
import { staffIdsOf } from '../db/belonging';
import { schemaVersion } from '../db/migrate';
import { closing, postgresUrl, withDatabase } from '../db/open';
import { engineOf } from '../db/snapshot';
import { copyFile, databaseFile, openFile } from '../db/sqlite-file';
import type { Db } from '../db/types';
import type { Settings } from '../runtime/settings';
import { StartError } from '../runtime/start-error';
import { checkBooks } from './check-books';
import { checkIntegrity } from './integrity';
import { databaseCopy, type Manifest, writeManifest } from './manifest';
import { copyPhotos, type PhotoReport } from './photos';
import { runPostgresTool } from './postgres-tools';

/** Where a backup's photos go, as a path from its folder, and how they get there. */
export interface PhotoPlan {
  path: Manifest['photos'];
  copy(db: Db, folder: string): Promise<PhotoReport>;
}

/** Copies the database as it stood at one moment, and reads all of the copy back. */
async function copyDatabase(settings: Settings, copy: string): Promise<void> {
  const url = postgresUrl(settings);
  if (url) {
    await runPostgresTool('pg_dump', url, ['--format=custom', `--file=${copy}`]);
    return runPostgresTool('pg_restore', null, [`--file=${devNull}`, copy]);
  }
  await copyFile(databaseFile(settings.DATA_DIR), copy);
  const [fault] = await closing(openFile(copy), checkIntegrity);
  if (!fault) return;
  await rm(copy);
  throw new StartError(
    `${fault}. No backup was made. Keep the earlier ones, and restore the latest.`,
  );
}

/**
 * Copies the database, then the photos. A photo is stored before its payment and never changes,
 * so in this order every copied payment has its photo.
 */
export async function writeBackup(
  settings: Settings,
  db: Db,
  folder: string,
  plan: PhotoPlan,
): Promise<PhotoReport> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0)
    throw new StartError(`${folder} is not empty. Give each backup a new folder.`);
  await chmod(folder, 0o700);

  const createdAt = new Date().toISOString();
  const engine = engineOf(db);
  await copyDatabase(settings, databaseCopy(folder, engine));
  const { applied, pending } = await schemaVersion(db);
  // The rules are those of the latest schema, and the backup before an upgrade should be quick.
  const books = pending.length === 0 ? await checkBooks(db) : [];
  const { photos, problems } = await plan.copy(db, join(folder, plan.path));
  await writeManifest(folder, {
    createdAt,
    engine,
    migrations: applied,
    photos: plan.path,
    ownerId: (await staffIdsOf(db))[0],
    booksSound: books.length === 0,
  });
  return { photos, problems: [...books, ...problems] };
}

/** A backup that stands alone, with its own copy of every photo. */
export function backUp(settings: Settings, folder: string): Promise<PhotoReport> {
  return withDatabase(settings, db =>
    writeBackup(settings, db, folder, {
      path: 'photos',
      copy: async (from, to) => copyPhotos(from, await openFileStore(settings), folderStore(to)),
    }),
  );
}
