import type { Instant } from '@portal/contract';
import type { Trx } from '../../../db/types';
import { announce } from '../../credits/announce';
import { cancelRefund } from '../../ledger/refunds';
import { raiseAlert, withdrawAlerts } from '../alerts';
import type { CardRefundRecord, RefundBooks } from './books';

async function setStatus(
  trx: Trx,
  now: Instant,
  { payment }: RefundBooks,
  refund: CardRefundRecord,
  status: CardRefundRecord['status'],
): Promise<void> {
  await trx.updateTable('card_refunds').set({ status }).where('refundId', '=', refund.id).execute();
  if (refund.status !== 'recorded') await withdrawAlerts(trx, now, 'refund_unknown', payment.id);
}

/** These are all for a locked customer. The customer hears of a refund only once it is made. */
export async function markMade(
  trx: Trx,
  now: Instant,
  books: RefundBooks,
  refund: CardRefundRecord,
): Promise<void> {
  await setStatus(trx, now, books, refund, 'refunded');
  await announce(trx, now, 'refund', [refund]);
  await withdrawAlerts(trx, now, 'late_capture', books.payment.id);
}

export async function markPending(
  trx: Trx,
  now: Instant,
  books: RefundBooks,
  refund: CardRefundRecord,
): Promise<void> {
  await trx
    .updateTable('card_refunds')
    .set({ status: 'pending' })
    .where('refundId', '=', refund.id)
    .execute();
  await withdrawAlerts(trx, now, 'late_capture', books.payment.id);
}

/** No money moved, so the amount is the customer's credit again. */
export async function markNotMade(
  trx: Trx,
  now: Instant,
  books: RefundBooks,
  refund: CardRefundRecord,
  reason: string,
): Promise<void> {
  await setStatus(trx, now, books, refund, 'not_made');
  await cancelRefund(trx, now, refund, reason);
  if (refund.status === 'recorded') await announce(trx, now, 'refund_cancelled', [refund]);
}

export async function alertUndecided(trx: Trx, now: Instant, books: RefundBooks): Promise<void> {
  const { payment, undecided } = books;
  if (!undecided) return;
  await raiseAlert(trx, now, {
    kind: 'refund_unknown',
    about: undecided,
    paymentId: payment.id,
    processorRef: payment.processorRef,
  });
}
