import { addDays, type Home, type OutageNews, toInstant } from '@portal/contract';
import fc from 'fast-check';
import { branchToday } from '../../src/hooks/use-home';
import {
  countdownOf,
  outageStage,
  paymentNewsOf,
  reconnectionStep,
} from '../../src/screens/customer/home/standing';

type Payment = Home['recentPayments'][number];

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

const payment = (changes: Partial<Payment>) =>
  ({
    amount: 2500,
    createdAt: '2027-03-12T12:00:00.000Z',
    reversedAt: null,
    failureReason: null,
    ...changes,
  }) as Payment;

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

it('asks for the arrears until what is on its way covers them, and promises only those who were off for them', () => {
  const step = (changes: Partial<Home>) =>
    reconnectionStep(home({ statusCause: 'unpaid', balance: 5000, arrears: 2500, ...changes }));
  expect(step({ unsettledPayments: [payment({ amount: 2499 })] })).toBe('pay');
  expect(step({ unsettledPayments: [payment({ amount: 2500 })] })).toBe('confirm');
  expect(step({ arrears: 0 })).toBe('staff');
  expect(step({ arrears: 0, statusCause: 'left' })).toBe('left');
  expect(step({ statusCause: null })).toBe('ask');
});

it('mentions a setback only while it is the latest news, recent and still unpaid', () => {
  const kinds = (recent: Partial<Payment>[], balance = 2500) =>
    paymentNewsOf(home({ balance, recentPayments: recent.map(payment) })).map(news => news.kind);
  const [longAgo, yesterday] = ['2027-02-01T12:00:00.000Z', '2027-03-13T12:00:00.000Z'] as const;
  expect(kinds([{ label: 'rejected' }])).toEqual(['rejected']);
  expect(kinds([{ label: 'failed' }])).toEqual(['failed']);
  expect(kinds([{ label: 'reversed', reversedAt: yesterday }])).toEqual(['reversed']);
  expect(kinds([{ label: 'cancelled' }])).toEqual([]);
  expect(kinds([{ label: 'rejected' }], 0)).toEqual([]);
  expect(kinds([{ label: 'approved' }, { label: 'rejected' }])).toEqual([]);
  expect(kinds([{ label: 'rejected', createdAt: longAgo, reviewedAt: longAgo }])).toEqual([]);
  expect(
    kinds([
      { label: 'approved' },
      { label: 'rejected', createdAt: longAgo, reviewedAt: yesterday },
    ]),
  ).toEqual(['rejected']);
});

it('moves planned work on to an outage, and past its expected end, with no reply from the server', () => {
  const outage = { startsAt: toInstant(DAY), expectedEnd: toInstant(2 * DAY) } as OutageNews;
  const stages = [DAY - 1, DAY, 2 * DAY + 1].map(now => outageStage(outage, now));
  expect(stages).toEqual(['planned', 'ongoing', 'overrun']);
});
