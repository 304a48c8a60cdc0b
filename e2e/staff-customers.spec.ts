import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { button } from './support/home';
import {
  DESK,
  dialog,
  expectError,
  expectRow,
  field,
  fill,
  openStaff,
  pick,
  press,
  shown,
} from './support/staff';

const SEARCH = 'Search customers';

test('Acceptance check 11: a branch admin finds no customer of another branch', async ({
  page,
  portal,
}) => {
  const [north, south] = [await portal.addBranch(), await portal.addBranch({ name: 'South' })];
  const own = await portal.addNewCustomer(north, { name: 'Corner Bakery' });
  const other = await portal.addNewCustomer(south, { name: 'Hill School' });
  await openStaff(page, (await portal.addAdmin([north])).api, '/customers');
  const search = page.getByLabel(SEARCH);
  await search.fill(other.code);
  await expect(shown(page, 'No customer found')).toBeVisible();
  await search.fill(own.code);
  await expect(button(page, /^Corner Bakery/)).toBeVisible();
  await expect(page.getByText('Hill School')).toHaveCount(0);

  await page.goto(`/staff/customers/${other.id}`);
  await expect(shown(page, 'This could not be loaded')).toBeVisible();
  await expect(page.getByText('Hill School')).toHaveCount(0);
});

test('a new customer gets a code and a PIN that shows once', async ({ page, portal, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await portal.addBranch();
  await openStaff(page, portal.owner, '/customers');
  await press(page, 'New customer');
  await fill(page, { Name: 'Panadería Peña', Phone: 'call me', 'Due day': '31' });
  await press(page, 'Create customer');
  await expectError(page, 'Phone', /Enter a phone number/);
  await expectError(page, 'Due day', 'Use 28 or less.');
  await expectAccessible(page);

  await pick(page, 'Plan', 'Fibre 100');
  await fill(page, { Phone: '', 'Due day': '15', 'First due date': '2027-02-14' });
  await press(page, 'Create customer');
  await expect(shown(page, /^Choose the due day of a month/)).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Panadería Peña');
  await fill(page, { 'First due date': '2027-02-15' });
  await press(page, 'Create customer');

  const code = await page.getByTestId('customer-code').innerText();
  const pin = await page.getByTestId('one-time-pin').innerText();
  await expectAccessible(page);
  await press(page, 'Copy One-time PIN');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(pin);
  expect((await portal.stranger.post('/auth/customer', { code, pin })).body.mustChangePin).toBe(
    true,
  );

  await press(page, 'Done');
  await expectRow(page, 'Next due date', 'Feb 15, 2027');
  await expect(page.getByTestId('one-time-pin')).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify({ ...localStorage }))).not.toContain(
    'oneTimePin',
  );
  await expectAccessible(page);
  await press(page, 'Back');
  await page.getByLabel(SEARCH).filter({ visible: true }).fill('PENA');
  await expect(button(page, /^Panadería Peña/)).toBeVisible();
});

test("an edit shows a colleague's change and keeps it, and asks before it is dropped", async ({
  page,
  portal,
  debtor,
}) => {
  const { id } = debtor.customer;
  await openStaff(page, portal.owner, `/customers/${id}`);
  await expectRow(page, 'Due day', '28');
  await portal.owner.patch(`/customers/${id}`, { dueDay: 12, serviceStatus: 'suspended' });
  await press(page, 'Edit details');
  await expect(field(page, 'Due day')).toHaveValue('12');
  await fill(page, { Name: 'Corner Bakery' });
  await portal.owner.patch(`/customers/${id}`, { phone: '555 0199' });
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await expect(field(page, 'Phone')).toHaveValue('555 0199');
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Corner Bakery' })).toBeVisible();
  await expectRow(page, 'Phone', '555 0199');
});

test('the record takes details, notes and a price from today, and the log shows them', async ({
  page,
  portal,
}) => {
  const branch = await portal.addBranch({ monthlyPrice: 3100 });
  const { id } = await portal.addNewCustomer(branch, { dueDay: 10 });
  await portal.addNewCustomer(branch, { name: 'Hill School', routerUser: 'school' });
  await portal.setClock('2027-01-20T15:00:00Z');
  await portal.runJobs();
  await openStaff(page, portal.owner, `/customers/${id}`);
  await press(page, 'Edit details');
  await expect(page.getByLabel('First due date')).toHaveCount(0);
  await fill(page, {
    'Own price (USD)': '62',
    Address: 'Calle 5 #12-34',
    'Router username': 'School',
  });
  await page.getByRole('checkbox', { name: /^Apply the new price from today/ }).click();
  await expectRow(page, 'Old price, Jan 20 – Feb 9', '-$21.00');
  await expectRow(page, 'More to pay', '$21.00');
  await expectAccessible(page);
  await press(page, 'Save');
  await expectError(page, 'Router username', /Another customer already has/);
  await fill(page, { 'Router username': 'sample' });
  await press(page, 'Save');
  await expectRow(page, 'Balance', '$52.00');
  await expectRow(page, 'Own price', '$62.00');

  await press(page, 'Add note');
  await fill(dialog(page), { Note: 'Has a dog' });
  await press(dialog(page), 'Save');
  await expect(button(page, 'Remove note')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/staff/audit');
  await expect(shown(page, 'Created a customer: Hill School')).toBeVisible();
  await fill(page, { Customer: 'calle 5' });
  await press(page, /^Sample Customer/);
  await expect(shown(page, 'Created a customer: Hill School')).toHaveCount(0);
  await expectRow(page, 'Note', 'Has a dog');
  await expectAccessible(page);
  await fill(page, { Day: '2027-01-02' });
  await expect(shown(page, 'No entry matches')).toBeVisible();
});

test('reconnecting shows its charge first', async ({ page, portal }) => {
  const { id } = await portal.addNewCustomer(await portal.addBranch());
  await portal.owner.patch(`/customers/${id}`, { serviceStatus: 'cut_off', statusCause: 'unpaid' });
  await portal.setClock('2027-02-14T15:00:00Z');
  await openStaff(page, portal.owner);
  await button(page, /^To reconnect 1/).click();
  await button(page, /^Sample Customer/).click();
  await press(page, 'Change status');
  await page.getByRole('radio', { name: /^Active/ }).click();
  await expect(shown(page, /^Reconnecting bills \$11\.29 now/)).toBeVisible();
  await expectRow(page, 'Feb 14 – Feb 27, 2027', '$11.29');
  await expectAccessible(page);
  await press(dialog(page), 'Change status');
  await expectRow(page, 'Balance', '$11.29');
  expect((await portal.owner.read(`/customers/${id}`)).serviceStatus).toBe('active');
});

test.describe('at a desk', () => {
  test.use(DESK);

  test('a PIN is reset beside the list, survives a stray click, and can be shared', async ({
    page,
    portal,
    debtor,
    context,
  }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await openStaff(page, portal.owner, '/customers');
    await button(page, /^Sample Customer/).click();
    await expect(button(page, /^Sample Customer/)).toHaveAttribute('aria-current', 'page');
    await expect(button(page, /^Extra charge/)).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Reset PIN');
    await press(dialog(page), 'Reset PIN');
    const pin = await page.getByTestId('one-time-pin').innerText();
    await page.mouse.click(5, 5);
    await page.keyboard.press('Escape');
    await press(dialog(page), 'Share message');
    await expect(button(page, 'Message copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
      new RegExp(`one-time PIN is ${pin}.*/sign-in\\?code=${debtor.customer.code}$`),
    );
    await press(page, 'Done');
    await expect(shown(page, 'Has not replaced the one-time PIN yet.')).toBeVisible();
    expect((await debtor.customer.api.get('/home')).status).toBe(401);
    const { code } = debtor.customer;
    expect((await portal.stranger.post('/auth/customer', { code, pin })).status).toBe(200);
  });
});
