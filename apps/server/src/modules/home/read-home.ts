import { daysBetween, type Home } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import { isOverdue, nextDueDate } from '../../billing/due';
import type { Context } from '../../context';
import { literal } from '../../db/literal';
import { INVOICE_SUMMARY } from '../invoices/queries';
import { countUnread } from '../notifications/inbox';

const RECENT_PAYMENTS = 3;

export async function readHome({ db, clock, cards }: Context, customerId: string): Promise<Home> {
  const row = await db
    .selectFrom('customers')
    .innerJoin('branches', 'branches.id', 'customers.branchId')
    .innerJoin('plans', 'plans.id', 'customers.planId')
    .select([
      'customers.name',
      'code',
      'remindersOn',
      'serviceStatus',
      'statusSince',
      'balance',
      'oldestDueDate',
      'nextBillDate',
    ])
    .select(['planId', 'plans.name as planName', 'speedMbps', 'monthlyPrice'])
    .select([
      'branches.name as branchName',
      'branches.phone',
      'bankName',
      'bankAccount',
      'bankHolder',
    ])
    .select(['currency', 'currencyDigits', 'timezone', 'cardEnabled'])
    .where('customers.id', '=', customerId)
    .executeTakeFirstOrThrow();
  const openInvoices = await db
    .selectFrom('invoices')
    .select(INVOICE_SUMMARY)
    .where('customerId', '=', customerId)
    .where('status', '=', literal('open'))
    .orderBy('dueDate')
    .orderBy('id')
    .execute();
  const payments = db
    .selectFrom('payments')
    .select(['id', 'method', 'status', 'amount', 'currency', 'currencyDigits', 'createdAt'])
    .select(['rejectionReason', 'failureReason', 'checkoutUrl', 'reversedAt'])
    .where('customerId', '=', customerId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');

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
      monthlyPrice: row.monthlyPrice,
    },
    currency: row.currency,
    currencyDigits: row.currencyDigits,
    balance: row.balance,
    nextDueDate: due,
    daysUntilDue: due && daysBetween(today, due),
    overdue: isOverdue(row, today),
    cardAvailable: cards !== null && row.cardEnabled === 1,
    openInvoices,
    recentPayments: await payments.limit(RECENT_PAYMENTS).execute(),
    unsettledPayments: await payments.where('status', 'in', ['pending', 'processing']).execute(),
    unreadCount: await countUnread(db, customerId),
    today,
    serverTime,
    utcOffsetMinutes,
  };
}
