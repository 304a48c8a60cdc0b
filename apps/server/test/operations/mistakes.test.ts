import {
  closeSync,
  existsSync,
  openSync,
  readdirSync,
  renameSync,
  rmSync,
  writeFileSync,
  writeSync,
} from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { withDatabase } from '../../src/db/open';
import { databaseFile } from '../../src/db/sqlite-file';
import { startPortal, startServer } from '../../src/main';
import { backUp } from '../../src/operations/back-up';
import { checkBooks } from '../../src/operations/check-books';
import { moveToPostgres } from '../../src/operations/move-to-postgres';
import { rebuildBalances } from '../../src/operations/rebuild-balances';
import { restore } from '../../src/operations/restore';
import { client, ok, OWNER } from '../support/portal';
import {
  runCli,
  useFolder,
  usePaidServer,
  useServer,
  useSettings,
  useSqliteSettings,
} from './installation';

test('SETUP_TOKEN is good as soon as a worker answers', async () => {
  const worker = await startServer(await useSettings());
  const details = { token: 'token', providerName: 'A', publicUrl: worker.url, displayName: 'B' };
  const { status } = await client(worker.url).post('/setup', { ...details, ...OWNER });
  await worker.stop();
  expect(status).toBe(200);
});

test("a data folder refuses a missing database, and another installation's", async () => {
  const [settings, other] = [useSqliteSettings(), useSqliteSettings()];
  await (await usePaidServer(settings)).stop();
  await (await useServer(other)).stop();
  const file = databaseFile(settings.DATA_DIR);
  rmSync(file);
  await expect(startPortal(settings)).rejects.toThrow('portal.db, which does not exist');
  expect(existsSync(file)).toBe(false);

  renameSync(databaseFile(other.DATA_DIR), file);
  await expect(startPortal(settings)).rejects.toThrow('an installation that is not in');
  await expect(backUp(settings, useFolder())).rejects.toThrow('an installation that is not in');
});

test('a folder that the first release moved to PostgreSQL is known by what it left', async () => {
  const settings = useSqliteSettings();
  writeFileSync(join(settings.DATA_DIR, 'moved-20270106T000000000Z.db'), '');
  await expect(startPortal(settings)).rejects.toThrow('DATABASE_URL is not set');
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'DATABASE_URL is refused before the move to PostgreSQL, and needed after it',
  async () => {
    const moved = await useSettings();
    const forgetful = { ...moved, DATABASE_URL: undefined };
    await (await usePaidServer(forgetful)).stop();
    await expect(startPortal(moved)).rejects.toThrow('run move-to-postgres first');
    expect((await moveToPostgres(moved)).problems).toEqual([]);

    await expect(startPortal(forgetful)).rejects.toThrow('DATABASE_URL is not set');
    await expect(withDatabase(forgetful, checkBooks)).rejects.toThrow('DATABASE_URL is not set');
    expect(existsSync(databaseFile(moved.DATA_DIR))).toBe(false);
    const { DATABASE_URL } = await useSettings();
    await expect(startPortal({ ...moved, DATABASE_URL })).rejects.toThrow('is not in the database');
    expect((await (await useServer(moved)).owner.read('/payments')).items).toHaveLength(1);
  },
);

test('a zeroed page of the audit log fails both the check and the backup', async () => {
  const settings = useSqliteSettings();
  const server = await usePaidServer(settings);
  const where = sql<{ start: number; size: number }>`select (rootpage - 1) * page_size as start,
    page_size as size from sqlite_master, pragma_page_size where name = 'audit_log'`;
  const [{ start, size }] = (await where.execute(server.ctx.db)).rows;
  await server.stop();
  const file = openSync(databaseFile(settings.DATA_DIR), 'r+');
  writeSync(file, Buffer.alloc(size), 0, size, start);
  closeSync(file);

  const folder = useFolder();
  await expect(backUp(settings, folder)).rejects.toThrow('The database is damaged');
  expect(readdirSync(folder)).toEqual([]);
  expect(await runCli({ DATA_DIR: settings.DATA_DIR }, 'check')).toMatchObject({
    code: 1,
    stdout: expect.stringContaining('The database is damaged'),
  });
});

/** Two invoices and two receipts, of which the backup has one each, and a transfer that waits. */
async function useOlderBackup(settings) {
  const server = await usePaidServer(settings);
  const pending = await server.addTransfer(server.customer, { amount: 100 });
  const folder = useFolder();
  await backUp(settings, folder);
  await server.addInvoice(server.customer);
  const lost = await server.addApprovedTransfer(server.customer, { amount: 200 });
  expect(lost.receipt.number).toBe('N-R000002');
  await server.stop();
  return { folder, customer: server.customer, approve: `/payments/${pending.id}/approve` };
}

test('restored over a later database, numbers go on past its last ones', async () => {
  const settings = useSqliteSettings();
  const { folder, approve } = await useOlderBackup(settings);
  for (const next of ['N-R000003', 'N-R000004']) {
    expect(await restore(settings, folder, true)).toMatchObject({ asks: false, problems: [] });
    const { owner, ctx, stop } = await useServer(settings);
    expect(ok(await owner.post(approve)).receipt.number).toBe(next);
    expect(await checkBooks(ctx.db)).toEqual([]);
    await stop();
  }
});

test('restored elsewhere, nothing is issued until the last numbers are given', async () => {
  const { folder, approve, customer } = await useOlderBackup(await useSettings());
  const target = await useSettings();
  expect(await restore(target, folder, false)).toMatchObject({ asks: true, problems: [] });
  const { owner, ctx, addInvoice } = await useServer(target);
  expect((await owner.post(approve)).body.code).toBe('issuing_paused');
  const { hold, numbers } = await owner.read('/operations');
  expect([hold, numbers[0].receipt]).toEqual(['restored', 1]);

  const resume = (last: object) =>
    owner.post('/operations/resume-numbers', { numbers: [{ ...numbers[0], ...last }] });
  expect((await resume({ receipt: 90_000_000 })).body.code).toBe('number_too_far');
  ok(await resume({ receipt: 2 }));
  expect((await resume({ receipt: 3 })).status).toBe(409);
  const env = { DATA_DIR: target.DATA_DIR, DATABASE_URL: target.DATABASE_URL };
  expect((await runCli(env, 'resume-numbers', 'n-000040')).stdout).toContain('N-000040 N-R000002');

  expect(ok(await owner.post(approve)).receipt.number).toBe('N-R000003');
  expect((await addInvoice(customer)).number).toBe('N-000041');
  expect(await checkBooks(ctx.db)).toEqual([]);
  await ctx.db.deleteFrom('number_gaps').where('kind', '=', 'receipt').execute();
  expect(await checkBooks(ctx.db)).toEqual([expect.stringContaining('2 to 2 are missing')]);
});

test('stored balances are rebuilt from the rows', async () => {
  const { ctx, customer, ...server } = await usePaidServer(await useSettings());
  const { db } = ctx;
  const saver = await server.addCustomer(await server.addBranch({ name: 'South' }));
  ok(await server.owner.post('/credits', { customerId: saver.id, amount: 900, reason: 'Outage' }));
  ok(
    await server.owner.post('/refunds', {
      customerId: saver.id,
      amount: 200,
      method: 'cash',
      reason: 'Asked',
    }),
  );
  expect(await rebuildBalances(db, ctx.clock.now())).toEqual([]);
  const before = await server.owner.read('/customers');

  await db.updateTable('customers').set({ balance: 7, oldestDueDate: null }).execute();
  await db.updateTable('invoices').set({ remaining: 0, status: 'paid' }).execute();
  await db.updateTable('credits').set({ unspent: 5 }).execute();
  expect((await rebuildBalances(db, ctx.clock.now())).sort()).toEqual(
    [customer.id, saver.id].sort(),
  );
  expect(await checkBooks(db)).toEqual([]);
  expect(await server.owner.read('/customers')).toEqual(before);
});
