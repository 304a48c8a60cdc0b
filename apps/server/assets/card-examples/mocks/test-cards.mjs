// Plays the payer at the mocks. For a real processor, drive its test sheet here instead.

async function press({ checkoutUrl, processorRef }, card) {
  const options = { method: 'POST', body: new URLSearchParams({ token: processorRef, card }) };
  const headers = { accept: 'application/json' };
  return (await fetch(new URL('press', checkoutUrl), { ...options, headers })).json();
}

async function submit(checkout, card) {
  const { returned, callback } = await press(checkout, card);
  return { returned, callback: callback && { ...callback, body: Buffer.from(callback.body) } };
}

/** @type {import('isp-payment-portal/card-processor').TestCards} */
export const testCards = { submit, chargeBack: checkout => press(checkout, 'chargeback') };

/** @type {import('isp-payment-portal/card-processor').TestCards} */
export const testCardsInPesos = {
  submit,
  price: { amount: 15_000, currency: 'CLP', currencyDigits: 0 },
};
