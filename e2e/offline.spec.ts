import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { samplePhoto } from '../apps/server/test/support/seeding';
import { expectAccessible } from './support/axe';
import { expect, test, WEB_DIR } from './support/fixtures';
import { button, live, openHome, workerInControl } from './support/home';

test.use({ serviceWorkers: 'allow' });

test('Acceptance check 12: offline, Home shows its cache and a transfer says why it cannot go', async ({
  page,
  context,
  debtor,
}) => {
  await openHome(page, debtor.customer);
  await workerInControl(page);
  await context.setOffline(true);
  await page.reload();
  await expect(page.getByText(/^Offline\. Last updated .*\d:\d\d/)).toBeVisible();
  await expect(page.getByTestId('balance')).toHaveText('$25.00');
  await expectAccessible(page);

  await button(page, 'Record transfer').click();
  await page.getByLabel('Bank reference').fill('TRX-804211');
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^(Choose photo|Gallery)$/).click();
  await (
    await chooser
  ).setFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() });
  await expect(page.getByText(/^Ready/)).toBeVisible();
  await button(page, /^Submit/).click();
  await expect(page.getByText("You're offline. Try again.")).toBeVisible();
  await expect(page.getByLabel('Bank reference')).toHaveValue('TRX-804211');
  expect((await debtor.customer.api.read('/payments')).items).toEqual([]);
});

test('after a restart offline, other screens keep their cache and the countdown runs on', async ({
  page,
  context,
  debtor,
}) => {
  await page.clock.install();
  await openHome(page, debtor.customer);
  await page.getByRole('tab', { name: /Inbox/ }).click();
  await expect(button(page, /\$25\.00/)).toBeVisible();
  await workerInControl(page);
  await context.setOffline(true);

  await page.reload();
  await expect(page.getByText(/^Offline\. Last updated/)).toBeVisible();
  await expect(button(page, /\$25\.00/)).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByText('Due in 2 days')).toBeVisible();
  await page.clock.fastForward(3 * 86_400_000);
  await expect(page.getByText('1 day late')).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText('Due in 2 days')).toBeVisible();
  await expect(page.getByText(/^Offline/).filter({ visible: true })).toHaveCount(0);
});

test('the app is installable', async ({ page, context }) => {
  await page.goto('/');
  await workerInControl(page);
  const devTools = await context.newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  // Every test runs in a private window, where nothing may be installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect((await devTools.send('Page.getAppManifest')).data).toContain('standalone');
});

test.describe('a slow server', () => {
  test.use({ serviceWorkers: 'block' });

  test('times out at 15 seconds, and the figures stay', async ({ page, debtor }) => {
    await page.clock.install();
    await openHome(page, debtor.customer);
    await page.route('**/api/home', () => {});
    const asked = page.waitForRequest('**/api/home');
    await button(page, /^Refresh/).click();
    await asked;
    await page.clock.fastForward(15_000);
    await expect(page.getByText(/^Offline\. Last updated/)).toBeVisible();
    await expect(page.getByTestId('balance')).toHaveText('$25.00');
  });
});

/** Serves a copy of the build, which the test can replace. */
const releaseTest = test.extend<{ served: string }>({
  // eslint-disable-next-line no-empty-pattern
  async served({}, use) {
    const folder = mkdtempSync(join(tmpdir(), 'portal-release-'));
    cpSync(WEB_DIR, folder, { recursive: true, filter: path => !/\.(br|gz)$/.test(path) });
    await use(folder);
    rmSync(folder, { recursive: true });
  },
  portalOptions: ({ served }, use) => use({ env: { WEB_DIR: served } }),
});

/** A release in which Settings has other words, in a file of another name. The old file is gone. */
function publishNewRelease(folder: string) {
  const files = readdirSync(join(folder, 'assets')).map(name => join(folder, 'assets', name));
  const old = files.find(file => readFileSync(file, 'utf8').includes('Payment reminders'))!;
  const oldName = old.split(/[\\/]/).at(-1)!;
  writeFileSync(
    join(folder, 'assets/next.js'),
    readFileSync(old, 'utf8').replace('Payment reminders', 'Renamed reminders'),
  );
  rmSync(old);
  const page = readFileSync(join(folder, 'index.html'), 'utf8');
  writeFileSync(
    join(folder, 'index.html'),
    page.replace('<head>', '<head><meta name="release" content="next">'),
  );
  const worker = readFileSync(join(folder, 'sw.js'), 'utf8');
  writeFileSync(
    join(folder, 'sw.js'),
    worker.replace(oldName, 'next.js').replace(/"revision":"\w+"/, '"revision":"next"'),
  );
}

releaseTest(
  'a new release replaces the cached one without breaking an open tab',
  async ({ page, context, served, debtor }) => {
    await openHome(page, debtor.customer);
    await workerInControl(page);
    publishNewRelease(served);
    await page.evaluate(async () => {
      const replaced = new Promise(
        resolve => (navigator.serviceWorker.oncontrollerchange = resolve),
      );
      document.dispatchEvent(new Event('visibilitychange'));
      await replaced;
    });
    await workerInControl(page);
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');

    await page.getByRole('tab', { name: 'Settings' }).click();
    await expect(page.getByRole('switch', { name: 'Payment reminders' })).toBeVisible();
    await expect(page.locator('meta[name=release]')).toHaveCount(0);

    await context.setOffline(true);
    await page.goto('/home');
    await expect(page.locator('meta[name=release]')).toHaveAttribute('content', 'next');
    await expect(live(page).getByTestId('balance')).toHaveText('$25.00');
  },
);
