import { raiseAlert } from '../apps/server/src/modules/cards/alerts';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { button } from './support/home';
import {
  DESK,
  dialog,
  expectDownload,
  expectError,
  expectRow,
  field,
  fill,
  openStaff,
  pick,
  press,
  shown,
} from './support/staff';

test('an invoice is for a period or an extra charge, and no day is billed twice', async ({
  page,
  portal,
}) => {
  const { id } = await portal.addNewCustomer(await portal.addBranch());
  await openStaff(page, portal.owner, `/customers/${id}`);
  const startService = async (from: string, to: string) => {
    await page.getByRole('radio', { name: /^Service for a period/ }).click();
    await fill(page, { 'First day': from, 'Last day': to, 'Due date': '2027-01-28' });
  };
  await press(page, 'Issue invoice');
  await expect(field(page, 'Amount (USD)')).toBeVisible();
  await press(page, 'Issue invoice');
  await expect(shown(page, 'Choose what the invoice is for.')).toBeVisible();
  await startService('2027-01-28', '2027-02-27');
  await expect(field(page, 'Amount (USD)')).toHaveValue('25.00');
  await expectAccessible(page);
  await press(page, 'Issue invoice');
  await expectRow(page, 'Balance', '$25.00');

  await press(page, 'Issue invoice');
  await startService('2027-02-20', '2027-02-25');
  await press(page, 'Issue invoice');
  await expect(shown(page, /already covers days of this period/)).toBeVisible();
  await page.getByRole('radio', { name: /^Extra charge/ }).click();
  await fill(page, { Description: 'Router', 'Amount (USD)': '0' });
  await press(page, 'Issue invoice');
  await expectError(page, 'Amount (USD)', 'Enter an amount above zero.');
  await fill(page, { 'Amount (USD)': '1.250,50' });
  await press(page, 'Issue invoice');
  await expectRow(page, 'Balance', '$1,275.50');
  await expect(button(page, /^Router/)).toBeVisible();
});

test('voiding a paid invoice turns its money into credit', async ({ page, portal, debtor }) => {
  await portal.addApprovedTransfer(debtor.customer);
  await openStaff(page, portal.owner, `/customers/${debtor.customer.id}`);
  await button(page, /^Extra charge/).click();
  await expect(button(page, /\$25\.00 applied/)).toBeVisible();
  await expectDownload(page, 'Download invoice', `${debtor.invoice.number}.pdf`);
  await expectAccessible(page);
  await press(page, 'Void invoice');
  await press(dialog(page), 'Void invoice');
  await expectError(page, 'Reason', 'Give a reason.');
  await fill(page, { Reason: 'Issued by mistake' });
  await press(dialog(page), 'Void invoice');
  await expectRow(page, 'Voided because', 'Issued by mistake');
  await press(page, 'Back');
  await expectRow(page, 'Balance', '$25.00 in credit');
});

test('an owner voids a receipt, keeping or reversing the payment', async ({
  page,
  portal,
  debtor,
}) => {
  const { id, receipt } = await portal.addApprovedTransfer(debtor.customer);
  await openStaff(page, (await portal.addAdmin([debtor.branch])).api, `/payments/${id}`);
  await expectDownload(page, 'Download receipt', `${receipt.number}.pdf`);
  await expect(button(page, 'Void receipt')).toHaveCount(0);
  await expectAccessible(page);

  await openStaff(page, portal.owner, `/payments/${id}`);
  await press(page, 'Void receipt');
  await fill(page, { Reason: 'Wrong name' });
  await press(dialog(page), 'Void receipt');
  await expect(shown(page, 'Choose what happens to the money.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /^Keep the payment/ }).click();
  await press(dialog(page), 'Void receipt');
  await expect(shown(page, 'Receipt voided and replaced')).toBeVisible();
  const replacement = (await portal.owner.read(`/payments/${id}`)).receipt;
  expect(replacement.number).not.toBe(receipt.number);
  await expectRow(page, 'Number', replacement.number);

  await press(page, 'Void receipt');
  await page.getByRole('radio', { name: /^Reverse the payment/ }).click();
  await fill(page, { Reason: 'The transfer bounced' });
  await press(dialog(page), 'Void receipt');
  await expectRow(page, 'Reversed because', 'The transfer bounced');
  expect((await debtor.customer.api.read('/home')).balance).toBe(2500);
});

test('a card alert is read and resolved', async ({ page, portal, debtor }) => {
  const invoiceIds = [debtor.invoice.id];
  const { id, processorRef } = (await debtor.customer.api.post('/payments/card', { invoiceIds }))
    .body;
  await raiseAlert(portal.ctx.db, portal.ctx.clock.now(), {
    kind: 'amount_mismatch',
    about: { id: 'capture-1', amount: 2000, currency: 'USD' },
    paymentId: id,
    processorRef,
  });
  await openStaff(page, portal.owner);
  await press(page, '1 card payment needs checking');
  await expectRow(page, 'Asked for', '$25.00');
  await expectRow(page, 'Processor took', '$20.00');
  await expectAccessible(page);
  await press(page, 'Resolve');
  await fill(page, { Reason: 'Refunded at the processor' });
  await press(dialog(page), 'Resolve');
  await expect(shown(page, 'No card alerts')).toBeVisible();
  expect((await portal.owner.read('/dashboard')).cardAlerts).toBe(0);
});

test.describe('at a desk', () => {
  test.use(DESK);

  test('the figures follow the branch, and each opens its list', async ({
    page,
    portal,
    debtor,
  }) => {
    const south = await portal.addBranch({ name: 'South', currency: 'CLP', monthlyPrice: 15000 });
    const school = await portal.addCustomer(south, { name: 'Hill School' });
    await portal.addInvoice(school, { amount: 15000 });
    await portal.setClock('2027-01-14T15:00:00Z');
    await portal.addApprovedTransfer(school);
    await portal.addApprovedTransfer(debtor.customer, { amount: 1000 });
    await portal.addTransfer(debtor.customer);
    await openStaff(page, portal.owner);
    const collections = button(page, /^Today's collections/);
    await expect(collections).toContainText('$10.00 USD');
    await expect(collections).toContainText('$15,000 CLP');
    await expect(button(page, /^Pending payments 1/)).toBeVisible();
    await expectAccessible(page);

    await button(page, /^Overdue customers 1/).click();
    await expect(button(page, /^(Sample Customer|Hill School)/)).toHaveText([/^Sample Customer/]);
    await page.getByRole('tab', { name: 'Dashboard' }).click();
    await pick(page, 'Branch', 'South');
    await expect(button(page, /^Pending payments 0/)).toBeVisible();
    await collections.click();
    await expect(button(page, /^(Sample Customer|Hill School)/)).toHaveText([/^Hill School/]);
    await button(page, /^Hill School/).click();
    await expectRow(page, 'Reviewed by', 'Sample Owner');
  });
});
