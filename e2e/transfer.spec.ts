import { ok } from '../apps/server/test/support/portal';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { button, openHome } from './support/home';
import { fillTransfer, heading, openAs, paymentsOf, shown, submitTransfer } from './support/paying';

test('Acceptance check 4: a transfer without a photo is blocked', async ({
  page,
  debtor: { customer },
}) => {
  await openHome(page, customer);
  await button(page, 'Record transfer').click();
  await page.getByLabel('Bank reference').fill('TRX-804211');
  await button(page, 'Submit $25.00').click();
  await expect(page.getByRole('alert')).toHaveText('Add a photo of the receipt.');
  await expect(page.getByLabel('Bank reference')).toHaveValue('TRX-804211');
  await expectAccessible(page);
  expect(await paymentsOf(customer)).toEqual([]);
});

test('the form opens filled in, and with no reader needs only the reference and the photo', async ({
  page,
  context,
  debtor: { customer, invoice },
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openHome(page, customer);
  await button(page, 'Record transfer').click();
  await expect(page.getByRole('checkbox')).toBeChecked();
  await expect(page.getByLabel('Amount')).toHaveValue('25.00');
  await expect(page.getByLabel('Transfer date')).toHaveValue('2027-01-06');
  for (const [name, copied] of [
    ['Copy Account', '0012 3456 78'],
    ['Copy Quote invoice', invoice.number],
  ]) {
    await button(page, name).click();
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(copied);
  }

  await fillTransfer(page);
  await expectAccessible(page);
  const id = await submitTransfer(page);
  await expectAccessible(page);
  expect(await customer.api.read(`/payments/${id}`)).toMatchObject({
    status: 'pending',
    amount: 2500,
    transferDate: '2027-01-06',
    bankReference: 'TRX-804211',
    invoices: [{ id: invoice.id, selected: true }],
  });

  await page.goBack();
  await expect(page).toHaveURL('/home');
  await expect(shown(page, 'Your $25.00 transfer is being reviewed.')).toBeVisible();
});

test('the amount follows the ticks until another is typed', async ({
  page,
  portal,
  debtor: { customer, invoice },
}) => {
  await portal.addInvoice(customer, { description: 'Router', amount: 6000, dueDate: '2027-01-20' });
  await openAs(page, customer, '/transfer');
  const [amount, router] = [
    page.getByLabel('Amount'),
    page.getByRole('checkbox', { name: 'Router' }),
  ];
  await expect(amount).toHaveValue('85.00');
  await router.click();
  await expect(amount).toHaveValue('25.00');

  await amount.fill('30,50');
  await expect(page.getByText(/^This is more than the \$25.00 ticked/)).toBeVisible();
  await router.click();
  await expect(page.getByText(/^This is less than the \$85.00 ticked/)).toBeVisible();
  await expect(amount).toHaveValue('30,50');

  await router.click();
  await fillTransfer(page);
  const payment = await customer.api.read(`/payments/${await submitTransfer(page)}`);
  expect(payment).toMatchObject({ amount: 3050, invoices: [{ id: invoice.id }] });
});

test('each broken rule is named at its field, before anything is sent', async ({
  page,
  debtor: { customer },
}) => {
  await openAs(page, customer, '/transfer');
  await fillTransfer(page);
  for (const [label, bad, message, good] of [
    ['Amount', '0', 'Enter an amount above zero.', '25'],
    ['Amount', 'ten', 'Enter an amount, such as 25.50.', '25'],
    ['Amount', '1,250', 'This could mean 1250 or 1.25.', '25'],
    ['Amount', '75.01', 'A transfer can be at most $75.00', '75'],
    ['Transfer date', '2027-01-07', 'The date cannot be in the future.', '2027-01-06'],
    ['Transfer date', '2026-11-06', 'cannot be more than 60 days ago.', '2026-11-07'],
    ['Bank reference', 'R'.repeat(41), 'Use at most 40 characters.', 'R'.repeat(40)],
  ] as const) {
    await page.getByLabel(label).fill(bad);
    await page.getByLabel(label).blur();
    await expect(page.getByRole('alert')).toContainText(message);
    await button(page, /^Submit/).click();
    await expect(page.getByText(`Check before sending: ${label}`)).toBeVisible();
    await page.getByLabel(label).fill(good);
    await expect(page.getByRole('alert')).toHaveCount(0);
  }
  await submitTransfer(page);
  expect(await paymentsOf(customer)).toMatchObject([{ amount: 7500, transferDate: '2026-11-07' }]);
});

test('a currency without decimals is typed and shown without them', async ({ page, portal }) => {
  const customer = await portal.addCustomer(await portal.addBranch({ currency: 'CLP' }));
  await portal.addInvoice(customer, { amount: 15000 });
  await openAs(page, customer, '/transfer');
  await expect(page.getByLabel('Amount')).toHaveValue('15000');
  await fillTransfer(page);
  await submitTransfer(page);
  await expect(page.getByTestId('payment-amount')).toHaveText('$15,000');
});

test('an invoice voided while the form is open is refused, and the rest can be sent', async ({
  page,
  portal,
  debtor: { customer, invoice },
}) => {
  const router = await portal.addInvoice(customer, { description: 'Router', amount: 6000 });
  await openAs(page, customer, '/transfer');
  await fillTransfer(page);
  ok(await portal.owner.post(`/invoices/${invoice.id}/void`, { reason: 'Issued twice' }));
  await button(page, /^Submit/).click();
  await expect(page.getByRole('alert')).toContainText(
    `Invoice ${invoice.number} is no longer open.`,
  );
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  const payment = await customer.api.read(`/payments/${await submitTransfer(page)}`);
  expect(payment.invoices).toMatchObject([{ id: router.id }]);
});

test('a second transfer for the same debt is sent only after a warning', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  await portal.addTransfer(customer);
  await openAs(page, customer, '/transfer');
  await expect(page.getByText(/^Your \$25.00 transfer is still being reviewed/)).toBeVisible();
  await fillTransfer(page);
  await button(page, /^Submit/).click();
  await button(page, 'Cancel').click();
  await expect(button(page, /^Submit/)).not.toHaveAttribute('aria-busy', 'true');
  expect(await paymentsOf(customer)).toHaveLength(1);

  await button(page, /^Submit/).click();
  await button(page, 'Yes, send it').click();
  await expect(heading(page, 'Transfer under review')).toBeVisible();
  expect(await paymentsOf(customer)).toHaveLength(2);
});

test('a rejected transfer asks for a new photo, and then links to its correction', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  const rejected = await portal.addTransfer(customer, { amount: 2000, transferDate: '2027-01-04' });
  ok(await portal.owner.post(`/payments/${rejected.id}/reject`, { reason: 'Unreadable photo' }));
  await openAs(page, customer, `/payments/${rejected.id}`);
  await button(page, 'Correct and send again').click();
  await expect(shown(page, /^Add a new photo.*rejected because: Unreadable photo$/)).toBeVisible();
  const reference = page.getByRole('textbox', { name: 'Bank reference' });
  await expect(reference).toHaveValue(rejected.bankReference);
  await reference.fill('TRX-2');
  await button(page, /^Submit/).click();
  await expect(page.getByRole('alert')).toHaveText('Add a photo of the receipt.');
  await button(page, 'Use the same photo again').click();
  await expect(page.getByText(/^Ready · /)).toBeVisible();
  const id = await submitTransfer(page);
  expect(await paymentsOf(customer)).toMatchObject([
    { status: 'pending', amount: 2000, transferDate: '2027-01-04', bankReference: 'TRX-2' },
    { id: rejected.id, status: 'rejected' },
  ]);

  await button(page, 'Back to Home').click();
  await expect(page).toHaveURL('/home');
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page).toHaveURL('/history');

  ok(await portal.owner.post(`/payments/${id}/approve`));
  await page.goto(`/payments/${rejected.id}`);
  await button(page, 'See the correction').click();
  await expect(heading(page, 'Payment approved')).toBeVisible();
  await expect(page).toHaveURL(`/payments/${id}`);
});

test('a draft, and the offer to correct, end with their debt', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  const rejected = await portal.addTransfer(customer);
  ok(await portal.owner.post(`/payments/${rejected.id}/reject`, { reason: 'Wrong amount' }));
  await openAs(page, customer, `/payments/${rejected.id}`);
  await button(page, 'Correct and send again').click();
  await page.getByLabel('Transfer date').fill('2027-01-02');
  await fillTransfer(page);
  await button(page, 'Back').click();

  await portal.addApprovedTransfer(customer);
  await portal.addInvoice(customer, { amount: 4000 });
  await page.goto('/transfer');
  await expect(page.getByText(/this form starts afresh\.$/)).toBeVisible();
  await expect(page.getByLabel('Amount')).toHaveValue('40.00');
  await expect(page.getByLabel('Transfer date')).toHaveValue('2027-01-06');
  await expect(page.getByLabel('Bank reference')).toHaveValue('');
  await expect(button(page, 'Choose photo')).toBeVisible();
  await expect(page.getByText(/rejected because/)).toHaveCount(0);

  await page.goto(`/payments/${rejected.id}`);
  await expect(button(page, 'Back to Home')).toBeVisible();
});

test('with nothing owed, the form shows the bank details and pays months ahead', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  await portal.addApprovedTransfer(customer);
  await openAs(page, customer, '/transfer');
  await expect(shown(page, '0012 3456 78')).toBeVisible();
  await expect(page.getByLabel('Amount')).toHaveValue('25.00');
  await expect(button(page, 'One month fewer')).toBeDisabled();
  await button(page, 'One month more').click();
  await button(page, 'One month more').click();
  await expect(page.getByText('$75.00 · until Apr 27, 2027')).toBeVisible();
  await fillTransfer(page);
  await expectAccessible(page);
  const id = await submitTransfer(page);
  ok(await portal.owner.post(`/payments/${id}/approve`));
  expect(await customer.api.read('/home')).toMatchObject({ balance: 0, paidThrough: '2027-04-27' });
});
