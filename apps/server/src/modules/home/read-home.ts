import { addDays, arrearsOn, daysBetween, type Home } from '@portal/contract';
import { sql, type SqlBool } from 'kysely';
import { branchTime } from '../../billing/branch-time';
import { isOverdue, nextDueDate } from '../../billing/due';
import { jsonRows, parseRows } from '../../db/json-rows';
import { literal } from '../../db/literal';
import { prepared } from '../../db/prepared';
import { found } from '../../refusal';
import type { Context } from '../../runtime/context';
import { offersCards } from '../cards/readiness';
import { INVOICE_SUMMARY } from '../invoices/queries';
import { unreadOf } from '../notifications/inbox';
import { mostPressing, reaches } from '../outages/reach';
import { PAYMENT_SUMMARY, UNSETTLED } from '../payments/queries';

const RECENT_PAYMENTS = 3;

/** With no unpaid or unbilled day of service before it. */
const PAID_IN_TURN = sql<SqlBool>`paid."periodStart" < coalesce(paid."creditedFrom", '9999')
  and paid."periodStart" < coalesce(customers."nextBillDate", '9999')
  and not exists (select 1 from invoices o where o."customerId" = customers.id
    and o.status = 'open' and o."periodStart" <= paid."periodStart")`;

/** One statement: one round trip, and figures that agree while a payment is being approved. */
const standing = prepared((db, { customerId }: { customerId: string }) => {
  const payments = db
    .selectFrom('payments')
    .select(PAYMENT_SUMMARY)
    .where('customerId', '=', customerId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');
  const invoices = db
    .selectFrom('invoices')
    .select(INVOICE_SUMMARY)
    .where('customerId', '=', customerId)
    .where('status', '=', literal('open'))
    .orderBy('dueDate')
    .orderBy('id');
  const lastPaid = db
    .selectFrom('invoices as paid')
    .select(['periodEnd', 'creditedFrom'])
    .where('customerId', '=', customerId)
    .where('periodEnd', 'is not', null)
    .where('status', '=', literal('paid'))
    .where(PAID_IN_TURN)
    .orderBy('periodEnd', 'desc')
    .orderBy('periodStart', 'desc')
    .limit(literal(1));
  const outages = db
    .selectFrom('outages')
    .select(['id', 'sector', 'message', 'startsAt', 'expectedEnd', 'updatedAt'])
    .where(sql<SqlBool>`outages."branchId" = customers."branchId"`)
    .where('resolvedAt', 'is', null);
  return db
    .selectFrom('customers')
    .innerJoin('branches', 'branches.id', 'customers.branchId')
    .innerJoin('plans', 'plans.id', 'customers.planId')
    .select(['customers.name', 'code', 'remindersOn', 'customers.sector'])
    .select(['serviceStatus', 'statusSince', 'statusCause'])
    .select(['balance', 'oldestDueDate', 'nextBillDate', 'dueDay'])
    .select(['planId', 'plans.name as planName', 'speedMbps', 'monthlyPrice', 'ownPrice'])
    .select(['branches.name as branchName', 'branches.phone'])
    .select(['bankName', 'bankAccount', 'bankHolder'])
    .select(['branches.currency', 'branches.currencyDigits', 'timezone', 'cardEnabled'])
    .select([
      jsonRows(db, invoices).as('invoices'),
      jsonRows(db, lastPaid).as('lastPaid'),
      jsonRows(db, payments.select('reviewedAt').limit(literal(RECENT_PAYMENTS))).as('recent'),
      jsonRows(db, payments.where(UNSETTLED)).as('unsettled'),
      jsonRows(db, outages).as('outages'),
      unreadOf(db, customerId).as('unread'),
    ])
    .where('customers.id', '=', customerId);
});

export async function readHome({ db, clock, cards }: Context, customerId: string): Promise<Home> {
  const row = found((await standing(db, { customerId }))[0]);
  const serverTime = clock.now();
  const { today, utcOffsetMinutes } = branchTime(serverTime, row.timezone);
  const due = nextDueDate(row);
  const { phone, bankName, bankAccount, bankHolder } = row;
  const openInvoices = parseRows(row.invoices);
  const [paid] = parseRows(row.lastPaid);
  const outages = parseRows(row.outages).filter(outage => reaches(outage, row.sector));
  return {
    customer: {
      id: customerId,
      name: row.name,
      code: row.code,
      remindersOn: row.remindersOn === 1,
    },
    branch: { name: row.branchName, phone, bankName, bankAccount, bankHolder },
    serviceStatus: row.serviceStatus,
    statusSince: row.statusSince,
    statusCause: row.statusCause,
    outage: row.serviceStatus === 'cut_off' ? null : mostPressing(outages, serverTime),
    plan: {
      id: row.planId,
      name: row.planName,
      speedMbps: row.speedMbps,
      monthlyPrice: row.ownPrice ?? row.monthlyPrice,
    },
    currency: row.currency,
    currencyDigits: row.currencyDigits,
    balance: row.balance,
    arrears: arrearsOn(today, openInvoices),
    paidThrough: paid?.creditedFrom ? addDays(paid.creditedFrom, -1) : (paid?.periodEnd ?? null),
    dueDay: row.dueDay,
    nextBillDate: row.nextBillDate,
    nextDueDate: due,
    daysUntilDue: due && daysBetween(today, due),
    overdue: isOverdue(row, today),
    cardAvailable: offersCards(cards, row),
    openInvoices,
    recentPayments: parseRows(row.recent),
    unsettledPayments: parseRows(row.unsettled),
    unreadCount: row.unread ?? 0,
    today,
    serverTime,
    utcOffsetMinutes,
  };
}
