import { readdirSync, statSync } from 'node:fs';
import { statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { backUpIfDue } from '../../src/jobs/nightly';
import { backUpNightly } from '../../src/operations/nightly';
import { restore } from '../../src/operations/restore';
import { client, ok } from '../support/client';
import { startProcess } from '../support/process';
import { usePaidServer, useSettings } from './installation';

vi.mock('node:fs/promises', async original => {
  const real = await original<typeof import('node:fs/promises')>();
  return { ...real, statfs: vi.fn(real.statfs) };
});

async function useLivePortal() {
  const settings = { ...(await useSettings()), PORTAL_MODE: 'live' as const, BACKUPS_KEPT: 2 };
  const server = await usePaidServer(settings);
  const { ctx, owner } = server;
  const run = vi.fn(() =>
    backUpNightly(settings, ctx.db).catch(({ message }) => ({ failure: message })),
  );
  const tick = () => backUpIfDue(ctx, run, new AbortController().signal);
  await tick();
  async function night() {
    ok(await owner.post('/operations/back-up'));
    await Promise.all([tick(), tick()]);
    return (await owner.read('/operations')).backup;
  }
  const kept = () => readdirSync(settings.BACKUP_DIR).filter(name => name.startsWith('nightly-'));
  return { ...server, settings, run, night, kept };
}

test('each night makes one backup that restores, keeps the stated number and copies a photo once', async () => {
  const { settings, owner, run, night, kept, photoKey } = await useLivePortal();
  const waiting = (await owner.read('/operations')).backup;
  expect(waiting).toMatchObject({ state: 'on', lastGoodAt: null, trouble: null, running: false });
  // 03:00 in Bogotá.
  expect(waiting.nextAt).toMatch(/T08:00:00/);

  await night();
  const copiedAt = () => statSync(join(settings.BACKUP_DIR, 'photos', photoKey)).mtimeMs;
  const [first, firstCopy] = [kept()[0], copiedAt()];
  await night();
  const status = await night();
  expect(run).toHaveBeenCalledTimes(3);
  expect([kept().length, kept().includes(first), copiedAt()]).toEqual([2, false, firstCopy]);
  const latest = join(settings.BACKUP_DIR, kept()[1]);
  expect(status).toMatchObject({ lastGoodPlace: expect.stringContaining(latest), trouble: null });
  expect(await restore(await useSettings(), latest, false)).toMatchObject({
    photos: 1,
    problems: [],
  });
});

test('a failed check or a full disk is shown to owners, and costs no sound backup', async () => {
  const { ctx, owner, night, kept, customer, addAdmin } = await useLivePortal();
  await night();
  const [sound] = kept();
  await ctx.db.updateTable('customers').set({ balance: 7 }).execute();
  await night();
  await night();
  const { problems, lastGoodAt } = await night();
  expect(problems).toEqual([expect.stringContaining(`Customer ${customer.id}`)]);
  expect([kept().length, kept()[0]]).toEqual([3, sound]);
  expect((await owner.read('/warnings')).backup).toBe('problems');
  const admin = await addAdmin([{ id: customer.branchId }]);
  expect((await admin.api.read('/warnings')).backup).toBeNull();

  const latest = kept()[2];
  vi.mocked(statfs).mockResolvedValue({ bavail: 100, bsize: 2 ** 20 } as never);
  onTestFinished(() => void vi.mocked(statfs).mockReset());
  expect(await night()).toMatchObject({
    trouble: 'failed',
    failure: expect.stringContaining('MiB more'),
    lastGoodAt,
  });
  expect(kept()).toEqual([sound, latest]);
});

test('the real server makes up for a missed night in a process of its own', async () => {
  const { settings, owner, stop, kept } = await useLivePortal();
  ok(await owner.post('/operations/back-up'));
  await stop();
  const { DATA_DIR, DATABASE_URL = '' } = settings;
  const { url } = await startProcess({ DATA_DIR, DATABASE_URL, PORT: '0' });
  const status = async () => (await client(url, owner.token).read('/operations')).backup;
  await expect
    .poll(status, { timeout: 20_000 })
    .toMatchObject({ lastGoodAt: expect.any(String), failure: null });
  expect(kept()).toHaveLength(1);
});
