import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, arrearsOn, type Day, type Home, plannedReminders, remindersFor } from '../src';

const TODAY: Day = '2027-01-06';
const RUNS = { seed: 17, numRuns: 200 };

const debts = fc.array(
  fc.record({
    dueDate: fc.integer({ min: -40, max: 40 }).map(days => addDays(TODAY, days)),
    remaining: fc.integer({ min: 1, max: 9000 }),
  }),
  { maxLength: 6 },
);

function standing(fields: object): Home {
  const defaults = { customer: { remindersOn: true }, plan: { monthlyPrice: 2500 }, today: TODAY };
  const cycle = { nextBillDate: '2027-01-31', dueDay: 20, balance: 0, openInvoices: [] };
  return { ...defaults, ...cycle, ...fields } as unknown as Home;
}

test('an invoice is in arrears from the day after it is due', () => {
  const debt = [{ dueDate: TODAY, remaining: 900 }];
  expect([arrearsOn(TODAY, debt), arrearsOn('2027-01-07', debt)]).toEqual([0, 900]);
});

test('each due date has three steps, in order, and none counts money twice', () => {
  fc.assert(
    fc.property(debts, open => {
      const steps = remindersFor(open);
      const owed = open.reduce((sum, debt) => sum + debt.remaining, 0);
      expect(new Set(steps.map(step => step.key)).size).toBe(steps.length);
      expect(steps.reduce((sum, step) => sum + step.coming, 0)).toBe(3 * owed);
      expect(steps.map(step => step.day)).toEqual(steps.map(step => step.day).sort());
      for (const step of steps) expect(step.arrears + step.coming).toBeLessThanOrEqual(owed);
    }),
    RUNS,
  );
});

test('a phone plans three months that credit will not cover, from the due day', () => {
  const dueDates = (fields: object) =>
    plannedReminders(standing(fields))
      .filter(step => step.daysBefore === 0)
      .map(step => `${step.dueDate} ${step.coming}`);
  expect(dueDates({})).toEqual(['2027-01-31 2500', '2027-02-20 2500', '2027-03-20 2500']);
  expect(dueDates({ balance: -5500 })).toEqual([
    '2027-03-20 2000',
    '2027-04-20 2500',
    '2027-05-20 2500',
  ]);
  expect(dueDates({ balance: -999_999_999 })).toEqual([]);
  expect(dueDates({ nextBillDate: null })).toEqual([]);
  expect(dueDates({ customer: { remindersOn: false } })).toEqual([]);
});
