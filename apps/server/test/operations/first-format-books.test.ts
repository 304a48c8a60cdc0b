import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { Kysely } from 'kysely';
import { expect, test } from 'vitest';
import { migrate, MIGRATIONS } from '../../src/db/migrate';
import { closing, connectPostgres } from '../../src/db/open';
import { sqliteDialect } from '../../src/db/sqlite';
import { databaseFile } from '../../src/db/sqlite-file';
import { checkBooks } from '../../src/operations/check-books';
import { readPdf } from '../support/read-pdf';
import { useServer, useSettings } from './installation';

/**
 * The rows that version 1.0 held after 15 simulated months, with its replies and the text of its
 * documents. Never make it again: every later version must give the same.
 */
const { tables, replies, documents } = JSON.parse(
  gunzipSync(readFileSync(new URL('first-format-books.json.gz', import.meta.url))).toString(),
);

async function storeInFirstFormat({ DATABASE_URL: url, DATA_DIR }) {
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

/** A document's amounts and its own and other documents' numbers. */
const figuresIn = (text: string) =>
  text.match(/(?<=[$ ])\d[\d,]*\.\d{2,3}\b|\b[A-Z]\d*-R?\d{6}/g) ?? [];

test('books of the first release give every balance, record and document as they did', async () => {
  const settings = await useSettings();
  await storeInFirstFormat(settings);
  const { owner, signIn, ctx } = await useServer(settings);
  expect(await checkBooks(ctx.db)).toEqual([]);

  for (const [call, before] of Object.entries<any>(replies)) {
    const [path, code] = call.split(' ').reverse();
    const after = await (code ? await signIn(code) : owner).read(path);
    // A reviewer's hints follow the present rules, and are no record.
    const { review, ...record } = before;
    expect.soft(after, call).toMatchObject(record);
  }
  for (const [path, before] of Object.entries<string>(documents)) {
    const { text } = await readPdf((await owner.get(path)).body);
    expect.soft(figuresIn(text), path).toEqual(expect.arrayContaining(figuresIn(before)));
  }
});
