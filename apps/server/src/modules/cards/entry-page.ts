import { createHash } from 'node:crypto';
import { Reader } from '../../i18n/reader';
import { found } from '../../refusal';
import type { Context } from '../../runtime/context';
import { disc, html, htmlPage } from '../pages/html-page';
import type { CardPayment } from './checkouts';
import { type EntryForm, requestOf } from './open-checkout';

// Through the prototype, since a field that is named `submit` hides the form's own method.
// prettier-ignore
const SUBMIT = html`HTMLFormElement.prototype.submit.call(document.forms[0])`;

/** It has no `form-action`, which would also stop the processor from redirecting the form. */
export const ENTRY_POLICY = [
  "default-src 'self'",
  `script-src 'sha256-${createHash('sha256').update(SUBMIT.source).digest('base64')}'`,
  "style-src 'unsafe-inline'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Posts itself before it has loaded, so it leaves no entry for Back to stop at. */
export function entryPage(ctx: Context, payment: CardPayment): Promise<string> {
  const reader = new Reader(requestOf(payment).language);
  const words = reader.words.cards.entry;
  const { action, fields } = JSON.parse(found(payment.form)) as EntryForm;
  const inputs = Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  // prettier-ignore
  const script = html`<script>${SUBMIT}</script>`;
  const content = html`<div class="hero">
      ${disc('card', 'brand')}
      <h1>${words.title}</h1>
      <p class="amount">${reader.money(payment.amount, payment)}</p>
    </div>
    <form method="post" action="${action}">${inputs}<button>${words.go}</button></form>
    ${script}`;
  return htmlPage(ctx, reader, words.title, content);
}
