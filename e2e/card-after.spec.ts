import { ok } from '../apps/server/test/support/client';
import { hurryStandIn, payByCard } from '../apps/server/test/support/stand-in';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { button, openHome } from './support/home';
import { approveAndWatch, heading, openCheckout, paymentsOf, shown } from './support/paying';
import { openStaff } from './support/staff';

test('when the reply is lost and the card was charged, the payment opens', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  await openHome(page, customer);
  await page.route('**/api/payments/card', async route => {
    await route.fetch();
    await hurryStandIn(portal, 10_000);
    await portal.runJobs();
    await route.abort();
  });
  await button(page, 'Pay now').click();
  await button(page, 'Pay $25.00').click();
  await expect(heading(page, 'Payment approved')).toBeVisible();
  expect(await paymentsOf(customer)).toHaveLength(1);
});

test('a checkout that was left goes once a transfer pays its invoice, and says why', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  await openHome(page, customer);
  await openCheckout(page);
  const [{ id }] = await paymentsOf(customer);
  await portal.addApprovedTransfer(customer);
  await page.goto('/home');
  await expect(button(page, /^Pay ahead/).first()).toBeVisible();
  await expect(button(page, 'Continue')).toBeHidden();
  await page.goto(`/payments/${id}`);
  await expect(shown(page, /^Its invoices were paid or voided in another way/)).toBeVisible();
});

test('a charge that beats its cancellation is explained', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  const { ctx } = portal;
  ctx.cards = { ...ctx.cards!, cancel: async () => {} };
  await openHome(page, customer);
  await openCheckout(page);
  const sheet = page.url();
  await page.goBack();
  await button(page, 'Cancel payment').click();
  await expect(shown(page, /If your card was already charged/)).toBeVisible();
  await page.request.post(sheet, { form: { card: 'approve' } });
  await hurryStandIn(portal);
  await expect(shown(page, /^Your card had been charged before the cancellation/)).toBeVisible();
});

test('with nothing owed, months are paid ahead, also on a second try', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  await portal.addApprovedTransfer(customer, { amount: 3000 });
  await openHome(page, customer);
  await button(page, /^Pay ahead by card/).click();
  await expect(page.getByTestId('card-total')).toHaveText('$20.00');
  await button(page, /more/i).click();
  await expectAccessible(page);
  await button(page, 'Pay $45.00').click();
  await expect(button(page, /^Approve/)).toBeVisible();
  await approveAndWatch(page, portal, async () => {
    await expect(shown(page, /^Your card is with the bank/)).toBeVisible();
    await expect(button(page, 'Cancel payment')).toBeHidden();
  });

  await page.goto('/home');
  await expect(shown(page, /^Paid until March 27/)).toBeVisible();
  await button(page, /^Pay ahead by card/).click();
  await button(page, /more/i).click();
  await button(page, 'Pay $50.00').click();
  await button(page, /^Decline/).click();
  await hurryStandIn(portal);
  await button(page, 'Try again').click();
  await expect(button(page, 'Pay $50.00')).toBeVisible();
});

test('an owner refunds a second charge, settles an unknown refund and reverses a chargeback', async ({
  page,
  portal,
  debtor: { customer, invoice },
}) => {
  const { owner } = portal;
  const { id } = await payByCard(portal, customer, [invoice.id]);
  await openStaff(page, owner, `/payments/${id}`);
  await expect(shown(page, /^A refund comes out of unspent credit/)).toBeVisible();
  await button(page, 'Charge the card again').click();
  await button(page, 'Refund to card').click();
  await page.getByLabel('Amount (USD)').fill('4.08');
  await page.getByLabel('Reason').fill('A trial');
  await expectAccessible(page);
  await button(page, 'Refund $4.08').click();
  await expect(shown(page, /^The processor did not answer/)).toBeVisible();

  await page.goto('/staff/card-alerts');
  await button(page, 'Say what happened').click();
  await page.getByRole('radio', { name: /^No, give/ }).click();
  await page.getByLabel('Reason').fill('Not at the processor');
  await button(page, 'Save').click();

  await button(page, 'Refund $25.00').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Refund $25.00' }).click();
  await expect(shown(page, 'No card alerts')).toBeVisible();
  expect((await customer.api.read('/home')).balance).toBe(0);

  ok(await owner.post(`/sandbox/card-payments/${id}`, { event: 'chargeback' }));
  await page.reload();
  await expect(heading(page, 'Chargeback')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Reverse $25.00').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Reverse/ })
    .click();
  await expect(shown(page, 'No card alerts')).toBeVisible();
  expect((await customer.api.read('/home')).balance).toBe(2500);
});
