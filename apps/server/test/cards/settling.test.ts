import { describe, expect, test } from 'vitest';
import { ok } from '../support/client';
import { FAILED, PAID, useCardDebtor, WAITING } from './support/checkout';

describe('callbacks', () => {
  test('repeated, and racing polls and sweeps, they make one receipt and one notice', async () => {
    const { portal, owner, mock, start, poll, deliver, money, alerts } = await useCardDebtor();
    const { id } = await start();
    const paid = mock.charge(id);
    const race = () => [deliver(paid), poll(id), portal.runJobs()];
    await Promise.all([...race(), ...race(), ...race()]);
    expect(await deliver(paid)).toBe(200);

    expect(await money()).toEqual(PAID);
    expect((await poll(id)).events.map((event: any) => event.kind)).toEqual([
      'checkout_started',
      'approved',
      'receipt_issued',
    ]);
    expect((await owner.read('/payments?status=pending')).items).toEqual([]);
    expect(await alerts()).toEqual([]);
  });

  test('a late one, long after a poll settled the payment, changes nothing', async () => {
    const { mock, start, poll, deliver, money, sweepAt } = await useCardDebtor();
    const { id } = await start();
    const paid = mock.charge(id);
    await poll(id);
    await sweepAt(3 * 24 * 60);
    expect(await deliver(paid)).toBe(200);
    expect(await money()).toEqual(PAID);
  });

  test.each(['before', 'after'])('an older decline %s the payment is not believed', async order => {
    const { mock, start, deliver, money } = await useCardDebtor();
    const { id } = await start();
    const callbacks = [mock.end(id), mock.charge(id)];
    if (order === 'after') callbacks.reverse();
    for (const callback of callbacks) expect(await deliver(callback)).toBe(200);
    expect(await money()).toEqual(PAID);
  });

  test('an unsigned or altered one is refused, and the processor is not even asked', async () => {
    const { portal, mock, start, deliver, money } = await useCardDebtor();
    const { headers, body } = mock.charge((await start()).id);
    expect(await deliver({ headers: {}, body })).toBe(401);
    expect(await deliver({ headers, body: `${body} ` })).toBe(401);
    expect((await portal.stranger.post('/card-callback')).status).toBe(401);
    expect(mock.calls).toEqual(['PUT']);
    expect(await money()).toEqual(WAITING);
  });

  test('neither a signed claim that the processor does not back nor the return address approves', async () => {
    const { mock, start, poll, deliver, money } = await useCardDebtor();
    const { id } = await start();
    const order = mock.orders.get(id)!;
    const charges = [{ id: 'claimed', amount: 2500, currency: 'USD' }];
    expect(await deliver(mock.sign({ order: { ...order, charges } }))).toBe(200);
    expect(await deliver(mock.sign({ type: 'payout' }))).toBe(200);
    await fetch(`${order.returnUrl}?status=paid`);
    await poll(id);
    expect(await money()).toEqual(WAITING);
  });

  test('with none, and nobody polling, the sweep settles both outcomes', async () => {
    const { portal, mock, start, poll, money } = await useCardDebtor();
    const { id } = await start();
    mock.end(id, 'no_funds');
    await portal.runJobs();
    expect(await money()).toEqual(FAILED);
    expect((await poll(id)).failureReason).toBe('insufficient_funds');

    mock.charge((await start()).id);
    await portal.runJobs();
    expect(await money()).toEqual({ ...PAID, payments: ['failed', 'approved'] });
  });
});

describe('a processor in trouble', () => {
  test('while it is down the payment is unknown, not failed', async () => {
    const { mock, start, poll, deliver, money, sweepAt } = await useCardDebtor();
    const { id } = await start();
    const paid = mock.charge(id);
    mock.faults.down = true;
    expect(await deliver(paid)).toBe(503);
    await poll(id);
    await sweepAt(45);
    expect(await money()).toEqual(WAITING);

    mock.faults.down = false;
    await sweepAt(46);
    expect(await money()).toEqual(PAID);
  });

  test('while it hangs polls still answer and share one question, whose answer counts', async () => {
    const { mock, start, poll, money, limitPolls } = await useCardDebtor();
    const { id } = await start();
    mock.charge(id);
    limitPolls();
    const resume = mock.hang();
    for (let count = 0; count < 3; count++) expect((await poll(id)).status).toBe('processing');
    await expect.poll(() => mock.calls, { timeout: 10_000 }).toEqual(['PUT', 'GET']);

    resume();
    await expect.poll(money, { timeout: 10_000 }).toEqual(PAID);
  });

  test('a capture that was already recorded cannot pay a second checkout, and alerts at once', async () => {
    const { portal, customer, mock, send, start, deliver, money, alerts } = await useCardDebtor();
    await deliver(mock.charge((await start()).id, { id: 'only' }));
    const second = ok(await send(undefined, [(await portal.addInvoice(customer)).id]));
    await deliver(mock.charge(second.id, { id: 'only' }));
    expect(await money()).toEqual({
      balance: 2500,
      payments: ['approved', 'processing'],
      receipts: 1,
    });
    expect(await alerts()).toMatchObject([
      { kind: 'capture_reused', paymentId: second.id, reported: { amount: 2500 } },
    ]);
  });
});

describe('during a checkout', () => {
  test('a transfer is approved before the charge is heard of: the card money becomes credit', async () => {
    const { portal, customer, mock, start, poll, deliver, money } = await useCardDebtor();
    const { id } = await start();
    const paid = mock.charge(id);
    await portal.addApprovedTransfer(customer);
    await deliver(paid);
    expect(await money()).toEqual({
      balance: -2500,
      payments: ['approved', 'approved'],
      receipts: 2,
    });
    expect((await poll(id)).unappliedAmount).toBe(2500);
  });

  test('a transfer is approved at the very moment of the callback', async () => {
    const { portal, owner, customer, mock, start, deliver, money } = await useCardDebtor();
    const paid = mock.charge((await start()).id);
    const transfer = await portal.addTransfer(customer, { amount: 1000 });
    await Promise.all([deliver(paid), owner.post(`/payments/${transfer.id}/approve`)]);
    expect(await money()).toEqual({
      balance: -1000,
      payments: ['approved', 'approved'],
      receipts: 2,
    });
  });

  test('the invoice is voided before the charge is heard of: the money becomes credit and pays the next one', async () => {
    const { portal, owner, customer, invoice, mock, start, deliver, money } = await useCardDebtor();
    const { id } = await start();
    const paid = mock.charge(id);
    ok(await owner.post(`/invoices/${invoice.id}/void`, { reason: 'Issued twice' }));
    await deliver(paid);
    expect(await money()).toEqual({ ...PAID, balance: -2500 });
    await portal.addInvoice(customer, { amount: 3000 });
    expect(await money()).toEqual({ ...PAID, balance: 500 });
  });

  test('cards are turned off: the payment under way still settles', async () => {
    const { owner, branch, mock, start, deliver, money } = await useCardDebtor();
    const { id } = await start();
    ok(await owner.patch(`/branches/${branch.id}`, { cardEnabled: false }));
    await deliver(mock.charge(id));
    expect(await money()).toEqual(PAID);
  });

  test('staff can neither approve nor reject it', async () => {
    const { owner, start, money } = await useCardDebtor();
    const { id } = await start();
    expect((await owner.post(`/payments/${id}/approve`)).status).toBe(409);
    expect((await owner.post(`/payments/${id}/reject`, { reason: 'Too slow' })).status).toBe(409);
    expect(await money()).toEqual(WAITING);
  });
});
