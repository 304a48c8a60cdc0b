// An example adapter for a processor that wants the payer's e-mail, returns them by POST, and sends
// an unsigned callback with only a token. It speaks to mocks/posted-return.mjs.
import { createHmac } from 'node:crypto';

const { CARD_API_URL: api, CARD_API_KEY: apiKey } = process.env;
const LIFE_SECONDS = 900;

async function call(method, path, signal, fields) {
  const params = new URLSearchParams(fields);
  params.sort();
  params.set(
    's',
    createHmac('sha256', apiKey)
      .update([...params].flat().join(''))
      .digest('hex'),
  );
  const response = await (method === 'GET'
    ? fetch(`${api}${path}?${params}`, { signal })
    : fetch(api + path, { method, body: params, signal }));
  // 400 is an answer, with a message. Anything else that fails leaves the outcome unknown.
  if (!response.ok && response.status !== 400) throw new Error(`it answered ${response.status}`);
  return response.json();
}

/** @type {import('isp-payment-portal/card-processor').CardProcessor} */
export default {
  name: 'Posted return example',
  // The peso has no minor unit, so amounts need no conversion.
  currencies: ['CLP'],
  payerDetails: ['email'],
  findsByReference: false,
  cancel: null,

  async startCheckout(request, signal) {
    const { url, token, message } = await call('POST', '/payment/create', signal, {
      commerceOrder: request.reference,
      subject: request.merchant,
      amount: request.amount,
      currency: request.currency,
      email: request.payer.email,
      urlConfirmation: request.callbackUrl,
      urlReturn: request.returnUrl,
      timeout: LIFE_SECONDS,
    });
    if (message) throw new Error(message);
    const checkoutUrl = `${url}?token=${token}`;
    return { processorRef: token, checkoutUrl, expiresInSeconds: LIFE_SECONDS };
  },

  async lookUp({ processorRef: token, saved = '' }, signal) {
    const order = await call('GET', '/payment/getStatus', signal, { token });
    if (!order.status) return null;
    if (order.status === 1) return { state: 'open' };
    if (order.status !== 2)
      return { state: 'failed', reason: order.status === 3 ? 'declined' : 'cancelled' };
    // An order does not list its refunds, so their tokens are what the portal keeps for it.
    let refunded = 0;
    for (const refundToken of saved.split(' ').filter(Boolean)) {
      const refund = await call('GET', '/refund/getStatus', signal, { token: refundToken });
      if (refund.status === 'refunded') refunded += refund.amount;
    }
    const { orderNumber, amount, currency } = order;
    return { state: 'paid', captures: [{ id: String(orderNumber), amount, currency, refunded }] };
  },

  // With no signature, a callback is genuine only if the processor knows its token.
  async readCallback({ body }, signal) {
    const token = new URLSearchParams(Buffer.from(body).toString()).get('token');
    const order = token && (await call('GET', '/payment/getStatus', signal, { token }));
    return order?.status ? [{ reference: order.commerceOrder, processorRef: token }] : null;
  },

  async refund({ refundId, captureId, amount, payer, saved = '' }, signal) {
    const { token, message } = await call('POST', '/refund/create', signal, {
      refundCommerceOrder: refundId,
      orderNumber: captureId,
      receiverEmail: payer.email,
      amount,
    });
    if (message) return { state: 'refused', reason: message };
    return { state: 'pending', saved: `${saved} ${token}`.trim() };
  },

  async checkAccount(signal) {
    await call('GET', '/payment/getStatus', signal, { token: 'none' });
  },
};

export { testCardsInPesos as testCards } from './mocks/test-cards.mjs';
