import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { schemaVersion } from '../../src/db/migrate';
import { withDatabase } from '../../src/db/open';
import { backUp } from '../../src/operations/back-up';
import { restore } from '../../src/operations/restore';
import { booksOf, storeAsReleased } from './released-books';
import { runCli, useFolder, useServer, useSettings } from './installation';

test("the first release's database is checked and backed up as it is, and its backup restores", async () => {
  const settings = await useSettings();
  const books = booksOf('1.0');
  await storeAsReleased(books, settings);
  const env = { DATA_DIR: settings.DATA_DIR, DATABASE_URL: settings.DATABASE_URL };
  expect(await runCli(env, 'check', '--books-only')).toMatchObject({ code: 0, stderr: '' });
  const folder = useFolder();
  // The rows come without their photos.
  const ofBooks = ({ problems }) => problems.filter(line => !line.endsWith('.jpg is missing'));
  expect(ofBooks(await backUp(settings, folder))).toEqual([]);

  const file = join(folder, 'backup.json');
  const { createdAt, engine, migrations, databaseSha256 } = JSON.parse(readFileSync(file, 'utf8'));
  expect(migrations).toEqual(['001-core', '002-cards', '003-statements']);
  writeFileSync(file, JSON.stringify({ createdAt, engine, migrations, databaseSha256 }));
  const target = await useSettings();
  expect(ofBooks(await restore(target, folder, false))).toEqual([]);
  const path = Object.keys(books.replies).find(call => call.startsWith('/customers'))!;
  expect(await (await useServer(target)).owner.read(path)).toMatchObject(books.replies[path]);

  await withDatabase(settings, async db => {
    expect((await schemaVersion(db)).applied).toEqual(migrations);
    await db.updateTable('customers').set({ balance: 7 }).execute();
  });
  expect(await runCli(env, 'check', '--books-only')).toMatchObject({
    code: 1,
    stdout: expect.stringContaining('the balance is 7'),
  });
});
