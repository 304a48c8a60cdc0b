import { OWNER, ok } from '../apps/server/test/support/portal';
import { PIN } from '../apps/server/test/support/seeding';
import { expect, test } from './support/fixtures';
import { button, live, openHome, stored, workerInControl } from './support/home';
import { OFFLINE } from './support/lost-reply';
import { enterCodeAndPin, enterStaffPassword } from './support/sign-in';
import { expectDownload, expectRow, press, shown } from './support/staff';

const HOUR = 3_600_000;

test("staff's reads last as long as the tab and the sign-in", async ({ page, context, debtor }) => {
  const inTab = () => page.evaluate(() => JSON.stringify({ ...sessionStorage }));
  await page.clock.install();
  await page.goto('/staff/sign-in');
  await enterStaffPassword(page, OWNER.username, OWNER.password);
  await page.getByRole('tab', { name: 'Customers' }).click();
  await expect.poll(inTab).toContain(debtor.customer.code);
  expect(await stored(page)).not.toContain(debtor.customer.code);

  await context.setOffline(true);
  await page.clock.fastForward(12 * HOUR);
  await expect(shown(page, /^Your sign-in has ended/)).toBeVisible();
  expect((await inTab()) + (await stored(page))).not.toMatch(/Sample (Customer|Owner)/);
});

test("an ended sign-in's address is kept for that customer only", async ({
  page,
  portal,
  debtor: { branch, customer, invoice },
}) => {
  const next = await portal.addCustomer(branch, { name: 'Corner Bakery' });
  const address = `/invoices/${invoice.id}`;
  await page.clock.install();
  await page.goto(address);
  await expect(button(page, "I'm a customer")).toBeVisible();
  await page.reload();
  for (const [who, lands] of [
    [customer, address],
    [customer, address],
    [next, '/home'],
  ]) {
    await press(page, "I'm a customer");
    await enterCodeAndPin(page, who.code, PIN);
    await expect(page).toHaveURL(lands);
    await page.clock.fastForward(15 * 24 * HOUR);
    await page.clock.fastForward(15 * 24 * HOUR);
  }
});

test.describe('with the app cached', () => {
  test.use({ serviceWorkers: 'allow' });

  test('History and the latest receipt open offline, until the sign-in ends', async ({
    page,
    context,
    portal,
    debtor: { customer, invoice },
  }) => {
    const { receipt } = await portal.addApprovedTransfer(customer, { amount: 1950 });
    await page.clock.install();
    await page.goto('/sign-in');
    await enterCodeAndPin(page, customer.code, PIN);
    await expect.poll(() => stored(page)).toContain('savedReceipts');
    await workerInControl(page);
    await context.setOffline(true);

    await page.goto('/history?status=rejected');
    await expect(shown(page, /^Offline\. Last updated/)).toBeVisible();
    await expect(button(page, /\$19\.50/)).toBeHidden();
    await page.goto('/history?status=approved');
    await expect(button(page, /\$19\.50/)).toBeVisible();
    const name = `receipt-${receipt.number}.pdf`;
    const download = await button(page, /^Download.*receipt/).getAttribute('aria-label');
    await expectDownload(page, download!, name);
    await page.getByRole('tab', { name: 'Invoices' }).click();
    await expect(button(page, /\$5\.50 left/)).toBeVisible();
    await expectRow(page, 'Balance owed', '$5.50');

    // A change that only Home was open to see.
    await context.setOffline(false);
    await page.goto(`/receipts/${receipt.id}`);
    const preview = page.getByRole('img', { name: /^Receipt / }).locator('canvas');
    await expect(preview).toBeVisible();
    await page.goto('/home');
    await expect(live(page).getByTestId('balance')).toHaveText('$5.50');
    ok(await portal.owner.post(`/invoices/${invoice.id}/void`, { reason: 'Issued twice' }));
    await button(page, /^Refresh/).click();
    await expect.poll(() => stored(page)).toMatch(/historyCopy.*Issued twice/);
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
    await context.setOffline(true);
    await page.goto('/history?tab=invoices');
    await expect(button(page, /Void$/)).toBeVisible();
    await expect(button(page, /\$5\.50 left/)).toBeHidden();
    await page.goto(`/receipts/${receipt.id}`);
    await expect(preview).toBeVisible();

    await page.clock.setSystemTime(Date.now() + 31 * 24 * HOUR);
    await page.goto('/home');
    await expect(shown(page, /^Your sign-in has ended/)).toBeVisible();
    await expect.poll(() => stored(page)).not.toMatch(/Sample Customer|savedReceipts/);
  });
});

test('a download is the newest receipt, and never a page in disguise', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  const { id, receipt } = await portal.addApprovedTransfer(customer);
  async function replace(receiptId: string) {
    const why = { reason: 'Wrong name', reversePayment: false };
    ok(await portal.owner.post(`/receipts/${receiptId}/void`, why));
    return (await portal.owner.read(`/payments/${id}`)).receipt;
  }
  await openHome(page, customer);
  await page.goto(`/receipts/${receipt.id}`);
  await expect(page.locator('canvas')).toBeVisible();
  const second = await replace(receipt.id);
  await expectDownload(page, 'Download receipt', `receipt-${second.number}.pdf`);
  await expect(shown(page, /^This receipt was voided/)).toBeVisible();

  await page.goto('/history');
  const download = await button(page, /^Download.*receipt/).getAttribute('aria-label');
  const third = await replace(second.id);
  await expectDownload(page, download!, `receipt-${third.number}.pdf`);

  await page.route('**/pdf', route => route.fulfill({ contentType: 'text/html', body: 'Log in' }));
  await page.getByRole('tab', { name: 'Invoices' }).click();
  await button(page, /^Download invoice/).click();
  await expect(shown(page, OFFLINE)).toBeVisible();
});

test('a read that found no network tries again by itself', async ({ page, debtor }) => {
  await page.clock.install();
  await openHome(page, debtor.customer);
  await page.route('**/api/**', route => route.fulfill({ contentType: 'text/html', body: 'Hi' }));
  await page.goto(`/invoices/${debtor.invoice.id}`);
  await expect(shown(page, 'No connection')).toBeVisible();
  await page.unroute('**/api/**');
  await page.clock.fastForward(15_000);
  await expect(page.getByRole('heading', { name: debtor.invoice.number })).toBeVisible();
});
