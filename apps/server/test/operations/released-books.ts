import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { Kysely } from 'kysely';
import { migrate, MIGRATIONS } from '../../src/db/migrate';
import { closing, connectPostgres } from '../../src/db/open';
import { sqliteDialect } from '../../src/db/sqlite';
import { databaseFile } from '../../src/db/sqlite-file';

/**
 * The rows that version 1.0 held after 15 simulated months, with its replies and the text of its
 * documents. Never make it again: every later version must give the same.
 */
export const { tables, replies, documents } = JSON.parse(
  gunzipSync(readFileSync(new URL('first-format-books.json.gz', import.meta.url))).toString(),
);

export async function storeInFirstFormat({ DATABASE_URL: url, DATA_DIR }) {
  const later = Object.entries(MIGRATIONS).slice(3);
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
