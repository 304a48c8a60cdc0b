import { groupCode } from '@portal/contract';
import type { Reader, Text } from '../../i18n/reader';
import type { Context } from '../../runtime/context';
import { detailCard, disc, type Html, html, htmlPage } from '../pages/html-page';
import type { VerifiedReceipt } from './verify-receipt';
import { WORDS } from './words';

export type Outcome =
  | { state: 'blank' | 'unknown' | 'throttled'; typed: string }
  | { state: 'valid' | 'voided'; receipt: VerifiedReceipt };

const en = {
  blank: ['Verify a receipt', 'Type the 12-character code beside the receipt’s QR code.'],
  valid: ['Valid', 'We issued this receipt. Check that these details match your copy.'],
  voided: ['Voided', 'This receipt was cancelled, and is not proof of payment.'],
  unknown: ['Not found', 'No receipt has this code. Check it: codes never contain 0, O, 1 or I.'],
  throttled: ['Too many checks', 'Many codes were checked from your network. Wait a minute.'],
  another: 'Check another code',
  submit: 'Verify',
};

const TEXT: Text<typeof en> = {
  en,
  es: {
    blank: ['Verificar un recibo', 'Escribe el código de 12 caracteres que está junto al QR.'],
    valid: ['Válido', 'Emitimos este recibo. Comprueba que estos datos coincidan con tu copia.'],
    voided: ['Anulado', 'Este recibo se canceló y no es un comprobante de pago.'],
    unknown: ['No encontrado', 'Ningún recibo tiene este código. Revísalo: no lleva 0, O, 1 ni I.'],
    throttled: [
      'Demasiadas consultas',
      'Se consultaron muchos códigos desde tu red. Espera un minuto.',
    ],
    another: 'Consultar otro código',
    submit: 'Verificar',
  },
};

const DISCS: Record<Outcome['state'], Html> = {
  blank: disc('shield', 'brand'),
  valid: disc('check', 'good'),
  voided: disc('cross', 'bad'),
  unknown: disc('search', 'warning'),
  throttled: disc('clock', 'warning'),
};

const TYPED_LENGTH = 40;

function codeForm(label: string, submit: string, typed: string): Html {
  return html`<form class="card" action="/verify">
    <label for="code">${label}</label>
    <input
      id="code"
      name="code"
      value="${typed.slice(0, TYPED_LENGTH)}"
      placeholder="XXXX-XXXX-XXXX"
      maxlength="${TYPED_LENGTH}"
      autocomplete="off"
      autocapitalize="characters"
      spellcheck="false"
      required
    />
    <button>${submit}</button>
  </form>`;
}

export function verifyPage(ctx: Context, reader: Reader, outcome: Outcome): Promise<string> {
  const text = reader.say(TEXT);
  const words = reader.say(WORDS);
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
