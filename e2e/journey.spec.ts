import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button } from './support/home';
import {
  approveAndWatch,
  downloadPdf,
  fillTransfer,
  heading,
  openCheckout,
  shown,
  submitTransfer,
} from './support/paying';
import { approveButton, expectOpen } from './support/review';
import { enterCodeAndPin } from './support/sign-in';
import { DESK, fill, pick, press } from './support/staff';

test.use({ portalOptions: { setUp: false, now: null } });

async function saveAndReturn(desk: Page) {
  await press(desk, 'Save');
  await expect(shown(desk, 'Choose one from the list')).toBeVisible();
  await press(desk, 'Back');
}

async function issueCharge(desk: Page, description: string, amount: string) {
  await press(desk, 'Issue invoice');
  await desk.getByRole('radio', { name: /^Extra charge/ }).click();
  await fill(desk, { Description: description, 'Amount (USD)': amount });
  await press(desk, 'Issue invoice');
  await expect(button(desk, new RegExp(`^${description}`))).toBeVisible();
}

// Nothing here goes through the API: the owner is at a desk and the customer on a phone.
test('from an empty sandbox to two paid invoices, on the screens alone', async ({
  page: phone,
  browser,
  portal,
}) => {
  test.slow();
  const desk = await browser.newPage({ ...DESK, baseURL: portal.url });

  await test.step('the owner sets up, and creates a branch and a plan', async () => {
    await desk.goto(`/setup#token=${portal.setupToken}`);
    await fill(desk, {
      'Provider name': 'Hill Wireless',
      'Your name': 'Sample Owner',
      Username: 'owner',
      Password: 'a longer password',
    });
    await press(desk, 'Create owner account');
    await button(desk, /^Create a branch/).click();
    await fill(desk, { Name: 'North' });
    await pick(desk, 'Currency', /^USD/, 'usd');
    await pick(desk, 'Time zone', /Bogota/, 'bogota');
    await desk.getByRole('switch', { name: /card/i }).click();
    await saveAndReturn(desk);
    await button(desk, /^Create a plan/).click();
    await fill(desk, { Name: 'Fibre 100', 'Speed (Mbps)': '100', 'Monthly price (USD)': '25' });
    await saveAndReturn(desk);
  });

  const { code, pin, address } = await test.step('then a customer and an invoice', async () => {
    await button(desk, /^Add your first customer/).click();
    // A due day that is weeks away keeps the monthly invoice out of the balance, on any date.
    const dueDay = Math.min(28, new Date(Date.now() + 18 * 86_400_000).getUTCDate());
    await fill(desk, { Name: 'Corner Bakery', 'Due day': String(dueDay) });
    await pick(desk, 'Plan', 'Fibre 100');
    await press(desk, 'Create customer');
    const signIn = {
      code: await desk.getByTestId('customer-code').innerText(),
      pin: await desk.getByTestId('one-time-pin').innerText(),
    };
    await press(desk, 'Done');
    await issueCharge(desk, 'Installation', '40');
    return { ...signIn, address: desk.url() };
  });

  await test.step('the customer replaces the one-time PIN and records a transfer', async () => {
    await phone.goto('/');
    await button(phone, "I'm a customer").click();
    await enterCodeAndPin(phone, code, pin);
    await fill(phone, { 'New PIN': '0042', 'Repeat the new PIN': '0042' });
    await press(phone, 'Save PIN');
    await expect(phone.getByTestId('balance')).toHaveText('$40.00');
    await button(phone, 'Record transfer').click();
    await fillTransfer(phone);
    await submitTransfer(phone);
  });

  await test.step('the owner approves it, and the open page turns into a receipt', async () => {
    await desk.getByRole('tab', { name: /^Review/ }).click();
    await expectOpen(desk, 'Corner Bakery');
    await approveButton(desk).click();
    await expect(heading(phone, 'Payment approved')).toBeVisible({ timeout: 30_000 });
    await expect(shown(phone, '$40.00 paid')).toBeVisible();
    expect(await downloadPdf(phone, 'Download receipt')).toMatch(/^receipt-/);
  });

  await test.step('the customer pays another invoice by card', async () => {
    await desk.goto(address);
    await issueCharge(desk, 'Router', '60');
    await press(phone, 'Back');
    await expect(phone.getByTestId('balance')).toHaveText('$60.00');
    await openCheckout(phone);
    await approveAndWatch(phone, portal);
    await expect(phone.getByRole('listitem')).toHaveText([/Started/, /Approved/, /Receipt issued/]);

    await press(phone, 'Back');
    await phone.getByRole('tab', { name: 'Invoices' }).click();
    await expect(button(phone, /^(Router|Installation)/)).toHaveText([/Paid/, /Paid/]);
  });
  await desk.close();
});
