import type { CardDetail } from '@portal/contract';
import { notFound } from '../../refusal';
import type { Context } from '../../runtime/context';
import type { Caller } from '../caller';
import { findPayment } from '../payments/queries';
import { findCheckout } from './checkouts';
import { refreshCardPayment } from './refresh';
import { refundBooks, refundRoom } from './refunds/books';
import { standInEventsFor } from './sheet/play';

/** For staff it first asks the processor, since they may be about to refund what has already gone. */
export async function cardDetail(ctx: Context, caller: Caller, id: string): Promise<CardDetail> {
  const payment = await findPayment(ctx.db, caller, id);
  if (payment.method !== 'card') throw notFound();
  const checkout = await findCheckout(ctx.db, id);
  const facts = { monthsAhead: checkout?.monthsAhead ?? 0, outdated: checkout?.outdated === 1 };
  const seen = await refundBooks(ctx.db, 'paymentId', id);
  if (caller.role === 'customer') {
    const made = seen?.refunds.filter(({ status }) => status !== 'not_made') ?? [];
    const refunds = made.map(({ reason, cancelReason, ...refund }) => refund);
    return { ...facts, refunds };
  }

  if (seen?.capture.checkoutId) await refreshCardPayment(ctx, seen.capture.checkoutId);
  const books = seen && (await refundBooks(ctx.db, 'paymentId', id));
  const standing = books && !payment.reversedAt;
  return {
    ...facts,
    refunds: books?.refunds ?? [],
    room: standing ? await refundRoom(ctx.db, books, Boolean(ctx.cards?.refund)) : undefined,
    standInEvents: caller.role === 'owner' ? standInEventsFor(ctx, payment, books) : undefined,
  };
}
