import { mkdir, rm, stat } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join } from 'node:path';
import { type Instant, toInstant } from '@portal/contract';
import { sql } from 'kysely';
import type { FileStore } from '../adapters/file-store';
import { folderStore } from '../adapters/folder-store';
import { openFileStore } from '../adapters/open-file-store';
import { staffIdsOf } from '../db/belonging';
import { engineOf } from '../db/snapshot';
import type { Db } from '../db/types';
import { readNightly } from '../modules/operations/backup-status';
import type { Settings } from '../runtime/settings';
import { type PhotoPlan, writeBackup } from './back-up';
import { BackupShelf } from './backup-shelf';
import { copyPhotos } from './photos';

/** Each photo's copy is read back once in this many nights. */
const RECHECK_NIGHTS = 32;
const DAY_MS = 24 * 60 * 60 * 1000;
const PROBLEMS_KEPT = 10;

/** What the night's work tells the server. */
export type NightlyOutcome =
  | { failure: string }
  | { lastGoodAt: Instant; lastGoodPlace: string; problemCount: number; problems: string | null };

async function databaseBytes(db: Db): Promise<number> {
  const size =
    engineOf(db) === 'sqlite'
      ? sql`page_count * page_size as bytes from pragma_page_count, pragma_page_size`
      : sql`pg_database_size(current_database()) as bytes`;
  return (await sql<{ bytes: number }>`select ${size}`.execute(db)).rows[0]?.bytes ?? 0;
}

/** One folder of photos beside the backups, to which each night adds the new ones. */
function sharedPhotos(from: FileStore, shelf: BackupShelf, lastGoodAt: Instant | null): PhotoPlan {
  const tonight = Math.floor(Date.now() / DAY_MS) % RECHECK_NIGHTS;
  return {
    path: '../photos',
    copy(db, folder) {
      const store = folderStore(folder);
      const put: FileStore['put'] = (key, bytes) =>
        shelf.makeRoom(bytes.length).then(() => store.put(key, bytes));
      return copyPhotos(db, from, { ...store, put }, async key => {
        if (!lastGoodAt || parseInt(key.slice(0, 2), 16) % RECHECK_NIGHTS === tonight) return false;
        // A later copy may have been cut short with the backup that was making it.
        const copy = await stat(join(folder, key)).catch(() => null);
        return copy !== null && toInstant(copy.mtimeMs) <= lastGoodAt;
      });
    },
  };
}

/** Makes a verified backup in BACKUP_DIR, checks the books, and clears away older backups. */
export async function backUpNightly(settings: Settings, db: Db): Promise<NightlyOutcome> {
  await mkdir(settings.BACKUP_DIR, { recursive: true, mode: 0o700 });
  const shelf = new BackupShelf(settings.BACKUP_DIR, await staffIdsOf(db));
  await shelf.removeUnfinished();
  await shelf.makeRoom(await databaseBytes(db));

  const folder = shelf.newFolder();
  const lastGoodAt = (await readNightly(db))?.lastGoodAt ?? null;
  const plan = sharedPhotos(await openFileStore(settings), shelf, lastGoodAt);
  const { problems } = await writeBackup(settings, db, folder, plan).catch(
    async (error: unknown) => {
      await rm(folder, { recursive: true, force: true });
      throw error;
    },
  );
  await shelf.keepLatest(settings.BACKUPS_KEPT);
  return {
    lastGoodAt: toInstant(Date.now()),
    lastGoodPlace: `${hostname()}:${folder}`,
    problemCount: problems.length,
    problems: problems.slice(0, PROBLEMS_KEPT).join('\n') || null,
  };
}
