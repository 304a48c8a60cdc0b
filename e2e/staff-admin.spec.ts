import { OWNER } from '../apps/server/test/support/portal';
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

test.describe('a live installation', () => {
  test.use({ portalOptions: { env: { PORTAL_MODE: 'live' } } });

  test('is led through its first branch and plan', async ({ page, portal }) => {
    await openStaff(page, portal.owner);
    await expect(button(page, /^Create a branch/)).toBeVisible();
    await expectAccessible(page);
    await button(page, /^Create a branch/).click();
    await expect(shown(page, /the server has no card processor/)).toBeVisible();
    await fill(page, { Bank: 'Sample Bank', 'Account number': '0012 3456 78' });
    await press(page, 'Save');
    await expectError(page, 'Name', 'Fill this in.');
    await expect(shown(page, 'Choose a currency.')).toBeVisible();
    await expectAccessible(page);
    await fill(page, { Name: 'South' });
    await pick(page, 'Currency', /^CLP/, 'chilean');
    await pick(page, 'Time zone', /Santiago/, 'santiago');
    await press(page, 'Save');

    await button(page, /^Create a plan/).click();
    await fill(page, { Name: 'Fibre 100', 'Speed (Mbps)': '1e2', 'Monthly price (CLP)': '15,5' });
    await press(page, 'Save');
    await expectError(page, 'Speed (Mbps)', 'Enter a whole number.');
    await expectError(page, 'Monthly price (CLP)', 'This currency has no decimals.');
    await expectAccessible(page);
    await fill(page, { 'Speed (Mbps)': '100', 'Monthly price (CLP)': '15.000' });
    await press(page, 'Save');
    await expect(button(page, /^Add your first customer/)).toBeVisible();
    expect((await portal.owner.read('/branches')).items).toMatchObject([
      { currency: 'CLP', timezone: 'America/Santiago', bankAccount: '0012 3456 78' },
    ]);
    expect((await portal.owner.read('/plans')).items).toMatchObject([{ monthlyPrice: 15000 }]);
  });
});

test.describe('at a desk', () => {
  test.use(DESK);

  test("a branch's refusals show at their fields, with the form kept", async ({
    page,
    portal,
    debtor,
  }) => {
    await portal.addBranch({ name: 'South' });
    await openStaff(page, portal.owner, `/branches/${debtor.branch.id}`);
    await fill(page, { 'Tax ID': '900-1' });
    await pick(page, 'Currency', /^EUR/, 'euro');
    await press(page, 'Save');
    await expect(shown(page, /^The currency cannot change once/)).toBeVisible();
    await pick(page, 'Currency', /^USD/, 'usd');
    await page.getByRole('switch', { name: /^Active/ }).click();
    await press(page, 'Save');
    await expect(shown(page, 'This branch still has customers who are not cut off.')).toBeVisible();
    await expectAccessible(page);

    await button(page, /^South/).click();
    await press(page, 'Keep editing');
    await expect(field(page, 'Tax ID')).toHaveValue('900-1');
    await button(page, /^South/).click();
    await press(page, 'Discard');
    await page.getByRole('switch', { name: /^Active/ }).click();
    await press(page, 'Save');
    await expect(button(page, /^South/)).toContainText('Deactivated');
  });

  test('a plan is edited and deactivated, and the audit log says so', async ({ page, portal }) => {
    await portal.addBranch();
    await openStaff(page, portal.owner, '/plans');
    await button(page, /^Fibre 100/).click();
    await fill(page, { 'Monthly price (USD)': '30' });
    await page.getByRole('switch', { name: /^Active/ }).click();
    await press(page, 'Save');
    await expect(button(page, /^Fibre 100/)).toContainText(/\$30\.00.*Deactivated/);

    await page.getByRole('tab', { name: 'More' }).click();
    await press(page, 'Audit log');
    const entry = page.getByRole('article').filter({ hasText: 'Edited a plan: Fibre 100' });
    await expect(entry).toContainText('Sample Owner');
    await expectRow(page, 'Monthly price', '$25.00 → $30.00');
    await expectRow(page, 'Active', 'Yes → No');
    await expectAccessible(page);
  });
});

test('a staff account is created, given a new password and deactivated', async ({
  page,
  portal,
}) => {
  await portal.addBranch();
  const signInWith = async (password: string) =>
    (await portal.stranger.post('/auth/staff', { username: 'north', password })).status;
  await openStaff(page, portal.owner, '/accounts');
  await press(page, 'New account');
  await fill(page, { 'Full name': 'Sample Admin', Username: 'owner', Password: 'short' });
  await press(page, 'Save');
  await expectError(page, 'Password', 'Use at least 8 characters.');
  await expect(shown(page, 'Choose at least one branch.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'North' }).click();
  await fill(page, { Password: 'first-password' });
  await press(page, 'Save');
  await expectError(page, 'Username', 'Someone already has this username.');
  await fill(page, { Username: 'north' });
  await press(page, 'Save');

  await button(page, /^Sample Admin north · North/).click();
  await press(page, 'Reset password');
  await fill(page, { 'New password': 'second-password' });
  await press(dialog(page), 'Reset password');
  await expect(shown(page, 'Password changed')).toBeVisible();
  expect(await signInWith('second-password')).toBe(200);
  await page.getByRole('switch', { name: /^Active/ }).click();
  await press(page, 'Save');
  await expect(button(page, /^Sample Admin/)).toContainText('Deactivated');
  expect(await signInWith('second-password')).toBe(401);

  await button(page, /^Sample Owner/).click();
  await page.getByRole('switch', { name: /^Active/ }).click();
  await press(page, 'Save');
  await expect(shown(page, 'The last owner cannot be deactivated or demoted.')).toBeVisible();
  await page.getByRole('switch', { name: /^Active/ }).click();
  await fill(page, { 'Full name': 'Head Office' });
  await press(page, 'Save');
  await expect(button(page, /^Head Office/)).toBeVisible();
  await press(page, 'Back');
  await expect(shown(page, 'Head Office · Owner')).toBeVisible();
});

test("an owner changes their password and the provider's details", async ({ page, portal }) => {
  await openStaff(page, portal.owner, '/more');
  await press(page, 'Change password');
  const next = { 'New password': 'a-new-password', 'Repeat the new password': 'a-new-password' };
  await fill(page, { 'Current password': 'not-the-password', ...next });
  await press(page, 'Change password');
  await expectError(page, 'Current password', 'That is not your current password.');
  await expectAccessible(page);
  await fill(page, { 'Current password': OWNER.password });
  await press(page, 'Change password');

  await press(page, 'Provider');
  await fill(page, { 'Provider name': 'Valley Net', 'Public address': 'pay.example.com/x' });
  await press(page, 'Save');
  await expectError(page, 'Public address', /^Enter an address with no path/);
  await fill(page, { 'Public address': 'https://pay.example.com' });
  await press(page, 'Save');
  await expect(page).toHaveTitle('More · Valley Net');
  const credentials = { ...OWNER, password: 'a-new-password' };
  expect((await portal.stranger.post('/auth/staff', credentials)).status).toBe(200);
});

test("a branch admin's menu leaves out what is for owners", async ({ page, portal }) => {
  await openStaff(page, (await portal.addAdmin([await portal.addBranch()])).api, '/audit');
  await expect(page.getByRole('heading', { name: 'Owners only' })).toBeVisible();
  await press(page, 'Back');
  await expect(button(page, 'Plans')).toBeVisible();
  await expect(button(page, /^(Branches|Staff|Provider|Audit log)$/)).toHaveCount(0);
  await expectAccessible(page);
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(button(page, 'Planes')).toBeVisible();
  await press(page, 'Cerrar sesión');
  await press(dialog(page), 'Cerrar sesión');
  await expect(page).toHaveURL('/');
});
