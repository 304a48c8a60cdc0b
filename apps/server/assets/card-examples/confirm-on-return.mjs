// An example adapter for a processor that is entered by a posted form, and takes the money only when
// the merchant confirms the payer's return. It speaks to mocks/confirm-on-return.mjs.
const { CARD_API_URL: api, CARD_API_KEY: apiKey } = process.env;

async function call(method, path, signal, body) {
  const options = { method, headers: { 'api-key': apiKey }, signal, body: JSON.stringify(body) };
  const response = await fetch(`${api}/transactions${path}`, options);
  // 422 is an answer, with an error_message. Anything else that fails leaves the outcome unknown.
  if (!response.ok && response.status !== 422) throw new Error(`it answered ${response.status}`);
  return response.json();
}

/** @type {import('isp-payment-portal/card-processor').CardProcessor} */
export default {
  name: 'Confirm on return example',
  // Amounts carry no currency. The peso has no minor unit, so they need no conversion either.
  currencies: ['CLP'],
  findsByReference: false,
  cancel: null,
  readCallback: null,

  async startCheckout({ reference, amount, returnUrl }, signal) {
    // An order number holds only 26 characters.
    const buy_order = reference.replaceAll('-', '').slice(-26);
    const order = { buy_order, session_id: reference, amount, return_url: returnUrl };
    const { token, url } = await call('POST', '', signal, order);
    return { processorRef: token, checkoutUrl: url, form: { token }, expiresInSeconds: 300 };
  },

  async confirmReturn({ processorRef: token }, { method, query, body }, signal) {
    const fields = new URLSearchParams(method === 'POST' ? body : query);
    // The processor keeps no trace of a payer who gave up, so the portal remembers it.
    if (fields.get('aborted_token') === token) return { saved: 'aborted' };
    if (fields.get('token') === token) await call('PUT', `/${token}`, signal);
  },

  async lookUp({ processorRef: token, saved }, signal) {
    const { status, amount, balance = amount } = await call('GET', `/${token}`, signal);
    if (!status) return null;
    if (status === 'FAILED') return { state: 'failed', reason: 'declined' };
    if (status === 'INITIALIZED')
      return saved === 'aborted' ? { state: 'failed', reason: 'cancelled' } : { state: 'open' };
    // The short authorisation code repeats among payers, so the token is the capture's id.
    const capture = { id: token, amount, currency: 'CLP', refunded: amount - balance };
    return { state: 'paid', captures: [capture] };
  },

  async refund({ processorRef: token, amount }, signal) {
    const { error_message: reason } = await call('POST', `/${token}/refunds`, signal, { amount });
    return reason ? { state: 'refused', reason } : { state: 'refunded' };
  },

  async checkAccount(signal) {
    await call('GET', '/no-such-token', signal);
  },
};

export { testCardsInPesos as testCards } from './mocks/test-cards.mjs';
