import type { Invoice, InvoiceDetail, invoiceListQuery, Page } from '@portal/contract';
import type { z } from 'zod';
import { literal } from '../../db/literal';
import type { InvoiceRow } from '../../db/tables/core';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import { type Caller, inScope, narrow, visibleTo } from '../caller';
import { appliedBy } from '../ledger/applied';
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

export async function invoiceDetail(db: Db, caller: Caller, id: string): Promise<InvoiceDetail> {
  const invoice = await findInvoice(db, caller, id);
  const applied = await appliedBy(db, 'invoiceId', id);
  const linked = db
    .selectFrom('payment_invoices')
    .select(eb => eb.ref('paymentId').$castTo<string | null>().as('paymentId'))
    .where('invoiceId', '=', id)
    .union(db.selectFrom('allocations').select('paymentId').where('invoiceId', '=', id));
  const payments = await db
    .selectFrom('payments')
    .select(['id', 'method', 'status', 'amount', 'createdAt', 'reversedAt'])
    .where('id', 'in', linked)
    .where(visibleTo(caller, 'payments'))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return {
    ...invoice,
    payments: payments.map(payment => ({
      ...payment,
      appliedAmount: applied.get(payment.id) ?? 0,
    })),
    openingCreditApplied: applied.get(null) ?? 0,
  };
}
