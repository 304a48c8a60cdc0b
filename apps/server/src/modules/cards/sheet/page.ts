import escape from 'escape-html';
import { FAILING_AMOUNT } from '../../../adapters/stand-in';
import type { StandInRow } from '../../../db/tables/cards';
import { Reader } from '../../../wording';
import { STYLE } from './style';

const en = {
  processor: 'Card stand-in',
  title: 'Pay by card',
  payTo: 'Pay to',
  warning: 'This is a test payment. No real card is asked for and no money moves.',
  choose: 'Choose a test card',
  approve: 'Approve',
  approveHint: 'A card that pays',
  failingHint: 'This test amount fails for lack of funds',
  decline: 'Decline',
  declineHint: 'A card that the bank refuses',
  cancel: 'Cancel',
  closed: 'This checkout is closed.',
  back: 'See the payment',
};

const es: typeof en = {
  processor: 'Simulador de tarjetas',
  title: 'Pagar con tarjeta',
  payTo: 'Pagar a',
  warning: 'Este es un pago de prueba. No se pide una tarjeta real ni se mueve dinero.',
  choose: 'Elige una tarjeta de prueba',
  approve: 'Aprobar',
  approveHint: 'Una tarjeta que paga',
  failingHint: 'Este monto de prueba falla por falta de fondos',
  decline: 'Rechazar',
  declineHint: 'Una tarjeta que el banco rechaza',
  cancel: 'Cancelar',
  closed: 'Este pago ya está cerrado.',
  back: 'Ver el pago',
};

const SHAPES = {
  card: '<rect x="2" y="5" width="20" height="14" rx="2"/><path d="M2 10h20"/>',
  approve: '<path d="m5 13 4 4L19 7"/>',
  decline: '<path d="m6 6 12 12M18 6 6 18"/>',
};

function icon(name: keyof typeof SHAPES): string {
  return `<svg viewBox="0 0 24 24" aria-hidden="true">${SHAPES[name]}</svg>`;
}

function cardButton(card: 'approve' | 'decline', label: string, hint: string): string {
  return `<button name="card" value="${card}">
    <span class="disc ${card}">${icon(card)}</span>
    <span>${label} <span class="quiet">${hint}</span></span>
  </button>`;
}

/** The form has no action, so it posts back to whatever address showed it. */
function choices(checkout: StandInRow, words: typeof en): string {
  if (checkout.decidesAt !== null) {
    const back = escape(new URL(checkout.returnUrl).pathname);
    return `<h2>${words.closed}</h2><a class="leave" href="${back}">${words.back}</a>`;
  }
  const approveHint = checkout.amount === FAILING_AMOUNT ? words.failingHint : words.approveHint;
  return `<form method="post">
    <h2>${words.choose}</h2>
    ${cardButton('approve', words.approve, approveHint)}
    ${cardButton('decline', words.decline, words.declineHint)}
    <button class="leave" name="card" value="cancel">${words.cancel}</button>
  </form>`;
}

/** In the language that the customer chose in the app, which the browser may not share. */
export function sheetPage(checkout: StandInRow): string {
  const reader = new Reader(checkout.language);
  const words = reader.say({ en, es });
  return `<!doctype html>
<html lang="${reader.language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <link rel="icon" href="data:,">
  <title>TEST · ${words.title}</title>
  <style>${STYLE}</style>
</head>
<body>
  <header>${icon('card')} ${words.processor} <span class="test">TEST</span></header>
  <main>
    <h1>${words.title}</h1>
    <section>
      <p class="quiet">${words.payTo} ${escape(checkout.merchant)}</p>
      <p class="amount">${escape(reader.money(checkout.amount, checkout))}</p>
    </section>
    <p class="test">${words.warning}</p>
    ${choices(checkout, words)}
  </main>
</body>
</html>`;
}
