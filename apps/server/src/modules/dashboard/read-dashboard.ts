import type { Dashboard, Day } from '@portal/contract';
import { sql } from 'kysely';
import { overdueCutoff } from '../../billing/due';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { branchesToday } from '../branches/queries';
import type { Scope } from '../caller';
import { countCardAlerts } from '../cards/count-alerts';
import { AWAITS_RECONNECTION } from '../customers/queries';

type Figures = Record<'pending' | 'overdue' | 'reconnect' | 'collected' | 'approvals', number>;

function figuresOf(db: Db, branchId: string, today: Day): Promise<Figures> {
  const payments = sql`from payments where "branchId" = ${branchId}`;
  const customers = sql`from customers where "branchId" = ${branchId}`;
  const total = sql`coalesce(sum(amount), 0)`;
  return db
    .selectNoFrom([
      sql<number>`(select count(*) ${payments} and status = 'pending')`.as('pending'),
      sql<number>`(select count(*) ${customers} and "oldestDueDate" <= ${overdueCutoff(today)})`.as(
        'overdue',
      ),
      sql<number>`(select count(*) ${customers} and ${AWAITS_RECONNECTION})`.as('reconnect'),
      sql<number>`(select count(*) ${payments} and "approvedOn" = ${today})`.as('approvals'),
      sql<number>`(select ${total} ${payments} and "approvedOn" = ${today}) - (select ${total} ${payments} and "reversedOn" = ${today})`.as(
        'collected',
      ),
    ])
    .executeTakeFirstOrThrow();
}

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
    const figures = await figuresOf(db, id, today);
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
