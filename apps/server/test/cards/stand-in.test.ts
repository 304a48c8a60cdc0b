import { expect, test } from 'vitest';
import { FAILING_AMOUNT } from '../../src/adapters/stand-in-state';
import { ok } from '../support/client';
import { hurryStandIn, payByCard, submitTestCard } from '../support/stand-in';
import { useDebtor } from '../support/use-portal';
import { FAILED, moneyIn, PAID, useCardDebtor, usePatientPolls } from './support/checkout';

async function useCheckout(headers?: Record<string, string>) {
  usePatientPolls();
  const debtor = await useDebtor();
  const { portal, customer, invoice } = debtor;
  const { id, checkoutUrl } = ok(
    await customer.api.post('/payments/card', { invoiceIds: [invoice.id] }, headers),
  );
  return {
    ...debtor,
    id,
    checkoutUrl,
    sheet: async () => (await fetch(checkoutUrl)).text(),
    /** The payment's status after this much more real time. */
    async statusAfter(milliseconds: number) {
      await hurryStandIn(portal, milliseconds);
      return (await customer.api.read(`/payments/${id}`)).status;
    },
  };
}

test('an approved card is processing, then approved with nobody polling and the clock held', async () => {
  const { portal, id, checkoutUrl } = await useCheckout();
  const before = Date.now();
  const reply = await submitTestCard(checkoutUrl, 'approve');
  expect([reply.status, reply.headers.get('location')]).toEqual([303, `/payments/${id}`]);
  const { db } = portal.ctx;
  const row = await db.selectFrom('stand_in_checkouts').selectAll().executeTakeFirstOrThrow();
  expect(row.decidesAt).toBeGreaterThanOrEqual(before + 2000);
  await expect.poll(() => moneyIn(db), { timeout: 30_000, interval: 250 }).toEqual(PAID);
});

test.each([
  ['decline', 'declined'],
  ['cancel', 'cancelled'],
] as const)('the %s button fails the payment as %s', async (card, failureReason) => {
  const { portal, customer, invoice } = await useDebtor();
  expect(await payByCard(portal, customer, [invoice.id], card)).toMatchObject({ failureReason });
  expect(await moneyIn(portal.ctx.db)).toEqual(FAILED);
});

test('the test amount fails even with the approving card', async () => {
  const { portal, customer } = await useDebtor();
  const { id } = await portal.addInvoice(customer, { amount: FAILING_AMOUNT });
  expect((await payByCard(portal, customer, [id])).failureReason).toBe('insufficient_funds');
});

test('a sheet that is never opened confirms by itself', async () => {
  const { statusAfter } = await useCheckout();
  expect(await statusAfter(0)).toBe('processing');
  expect(await statusAfter(10_000)).toBe('approved');
});

test('an opened sheet waits for a card, has no field and no script, and says TEST', async () => {
  const { sheet, statusAfter } = await useCheckout();
  const page = await sheet();
  expect(page).toContain('TEST');
  expect(page).toContain('$25.00');
  expect(page.match(/(?<=name="card" value=")\w+/g)).toEqual(['approve', 'decline', 'cancel']);
  expect(page).not.toMatch(/<(input|script)/);
  expect(await statusAfter(60_000)).toBe('processing');
});

test('the sheet speaks the language of the app that started it', async () => {
  const { sheet } = await useCheckout({ 'accept-language': 'es' });
  expect(await sheet()).toContain('Elige una tarjeta de prueba');
});

test('the form may be multipart, only its first card counts, and any other value is refused', async () => {
  const { portal, checkoutUrl, sheet, statusAfter } = await useCheckout();
  await sheet();
  expect((await submitTestCard(checkoutUrl, '4242424242424242')).status).toBe(422);
  expect((await fetch(checkoutUrl, { method: 'POST' })).status).toBe(422);
  expect((await submitTestCard(`${portal.url}/sandbox/checkout/none`, 'approve')).status).toBe(404);

  const body = new FormData();
  body.set('card', 'decline');
  expect((await fetch(checkoutUrl, { method: 'POST', body, redirect: 'manual' })).status).toBe(303);
  await submitTestCard(checkoutUrl, 'approve');
  expect(await statusAfter(2000)).toBe('failed');
  expect(await sheet()).toContain('This checkout is closed.');
});

test('a cancelled checkout neither takes a card nor confirms by itself', async () => {
  const { portal, customer, id, checkoutUrl } = await useCheckout();
  ok(await customer.api.post(`/payments/${id}/cancel`));
  await submitTestCard(checkoutUrl, 'approve');
  await hurryStandIn(portal, 10_000);
  await portal.runJobs();
  expect(await moneyIn(portal.ctx.db)).toEqual(FAILED);
});

test('the sheet is at the address that the customer used, whatever the public one is', async () => {
  const { portal, owner, customer, invoice } = await useDebtor();
  ok(await owner.patch('/portal', { publicUrl: 'https://pay.example.com' }));
  const originOf = async (invoiceId: string, headers?: Record<string, string>) => {
    const reply = await customer.api.post('/payments/card', { invoiceIds: [invoiceId] }, headers);
    return new URL(ok(reply).checkoutUrl).origin;
  };
  expect(await originOf(invoice.id)).toBe(portal.url);
  const behindProxy = { origin: 'https://localhost:8443' };
  expect(await originOf((await portal.addInvoice(customer)).id, behindProxy)).toBe(
    behindProxy.origin,
  );

  const secure = portal.url.replace('http:', 'https:');
  ok(await owner.patch('/portal', { publicUrl: secure }));
  expect(await originOf((await portal.addInvoice(customer)).id)).toBe(secure);
});

test('a live installation with no adapter has no card payment, callback or sheet', async () => {
  const { portal, customer, invoice } = await useDebtor({ env: { PORTAL_MODE: 'live' } });
  expect((await portal.stranger.read('/portal')).cardProcessorReady).toBe(false);
  expect((await customer.api.read('/home')).cardAvailable).toBe(false);
  const refused = await customer.api.post('/payments/card', { invoiceIds: [invoice.id] });
  expect(refused.body.code).toBe('card_unavailable');
  expect((await portal.stranger.post('/card-callback')).status).toBe(404);
  expect((await submitTestCard(`${portal.url}/sandbox/checkout/any`, 'approve')).status).toBe(404);
});

test("a sandbox with an operator's adapter has no sheet of its own", async () => {
  const { portal } = await useCardDebtor();
  expect((await submitTestCard(`${portal.url}/sandbox/checkout/any`, 'approve')).status).toBe(404);
});
