import type { Page } from '@playwright/test';
import { record } from '../apps/server/test/counter/support';
import { receipt } from '../apps/server/test/proofs/pictures';
import { ok } from '../apps/server/test/support/client';
import { readPdf } from '../apps/server/test/support/read-pdf';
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
  press,
  shown,
} from './support/staff';

/** Runs `start`, and gives the pages that the browser would print. */
async function printed(page: Page, start: () => Promise<void>) {
  await page.evaluate(() => {
    document.body.dataset.printed = '';
    window.print = () => void (document.body.dataset.printed = 'yes');
  });
  await start();
  await expect(page.locator('body')).toHaveAttribute('data-printed', 'yes');
  const pdf = await page.pdf({ preferCSSPageSize: true });
  const points = Number(/MediaBox \[0 0 ([\d.]+)/.exec(pdf.toString('latin1'))?.[1]);
  return { widthMm: Math.round((points * 25.4) / 72), pages: (await readPdf(pdf)).pages.length };
}

test.describe('at a desk', () => {
  test.use(DESK);

  test('three presses of Enter go from a name to a printed receipt, and on to the next', async ({
    page,
    portal,
    debtor,
  }) => {
    for (const name of ['Rosa Diaz', 'Rosa Vega'])
      await portal.addInvoice(await portal.addNewCustomer(debtor.branch, { name }));
    const cashier = await portal.addAdmin([debtor.branch]);
    await openStaff(page, cashier.api, '/customers');
    await page.getByRole('textbox').or(page.getByRole('searchbox')).first().fill('sample cus');
    await page.keyboard.down('Enter');
    await expect(field(page, 'Cash handed over')).toBeFocused();
    await expect(field(page, 'Amount (USD)')).toHaveValue('25.00');
    // The key is still held, which must not record anything.
    await page.keyboard.down('Enter');
    await page.keyboard.up('Enter');
    await page.keyboard.type('40');
    await expectRow(page, 'Change', '$15.00');
    await expectAccessible(page);
    await page.keyboard.press('Enter');
    await expect(shown(page, 'Change: $15.00')).toBeVisible();
    const next = page.getByLabel('Next customer');
    await expect(next).toBeFocused();
    const enter = () => page.keyboard.press('Enter');
    expect(await printed(page, enter)).toEqual({ widthMm: 210, pages: 1 });
    expect(await printed(page, () => press(page, 'Print 80 mm'))).toEqual({
      widthMm: 80,
      pages: 1,
    });
    await expectAccessible(page);

    // Two people share the name, so an early Enter chooses neither.
    await expect(next).toBeFocused();
    await page.keyboard.type('rosa');
    await enter();
    await expect(button(page, /^Rosa/)).toHaveCount(2);
    await page.keyboard.press('ArrowDown');
    await enter();
    await expect(page.getByRole('heading', { name: 'Rosa Vega' })).toBeVisible();

    // The reply is lost, and the second try is the same payment.
    await page.route('**/payments/record', async route => (await route.fetch(), route.abort()), {
      times: 1,
    });
    await enter();
    await expect(shown(page, /^Already paid today: \$25\.00/)).toBeVisible();
    await enter();
    await expect(shown(page, 'Recorded for Rosa Vega')).toBeVisible();
    await expect(shown(page, /on the roll/)).toBeVisible();
    expect((await portal.owner.read('/payments')).items).toHaveLength(2);

    await page.goto('/staff/report');
    await expect(page.getByRole('heading', { name: 'Taken by you' })).toBeVisible();
    await expect(button(page, /^Cash/).first()).toContainText('$50.00');
  });

  test('a transfer is split in review, and a part is moved and reversed', async ({
    page,
    portal,
    debtor,
  }) => {
    const mother = await portal.addNewCustomer(debtor.branch, { name: 'Rosa Diaz' });
    await portal.addNewCustomer(debtor.branch, { name: 'Hill School' });
    await portal.addInvoice(mother, { amount: 2000 });
    const { id } = await portal.addTransfer(debtor.customer, { amount: 4500 });
    await openStaff(page, portal.owner, '/review');
    await press(page, 'Split between customers');
    await fill(dialog(page), { 'Other customer': 'rosa' });
    await button(page, /^Rosa Diaz/).click();
    await expectRow(page, 'Part for Sample Customer', '$25.00');
    await fill(dialog(page), { 'Part for Rosa Diaz': '45' });
    await press(dialog(page), 'Approve $45.00 in parts');
    await expect(shown(page, 'The other parts leave nothing for Sample Customer.')).toBeVisible();
    await fill(dialog(page), { 'Part for Rosa Diaz': '20' });
    await expectAccessible(page);
    await press(dialog(page), 'Approve $45.00 in parts');
    await expect(dialog(page)).toHaveCount(0);

    await openStaff(page, (await portal.addAdmin([debtor.branch])).api, `/payments/${id}`);
    await expect(shown(page, /Only an owner can .* Ask Sample Owner\./)).toBeVisible();
    await openStaff(page, portal.owner, `/payments/${id}`);
    await button(page, /^Rosa Diaz \$20\.00 of the same payment/).click();
    await press(page, 'Move to another customer');
    await fill(dialog(page), { 'The right customer': 'hill' });
    await button(page, /^Hill School/).click();
    await press(dialog(page), 'Move $20.00');
    await expect(button(page, /^Rosa Diaz Moved here/)).toBeVisible();
    await press(page, 'Reverse payment');
    await fill(dialog(page), { Reason: 'It bounced' });
    await press(dialog(page), 'Reverse $20.00');
    await expectRow(page, 'Reversed because', 'It bounced');
    expect((await portal.owner.read('/report')).currencies[0].takings).toBe(2500);
  });

  test("the report's figures open their rows, which export", async ({ page, portal, debtor }) => {
    const { owner } = portal;
    const mistake = await record(owner, debtor.customer, { amount: 1000 });
    await portal.setClock('2027-01-08T15:00:00Z');
    ok(await owner.post(`/payments/${mistake.id}/reverse`, { reason: 'Forged note' }));
    await portal.setClock('2027-01-12T15:00:00Z');
    await record(owner, debtor.customer, { method: 'terminal', amount: 1800 });
    await openStaff(page, owner);
    await press(page, 'Report');
    await expect(button(page, 'Opening debt $25.00')).toBeVisible();
    await expect(button(page, 'Closing debt $7.00')).toBeVisible();
    await page.getByRole('tab', { name: 'This month' }).click();
    await expect(page.getByRole('img', { name: /The highest is \$18\.00, on/ })).toBeVisible();
    await expect(shown(page, 'Ties out')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Payments reversed −$10.00').click();
    await expect(button(page, /^Sample Customer \$10\.00/)).toBeVisible();
    const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export')]);
    const csv = Buffer.concat(await (await download.createReadStream()).toArray()).toString();
    expect(csv).toContain('2027-01-08,Reversed,Sample Customer');
  });
});

test('a collector records a doubtful transfer that reconnects, pays ahead and pays for two', async ({
  page,
  portal,
  debtor: { branch, customer },
}) => {
  await portal.addInvoice(await portal.addNewCustomer(branch, { name: 'Rosa Diaz' }));
  const off = { serviceStatus: 'suspended', statusCause: 'unpaid' };
  ok(await portal.owner.patch(`/customers/${customer.id}`, off));
  const bankReference = 'TRX-804211';
  await portal.addTransfer(customer, { amount: 7500 });
  const other = await portal.addNewCustomer(branch, { name: 'Hill School' });
  await record(portal.owner, other, { method: 'transfer', bankReference });
  await openStaff(page, portal.owner, `/customers/${customer.id}`);
  await press(page, 'Record payment');
  await expect(shown(page, /^A \$75\.00 transfer is already under review/)).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /^Also reconnect/ })).toBeChecked();
  await press(page, 'One month more');
  await press(page, 'Also pay for another customer');
  await fill(page, { 'Other customer': 'rosa' });
  await button(page, /^Rosa Diaz/).click();
  await expect(field(page, 'Amount (USD)')).toHaveValue('75.00');

  const picture = [...(await receipt({ amount: '$75.00' }))];
  await page.evaluate(bytes => {
    const clipboardData = new DataTransfer();
    clipboardData.items.add(new File([new Uint8Array(bytes)], 'chat.jpg', { type: 'image/jpeg' }));
    document.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  }, picture);
  await expect(page.getByRole('radio', { name: 'Transfer' })).toBeChecked();
  await expect(field(page, 'Bank reference')).toHaveValue(bankReference);
  await expect(page.getByLabel('Date paid')).toHaveValue('2027-01-05');
  await fill(page, { 'Amount (USD)': '7x', 'Date paid': '2027-01-07' });
  await press(page, 'Record payment');
  await expectError(page, 'Amount (USD)', 'Enter an amount, such as 25.50.');
  await expect(shown(page, 'The date cannot be in the future.')).toBeVisible();
  await expectAccessible(page);
  await fill(page, { 'Amount (USD)': '75', 'Date paid': '2027-01-05' });
  await press(page, 'Record a $75.00 transfer');
  await expect(dialog(page)).toContainText('already under review');
  await press(dialog(page), 'Record $75.00');
  await expect(dialog(page)).toContainText('the same money as a payment of Hill School');
  await press(dialog(page), 'Record $75.00');

  await expect(button(page, /^Rosa Diaz \$25\.00 of the same payment/)).toBeVisible();
  expect(await printed(page, () => press(page, 'Print A4'))).toEqual({ widthMm: 210, pages: 2 });
  expect(await customer.api.read('/home')).toMatchObject({
    serviceStatus: 'active',
    balance: 0,
    paidThrough: '2027-02-27',
  });
  const [recorded] = (await customer.api.read('/payments?status=approved')).items;
  expect(recorded).toMatchObject({
    transferDate: '2027-01-05',
    receiptPhotoKey: expect.any(String),
  });
});
