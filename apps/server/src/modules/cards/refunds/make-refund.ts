import type { cardRefundRequest, Instant } from '@portal/contract';
import type { z } from 'zod';
import type { RefundAnswer } from '../../../adapters/card-processor';
import { guard } from '../../../adapters/guard-card-processor';
import { transact } from '../../../db/transact';
import type { Trx } from '../../../db/types';
import type { Reader } from '../../../i18n/reader';
import { found, invalid, Refusal } from '../../../refusal';
import type { Context } from '../../../runtime/context';
import { audit } from '../../audit/record';
import type { StaffCaller } from '../../caller';
import { announce } from '../../credits/announce';
import { addRefund } from '../../ledger/refunds';
import { moneyOf } from '../../notifications/facts';
import { lockPayment } from '../../payments/queries';
import { withdrawAlerts } from '../alerts';
import { findCheckout, keepSaved, keyOf, markDue } from '../checkouts';
import { requestOf } from '../open-checkout';
import { answered } from '../reconcile';
import { leftAtProcessor, type RefundBooks, refundBooks, refundRoom } from './books';
import { alertUndecided, markMade, markNotMade, markPending } from './outcome';

export interface RefundOrder extends z.output<typeof cardRefundRequest> {
  staff: StaffCaller;
  paymentId: string;
  reader: Reader;
}

async function lockRefundable(trx: Trx, order: RefundOrder): Promise<RefundBooks> {
  const { payment } = await lockPayment(trx, order.staff, order.paymentId);
  const books = await refundBooks(trx, 'paymentId', payment.id);
  if (!books || payment.reversedAt)
    throw new Refusal('conflict', 'not_refundable', words => words.cards.notRefundable);
  if (books.undecided)
    throw new Refusal('conflict', 'refund_undecided', words => words.cards.settleRefundFirst);
  if ((order.refundedBefore ?? books.refunded) !== books.refunded)
    throw new Refusal('conflict', 'outdated', words => words.cards.refundedMeanwhile);
  return books;
}

/** Takes the amount out of the customer's credit, and gives the refund's id. */
async function enter(
  trx: Trx,
  now: Instant,
  { staff, amount, reason, reader }: RefundOrder,
  books: RefundBooks,
  status: 'unknown' | 'recorded',
): Promise<string> {
  const { payment, capture, refunded } = books;
  const sending = status === 'unknown';
  const left = sending ? leftAtProcessor(books) : payment.amount - refunded;
  if (amount > left)
    throw invalid('amount', 'refundOverPayment', { left: reader.money(left, payment) });
  if (amount > (await refundRoom(trx, books, sending)).credit)
    throw invalid('amount', 'refundOverCredit');

  const { id: paymentId, customerId, branchId } = payment;
  const draft = { customerId, branchId, paymentId, amount, reason, createdBy: staff.id };
  const refund = await addRefund(trx, now, { ...draft, method: 'card' });
  const provenBy = Math.max(refunded, capture.refunded) + amount;
  await trx
    .insertInto('card_refunds')
    .values({ refundId: refund.id, captureId: capture.captureId, status, provenBy, sent: 0 })
    .execute();
  await audit(trx, now, {
    actorId: staff.id,
    action: sending ? 'card_refund.send' : 'card_refund.record',
    entityId: paymentId,
    after: moneyOf(refund),
    reason,
  });
  return refund.id;
}

/** Records a refund that staff made at the processor. */
export async function recordCardRefund(
  trx: Trx,
  now: Instant,
  order: RefundOrder,
): Promise<string> {
  const books = await lockRefundable(trx, order);
  const { payment, capture, refunded } = books;
  const id = await enter(trx, now, order, books, 'recorded');
  await announce(trx, now, 'refund', [{ ...payment, amount: order.amount }]);
  await withdrawAlerts(trx, now, 'late_capture', payment.id);
  if (refunded + order.amount >= capture.refunded)
    await withdrawAlerts(trx, now, 'outside_refund', payment.id);
  return id;
}

/** Null means that the processor gave no answer. */
async function storeAnswer(
  trx: Trx,
  now: Instant,
  order: RefundOrder,
  refundId: string,
  answer: RefundAnswer | null,
): Promise<void> {
  await lockPayment(trx, order.staff, order.paymentId);
  const books = found(await refundBooks(trx, 'paymentId', order.paymentId));
  const { undecided: refund } = books;
  // A callback may have brought the outcome first.
  if (refund?.id !== refundId) return;
  if (!answer) return alertUndecided(trx, now, books);
  if (answer.state !== 'refused')
    return (answer.state === 'refunded' ? markMade : markPending)(trx, now, books, refund);
  await markNotMade(trx, now, books, refund, answer.reason || order.reader.words.cards.refused);
}

/**
 * Refunds through the processor, and gives the refund's id. The credit is reserved first, and the
 * refund is sent at most once, so whatever fails, the worst outcome is one that stays unknown.
 */
export async function sendCardRefund(ctx: Context, order: RefundOrder): Promise<string> {
  const { refundId, captureId, checkoutId } = await transact(ctx.db, async trx => {
    const now = ctx.clock.now();
    const books = await lockRefundable(trx, order);
    const { captureId, checkoutId } = books.capture;
    if (!ctx.cards?.refund || !checkoutId)
      throw new Refusal('invalid', 'refund_by_hand', words => words.cards.refundByHand);
    await markDue(trx, now, checkoutId);
    return { captureId, checkoutId, refundId: await enter(trx, now, order, books, 'unknown') };
  });
  const checkout = found(await findCheckout(ctx.db, checkoutId));
  // A repeated call is handed the refund that its first try reserved, and must not send it too.
  const first = await ctx.db
    .updateTable('card_refunds')
    .set({ sent: 1 })
    .where(eb => eb.and({ refundId, status: 'unknown', sent: 0 }))
    .returning('refundId')
    .executeTakeFirst();
  if (!first) return refundId;

  const { currency, currencyDigits, payer } = requestOf(checkout);
  const money = { amount: order.amount, currency, currencyDigits };
  const asking = guard(ctx.cards).refund({
    ...keyOf(checkout),
    ...money,
    refundId,
    captureId,
    payer,
  });
  const answer = (await answered(ctx, order.paymentId, asking)) ? await asking : null;
  await keepSaved(ctx.db, checkoutId, answer);
  await transact(ctx.db, trx => storeAnswer(trx, ctx.clock.now(), order, refundId, answer));
  return refundId;
}
