import { LIMITS, type ProofVerdict } from '@portal/contract';
import { agreed, type Find, isSure, kindOf, type Page, withoutPunctuation } from './page';

/** The words that may stand between a label and its value. */
const THEN =
  '(\\W+(n\\S{0,2}|n.m(ero|ber)?|id|i?d|code|is|es|was|fue|de|del|la|pago|bancari[ao]|num.rica|.nico))*\\W*$';
const ending = (words: string): RegExp => new RegExp(`(${words})${THEN}`);

/** A bank may print several numbers for one transfer. They stand here in order of preference. */
const KINDS = {
  other: ending(
    'account|acct|a/c|cuenta|\\bcta|cbu|cvu|clabe|iban|cci|card|tarjeta|phone|tel.fono|celular|mobile|nit|ruc|rut|rfc|dni|cuit|c.dula|customer|cliente|invoice|factura|contra[ct]+o?|terminal|(your|customer|payee|tu|su) ref\\w*',
  ),
  reference: ending('\\bref(erence|erencia)?'),
  transaction: ending(
    'confirma(tion|ci..?n)|\\bconf|transac(tion|ci..?n)|\\b(txn|trx|trans|op|oper|utr|rrn|nsu)|opera(tion|ci..?n)|comprobante|folio|receipt|recibo|voucher|constancia|movimiento|(transfer|payment) (id|n\\S{0,5}|code)|(\\bid|n\\S{0,5}|c.digo) de (la )?(transferencia|pago|env.o)',
  ),
  trace: ending(
    'rastreo|trace|tracking|seguimiento|authori[sz]ation|\\bauth|approval|autorizaci..?n|aprobaci..?n|sequence|secuencia|documento|control',
  ),
};
const PREFERRED = ['reference', 'transaction', 'trace'] as const;

/** A code with a digit in it, with any short prefix and any further groups of digits. */
const CODE =
  /(?<![\p{L}\d\p{Sc}*•/-]|\d[.,:])(?:(?!N[OR]|ID|REF|OP|NUM|TXN)[A-Z]{2,3} (?=\d{4}))?(?=[A-Za-z-]*\d[A-Za-z-]*\d)[A-Za-z\d]+(?:-[A-Za-z\d]+)*(?: (?:[A-Z]*\d[A-Z\d]*)(?![:/.,-]\d))*(?![\p{L}\d]|[-/:.,]\d)/gu;

const SHORTEST = 4;
/** A longer code may have been broken over two lines. */
const UNBROKEN = 15;

/** Beside digits, these letters cannot be told from 0 and 1. */
const LOOKALIKES = /[OIlo]\d|\d[OIlo]|[A-Z][a-z]|[a-z][A-Z]/;

/** Where letters and digits mingle, 2 for Z or 5 for S is a mistake that a second look repeats. */
const MINGLED = /\d[A-Z]/i;
const SURE_IF_MINGLED = 75;

function codeOf({ match: [code], words, runsOn }: Find): string | null {
  const broken = code.length > UNBROKEN && /^(?=.*\d)[A-Z\d-]+$/i.test(runsOn);
  const fits = code.length <= LIMITS.bankReference;
  const shaky = MINGLED.test(code) && words.some(word => word.confidence < SURE_IF_MINGLED);
  return fits && !broken && !shaky && !LOOKALIKES.test(code) && isSure(words) ? code : null;
}

const digitsOf = (text: string): string => text.replace(/\D/g, '');

/** The bank's number for the transfer, which is never an account's, a phone's or an invoice's. */
export function readReference(page: Page, account: string | null): string | null {
  const finds = page
    .find(CODE)
    .filter(({ match: [code] }) => withoutPunctuation(code).length >= SHORTEST)
    .filter(
      ({ match: [code] }) => !/^20\d\d(-\d\d-\d\d)?$|^\d\d-(\d\d|[a-z]{3})-(20)?\d\d$/i.test(code),
    )
    .filter(({ match: [code] }) => digitsOf(code) !== digitsOf(account ?? ''));
  const ranks = PREFERRED.map(kind => finds.filter(find => kindOf(find, KINDS) === kind));
  return agreed((ranks.find(rank => rank.length > 0) ?? []).map(codeOf));
}

const SIDES = {
  source:
    /\bfrom\b|source|origen|desde|debit|cargo|retiro|sender|ordenante|\b(your|tu|su) (acc|cuenta)/,
  destination: /^to\b|\bto (acc|a\/c)|destin|benefici|recipient|payee|^para\b|abono|a la cuenta/,
};

/** An account in full, or the last digits of a masked one. */
const ACCOUNT = /(?<![\d.,\p{Sc}])\d(?:[ -]?\d){2,}(?![\d/:]|[.,]\d)/gu;
const MASK = /([*•x.+«=-]{2,}|[*•]|ending( in)?|termina(da)? en) ?$/i;
const WHOLE_ACCOUNT = 8;

/** Whether the picture names the branch's account, or another one as the money's destination. */
export function readAccount(page: Page, account: string | null): ProofVerdict {
  const numbers = (account?.match(ACCOUNT) ?? []).map(digitsOf).filter(ours => ours.length > 4);
  if (numbers.length === 0) return 'unread';
  const shown = page.find(ACCOUNT).flatMap(find => {
    const { 0: text, input, index } = find.match;
    const digits = digitsOf(text);
    const side = kindOf(find, SIDES);
    const masked = MASK.test(input.slice(0, index));
    if (
      side === 'source' ||
      (!masked && digits.length < WHOLE_ACCOUNT && !numbers.includes(digits))
    )
      return [];
    // A mask's marks are easily read as digits, and its digits as marks.
    const clear = isSure(find.words, digitsOf) && (!masked || digits.length === 4);
    // An international form holds the local number.
    const ours = numbers.some(one =>
      masked ? one.endsWith(digits) : digits.includes(one) || one.includes(digits),
    );
    return { ours, destination: side === 'destination' && clear };
  });
  if (shown.some(({ ours }) => ours)) return 'agrees';
  return shown.some(({ destination }) => destination) ? 'differs' : 'unread';
}
