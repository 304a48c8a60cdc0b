import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { migrate, MIGRATIONS, schemaVersion } from '../../src/db/migrate';
import { closing, openDatabase } from '../../src/db/open';
import { openFile } from '../../src/db/sqlite-file';
import type { Settings } from '../../src/runtime/settings';
import { usePaidServer, useServer, useSettings, useSqliteSettings } from './installation';

const open = (settings: Settings) => openDatabase(settings, () => {});

/** Runs `work` as a later version that has one more migration. */
async function asLaterVersion(steps: string[], work: () => Promise<void>) {
  MIGRATIONS['999-later'] = steps;
  await work().finally(() => delete MIGRATIONS['999-later']);
}

const NEW_TABLE = 'CREATE TABLE later (id TEXT PRIMARY KEY)';

test('SQLite is copied before an upgrade, and only then', async () => {
  const settings = useSqliteSettings();
  await (await usePaidServer(settings)).stop();
  await (await useServer(settings)).stop();
  const copies = () => readdirSync(settings.DATA_DIR).filter(name => /^before-.*db$/.test(name));
  expect(copies()).toEqual([]);

  await asLaterVersion([NEW_TABLE], async () => (await open(settings)).destroy());
  expect(copies()).toHaveLength(1);
  await closing(openFile(join(settings.DATA_DIR, copies()[0]!)), async copy => {
    expect((await schemaVersion(copy)).pending).toEqual([]);
    expect(await copy.selectFrom('receipts').select('id').execute()).toHaveLength(1);
  });
});

test('a database newer than the code is refused', async () => {
  const settings = await useSettings();
  await asLaterVersion([NEW_TABLE], async () => (await open(settings)).destroy());
  await expect(open(settings)).rejects.toThrow('newer than this program (it has 999-later)');
});

test('a migration keeps the text that it writes, and cannot leave a row without its record', async () => {
  await closing(await open(await useSettings()), async db => {
    const write = `INSERT INTO later (id) VALUES ('someText TEXT')`;
    const orphan = `INSERT INTO counters (branchId, kind, lastNumber) VALUES ('none', 'invoice', 0)`;
    await asLaterVersion([orphan], () => expect(migrate(db)).rejects.toThrow('counters'));
    await asLaterVersion([NEW_TABLE, write], () => migrate(db));
    expect((await sql`select id from later`.execute(db)).rows).toEqual([{ id: 'someText TEXT' }]);
    await expect(
      sql`insert into counters values ('none', 'invoice', 0)`.execute(db),
    ).rejects.toThrow(/foreign key/i);
  });
});

test('a migration that fails half way leaves nothing behind', async () => {
  await closing(await open(await useSettings()), async db => {
    await asLaterVersion([NEW_TABLE, 'NONSENSE'], () =>
      expect(migrate(db)).rejects.toThrow('NONSENSE'),
    );
    await expect(sql`select * from later`.execute(db)).rejects.toThrow('later');
    expect((await schemaVersion(db)).pending).toEqual([]);
  });
});
