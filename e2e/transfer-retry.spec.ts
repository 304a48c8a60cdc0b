import type { Page, Route } from '@playwright/test';
import { PIN } from '../apps/server/test/support/seeding';
import { ok, type TestPortal } from '../apps/server/test/support/portal';
import { expectAccessible } from './support/axe';
import { test } from './support/bad-line';
import { expect } from './support/fixtures';
import { button } from './support/home';
import {
  choosePhoto,
  fillTransfer,
  heading,
  openAs,
  paymentsOf,
  submitTransfer,
} from './support/paying';
import { plainReceipt } from './support/receipts';
import { enterCodeAndPin } from './support/sign-in';

const reference = (page: Page) => page.getByRole('textbox', { name: 'Bank reference' });

async function expectFormKept(page: Page) {
  await expect(reference(page)).toHaveValue('TRX-804211');
  await expect(button(page, 'Enlarge the receipt photo')).toBeVisible();
}

async function submitAndBeCut(page: Page) {
  await button(page, /^Submit/).click();
  await expect(page.getByRole('alert')).toHaveText("You're offline. Try again.");
  await expectFormKept(page);
}

test.beforeEach(async ({ page, debtor }) => {
  await openAs(page, debtor.customer, '/transfer');
  const uploaded = page.waitForResponse('**/api/proofs');
  await fillTransfer(page);
  await uploaded;
});

for (const [cut, when, made] of [
  ['upload', 'during the upload', 0],
  ['reply', 'just after the server commits', 1],
] as const) {
  test(`a connection cut ${when} ends in one payment`, async ({
    page,
    line,
    debtor: { customer },
  }) => {
    line.cut = cut;
    await submitAndBeCut(page);
    expect(await paymentsOf(customer)).toHaveLength(made);
    line.cut = null;
    const id = await submitTransfer(page);
    expect(await paymentsOf(customer)).toMatchObject([{ id }]);
  });
}

test('a double tap during a slow upload shows its progress, and sends everything once', async ({
  page,
  context,
  line,
  debtor,
}) => {
  const slow = { offline: false, latency: 0, downloadThroughput: -1, uploadThroughput: 30_000 };
  await (await context.newCDPSession(page)).send('Network.emulateNetworkConditions', slow);
  line.sizes.length = 0;
  await choosePhoto(page, await plainReceipt());
  await expect(page.getByText(/^Sending/)).toBeVisible();
  await button(page, /^Submit/).dblclick();
  await expect(page.getByRole('progressbar', { name: 'Upload' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]\d?$/,
  );
  await expect(heading(page, 'Transfer under review')).toBeVisible();
  expect(line.sizes.map(size => size > 10_000)).toEqual([true, false]);
  expect(await paymentsOf(debtor.customer)).toHaveLength(1);
});

test('an edit after a cut upload is recorded, and no other payment is taken for it', async ({
  page,
  portal,
  line,
  debtor,
}) => {
  const other = await portal.addApprovedTransfer(debtor.customer, { amount: 500 });
  line.cut = 'upload';
  await submitAndBeCut(page);
  line.cut = null;
  await Promise.all([page.waitForResponse(/idempotencyKey=/), page.reload()]);
  await page.getByLabel('Amount').fill('20');
  await submitTransfer(page);
  expect(await paymentsOf(debtor.customer)).toMatchObject([{ amount: 2000 }, { id: other.id }]);
});

for (const [cut, message] of [
  [null, 'Your transfer was sent.'],
  ['upload', 'Your transfer was not confirmed.'],
] as const) {
  test(`a customer who leaves during the upload stays on Home and reads "${message}"`, async ({
    page,
    line,
  }) => {
    line.cut = cut;
    const held = new Promise<Route>(hold => void page.route('**/api/payments/transfer', hold));
    await button(page, /^Submit/).click();
    const upload = await held;
    await button(page, 'Back').click();
    await expect(page).toHaveURL('/home');
    await upload.continue();
    await expect(page.getByText(message)).toBeVisible();
    await expect(page).toHaveURL('/home');
  });
}

test.describe('after a lost reply', () => {
  test.beforeEach(async ({ page, line }) => {
    line.cut = 'reply';
    await submitAndBeCut(page);
    line.cut = null;
  });

  test('an edited form makes no second payment, and shows the first', async ({ page, debtor }) => {
    await page.getByLabel('Amount').fill('20');
    await button(page, /^Submit/).click();
    await expect(page.getByText(/^\$25.00 with reference TRX-804211 reached us/)).toBeVisible();
    await expectAccessible(page);
    await button(page, 'See the payment').click();
    await expect(page.getByTestId('payment-amount')).toHaveText('$25.00');
    expect(await paymentsOf(debtor.customer)).toMatchObject([{ amount: 2500 }]);

    await page.goto('/transfer');
    await expect(reference(page)).toHaveValue('');
  });

  test('a restart finds the payment, even once it is approved', async ({
    page,
    portal,
    debtor,
  }) => {
    const [{ id }] = await paymentsOf(debtor.customer);
    ok(await portal.owner.post(`/payments/${id}/approve`));
    await page.reload();
    await button(page, 'See the payment').click();
    await expect(heading(page, 'Payment approved')).toBeVisible();
  });

  test('a transfer that was rejected meanwhile says so, and why', async ({
    page,
    portal,
    debtor,
  }) => {
    const [{ id }] = await paymentsOf(debtor.customer);
    ok(await portal.owner.post(`/payments/${id}/reject`, { reason: 'Not on our statement' }));
    await page.reload();
    await expect(page.getByText('This transfer was rejected')).toBeVisible();
    await expect(page.getByText(/Reason: Not on our statement$/)).toBeVisible();
  });

  test('what was typed for a different transfer can still be sent', async ({ page, debtor }) => {
    await reference(page).fill('TRX-2');
    await button(page, /^Submit/).click();
    await button(page, 'Record another transfer').click();
    await button(page, /^Submit/).click();
    await button(page, 'Yes, send it').click();
    await expect(heading(page, 'Transfer under review')).toBeVisible();
    expect(await paymentsOf(debtor.customer)).toMatchObject([
      { bankReference: 'TRX-2' },
      { bankReference: 'TRX-804211' },
    ]);
  });
});

test('the pay-twice warning outlasts a failed attempt', async ({ page, portal, line, debtor }) => {
  line.cut = 'upload';
  await submitAndBeCut(page);
  line.cut = null;
  await portal.addTransfer(debtor.customer);
  await page.reload();
  await expect(page.getByText(/^Your \$25.00 transfer is still being reviewed/)).toBeVisible();
  await button(page, /^Submit/).click();
  await expect(button(page, 'Yes, send it')).toBeVisible();
  expect(await paymentsOf(debtor.customer)).toHaveLength(1);
});

test('the draft survives a reload, photo and all', async ({ page, debtor }) => {
  await page.getByLabel('Amount').fill('20,5');
  await page.getByLabel('Transfer date').fill('2027-01-04');
  await page.reload();
  await expect(page.getByText('We kept what you entered last time.')).toBeVisible();
  await expectFormKept(page);
  await submitTransfer(page);
  expect(await paymentsOf(debtor.customer)).toMatchObject([
    { amount: 2050, transferDate: '2027-01-04' },
  ]);
});

test('the draft survives a sign-in that ended', async ({ page, debtor: { customer } }) => {
  ok(await customer.api.post('/auth/sign-out'));
  await button(page, /^Submit/).click();
  await button(page, "I'm a customer").click();
  await enterCodeAndPin(page, customer.code, PIN);
  await expect(page).toHaveURL(/\/(home|transfer)$/);
  await page.goto('/transfer');
  await expectFormKept(page);
  await submitTransfer(page);
});

test('leaving keeps the draft, and discarding it asks first', async ({ page }) => {
  await button(page, 'Back').click();
  await button(page, 'Record transfer').click();
  await button(page, 'Discard this draft').click();
  await button(page, 'Keep editing').click();
  await expectFormKept(page);

  await button(page, 'Discard this draft').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(reference(page)).toHaveValue('');
  await page.reload();
  await expect(button(page, 'Choose photo')).toBeVisible();
});

const expireUploads = (portal: TestPortal) =>
  expect
    .poll(() => portal.ctx.db.deleteFrom('held_photos').returning('id').execute())
    .toHaveLength(1);

test('a photo that the server no longer holds is sent again', async ({ page, portal }) => {
  await expireUploads(portal);
  await submitTransfer(page);
});

test('a photo that the browser has thrown away too is asked for again', async ({
  page,
  portal,
  debtor,
}) => {
  await expireUploads(portal);
  await page.evaluate(
    () => new Promise(done => (indexedDB.deleteDatabase('draft-photos').onsuccess = done)),
  );
  await button(page, /^Submit/).click();
  await expect(page.getByRole('alert')).toHaveText(/no longer on this device/);
  expect(await paymentsOf(debtor.customer)).toEqual([]);
  await fillTransfer(page);
  await submitTransfer(page);
});
