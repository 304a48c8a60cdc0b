import type { Instant } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import { newId } from '../../db/ids';
import { insertMany } from '../../db/insert-many';
import type { BranchRow } from '../../db/tables/branches';
import type { InvoiceRow } from '../../db/tables/invoices';
import type { PaymentRow } from '../../db/tables/payments';
import type { Db, Trx } from '../../db/types';
import { invalid, notFound } from '../../refusal';
import { addEvent } from './events';
import { referenceKeyOf } from './reference-key';

/** The customer's invoices with these ids, all of which must be open. */
export async function payableInvoices(
  db: Db,
  customerId: string,
  invoiceIds: string[],
): Promise<InvoiceRow[]> {
  const ids = [...new Set(invoiceIds)];
  if (ids.length === 0) return [];
  const invoices = await db
    .selectFrom('invoices')
    .selectAll()
    .where('id', 'in', ids)
    .where('customerId', '=', customerId)
    .execute();
  if (invoices.length < ids.length) throw notFound();
  const closed = invoices.find(invoice => invoice.status !== 'open');
  if (closed) throw invalid('invoiceIds', 'invoiceNotOpen', { number: closed.number });
  return invoices;
}

export type PaymentDraft = Pick<PaymentRow, 'customerId' | 'method' | 'amount'> &
  Partial<PaymentRow>;

/** Stores an undecided payment of a locked customer: a pending transfer or a processing card payment. */
export async function insertPayment(
  trx: Trx,
  now: Instant,
  branch: BranchRow,
  draft: PaymentDraft,
  invoiceIds: string[],
): Promise<PaymentRow> {
  const card = draft.method === 'card';
  const payment = await trx
    .insertInto('payments')
    .values({
      id: newId(),
      branchId: branch.id,
      status: card ? 'processing' : 'pending',
      claimedAmount: draft.amount,
      currency: branch.currency,
      currencyDigits: branch.currencyDigits,
      referenceKey: draft.bankReference ? referenceKeyOf(draft.bankReference) : null,
      createdAt: now,
      createdOn: branchTime(now, branch.timezone).today,
      ...draft,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await insertMany(
    trx,
    'payment_invoices',
    [...new Set(invoiceIds)].map(invoiceId => ({ paymentId: payment.id, invoiceId })),
  );
  await addEvent(trx, now, payment.id, card ? 'checkout_started' : 'recorded');
  return payment;
}
