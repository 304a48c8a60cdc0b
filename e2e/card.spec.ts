import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { button, openHome } from './support/home';
import { approveAndWatch, heading, openCheckout, paymentsOf, shown } from './support/paying';

test('Acceptance check 7: a card payment shows Processing, then Approved, with nothing to review', async ({
  page,
  portal,
  debtor: { customer, invoice },
}) => {
  await openHome(page, customer);
  await button(page, 'Pay now').click();
  await expect(page.getByTestId('card-total')).toHaveText('$25.00');
  await expectAccessible(page);
  await button(page, 'Pay $25.00').click();

  await expect(button(page, /^Approve/)).toBeVisible();
  const [{ id }] = await paymentsOf(customer);
  await approveAndWatch(page, portal, () => expectAccessible(page));
  await expect(page).toHaveURL(`/payments/${id}`);
  await expect(button(page, 'Download receipt')).toBeVisible();
  await expectAccessible(page);
  expect((await customer.api.read(`/invoices/${invoice.id}`)).status).toBe('paid');
  expect((await portal.owner.read('/payments?status=pending')).items).toEqual([]);
});

test('the total follows the ticks, and a double tap starts one payment', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  await portal.addInvoice(customer, { description: 'Router', amount: 6000 });
  await openHome(page, customer);
  await button(page, 'Pay now').click();
  await expect(page.getByTestId('card-total')).toHaveText('$85.00');
  for (const name of ['Extra charge', 'Router']) await page.getByRole('checkbox', { name }).click();
  await expect(button(page, 'Tick an invoice to pay')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Router' }).click();
  await button(page, 'Pay $60.00').dblclick();
  await expect(button(page, /^Approve/)).toBeVisible();
  expect(await paymentsOf(customer)).toMatchObject([{ amount: 6000, status: 'processing' }]);
});

test('a decline gives its reason, and offers another try or a transfer', async ({
  page,
  debtor: { customer },
}) => {
  await openHome(page, customer);
  await openCheckout(page);
  await button(page, /^Decline/).click();
  await expect(page.getByRole('alert')).toHaveText(
    'Your bank declined the card. Nothing was charged.',
  );
  await expectAccessible(page);
  await button(page, 'Record transfer').click();
  await expect(page.getByLabel('Amount')).toHaveValue('25.00');
  await button(page, 'Back').click();

  await button(page, 'Try again').click();
  await button(page, 'Pay $25.00').click();
  await button(page, /^Approve/).click();
  await expect(heading(page, 'Payment approved')).toBeVisible();
  expect(await paymentsOf(customer)).toMatchObject([{ status: 'approved' }, { status: 'failed' }]);
});

test("Cancel on the processor's sheet charges nothing", async ({ page, debtor: { customer } }) => {
  await openHome(page, customer);
  await openCheckout(page);
  await button(page, 'Cancel').click();
  await expect(heading(page, 'Payment cancelled')).toBeVisible();
  await expect(button(page, 'Try again')).toBeVisible();
  expect((await customer.api.read('/home')).balance).toBe(2500);
});

test('after a closed tab, Home continues the same payment', async ({
  page,
  context,
  debtor: { customer },
}) => {
  await openHome(page, customer);
  await openCheckout(page);
  await page.close();

  const tab = await context.newPage();
  await tab.goto('/home');
  await expect(button(tab, 'Cancel payment')).toBeVisible();
  await button(tab, 'Continue').click();
  await button(tab, /^Approve/).click();
  await expect(heading(tab, 'Payment approved')).toBeVisible();
  expect(await paymentsOf(customer)).toHaveLength(1);
});

test('after Back, the payment can be cancelled', async ({ page, debtor: { customer } }) => {
  await openHome(page, customer);
  await openCheckout(page);
  await page.goBack();
  await button(page, 'Cancel payment').click();
  await expect(heading(page, 'Payment cancelled')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Pay now')).toBeVisible();
  expect(await paymentsOf(customer)).toMatchObject([
    { status: 'failed', failureReason: 'cancelled' },
  ]);
});

test('coming back to the return address approves nothing', async ({
  page,
  debtor: { customer },
}) => {
  await openHome(page, customer);
  await openCheckout(page);
  const [{ id }] = await paymentsOf(customer);
  await page.goto(`/payments/${id}?status=approved`);
  await expect(heading(page, 'Processing')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(button(page, /^Approve/)).toBeVisible();
  expect(await paymentsOf(customer)).toMatchObject([{ status: 'processing' }]);
});

test('offline, the sheet says so and the next press goes through', async ({
  page,
  context,
  debtor: { customer },
}) => {
  await openHome(page, customer);
  await button(page, 'Pay now').click();
  await expect(button(page, 'Pay $25.00')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Pay $25.00').click();
  await expect(page.getByRole('alert')).toHaveText("You're offline. Try again.");
  await context.setOffline(false);
  await button(page, 'Pay $25.00').click();
  await expect(button(page, /^Approve/)).toBeVisible();
  expect(await paymentsOf(customer)).toHaveLength(1);
});

test('a transfer under review brings a warning before the card is charged', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  await portal.addTransfer(customer);
  await openHome(page, customer);
  await button(page, 'Pay now').click();
  await expect(shown(page, /If you pay twice, the extra is kept as credit/)).toBeVisible();
  await expect(button(page, 'Pay $25.00 anyway')).toBeVisible();
});

test('while the processor is down, the sheet says so and a later press makes one payment', async ({
  page,
  portal: { ctx },
  debtor: { customer },
}) => {
  const standIn = ctx.cards!;
  ctx.cards = { ...standIn, startCheckout: () => Promise.reject(new Error('down')) };
  await openHome(page, customer);
  await button(page, 'Pay now').click();
  await button(page, 'Pay $25.00').click();
  await expect(shown(page, 'Your $25.00 card payment is processing.')).toBeVisible();
  await expect(shown(page, /^The card processor is not answering/)).toBeVisible();
  ctx.cards = standIn;
  await button(page, 'Pay $25.00').click();
  await expect(button(page, /^Approve/)).toBeVisible();
  expect(await paymentsOf(customer)).toHaveLength(1);
});

test('a cancellation reads Cancelling until the processor confirms it', async ({
  page,
  portal: { ctx },
  debtor: { customer },
}) => {
  const standIn = ctx.cards!;
  ctx.cards = { ...standIn, cancel: async () => {} };
  await openHome(page, customer);
  await openCheckout(page);
  await page.goBack();
  await button(page, 'Cancel payment').click();
  await expect(heading(page, 'Cancelling')).toBeVisible();
  await expect(button(page, 'Continue')).toBeHidden();
  ctx.cards = standIn;
  await expect(heading(page, 'Payment cancelled')).toBeVisible();
});
