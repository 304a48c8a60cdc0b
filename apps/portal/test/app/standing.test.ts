import { addDays, type Home, type PaymentSummary } from '@portal/contract';
import fc from 'fast-check';
import { branchToday } from '../../src/hooks/use-home';
import {
  countdownOf,
  paymentNewsOf,
  reconnectionStep,
} from '../../src/screens/customer/home/standing';

const DAY = 86_400_000;

const home = (changes: Partial<Home> = {}) =>
  ({
    balance: 2500,
    today: '2027-03-13',
    nextDueDate: '2027-03-15',
    // 23:30 in Bogotá.
    serverTime: '2027-03-14T04:30:00.000Z',
    utcOffsetMinutes: -300,
    recentPayments: [],
    unsettledPayments: [],
    ...changes,
  }) as Home;

const payment = (changes: Partial<PaymentSummary>) =>
  ({
    amount: 2500,
    createdAt: '2027-03-12T12:00:00.000Z',
    reversedAt: null,
    failureReason: null,
    ...changes,
  }) as PaymentSummary;

it("turns the day at the branch's midnight, whatever the device's clock reads", () => {
  const turns = fc.property(fc.integer({ min: 0, max: 4e12 }), fc.nat(400), (fetchedAt, days) => {
    const midnight = fetchedAt + 30 * 60_000 + days * DAY;
    expect(branchToday(home(), fetchedAt, midnight - 1)).toBe(addDays('2027-03-13', days));
    expect(branchToday(home(), fetchedAt, midnight)).toBe(addDays('2027-03-14', days));
  });
  fc.assert(turns, { seed: 1 });
});

it("never counts backwards when the device's clock is set back", () => {
  expect(branchToday(home(), 10 * DAY, 0)).toBe('2027-03-13');
});

it.each([
  [{ today: '2027-03-05' }, { kind: 'dueIn', days: 10, tone: 'brand' }],
  [{}, { kind: 'dueIn', days: 2, tone: 'warning' }],
  [{ today: '2027-03-15' }, { kind: 'dueToday', days: 0, tone: 'warning' }],
  [{ today: '2027-03-24' }, { kind: 'late', days: 9, tone: 'bad' }],
  [{ balance: 0 }, { kind: 'nextIn', days: 2, tone: 'quiet' }],
  [{ balance: 0, today: '2027-03-24' }, null],
  [{ balance: 0, nextDueDate: null }, null],
] as const)('counts down from %j', (changes, countdown) => {
  expect(countdownOf(home(changes))).toEqual(countdown);
});

it('asks for money until what is on its way covers the balance', () => {
  const waiting = (amount: number) => home({ unsettledPayments: [payment({ amount })] });
  expect(reconnectionStep(waiting(2499))).toBe('pay');
  expect(reconnectionStep(waiting(2500))).toBe('confirm');
  expect(reconnectionStep(home({ balance: 0 }))).toBe('staff');
});

it('mentions a setback only while it is the latest payment, recent and still unpaid', () => {
  const kinds = (recent: Partial<PaymentSummary>[], balance = 2500) =>
    paymentNewsOf(home({ balance, recentPayments: recent.map(payment) })).map(news => news.kind);
  expect(kinds([{ status: 'rejected' }])).toEqual(['rejected']);
  expect(kinds([{ status: 'failed', failureReason: 'declined' }])).toEqual(['failed']);
  expect(kinds([{ status: 'approved', reversedAt: '2027-03-13T12:00:00.000Z' }])).toEqual([
    'reversed',
  ]);
  expect(kinds([{ status: 'failed', failureReason: 'cancelled' }])).toEqual([]);
  expect(kinds([{ status: 'rejected' }], 0)).toEqual([]);
  expect(kinds([{ status: 'approved' }, { status: 'rejected' }])).toEqual([]);
  expect(kinds([{ status: 'rejected', createdAt: '2027-02-01T12:00:00.000Z' }])).toEqual([]);
});
