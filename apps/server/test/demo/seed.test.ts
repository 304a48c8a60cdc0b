import { setTimeout } from 'node:timers/promises';
import { daysBetween, type Home } from '@portal/contract';
import { expect, test } from 'vitest';
import { OWNER } from '../../src/demo/provider';
import { seedDemo } from '../../src/demo/seed';
import { readHome } from '../../src/modules/home/read-home';
import { checkBooks } from '../../src/operations/check-books';
import { client, ok } from '../support/client';
import { usePortal } from '../support/use-portal';

const underReview = (home: Home) => home.unsettledPayments[0]?.status === 'pending';
const dueSoon = (home: Home) => home.balance > 0 && home.daysUntilDue! > 0;
const suspended = (home: Home) => home.serviceStatus === 'suspended';

const STATES: Record<string, (home: Home) => unknown> = {
  'due soon': home => dueSoon(home) && home.cardAvailable && home.recentPayments.length === 3,
  'nothing owed': home => home.balance === 0,
  'in credit': home => home.balance < 0,
  'part paid': home => home.balance === 1500,
  'due today': home => home.daysUntilDue === 0,
  'late, with the next invoice coming': home => home.arrears === 2500 && home.balance === 5000,
  'a transfer under review': underReview,
  'a transfer flagged as a duplicate': underReview,
  'a transfer whose picture shows less': underReview,
  'a transfer just rejected': home => home.recentPayments[0]?.status === 'rejected',
  // The command opens this checkout, which needs something to pay.
  'a card processing': dueSoon,
  'a card declined': home => home.recentPayments[0]?.failureReason === 'declined',
  suspended: home => suspended(home) && home.overdue,
  'suspended, with a transfer under review': home => suspended(home) && underReview(home),
  'suspended, paid and waiting to be reconnected': home =>
    suspended(home) && home.arrears === 0 && home.balance > 0,
  'cut off': home => home.serviceStatus === 'cut_off' && home.openInvoices.length === 2,
  'paid months ahead': home => daysBetween(home.today, home.paidThrough!) > 180,
  'an outage': home => home.outage!.startsAt <= home.serverTime,
  'planned work': home => home.outage!.startsAt > home.serverTime,
  'late, with a promise to pay': home => home.overdue,
  'late, with a tiny debt': home => home.arrears === 100,
  'suspended on request': home => suspended(home) && home.statusCause === 'on_request',
  'has left, and is in credit for the unused days': home =>
    home.statusCause === 'left' && home.balance < 0,
  'not yet installed': home => home.statusCause === 'not_installed',
  'must choose a PIN': home => home.recentPayments.length === 0,
  'due soon, in pesos, with no card': home =>
    dueSoon(home) && home.currency === 'CLP' && !home.cardAvailable,
  'a transfer under review, in pesos': underReview,
  'a payment reversed, and its receipt voided': home => home.recentPayments[0]?.reversedAt,
};

// The end of a month has no due days, and at 03:30 UTC the two branches are on different days.
test.each(['2027-01-28T03:30:00.000Z', '2027-03-31T20:00:00.000Z'] as const)(
  'made at %s, every customer is in the state that the demo prints',
  async now => {
    const { ctx, url, stranger } = await usePortal({ setUp: false, now });
    // Each call sets the server's clock from the database, as the jobs do every minute.
    let seeded = false;
    const keepCalling = async () => {
      while (!seeded) await stranger.read('/branch-phones').then(() => setTimeout(50));
    };
    const [signIns] = await Promise.all([
      seedDemo(ctx, Date.parse(now)).finally(() => (seeded = true)),
      keepCalling(),
    ]);
    expect(ctx.clock.now()).toBe(now);
    expect(await checkBooks(ctx.db)).toEqual([]);

    const owner = client(url, ok(await stranger.post('/auth/staff', OWNER)).token);
    expect(signIns.map(({ shows }) => shows)).toEqual(Object.keys(STATES));
    for (const { id, shows } of signIns)
      expect(STATES[shows]!(await readHome(ctx, id)), shows).toBeTruthy();

    const queue = (await owner.read('/payments?status=pending')).items;
    const flagged = queue.filter((payment: any) => payment.possibleDuplicate);
    expect(flagged.map((payment: any) => payment.bankReference)).toEqual(['TRX-804211']);
    const { items } = await owner.read('/worklist');
    expect(new Set(items.flatMap((row: any) => row.holds))).toEqual(
      new Set(['transfer', 'promise', 'tiny_debt']),
    );
    const dashboard = await owner.read('/dashboard');
    expect(dashboard).toMatchObject({ pendingPayments: 5, awaitingReconnection: 1 });
    expect(dashboard.todayCollections).toContainEqual(expect.objectContaining({ amount: 6000 }));
  },
);
