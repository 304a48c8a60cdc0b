import { existsSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import type { Settings } from '../runtime/settings';
import { StartError } from '../runtime/start-error';
import { engineOf } from './snapshot';
import { databaseFile, openFile } from './sqlite-file';
import type { Db } from './types';

/**
 * A data folder knows its installation by an owner's id. Staff are never deleted, so every
 * version and every backup of that installation has the id, and no other database does.
 */
const markerSchema = z.object({ engine: z.enum(['sqlite', 'postgres']), ownerId: z.string() });

function markerFile(folder: string): string {
  return join(folder, 'installation.json');
}

export function readMarker(folder: string): z.output<typeof markerSchema> | null {
  const file = markerFile(folder);
  if (!existsSync(file)) return null;
  try {
    return markerSchema.parse(JSON.parse(readFileSync(file, 'utf8')));
  } catch {
    throw new StartError(`${file} is damaged. Check DATABASE_URL, then delete that file.`);
  }
}

/** Oldest first. None before set-up. */
export async function staffIdsOf(db: Db): Promise<string[]> {
  const tables = await db.introspection.getTables();
  if (!tables.some(({ name }) => name === 'staff')) return [];
  const rows = await db.selectFrom('staff').select('id').orderBy('id').execute();
  return rows.map(({ id }) => id);
}

/** Ties the folder to this database, once that has an owner. */
export async function writeMarker(settings: Settings, db: Db): Promise<void> {
  const [ownerId] = await staffIdsOf(db);
  if (!ownerId || settings.DATABASE_URL === ':memory:') return;
  const file = markerFile(settings.DATA_DIR);
  const draft = `${file}.${process.pid}`;
  writeFileSync(draft, `${JSON.stringify({ engine: engineOf(db), ownerId })}\n`, { flush: true });
  renameSync(draft, file);
}

function namesIn(folder: string): string[] {
  return existsSync(folder) ? readdirSync(folder) : [];
}

function hasPhotos({ PHOTO_DIR, DATA_DIR }: Settings): boolean {
  return namesIn(PHOTO_DIR ?? join(DATA_DIR, 'photos')).some(name => /^[0-9a-f]{2}$/.test(name));
}

function movedAway(folder: string): StartError {
  return new StartError(
    `${folder} belongs to an installation on PostgreSQL, but DATABASE_URL is not set. Set it, or use another DATA_DIR.`,
  );
}

function lostDatabase(folder: string, place: string): StartError {
  return new StartError(
    `${folder} belongs to an installation that is not in ${place}. Check DATABASE_URL, restore a backup, or use another DATA_DIR.`,
  );
}

/** Comes before the file is opened, which would make an empty one. */
export function refuseWrongFile(settings: Settings): void {
  const folder = settings.DATA_DIR;
  const marker = readMarker(folder);
  // A folder of the first release has no marker, only what the move left in it.
  const moved = !marker && namesIn(folder).some(name => /^moved-.*\.db$/.test(name));
  if (marker?.engine === 'postgres' || moved) throw movedAway(folder);
  const file = databaseFile(folder);
  if (!existsSync(file) && (marker || hasPhotos(settings)))
    throw lostDatabase(folder, `${file}, which does not exist`);
}

async function hasOwnDatabase(folder: string): Promise<boolean> {
  if (!existsSync(databaseFile(folder))) return false;
  const db = openFile(databaseFile(folder));
  return (await staffIdsOf(db).finally(() => db.destroy())).length > 0;
}

/** Comes before any migration, so that the wrong database is left as it was. */
export async function refuseWrongDatabase(settings: Settings, db: Db): Promise<void> {
  const folder = settings.DATA_DIR;
  const marker = readMarker(folder);
  const staffIds = await staffIdsOf(db);
  const postgres = engineOf(db) === 'postgres';
  const isItsOwn = marker ? staffIds.includes(marker.ownerId) : staffIds.length > 0;
  if (isItsOwn) return;
  if (postgres && (await hasOwnDatabase(folder))) {
    throw new StartError(
      `${folder} holds an installation on SQLite, but DATABASE_URL is set. Unset it, or run move-to-postgres first.`,
    );
  }
  if (marker || hasPhotos(settings))
    throw lostDatabase(folder, postgres ? 'the database at DATABASE_URL' : databaseFile(folder));
}

/** For a database that has passed the checks above. */
export async function adoptFolder(settings: Settings, db: Db): Promise<void> {
  if (readMarker(settings.DATA_DIR)?.engine !== engineOf(db)) await writeMarker(settings, db);
}
