import { describe, expect, test } from 'vitest';
import { deliver } from '../../assets/card-examples/mocks/server.mjs';
import { ABANDON_MINUTES } from '../../src/modules/cards/reconcile';
import { ok } from '../support/client';
import { useDebtor, usePortal } from '../support/use-portal';
import { FAILED, PAID, useCardDebtor, WAITING } from './support/checkout';
import { KINDS } from './support/example';
import { comeBack, EMAIL, useExample, useKind } from './support/kind';

describe.each(KINDS)('%s', kind => {
  test('declined, cancelled, abandoned, and then approved with a return that comes twice', async () => {
    const { mock, start, press, finish, poll, cancel, money, alerts, sweepAt } =
      await useKind(kind);
    const declined = await start();
    expect(await finish(declined, 'decline')).toBe(`/payments/${declined.id}`);
    expect((await poll(declined.id)).failureReason).toBe('declined');

    const left = await start();
    await finish(left, 'cancel');
    expect((await cancel(left.id)).failureReason).toBe('cancelled');

    const abandoned = await start();
    await sweepAt(ABANDON_MINUTES);
    expect((await poll(abandoned.id)).failureReason).toBe('abandoned');

    const paid = await start();
    const { returned } = press(paid, 'approve');
    const page = `/payments/${paid.id}`;
    expect(await Promise.all([comeBack(returned), comeBack(returned)])).toEqual([page, page]);
    expect(await comeBack(returned)).toBe(page);
    await poll(paid.id);
    expect(await money()).toEqual({
      ...PAID,
      payments: ['failed', 'failed', 'failed', 'approved'],
    });
    expect(await alerts()).toEqual([]);
    expect(
      mock.calls.filter(call => call === `PUT /transactions/${paid.processorRef}`),
    ).toHaveLength(kind === 'confirm-on-return' ? 1 : 0);
  });

  test('a return by itself approves nothing, and one that never comes loses nothing', async () => {
    const { mock, start, press, poll, money, sweepAt } = await useKind(kind);
    const payment = await start();
    const { processorRef: token } = payment;
    const order = mock.orders.get(token);
    const claim = `token=${token}&status=paid`;
    const to = order.return_url ?? order.urlReturn;
    await comeBack({ to, method: 'POST', query: claim, body: claim });
    expect((await poll(payment.id)).checkoutUrl).toBe(payment.checkoutUrl);
    expect(await money()).toEqual(WAITING);

    press(payment, 'approve');
    await sweepAt(ABANDON_MINUTES);
    // Without the merchant's confirmation, that kind never takes the money.
    expect(await money()).toEqual(kind === 'confirm-on-return' ? FAILED : PAID);
    expect(order.status === 'INITIALIZED').toBe(kind === 'confirm-on-return');
  });

  test('a start whose reply is lost leaves one checkout that can be paid', async () => {
    const { mock, send, start, finish, money } = await useKind(kind);
    mock.faults.losesReplies = /POST/;
    expect((await send()).status).toBe(503);
    mock.faults.losesReplies = null;
    const [first, second] = await Promise.all([start(), start()]);
    expect(second).toMatchObject({ id: first.id, checkoutUrl: first.checkoutUrl });
    await finish(first);
    expect(await money()).toEqual(PAID);
  });
});

test("a signature over the callback's query string is checked", async () => {
  const { start, press, money } = await useKind('signed-webhook');
  const { callback } = press(await start(), 'approve');
  expect((await deliver({ ...callback, query: `${callback.query}0` })).status).toBe(401);
  expect(await money()).toEqual(WAITING);
  expect((await deliver(callback)).status).toBe(200);
  expect(await money()).toEqual(PAID);
});

test('an adapter with none of the newer parts takes its payer back by POST too', async () => {
  const { mock, start } = await useCardDebtor();
  const { id } = await start();
  const returned = { to: mock.orders.get(id)!.returnUrl, method: 'POST', query: '', body: 'a=b' };
  expect(await comeBack(returned)).toBe(`/payments/${id}`);
});

describe('a checkout that the merchant confirms', () => {
  test('is entered by a form whose fields stay text, until its token expires', async () => {
    const { mock, start, poll, sweepAt } = await useKind(
      'confirm-on-return',
      `{ ...processor, async startCheckout(...call) {
        const checkout = await processor.startCheckout(...call);
        return { ...checkout, form: { ...checkout.form, note: '"><script>' } };
      } }`,
    );
    const unused = await start();
    await sweepAt(4);
    expect((await poll(unused.id)).status).toBe('processing');
    await sweepAt(5);
    expect((await poll(unused.id)).failureReason).toBe('abandoned');

    const { id, checkoutUrl, processorRef } = await start();
    const page = await (await fetch(checkoutUrl)).text();
    expect(page).toContain(`action="${mock.url}/sheet"`);
    expect(page).toContain(`name="token" value="${processorRef}"`);
    expect(page).toContain('value="&quot;&gt;&lt;script&gt;"');
    await sweepAt(12);
    expect((await poll(id)).status).toBe('processing');
    expect(await comeBack({ to: checkoutUrl, method: 'GET', query: '' })).toBe(`/payments/${id}`);
    expect((await poll(id)).failureReason).toBe('abandoned');
  });

  test('is confirmed for a payer who entered in time and came back late', async () => {
    const { start, finish, money, sweepAt } = await useKind('confirm-on-return');
    const payment = await start();
    await (await fetch(payment.checkoutUrl)).text();
    await sweepAt(9);
    await finish(payment);
    expect(await money()).toEqual(PAID);
  });

  test('keeps its return while the processor is down, and cannot be cancelled meanwhile', async () => {
    const { mock, start, finish, cancel, money, sweepAt } = await useKind('confirm-on-return');
    const payment = await start();
    mock.faults.down = true;
    expect(await finish(payment)).toBe(`/payments/${payment.id}`);
    const { checkoutUrl, events } = await cancel(payment.id);
    expect([checkoutUrl, events.length]).toEqual([null, 1]);

    mock.faults.down = false;
    mock.faults.losesReplies = /PUT/;
    await sweepAt(1);
    expect(await money()).toEqual(WAITING);
    await sweepAt(2);
    expect(await money()).toEqual(PAID);
    expect(mock.calls.filter(call => call.startsWith('PUT'))).toHaveLength(1);
  });

  test('is never confirmed once its invoice was paid in another way', async () => {
    const { portal, customer, mock, start, finish, money } = await useKind('confirm-on-return');
    const payment = await start();
    await portal.addApprovedTransfer(customer);
    await finish(payment);
    expect(await money()).toEqual({ ...PAID, payments: ['failed', 'approved'] });
    expect(mock.orders.get(payment.processorRef).status).toBe('INITIALIZED');
  });
});

test('money for a checkout that the processor could not cancel is recorded', async () => {
  const { start, finish, cancel, money } = await useKind('posted-return');
  const payment = await start();
  await cancel(payment.id);
  expect(await money()).toEqual(FAILED);
  await finish(payment);
  expect(await money()).toEqual({ ...PAID, payments: ['failed', 'approved'] });
});

test('payer details are asked only where needed, checked, and offered again next time', async () => {
  const { customer, mock, send, cancel } = await useKind('posted-return');
  const asked = async () => (await customer.api.read('/card-payer')).details;
  expect(await asked()).toEqual([{ detail: 'email', value: null }]);
  for (const email of [undefined, 'payer'])
    expect((await send({ email })).body.fields).toEqual({ email: expect.any(String) });
  const { id, processorRef } = ok(await send({ phone: '555 0100' }));
  expect(mock.orders.get(processorRef).email).toBe(EMAIL);
  await cancel(id);
  expect(await asked()).toEqual([{ detail: 'email', value: EMAIL }]);

  const plain = await useCardDebtor();
  expect((await plain.customer.api.read('/card-payer')).details).toEqual([]);
  const body = { invoiceIds: [plain.invoice.id], email: EMAIL };
  const started = ok(await plain.customer.api.post('/payments/card', body));
  expect(JSON.stringify(plain.mock.orders.get(started.id))).not.toContain(EMAIL);
});

describe('whether cards work in a branch', () => {
  const problemsOf = async ({ owner }: any, currency: string) =>
    (await owner.read(`/card-processor?currency=${currency}`)).problems;

  test('a live portal says what is missing: an adapter, keys, the currency or an address', async () => {
    const bare = await usePortal({ env: { PORTAL_MODE: 'live' } });
    expect(await problemsOf(bare, 'USD')).toEqual([{ kind: 'no_adapter', detail: null }]);

    const mock = await useExample('confirm-on-return');
    const live = await useDebtor({
      env: { PORTAL_MODE: 'live', CARD_PROCESSOR: mock.adapterPath() },
    });
    mock.faults.down = true;
    expect(await problemsOf(live, 'USD')).toEqual([
      { kind: 'no_answer', detail: 'checkAccount: it answered 503' },
      { kind: 'currency', detail: 'CLP' },
      { kind: 'address', detail: live.portal.url },
    ]);
    expect((await live.customer.api.read('/home')).cardAvailable).toBe(false);
    const refused = await live.customer.api.post('/payments/card', {
      invoiceIds: [live.invoice.id],
    });
    expect(refused.body.code).toBe('card_unavailable');

    mock.faults.down = false;
    ok(await live.owner.patch('/portal', { publicUrl: 'https://192.168.1.5' }));
    expect(await problemsOf(live, 'CLP')).toMatchObject([{ kind: 'address' }]);
    ok(await live.owner.patch('/portal', { publicUrl: 'https://pay.example.com' }));
    expect(await problemsOf(live, 'CLP')).toEqual([]);
  });

  test('an adapter with no account check is tried with a look-up', async () => {
    const debtor = await useCardDebtor();
    expect(await debtor.owner.read('/card-processor')).toMatchObject({
      tested: true,
      problems: [],
    });
    debtor.mock.faults.down = true;
    expect(await problemsOf(debtor, 'USD')).toMatchObject([{ kind: 'no_answer' }]);
  });
});
