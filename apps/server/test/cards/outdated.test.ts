import { expect, test } from 'vitest';
import { ok } from '../support/client';
import { hurryStandIn, submitTestCard } from '../support/stand-in';
import { useDebtor } from '../support/use-portal';
import { cardSteps, PAID, useCardDebtor } from './support/checkout';

const reason = 'A sample reason';

test.each<[string, (debtor: any) => Promise<unknown>]>([
  ['a transfer', ({ portal, customer }) => portal.addApprovedTransfer(customer)],
  ['a part', ({ portal, customer }) => portal.addApprovedTransfer(customer, { amount: 100 })],
  ['a void', ({ owner, invoice }) => owner.post(`/invoices/${invoice.id}/void`, { reason })],
  [
    'credit',
    ({ owner, customer }) =>
      owner.post('/credits', { customerId: customer.id, amount: 2500, reason }),
  ],
])(
  'a checkout is closed at the processor as soon as %s settles its invoice',
  async (_name, act) => {
    const debtor = await useCardDebtor();
    const { customer, mock, start, poll } = debtor;
    const { id } = await start();
    await act(debtor);
    expect(mock.orders.get(id)!.ended).toBe('voided');
    expect((await customer.api.read('/home')).unsettledPayments).toEqual([]);
    expect((await poll(id)).label).toBe('cancelled');
    expect((await customer.api.read(`/payments/${id}/card`)).outdated).toBe(true);
  },
);

test('a checkout stays open when another invoice is paid', async () => {
  const { portal, customer, start, poll } = await useCardDebtor();
  const { id, checkoutUrl } = await start();
  const other = await portal.addInvoice(customer, { amount: 700 });
  await portal.addApprovedTransfer(customer, { amount: 700, invoiceIds: [other.id] });
  expect(await poll(id)).toMatchObject({ status: 'processing', checkoutUrl });
});

test('a card that was submitted can be neither continued nor cancelled', async () => {
  const { portal, customer, invoice } = await useDebtor();
  const { cancel, poll, money } = cardSteps(portal, customer);
  const start = async () =>
    ok(await customer.api.post('/payments/card', { invoiceIds: [invoice.id] }));
  const { id, checkoutUrl } = await start();
  await submitTestCard(checkoutUrl, 'approve');
  // However slow this machine is, the bank has not answered yet.
  await hurryStandIn(portal, -60_000);
  expect(await cancel(id)).toMatchObject({
    checkoutUrl: null,
    events: [{ kind: 'checkout_started' }],
  });
  expect((await start()).id).toBe(id);
  await hurryStandIn(portal, 62_000);
  await poll(id);
  expect(await money()).toEqual(PAID);
});
