import { groupCode } from '@portal/contract';
import type { Reader } from '../../i18n/reader';
import type { Context } from '../../runtime/context';
import { detailCard, disc, type Html, html, htmlPage } from '../pages/html-page';
import type { VerifiedReceipt } from './verify-receipt';

export type Outcome =
  | { state: 'blank' | 'unknown' | 'throttled'; typed: string }
  | { state: 'valid' | 'voided'; receipt: VerifiedReceipt };

const DISCS: Record<Outcome['state'], Html> = {
  blank: disc('shield', 'brand'),
  valid: disc('check', 'good'),
  voided: disc('cross', 'bad'),
  unknown: disc('search', 'warning'),
  throttled: disc('clock', 'warning'),
};

const TYPED_LENGTH = 300;

function codeForm(label: string, submit: string, typed: string): Html {
  return html`<form class="card" action="/verify">
    <label for="code">${label}</label>
    <input
      id="code"
      name="code"
      value="${typed.slice(0, TYPED_LENGTH)}"
      placeholder="XXXX-XXXX-XXXX"
      autocomplete="off"
      autocapitalize="characters"
      spellcheck="false"
      required
    />
    <button>${submit}</button>
  </form>`;
}

export function verifyPage(ctx: Context, reader: Reader, outcome: Outcome): Promise<string> {
  const words = reader.words.documents;
  const text = words.verify;
  const [title = '', explanation] = text[outcome.state];
  const receipt = 'receipt' in outcome && outcome.receipt;
  const content = html`${receipt && ctx.sandbox && html`<p class="banner warning">${words.test}</p>`}
    <div class="hero">
      ${DISCS[outcome.state]}
      <h1>${title}</h1>
      ${receipt && html`<p class="amount">${reader.money(receipt.amount, receipt)}</p>`}
      <p class="quiet">${explanation}</p>
    </div>
    ${
      receipt &&
      detailCard([
        [words.customer, receipt.maskedName],
        [words.date, reader.day(receipt.date, 'long')],
        [reader.words.counter.receipt.paidOn, receipt.paidOn && reader.day(receipt.paidOn, 'long')],
        [words.replaces, receipt.replaces],
        [words.branch, receipt.branch],
        [words.receipt, receipt.number],
        [words.currency, receipt.currency],
        [words.code, groupCode(receipt.code)],
      ])
    }
    ${
      'typed' in outcome
        ? codeForm(words.code, text.submit, outcome.typed)
        : codeForm(text.another, text.submit, '')
    }`;
  return htmlPage(ctx, reader, title, content);
}
