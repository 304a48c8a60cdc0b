import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { Kysely } from 'kysely';
import { migrate, MIGRATIONS } from '../../src/db/migrate';
import { closing, connectPostgres } from '../../src/db/open';
import { sqliteDialect } from '../../src/db/sqlite';
import { databaseFile } from '../../src/db/sqlite-file';

export const RELEASES = {
  '1.0': { file: 'first-format-books.json.gz', migrations: 3 },
  '1.1': { file: 'second-format-books.json.gz', migrations: 12 },
};

/**
 * The rows that a released version held after simulated months of business, with its replies and
 * the text of its documents. Never make these files again: every later version must give the same.
 * Each call gives a copy of its own, which a test may alter.
 */
export function booksOf(version: string) {
  const { file, migrations } = RELEASES[version];
  const stored = gunzipSync(readFileSync(new URL(file, import.meta.url)));
  return { ...JSON.parse(stored.toString()), migrations };
}

export async function storeAsReleased({ tables, migrations }, { DATABASE_URL: url, DATA_DIR }) {
  const later = Object.entries(MIGRATIONS).slice(migrations);
  const db: any = url
    ? connectPostgres(url)
    : new Kysely({ dialect: sqliteDialect(databaseFile(DATA_DIR)) });
  await closing(db, async () => {
    for (const [name] of later) delete MIGRATIONS[name];
    await migrate(db).finally(() => Object.assign(MIGRATIONS, Object.fromEntries(later)));
    for (const [table, rows] of Object.entries<object[]>(tables))
      if (rows.length > 0) await db.insertInto(table).values(rows).execute();
  });
}
