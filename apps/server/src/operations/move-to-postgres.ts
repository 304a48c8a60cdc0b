import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { writeMarker } from '../db/belonging';
import { migrate, schemaVersion } from '../db/migrate';
import {
  cannotOpen,
  closing,
  connectPostgres,
  fileStamp,
  postgresUrl,
  withDatabase,
} from '../db/open';
import { databaseFile, openFileAlone } from '../db/sqlite-file';
import type { Db } from '../db/types';
import type { Settings } from '../runtime/settings';
import { StartError } from '../runtime/start-error';
import { checkBooks } from './check-books';
import { fingerprint, insertRows, rowPages, tablesInOrder } from './table-rows';

/** Copies every table in one transaction, which commits only if each reads back the same. */
async function copyTables(source: Db, target: Db): Promise<number> {
  const names = (await target.introspection.getTables()).map(table => table.name);
  const tables = await tablesInOrder(source, names);
  return target.transaction().execute(async trx => {
    for (const table of tables) {
      if (!(await rowPages(trx, table).next()).done)
        throw new StartError('The database at DATABASE_URL already holds records. Use a new one.');
    }
    let copied = 0;
    for (const table of tables) {
      for await (const rows of rowPages(source, table)) {
        await insertRows(trx, table, rows);
        copied += rows.length;
      }
      // Without statistics, PostgreSQL may scan a whole table for each page and each foreign key.
      await sql`analyze ${sql.table(table.name)}`.execute(trx);
      if ((await fingerprint(source, table)) !== (await fingerprint(trx, table)))
        throw new StartError(
          `The copy of ${table.name} differs from the original, so nothing was moved.`,
        );
    }
    return copied;
  });
}

/** Moves the SQLite database of DATA_DIR into the empty database at DATABASE_URL. */
export async function moveToPostgres(
  settings: Settings,
): Promise<{ rows: number; problems: string[]; setAside: string }> {
  const url = postgresUrl(settings);
  if (!url) throw new StartError('Set DATABASE_URL to the empty PostgreSQL database to move to.');
  const { pending } = await withDatabase({ ...settings, DATABASE_URL: undefined }, schemaVersion);
  if (pending.length > 0)
    throw new StartError(
      'The SQLite database is of an earlier version. Start the server on it once.',
    );

  const file = databaseFile(settings.DATA_DIR);
  const result = await closing(openFileAlone(file), source =>
    closing(connectPostgres(url), async target => {
      await migrate(target).catch((error: unknown) => {
        throw cannotOpen(settings, error);
      });
      const rows = await copyTables(source, target);
      await writeMarker(settings, target);
      return { rows, problems: await checkBooks(target) };
    }),
  );
  const setAside = join(settings.DATA_DIR, `moved-${fileStamp()}.db`);
  await rename(file, setAside);
  return { ...result, setAside };
}
