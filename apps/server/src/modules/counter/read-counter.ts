import type { Counter, InvoiceSummary } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import { literal } from '../../db/literal';
import type { CustomerRow } from '../../db/tables/customers';
import type { Db } from '../../db/types';
import type { Context } from '../../runtime/context';
import { branchOf } from '../branches/queries';
import { inScope, type Scope } from '../caller';
import { customerRow } from '../customers/row';
import { previewAhead } from '../invoices/pay-ahead';
import { INVOICE_SUMMARY } from '../invoices/queries';
import { previewReconnection } from '../invoices/stop-and-resume';
import { PAYMENT_SUMMARY, UNSETTLED } from '../payments/queries';

export function openInvoicesOf(
  db: Db,
  customerId: string,
  scope: Scope = 'all',
): Promise<InvoiceSummary[]> {
  return db
    .selectFrom('invoices')
    .select(INVOICE_SUMMARY)
    .where('customerId', '=', customerId)
    .where('status', '=', literal('open'))
    .where(inScope(scope, 'branchId'))
    .orderBy('dueDate')
    .orderBy('id')
    .execute();
}

/** Changes with any new payment, even one for months ahead, which leaves the balance as it was. */
export async function versionOf(db: Db, { id, balance }: CustomerRow): Promise<string> {
  const { payments } = await db
    .selectFrom('payments')
    .select(eb => eb.fn.countAll<number>().as('payments'))
    .where('customerId', '=', id)
    .executeTakeFirstOrThrow();
  return `${payments}:${balance}`;
}

export async function readCounter(
  { db, clock }: Context,
  scope: Scope,
  customerId: string,
): Promise<Counter> {
  const now = clock.now();
  const customer = await customerRow(db, scope, customerId);
  const { today } = branchTime(now, (await branchOf(db, customer)).timezone);
  const payments = db
    .selectFrom('payments')
    .select(PAYMENT_SUMMARY)
    .where('customerId', '=', customerId)
    .orderBy('createdAt');
  const standing = payments.where('reversedAt', 'is', null).where(inScope(scope, 'branchId'));
  return {
    version: await versionOf(db, customer),
    today,
    balance: customer.balance,
    openInvoices: await openInvoicesOf(db, customerId, scope),
    reconnection: await previewReconnection(db, now, customer),
    monthsAhead: await previewAhead(db, now, customer),
    unsettled: await payments.where(UNSETTLED).execute(),
    approvedToday: await standing.where('approvedOn', '=', today).execute(),
  };
}
