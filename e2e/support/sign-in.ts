import type { Page } from '@playwright/test';

/** Gives the browser a sign-in that was made through the API. Open a page afterwards. */
export async function signIn(page: Page, token: string | undefined) {
  const reply = await page.request.get('/api/me', {
    headers: { authorization: `Bearer ${token}` },
  });
  if (!reply.ok()) throw new Error(`The token was refused: ${await reply.text()}`);
  const account = await reply.json();
  const session = { token, account, mustChangePin: false, expiresAt: '2100-01-01T00:00:00.000Z' };
  // Any page of the origin will do, and this one starts no app.
  await page.goto('/icons/favicon.png');
  await page.evaluate(
    value => localStorage.setItem('portal.session', value),
    JSON.stringify(session),
  );
}

/** Fills in and sends the customer's sign-in form, which must be on screen. */
export async function enterCodeAndPin(page: Page, code: string, pin: string) {
  await page.getByLabel('Customer code').fill(code);
  await page.getByLabel('PIN', { exact: true }).fill(pin);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Fills in and sends the staff's sign-in form, which must be on screen. */
export async function enterStaffPassword(page: Page, username: string, password: string) {
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}
