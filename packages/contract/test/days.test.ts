import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import {
  addDays,
  checkTransfer,
  dayAt,
  dayOfMonth,
  daysBetween,
  dueDateAfter,
  formatDay,
  isDay,
} from '../src';

const seeded = { seed: 11, numRuns: 1000 };
const days = fc.integer({ min: 0, max: 20_000 }).map(count => addDays('2020-01-01', count));

test('adding days and counting them agree', () => {
  const property = fc.property(days, fc.integer({ min: -999, max: 999 }), (day, count) => {
    expect(isDay(addDays(day, count))).toBe(true);
    expect(daysBetween(day, addDays(day, count))).toBe(count);
  });
  fc.assert(property, seeded);
});

test('the next due date is the first later day with that number', () => {
  const property = fc.property(days, fc.integer({ min: 1, max: 28 }), (day, dueDay) => {
    let expected = addDays(day, 1);
    while (dayOfMonth(expected) !== dueDay) expected = addDays(expected, 1);
    expect(dueDateAfter(day, dueDay)).toBe(expected);
  });
  fc.assert(property, seeded);
});

test('only real days in ISO form are days', () => {
  expect(
    ['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-6', '06/01/2027'].filter(isDay),
  ).toEqual(['2028-02-29']);
});

test("a branch's day follows its offset", () => {
  const time = Date.parse('2027-03-15T03:00:00Z');
  expect([dayAt(time, -300), dayAt(time, 540)]).toEqual(['2027-03-14', '2027-03-15']);
});

test.each([
  ['Asia/Tokyo', 'en-GB'],
  ['Pacific/Honolulu', 'en-IE'],
])('a day reads the same on a device in %s', (zone, locale) => {
  vi.stubEnv('TZ', zone);
  expect(formatDay('2027-03-15', locale, 'long')).toBe('15 March 2027');
  vi.unstubAllEnvs();
});

test('a transfer is valid exactly inside the cap and the 60-day window', () => {
  const small = fc.integer({ min: -5, max: 80 });
  const property = fc.property(days, small, small, small, (today, age, amount, balance) => {
    const claim = {
      amount,
      transferDate: addDays(today, -age),
      bankReference: 'TRX',
      hasPhoto: true,
    };
    const problems = checkTransfer(claim, { balance, today, formatAmount: String });
    expect(problems.amount === undefined).toBe(amount > 0 && amount <= 3 * balance);
    expect(problems.transferDate === undefined).toBe(age >= 0 && age <= 60);
  });
  fc.assert(property, seeded);
});
