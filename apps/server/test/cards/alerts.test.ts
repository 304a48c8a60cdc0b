import { expect, test } from 'vitest';
import { ABANDON_MINUTES, UNCONFIRMED_MINUTES } from '../../src/modules/cards/reconcile';
import { type Client, ok } from '../support/client';
import { FAILED, PAID, useCardDebtor, WAITING } from './support/checkout';

const OVERDUE = ABANDON_MINUTES + UNCONFIRMED_MINUTES;
const reason = 'Refunded at the processor';

const resolve = (staff: Client, id: string, body: object = { reason }) =>
  staff.post(`/card-alerts/${id}/resolve`, body);

test.each([
  { amount: 2499, currency: 'USD', currencyDigits: 2 },
  { amount: 2501, currency: 'USD', currencyDigits: 2 },
  { amount: 2500, currency: 'CLP', currencyDigits: 0 },
])('a charge of $amount $currency approves nothing and is shown to staff once', async reported => {
  const { owner, mock, send, start, deliver, money, alerts, sweepAt } = await useCardDebtor();
  const { id, processorRef } = await start();
  const wrong = mock.charge(id, reported);
  expect([await deliver(wrong), await deliver(wrong)]).toEqual([200, 200]);
  expect((await send()).status).toBe(409);
  await sweepAt(ABANDON_MINUTES);
  await sweepAt(OVERDUE);

  expect(await money()).toEqual(WAITING);
  expect(await alerts()).toMatchObject([
    {
      kind: 'amount_mismatch',
      paymentId: id,
      processorRef,
      customerName: 'Sample Customer',
      expected: { amount: 2500, currency: 'USD', currencyDigits: 2 },
      reported,
    },
  ]);
  expect((await owner.read('/dashboard')).cardAlerts).toBe(1);
});

test('resolving needs a reason, happens once, is audited and frees the invoice', async () => {
  const { owner, mock, send, start, deliver, money, alerts } = await useCardDebtor();
  const wrong = mock.charge((await start()).id, { amount: 25 });
  await deliver(wrong);
  const [{ id }] = await alerts();
  expect((await resolve(owner, id, {})).status).toBe(422);
  const replies = await Promise.all([resolve(owner, id), resolve(owner, id)]);
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);

  await deliver(wrong);
  expect(await alerts()).toEqual([]);
  expect(await money()).toEqual(FAILED);
  expect((await owner.read(`/audit?entityId=${id}`)).items).toMatchObject([
    { action: 'card_alert.resolve', reason, after: { status: 'failed' } },
  ]);
  expect((await send()).status).toBe(200);
});

test('staff see only the alerts of their branches', async () => {
  const { portal, branch, customer, mock, start, deliver, alerts } = await useCardDebtor();
  await deliver(mock.charge((await start()).id, { amount: 25 }));
  const [{ id }] = await alerts();
  const south = await portal.addBranch({ name: 'South' });
  const { api: outsider } = await portal.addAdmin([south]);
  const { api: insider } = await portal.addAdmin([branch]);

  expect((await outsider.read('/card-alerts')).items).toEqual([]);
  expect((await outsider.read('/dashboard')).cardAlerts).toBe(0);
  expect((await outsider.get(`/card-alerts?branchId=${branch.id}`)).status).toBe(404);
  expect((await resolve(outsider, id)).status).toBe(404);
  expect((await customer.api.get('/card-alerts')).status).toBe(403);
  expect((await portal.owner.read(`/card-alerts?branchId=${south.id}`)).items).toEqual([]);
  expect(ok(await resolve(insider, id)).resolution).toBe(reason);
});

test('money for a checkout that is not on record is shown to owners', async () => {
  const { portal, owner, branch, mock, start, deliver, money, alerts } = await useCardDebtor();
  const order = mock.orders.get((await start()).id)!;
  mock.open({ ...order, reference: 'elsewhere' });
  await deliver(mock.end('elsewhere'));
  expect(await alerts()).toEqual([]);

  const stray = mock.charge('elsewhere');
  expect([await deliver(stray), await deliver(stray)]).toEqual([200, 200]);
  const shown = await alerts();
  expect(shown).toMatchObject([
    { kind: 'unknown_reference', paymentId: null, expected: null, reported: { amount: 2500 } },
  ]);
  expect((await (await portal.addAdmin([branch])).api.read('/card-alerts')).items).toEqual([]);
  ok(await resolve(owner, shown[0].id));
  expect(await money()).toEqual(WAITING);
});

test('a long silence is shown to staff, and withdrawn when the processor answers', async () => {
  const { mock, start, money, alerts, sweepAt } = await useCardDebtor();
  mock.charge((await start()).id);
  mock.faults.down = true;
  await sweepAt(ABANDON_MINUTES);
  await sweepAt(OVERDUE - 1);
  expect(await alerts()).toEqual([]);
  await sweepAt(OVERDUE);
  await sweepAt(OVERDUE + 1);
  expect(await alerts()).toMatchObject([{ kind: 'unconfirmed', reported: null }]);

  mock.faults.down = false;
  await sweepAt(OVERDUE + 2);
  expect(await alerts()).toEqual([]);
  expect(await money()).toEqual(PAID);
});

test('money is not lost when staff give up on a silent processor', async () => {
  const { owner, mock, start, money, alerts, sweepAt } = await useCardDebtor();
  mock.charge((await start()).id);
  mock.faults.down = true;
  await sweepAt(ABANDON_MINUTES);
  await sweepAt(OVERDUE);
  ok(await resolve(owner, (await alerts())[0].id));
  const month = 30 * 24 * 60;
  await sweepAt(month);
  expect(await money()).toEqual(FAILED);

  mock.faults.down = false;
  await sweepAt(2 * month);
  expect(await money()).toEqual({ ...PAID, payments: ['failed', 'approved'] });
});
