import type { PaymentRow } from '../../db/tables/payments';
import type { Db } from '../../db/types';

/**
 * The transfer that took a rejected one's place: the one sent as its correction, or else a later
 * one with its reference and date, which the customer or staff recorded afresh.
 */
export async function correctionOf(db: Db, payment: PaymentRow): Promise<string | null> {
  if (payment.status !== 'rejected') return null;
  const linked = await db
    .selectFrom('payment_corrections')
    .select('correctionId as id')
    .where('paymentId', '=', payment.id)
    .executeTakeFirst();
  const repeated = db
    .selectFrom('payments')
    .select('id')
    .where('customerId', '=', payment.customerId)
    .where('referenceKey', '=', payment.referenceKey)
    .where('transferDate', '=', payment.transferDate)
    .where('id', '>', payment.id)
    .orderBy('id');
  return (linked ?? (await repeated.executeTakeFirst()))?.id ?? null;
}
