import { expect, type Page } from '@playwright/test';
import { press, shown } from './staff';

export const OFFLINE = "You're offline. Try again.";

/** Presses a button whose POST reaches the server, and whose reply never comes back. */
export async function pressAndLoseReply(page: Page, button: string) {
  await page.route('**/api/**', async route => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await press(page, button);
  await expect(shown(page, OFFLINE)).toBeVisible();
  await page.unroute('**/api/**');
}
