import { expect, type Page } from '@playwright/test';
import { signIn } from './sign-in';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

/** The running app, as against the early view that the page draws ahead of it. */
export const live = (page: Page) => page.locator('#root');

export async function openHome(page: Page, customer: any) {
  await signIn(page, customer.api.token);
  await page.goto('/home');
  await expect(live(page).getByTestId('balance')).toBeVisible();
}

export async function signOutFromSettings(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, "I'm a customer")).toBeVisible();
}

/** Everything that the app has saved in this browser, as one text. */
export const stored = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

export async function workerInControl(page: Page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe('activated');
}
