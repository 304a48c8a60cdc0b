import { join } from 'node:path';
import { Kysely } from 'kysely';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './types';

/** Opens the configured database and brings its schema up to date. */
export async function openDatabase(
  { DATABASE_URL: url, DATA_DIR: folder }: Settings,
  onError: (error: Error) => void,
): Promise<Db> {
  const postgres = url !== undefined && url !== ':memory:';
  const dialect = postgres
    ? postgresDialect(url, onError)
    : sqliteDialect(url ?? join(folder, 'portal.db'));
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db, postgres ? 'postgres' : 'sqlite');
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
