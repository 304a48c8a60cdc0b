import { type DecimalMark, type ParsedAmount, parseAmount } from '@portal/contract';
import type { Cell } from './cells';

/** Ways to write a negative amount: a sign before or after, brackets, or a bank's DR. */
const NEGATIVE =
  /^([^\d(]*)[-−–](.*)$|^(.*?)\s*(?:[-−–]|(?<![a-z])(?:DR|DB)\.?)$|^([^\d(]*)\((.*)\)$/i;
const POSITIVE = /^\+|\+$|\s*(?<![a-z])CR\.?$/i;
const EXPONENT = /^[-+]?\d(\.\d+)?e[-+]?\d{1,2}$/i;

/** One mark before three digits, as in 1,234: it may separate thousands or decimals. */
const EITHER_MARK = /^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/;

function readSigned(cell: string, digits: number, mark?: DecimalMark): ParsedAmount {
  const text = cell.normalize('NFKC').slice(0, 60);
  const negative = NEGATIVE.exec(text)?.slice(1).join('');
  const parsed = parseAmount(negative || text.replace(POSITIVE, ''), digits, mark);
  return parsed.ok && negative ? { ok: true, amount: 0 - parsed.amount } : parsed;
}

/** A signed amount in minor units. Without `mark`, a cell that reads two ways is a problem. */
export function readAmount(cell: Cell, digits: number, mark?: DecimalMark): ParsedAmount {
  if (typeof cell === 'number' || EXPONENT.test(cell)) {
    // A spreadsheet keeps fifteen figures. What lies beyond them, or below a millionth, is residue.
    const rounded = Number(Number(cell).toFixed(6)).toPrecision(15);
    return readSigned(String(Number(rounded)), digits, '.');
  }
  return readSigned(cell, digits, mark);
}

/** The decimal mark that a cell proves, as `12,5` and `1.234.567` both prove the comma. */
export function markShownBy(cell: Cell, digits: number): DecimalMark | undefined {
  if (typeof cell === 'number' || EITHER_MARK.test(cell)) return undefined;
  const marks = (['.', ','] as const).filter(mark => readAmount(cell, digits, mark).ok);
  return marks.length === 1 ? marks[0] : undefined;
}
