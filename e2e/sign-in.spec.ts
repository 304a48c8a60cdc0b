import { OWNER, ok } from '../apps/server/test/support/portal';
import { PIN } from '../apps/server/test/support/seeding';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { button, openHome, signOutFromSettings, stored } from './support/home';
import { enterCodeAndPin, enterStaffPassword } from './support/sign-in';
import { dialog, fill, pick, press } from './support/staff';

test.describe('a new installation', () => {
  test.use({ portalOptions: { setUp: false } });

  test('the printed link creates the owner and works once', async ({ page, portal }) => {
    await page.goto(`/setup#token=${portal.setupToken}`);
    await page.getByLabel('Provider name').fill('Hill Wireless');
    await page.getByLabel('Your name').fill('Sample Owner');
    await page.getByLabel('Username').fill('owner');
    await page.getByLabel('Password', { exact: true }).fill('short');
    await button(page, 'Create owner account').click();
    await expect(page.getByRole('alert')).toHaveText('Use at least 8 characters.');
    await expectAccessible(page);
    await page.getByLabel('Password', { exact: true }).fill('a longer password');
    await page.keyboard.press('Enter');
    await expect(page).toHaveURL('/staff');
    await expect(page.getByText('Hill Wireless')).toBeVisible();

    await page.evaluate(() => localStorage.clear());
    await page.goto(`/setup#token=${portal.setupToken}`);
    await expect(page.getByText('This portal is already set up')).toBeVisible();
  });
});

test('Acceptance check 1: an admin creates a customer, whose first sign-in forces a PIN change', async ({
  page,
}) => {
  await page.goto('/staff/sign-in');
  await enterStaffPassword(page, OWNER.username, OWNER.password);
  await button(page, /^Create a branch/).click();
  await fill(page, { Name: 'North' });
  await pick(page, 'Currency', /^USD/, 'usd');
  await pick(page, 'Time zone', /Bogota/, 'bogota');
  await press(page, 'Save');
  await button(page, /^Create a plan/).click();
  await fill(page, { Name: 'Fibre 100', 'Speed (Mbps)': '100', 'Monthly price (USD)': '25' });
  await press(page, 'Save');
  await button(page, /^Add your first customer/).click();
  await fill(page, { Name: 'Corner Bakery', 'Due day': '28' });
  await pick(page, 'Plan', 'Fibre 100');
  await press(page, 'Create customer');
  const code = await page.getByTestId('customer-code').innerText();
  const oneTimePin = await page.getByTestId('one-time-pin').innerText();
  expect(await stored(page)).not.toMatch(new RegExp(`oneTimePin|"${oneTimePin}\\b`));

  await page.goto('/staff/more');
  await press(page, 'Sign out');
  await press(dialog(page), 'Sign out');
  await button(page, "I'm a customer").click();
  await enterCodeAndPin(page, code, oneTimePin);
  await expect(page.getByRole('heading', { name: 'Choose your PIN' })).toBeVisible();
  await fill(page, { 'New PIN': PIN, 'Repeat the new PIN': PIN });
  await press(page, 'Save PIN');
  await expect(page.getByRole('heading', { name: 'Corner Bakery' })).toBeVisible();
  await expect(page.getByText('Fibre 100 · 100 Mbps')).toBeVisible();
});

test('Acceptance check 2: five wrong PINs lock the account for 15 minutes', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  await page.clock.install();
  await page.goto('/');
  await expect(button(page, 'Staff sign-in')).toBeVisible();
  await expectAccessible(page);
  await button(page, "I'm a customer").click();
  const attempt = async (pin: string) => {
    const reply = page.waitForResponse('**/api/auth/customer');
    await enterCodeAndPin(page, customer.code, pin);
    const status = (await reply).status();
    if (status !== 200) await expect(page.getByRole('alert')).toBeVisible();
    return status;
  };
  for (const status of [401, 401, 401, 401, 423]) expect(await attempt('9999')).toBe(status);
  await expect(page.getByRole('timer')).toHaveText(/^Try again in (15:00|14:\d\d)$/);
  await expectAccessible(page);

  await portal.setClock('2027-01-06T15:14:00Z');
  expect(await attempt(PIN)).toBe(423);
  await expect(page.getByRole('timer')).toHaveText(/^Try again in (1:00|0:\d\d)$/);

  await portal.setClock('2027-01-06T15:15:00Z');
  await page.clock.fastForward(60_000);
  await expect(page.getByText('You can try again now.')).toBeVisible();
  expect(await attempt(PIN)).toBe(200);
  await expect(page).toHaveURL('/home');
});

test('a one-time PIN opens only the PIN change, after a restart too', async ({ page, portal }) => {
  const { code, oneTimePin } = await portal.addNewCustomer(await portal.addBranch());
  await page.goto('/sign-in');
  await enterCodeAndPin(page, `${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase(), oneTimePin);
  await expect(page.getByRole('heading', { name: 'Choose your PIN' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'One-time PIN' })).toHaveCount(0);
  expect(await stored(page)).not.toContain(oneTimePin);

  await page.goto('/home');
  await page.getByLabel('One-time PIN', { exact: true }).fill(oneTimePin);
  await page.getByLabel('New PIN', { exact: true }).fill(oneTimePin);
  await page.getByLabel('Repeat the new PIN', { exact: true }).fill('0042');
  await button(page, 'Save PIN').click();
  await expect(page.getByRole('alert')).toHaveText([
    /differs from the current one/,
    /not the same/,
  ]);
  await expectAccessible(page);
  await page.getByLabel('New PIN', { exact: true }).fill('0042');
  await button(page, 'Save PIN').click();
  await expect(page.getByTestId('balance')).toBeVisible();
  await portal.signIn(code, '0042');
});

test('staff sign in, and a stranger reads "No staff access"', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Staff sign-in').click();
  await enterStaffPassword(page, 'nobody', 'not a password');
  await expect(page.getByRole('alert')).toContainText('No staff access');
  await expect(page.getByLabel('Username')).toHaveValue('nobody');
  await expectAccessible(page);
  await enterStaffPassword(page, OWNER.username, OWNER.password);
  await expect(page).toHaveURL('/staff');
});

test('a link opened while signed out is followed after sign-in', async ({ page, debtor }) => {
  await page.goto(`/invoices/${debtor.invoice.id}`);
  await expect(page).not.toHaveURL(/invoices/);
  await page.reload();
  await button(page, "I'm a customer").click();
  await enterCodeAndPin(page, debtor.customer.code, PIN);
  await expect(page).toHaveURL(`/invoices/${debtor.invoice.id}`);
});

test('a 401 returns to Welcome and clears what was saved', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  await openHome(page, customer);
  await expect.poll(() => stored(page)).toContain('Sample Customer');
  ok(await portal.owner.post(`/customers/${customer.id}/reset-pin`));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText('Your sign-in has ended.')).toBeVisible();
  await expect(page).toHaveURL('/');
  expect(await stored(page)).not.toMatch(
    new RegExp(`Sample Customer|${customer.id}|${customer.api.token}`),
  );
});

test("one customer's figures are never shown to the next", async ({ page, portal, debtor }) => {
  const next = await portal.addCustomer(debtor.branch, { name: 'Corner Bakery' });
  await openHome(page, debtor.customer);
  await expect.poll(() => stored(page)).toContain('Sample Customer');
  await signOutFromSettings(page);
  await expect.poll(async () => (await debtor.customer.api.get('/home')).status).toBe(401);

  await page.route('**/api/home', route => route.abort());
  await button(page, "I'm a customer").click();
  await enterCodeAndPin(page, next.code, PIN);
  await expect(page.getByText('No connection')).toBeVisible();
  await page.reload();
  await expect(page.getByText('No connection')).toBeVisible();
  await expect(page.getByText(/Sample Customer|25\.00/)).toHaveCount(0);
  expect(await stored(page)).not.toContain('Sample Customer');
});

test('signing out in one tab signs the others out', async ({ page, context, debtor }) => {
  await openHome(page, debtor.customer);
  const other = await context.newPage();
  await other.goto('/home');
  await expect(other.locator('#root').getByTestId('balance')).toBeVisible();
  await signOutFromSettings(page);
  await expect(button(other, "I'm a customer")).toBeVisible();
  expect(await stored(page)).not.toContain('Sample Customer');
});

test.describe('on an iPhone in Mexico', () => {
  test.use({ locale: 'en-MX' });

  test("a slip's link, a pasted PIN and Safari's offer", async ({ page, portal }) => {
    const branch = await portal.addBranch({ phone: '+52 55 5555 0100' });
    const { code, oneTimePin } = await portal.addNewCustomer(branch);
    await page.addInitScript(() => Object.assign(navigator, { standalone: false }));
    await page.goto(`/sign-in?code=${code}`);
    await expect(button(page, 'Call North: +52 55 5555 0100')).toBeVisible();
    const saved = page.locator('form [autocomplete=username]');
    await expect(saved).toHaveValue(code);
    await page.locator('form [autocomplete=current-password]').focus();
    await page.keyboard.insertText(`${oneTimePin.slice(0, 3)} ${oneTimePin.slice(3)}`);
    const request = page.waitForRequest('**/api/auth/customer');
    await page.keyboard.press('Enter');
    expect((await request).headers()['accept-language']).toBe('en-MX');

    await fill(page, { 'New PIN': PIN, 'Repeat the new PIN': PIN });
    await expect(saved).toHaveValue(code);
    await press(page, 'Save PIN');
    await expect(page.getByText(/Add to Home Screen/)).toBeVisible();
    await press(page, 'Not now');
    await page.reload();
    await expect(page.locator('#root').getByTestId('balance')).toBeVisible();
    await expect(page.getByText(/Add to Home Screen/)).toBeHidden();
  });
});
