import { addDays, amountToText, LIMITS } from '@portal/contract';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, test } from 'vitest';
import { markShownBy, readAmount } from '../../src/spreadsheets/amounts';
import { readDay } from '../../src/spreadsheets/days';

const SEED = { seed: 2027 };

describe('days', () => {
  test.each([
    '2027-03-15',
    '2027/3/15',
    '20270315',
    '15/03/2027',
    '3/15/27',
    '15.03.2027',
    '15-MAR-27',
    '15 March 2027',
    'March 15th, 2027',
    'Mon, 15 Mar 2027',
    '15 de marzo de 2027',
    '15Mar2027',
    '2027-03-15T23:30:00-05:00',
    '3/15/2027 11:59 PM',
    '46461',
    46461.75,
  ])('%s is 15 March 2027 and nothing else', cell => {
    expect(new Set(Object.values(readDay(cell)).filter(Boolean))).toEqual(new Set(['2027-03-15']));
  });

  test.each(['', 'n/a', '31/02/2027', '15/03', '15/03/1999', '12345', '2027-13-01'])(
    '%j is no day',
    cell => {
      expect(readDay(cell)).toEqual({ day_first: null, month_first: null });
    },
  );

  test('any day reads back in the order and language that it was written in', () => {
    const spellings = fc.constantFrom(
      ['dd/MM/yyyy', 'day_first'],
      ['d.M.yy', 'day_first'],
      ['M/d/yyyy', 'month_first'],
      ['ccc d LLL yyyy', 'month_first'],
      ['LLLL d, yyyy', 'day_first'],
      ['yyyy-MM-dd HH:mm', 'day_first'],
    );
    const locales = fc.constantFrom('en', 'es');
    fc.assert(
      fc.property(fc.nat(36_000), spellings, locales, (offset, [format, order], locale) => {
        const day = addDays('2000-01-01', offset);
        expect(readDay(DateTime.fromISO(day, { locale }).toFormat(format))[order]).toBe(day);
      }),
      { ...SEED, numRuns: 1000 },
    );
  });
});

describe('amounts', () => {
  test.each([
    ['5323,54', 532354],
    ['1,250.50', 125050],
    ['1.250,50', 125050],
    ['1 250,5', 125050],
    ['$ 25.00', 2500],
    ['25.00 USD', 2500],
    ['+25', 2500],
    ['25.00 CR', 2500],
    ['２５', 2500],
    ['-25.00', -2500],
    ['−25.00', -2500],
    ['25.00-', -2500],
    ['(25.00)', -2500],
    ['-$25', -2500],
    ['$-25', -2500],
    ['25.00 DR', -2500],
    ['25.00DR', -2500],
    ['25 IDR', 2500],
    ['25 SCR', 2500],
    ['2.5E+01', 2500],
    [0.1 + 0.2, 30],
    [-179.99, -17999],
  ])('%s is %i', (cell, amount) => {
    expect(readAmount(cell, 2)).toEqual({ ok: true, amount });
  });

  test.each(['', '-', '--5', '25-30', 'NaN', '#VALUE!', 'about 25', '1,2,3', 1.234, 1e21])(
    '%j is refused',
    cell => {
      expect(readAmount(cell, 2).ok).toBe(false);
    },
  );

  test('one mark before three digits proves nothing about the file', () => {
    const marks = ['1,234', '1.234', '25', '12,5', '1.234.567', '1,234.5'].map(cell =>
      markShownBy(cell, 2),
    );
    expect(marks).toEqual([undefined, undefined, undefined, ',', ',', '.']);
  });

  test('any amount reads back from a number cell, and from text as any country writes it', () => {
    const amounts = fc.integer({ min: -LIMITS.amount, max: LIMITS.amount });
    const styles = fc.constantFrom(
      ['en', '.'],
      ['de', ','],
      ['fr', ','],
      ['de-CH', '.'],
      ['en-IN', '.'],
    );
    fc.assert(
      fc.property(amounts, fc.constantFrom(0, 2, 3), styles, (amount, digits, [locale, mark]) => {
        const number = Number(amountToText(amount, digits));
        const text = number.toLocaleString(locale, { minimumFractionDigits: digits });
        expect(readAmount(number, digits)).toEqual({ ok: true, amount });
        expect(readAmount(text, digits, mark)).toEqual({ ok: true, amount });
      }),
      { ...SEED, numRuns: 500 },
    );
  });
});
