import { chmod, mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { folderStore } from '../adapters/folder-store';
import { openFileStore } from '../adapters/open-file-store';
import { schemaVersion } from '../db/migrate';
import { postgresUrl, withDatabase } from '../db/open';
import { engineOf } from '../db/snapshot';
import { copyFile, databaseFile } from '../db/sqlite-file';
import type { Settings } from '../runtime/settings';
import { StartError } from '../runtime/start-error';
import { databaseCopy, writeManifest } from './manifest';
import { copyPhotos, type PhotoReport } from './photos';
import { runPostgresTool } from './postgres-tools';

/**
 * Copies the database as it stood at one moment, then the photos. A photo is stored before its
 * payment and never changes, so in this order every copied payment has its photo.
 */
export function backUp(settings: Settings, folder: string): Promise<PhotoReport> {
  return withDatabase(settings, async db => {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    if ((await readdir(folder)).length > 0)
      throw new StartError(`${folder} is not empty. Give each backup a new folder.`);
    await chmod(folder, 0o700);

    const createdAt = new Date().toISOString();
    const engine = engineOf(db);
    const copy = databaseCopy(folder, engine);
    const url = postgresUrl(settings);
    if (url) await runPostgresTool('pg_dump', url, ['--format=custom', `--file=${copy}`]);
    else await copyFile(databaseFile(settings.DATA_DIR), copy);

    const photos = folderStore(join(folder, 'photos'));
    const report = await copyPhotos(db, await openFileStore(settings), photos);
    await writeManifest(folder, {
      createdAt,
      engine,
      migrations: (await schemaVersion(db)).applied,
    });
    return report;
  });
}
