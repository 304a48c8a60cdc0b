import { expect, type Locator, type Page } from '@playwright/test';
import { signIn } from './sign-in';

export const DESK = { viewport: { width: 1280, height: 800 } };

/** Opens a path under /staff as the account that `api` is signed in to. */
export async function openStaff(page: Page, api: { token?: string }, path = '') {
  await signIn(page, api.token);
  await page.goto(`/staff${path}`);
}

/** Screens that are out of view stay in the page, so text is looked for among what is visible. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const field = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('textbox', { name, exact: true });

export const press = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true }).click();

export const dialog = (page: Page) => page.getByRole('dialog');

export async function fill(within: Page | Locator, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values))
    await within.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
}

/** Chooses from a select, through its search box when `search` is given. */
export async function pick(page: Page, label: string, option: string | RegExp, search?: string) {
  await press(page, new RegExp(`^${label}: `));
  if (search) await field(dialog(page), 'Search').fill(search);
  await dialog(page).getByRole('radio', { name: option }).click();
}

export async function expectError(within: Page | Locator, name: string, message: string | RegExp) {
  await expect(field(within, name)).toHaveAttribute('aria-invalid', 'true');
  await expect(field(within, name)).toHaveAccessibleDescription(message);
}

/** Waits for the row of a card that reads `label`, then `value`. */
export async function expectRow(page: Page, label: string, value: string) {
  await expect(shown(page, label).locator('..').filter({ hasText: value })).toBeVisible();
}

export async function expectDownload(page: Page, button: string, name: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
  expect(download.suggestedFilename()).toBe(name);
  const bytes = Buffer.concat(await (await download.createReadStream()).toArray());
  expect(bytes.subarray(0, 5).toString()).toBe('%PDF-');
}
