import type { Instant, PaymentDetail, Review } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import type { CustomerRow } from '../../db/tables/customers';
import type { PaymentRow } from '../../db/tables/payments';
import type { Db } from '../../db/types';
import type { Context } from '../../runtime/context';
import { branchOf } from '../branches/queries';
import { type Caller, covers, type Scope } from '../caller';
import { previewReconnection } from '../invoices/stop-and-resume';
import { unspentOf } from '../ledger/applied';
import { invoicesOfPayment } from '../payments/invoices-of-payment';
import { findPayment, reviewerName } from '../payments/queries';
import { presentReceipt } from '../payments/receipt-queries';
import { correctionOf } from '../proofs/corrections';
import { flagsOf, suggestsDuplicate } from '../proofs/flags';
import { relatedPayments } from './related-payments';

function matchOf(amount: number, owed: number): Review['invoiceMatch'] {
  if (owed === 0) return 'none';
  if (amount === owed) return 'exact';
  return amount < owed ? 'under' : 'over';
}

async function reviewOf(
  db: Db,
  now: Instant,
  scope: Scope,
  {
    payment,
    customer,
    invoices,
  }: { payment: PaymentRow; customer: CustomerRow; invoices: PaymentDetail['invoices'] },
): Promise<Review> {
  const selectedRemaining = invoices.reduce(
    (sum, invoice) => sum + (invoice.selected ? invoice.remaining : 0),
    0,
  );
  return {
    customerCode: customer.code,
    serviceStatus: customer.serviceStatus,
    balance: customer.balance,
    balanceAfterApproval: customer.balance - (payment.status === 'pending' ? payment.amount : 0),
    invoiceMatch: matchOf(payment.amount, selectedRemaining),
    selectedRemaining,
    reconnectionCharge: (await previewReconnection(db, now, customer)).total,
    reviewerName: await reviewerName(db, payment),
    flags: await flagsOf(db, scope, payment),
  };
}

export async function paymentDetail(
  { db, clock }: Context,
  caller: Caller,
  id: string,
): Promise<PaymentDetail> {
  const payment = await findPayment(db, caller, id);
  const invoices = await invoicesOfPayment(db, id);
  const events = await db
    .selectFrom('payment_events')
    .select(['kind', 'at', 'note'])
    .where('paymentId', '=', id)
    .orderBy('position')
    .execute();
  const receipt = await db
    .selectFrom('receipts')
    .selectAll()
    .where('paymentId', '=', id)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  const { timezone } = await branchOf(db, payment);
  const detail: PaymentDetail = {
    ...payment,
    paidOn: payment.paidOn ?? payment.transferDate,
    correctionId: await correctionOf(db, payment),
    unappliedAmount: await unspentOf(db, id),
    invoices,
    events: events.map(event => ({
      ...event,
      utcOffsetMinutes: branchTime(event.at, timezone).utcOffsetMinutes,
    })),
    receipt: receipt ? presentReceipt(receipt) : null,
    receiptId: receipt && !receipt.voidedAt ? receipt.id : null,
  };
  if (caller.role === 'customer') return detail;

  const customer = await db
    .selectFrom('customers')
    .selectAll()
    .where('id', '=', payment.customerId)
    .executeTakeFirstOrThrow();
  const forStaff = {
    ...detail,
    customerName: customer.name,
    related: await relatedPayments(db, caller.scope, payment),
  };
  // How a customer stands after moving to another branch is that branch's business.
  if (!covers(caller.scope, customer.branchId)) {
    const own = invoices.filter(invoice => covers(caller.scope, invoice.branchId));
    return { ...forStaff, invoices: own, possibleDuplicate: false };
  }
  const review = await reviewOf(db, clock.now(), caller.scope, { payment, customer, invoices });
  const possibleDuplicate = suggestsDuplicate(review.flags);
  return { ...forStaff, possibleDuplicate, review };
}
