import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { signIn } from './support/sign-in';
import {
  DESK,
  dialog,
  expectError,
  expectRow,
  fill,
  openStaff,
  press,
  shown,
} from './support/staff';

const tab = (page, name: string) => page.getByRole('tab', { name, exact: true }).click();

test('staff give credit, refund some and credit a branch, and the customer sees each', async ({
  page,
  portal,
  debtor: { customer, invoice },
}) => {
  await openStaff(page, portal.owner, `/customers/${customer.id}`);
  await tab(page, 'Credits');
  await press(page, 'Give credit');
  await fill(page, { 'Amount (USD)': '30', Reason: 'Loyalty' });
  await press(dialog(page), 'Give credit');
  await expect(shown(page, 'Credit · $30.00')).toBeVisible();

  await press(page, 'Refund');
  await fill(page, { 'Amount (USD)': '6', Reason: 'Moving away' });
  await press(page, 'Record refund');
  await expectError(page, 'Amount (USD)', /unspent credit/);
  await fill(page, { 'Amount (USD)': '5' });
  await press(page, 'Record refund');
  await expectRow(page, 'Balance', '$0.00');

  await page.goto('/staff/credits');
  await fill(page, { 'Amount for each (USD)': '2,50', Reason: 'Outage' });
  await expectAccessible(page);
  await press(page, 'Review');
  await expect(shown(page, 'Credit 1 customer with $2.50?')).toBeVisible();
  await press(page, 'Give credit');
  await expect(shown(page, '1 customer credited with $2.50')).toBeVisible();

  await page.setViewportSize(DESK.viewport);
  await page.goto(`/staff/customers/${customer.id}`);
  await tab(page, 'Credits');
  await press(page, /^Credit · \$2.50/);
  await fill(page, { Reason: 'Wrong branch' });
  await page.getByRole('checkbox', { name: /from everyone/ }).click();
  await press(page, 'Take back credit');
  await expect(shown(page, 'Cancelled')).toBeVisible();

  await page.evaluate(() => sessionStorage.clear());
  await signIn(page, customer.api.token);
  await page.goto('/history?tab=credits');
  for (const row of ['Credit · $30.00', 'Refund · $5.00', 'Cancelled'])
    await expect(shown(page, row)).toBeVisible();
  await page.goto(`/invoices/${invoice.id}`);
  await expect(shown(page, 'Credit · $25.00')).toBeVisible();
});

test("voiding asks what happens to an invoice's days", async ({ page, portal }) => {
  const { id } = await portal.addNewCustomer(await portal.addBranch(), { dueDay: 10 });
  await portal.runJobs();
  const invoices = async () =>
    (await portal.owner.read(`/invoices?customerId=${id}&status=open`)).items;
  await openStaff(page, portal.owner, `/invoices/${(await invoices())[0].id}`);
  await press(page, 'Void invoice');
  await fill(page, { Reason: 'Wrong price' });
  await page.getByRole('radio', { name: /^Bill them again/ }).click();
  await press(dialog(page), 'Void invoice');
  await expectRow(page, 'Voided because', 'Wrong price');
  await portal.runJobs();
  expect(await invoices()).toMatchObject([{ periodStart: '2027-01-10' }]);
});
