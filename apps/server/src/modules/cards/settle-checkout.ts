import type { Instant } from '@portal/contract';
import type { Capture, CheckoutState } from '../../adapters/card-processor';
import type { CustomerRow } from '../../db/tables/customers';
import type { PaymentRow } from '../../db/tables/payments';
import type { Trx } from '../../db/types';
import { branchOf } from '../branches/queries';
import { completePayment } from '../payments/complete-payment';
import { insertPayment } from '../payments/insert-payment';
import { chosenInvoiceIds } from '../payments/invoices-of-payment';
import { raiseAlert } from './alerts';
import { type CardPayment, failPayment, lockCheckout, release, withdrawSheet } from './checkouts';
import { noteMoneyBack } from './money-back';
import { cancelOutdatedOf } from './outdated';

async function approve(
  trx: Trx,
  now: Instant,
  customer: CustomerRow,
  payment: PaymentRow,
  { checkoutId, capture }: { checkoutId: string; capture: Capture },
): Promise<void> {
  const untouched = { refunded: 0, chargedBack: 0 };
  await trx
    .insertInto('card_captures')
    .values({ captureId: capture.id, paymentId: payment.id, checkoutId, ...untouched })
    .execute();
  await completePayment(trx, now, customer, payment);
  await release(trx, now, payment.id);
  // A customer who was told that it failed may be paying the same invoices again right now.
  await cancelOutdatedOf(trx, now, customer.id);
  await noteMoneyBack(trx, now, capture);
}

/** Money taken after the payment was decided becomes a payment of its own. History stays as it was. */
async function recordLateMoney(
  trx: Trx,
  now: Instant,
  customer: CustomerRow,
  decided: CardPayment,
  capture: Capture,
): Promise<void> {
  const { customerId, amount, processorRef } = decided;
  const invoiceIds = await chosenInvoiceIds(trx, decided.id);
  const draft = { customerId, method: 'card', amount, processorRef } as const;
  const late = await insertPayment(trx, now, await branchOf(trx, decided), draft, invoiceIds);
  await approve(trx, now, customer, late, { checkoutId: decided.id, capture });
  await raiseAlert(trx, now, {
    kind: 'late_capture',
    about: capture,
    paymentId: late.id,
    processorRef,
  });
}

/** Money did move, so the invoices stay held until staff have looked. */
async function holdForStaff(
  trx: Trx,
  now: Instant,
  { id: paymentId, processorRef }: CardPayment,
  kind: 'amount_mismatch' | 'capture_reused',
  about: Capture,
): Promise<void> {
  await withdrawSheet(trx, paymentId);
  await raiseAlert(trx, now, { kind, about, paymentId, processorRef });
}

async function recordCapture(
  trx: Trx,
  now: Instant,
  checkout: CardPayment,
  capture: Capture,
): Promise<void> {
  const { customer, payment } = await lockCheckout(trx, checkout);
  const recorded = await trx
    .selectFrom('card_captures')
    .select('checkoutId')
    .where('captureId', '=', capture.id)
    .executeTakeFirst();
  if (recorded && (recorded.checkoutId ?? payment.id) === payment.id) {
    await noteMoneyBack(trx, now, capture);
  } else if (recorded) {
    // Each checkout that reports the id gets an alert of its own.
    const about = { ...capture, id: `${payment.id} ${capture.id}` };
    await holdForStaff(trx, now, payment, 'capture_reused', about);
  } else if (capture.amount !== payment.amount || capture.currency !== payment.currency) {
    await holdForStaff(trx, now, payment, 'amount_mismatch', capture);
  } else if (payment.status === 'processing') {
    await approve(trx, now, customer, payment, { checkoutId: payment.id, capture });
  } else {
    await recordLateMoney(trx, now, customer, payment, capture);
  }
}

/** Records the processor's final word on a checkout. Hearing it again changes nothing. */
export async function settleCheckout(
  trx: Trx,
  now: Instant,
  checkout: CardPayment,
  outcome: Exclude<CheckoutState, { state: 'open' }>,
): Promise<void> {
  if (outcome.state === 'paid') {
    for (const capture of outcome.captures) await recordCapture(trx, now, checkout, capture);
    return;
  }
  const { payment } = await lockCheckout(trx, checkout);
  if (payment.status !== 'processing') return;
  const reason = (outcome.reason === 'cancelled' && payment.cancelReason) || outcome.reason;
  await failPayment(trx, now, payment.id, reason);
}
