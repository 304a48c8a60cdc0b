import { type Currency, formatMoney, parseAmount } from '@portal/contract';
import { currencyDigits } from '../../../billing/currencies';
import { agreed, type Find, isSure, kindOf, type Page } from './page';

const KINDS = {
  fee: /\bfees?\b|charges?\b|comisi|\bcost|\bcargos?\b|tarifa|\btax|\bvat\b|\biva\b|impuesto|\b(itf|gmf|igtf|igv)\b|gastos/,
  other:
    /\bbal\b|balance|saldo|availab|disponib|remain|restante|\bleft\b|queda|\bl.mit|\bcupo|\brate\b|cambio|tasa|cashback|reward|points|puntos|discount|descuento|\bdue\b|\bowed?\b|deuda|pendiente|\bup to|hasta|loan|prestamo|\bearn|\bgana|funds|fondos|\bchange\b|vuelto|tendered/,
  total: /total(?! (sent|paid|transferred|enviado|transferido|pagado))|debit|descontado/,
  amount:
    /amount|\bamt\b|monto|importe|valor|\bvalue|cantidad|cuanto|\bsum\b|\bsuma\b|\bsent\b|\bpaid\b|transferred|deposit|\benvi(a|o|.$)|\bpag(aste|ado|.$)|transfer(iste|ido)|transfiri|yapeaste|abon|(payment|transfer|pago|transferencia) (of|for|de|por)$|receive|\bgets\b|recib[ei]/,
};

/** A sign or code, the number, and a sign or code after it. Times, dates and codes do not match. */
const MONEY =
  /(?<![\p{L}\d/*•.,]|\d[:-])(?:((?:[A-Z]{3} ?)?(?:[A-Z]{0,3}\p{Sc}|[SB]\/\.?|(?:Bs|Gs|Rs|Rp|Ksh|[QLR])\.?)|[A-Z]{3})[ \t]?)?(\d{1,3}(?: \d{3})+(?:[.,]\d+)?|\d(?:[\d.,']*\d)?)(?: ?(\p{Sc}(?! ?\d)|[A-Z]{3}\b))?(?![\p{L}\d/%°]|[-:.,]\d)/gu;

/** Signs that banks print and that are not the currency's narrow symbol. */
const LOCAL_SIGNS: Record<string, string[]> = {
  PEN: ['S/'],
  PAB: ['B/', '$', 'USD'],
  USD: ['US$', 'U$S', 'B/'],
  DOP: ['RD$'],
  MXN: ['MX$'],
  COP: ['COL$'],
  VES: ['Bs'],
  PYG: ['Gs'],
  CRC: ['¢'],
  INR: ['Rs'],
  KES: ['Ksh'],
};

const PROMINENT = 1.35;

interface Sum {
  /** Null when it is in another currency, or is no amount in ours. */
  amount: number | null;
  sure: boolean;
  kind: keyof typeof KINDS | undefined;
  find: Find;
  marked: boolean;
}

/** Three capitals that are no currency's code are just a word. */
function marksOf({ match: [, before = '', , after = ''] }: Find): string[] {
  return [...before.replace(/^([A-Z]{3}) ?(?=\p{Sc}$)(?<!COL)/u, '$1 ').split(' '), after]
    .map(mark => mark.replace(/\.$/, ''))
    .filter(mark => mark && (!/^[A-Z]{3}$/.test(mark) || currencyDigits(mark) !== undefined));
}

function minorUnits(number: string, digits: number): number | null {
  // Cents that lost their point, or were printed raised, look like more digits.
  if (/^0\d|[.,]\d{4}/.test(number) || (digits > 0 && /^\d{4,}$/.test(number))) return null;
  if (digits > 0 && /[.,]\d$/.test(number)) return null;
  const grouped = digits < 3 && /^[1-9]\d{0,2}[.,]\d{3}$/.test(number);
  const parsed = parseAmount(grouped ? number.replace(/\D/, '') : number, digits);
  return parsed.ok ? parsed.amount : null;
}

const figures = (text: string): string => text.replace(/^\D+|\D+$/g, '').replace(/[,']/g, '.');

function sumsOn(page: Page, unit: Currency): Sum[] {
  const symbol = formatMoney(0, unit, 'en').replace(/[\d.\s]/g, '');
  const ours = [unit.currency, symbol, ...(LOCAL_SIGNS[unit.currency] ?? [])];
  return page.find(MONEY).flatMap(find => {
    const marks = marksOf(find);
    const number = find.match[2] ?? '';
    const kind = kindOf(find, KINDS);
    const marked = marks.length > 0;
    if (!marked && !(/[.,]\d{2,3}$/.test(number) && (kind || find.size > PROMINENT))) return [];
    const foreign = marks.some(mark => !ours.includes(mark));
    const amount = foreign ? null : minorUnits(number, unit.currencyDigits);
    return { find, kind, marked, amount, sure: isSure(find.words, figures) };
  });
}

/** The money that was sent: not the fee, the total with the fee, or what is left in the account. */
export function readAmount(page: Page, unit: Currency): number | null {
  const sums = sumsOn(page, unit);
  // Where the others have a sign, one without it may have had its sign read as a digit.
  const signed = sums.some(sum => sum.marked);
  const valueOf = (same: Sum[]): number | null =>
    (same.some(sum => sum.sure && (sum.marked || !signed)) &&
      agreed(same.map(sum => sum.amount))) ||
    null;
  const ofKind = (kind: Sum['kind']): Sum[] => sums.filter(sum => sum.kind === kind);
  const totals = ofKind('total');
  const free = ofKind('fee').every(fee => fee.amount === 0);
  const headline = ofKind(undefined).filter(sum => sum.find.size > PROMINENT);
  const stated = [...ofKind('amount'), ...headline].filter(
    sum => free || totals.every(total => total.amount !== sum.amount),
  );

  if (stated.length > 0) return valueOf(stated);
  if (totals.length > 0) return free ? valueOf(totals) : null;
  return sums.length === 1 ? valueOf(ofKind(undefined)) : null;
}
