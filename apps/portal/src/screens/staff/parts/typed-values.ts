import { parseAmount, type Problem } from '@portal/contract';

/** A typed number for a schema to check. Null, for an empty field, reads as missing. */
export function typedNumber(text: string): number | null {
  if (!text.trim()) return null;
  return /^\s*-?\d+\s*$/.test(text) ? Number(text) : NaN;
}

/** A typed amount in minor units, or else null with the problem to show at its field. */
export function typedAmount(
  text: string,
  digits: number,
): { amount: number | null; problem?: Problem } {
  const parsed = parseAmount(text, digits);
  return parsed.ok ? { amount: parsed.amount } : { amount: null, problem: parsed.problem };
}
