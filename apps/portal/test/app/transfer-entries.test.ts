import type { Home } from '@portal/contract';
import fc from 'fast-check';
import { wouldPayTwice } from '../../src/screens/customer/amounts';
import {
  problemsOf,
  typedAmount,
  usualEntries,
  withTicks,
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
        entries = { ...entries, ...withTicks(entries, ids, home) };
        const ticked = ids.map(id => home.openInvoices[Number(id)]?.remaining ?? 0);
        expect(typedAmount(entries, home) ?? 0).toBe(sum(ticked));
      }
    }),
    SEEDED,
  );
});

test('an amount that the customer typed outlasts a tick', () => {
  const home = homeOwing([2500, 6000]);
  expect(withTicks({ ...usualEntries(home), amount: '30,5' }, ['0'], home).amount).toBe('30,5');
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
