import type { CardFailure, Instant } from '@portal/contract';
import type { CheckoutRow } from '../../db/tables/cards';
import type { CustomerRow } from '../../db/tables/customers';
import type { PaymentRow } from '../../db/tables/payments';
import type { Db, Trx } from '../../db/types';
import { found } from '../../refusal';
import { lockCustomer } from '../customers/lock';
import { releaseAhead } from '../invoices/pay-ahead';
import { addEvent } from '../payments/events';

export type CardPayment = PaymentRow & CheckoutRow;

export function findCheckout(db: Db, paymentId: string): Promise<CardPayment | undefined> {
  return db
    .selectFrom('card_checkouts')
    .innerJoin('payments', 'payments.id', 'card_checkouts.paymentId')
    .selectAll()
    .where('paymentId', '=', paymentId)
    .executeTakeFirst();
}

/** Locks the customer, then reads the payment again, since it may have changed in the wait. */
export async function lockCheckout(
  trx: Trx,
  { id, customerId }: Pick<PaymentRow, 'id' | 'customerId'>,
): Promise<{ customer: CustomerRow; payment: CardPayment }> {
  const customer = await lockCustomer(trx, customerId, 'all');
  return { customer, payment: found(await findCheckout(trx, id)) };
}

/** The customer's processing card payments that cover any of these invoices. */
export function holdersOf(
  db: Db,
  customerId: string,
  invoiceIds: string[],
): Promise<CardPayment[]> {
  const held = db.selectFrom('card_holds').select('paymentId').where('invoiceId', 'in', invoiceIds);
  return db
    .selectFrom('card_checkouts')
    .innerJoin('payments', 'payments.id', 'card_checkouts.paymentId')
    .selectAll()
    .where('paymentId', 'in', held)
    .where('customerId', '=', customerId)
    .execute();
}

/** Frees a decided payment's invoices, and withdraws the alert that it had no answer. */
export async function release(trx: Trx, now: Instant, paymentId: string): Promise<void> {
  await trx.deleteFrom('card_holds').where('paymentId', '=', paymentId).execute();
  await trx
    .updateTable('card_alerts')
    .set({ resolvedAt: now })
    .where('kind', '=', 'unconfirmed')
    .where('subject', '=', paymentId)
    .where('resolvedAt', 'is', null)
    .execute();
}

/** Ends a processing payment of a locked customer. */
export async function failPayment(
  trx: Trx,
  now: Instant,
  id: string,
  failureReason: CardFailure,
): Promise<void> {
  const payment = await trx
    .updateTable('payments')
    .set({ status: 'failed', failureReason, checkoutUrl: null })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await addEvent(trx, now, id, 'failed');
  await release(trx, now, id);
  await releaseAhead(trx, now, payment);
}

/** Stops offering the customer a sheet that they should no longer use. */
export async function withdrawSheet(trx: Trx, id: string): Promise<void> {
  await trx.updateTable('payments').set({ checkoutUrl: null }).where('id', '=', id).execute();
}

/**
 * Notes that a locked customer's checkout should be cancelled. The payment stays processing until
 * the processor confirms, unless its sheet was never handed out, in which case nobody can pay it.
 */
export async function requestCancel(
  trx: Trx,
  now: Instant,
  payment: CardPayment,
  cancelReason: NonNullable<CheckoutRow['cancelReason']>,
): Promise<void> {
  if (payment.status !== 'processing' || payment.cancelReason) return;
  await trx
    .updateTable('card_checkouts')
    .set({ cancelReason, cancelRequestedAt: now })
    .where('paymentId', '=', payment.id)
    .execute();
  await addEvent(trx, now, payment.id, 'cancel_requested');
  if (payment.processorRef === null) await failPayment(trx, now, payment.id, cancelReason);
  else await withdrawSheet(trx, payment.id);
}
