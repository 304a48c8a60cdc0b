import assert from 'node:assert/strict';
import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ok, type Reply } from '../apps/server/test/support/client';
import { run, scratchFolder } from './support/processes';
import { setUpProvider } from './support/provider';
import { type Options, Server } from './support/server';

function assertRefused({ status, body }: Reply, code: string): void {
  assert.deepEqual([status, body.code], [503, code]);
  assert.match(body.message, /Try again/);
}

/** A photo folder that is gone, then a disk that takes no more, as the kernel's file size limit makes it. */
export async function unwritable({ cli }: Options): Promise<string> {
  const folder = scratchFolder();
  const server = new Server(cli, { DATA_DIR: folder, WORKERS: '1' });
  const provider = await setUpProvider(await server.start(), 1);
  const { owner, customers } = provider;
  const [customer] = customers;
  assert(customer);
  await provider.addInvoice(customer);
  const pending = await provider.addTransfer(customer);

  const records = (): Promise<unknown[]> =>
    Promise.all([
      customer.api.read('/home'),
      ...['/payments', '/invoices', '/audit'].map(owner.read),
    ]);
  const before = await records();
  const limitFiles = (bytes: number | 'unlimited'): Promise<string> =>
    run(['prlimit', `--pid=${server.current.pid}`, `--fsize=${bytes}:`]);

  const photos = join(folder, 'photos');
  renameSync(photos, `${photos}.away`);
  writeFileSync(photos, '');
  assertRefused(await provider.sendTransfer(customer), 'photos_unavailable');
  assert.deepEqual(await records(), before);
  rmSync(photos);
  renameSync(`${photos}.away`, photos);

  // Room for a small photo, but not for the database's log to grow.
  await limitFiles(4000);
  assertRefused(await provider.sendTransfer(customer), 'cannot_write');
  assertRefused(await owner.post(`/payments/${pending.id}/approve`), 'cannot_write');
  assert.deepEqual(await records(), before);
  await owner.read(`/payments/${pending.id}/photo`);

  await limitFiles('unlimited');
  await provider.addTransfer(customer);
  ok(await owner.post(`/payments/${pending.id}/approve`));
  await server.stop();
  await server.command('check');
  return '4 writes refused with 503; reads went on, and writes resumed with no restart';
}
