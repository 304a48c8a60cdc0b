// An adapter as an operator would write it: plain JavaScript, here for the mock processor's API.
import { createHmac, timingSafeEqual } from 'node:crypto';

const FAILURES = { refused: 'declined', no_funds: 'insufficient_funds', voided: 'cancelled' };

export function connect(baseUrl, secret) {
  async function call(method, path, signal, body) {
    const headers = { authorization: `Bearer ${secret}` };
    const response = await fetch(baseUrl + path, { method, headers, signal, body });
    if (response.status === 404) return null;
    if (!response.ok) throw new Error(`${method} answered ${response.status}`);
    return response.json();
  }
  const orderPath = ({ reference }) => `/orders/${encodeURIComponent(reference)}`;

  /** @type {import('../../../src/adapters/card-processor').CardProcessor} */
  const processor = {
    name: 'mock',
    async startCheckout(request, signal) {
      const order = await call('PUT', orderPath(request), signal, JSON.stringify(request));
      return { processorRef: order.id, checkoutUrl: order.sheet };
    },
    async lookUp(key, signal) {
      const order = await call('GET', orderPath(key), signal);
      if (!order) return null;
      if (order.charges.length > 0) return { state: 'paid', captures: order.charges };
      return order.ended ? { state: 'failed', reason: FAILURES[order.ended] } : { state: 'open' };
    },
    async cancel(key, signal) {
      await call('DELETE', orderPath(key), signal);
    },
    async readCallback({ headers, body }) {
      const expected = createHmac('sha256', secret).update(body).digest();
      const given = Buffer.from(String(headers['x-signature']), 'hex');
      if (given.length !== expected.length || !timingSafeEqual(given, expected)) return null;
      const { order } = JSON.parse(Buffer.from(body).toString());
      return order ? [{ reference: order.reference, processorRef: order.id }] : [];
    },
  };

  /** @type {import('../../../src/adapters/card-processor').TestCards} */
  const testCards = {
    async submit({ checkoutUrl }, card) {
      const response = await fetch(checkoutUrl, { method: 'POST', body: card });
      const { headers, body } = await response.json();
      return { headers, body: Buffer.from(body) };
    },
  };
  return { processor, testCards };
}
