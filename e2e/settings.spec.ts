import { PIN } from '../apps/server/test/support/seeding';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { button } from './support/home';
import { signIn } from './support/sign-in';

test.beforeEach(async ({ page, debtor }) => {
  await signIn(page, debtor.customer.api.token);
  await page.goto('/settings');
});

test('reminders turn off, and a failed save puts the switch back', async ({ page, debtor }) => {
  const reminders = page.getByRole('switch', { name: 'Payment reminders' });
  await expect(reminders).toBeChecked();
  await expectAccessible(page);
  await reminders.press('Space');
  await expect
    .poll(async () => (await debtor.customer.api.read('/home')).customer.remindersOn)
    .toBe(false);
  await expect(reminders).not.toBeChecked();

  await page.route('**/api/me', route => route.abort());
  await reminders.click();
  await expect(page.getByRole('alert')).toHaveText("You're offline. Try again.");
  await expect(reminders).not.toBeChecked();
});

test('a changed PIN keeps this sign-in and ends the others', async ({ page, portal, debtor }) => {
  const otherDevice = await portal.signIn(debtor.customer.code);
  await button(page, 'Change PIN').click();
  await page.getByLabel('Current PIN', { exact: true }).fill('1111');
  await page.getByLabel('New PIN', { exact: true }).fill('135790');
  await page.getByLabel('Repeat the new PIN', { exact: true }).fill('135790');
  await button(page, 'Save PIN').click();
  await expect(page.getByRole('alert')).toHaveText('That is not your current PIN.');
  await page.getByLabel('Current PIN', { exact: true }).fill(PIN);
  await button(page, 'Save PIN').click();
  await expect(page.getByText('Your PIN is changed.')).toBeVisible();
  await expect(page).toHaveURL('/settings');
  expect((await otherDevice.get('/home')).status).toBe(401);
  expect((await debtor.customer.api.get('/home')).status).toBe(200);
});

test("the language changes the app's words and the server's, and is remembered", async ({
  page,
}) => {
  await page.getByRole('tab', { name: /Inbox/ }).click();
  await expect(button(page, /invoice/i)).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Language').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.getByRole('tab', { name: /Avisos/ }).click();
  await expect(button(page, /factura/i)).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Avisos' })).toBeVisible();
});

test("the theme is applied before the app's code has loaded", async ({ page }) => {
  await button(page, 'Theme').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  await page.route('**/assets/*.js', route => route.abort());
  await page.reload();
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(18, 18, 18)');
});
