import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { deliver } from '../../assets/card-examples/mocks/server.mjs';
import { TEST_REFUNDS } from '../../src/adapters/stand-in';
import { cardKinds } from '../../src/db/migrations/011-card-kinds';
import { forEngine } from '../../src/db/steps';
import { UNDECIDED_MINUTES } from '../../src/modules/cards/refunds/watch';
import { ok } from '../support/client';
import { payByCard } from '../support/stand-in';
import { useDebtor } from '../support/use-portal';
import { cardSteps, useCardDebtor } from './support/checkout';
import { type Kind, KINDS } from './support/example';
import { useKind } from './support/kind';

const reason = 'Paid twice';

/** A card payment of 2,500. With `inCredit`, its invoice is then voided, so all of it is credit. */
async function usePaid(kind: Kind, inCredit = true) {
  const debtor = await useKind(kind);
  const { owner, customer, invoice, mock, start, finish } = debtor;
  const payment = await start();
  await finish(payment);
  if (inCredit) ok(await owner.post(`/invoices/${invoice.id}/void`, { reason }));
  const path = `/payments/${payment.id}`;
  return {
    ...debtor,
    payment,
    path,
    order: mock.orders.get(payment.processorRef),
    refund: (amount: number, more = {}, headers?: Record<string, string>) =>
      owner.post(`${path}/refund`, { amount, reason, ...more }, headers),
    statuses: async () => (await owner.read(`${path}/card`)).refunds.map((it: any) => it.status),
    balance: async () => (await debtor.money()).balance,
    sent: () => mock.calls.filter(call => /^POST .*refund/.test(call)).length,
    notices: async () =>
      (await customer.api.read('/notifications')).items.filter((it: any) =>
        /refund/i.test(it.title),
      ),
  };
}

test.each(KINDS)('%s: a part and then the rest go back, and no more', async kind => {
  const { refund, statuses, balance, sent, notices, alerts } = await usePaid(kind);
  ok(await refund(1000));
  expect(await statuses()).toEqual(['refunded']);
  expect((await refund(1501)).body.fields.amount).toMatch(/1,500 of this payment is left/);
  ok(await refund(1500));
  expect(await statuses()).toEqual(['refunded', 'refunded']);
  expect([await balance(), sent(), (await notices()).length]).toEqual([0, 2, 2]);
  expect(await alerts()).toEqual([]);
});

test('only an owner sends a refund, and only out of unspent credit', async () => {
  const { portal, branch, path, refund, sent } = await usePaid('signed-webhook', false);
  expect((await refund(100)).body.fields.amount).toMatch(/unspent credit/);
  const { api: admin } = await portal.addAdmin([branch]);
  expect((await admin.post(`${path}/refund`, { amount: 100, reason })).status).toBe(403);
  expect(sent()).toBe(0);
});

test("a double press, a retry and a colleague's stale form send one refund", async () => {
  const { refund, balance, sent } = await usePaid('signed-webhook');
  const press = () => refund(500, { refundedBefore: 0 }, { 'idempotency-key': 'once' });
  const replies = [...(await Promise.all([press(), press()])), await press()];
  expect(new Set(replies.map(reply => ok(reply).id)).size).toBe(1);
  expect((await refund(500, { refundedBefore: 0 })).body.code).toBe('outdated');
  expect([await balance(), sent()]).toEqual([-2000, 1]);
});

test('a refusal gives the credit back, and the customer hears nothing', async () => {
  const { order, refund, balance, notices } = await usePaid('signed-webhook');
  order.charge.amount_refunded = 2000;
  expect(ok(await refund(1000))).toMatchObject({
    status: 'not_made',
    cancelReason: 'The amount is more than is left of the charge.',
  });
  expect([await balance(), await notices()]).toEqual([-2500, []]);
});

describe('a refund with no answer', () => {
  test('is proven by the processor if it was made', async () => {
    const { mock, refund, statuses, balance, sent, alerts, sweepAt } =
      await usePaid('confirm-on-return');
    mock.faults.losesReplies = /refunds/;
    expect(ok(await refund(1000)).status).toBe('unknown');
    expect(await alerts()).toMatchObject([{ kind: 'refund_unknown' }]);
    await sweepAt(1);
    expect(await alerts()).toEqual([]);
    expect([await statuses(), await balance(), sent()]).toEqual([['refunded'], -1500, 1]);
  });

  test('otherwise stays unknown, is never sent again, and waits for an owner', async () => {
    const { owner, mock, refund, statuses, balance, sent, alerts, sweepAt } =
      await usePaid('signed-webhook');
    mock.faults.down = true;
    const { id } = ok(await refund(1000));
    mock.faults.down = false;
    await sweepAt(60 * 24 * 30);
    expect((await refund(1000)).body.code).toBe('refund_undecided');
    expect([await statuses(), await balance(), sent()]).toEqual([['unknown'], -1500, 1]);

    const [alert] = await alerts();
    expect(alert.remedy).toMatchObject({ action: 'settle_refund', id, amount: 1000 });
    expect((await owner.post(`/card-alerts/${alert.id}/resolve`, { reason })).status).toBe(409);
    const settle = (made: boolean) => owner.post(`/card-refunds/${id}/settle`, { made, reason });
    expect(ok(await settle(false)).status).toBe('not_made');
    expect((await settle(true)).status).toBe(409);
    expect([await balance(), await alerts()]).toEqual([-2500, []]);
  });

  test('is not proven by an earlier refund made at the processor', async () => {
    const { mock, order, refund, statuses } = await usePaid('signed-webhook');
    order.charge.amount_refunded = 1000;
    await statuses();
    mock.faults.down = true;
    ok(await refund(1000));
    mock.faults.down = false;
    expect(await statuses()).toEqual(['unknown']);
  });
});

test('a pending refund is watched, and shown to staff after a week', async () => {
  const { mock, refund, alerts, notices, sweepAt } = await usePaid('posted-return');
  mock.faults.slowRefunds = true;
  expect(ok(await refund(2500)).status).toBe('pending');
  await sweepAt(60);
  expect([await alerts(), await notices()]).toEqual([[], []]);
  await sweepAt(UNDECIDED_MINUTES.pending);
  expect(await alerts()).toMatchObject([{ kind: 'refund_unknown' }]);

  mock.faults.slowRefunds = false;
  await sweepAt(UNDECIDED_MINUTES.pending + 24 * 60);
  expect([await alerts(), (await notices()).length]).toEqual([[], 1]);
});

test('without the method, staff record a second charge that they refunded at the processor', async () => {
  const { portal, owner, branch, mock, start, deliver, money, alerts } = await useCardDebtor();
  const { id: first } = await start();
  mock.charge(first);
  await deliver(mock.charge(first));
  const [{ remedy }] = await alerts();
  expect(remedy).toMatchObject({ action: 'record_refund', amount: 2500 });
  const body = { amount: 2500, reason };
  expect((await owner.post(`/payments/${remedy.id}/refund`, body)).body.code).toBe(
    'refund_by_hand',
  );

  const { api: admin } = await portal.addAdmin([branch]);
  const { id } = ok(await admin.post(`/payments/${remedy.id}/record-refund`, body));
  expect([(await money()).balance, await alerts()]).toEqual([0, []]);
  ok(await owner.post(`/card-refunds/${id}/settle`, { made: false, reason: 'A mistake' }));
  expect((await money()).balance).toBe(-2500);
});

test('an upgrade finds the checkout of each earlier capture, late ones included', async () => {
  const { portal, mock, start, deliver } = await useCardDebtor();
  const { db } = portal.ctx;
  const { id } = await start();
  mock.charge(id);
  await deliver(mock.charge(id));
  await db.updateTable('card_captures').set({ checkoutId: null }).execute();
  for (const step of cardKinds)
    if (typeof step === 'string' && step.startsWith('UPDATE card_captures'))
      await sql.raw(forEngine(step, 'sqlite')).execute(db);
  const captures = await db.selectFrom('card_captures').select('checkoutId').execute();
  expect(captures).toEqual([{ checkoutId: id }, { checkoutId: id }]);
});

describe('money that goes back without the portal', () => {
  test('a chargeback changes no books, and its alert goes with the reversal', async () => {
    const { owner, payment, path, press, balance, alerts } = await usePaid('signed-webhook', false);
    const { callback } = press(payment, 'chargeback');
    await deliver(callback);
    await deliver(callback);
    expect(await balance()).toBe(0);
    expect(await alerts()).toMatchObject([
      { kind: 'chargeback', remedy: { action: 'reverse', id: payment.id, amount: 2500 } },
    ]);
    ok(await owner.post(`${path}/reverse`, { reason: 'Chargeback' }));
    expect([await balance(), await alerts()]).toEqual([2500, []]);
    expect((await owner.read('/dashboard')).cardAlerts).toBe(0);
  });

  test('a part refund offers no reversal, and a whole one does, even with no callback', async () => {
    const { order, alerts, sweepAt } = await usePaid('confirm-on-return', false);
    await sweepAt(1);
    order.balance = 2000;
    await sweepAt(60);
    expect(await alerts()).toMatchObject([
      { kind: 'outside_refund', reported: { amount: 500 }, remedy: null },
    ]);
    order.balance = 0;
    await sweepAt(120);
    expect(await alerts()).toMatchObject([{ remedy: { action: 'reverse', amount: 2500 } }]);
  });

  test('a refund of credit is recorded in one step, and cannot be sent as well', async () => {
    const { owner, order, path, refund, statuses, balance, alerts } =
      await usePaid('signed-webhook');
    order.charge.amount_refunded = 2500;
    await statuses();
    expect((await refund(2500)).status).toBe(422);
    expect(await alerts()).toMatchObject([{ remedy: { action: 'record_refund', amount: 2500 } }]);
    ok(await owner.post(`${path}/record-refund`, { amount: 2500, reason }));
    expect([await balance(), await alerts()]).toEqual([0, []]);
  });
});

describe('the stand-in', () => {
  async function useStandIn() {
    const debtor = await useDebtor();
    const { portal, owner, customer, invoice } = debtor;
    const play = async (id: string, event: string) =>
      ok(await owner.post(`/sandbox/card-payments/${id}`, { event }));
    const paid = await payByCard(portal, customer, [invoice.id]);
    return { ...debtor, ...cardSteps(portal, customer), play, paid };
  }

  test('charges twice, refunds, charges back and reuses an id', async () => {
    const { portal, owner, customer, paid, play, alerts, money } = await useStandIn();
    await play(paid.id, 'late_charge');
    const [{ remedy }] = await alerts();
    expect(remedy).toMatchObject({ action: 'refund', amount: 2500 });
    const refund = async (amount: number) =>
      ok(await owner.post(`/payments/${remedy.id}/refund`, { amount, reason }));
    expect((await refund(TEST_REFUNDS.refused)).status).toBe('not_made');
    expect((await refund(2500)).status).toBe('refunded');
    expect([(await money()).balance, await alerts()]).toEqual([0, []]);
    expect((await customer.api.read(`/payments/${remedy.id}/card`)).refunds).toEqual([
      expect.not.objectContaining({ reason }),
    ]);

    await play(paid.id, 'chargeback');
    const invoiceIds = [(await portal.addInvoice(customer)).id];
    await play(ok(await customer.api.post('/payments/card', { invoiceIds })).id, 'reused_capture');
    expect((await alerts()).map((it: any) => it.kind)).toEqual(['chargeback', 'capture_reused']);
  });

  test('whatever refunds race, the books and the processor agree on what went back', async () => {
    const { portal, owner, paid, play, alerts, money } = await useStandIn();
    const amount = fc.oneof(fc.integer({ min: 1, max: 2600 }), fc.constantFrom(402, 408));
    const rounds = fc.array(fc.array(amount, { minLength: 1, maxLength: 3 }), { maxLength: 3 });
    let charged = 0;
    const property = fc.asyncProperty(rounds, async races => {
      await play(paid.id, 'late_charge');
      charged += 2500;
      const path = `/payments/${(await alerts()).at(-1).paymentId}`;
      for (const race of races) {
        const sending = race.map(each => owner.post(`${path}/refund`, { amount: each, reason }));
        for (const { body } of await Promise.all(sending))
          if (body.status === 'unknown')
            ok(await owner.post(`/card-refunds/${body.id}/settle`, { made: false, reason }));
      }
      const { captures } = (await portal.ctx.cards!.lookUp(
        { reference: paid.id, processorRef: null },
        new AbortController().signal,
      )) as any;
      const back = captures.reduce((sum: number, it: any) => sum + (it.refunded ?? 0), 0);
      expect((await money()).balance + charged).toBe(back);
    });
    await fc.assert(property, { seed: 20, numRuns: 8, endOnFailure: true });
  });
});
