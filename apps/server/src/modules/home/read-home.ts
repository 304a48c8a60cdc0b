import { daysBetween, type Home, type PaymentSummary } from '@portal/contract';
import type { SelectQueryBuilder } from 'kysely';
import { branchTime } from '../../billing/branch-time';
import { isOverdue, nextDueDate } from '../../billing/due';
import { literal } from '../../db/literal';
import { prepared } from '../../db/prepared';
import type { Db, Tables } from '../../db/types';
import { found } from '../../refusal';
import type { Context } from '../../runtime/context';
import { INVOICE_SUMMARY } from '../invoices/queries';
import { countUnread } from '../notifications/inbox';
import { PAYMENT_SUMMARY, UNSETTLED } from '../payments/queries';

const RECENT_PAYMENTS = 3;

interface Of {
  customerId: string;
}

const standing = prepared((db, { customerId }: Of) =>
  db
    .selectFrom('customers')
    .innerJoin('branches', 'branches.id', 'customers.branchId')
    .innerJoin('plans', 'plans.id', 'customers.planId')
    .select(['customers.name', 'code', 'remindersOn', 'serviceStatus', 'statusSince'])
    .select(['balance', 'oldestDueDate', 'nextBillDate'])
    .select(['planId', 'plans.name as planName', 'speedMbps', 'monthlyPrice', 'ownPrice'])
    .select([
      'branches.name as branchName',
      'branches.phone',
      'bankName',
      'bankAccount',
      'bankHolder',
    ])
    .select(['currency', 'currencyDigits', 'timezone', 'cardEnabled'])
    .where('customers.id', '=', customerId),
);

const openInvoices = prepared((db, { customerId }: Of) =>
  db
    .selectFrom('invoices')
    .select(INVOICE_SUMMARY)
    .where('customerId', '=', customerId)
    .where('status', '=', literal('open'))
    .orderBy('dueDate')
    .orderBy('id'),
);

function paymentsOf(
  db: Db,
  { customerId }: Of,
): SelectQueryBuilder<Tables, 'payments', PaymentSummary> {
  return db
    .selectFrom('payments')
    .select(PAYMENT_SUMMARY)
    .where('customerId', '=', customerId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');
}

const recentPayments = prepared((db, of: Of) => paymentsOf(db, of).limit(literal(RECENT_PAYMENTS)));

const unsettledPayments = prepared((db, of: Of) => paymentsOf(db, of).where(UNSETTLED));

export async function readHome({ db, clock, cards }: Context, customerId: string): Promise<Home> {
  const of = { customerId };
  const row = found((await standing(db, of))[0]);
  const serverTime = clock.now();
  const { today, utcOffsetMinutes } = branchTime(serverTime, row.timezone);
  const due = nextDueDate(row);
  const { phone, bankName, bankAccount, bankHolder } = row;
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
    plan: {
      id: row.planId,
      name: row.planName,
      speedMbps: row.speedMbps,
      monthlyPrice: row.ownPrice ?? row.monthlyPrice,
    },
    currency: row.currency,
    currencyDigits: row.currencyDigits,
    balance: row.balance,
    nextDueDate: due,
    daysUntilDue: due && daysBetween(today, due),
    overdue: isOverdue(row, today),
    cardAvailable: cards !== null && row.cardEnabled === 1,
    openInvoices: row.balance > 0 ? await openInvoices(db, of) : [],
    recentPayments: await recentPayments(db, of),
    unsettledPayments: await unsettledPayments(db, of),
    unreadCount: await countUnread(db, customerId),
    today,
    serverTime,
    utcOffsetMinutes,
  };
}
