import type { PaymentLabel } from '@portal/contract';
import { sql, type SqlBool } from 'kysely';
import type { CustomerRow } from '../../db/tables/customers';
import type { PaymentRow } from '../../db/tables/payments';
import type { Db, Trx } from '../../db/types';
import { found } from '../../refusal';
import { type Caller, visibleTo } from '../caller';
import { lockCustomer } from '../customers/lock';
import { PAYMENT_LABEL } from '../ledger/payment-label';

export const PAYMENT_SUMMARY = [
  'payments.id',
  'payments.method',
  'payments.status',
  'payments.amount',
  'payments.currency',
  'payments.currencyDigits',
  'payments.createdAt',
  'payments.createdOn',
  'payments.rejectionReason',
  'payments.failureReason',
  'payments.checkoutUrl',
  'payments.reversedAt',
  PAYMENT_LABEL.as('label'),
] as const;

/** Spelled as the index `payments_unsettled` spells it, so that the index is used. */
export const UNSETTLED = sql<SqlBool>`(status = 'pending' or status = 'processing')`;

export async function findPayment(
  db: Db,
  caller: Caller,
  id: string,
): Promise<PaymentRow & { label: PaymentLabel }> {
  return found(
    await db
      .selectFrom('payments')
      .selectAll()
      .select(PAYMENT_LABEL.as('label'))
      .where('id', '=', id)
      .where(visibleTo(caller, 'payments'))
      .executeTakeFirst(),
  );
}

/** Locks the payment's customer, then reads the payment again, since it may have changed in the wait. */
export async function lockPayment(
  trx: Trx,
  caller: Caller,
  id: string,
): Promise<{ payment: PaymentRow; customer: CustomerRow }> {
  const { customerId } = await findPayment(trx, caller, id);
  // The payment is in scope, though its customer may have moved to another branch since.
  const customer = await lockCustomer(trx, customerId, 'all');
  return { customer, payment: await findPayment(trx, caller, id) };
}

export async function reviewerName(db: Db, { reviewedBy }: PaymentRow): Promise<string | null> {
  if (reviewedBy === null) return null;
  const staff = await db
    .selectFrom('staff')
    .select('displayName')
    .where('id', '=', reviewedBy)
    .executeTakeFirstOrThrow();
  return staff.displayName;
}
