import { amountToText, type Counter, type Customer, partsProblem } from '@portal/contract';
import fc from 'fast-check';
import { draftOf, type Entries, NO_ENTRIES } from '../../src/screens/staff/counter/entries';
import { allParts } from '../../src/screens/staff/counter/other-parts';

const unit = { currency: 'USD', currencyDigits: 2 };
const customer = { ...unit, id: 'payer', serviceStatus: 'active' } as Customer;
const change = (amounts: number[]) => ({
  ...unit,
  charges: amounts.map(amount => ({ amount })),
  total: amounts.reduce((sum, amount) => sum + amount, 0),
});

/** Owes 25.00 that is late and 25.00 that is not. Reconnecting bills 7.00. */
function account(differences: object = {}): Counter {
  const openInvoices = [
    { id: 'late', dueDate: '2026-12-15', remaining: 2500 },
    { id: 'coming', dueDate: '2027-01-15', remaining: 2500 },
  ];
  const previews = { reconnection: change([700]), monthsAhead: change([2500, 2500]) };
  return { today: '2027-01-06', balance: 5000, openInvoices, ...previews, ...differences } as never;
}

const draft = (entries: Partial<Entries>, who = customer, counter = account()) =>
  draftOf({ ...NO_ENTRIES, ...entries }, undefined, who, counter);

it('ticks Also reconnect only for an unpaid service whose arrears this clears', () => {
  const off = { ...customer, serviceStatus: 'cut_off', statusCause: 'unpaid' } as const;
  expect(draft({}, off)).toMatchObject({ activateService: true, total: 5700 });
  expect(draft({ amount: '25' }, off).activateService).toBe(true);
  expect(draft({ amount: '24.99' }, off).activateService).toBe(false);
  expect(draft({}, { ...off, statusCause: null })).toMatchObject({ total: 5000 });
});

it('counts credit against months ahead, and doubts what is far above the debt', () => {
  const inCredit = account({ balance: -1000, openInvoices: [] });
  expect(draft({}, customer, inCredit).amountText).toBe('');
  expect(draft({ monthsAhead: 2 }, customer, inCredit)).toMatchObject({
    total: 4000,
    unusual: false,
  });
  expect([draft({ amount: '150' }).unusual, draft({ amount: '150.01' }).unusual]).toEqual([
    false,
    true,
  ]);
});

it("fills in a picture's fields, but never over what was typed", () => {
  const picture = { amount: 1999, transferDate: '2027-01-04', bankReference: 'TRX-1' } as const;
  const typed = { ...NO_ENTRIES, bankReference: '' };
  expect(draftOf(typed, picture, customer, account())).toMatchObject({
    total: 1999,
    paidOn: '2027-01-04',
    bankReference: '',
  });
});

it('makes parts that add up, and leaves the payer what they owe', () => {
  const amounts = fc.array(fc.integer({ min: 1, max: 99_999_999 }), {
    minLength: 1,
    maxLength: 19,
  });
  const property = fc.property(amounts, fc.constantFrom(0, 2, 3), (others, currencyDigits) => {
    const parts = others.map((amount, at) => ({
      customer: { ...customer, id: `other ${at}`, balance: amount },
      amount: amountToText(amount, currencyDigits),
      activateService: false,
    }));
    const { total, split } = draft({ parts }, { ...customer, currencyDigits });
    const all = allParts(customer.id, total!, split);
    expect(all.map(({ amount }) => amount)).toEqual([5000, ...others]);
    expect(partsProblem(all, total!, String)).toBeNull();
  });
  fc.assert(property, { seed: 15, numRuns: 200 });
});
