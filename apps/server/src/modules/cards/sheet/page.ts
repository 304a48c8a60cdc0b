import { FAILING_AMOUNT } from '../../../adapters/stand-in-state';
import type { StandInRow } from '../../../db/tables/cards';
import type { Catalogue } from '../../../i18n/catalogue';
import { Reader } from '../../../i18n/reader';
import type { Context } from '../../../runtime/context';
import { disc, html, type Html, htmlPage } from '../../pages/html-page';

type Words = Catalogue['cards']['sheet'];

/** The form has no action, so it posts back to whatever address showed it. */
function cardsForm({ amount }: StandInRow, words: Words): Html {
  return html`<form class="card" method="post">
    <h2>${words.choose}</h2>
    ${amount === FAILING_AMOUNT && html`<p class="quiet small">${words.failingHint}</p>`}
    <button name="card" value="approve">${words.approve}</button>
    <button class="bad" name="card" value="decline">${words.decline}</button>
    <button class="brand" name="card" value="cancel">${words.cancel}</button>
  </form>`;
}

function wayBack({ returnUrl }: StandInRow, words: Words): Html {
  return html`<form class="card" action="${new URL(returnUrl).pathname}">
    <h2>${words.closed}</h2>
    <button>${words.back}</button>
  </form>`;
}

/** In the language that the customer chose in the app, which the browser may not share. */
export function sheetPage(ctx: Context, checkout: StandInRow): Promise<string> {
  const reader = new Reader(checkout.language);
  const words = reader.words.cards.sheet;
  const content = html`<div class="hero">
      ${disc('card', 'brand')}
      <h1>${words.title}</h1>
      <p class="amount">${reader.money(checkout.amount, checkout)}</p>
    </div>
    <p class="banner warning">${words.warning}</p>
    ${checkout.decidesAt === null ? cardsForm(checkout, words) : wayBack(checkout, words)}`;
  return htmlPage(ctx, reader, words.title, content);
}
