import assert from 'node:assert/strict';
import { join } from 'node:path';
import type { Customer, Payment, PaymentDetail } from '@portal/contract';
import { sha256 } from '../apps/server/src/adapters/secrets';
import { Load } from './support/load';
import { scratchFolder } from './support/processes';
import { everyItem, setUpProvider, signInOwner } from './support/provider';
import { type Options, Server } from './support/server';
import { verifyLoad } from './support/verify-load';

interface Records {
  balances: Map<string, number>;
  /** The amount, receipt and photo of each approved payment. */
  approved: Map<string, Pick<PaymentDetail, 'amount' | 'receipt'> & { photo: string | null }>;
}

async function readRecords(url: string): Promise<Records> {
  const owner = await signInOwner(url);
  const approved: Records['approved'] = new Map();
  for (const { id, status, receiptPhotoKey } of await everyItem<Payment>(owner, '/payments')) {
    if (status !== 'approved') continue;
    const { amount, receipt }: PaymentDetail = await owner.read(`/payments/${id}`);
    const photo = receiptPhotoKey && sha256(await owner.read(`/payments/${id}/photo`));
    approved.set(id, { amount, receipt, photo });
  }
  const customers = await everyItem<Customer>(owner, '/customers');
  return { approved, balances: new Map(customers.map(({ id, balance }) => [id, balance])) };
}

async function restoreAndRead(copy: Server, backup: string): Promise<Records> {
  await copy.command('restore', backup);
  await copy.command('check');
  const records = await readRecords(await copy.start());
  await copy.stop();
  return records;
}

/** Backs up a running server that is at rest, and expects the restored `copy` to be the same. */
export async function backUpAndCompare(original: Server, copy: Server): Promise<Records> {
  const backup = join(scratchFolder(), 'backup');
  await original.command('backup', backup);
  const records = await readRecords(original.url ?? '');
  assert.deepEqual(await restoreAndRead(copy, backup), records);
  return records;
}

/** Backups taken under load, each restored in an empty folder. */
export async function backup({ cli, short }: Options): Promise<string> {
  const emptyServer = (): Server => new Server(cli, { DATA_DIR: scratchFolder() });
  const server = emptyServer();
  const url = await server.start();
  const provider = await setUpProvider(url, 24);
  const load = new Load([server], provider);

  const backups: { folder: string; approvedBefore: string[] }[] = [];
  while (backups.length < (short ? 1 : 5)) {
    await load.progress(30);
    const taken = {
      folder: scratchFolder(),
      approvedBefore: [...load.acknowledged.approvals.keys()],
    };
    await server.command('backup', taken.folder);
    backups.push(taken);
  }
  const done = await verifyLoad(url, load, provider);
  const final = await backUpAndCompare(server, emptyServer());

  // Balances moved on after these backups. The check, run on each copy, ties them to its rows.
  for (const { folder, approvedBefore } of backups) {
    const { approved } = await restoreAndRead(emptyServer(), folder);
    for (const id of approvedBefore) assert(approved.has(id), `Payment ${id} is not in the backup`);
    for (const [id, facts] of approved) {
      const last = final.approved.get(id);
      // A payment may have been reversed since, which voids its receipt and changes nothing else.
      const since = facts.receipt?.voided ? {} : { voided: false, voidReason: null };
      assert.deepEqual(facts, { ...last, receipt: { ...last?.receipt, ...since } });
    }
  }
  await server.stop();
  await server.command('check');
  return `${backups.length} under load and 1 at rest; ${done}`;
}
