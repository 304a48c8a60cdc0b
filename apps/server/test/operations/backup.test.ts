import {
  appendFileSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { backUp } from '../../src/operations/back-up';
import { restore } from '../../src/operations/restore';
import type { Settings } from '../../src/runtime/settings';
import {
  useFolder,
  usePaidServer,
  useServer,
  useSettings,
  useSqliteSettings,
} from './installation';

async function useBackup(settings: Settings) {
  const server = await usePaidServer(settings);
  const folder = useFolder();
  expect(await backUp(settings, folder)).toEqual({ photos: 1, problems: [] });
  return { settings, server, folder };
}

test('a backup of a running server restores its balances, receipts and photos', async () => {
  const { server, folder } = await useBackup(await useSettings());
  const target = await useSettings();
  expect(await restore(target, folder, false)).toMatchObject({ photos: 1, problems: [] });

  const copy = await useServer(target);
  const { customer, payment } = server;
  for (const path of [`/customers/${customer.id}`, `/payments/${payment.id}/photo`])
    expect(await copy.owner.read(path)).toEqual(await server.owner.read(path));
  expect((await copy.owner.read(`/payments/${payment.id}`)).receipt).toEqual(payment.receipt);
  expect(statSync(folder).mode & 0o777).toBe(0o700);
});

test('neither a backup nor a restore overwrites anything unasked', async () => {
  const { settings, folder } = await useBackup(await useSettings());
  await expect(backUp(settings, folder)).rejects.toThrow('is not empty');
  await expect(restore(settings, folder, false)).rejects.toThrow(/already exists|is not empty/);
});

test('--replace waits for the server to stop, and keeps the database that it replaces', async () => {
  const { settings, server, folder } = await useBackup(useSqliteSettings());
  await server.addInvoice(server.customer);
  await expect(restore(settings, folder, true)).rejects.toThrow('Stop the server first');
  await server.stop();

  const { setAside } = await restore(settings, folder, true);
  expect(statSync(setAside!).size).toBeGreaterThan(0);
  expect((await (await useServer(settings)).owner.read('/invoices')).items).toHaveLength(1);
});

test('--replace mends a ruined database and photo', async () => {
  const { settings, server, folder } = await useBackup(useSqliteSettings());
  await server.stop();
  const photo = readFileSync(server.photoPath);
  for (const path of [server.photoPath, join(settings.DATA_DIR, 'portal.db')])
    writeFileSync(path, 'ruined'.repeat(200));
  expect((await restore(settings, folder, true)).problems).toEqual([]);
  expect(readFileSync(server.photoPath)).toEqual(photo);
});

test('an unfinished, damaged or newer backup is refused before anything is written', async () => {
  const { folder } = await useBackup(useSqliteSettings());
  const target = useSqliteSettings();
  const manifest = join(folder, 'backup.json');
  const attempt = () => expect(restore(target, folder, false)).rejects;

  writeFileSync(manifest, readFileSync(manifest, 'utf8').replace('001-core', '999-later'));
  await attempt().toThrow('newer than this program');
  appendFileSync(join(folder, 'portal.db'), 'x');
  await attempt().toThrow('is damaged');
  rmSync(manifest);
  await attempt().toThrow('not a finished backup');
  expect(readdirSync(target.DATA_DIR)).toEqual([]);
});

test('a lost photo is named, and the rest is still backed up', async () => {
  const settings = useSqliteSettings();
  const { photoPath, photoKey, payment } = await usePaidServer(settings);
  rmSync(photoPath);
  const folder = useFolder();
  const problems = [`Payment ${payment.id}: its photo ${photoKey} is missing`];
  expect(await backUp(settings, folder)).toEqual({ photos: 0, problems });
  expect(await restore(useSqliteSettings(), folder, false)).toMatchObject({ problems });
});
