import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Kysely, sql } from 'kysely';
import { migrate, MIGRATIONS, runStep } from '../db/migrate';
import { closing, postgresUrl } from '../db/open';
import { sqliteDialect } from '../db/sqlite';
import { copyFile, databaseFile } from '../db/sqlite-file';
import type { Db, Tables } from '../db/types';
import type { Settings } from '../runtime/settings';
import { StartError } from '../runtime/start-error';
import { checkBooks, problemsIn } from './check-books';

async function onCopy(folder: string): Promise<string[]> {
  const scratch = await mkdtemp(join(folder, 'trial-upgrade-'));
  try {
    await copyFile(databaseFile(folder), databaseFile(scratch));
    const copy = new Kysely<Tables>({ dialect: sqliteDialect(databaseFile(scratch)) });
    return await closing(copy, db => migrate(db).then(() => checkBooks(db)));
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}

async function andRollBack(db: Db, pending: string[]): Promise<string[]> {
  const trx = await db.startTransaction().execute();
  try {
    const others = await sql`select 1 from pg_stat_activity where datname = current_database()
      and usename = current_user and pid <> pg_backend_pid()`.execute(trx);
    if (others.rows.length > 0) {
      throw new StartError(
        "The database is of an earlier version and in use, and a trial upgrade would lock its servers out. Stop them, or run that version's check.",
      );
    }
    for (const step of pending.flatMap(name => MIGRATIONS[name] ?? [])) await runStep(trx, step);
    return await problemsIn(trx);
  } finally {
    await trx.rollback().execute();
  }
}

/** Checks the books of an earlier version as they would be once upgraded, and changes nothing. */
export function checkAsUpgraded(settings: Settings, db: Db, pending: string[]): Promise<string[]> {
  return postgresUrl(settings) ? andRollBack(db, pending) : onCopy(settings.DATA_DIR);
}
