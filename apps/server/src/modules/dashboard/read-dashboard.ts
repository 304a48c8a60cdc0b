import type { Dashboard, Day } from '@portal/contract';
import { sql } from 'kysely';
import { overdueCutoff } from '../../billing/due';
import { prepared } from '../../db/prepared';
import { found } from '../../refusal';
import type { Context } from '../../runtime/context';
import { branchesToday } from '../branches/queries';
import type { Scope } from '../caller';
import { countCardAlerts } from '../cards/count-alerts';
import { awaitsReconnection } from '../customers/arrears';

const figuresOf = prepared(
  (db, { branchId, today, cutoff }: { branchId: string; today: Day; cutoff: Day }) => {
    const payments = sql`from payments where "branchId" = ${branchId}`;
    const customers = sql`from customers where "branchId" = ${branchId}`;
    const total = sql`select coalesce(sum(amount), 0) ${payments}`;
    return db.selectNoFrom([
      sql<number>`(select count(*) ${payments} and status = 'pending')`.as('pending'),
      sql<number>`(select count(*) ${customers} and "oldestDueDate" <= ${cutoff})`.as('overdue'),
      sql<number>`(select count(*) ${customers} and ${awaitsReconnection(today)})`.as('reconnect'),
      sql<number>`(select count(*) ${payments} and "approvedOn" = ${today})`.as('approvals'),
      sql<number>`(${total} and "approvedOn" = ${today}) - (${total} and "reversedOn" = ${today})`.as(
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
      collections = { currency, currencyDigits, amount: 0, count: 0 };
      dashboard.todayCollections.push(collections);
    }
    collections.amount += figures.collected;
    collections.count += figures.approvals;
  }
  return dashboard;
}
