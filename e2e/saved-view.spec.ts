import type { Page } from '@playwright/test';
import { ok } from '../apps/server/test/support/portal';
import { expect, test } from './support/fixtures';
import { button, live, openHome, stored } from './support/home';

const savedView = (page: Page) => page.locator('#saved-view');

/** Opens Home again with the app's code held back, and gives the function that lets it through. */
async function returnWithoutCode(page: Page) {
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  await page.route('**/assets/*.js', route => released.then(() => route.continue()));
  await page.goto('/home', { waitUntil: 'commit' });
  await page.waitForFunction(() => 'headStart' in window);
  return release;
}

test.beforeEach(async ({ page, debtor }) => {
  await openHome(page, debtor.customer);
  await expect.poll(() => stored(page)).toContain('homeView');
});

test('the last Home is painted, and fresh figures asked for, before the app loads', async ({
  page,
  portal,
  debtor,
}) => {
  const drawn = await button(page, 'Record transfer').boundingBox();
  await portal.addInvoice(debtor.customer);
  const asked = page.waitForResponse('**/api/home');
  const release = await returnWithoutCode(page);
  await asked;
  await expect(savedView(page).getByText('Active')).toBeVisible();
  await expect(savedView(page).getByText(/^Updated .*\d:\d\d/)).toBeVisible();
  await expect(savedView(page).getByTestId('balance')).toHaveText('$25.00');
  await expect.poll(() => button(page, 'Record transfer').boundingBox()).toEqual(drawn);

  release();
  await expect(live(page).getByTestId('balance')).toHaveText('$50.00');
  await expect(savedView(page)).toHaveCount(0);
});

for (const [role, name, address] of [
  ['button', 'Record transfer', '/transfer'],
  ['tab', 'Inbox', '/inbox'],
] as const) {
  test(`an early tap on ${name} is carried out`, async ({ page }) => {
    const release = await returnWithoutCode(page);
    await savedView(page).getByRole(role, { name }).click();
    release();
    await expect(page).toHaveURL(address);
  });
}

test('a press that spans the start of the app is carried out', async ({ page }) => {
  const release = await returnWithoutCode(page);
  await savedView(page).getByRole('button', { name: 'Record transfer' }).hover();
  await page.mouse.down();
  release();
  await expect(live(page).getByTestId('balance')).toBeAttached();
  await page.mouse.up();
  await expect(page).toHaveURL('/transfer');
});

test("its countdown goes when the branch's day has ended", async ({ page }) => {
  await page.clock.setSystemTime(Date.now() + 86_400_000);
  await returnWithoutCode(page);
  await expect(savedView(page).getByText('Jan 8, 2027')).toBeVisible();
  await expect(savedView(page).getByText('Due in 2 days')).toHaveCount(0);
});

test('it goes when the sign-in has expired', async ({ page }) => {
  await page.goto('/icons/favicon.png');
  await page.clock.setSystemTime('2200-01-01');
  await returnWithoutCode(page);
  await expect(savedView(page)).toHaveCount(0);
  expect(await stored(page)).not.toContain('homeView');
});

test('it goes as soon as the server refuses the sign-in', async ({ page, portal, debtor }) => {
  await page.goto('/icons/favicon.png');
  ok(await portal.owner.post(`/customers/${debtor.customer.id}/reset-pin`));
  const release = await returnWithoutCode(page);
  await expect(savedView(page)).toHaveCount(0);
  release();
  await expect(button(page, "I'm a customer")).toBeVisible();
});

test("a customer's name stays text in it", async ({ page, portal, debtor }) => {
  const name = '<img src=x> & "Sons"';
  ok(await portal.owner.patch(`/customers/${debtor.customer.id}`, { name }));
  await button(page, /^Refresh/).click();
  await expect.poll(() => stored(page)).toContain('&lt;img');
  await returnWithoutCode(page);
  await expect(savedView(page).getByRole('heading', { name })).toBeVisible();
});
