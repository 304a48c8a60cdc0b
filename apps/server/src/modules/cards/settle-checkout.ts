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
import {
  type CardPayment,
  failPayment,
  holdersOf,
  lockCheckout,
  release,
  requestCancel,
  withdrawSheet,
} from './checkouts';

async function approve(
  trx: Trx,
  now: Instant,
  customer: CustomerRow,
  payment: PaymentRow,
  capture: Capture,
): Promise<void> {
  await trx
    .insertInto('card_captures')
    .values({ captureId: capture.id, paymentId: payment.id })
    .execute();
  await completePayment(trx, now, customer, payment);
  await release(trx, now, payment.id);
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
  await approve(trx, now, customer, late, capture);
  await raiseAlert(trx, now, {
    kind: 'late_capture',
    about: capture,
    paymentId: late.id,
    processorRef,
  });
  // A customer who was told that it failed may be paying the same invoices again right now.
  for (const retry of await holdersOf(trx, customerId, invoiceIds)) {
    await requestCancel(trx, now, retry, 'cancelled');
  }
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
    .select('paymentId')
    .where('captureId', '=', capture.id)
    .executeTakeFirst();
  if (recorded) return;
  if (capture.amount !== payment.amount || capture.currency !== payment.currency) {
    // Money did move, so the invoices stay held until staff have looked.
    const { id: paymentId, processorRef } = payment;
    await withdrawSheet(trx, paymentId);
    await raiseAlert(trx, now, {
      kind: 'amount_mismatch',
      about: capture,
      paymentId,
      processorRef,
    });
  } else if (payment.status === 'processing') {
    await approve(trx, now, customer, payment, capture);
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
