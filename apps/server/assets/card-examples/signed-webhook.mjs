// An example adapter for a processor that takes the payer by redirect and signs its webhooks.
// It speaks to mocks/signed-webhook.mjs, whose sessions are found only by the processor's own id.
import { createHmac, timingSafeEqual } from 'node:crypto';

const { CARD_API_URL: api, CARD_API_KEY: apiKey } = process.env;
const FAILURES = { declined: 'declined', expired: 'cancelled' };

async function call(method, path, signal, body) {
  const headers = { authorization: `Bearer ${apiKey}` };
  const response = await fetch(api + path, { method, headers, signal, body: JSON.stringify(body) });
  // 404 and 422 are answers. Anything else that fails leaves the outcome unknown.
  if (response.status === 404) return null;
  if (!response.ok && response.status !== 422) throw new Error(`it answered ${response.status}`);
  return response.json();
}

const pathOf = processorRef => `/sessions/${encodeURIComponent(processorRef)}`;

/** @type {import('isp-payment-portal/card-processor').CardProcessor} */
export default {
  name: 'Signed webhook example',
  findsByReference: false,

  async startCheckout({ reference, amount, currency, returnUrl, callbackUrl }, signal) {
    const order = { reference, amount, currency, return_url: returnUrl, webhook_url: callbackUrl };
    const session = await call('POST', '/sessions', signal, order);
    return { processorRef: session.id, checkoutUrl: session.url };
  },

  async lookUp({ processorRef }, signal) {
    const session = await call('GET', pathOf(processorRef), signal);
    if (!session) return null;
    if (session.status === 'open') return { state: 'open' };
    if (session.status !== 'paid') return { state: 'failed', reason: FAILURES[session.status] };
    const { id, amount, currency, amount_refunded, amount_disputed } = session.charge;
    const capture = {
      id,
      amount,
      currency,
      refunded: amount_refunded,
      chargedBack: amount_disputed,
    };
    return { state: 'paid', captures: [capture] };
  },

  async cancel({ processorRef }, signal) {
    await call('POST', `${pathOf(processorRef)}/expire`, signal);
  },

  // The signature covers the id in the query string, and not the body.
  async readCallback({ headers, query }, signal) {
    const id = new URLSearchParams(query).get('session');
    const expected = createHmac('sha256', apiKey).update(`${id};${headers['x-time']}`).digest();
    const given = Buffer.from(String(headers['x-signature']), 'hex');
    if (given.length !== expected.length || !timingSafeEqual(given, expected)) return null;
    const session = await call('GET', pathOf(id), signal);
    return session ? [{ reference: session.reference, processorRef: id }] : [];
  },

  async refund({ processorRef, amount }, signal) {
    const { error } = await call('POST', `${pathOf(processorRef)}/refunds`, signal, { amount });
    return error ? { state: 'refused', reason: error } : { state: 'refunded' };
  },

  async checkAccount(signal) {
    await call('GET', '/account', signal);
  },
};

export { testCards } from './mocks/test-cards.mjs';
