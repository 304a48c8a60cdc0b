import type { CardFailure, Instant } from '@portal/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { CheckoutKey, Saving } from '../../adapters/card-processor';
import type { CheckoutRow } from '../../db/tables/cards';
import type { CustomerRow } from '../../db/tables/customers';
import type { PaymentRow } from '../../db/tables/payments';
import { type Db, flag, type Tables, type Trx } from '../../db/types';
import { found } from '../../refusal';
import { lockCustomer } from '../customers/lock';
import { releaseAhead } from '../invoices/pay-ahead';
import { addEvent } from '../payments/events';
import { withdrawAlerts } from './alerts';

export type CardPayment = PaymentRow & CheckoutRow;

type Checkouts = SelectQueryBuilder<Tables, 'card_checkouts' | 'payments', CardPayment>;

function checkouts(db: Db): Checkouts {
  return db
    .selectFrom('card_checkouts')
    .innerJoin('payments', 'payments.id', 'card_checkouts.paymentId')
    .selectAll();
}

export function findCheckout(db: Db, paymentId: string): Promise<CardPayment | undefined> {
  return checkouts(db).where('paymentId', '=', paymentId).executeTakeFirst();
}

/** The processing card payments, found through their holds, which are few. */
export function underWay(db: Db): Checkouts {
  return checkouts(db).where('paymentId', 'in', db.selectFrom('card_holds').select('paymentId'));
}

export function keyOf({ id, processorRef, saved }: CardPayment): CheckoutKey {
  return { reference: id, processorRef, ...(saved !== null && { saved }) };
}

/** Stores what an adapter's reply asks the portal to keep. */
export async function keepSaved(db: Db, paymentId: string, reply?: Saving | null): Promise<void> {
  if (reply?.saved === undefined) return;
  await db
    .updateTable('card_checkouts')
    .set({ saved: reply.saved })
    .where('paymentId', '=', paymentId)
    .execute();
}

/** Makes the next sweep ask the processor about this checkout. */
export async function markDue(db: Db, now: Instant, paymentId: string): Promise<void> {
  await db
    .updateTable('card_checkouts')
    .set({ nextCheckAt: now })
    .where('paymentId', '=', paymentId)
    .execute();
}

/** Locks the customer, then reads the payment again, since it may have changed in the wait. */
export async function lockCheckout(
  trx: Trx,
  { id, customerId }: Pick<PaymentRow, 'id' | 'customerId'>,
): Promise<{ customer: CustomerRow; payment: CardPayment }> {
  const customer = await lockCustomer(trx, customerId, 'all');
  return { customer, payment: found(await findCheckout(trx, id)) };
}

/** Frees a decided payment's invoices, and withdraws the alert that it had no answer. */
export async function release(trx: Trx, now: Instant, paymentId: string): Promise<void> {
  await trx.deleteFrom('card_holds').where('paymentId', '=', paymentId).execute();
  await trx
    .updateTable('card_checkouts')
    .set({ sheetUrl: null, form: null, returned: null })
    .where('paymentId', '=', paymentId)
    .execute();
  await withdrawAlerts(trx, now, 'unconfirmed', paymentId);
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
  await trx
    .updateTable('card_checkouts')
    .set({ sheetUrl: null })
    .where('paymentId', '=', id)
    .execute();
}

/** A card is with the bank, so the sheet is held back, and the customer cannot cancel. */
export function isSubmitted({ sheetUrl, checkoutUrl }: CardPayment): boolean {
  return sheetUrl !== null && checkoutUrl === null;
}

/** For a locked checkout. The sheet comes back if the card is declined and another may be tried. */
export async function setSubmitted(
  trx: Trx,
  { id, sheetUrl }: CardPayment,
  submitted: boolean,
): Promise<void> {
  await trx
    .updateTable('payments')
    .set({ checkoutUrl: submitted ? null : sheetUrl })
    .where('id', '=', id)
    .execute();
}

export type CancelCause = NonNullable<CheckoutRow['cancelReason']> | 'outdated';

/**
 * Notes that a locked customer's checkout should be cancelled. The payment stays processing until
 * the processor confirms, unless its sheet was never handed out, in which case nobody can pay it.
 */
export async function requestCancel(
  trx: Trx,
  now: Instant,
  payment: CardPayment,
  why: CancelCause,
): Promise<void> {
  if (payment.status !== 'processing' || payment.cancelReason) return;
  const cancelReason = why === 'outdated' ? 'cancelled' : why;
  await trx
    .updateTable('card_checkouts')
    .set({ cancelReason, cancelRequestedAt: now, outdated: flag(why === 'outdated') })
    .where('paymentId', '=', payment.id)
    .execute();
  await addEvent(trx, now, payment.id, 'cancel_requested');
  if (payment.processorRef === null) await failPayment(trx, now, payment.id, cancelReason);
  else await withdrawSheet(trx, payment.id);
}
