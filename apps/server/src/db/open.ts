import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely } from 'kysely';
import type { Settings } from '../runtime/settings';
import { StartError } from '../runtime/start-error';
import { adoptFolder, refuseWrongDatabase, refuseWrongFile, writeMarker } from './belonging';
import { migrate, schemaVersion } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import { copyFile, databaseFile, openFile } from './sqlite-file';
import type { Db, Tables } from './types';

/** A database that has gone silent must not hold a request for ever. */
const QUERY_TIMEOUT_MS = 60_000;

export function postgresUrl({ DATABASE_URL: url }: Settings): string | undefined {
  return url === ':memory:' ? undefined : url;
}

/** A time that can be part of a file name. */
export function fileStamp(): string {
  return new Date().toISOString().replace(/[-:.]/g, '');
}

/** With no limit on a query's time, for migrations and commands. */
export function connectPostgres(connectionString: string): Db {
  return new Kysely<Tables>({ dialect: postgresDialect({ connectionString }) });
}

export async function closing<Result>(db: Db, work: (db: Db) => Promise<Result>): Promise<Result> {
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

/** Words a failure to open for the operator. The URL stays out, since it holds a password. */
export function cannotOpen(settings: Settings, error: unknown): StartError {
  if (error instanceof StartError) return error;
  const { message, code } = error as NodeJS.ErrnoException;
  const place = postgresUrl(settings) ? 'at DATABASE_URL' : databaseFile(settings.DATA_DIR);
  return new StartError(`Cannot open the database ${place}: ${message || code}.`);
}

async function prepare(
  settings: Settings,
  db: Db,
  beforeUpgrade?: () => Promise<void>,
): Promise<void> {
  if (settings.DATABASE_URL === ':memory:') return migrate(db);
  await refuseWrongDatabase(settings, db);
  await migrate(db, beforeUpgrade);
  await adoptFolder(settings, db);
}

async function openSqlite(settings: Settings): Promise<Db> {
  const { DATABASE_URL: memory, DATA_DIR: folder } = settings;
  if (!memory) refuseWrongFile(settings);
  const file = memory ?? databaseFile(folder);
  const db = new Kysely<Tables>({ dialect: sqliteDialect(file) });
  try {
    await prepare(settings, db, () =>
      copyFile(file, join(folder, `before-upgrade-${fileStamp()}.db`)),
    );
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** Opens the configured database, making it if need be, and brings its schema up to date. */
export async function openDatabase(
  settings: Settings,
  onError: (error: Error) => void,
): Promise<Db> {
  const connectionString = postgresUrl(settings);
  try {
    if (!connectionString) return await openSqlite(settings);
    await closing(connectPostgres(connectionString), db => prepare(settings, db));
  } catch (error) {
    throw cannotOpen(settings, error);
  }
  const pool = { connectionString, max: settings.DATABASE_POOL, query_timeout: QUERY_TIMEOUT_MS };
  return new Kysely<Tables>({ dialect: postgresDialect(pool, onError) });
}

/** Upgrades a database that was just restored. Its backup stands in for the copy before an upgrade. */
export async function openRestored(settings: Settings): Promise<Db> {
  const url = postgresUrl(settings);
  const file = databaseFile(settings.DATA_DIR);
  const db = url ? connectPostgres(url) : new Kysely<Tables>({ dialect: sqliteDialect(file) });
  try {
    await migrate(db);
    await writeMarker(settings, db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** Runs a command on an installation's database, which is neither made nor upgraded. */
export async function withDatabase<Result>(
  settings: Settings,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const url = postgresUrl(settings);
  const file = databaseFile(settings.DATA_DIR);
  if (!url) refuseWrongFile(settings);
  if (!url && !existsSync(file))
    throw new StartError(`There is no database at ${file}. Set DATA_DIR or DATABASE_URL.`);
  return closing(url ? connectPostgres(url) : openFile(file), async db => {
    const { applied } = await refuseWrongDatabase(settings, db)
      .then(() => schemaVersion(db))
      .catch((error: unknown) => {
        throw cannotOpen(settings, error);
      });
    if (applied.length === 0) throw new StartError('The database holds no installation.');
    return work(db);
  });
}
