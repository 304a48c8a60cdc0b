import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { client, ok } from '../support/client';
import { runProcess, startProcess } from '../support/process';
import { readPdf } from '../support/read-pdf';

const PATIENCE = { timeout: 60_000 };

function useFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'portal-demo-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Starts the demo, and reads the sign-ins from what it prints. */
async function startDemo(cwd: string, settings = {}) {
  const demo = await startProcess({ PORT: '0', ...settings }, { cwd, args: ['demo'] });
  await vi.waitFor(() => expect(demo.printed.stdout).toContain('to sign in'), PATIENCE);
  const printed = (pattern: RegExp) =>
    [...demo.printed.stdout.matchAll(pattern)].map(match => ({ ...match.groups }));
  const customers = printed(/(?<code>\w+) +PIN (?<pin>\d+) +(?<about>.*)/g);
  const staff = printed(/(?<username>\w+) +password (?<password>\S+)/g);
  const signIn = async (path: string, details: unknown) =>
    client(demo.url, ok(await client(demo.url).post(path, details)).token);
  return { ...demo, customers, staff, signIn };
}

test('the demo outlives an interrupted seeding and a restart on another port', async () => {
  const cwd = useFolder();
  const killed = runProcess({ PORT: '0' }, { cwd, args: ['demo'] });
  const photos = join(cwd, 'demo-data/demo-seeding/photos');
  await vi.waitUntil(() => existsSync(photos) && readdirSync(photos).length > 0, PATIENCE);
  killed.child.kill('SIGKILL');
  await killed.ended;

  const first = await startDemo(cwd, {
    DATABASE_URL: 'not for the demo',
    PORTAL_MODE: 'live',
    PHOTO_DIR: join(cwd, 'live-photos'),
    CARD_PROCESSOR: join(cwd, 'live-processor.js'),
  });
  expect(readdirSync(cwd)).toEqual(['demo-data']);
  expect(first.customers).toHaveLength(28);
  for (const details of first.customers) await first.signIn('/auth/customer', details);
  const admin = await first.signIn('/auth/staff', first.staff[1]);
  const [processing] = (await admin.read('/payments?status=processing')).items;
  expect(processing.customerName).toBe('Market Pharmacy');
  const [pending] = (await admin.read('/payments?status=pending')).items;
  expect((await admin.get(`/payments/${pending.id}/photo`)).status).toBe(200);
  const { receipt } = ok(await admin.post(`/payments/${pending.id}/approve`));
  expect(Date.parse(receipt.issuedAt)).toBeGreaterThan(Date.parse(processing.createdAt));
  const upload = new FormData();
  upload.set('branchId', pending.branchId);
  upload.set(
    'file',
    new Blob([readFileSync(join(cwd, 'demo-data/sample-statement.csv'))]),
    'a.csv',
  );
  ok(await admin.post('/statements', upload));
  const exact = await admin.read(`/reconciliation/claims?branchId=${pending.branchId}&match=exact`);
  expect(exact.items).toHaveLength(2);
  await first.stop();

  const second = await startDemo(cwd);
  expect(second.customers).toEqual(first.customers);
  const owner = await second.signIn('/auth/staff', second.staff[0]);
  const { links } = await readPdf(await owner.read(`/receipts/${receipt.id}/pdf`));
  expect(links).toEqual([`${second.url}/verify/${receipt.verificationCode}`]);
});

test('the demo leaves another installation’s folder as it is', async () => {
  const DATA_DIR = useFolder();
  await (await startProcess({ PORT: '0', DATA_DIR })).stop();
  const before = readFileSync(join(DATA_DIR, 'portal.db'));
  const { code, stderr } = await runProcess({ PORT: '0', DATA_DIR }, { args: ['demo'] }).ended;
  expect(code).toBe(1);
  expect(stderr).toContain('holds an installation that is not the demo');
  expect(readFileSync(join(DATA_DIR, 'portal.db')).equals(before)).toBe(true);
});
