import { expect, test } from 'vitest';
import { WATCH_DAYS } from '../../src/jobs/card-sweep';
import { ABANDON_MINUTES } from '../../src/modules/cards/reconcile';
import { FAILED, PAID, useCardDebtor, WAITING } from './support/checkout';

const PAID_LATE = { ...PAID, payments: ['failed', 'approved'] };

test('a cancelled payment fails once, and its invoice can be paid again', async () => {
  const { start, cancel, money } = await useCardDebtor();
  const { id } = await start();
  const cancelled = await cancel(id);
  expect(cancelled).toMatchObject({ failureReason: 'cancelled', checkoutUrl: null });
  expect(await cancel(id)).toEqual(cancelled);
  expect(await money()).toEqual(FAILED);
  expect((await start()).id).not.toBe(id);
});

test('only its customer cancels a payment, and only a card payment', async () => {
  const { portal, branch, customer, start } = await useCardDebtor();
  const path = `/payments/${(await start()).id}/cancel`;
  expect((await (await portal.addCustomer(branch)).api.post(path)).status).toBe(404);
  expect((await portal.owner.post(path)).status).toBe(403);
  const transfer = await portal.addTransfer(customer);
  expect((await customer.api.post(`/payments/${transfer.id}/cancel`)).status).toBe(409);
});

test('cancelling what was just paid approves it', async () => {
  const { mock, start, cancel, money } = await useCardDebtor();
  const { id } = await start();
  mock.charge(id);
  expect((await cancel(id)).status).toBe('approved');
  expect(await money()).toEqual(PAID);
});

test('an abandoned checkout stays processing until the processor confirms the cancellation', async () => {
  const { mock, send, start, poll, money, sweepAt } = await useCardDebtor();
  const { id } = await start();
  await sweepAt(ABANDON_MINUTES - 1);
  expect(mock.calls).not.toContain('DELETE');

  mock.faults.ignoresCancel = true;
  await sweepAt(ABANDON_MINUTES);
  expect(mock.calls).toContain('DELETE');
  expect(await money()).toEqual(WAITING);
  expect((await poll(id)).checkoutUrl).toBeNull();
  expect((await send()).body.code).toBe('card_in_progress');

  mock.faults.ignoresCancel = false;
  await sweepAt(ABANDON_MINUTES + 1);
  expect(await money()).toEqual(FAILED);
  expect((await poll(id)).failureReason).toBe('abandoned');
});

test('a payment whose sheet was never handed out is cancelled at once, and closed at the processor later', async () => {
  const { customer, mock, send, cancel, money, sweepAt } = await useCardDebtor();
  mock.faults.losesReplies = true;
  await send();
  const [{ id }] = (await customer.api.read('/home')).unsettledPayments;
  await cancel(id);
  expect(await money()).toEqual(FAILED);

  mock.faults.losesReplies = false;
  await sweepAt(1);
  expect(mock.orders.get(id)!.ended).toBe('voided');
});

test('money taken after a cancellation is one new payment, and stops a retry under way', async () => {
  const { mock, start, cancel, poll, deliver, money, alerts } = await useCardDebtor();
  const { id } = await start();
  await cancel(id);
  const retry = await start();
  const late = mock.charge(id);
  await Promise.all([deliver(late), deliver(late), deliver(late)]);

  expect((await poll(retry.id)).failureReason).toBe('cancelled');
  expect(await money()).toEqual({ ...PAID, payments: ['failed', 'failed', 'approved'] });
  const [alert, ...others] = await alerts();
  expect([alert.kind, others]).toEqual(['late_capture', []]);
  expect(await poll(alert.paymentId)).toMatchObject({ method: 'card', status: 'approved' });
});

test('a checkout that is charged twice gives the second charge as credit', async () => {
  const { mock, start, deliver, money } = await useCardDebtor();
  const { id } = await start();
  mock.charge(id);
  const twice = mock.charge(id);
  await deliver(twice);
  await deliver(twice);
  expect(await money()).toEqual({
    balance: -2500,
    payments: ['approved', 'approved'],
    receipts: 2,
  });
});

test('the sweep finds late money that no callback announces', async () => {
  const { mock, start, cancel, money, sweepAt } = await useCardDebtor();
  const { id } = await start();
  await cancel(id);
  await sweepAt(60);
  mock.charge(id);
  await sweepAt(120);
  expect(await money()).toEqual(PAID_LATE);
});

test('the sweep lets go of old checkouts, until a callback brings one back', async () => {
  const { mock, start, cancel, deliver, money, sweepAt } = await useCardDebtor();
  const { id } = await start();
  await cancel(id);
  const week = WATCH_DAYS * 24 * 60;
  await sweepAt(week);
  mock.calls.length = 0;
  await sweepAt(2 * week);
  expect(mock.calls).toEqual([]);

  mock.faults.down = true;
  expect(await deliver(mock.charge(id))).toBe(503);
  mock.faults.down = false;
  await sweepAt(2 * week + 1);
  expect(await money()).toEqual(PAID_LATE);
});
