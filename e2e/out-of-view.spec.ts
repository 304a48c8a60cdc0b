import type { Page } from '@playwright/test';
import { ok } from '../apps/server/test/support/portal';
import { expect, test } from './support/fixtures';
import { button } from './support/home';
import { DESK, dialog, expectRow, fill, openStaff, press, shown } from './support/staff';

test.use(DESK);

const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();

test('a change on one tab is there on the others, and a costly list is read only in view', async ({
  page,
  portal,
}) => {
  const branch = await portal.addBranch();
  for (const name of ['Rosa Diaz', 'Hill School', 'River Clinic'])
    await portal.addInvoice(await portal.addNewCustomer(branch, { name }), {
      dueDate: '2026-12-27',
    });
  let worklists = 0;
  page.on('request', request => (worklists += Number(request.url().includes('/api/worklist'))));
  await openStaff(page, portal.owner);
  await expect(button(page, /Overdue/)).toContainText('3');
  await openTab(page, 'Service');
  await page.getByRole('checkbox', { name: /Hill School/ }).click();
  await expect(button(page, 'Suspend 2')).toBeEnabled();

  await openTab(page, 'Customers');
  await button(page, /^Rosa Diaz/).click();
  await page.getByRole('tab', { name: 'Credits' }).click();
  await press(page, 'Give credit');
  await fill(page, { 'Amount (USD)': '25', Reason: 'Goodwill' });
  const before = worklists;
  await press(dialog(page), 'Give credit');
  await expect(shown(page, 'Credit · $25.00')).toBeVisible();
  expect(worklists).toBe(before);

  await openTab(page, 'Dashboard');
  await expect(button(page, /Overdue/)).toContainText('2');
  // Until the list has been read again, nobody can be suspended from the old one.
  const held = page.waitForRequest('**/api/worklist*');
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  await page.route('**/api/worklist*', route => released.then(() => route.fallback()));
  await openTab(page, 'Service');
  await held;
  await expect(button(page, 'Suspend 2')).toBeDisabled();
  release();
  await expect(button(page, 'Suspend 1')).toBeEnabled();
});

test('Enter on the sole match of a search opens its payment with no second search', async ({
  page,
  portal,
  debtor,
}) => {
  await portal.addNewCustomer(debtor.branch, { name: 'Rosa Diaz' });
  await openStaff(page, portal.owner, '/customers');
  await expect(button(page, /^Rosa Diaz/)).toBeVisible();
  await page.getByRole('textbox').or(page.getByRole('searchbox')).first().fill('sample');
  await expect(button(page, /^Rosa Diaz/)).toBeHidden();
  await page.route('**/api/customers?*limit=6*', route => route.abort());
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Cash handed over')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Recorded for Sample Customer')).toBeVisible();
  await expect(page.getByLabel('Next customer')).toBeFocused();
});

test('an edit shows from its own reply, and then what a colleague has changed since', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  const path = `/customers/${customer.id}`;
  await openStaff(page, portal.owner, path);
  await press(page, 'Edit details');
  await fill(page, { Address: 'Hill Road 4' });
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  let saved = false;
  await page.route(`**/api${path}`, async route => {
    if (route.request().method() === 'GET') {
      if (saved) await released;
      return route.fallback();
    }
    const response = await route.fetch();
    ok(await portal.owner.patch(path, { phone: '555 0199' }));
    saved = true;
    await route.fulfill({ response });
  });
  await press(page, 'Save');
  await expectRow(page, 'Address', 'Hill Road 4');
  release();
  await expectRow(page, 'Phone', '555 0199');
});
