import type { PaymentDetail } from '@portal/contract';
import type { Db } from '../../db/types';
import { INVOICE_SUMMARY } from '../invoices/queries';
import { appliedBy } from '../ledger/applied';

export async function chosenInvoiceIds(db: Db, paymentId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('payment_invoices')
    .select('invoiceId')
    .where('paymentId', '=', paymentId)
    .execute();
  return rows.map(row => row.invoiceId);
}

/** The invoices that the payer chose and those that the money reached, oldest due date first. */
export async function invoicesOfPayment(
  db: Db,
  paymentId: string,
): Promise<(PaymentDetail['invoices'][number] & { branchId: string })[]> {
  const chosen = await chosenInvoiceIds(db, paymentId);
  const applied = await appliedBy(db, 'creditId', paymentId);
  const ids = [...chosen, ...applied.keys()];
  if (ids.length === 0) return [];
  const invoices = await db
    .selectFrom('invoices')
    .select([...INVOICE_SUMMARY, 'branchId'])
    .where('id', 'in', ids)
    .orderBy('dueDate')
    .orderBy('id')
    .execute();
  return invoices.map(invoice => ({
    ...invoice,
    selected: chosen.includes(invoice.id),
    appliedAmount: applied.get(invoice.id) ?? 0,
  }));
}
