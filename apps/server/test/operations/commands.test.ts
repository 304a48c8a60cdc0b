import {
  chmodSync,
  existsSync,
  mkdirSync,
  readdirSync,
  statSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { claimDataFolder } from '../../src/runtime/data-folder';
import { readSettings } from '../../src/runtime/settings';
import { runCli, useFolder, usePaidServer, useSettings } from './installation';

test('check passes on sound data, and fails naming each bad record', async () => {
  const settings = await useSettings();
  const { ctx, customer, payment, photoPath } = await usePaidServer(settings);
  const env = { DATA_DIR: settings.DATA_DIR, DATABASE_URL: settings.DATABASE_URL };
  expect(await runCli(env, 'check')).toMatchObject({
    code: 0,
    stdout: 'Checked the books and 1 photos. Problems found: 0.\n',
  });

  writeFileSync(photoPath, 'not the photo');
  await ctx.db.updateTable('customers').set({ balance: 7 }).execute();
  const { code, stdout } = await runCli(env, 'check');
  expect(code).toBe(1);
  expect(stdout).toContain(`Customer ${customer.id}: the balance is 7`);
  expect(stdout).toMatch(new RegExp(`Payment ${payment.id}: its photo .* is damaged`));
});

test('check makes no database where there is none', async () => {
  const DATA_DIR = useFolder();
  const { code, stderr } = await runCli({ DATA_DIR }, 'check');
  expect([code, readdirSync(DATA_DIR)]).toEqual([1, []]);
  expect(stderr).toContain('There is no database');
});

test('stray-photos sets aside only old photos of no payment, and only when told to', async () => {
  const settings = await useSettings();
  const { photoPath } = await usePaidServer(settings);
  const [stray, young, foreign] = [
    `aa/${'a'.repeat(36)}.jpg`,
    `bb/${'b'.repeat(36)}.jpg`,
    'cc/notes.txt',
  ].map(key => {
    const path = join(settings.DATA_DIR, 'photos', key);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, 'x');
    return path;
  });
  for (const path of [photoPath, stray!, foreign!]) utimesSync(path, 0, 0);
  const left = () => [photoPath, stray!, young!, foreign!].filter(existsSync);
  const env = { DATA_DIR: settings.DATA_DIR, DATABASE_URL: settings.DATABASE_URL };

  expect((await runCli(env, 'stray-photos')).stdout).toContain('found: 1');
  expect(left()).toHaveLength(4);
  await runCli(env, 'stray-photos', '--delete');
  expect(left()).toEqual([photoPath, young, foreign]);
  expect(existsSync(stray!.replace('photos/aa', 'stray-photos/aa'))).toBe(true);
  expect((await runCli(env, 'stray-photos', '--set-aside')).stdout).toMatch(/moved to .*: 0/);
});

test('a start that fails says why in one line, with no password', async () => {
  const ruined = useFolder();
  const file = join(ruined, 'portal.db');
  writeFileSync(file, 'ruined'.repeat(200));
  const noServer = `postgres://portal:hunter2@localhost/portal?host=${useFolder()}`;
  const cases: [Record<string, string>, RegExp][] = [
    [{ DATA_DIR: file }, /^Cannot use DATA_DIR .*\n$/],
    [{ DATA_DIR: ruined }, /^Cannot open the database .*portal.db: file is not a database.\n$/],
    [
      { DATA_DIR: useFolder(), DATABASE_URL: noServer },
      /^Cannot open the database at DATABASE_URL: .*\n$/,
    ],
  ];
  for (const [env, line] of cases) {
    const { code, stderr } = await runCli({ PORT: '0', ...env }, 'serve');
    expect([code, stderr]).toEqual([1, expect.stringMatching(line)]);
    expect(stderr).not.toContain('hunter2');
  }
});

test.each([
  [{ WORKERS: '0' }, 'WORKERS must be a whole number from 1 to 64.'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must be addresses'],
  [{ S3_URL: 'https://store.example' }, 'S3_URL must look like'],
  [{ S3_URL: 'https://store.example/photos' }, 'S3_URL needs S3_ACCESS_KEY'],
])('the setting %o is refused', (env, words) => {
  expect(() => readSettings(env)).toThrow(words);
});

test('an open data folder is closed to others, but a shared one is left alone', () => {
  const folder = useFolder();
  chmodSync(folder, 0o755);
  claimDataFolder(folder);
  expect(statSync(folder).mode & 0o777).toBe(0o700);

  chmodSync(folder, 0o1777);
  expect(() => claimDataFolder(folder)).toThrow('shared with other users');
  expect(statSync(folder).mode & 0o777).toBe(0o777);
});
