import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Kysely, sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { sqliteDialect } from '../../src/db/sqlite';
import { client, ok } from '../support/client';
import { OWNER } from '../support/portal';
import { runProcess, startProcess } from '../support/process';
import { seeding } from '../support/seeding';

function freshSettings() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'portal-start-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true, force: true }));
  return { DATA_DIR, PORT: '0', WORKERS: '2' };
}

async function setUp(server) {
  await expect.poll(() => server.printed.stdout).toContain('/setup#token=');
  const token = /#token=(\S+)/.exec(server.printed.stdout)[1];
  const details = {
    token,
    providerName: 'Sample Fibre',
    publicUrl: server.url,
    displayName: 'Owner',
    ...OWNER,
  };
  return client(server.url, ok(await client(server.url).post('/setup', details)).token);
}

test('the printed link creates the owner, and every record is there after a restart', async () => {
  const settings = freshSettings();
  const first = await startProcess(settings);
  const owner = await setUp(first);
  const seed = seeding(first.url, owner);
  const customer = await seed.addCustomer(await seed.addBranch(), { serviceStatus: 'cut_off' });
  await seed.addInvoice(customer);
  const payment = await seed.addApprovedTransfer(customer);
  const photo = await owner.read(`/payments/${payment.id}/photo`);
  expect(await first.stop()).toMatchObject({ code: 0, stderr: '' });

  const second = await startProcess(settings);
  const again = client(second.url, owner.token);
  expect(await again.read(`/payments/${payment.id}`)).toEqual(payment);
  expect(await again.read(`/payments/${payment.id}/photo`)).toEqual(photo);
  expect((await second.stop()).stdout).not.toContain('/setup');
});

test("a command resets an owner's password while the server runs", async () => {
  const settings = freshSettings();
  const server = await startProcess(settings);
  const owner = await setUp(server);
  const { stdout } = await runProcess(settings, { args: ['reset-password', 'Owner'] }).ended;
  const password = stdout.trim().split(' ').at(-1);
  expect((await owner.get('/me')).status).toBe(401);
  expect((await client(server.url).post('/auth/staff', { ...OWNER, password })).status).toBe(200);
});

test('a bad setting, a busy port or the other mode stops the start with one line', async () => {
  const settings = freshSettings();
  const running = await startProcess(settings);
  const cases = [
    [{ PORT: 'eighty' }, 'PORT must be'],
    [{ PORTAL_MODE: 'test' }, 'PORTAL_MODE must be'],
    [{ DATABASE_URL: 'mysql://localhost' }, 'DATABASE_URL must'],
    [{ PORT: new URL(running.url).port }, 'is busy'],
    [{ PORT: new URL(running.url).port, WORKERS: '1' }, 'is busy'],
    [{ PORTAL_MODE: 'sandbox' }, 'belongs to a live installation'],
  ];
  for (const [change, words] of cases) {
    const { code, stderr } = await runProcess({ ...settings, ...change }).ended;
    expect([code, stderr.trimEnd().split('\n')]).toEqual([1, [expect.stringContaining(words)]]);
  }
  // A start that failed must not have replaced the running server's set-up link.
  await setUp(running);
});

test('SQLite syncs every commit to disk, each time that it is opened', async () => {
  const file = join(freshSettings().DATA_DIR, 'portal.db');
  for (const opening of ['first', 'second']) {
    const db = new Kysely({ dialect: sqliteDialect(file) });
    const { rows } = await db
      .transaction()
      .execute(trx => sql`select * from pragma_synchronous, pragma_journal_mode`.execute(trx));
    expect(rows, opening).toEqual([{ synchronous: 2, journal_mode: 'wal' }]);
    await db.destroy();
  }
});

test('a default start stops cleanly on a signal, and frees its port when killed outright', async () => {
  const settings = { ...freshSettings(), WORKERS: '' };
  expect(await (await startProcess(settings)).stop()).toMatchObject({ code: 0, stderr: '' });
  const { child, url, ended } = await startProcess(settings);
  child.kill('SIGKILL');
  await ended;
  await expect(client(url).get('/health')).rejects.toThrow();
});
