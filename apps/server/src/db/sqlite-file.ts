import { join } from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { StartError } from '../runtime/start-error';
import { syncPath } from '../runtime/sync-path';
import type { Db, Tables } from './types';

const EVERY_PAGE = 2 ** 31 - 1;

export function databaseFile(folder: string): string {
  return join(folder, 'portal.db');
}

function asDb(database: Database.Database): Db {
  return new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
}

/** Opens a file as it is, with no migration, beside any server that is using it. */
export function openFile(file: string): Db {
  return asDb(new Database(file, { fileMustExist: true }));
}

/** Opens a file that no server is using, and keeps every server out until it is closed. */
export function lockFile(file: string): Database.Database {
  const database = new Database(file, { fileMustExist: true, timeout: 0 });
  try {
    database.exec('pragma locking_mode = exclusive; begin exclusive; commit');
    return database;
  } catch (error) {
    database.close();
    if ((error as { code?: string }).code !== 'SQLITE_BUSY') throw error;
    throw new StartError(`${file} is in use. Stop the server first.`);
  }
}

export function openFileAlone(file: string): Db {
  return asDb(lockFile(file));
}

/** Copies a database as it stood at one moment, without holding up a server's writes. */
export async function copyFile(file: string, copy: string): Promise<void> {
  const database = new Database(file, { fileMustExist: true });
  try {
    // In one step, since a copy made in several starts again after each write by a server.
    await database.backup(copy, { progress: () => EVERY_PAGE });
  } finally {
    database.close();
  }
  await syncPath(copy);
}
