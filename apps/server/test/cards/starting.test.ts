import { expect, test } from 'vitest';
import { FAILURES_PER_HOUR } from '../../src/modules/cards/start-payment';
import { ok } from '../support/client';
import { PAID, useCardDebtor, WAITING } from './support/checkout';

test('the amount is what remains on the invoices, whatever the client sends', async () => {
  const { portal, customer, invoice, mock } = await useCardDebtor();
  const second = await portal.addInvoice(customer, { amount: 700 });
  await portal.addApprovedTransfer(customer, { amount: 1000, invoiceIds: [invoice.id] });
  const invoiceIds = [invoice.id, second.id, invoice.id];
  const payment = ok(await customer.api.post('/payments/card', { invoiceIds, amount: 1 }));

  const order = mock.orders.get(payment.id)!;
  expect(order).toMatchObject({
    amount: 2200,
    currency: 'USD',
    returnUrl: `${portal.url}/payments/${payment.id}`,
    callbackUrl: `${portal.url}/api/card-callback`,
  });
  expect(payment).toMatchObject({
    status: 'processing',
    amount: 2200,
    processorRef: order.id,
    checkoutUrl: order.sheet,
  });
});

test("paid, void and other people's invoices and a branch without cards are refused", async () => {
  const { portal, owner, branch, customer, invoice, mock, send } = await useCardDebtor();
  await portal.addApprovedTransfer(customer);
  const voided = await portal.addInvoice(customer);
  ok(await owner.post(`/invoices/${voided.id}/void`, { reason: 'Issued twice' }));
  const foreign = await portal.addInvoice(await portal.addNewCustomer(branch));
  const open = await portal.addInvoice(customer);

  expect((await send(undefined, [invoice.id])).status).toBe(422);
  expect((await send(undefined, [open.id, voided.id])).status).toBe(422);
  expect((await send(undefined, [open.id, foreign.id])).status).toBe(404);
  expect((await send(undefined, [])).status).toBe(422);
  expect((await send(undefined, [open.id], owner)).status).toBe(403);
  ok(await owner.patch(`/branches/${branch.id}`, { cardEnabled: false }));
  expect(await send(undefined, [open.id])).toMatchObject({
    status: 422,
    body: { code: 'card_unavailable' },
  });
  expect(mock.orders.size).toBe(0);
});

test.each([
  ['with one key', 'tap'],
  ['with no key', undefined],
])('a double tap %s makes one checkout', async (_name, key) => {
  const { mock, start, deliver, money } = await useCardDebtor();
  const taps = await Promise.all(Array.from({ length: 6 }, () => start(key)));
  expect(new Set(taps.map(tap => `${tap.id} ${tap.checkoutUrl}`)).size).toBe(1);
  expect(mock.orders.size).toBe(1);
  await deliver(mock.charge(taps[0].id));
  expect(await money()).toEqual(PAID);
});

test('a key gives its first payment even once that is paid, and refuses other content', async () => {
  const { portal, customer, mock, send, start, deliver } = await useCardDebtor();
  const { id } = await start('tap');
  await deliver(mock.charge(id));
  expect(await start('tap')).toMatchObject({ id, status: 'approved', checkoutUrl: null });
  const other = await portal.addInvoice(customer);
  expect((await send('tap', [other.id])).body.code).toBe('idempotency_conflict');
});

test('two devices share one checkout, and cannot start an overlapping one', async () => {
  const { portal, customer, invoice, mock, send, deliver, money } = await useCardDebtor();
  const tablet = await portal.signIn(customer.code);
  const [first, second] = await Promise.all([send('phone'), send('tablet', [invoice.id], tablet)]);
  expect(ok(second).id).toBe(ok(first).id);

  const other = await portal.addInvoice(customer, { amount: 700 });
  expect(await send('both', [invoice.id, other.id], tablet)).toMatchObject({
    status: 409,
    body: { code: 'card_in_progress' },
  });
  await deliver(mock.charge(first.body.id));
  expect(mock.orders.size).toBe(1);
  expect(await money()).toEqual({ ...PAID, balance: 700 });
});

test('a checkout that ended unnoticed is settled before another starts', async () => {
  const { mock, send, start, money } = await useCardDebtor();
  mock.end((await start()).id);
  mock.charge((await start()).id);
  expect((await send()).status).toBe(422);
  expect(await money()).toEqual({ ...PAID, payments: ['failed', 'approved'] });
});

test('the database refuses a second hold on an invoice and a second use of a capture', async () => {
  const { portal, customer, invoice, start } = await useCardDebtor();
  const { db } = portal.ctx;
  const [card, other] = [await start(), await portal.addTransfer(customer)];
  const hold = db.insertInto('card_holds').values({ invoiceId: invoice.id, paymentId: other.id });
  await expect(hold.execute()).rejects.toThrow(/unique/i);

  const record = (captureId: string, paymentId: string) =>
    db.insertInto('card_captures').values({ captureId, paymentId }).execute();
  await record('one', card.id);
  await expect(record('one', other.id)).rejects.toThrow(/unique/i);
  await expect(record('two', card.id)).rejects.toThrow(/unique/i);
});

test.each(['down', 'losesReplies'] as const)(
  'when the processor is %s at the start, a retry finds the same payment',
  async fault => {
    const { mock, send, start, deliver, money } = await useCardDebtor();
    mock.faults[fault] = true;
    expect(await send('first')).toMatchObject({
      status: 503,
      body: { code: 'processor_unavailable' },
    });
    expect(await money()).toEqual(WAITING);

    mock.faults[fault] = false;
    const { id, checkoutUrl } = await start('second');
    expect([...mock.orders.values()]).toMatchObject([{ sheet: checkoutUrl }]);
    await deliver(mock.charge(id));
    expect(await money()).toEqual(PAID);
  },
);

test('a sheet address that is not http is never handed to the app', async () => {
  const { customer, send } = await useCardDebtor(
    `{ ...processor, startCheckout: async () => ({ processorRef: 'a', checkoutUrl: 'javascript:void 0' }) }`,
  );
  expect((await send()).status).toBe(503);
  expect((await customer.api.read('/home')).unsettledPayments).toMatchObject([
    { checkoutUrl: null },
  ]);
});

test('many failures within an hour pause card payments', async () => {
  const { mock, send, start, sweepAt } = await useCardDebtor();
  for (let count = 0; count < FAILURES_PER_HOUR; count++) mock.end((await start()).id);
  expect(await send()).toMatchObject({ status: 429, body: { retryAfterSeconds: 3600 } });
  await sweepAt(60);
  expect((await send()).status).toBe(200);
});
