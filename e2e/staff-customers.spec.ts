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

const SEARCH = 'Search by code or name';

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

test("an edit keeps a colleague's change, and asks before it is dropped", async ({
  page,
  portal,
  debtor,
}) => {
  const { id } = debtor.customer;
  await openStaff(page, portal.owner, `/customers/${id}`);
  await press(page, 'Edit details');
  await fill(page, { Name: 'Corner Bakery' });
  await portal.owner.patch(`/customers/${id}`, { phone: '555 0199' });
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Corner Bakery' })).toBeVisible();
  await expectRow(page, 'Phone', '555 0199');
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

  test('a PIN is reset beside the list', async ({ page, portal, debtor }) => {
    await openStaff(page, portal.owner, '/customers');
    await button(page, /^Sample Customer/).click();
    await expect(button(page, /^Sample Customer/)).toHaveAttribute('aria-current', 'page');
    await expect(button(page, /^Extra charge/)).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Reset PIN');
    await press(dialog(page), 'Reset PIN');
    const pin = await page.getByTestId('one-time-pin').innerText();
    await press(page, 'Done');
    await expect(shown(page, 'Has not replaced the one-time PIN yet.')).toBeVisible();
    expect((await debtor.customer.api.get('/home')).status).toBe(401);
    const { code } = debtor.customer;
    expect((await portal.stranger.post('/auth/customer', { code, pin })).status).toBe(200);
  });
});
