import type { Invoice, InvoiceDetail, invoiceListQuery, Page } from '@portal/contract';
import type { z } from 'zod';
import { literal } from '../../db/literal';
import type { InvoiceRow } from '../../db/tables/invoices';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import { type Caller, inScope, narrow, visibleTo } from '../caller';
import { appliedBy } from '../ledger/applied';
import { PAYMENT_LABEL } from '../ledger/payment-label';
import { fetchPage } from '../paging';

export const INVOICE_SUMMARY = [
  'id',
  'number',
  'kind',
  'description',
  'periodStart',
  'periodEnd',
  'amount',
  'remaining',
  'dueDate',
  'status',
] as const;

export async function findInvoice(db: Db, caller: Caller, id: string): Promise<InvoiceRow> {
  return found(
    await db
      .selectFrom('invoices')
      .selectAll()
      .where('id', '=', id)
      .where(visibleTo(caller, 'invoices'))
      .executeTakeFirst(),
  );
}

export function listInvoices(
  db: Db,
  caller: Caller,
  query: z.output<typeof invoiceListQuery>,
): Promise<Page<Invoice>> {
  let invoices = db.selectFrom('invoices').selectAll().where(visibleTo(caller, 'invoices'));
  if (query.status) invoices = invoices.where('status', '=', literal(query.status));
  if (query.customerId) invoices = invoices.where('customerId', '=', query.customerId);
  if (caller.role !== 'customer' && query.branchId)
    invoices = invoices.where(inScope(narrow(caller.scope, query.branchId), 'branchId'));
  return fetchPage(
    invoices,
    { table: 'invoices', by: 'dueDate', direction: 'desc' },
    query,
    row => row,
  );
}

export async function invoiceDetail(
  db: Db,
  caller: Caller,
  id: string,
): Promise<InvoiceRow & InvoiceDetail> {
  const invoice = await findInvoice(db, caller, id);
  const applied = await appliedBy(db, 'invoiceId', id);
  const linked = db
    .selectFrom('payment_invoices')
    .select('paymentId as id')
    .where('invoiceId', '=', id)
    .union(db.selectFrom('allocations').select('creditId as id').where('invoiceId', '=', id));
  const payments = await db
    .selectFrom('payments')
    .select([
      'id',
      'method',
      'status',
      'amount',
      'createdAt',
      'createdOn',
      'reversedAt',
      PAYMENT_LABEL.as('label'),
    ])
    .where('id', 'in', linked)
    .where(visibleTo(caller, 'payments'))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  const otherCredit = await db
    .selectFrom('credits')
    .selectAll()
    .where('id', 'in', linked)
    .where('paymentId', 'is', null)
    .where(visibleTo(caller, 'credits'))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  const withApplied = <Row extends { id: string }>(row: Row): Row & { appliedAmount: number } => ({
    ...row,
    appliedAmount: applied.get(row.id) ?? 0,
  });
  const credits = otherCredit.map(withApplied).filter(credit => credit.appliedAmount > 0);
  return {
    ...invoice,
    payments: payments.map(withApplied),
    credits,
    openingCreditApplied: credits.find(credit => credit.source === 'opening')?.appliedAmount ?? 0,
  };
}
