import type { Dashboard, Day } from '@portal/contract';
import { type RawBuilder, sql } from 'kysely';
import { overdueCutoff } from '../../billing/due';
import { prepared } from '../../db/prepared';
import { found } from '../../refusal';
import type { Context } from '../../runtime/context';
import { branchesToday } from '../branches/queries';
import type { Scope } from '../caller';
import { countCardAlerts } from '../cards/count-alerts';
import { awaitsReconnection } from '../customers/arrears';

type Rows = RawBuilder<unknown>;

const count = (rows: Rows): RawBuilder<number> => sql`(select count(*) ${rows})`;
const total = (rows: Rows): RawBuilder<number> => sql`(select coalesce(sum(amount), 0) ${rows})`;

const figuresOf = prepared(
  (db, { branchId, today, cutoff }: { branchId: string; today: Day; cutoff: Day }) => {
    const payments = sql`from payments where "branchId" = ${branchId}`;
    const customers = sql`from customers where "branchId" = ${branchId}`;
    const refunds = sql`from refunds where "branchId" = ${branchId}`;
    // What was done and undone on the same day is in neither the amount nor the counts.
    const onlyToday = (rows: Rows, day: string, otherDay: string): Rows =>
      sql`${rows} and ${sql.ref(day)} = ${today} and coalesce(${sql.ref(otherDay)}, '') <> ${today}`;
    const standing = onlyToday(payments, 'approvedOn', 'reversedOn');
    const reversed = onlyToday(payments, 'reversedOn', 'approvedOn');
    const refunded = onlyToday(refunds, 'createdOn', 'cancelledOn');
    const unrefunded = onlyToday(refunds, 'cancelledOn', 'createdOn');
    return db.selectNoFrom([
      sql<number>`(select count(*) ${payments} and status = 'pending')`.as('pending'),
      sql<number>`(select count(*) ${customers} and "oldestDueDate" <= ${cutoff})`.as('overdue'),
      sql<number>`(select count(*) ${customers} and ${awaitsReconnection(today)})`.as('reconnect'),
      count(standing).as('approvals'),
      count(reversed).as('reversals'),
      sql<number>`${count(refunded)} + ${count(unrefunded)}`.as('refunds'),
      sql<number>`${total(standing)} - ${total(reversed)} - ${total(refunded)} + ${total(unrefunded)}`.as(
        'collected',
      ),
    ]);
  },
);

/** Each branch counts by its own day. Totals in different currencies are never added. */
export async function readDashboard({ db, clock }: Context, scope: Scope): Promise<Dashboard> {
  const dashboard: Dashboard = {
    pendingPayments: 0,
    overdueCustomers: 0,
    awaitingReconnection: 0,
    todayCollections: [],
    cardAlerts: await countCardAlerts(db, scope),
  };
  for (const { id, today, currency, currencyDigits } of await branchesToday(
    db,
    scope,
    clock.now(),
  )) {
    const figures = found(
      (await figuresOf(db, { branchId: id, today, cutoff: overdueCutoff(today) }))[0],
    );
    dashboard.pendingPayments += figures.pending;
    dashboard.overdueCustomers += figures.overdue;
    dashboard.awaitingReconnection += figures.reconnect;
    let collections = dashboard.todayCollections.find(row => row.currency === currency);
    if (!collections) {
      collections = { currency, currencyDigits, amount: 0, count: 0, reversals: 0, refunds: 0 };
      dashboard.todayCollections.push(collections);
    }
    collections.amount += figures.collected;
    collections.count += figures.approvals;
    collections.reversals += figures.reversals;
    collections.refunds += figures.refunds;
  }
  return dashboard;
}
