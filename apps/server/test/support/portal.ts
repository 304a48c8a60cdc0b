import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runJobs } from '../../src/jobs/run-jobs';
import { startPortal } from '../../src/main';
import { holdClock } from '../../src/modules/installation/sandbox-clock';
import { readSettings } from '../../src/runtime/settings';
import { client, ok } from './client';
import { testDatabase } from './database';
import { seeding } from './seeding';

export { client, ok };

/** 10:00 on 6 January 2027 in Bogotá, where the default branch is. */
export const START = '2027-01-06T15:00:00.000Z';
export const OWNER = { username: 'owner', password: 'owner-password' };

interface Options {
  /** Settings, as in the environment. */
  env?: Record<string, string>;
  /** Where a sandbox's clock is held. Null lets it run. */
  now?: string | null;
  /** False leaves the portal with no owner. */
  setUp?: boolean;
}

/**
 * The real server on a free loopback port: a sandbox in memory, or on a new PostgreSQL database
 * when TEST_DATABASE_URL is set. `owner` is a client that is signed in.
 */
export async function startTestPortal({ env = {}, now = START, setUp = true }: Options = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'portal-test-'));
  const database = await testDatabase();
  const base = {
    PORT: '0',
    PORTAL_MODE: 'sandbox',
    DATA_DIR: dataDir,
    SETUP_TOKEN: randomUUID(),
    LOG_LEVEL: 'error',
  };
  const settings = { DATABASE_URL: database.url, ...readSettings({ ...base, ...env }) };
  const { ctx, url, setupToken, stop } = await startPortal(settings);
  if (ctx.sandbox && now) await holdClock(ctx, new Date(now).toISOString() as typeof START);

  const stranger = client(url);
  const owner = client(url);
  if (setUp) {
    const details = {
      token: setupToken,
      providerName: 'Sample Fibre',
      publicUrl: url,
      displayName: 'Sample Owner',
      ...OWNER,
    };
    owner.token = ok(await stranger.post('/setup', details)).token;
  }

  return {
    ctx,
    url,
    settings,
    setupToken,
    stranger,
    owner,
    ...seeding(url, owner),
    /** Moves the clock and signs the owner in again, since a staff sign-in lasts only 12 hours. */
    async setClock(instant: string) {
      await holdClock(ctx, new Date(instant).toISOString() as typeof START);
      owner.token = ok(await stranger.post('/auth/staff', OWNER)).token;
    },
    runJobs: () => runJobs(ctx),
    async stop() {
      await stop();
      await database.drop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type TestPortal = Awaited<ReturnType<typeof startTestPortal>>;
