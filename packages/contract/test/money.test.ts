import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { amountToText, formatMoney, LIMITS, parseAmount } from '../src';

const seeded = { seed: 7, numRuns: 1000 };
const amounts = fc.integer({ min: 0, max: LIMITS.amount });
const exponents = fc.constantFrom(0, 2, 3, 4);

describe('parseAmount', () => {
  test.each([
    ['25', 2, 2500],
    ['25.5', 2, 2550],
    ['25,50', 2, 2550],
    ['1,250.00', 2, 125_000],
    ['1.250,00', 2, 125_000],
    ['1\u00a0250,00 €', 2, 125_000],
    ["CHF 1'250.00", 2, 125_000],
    ['1,25,000.00', 2, 12_500_000],
    ['1.250.000', 2, 125_000_000],
    [' $25 ', 2, 2500],
    ['.5', 2, 50],
    ['0,500', 2, 50],
    ['5323,54', 2, 532_354],
    ['15000', 0, 15_000],
    ['15.000', 0, 15_000],
    ['12.345', 3, 12_345],
  ])('reads %j with %i digits as %i', (text, digits, amount) => {
    expect(parseAmount(text, digits)).toEqual({ ok: true, amount });
  });

  test.each([
    ['', 2, 'required'],
    ['abc', 2, 'amountInvalid'],
    ['-5', 2, 'amountInvalid'],
    ['1e3', 2, 'amountInvalid'],
    ['12,34,56', 2, 'amountInvalid'],
    ['25 50', 2, 'amountInvalid'],
    ['1.2345', 2, 'amountDecimals'],
    ['150.5', 0, 'amountWhole'],
    ['9'.repeat(20), 2, 'amountTooLarge'],
    ['12,345', 3, 'amountAmbiguous'],
  ])('refuses %j with %i digits: %s', (text, digits, key) => {
    expect(parseAmount(text, digits)).toMatchObject({ ok: false, problem: { key } });
  });

  test('never offers a reading that has too many decimals', () => {
    const problem = { key: 'amountDecimalsOrWhole', params: { digits: 2, first: '25999' } };
    expect(parseAmount('25.999', 2)).toMatchObject({ ok: false, problem });
  });

  test('shows both readings of an entry that has two, unless the decimal mark is known', () => {
    const problem = { key: 'amountAmbiguous', params: { first: '1250', second: '1.25' } };
    expect(parseAmount('1,250', 2)).toEqual({ ok: false, problem });
    expect(parseAmount('1,250', 2, '.')).toEqual({ ok: true, amount: 125_000 });
    expect(parseAmount('1,250', 2, ',')).toEqual({ ok: true, amount: 125 });
  });

  test('leaves no float residue', () => {
    expect(parseAmount('179.99', 2).amount + parseAmount('69.99', 2).amount).toBe(24_998);
  });

  test('reads back every amount that the app writes into a field', () => {
    const property = fc.property(amounts, exponents, (amount, digits) => {
      expect(parseAmount(amountToText(amount, digits), digits)).toEqual({ ok: true, amount });
    });
    fc.assert(property, seeded);
  });

  test('reads an amount as any of several locales writes it', () => {
    const locales = fc.constantFrom('en-US', 'es-CO', 'de-DE', 'fr-FR', 'de-CH', 'en-IN');
    const property = fc.property(amounts, locales, (amount, locale) => {
      const text = (amount / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
      expect(parseAmount(text, 2)).toEqual({ ok: true, amount });
    });
    fc.assert(property, seeded);
  });
});

describe('formatMoney', () => {
  test('takes the digits from the branch, not from Intl', () => {
    expect(formatMoney(15_000, { currency: 'CLP', currencyDigits: 0 }, 'en')).toBe('$15,000');
    expect(formatMoney(12_345, { currency: 'KWD', currencyDigits: 3 }, 'en')).toMatch(/12\.345$/);
    expect(formatMoney(8_990_050, { currency: 'COP', currencyDigits: 2 }, 'es-CO')).toMatch(
      /89\.900,50$/,
    );
    expect(formatMoney(500_000, { currency: 'NGN', currencyDigits: 2 }, 'en')).toBe('₦5,000.00');
  });

  test('prints exactly the digits of the amount', () => {
    const property = fc.property(amounts, exponents, (amount, currencyDigits) => {
      const printed = formatMoney(amount, { currency: 'USD', currencyDigits }, 'en');
      expect(Number(printed.replace(/\D/g, ''))).toBe(amount);
    });
    fc.assert(property, seeded);
  });
});
