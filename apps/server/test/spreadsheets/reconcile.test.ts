import { addDays, type Claim, daysBetween, type Deposit, MATCHING } from '@portal/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { appearsWhole } from '../../src/modules/deposits/references';
import { reconcile } from '../../src/modules/statements/reconcile';

const DAY = '2027-01-10';
let ids = 0;

function claim(bankReference: string, fields: Partial<Claim> = {}): Claim {
  return {
    id: `c${ids++}`,
    customerId: `customer ${ids}`,
    customerName: '',
    status: 'pending',
    amount: 2500,
    transferDate: DAY,
    bankReference,
    ...fields,
  };
}

function deposit(text: string, fields: Partial<Deposit> = {}): Deposit {
  const { amount = 2500, paymentId = null } = fields;
  const line = { id: `d${ids++}`, day: DAY, amount, text, paymentId } as const;
  const remaining = paymentId ? 0 : amount;
  return { ...line, remaining, returnedOn: null, creditedElsewhere: false, ...fields };
}

/** What the first claim gets: `exact`, `used`, its first doubt, or `none`. */
async function verdict(claims: [Claim, ...Claim[]], deposits: Deposit[]) {
  const { exact, used, suggestions } = (await reconcile({ claims, deposits })).findingsOf(
    claims[0],
  );
  return exact ? 'exact' : used.length ? 'used' : (suggestions[0]?.doubt ?? 'none');
}

test.each([
  ['TRX-804211', 'Transfer trx-804211 from Peña', 'exact'],
  ['trx 8042 11', 'NEFT/TRX804211/PEÑA', 'exact'],
  ['TRX804211', 'TRX 804 211', 'exact'],
  ['804211', 'REF:804211.', 'exact'],
  ['TRX-804211', 'TRX-8042119', 'amount_only'],
  ['804211', '9804211', 'amount_only'],
  ['TRX-804211', 'TRX-804212', 'amount_only'],
  ['TRX-804211', 'TRX-804211-2', 'partial_reference'],
  ['TRX-804211', 'TRX-804211B', 'partial_reference'],
  ['TRX-804211', 'TRX 804211', 'partial_reference'],
  ['125000', 'Paid 1,250.00', 'partial_reference'],
  ['4211', 'Transfer 4211', 'short_reference'],
  ['TRANSFER', 'Transfer 804211', 'short_reference'],
  ['---', 'Transfer ---', 'amount_only'],
])('%s in "%s" is %s', async (reference, text, expected) => {
  expect(await verdict([claim(reference)], [deposit(text)])).toBe(expected);
});

test('the amount must be equal and the dates close', async () => {
  const given = (fields: Partial<Deposit>) =>
    verdict([claim('TRX-804211')], [deposit('TRX-804211', fields)]);
  expect(await given({ amount: 2501 })).toBe('other_amount');
  const days = await Promise.all(
    [-3, -2, 5, 6].map(offset => given({ day: addDays(DAY, offset) })),
  );
  expect(days).toEqual(['none', 'exact', 'exact', 'none']);
});

test('a second candidate on either side leaves only a suggestion', async () => {
  const line = () => deposit('TRX-804211 4821');
  const first = claim('TRX-804211');
  expect(await verdict([first], [line(), line()])).toBe('two_candidates');
  expect(await verdict([first, claim('804211')], [line()])).toBe('two_candidates');
  expect(await verdict([first, claim('4821', { status: 'approved' })], [line()])).toBe(
    'two_candidates',
  );
  expect(await verdict([first], [line(), { ...line(), remaining: 0 }])).toBe('used');
});

test('money approved under a mistyped reference is not matched when its customer claims it again', async () => {
  const again = claim('TRX-804211');
  const earlier = (fields: Partial<Claim>) =>
    claim('TRX-840211', { status: 'approved', ...fields });
  const given = (other: Claim) => verdict([again, other], [deposit('TRX-804211')]);
  const { customerId } = again;
  expect(await given(earlier({ customerId }))).toBe('two_candidates');
  expect(await given(earlier({ customerId, transferDate: addDays(DAY, -30) }))).toBe('exact');
  expect(await given(earlier({}))).toBe('exact');
});

test('a word that is in many lines spoils nobody else’s match', async () => {
  const lines = [deposit('Transfer TRX-804211'), deposit('Transfer TRX-804212')];
  expect(await verdict([claim('TRX-804211'), claim('Transfer')], lines)).toBe('exact');
});

test('every exact match is the only fit from both sides, as comparing all pairs finds', async () => {
  const reference = fc.constantFrom(
    'AB12345',
    'ab 12345',
    'AB123456',
    '12345',
    'AB-12345',
    'CD67890',
    'EF24680',
  );
  const facts = { amount: fc.constantFrom(2500, 4000), offset: fc.nat(20), reference };
  const claims = fc.array(fc.record({ ...facts, approved: fc.boolean() }), { maxLength: 6 });
  const deposits = fc.array(fc.record({ ...facts, used: fc.boolean() }), { maxLength: 8 });
  const fits = (one: Claim, line: Deposit) => {
    const lag = daysBetween(one.transferDate, line.day);
    const close = lag >= -MATCHING.daysBefore && lag <= MATCHING.daysAfter;
    return close && one.amount === line.amount && appearsWhole(one.bankReference, line.text);
  };
  let seen = 0;
  await fc.assert(
    fc.asyncProperty(claims, deposits, async (made, arrived) => {
      const books = {
        claims: made.map(({ reference, amount, offset, approved }) =>
          claim(reference, {
            amount,
            transferDate: addDays(DAY, offset),
            status: approved ? 'approved' : 'pending',
          }),
        ),
        deposits: arrived.map(({ reference, amount, offset, used }) =>
          deposit(`From ${reference} thanks`, {
            amount,
            day: addDays(DAY, offset),
            paymentId: used ? 'p' : null,
          }),
        ),
      };
      for (const [id, line] of (await reconcile(books)).exact) {
        const rivals = books.claims.filter(one => fits(one, line));
        expect(rivals).toMatchObject([{ id, status: 'pending' }]);
        expect(books.deposits.filter(other => fits(rivals[0]!, other))).toEqual([
          { ...line, paymentId: null },
        ]);
        seen++;
      }
    }),
    { seed: 2027, numRuns: 2000 },
  );
  expect(seen).toBeGreaterThan(50);
});
