import { readFileSync } from 'node:fs';
import { ok } from '../apps/server/test/support/portal';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { button, live, openHome } from './support/home';
import { homeStates } from './support/home-states';

test('Acceptance check 3: Home shows the status, the countdown and the balance', async ({
  page,
  debtor,
}) => {
  await openHome(page, debtor.customer);
  for (const text of ['Active', 'Fibre 100 · 100 Mbps', 'Due in 2 days', 'Jan 8, 2027'])
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  await expect(page.getByTestId('balance')).toHaveText('$25.00');
  await expect(button(page, 'Pay now')).toBeVisible();
  await expect(page.getByText('No payments yet')).toBeVisible();
});

test('Acceptance check 8: a branch without cards offers no Pay now', async ({ page, portal }) => {
  const customer = await portal.addCustomer(await portal.addBranch({ cardEnabled: false }));
  await portal.addInvoice(customer);
  await openHome(page, customer);
  await expect(button(page, 'Record transfer')).toBeVisible();
  await expect(button(page, 'Pay now')).toHaveCount(0);
});

test.describe('on a 360 × 640 screen', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  for (const [name, { arrange, shows, buttons: labels }] of Object.entries(homeStates)) {
    test(`${name}: all of it fits, online and offline`, async ({ page, context, portal }) => {
      const customer = await portal.addCustomer(await portal.addBranch());
      await arrange(portal, customer);
      await openHome(page, customer);
      const buttons = button(
        page,
        /^(Pay now|Pay ahead.*|Record transfer|Continue|Cancel payment)$/,
      );
      await expect(buttons).toHaveText(labels);
      const facts = shows.map(text => page.getByText(text, { exact: true }).first());
      const expectAllInView = async () => {
        for (const part of [...facts, ...(await buttons.all())])
          await expect(part).toBeInViewport({ ratio: 1 });
      };
      await page.evaluate(() => document.fonts.ready);
      await expectAllInView();
      await expectAccessible(page);

      await context.setOffline(true);
      await button(page, /^Refresh/).click();
      await expect(page.getByText(/^Offline\./)).toBeInViewport();
      await expectAllInView();
    });
  }
});

test('a status change and an approval appear within 30 seconds, untouched', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  const transfer = await portal.addTransfer(customer);
  await page.clock.install();
  await openHome(page, customer);
  ok(await portal.owner.patch(`/customers/${customer.id}`, { serviceStatus: 'suspended' }));
  ok(await portal.owner.post(`/payments/${transfer.id}/approve`));
  await page.clock.fastForward(20_000);
  await expect(page.getByText('Suspended', { exact: true })).toBeVisible();
  await expect(page.getByTestId('balance')).toHaveText('$0.00');
});

test('Home leads to the outage, the bank details, a calendar file and all open invoices', async ({
  page,
  portal,
  debtor: { branch, customer },
}) => {
  for (let more = 0; more < 6; more++) await portal.addInvoice(customer);
  ok(await portal.owner.post('/outages', { branchId: branch.id, message: 'A fibre is cut.' }));
  await openHome(page, customer);
  const dialog = page.getByRole('dialog');
  await button(page, /A fibre is cut/).click();
  await expect(dialog).toContainText('Outage in your area');
  await expect(dialog.getByRole('button', { name: 'Call +1 555 0100' })).toBeVisible();
  await page.keyboard.press('Escape');
  await button(page, /^Bank details/).click();
  await expect(dialog).toContainText('0012 3456 78');
  await page.keyboard.press('Escape');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Add due dates/).click(),
  ]);
  expect(download.suggestedFilename()).toBe('due-dates.ics');
  expect(readFileSync(await download.path(), 'utf8')).toContain('DTSTART;VALUE=DATE:20270128');

  await button(page, '1 more in History').click();
  await expect(page.getByRole('tab', { name: 'Invoices', selected: true })).toBeVisible();
});

test.describe('with polling held', () => {
  test.use({ hasTouch: true });

  test('Home is read again by its button, by a pull and on a return to it', async ({
    page,
    portal,
    debtor: { customer },
  }) => {
    await page.addInitScript(() => {
      const schedule = window.setTimeout;
      Object.assign(window, {
        setTimeout: (run: () => void, ms = 0, ...args: []) =>
          ms > 10_000 ? 0 : schedule(run, ms, ...args),
      });
    });
    await openHome(page, customer);
    const balance = page.getByTestId('balance');

    await portal.addInvoice(customer);
    await button(page, /^Refresh/).click();
    await expect(balance).toHaveText('$50.00');

    await portal.addInvoice(customer);
    const touch = await page.context().newCDPSession(page);
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x: 200, y: 160 }],
    });
    for (const y of [200, 280, 360])
      await touch.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x: 200, y }],
      });
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect(balance).toHaveText('$75.00');

    await page.getByRole('tab', { name: 'History' }).click();
    await portal.addInvoice(customer);
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(balance).toHaveText('$100.00');

    await portal.addInvoice(customer);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(balance).toHaveText('$125.00');
  });
});

test.describe('on a Spanish device in Tokyo', () => {
  test.use({ locale: 'es-CO', timezoneId: 'Asia/Tokyo' });

  test("words and money follow the device, and days stay the branch's", async ({
    page,
    portal,
  }) => {
    const customer = await portal.addCustomer(await portal.addBranch({ currency: 'COP' }));
    await portal.addInvoice(customer, { amount: 8_500_000, dueDate: '2027-01-15' });
    await openHome(page, customer);
    await expect(live(page).getByTestId('balance')).toHaveText(/^\$\s85\.000,00$/);
    await expect(page.getByText('Vence en 9 días')).toBeVisible();
    await expect(page.getByText(/^15 (de )?ene/)).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  });
});

test('a payment has one address from any tab, and Back returns to that tab', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  const transfer = await portal.addTransfer(customer);
  await openHome(page, customer);
  await button(page, /is being reviewed/).click();
  await expect(page).toHaveURL(`/payments/${transfer.id}`);
  await page.goBack();
  await expect(page).toHaveURL('/home');
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await page.goto('/staff/no-such-page');
  await expect(page).toHaveURL('/home');
});

test("Home stays up when the pay sheet's code cannot be fetched", async ({ page, debtor }) => {
  await openHome(page, debtor.customer);
  await page.route('**/assets/pay-sheet-*', route => route.abort(), { times: 1 });
  await button(page, 'Pay now').click();
  await expect(button(page, /could not be loaded/)).toBeVisible();
  await expect(page.getByTestId('balance')).toHaveText('$25.00');
  await Promise.all([page.waitForEvent('load'), button(page, /could not be loaded/).click()]);
  await button(page, 'Pay now').click();
  await expect(button(page, 'Pay $25.00')).toBeVisible();
});
