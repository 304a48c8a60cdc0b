import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { live, openHome, signOutFromSettings, workerInControl } from './support/home';
import { signIn } from './support/sign-in';

test.use({ serviceWorkers: 'allow' });

const workersToken = (page: Page) =>
  page.evaluate(async () => (await caches.match('/api/home'))?.text());

test("the worker's early call gives current figures, to that sign-in alone, and ends with it", async ({
  page,
  context,
  portal,
  debtor: { branch, customer },
}) => {
  await openHome(page, customer);
  await workerInControl(page);
  await expect.poll(() => workersToken(page)).toBe(customer.api.token);

  await portal.addInvoice(customer, { amount: 600 });
  const asked = context.waitForEvent('request', request => Boolean(request.serviceWorker()));
  const answered = page.waitForResponse('**/api/home');
  await page.reload();
  expect(new URL((await asked).url()).pathname).toBe('/api/home');
  expect((await answered).fromServiceWorker()).toBe(true);
  await expect(live(page).getByTestId('balance')).toHaveText('$31.00');

  // The worker still holds the first customer's token.
  const other = await portal.addCustomer(branch, { name: 'Hill School' });
  await signIn(page, other.api.token);
  const reply = page.waitForResponse('**/api/home');
  await page.goto('/home');
  expect((await (await reply).json()).customer.id).toBe(other.id);
  await expect.poll(() => workersToken(page)).toBe(other.api.token);

  await signOutFromSettings(page);
  await expect.poll(() => workersToken(page)).toBeUndefined();
});

test("staff's token is never given to the worker", async ({ page, portal, debtor }) => {
  await openHome(page, debtor.customer);
  await expect.poll(() => workersToken(page)).toBeDefined();
  await signIn(page, portal.owner.token);
  await page.goto('/staff');
  await expect(page.getByRole('tab', { name: 'Customers' })).toBeVisible();
  await expect.poll(() => workersToken(page)).toBeUndefined();
});

test('once the release is on the device, the ways to pay load before they are opened', async ({
  page,
  debtor,
}) => {
  const loaded: string[] = [];
  page.on('request', request => loaded.push(request.url()));
  await openHome(page, debtor.customer);
  for (const part of ['pay-sheet', 'sheet-body', 'transfer-screen'])
    await expect.poll(() => loaded.join(), { timeout: 60_000 }).toContain(part);
  expect(loaded.join()).not.toMatch(/staff-area|feather-all/);
});
