import { LIMITS } from './limits';
import type { Problem } from './problems';

/** `currencyDigits` is the ISO 4217 exponent, which `Intl` gets wrong for COP, IDR and others. */
export interface Currency {
  currency: string;
  currencyDigits: number;
}

export type DecimalMark = '.' | ',';

export type ParsedAmount = { ok: true; amount: number } | { ok: false; problem: Problem };

const formats = new Map<string, Intl.NumberFormat>();

export function formatMoney(amount: number, unit: Currency, locale: string): string {
  const key = `${locale} ${unit.currency} ${unit.currencyDigits}`;
  let format = formats.get(key);
  if (!format) {
    format = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency: unit.currency,
      currencyDisplay: 'narrowSymbol',
      minimumFractionDigits: unit.currencyDigits,
      maximumFractionDigits: unit.currencyDigits,
    });
    formats.set(key, format);
  }
  return format.format(amount / 10 ** unit.currencyDigits);
}

/** Minor units as plain decimal text, such as `1250.00`, which `parseAmount` reads back. */
export function amountToText(amount: number, digits: number): string {
  const text = String(Math.abs(amount)).padStart(digits + 1, '0');
  const point = text.length - digits;
  return `${amount < 0 ? '-' : ''}${text.slice(0, point)}${digits ? '.' : ''}${text.slice(point)}`;
}

interface Reading {
  whole: string;
  fraction: string;
}

/** Plain digits, groups of three, or the Indian grouping (1,25,000), with one kind of separator. */
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}([.,' ])(\d{3}\2)*\d{3}|[1-9]\d?(,\d{2})+,\d{3})$/;

/** A currency sign or ISO code on either side of the number. */
const AROUND_NUMBER =
  /^(?:[A-Za-z]{0,3}[$¢-¥₠-⃀]|[A-Z]{3})? ?([\d.,' ]*?) ?(?:[$¢-¥₠-⃀]|[A-Z]{3})?$/;

function readWith(number: string, mark: DecimalMark): Reading | null {
  const [whole = '', fraction = '', extra] = number.split(mark);
  if (extra !== undefined || !WHOLE_PART.test(whole) || !/^\d*$/.test(fraction)) return null;
  return whole || fraction ? { whole: whole.replace(/\D/g, ''), fraction } : null;
}

function toMinorUnits({ whole, fraction }: Reading, digits: number): ParsedAmount {
  if (/[1-9]/.test(fraction.slice(digits))) {
    const key = digits ? 'amountDecimals' : 'amountWhole';
    return { ok: false, problem: { key, params: { digits } } };
  }
  const amount = Number(whole + fraction.slice(0, digits).padEnd(digits, '0'));
  return amount > LIMITS.amount
    ? { ok: false, problem: { key: 'amountTooLarge' } }
    : { ok: true, amount };
}

/**
 * Reads an unsigned amount as people type it, into minor units and without floats.
 * Pass `mark` when the decimal mark is known, as it is for a confirmed column of a file.
 */
export function parseAmount(text: string, digits: number, mark?: DecimalMark): ParsedAmount {
  const tidy = text.replace(/\s+/g, ' ').replace(/’/g, "'").trim();
  if (!tidy) return { ok: false, problem: { key: 'required' } };
  const number = (tidy.length <= 40 && AROUND_NUMBER.exec(tidy)?.[1]) || '';
  const marks: DecimalMark[] = mark ? [mark] : ['.', ','];
  const readings = marks.flatMap(candidate => readWith(number, candidate) ?? []);
  const grouped = readings.find(reading => !reading.fraction);
  const decimal = readings.find(reading => reading.fraction);

  // Only one separator followed by three digits, as in 1,250, reads both ways.
  if (grouped && decimal) {
    if (digits === 0) return toMinorUnits(grouped, digits);
    if (digits === 3 && number.includes('.')) return toMinorUnits(decimal, digits);
    const decimals = decimal.fraction.replace(/0$/, '');
    const params = { first: grouped.whole, second: `${decimal.whole}.${decimals}` };
    // Too many decimals rule that reading out, but a slip of the finger must not pay a thousandfold.
    if (decimals.length > digits)
      return {
        ok: false,
        problem: { key: 'amountDecimalsOrWhole', params: { ...params, digits } },
      };
    return { ok: false, problem: { key: 'amountAmbiguous', params } };
  }
  const only = grouped ?? decimal;
  return only ? toMinorUnits(only, digits) : { ok: false, problem: { key: 'amountInvalid' } };
}
