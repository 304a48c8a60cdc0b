import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button } from './support/home';
import { DESK, dialog, openStaff, press } from './support/staff';

test.use(DESK);

/** Reloads, and answers the browser's question by staying. */
async function expectReloadAsks(page: Page) {
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  const question = await asked;
  expect(question.type()).toBe('beforeunload');
  await question.dismiss();
}

test('PINs that are shown once outlast a stray click, Escape and a reload', async ({
  page,
  portal,
}) => {
  const { id } = await portal.addNewCustomer(await portal.addBranch());
  await openStaff(page, portal.owner, `/customers/${id}`);
  await press(page, 'Reset PIN');
  await dialog(page).getByRole('button', { name: 'Reset PIN' }).dblclick();
  const pin = page.getByTestId('one-time-pin');
  await expect(pin).toBeVisible();
  await page.mouse.click(5, 5);
  await page.keyboard.press('Escape');
  await expectReloadAsks(page);
  await expect(pin).toBeVisible();
  await press(dialog(page), 'Done');

  await page.goto('/staff/import');
  await button(page, /^New slip/).click();
  await dialog(page).getByRole('button').last().click();
  const download = button(page, /^Download/);
  await expect(download).toBeVisible();
  await expectReloadAsks(page);
  await expect(download).toBeVisible();
});
