import { addDays, addMonths, dayOfMonth, daysBetween, dueDateAfter } from '@portal/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allocate } from '../../src/billing/allocate';
import { currencyDigits } from '../../src/billing/currencies';
import {
  advance,
  gapsIn,
  monthlyCharges,
  nextCharges,
  prorate,
  reconnectionCharges,
} from '../../src/billing/cycle';
import { unusedDays } from '../../src/billing/unused-days';

const seeded = { seed: 3, numRuns: 500 };
const sum = values => values.reduce((total, value) => total + value, 0);
const days = fc.integer({ min: 0, max: 800 }).map(count => addDays('2027-01-01', count));
const money = fc.integer({ min: 1, max: 100_000 });
const daysOf = ({ periodStart, periodEnd }) =>
  Array.from({ length: daysBetween(periodStart, periodEnd) + 1 }, (_, index) =>
    addDays(periodStart, index),
  );

const cycles = fc.record({
  billFrom: days,
  dueDay: fc.integer({ min: 1, max: 28 }),
  monthlyPrice: money,
  billed: fc.array(
    fc
      .tuple(days, fc.nat(50))
      .map(([periodStart, length]) => ({ periodStart, periodEnd: addDays(periodStart, length) })),
    { maxLength: 4 },
  ),
});

test('allocation spends all it can, overpays nothing, and serves chosen then older invoices first', () => {
  const debtLists = fc.array(fc.record({ dueDate: days, remaining: money, chosen: fc.boolean() }));
  const property = fc.property(fc.array(money), debtLists, (amounts, rows) => {
    const funds = amounts.map((available, index) => ({ creditId: `p${index}`, available }));
    const debts = rows.map((row, index) => ({ ...row, id: `i${index}` }));
    const allocations = allocate(
      funds,
      debts,
      new Set(debts.filter(debt => debt.chosen).map(debt => debt.id)),
    );
    const total = (key, id) =>
      sum(allocations.filter(row => row[key] === id).map(row => row.amount));

    expect(sum(allocations.map(row => row.amount))).toBe(
      Math.min(sum(amounts), sum(debts.map(debt => debt.remaining))),
    );
    for (const { creditId, available } of funds)
      expect(total('creditId', creditId)).toBeLessThanOrEqual(available);
    for (const debt of debts) {
      expect(total('invoiceId', debt.id)).toBeLessThanOrEqual(debt.remaining);
      const ahead = debts.filter(other =>
        other.chosen === debt.chosen ? other.dueDate < debt.dueDate : other.chosen,
      );
      if (total('invoiceId', debt.id) > 0)
        for (const other of ahead) expect(total('invoiceId', other.id)).toBe(other.remaining);
    }
  });
  fc.assert(property, seeded);
});

test('the cycle bills each day once and skips none, around whatever staff billed', () => {
  const property = fc.property(cycles, days, (cycle, today) => {
    const charges = monthlyCharges(cycle, today);
    const { nextBillDate } = advance(cycle, charges);
    const byStaff = new Set(cycle.billed.flatMap(daysOf));
    const owed = daysOf({
      periodStart: cycle.billFrom,
      periodEnd: addDays(nextBillDate, -1),
    }).filter(day => !byStaff.has(day));
    expect(charges.flatMap(daysOf)).toEqual(owed);
    expect(daysBetween(today, nextBillDate)).toBeGreaterThan(10);
    for (const { periodStart, periodEnd, amount } of charges) {
      const whole =
        dayOfMonth(periodStart) === cycle.dueDay &&
        addDays(periodEnd, 1) === dueDateAfter(periodStart, cycle.dueDay);
      if (whole) expect(amount).toBe(cycle.monthlyPrice);
      else expect(amount).toBeLessThanOrEqual(cycle.monthlyPrice);
    }
  });
  fc.assert(property, seeded);
});

test('catching up after downtime gives the invoices that running all along would have', () => {
  const property = fc.property(cycles, days, days, (cycle, one, other) => {
    const [earlier, later] = [one, other].sort();
    const first = monthlyCharges(cycle, earlier);
    expect([...first, ...monthlyCharges({ ...cycle, ...advance(cycle, first) }, later)]).toEqual(
      monthlyCharges(cycle, later),
    );
  });
  fc.assert(property, seeded);
});

test('reconnecting bills only days from today to the next due date', () => {
  const property = fc.property(cycles, days, (cycle, today) => {
    const billed = reconnectionCharges({ ...cycle, billFrom: today }, today).flatMap(daysOf);
    expect(billed.filter(day => day < today || day >= dueDateAfter(today, cycle.dueDay))).toEqual(
      [],
    );
  });
  fc.assert(property, seeded);
});

test('however often days are credited, the credits cover each day once and add up to the invoice', () => {
  const property = fc.property(
    days,
    fc.nat(400),
    money,
    fc.array(days),
    (periodStart, length, amount, cuts) => {
      const invoice = {
        periodStart,
        periodEnd: addDays(periodStart, length),
        amount,
        creditedFrom: null,
      };
      const credits = [];
      for (const from of [...cuts, periodStart]) {
        const credit = unusedDays(invoice, from);
        if (!credit) continue;
        credits.unshift(credit);
        invoice.creditedFrom = credit.periodStart;
      }
      expect(credits.flatMap(daysOf)).toEqual(daysOf(invoice));
      expect(sum(credits.map(credit => credit.amount))).toBe(amount);
      expect(Math.min(...credits.map(credit => credit.amount))).toBeGreaterThanOrEqual(0);
    },
  );
  fc.assert(property, { ...seeded, numRuns: 200 });
});

test('paying ahead issues the invoices that the job would have', () => {
  const property = fc.property(cycles, fc.integer({ min: 1, max: 12 }), (cycle, count) => {
    expect(nextCharges(cycle, count)).toEqual(monthlyCharges(cycle, '2031-01-01').slice(0, count));
  });
  fc.assert(property, { ...seeded, numRuns: 200 });
});

test('the gaps of a period are exactly its uncovered days', () => {
  const property = fc.property(cycles, fc.nat(200), ({ billFrom, billed }, length) => {
    const period = { periodStart: billFrom, periodEnd: addDays(billFrom, length) };
    const covered = new Set(billed.flatMap(daysOf));
    expect(gapsIn(period, billed).flatMap(daysOf)).toEqual(
      daysOf(period).filter(day => !covered.has(day)),
    );
  });
  fc.assert(property, seeded);
});

test('months are added within the target month', () => {
  expect([
    addMonths('2027-01-31', 1),
    addMonths('2027-01-31', 13),
    addMonths('2027-12-15', 1),
  ]).toEqual(['2027-02-28', '2028-02-29', '2028-01-15']);
});

test('proration is within half a minor unit of the exact share', () => {
  const property = fc.property(
    fc.integer({ min: 31, max: 1e12 }),
    fc.integer({ min: 1, max: 28 }),
    fc.integer({ min: 28, max: 31 }),
    (price, part, whole) => {
      expect(Math.abs(prorate(price, part, whole) * whole - price * part) * 2).toBeLessThanOrEqual(
        whole,
      );
    },
  );
  fc.assert(property, seeded);
});

test('exponents come from ISO 4217', () => {
  expect(['CLP', 'KWD', 'COP', 'IDR', 'IQD', 'XCG', 'ZZZ'].map(currencyDigits)).toEqual([
    0,
    3,
    2,
    2,
    3,
    2,
    undefined,
  ]);
});
