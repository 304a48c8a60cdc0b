import currencyCodes from 'currency-codes';

/** ISO 4217 amendments that the package lacks. */
const NEWER: Record<string, number> = { XCG: 2 };

/** The ISO 4217 exponent, or undefined for an unknown code. */
export function currencyDigits(code: string): number | undefined {
  return currencyCodes.code(code)?.digits ?? NEWER[code];
}
