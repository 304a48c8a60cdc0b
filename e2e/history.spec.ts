import { payByCard } from '../apps/server/test/support/stand-in';
import { ok } from '../apps/server/test/support/portal';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { button } from './support/home';
import { downloadPdf, heading, openAs, shown } from './support/paying';

test('an empty history says "No payments yet"', async ({ page, debtor }) => {
  await openAs(page, debtor.customer, '/history?status=nonsense');
  await expect(page.getByText('No payments yet')).toBeVisible();
  await expectAccessible(page);
});

test('payments are filtered by status, and the filter has an address', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  await portal.addApprovedTransfer(customer, { amount: 1000 });
  const pending = await portal.addTransfer(customer);
  await openAs(page, customer, '/history');
  const rows = button(page, /Transfer · /);
  await expect(rows).toHaveText([/\$15.00.*Pending/, /\$10.00.*Approved/]);
  await expectAccessible(page);
  expect(await downloadPdf(page, /^Download the receipt/)).toMatch(/^receipt-.+\.pdf$/);

  await button(page, 'Filter').click();
  await page.getByRole('radio', { name: 'Rejected' }).click();
  await expect(page.getByText('No payments with this status')).toBeVisible();
  await button(page, 'Show all payments').click();
  await expect(rows).toHaveCount(2);

  await button(page, 'Filter').click();
  await expect(page.getByRole('radio', { name: 'All payments' })).toBeChecked();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Pending' }).click();
  await expect(page).toHaveURL('/history?status=pending');
  await page.reload();
  await expect(rows).toHaveText([/Pending/]);
  await rows.click();
  await expect(page).toHaveURL(`/payments/${pending.id}`);
});

test('each payment says what it paid, and has one label that its filter matches', async ({
  page,
  portal,
}) => {
  const customer = await portal.addCustomer(await portal.addBranch());
  const period = { periodStart: '2027-01-08', periodEnd: '2027-02-07' };
  const invoice = await portal.addInvoice(customer, period);
  const bounced = await portal.addApprovedTransfer(customer, { amount: 700 });
  const reversal = { reason: 'Bounced', reversePayment: true };
  ok(await portal.owner.post(`/receipts/${bounced.receipt.id}/void`, reversal));
  const left = ok(await customer.api.post('/payments/card', { invoiceIds: [invoice.id] }));
  ok(await customer.api.post(`/payments/${left.id}/cancel`));
  const transfer = await portal.addTransfer(customer);
  await payByCard(portal, customer, [invoice.id]);
  ok(await portal.owner.post(`/payments/${transfer.id}/approve`));

  await openAs(page, customer, `/invoices/${invoice.id}`);
  for (const row of [
    /\$25.00 to this invoice · Card.*Approved/,
    /Nothing to this invoice · Transfer.*Approved/,
    /Card.*Cancelled/,
  ])
    await expect(button(page, row)).toBeVisible();

  const rows = button(page, /(Transfer|Card) · /);
  await page.goto('/history?status=approved');
  await expect(rows).toHaveText([/January 2027 · Card.*Approved/, /\$25.00Transfer.*Approved/]);
  for (const label of ['Reversed', 'Cancelled']) {
    await button(page, /^(Approved|Reversed)$/).click();
    await page.getByRole('radio', { name: label }).click();
    await expect(rows).toHaveText([new RegExp(label)]);
  }
  await page.getByRole('tab', { name: 'Invoices' }).click();
  await expect(button(page, /^January 2027/)).toContainText(/Jan\s8,\s2027/);
});

test('a list shows a change when it is returned to', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  const { id } = await portal.addTransfer(customer);
  await openAs(page, customer, '/history');
  await button(page, /Transfer · .*Pending/).click();
  await expect(heading(page, 'Transfer under review')).toBeVisible();
  ok(await portal.owner.post(`/payments/${id}/approve`));
  await button(page, /^Back$/).click();
  await expect(button(page, /Transfer · .*Approved/)).toBeVisible();
});

test('an invoice shows its period, its payments and its PDF', async ({ page, portal }) => {
  const customer = await portal.addCustomer(await portal.addBranch());
  const invoice = await portal.addInvoice(customer, {
    periodStart: '2027-01-08',
    periodEnd: '2027-02-07',
  });
  const payment = await portal.addApprovedTransfer(customer, { amount: 1000 });
  await openAs(page, customer, '/history');
  await page.getByRole('tab', { name: 'Invoices' }).click();
  const name = `invoice-${invoice.number}.pdf`;
  expect(await downloadPdf(page, `Download invoice ${invoice.number}`)).toBe(name);

  await button(page, /^January 2027/).click();
  await expect(heading(page, `Invoice ${invoice.number}`)).toBeVisible();
  for (const text of ['Jan 8, 2027 – Feb 7, 2027', 'Part paid', '$15.00'])
    await expect(shown(page, text)).toBeVisible();
  await expectAccessible(page);
  expect(await downloadPdf(page, 'Download PDF')).toBe(name);
  await button(page, /\$10.00.*Approved/).click();
  await expect(page).toHaveURL(`/payments/${payment.id}`);
});

test('a long list loads its next page as it is scrolled', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  for (let count = 0; count < 60; count++)
    await portal.addInvoice(customer, { description: `Charge ${count}` });
  const { items, nextCursor } = await customer.api.read('/invoices');
  const [beyond] = (await customer.api.read(`/invoices?cursor=${nextCursor}`)).items.slice(-1);
  await openAs(page, customer, '/history?tab=invoices');
  await button(page, `Download invoice ${items[0].number}`).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(button(page, `Download invoice ${beyond.number}`)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test("another customer's records are not found", async ({ page, portal, debtor }) => {
  const { id, receipt } = await portal.addApprovedTransfer(debtor.customer);
  await openAs(page, await portal.addCustomer(debtor.branch), '/history');
  for (const path of [
    `/payments/${id}`,
    `/invoices/${debtor.invoice.id}`,
    `/receipts/${receipt.id}`,
  ]) {
    await page.goto(path);
    await expect(page.getByText('This could not be loaded')).toBeVisible();
    await expect(page.getByText('$25.00')).toHaveCount(0);
  }
});
