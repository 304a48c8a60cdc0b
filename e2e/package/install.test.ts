import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { receipt as bankReceipt } from '../../apps/server/test/proofs/pictures';
import { client, ok } from '../../apps/server/test/support/client';
import { startProcess } from '../../apps/server/test/support/process';
import { seeding, transferForm } from '../../apps/server/test/support/seeding';

/** An operator's shell has none of the variables that `npm run` adds, except npm's own settings. */
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^(NODE_ENV|npm_(package|lifecycle|command|config_(local_prefix|prefix)))/.test(name),
  ),
);
const npm = (cwd: string, ...args: string[]) =>
  promisify(execFile)('npm', args, { cwd, env, maxBuffer: 2 ** 26 });

function emptyFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'portal-package-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function tarball() {
  const folder = emptyFolder();
  await npm('.', 'pack', '--pack-destination', folder);
  return join(folder, readdirSync(folder)[0]);
}

test.each([
  ['a tarball', tarball],
  ['a git URL', async () => `git+file://${process.cwd()}`],
])('installed from %s, one command serves the portal', async (_name, source) => {
  const folder = emptyFolder();
  writeFileSync(join(folder, 'package.json'), '{}');
  await npm(folder, 'install', await source());
  expect(existsSync(join(folder, 'node_modules/react-native'))).toBe(false);

  const command = join(folder, 'node_modules/.bin/payment-portal');
  const server = await startProcess({ PORT: '0', SETUP_TOKEN: 'token' }, { command, cwd: folder });
  const shell = await (await fetch(`${server.url}/home`)).text();
  const [script] = /\/assets\/[\w.-]+\.js/.exec(shell) ?? [];
  expect((await fetch(server.url + script)).headers.get('content-type')).toContain('javascript');

  const details = {
    token: 'token',
    providerName: 'Sample Fibre',
    publicUrl: server.url,
    username: 'owner',
    password: 'owner-password',
    displayName: 'Owner',
  };
  const owner = client(server.url, ok(await client(server.url).post('/setup', details)).token);
  const seed = seeding(server.url, owner);
  const customer = await seed.addCustomer(await seed.addBranch());
  await seed.addInvoice(customer);
  const proof = transferForm({ photo: await bankReceipt() });
  expect(ok(await customer.api.post('/payments/read-proof', proof)).amount).toBe(2500);
  const { receipt } = await seed.addApprovedTransfer(customer);
  expect((await owner.read(`/receipts/${receipt.id}/pdf`)).subarray(0, 5).toString()).toBe('%PDF-');
  await server.stop();
});
