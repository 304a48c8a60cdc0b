import type { Browser } from '@playwright/test';
import type { TestPortal } from '../apps/server/test/support/portal';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { button, openHome } from './support/home';
import { heading, shown } from './support/paying';
import { approveButton, expectOpen } from './support/review';
import { DESK, dialog, expectError, fill, openStaff, press } from './support/staff';
import { installTray } from './support/tray';

/** A branch administrator's own browser, open on the customer's transfer. */
async function openReview(browser: Browser, portal: TestPortal, { branch, customer }: any) {
  const desk = await browser.newPage({ ...DESK, baseURL: portal.url });
  await openStaff(desk, (await portal.addAdmin([branch])).api, '/review');
  await expectOpen(desk, customer.name);
  return desk;
}

test('Acceptance check 5: an approval pays the invoice, makes a receipt and tells the customer', async ({
  page,
  browser,
  portal,
  debtor,
}) => {
  const { customer, invoice } = debtor;
  const { id } = await portal.addTransfer(customer);
  const notices = await installTray(page, 'granted');
  await openHome(page, customer);

  const desk = await openReview(browser, portal, debtor);
  await approveButton(desk).click();
  await expect(shown(desk, 'Nothing to review')).toBeVisible();
  await desk.close();

  await button(page, /^Refresh/).click();
  await expect(page.getByTestId('balance')).toHaveText('$0.00');
  await expect.poll(notices).toContainEqual(expect.stringMatching(/approved/i));
  await page.getByRole('tab', { name: /Inbox/ }).click();
  await button(page, /approved/i).click();
  await expect(page).toHaveURL(`/payments/${id}`);
  await expect(heading(page, 'Payment approved')).toBeVisible();
  await expect(shown(page, /^([2-9A-HJ-NP-Z]{4}-){2}[2-9A-HJ-NP-Z]{4}$/)).toBeVisible();
  await expect(button(page, 'Enlarge the receipt photo')).toBeVisible();
  await expectAccessible(page);

  await button(page, `Invoice ${invoice.number}`).click();
  await expect(shown(page, /^Paid$/)).toBeVisible();
});

test('Acceptance check 6: a rejection needs a reason, and the customer reads it', async ({
  page,
  browser,
  portal,
  debtor,
}) => {
  const { customer } = debtor;
  const { id } = await portal.addTransfer(customer);
  const status = async () => (await customer.api.read(`/payments/${id}`)).status;

  const desk = await openReview(browser, portal, debtor);
  await press(desk, /^Reject/);
  await press(dialog(desk), 'Reject');
  await expectError(desk, 'Another reason', 'Give a reason.');
  expect(await status()).toBe('pending');
  await fill(desk, { 'Another reason': 'Sent to a closed account' });
  await press(dialog(desk), 'Reject');
  await expect(shown(desk, 'Nothing to review')).toBeVisible();
  await desk.close();
  expect(await status()).toBe('rejected');

  await openHome(page, customer);
  await button(page, /transfer was rejected/).click();
  await expect(heading(page, 'Transfer rejected')).toBeVisible();
  await expect(shown(page, 'Reason: Sent to a closed account')).toBeVisible();
  await expectAccessible(page);
});
