import { PIN } from '../apps/server/test/support/seeding';
import { expect, test } from './support/fixtures';
import { openHome } from './support/home';
import { OFFLINE, pressAndLoseReply } from './support/lost-reply';
import { enterCodeAndPin } from './support/sign-in';
import { expectError, field, fill, openStaff, pick, press, shown } from './support/staff';

const choosePin = (pin: string) => ({ 'New PIN': pin, 'Repeat the new PIN': pin });

test('a form sent again after a lost reply makes one record', async ({ page, portal }) => {
  const count = async (list: string) => (await portal.owner.read(list)).items.length;
  async function sendTwice(button: string) {
    await pressAndLoseReply(page, button);
    await press(page, button);
  }

  await openStaff(page, portal.owner, '/branches/new');
  await fill(page, { Name: 'North' });
  await pick(page, 'Currency', /^USD/, 'usd');
  await sendTwice('Save');
  await expect(shown(page, 'Saved')).toBeVisible();
  expect(await count('/branches')).toBe(1);

  await page.goto('/staff/plans/new');
  await fill(page, { Name: 'Fibre 100', 'Speed (Mbps)': '100', 'Monthly price (USD)': '25' });
  await sendTwice('Save');
  await expect(shown(page, 'Saved')).toBeVisible();
  expect(await count('/plans')).toBe(1);

  await page.goto('/staff/customers/new');
  await fill(page, { Name: 'Corner Bakery', 'Due day': '28' });
  await pick(page, 'Plan', 'Fibre 100');
  await sendTwice('Create customer');
  const oneTimePin = await page.getByTestId('one-time-pin').innerText();
  const { items: customers } = await portal.owner.read('/customers');
  expect(customers).toHaveLength(1);
  await portal.signIn(customers[0].code, oneTimePin);

  // The same content after an answer is a second action.
  for (const send of [sendTwice, (button: string) => press(page, button)]) {
    await page.goto(`/staff/customers/${customers[0].id}/invoice`);
    await page.getByRole('radio', { name: /^Extra charge/ }).click();
    await fill(page, { Description: 'Router', 'Amount (USD)': '40', 'Due date': '2027-01-28' });
    await send('Issue invoice');
    await expect(field(page, 'Description')).toBeHidden();
  }
  expect(await count(`/invoices?customerId=${customers[0].id}`)).toBe(2);
});

test('Choose your PIN reaches Home after a lost reply, however it is retried', async ({
  page,
  portal,
}) => {
  const branch = await portal.addBranch();
  const retries = {
    '7305': () => press(page, 'Save PIN'),
    '8520': () => fill(page, choosePin('8520')).then(() => press(page, 'Save PIN')),
  };
  for (const [pin, retry] of [...Object.entries(retries), ['7305', () => page.reload()] as const]) {
    const { code, oneTimePin } = await portal.addNewCustomer(branch);
    await page.goto('/sign-in');
    await enterCodeAndPin(page, code, oneTimePin);
    await fill(page, choosePin('7305'));
    await pressAndLoseReply(page, 'Save PIN');
    await retry();
    await expect(page).toHaveURL('/home');
    await portal.signIn(code, pin);
    await page.evaluate(() => localStorage.clear());
  }
});

test('a refusal of the hidden one-time PIN is shown, with its field', async ({ page, portal }) => {
  const { code, oneTimePin } = await portal.addNewCustomer(await portal.addBranch());
  await page.goto('/sign-in');
  await enterCodeAndPin(page, code, oneTimePin);
  await fill(page, choosePin('7305'));
  await page.route('**/api/auth/pin', route =>
    route.continue({ postData: { currentPin: '9999', newPin: '7305' } }),
  );
  await press(page, 'Save PIN');
  await expect(page.getByRole('alert')).toContainText('That is not your current PIN');
  await expect(field(page, 'One-time PIN')).toBeVisible();
  await fill(page, { 'One-time PIN': '12' });
  await press(page, 'Save PIN');
  await expectError(page, 'One-time PIN', /digits/);
});

test('Change PIN says that the PIN did change, and drops its offline error', async ({
  page,
  context,
  portal,
  debtor: { customer },
}) => {
  await openHome(page, customer);
  await page.goto('/settings/pin');
  await expect(field(page, 'Customer code')).toHaveValue(customer.code);
  await fill(page, { 'Current PIN': PIN, ...choosePin('7305') });
  await pressAndLoseReply(page, 'Save PIN');
  await context.setOffline(true);
  await context.setOffline(false);
  await expect(shown(page, /^The connection is back/)).toBeVisible();
  await expect(shown(page, OFFLINE)).toBeHidden();
  await press(page, 'Save PIN');
  await expect(shown(page, 'Your PIN is changed.')).toBeVisible();
  await portal.signIn(customer.code, '7305');
});
