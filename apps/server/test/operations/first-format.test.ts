import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { databaseFile } from '../../src/db/sqlite-file';
import type { Db } from '../../src/db/types';
import { checkBooks } from '../../src/operations/check-books';
import { ok } from '../support/client';
import { useServer, useSqliteSettings } from './installation';

/** A sandbox that version 1.0 wrote. Never make it again: every later version must open this one. */
function useFirstFormat() {
  const settings = useSqliteSettings();
  const stored = readFileSync(new URL('first-format.db.gz', import.meta.url));
  writeFileSync(databaseFile(settings.DATA_DIR), gunzipSync(stored));
  return useServer(settings, { username: 'owner', password: 'drill-password' });
}

test('a database of the first release opens, keeps its records and carries on', async () => {
  const { owner, signIn, ctx } = await useFirstFormat();
  const [customer] = (await owner.read('/customers?q=sample')).items;
  const app = await signIn(customer.code);
  expect(await app.read('/home')).toMatchObject({ balance: 1500, nextDueDate: '2027-01-10' });

  const [pending] = (await owner.read('/payments?status=pending')).items;
  const { receipt } = ok(await owner.post(`/payments/${pending.id}/approve`));
  expect(receipt.number).toBe('N-R000003');
  expect((await app.read('/home')).balance).toBe(0);
  expect(await checkBooks(ctx.db)).toEqual([]);
});

test('an upgraded database has the schema of a new one, so no released migration was edited', async () => {
  const schema = async (db: Db) =>
    (
      await sql`select name, sql from sqlite_master where name not like 'sqlite%' order by name`.execute(
        db,
      )
    ).rows;
  const [upgraded, fresh] = [await useFirstFormat(), await useServer(useSqliteSettings())];
  expect(await schema(upgraded.ctx.db)).toEqual(await schema(fresh.ctx.db));
});
