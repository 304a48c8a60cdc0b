import type { Home } from '@portal/contract';
import fc from 'fast-check';
import { wouldPayTwice } from '../../src/screens/customer/amounts';
import {
  type Payable,
  problemsOf,
  typedAmount,
  usualEntries,
  withChoice,
} from '../../src/screens/customer/transfer/entries';

const SEEDED = { seed: 20270106 };
const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

const homeOwing = (remaining: number[], currencyDigits = 2, waiting: number[] = []) =>
  ({
    currencyDigits,
    today: '2027-01-06',
    balance: sum(remaining),
    openInvoices: remaining.map((amount, at) => ({ id: String(at), remaining: amount })),
    unsettledPayments: waiting.map(amount => ({ amount })),
  }) as Home;

const debts = fc.array(fc.integer({ min: 1, max: 1e10 }), { minLength: 1, maxLength: 12 });
const homes = fc
  .tuple(debts, fc.constantFrom(0, 2, 3))
  .map(([owed, digits]) => homeOwing(owed, digits));
const tickings = fc.array(fc.subarray([...'0123456789']));

test('the form opens on the exact balance in any currency, lacking only a reference and a photo', () => {
  fc.assert(
    fc.property(homes, home => {
      const entries = usualEntries(home);
      expect(typedAmount(entries, home)).toBe(home.balance);
      expect(Object.keys(problemsOf(entries, home, String))).toEqual(['bankReference', 'photo']);
    }),
    SEEDED,
  );
});

test('after any ticking, the amount is what remains on the ticked invoices', () => {
  fc.assert(
    fc.property(homes, tickings, (home, steps) => {
      let entries = usualEntries(home);
      for (const ids of steps) {
        entries = { ...entries, ...withChoice(entries, { invoiceIds: ids }, home) };
        const ticked = ids.map(id => home.openInvoices[Number(id)]?.remaining ?? 0);
        expect(typedAmount(entries, home) ?? 0).toBe(sum(ticked));
      }
    }),
    SEEDED,
  );
});

test('with nothing owed, the form opens on the first month that credit does not cover', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e8 }), fc.nat(11), fc.nat(), (price, covered, rest) => {
      const ahead = { charges: Array(12).fill({ amount: price }) } as Payable['ahead'];
      const home = { ...homeOwing([]), balance: -(covered * price + (rest % price)), ahead };
      const entries = usualEntries(home);
      expect([entries.monthsAhead, typedAmount(entries, home)]).toEqual([
        covered + 1,
        price - (rest % price),
      ]);
      expect(problemsOf(entries, home, String).amount).toBeUndefined();
    }),
    SEEDED,
  );
});

test('an amount that the customer typed outlasts a tick', () => {
  const home = homeOwing([2500, 6000]);
  const typed = { ...usualEntries(home), amount: '30,5' };
  expect(withChoice(typed, { invoiceIds: ['0'] }, home)).toEqual({ invoiceIds: ['0'] });
});

test.each([
  { waiting: [], amount: 7500, twice: false },
  { waiting: [1000], amount: 1500, twice: false },
  { waiting: [1000], amount: 1501, twice: true },
  { waiting: [1000, 1500], amount: 1, twice: true },
])(
  'owing 2500 with $waiting undecided, is $amount paying twice? $twice',
  ({ waiting, amount, twice }) => {
    expect(wouldPayTwice(homeOwing([2500], 2, waiting), amount)).toBe(twice);
  },
);
