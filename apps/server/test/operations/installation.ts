import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { startPortal } from '../../src/main';
import { readSettings, type Settings } from '../../src/runtime/settings';
import { testDatabase } from '../support/database';
import { client, ok, OWNER } from '../support/portal';
import { seeding } from '../support/seeding';

export function useFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'portal-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Settings of an installation on a SQLite file that does not exist yet. */
export function useSqliteSettings(env: Record<string, string> = {}) {
  const base = { PORT: '0', PORTAL_MODE: 'sandbox', SETUP_TOKEN: 'token', LOG_LEVEL: 'silent' };
  return readSettings({ ...base, DATA_DIR: useFolder(), ...env });
}

/** The same, but on PostgreSQL when TEST_DATABASE_URL is set. */
export async function useSettings() {
  const { url, drop } = await testDatabase();
  onTestFinished(drop);
  return useSqliteSettings(url === ':memory:' ? {} : { DATABASE_URL: url });
}

export async function useServer(settings: Settings, account = OWNER) {
  const portal = await startPortal(settings);
  let stopping: Promise<void> | undefined;
  const stop = () => (stopping ??= portal.stop());
  onTestFinished(stop);
  const owner = client(portal.url);
  const details = {
    providerName: 'Sample Fibre',
    publicUrl: portal.url,
    displayName: 'Sample Owner',
  };
  const signIn = portal.setupToken
    ? owner.post('/setup', { token: portal.setupToken, ...details, ...account })
    : owner.post('/auth/staff', account);
  owner.token = ok(await signIn).token;
  return { ...portal, ...seeding(portal.url, owner), owner, stop };
}

/** A running server with one approved transfer, whose photo is at `photoPath`. */
export async function usePaidServer(settings: Settings) {
  const server = await useServer(settings);
  const customer = await server.addCustomer(await server.addBranch());
  await server.addInvoice(customer);
  const payment = await server.addApprovedTransfer(customer, { amount: 1000 });
  const { receiptPhotoKey } = await server.ctx.db
    .selectFrom('payments')
    .selectAll()
    .executeTakeFirstOrThrow();
  const photoKey = receiptPhotoKey!;
  return {
    ...server,
    customer,
    payment,
    photoKey,
    photoPath: join(settings.DATA_DIR, 'photos', photoKey),
  };
}

/** Runs the command line from source, in a process of its own. */
export function runCli(env: Record<string, string | undefined>, ...args: string[]) {
  const cli = fileURLToPath(new URL('../../src/cli.ts', import.meta.url));
  return new Promise<{ code: unknown; stdout: string; stderr: string }>(resolve => {
    const options = { env: { PATH: process.env.PATH, ...env }, timeout: 60_000 };
    execFile(
      process.execPath,
      ['--import', 'tsx', cli, ...args],
      options,
      (error, stdout, stderr) => resolve({ code: error ? error.code : 0, stdout, stderr }),
    );
  });
}
