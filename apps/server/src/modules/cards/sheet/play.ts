import type { StandInEvent } from '@portal/contract';
import { isStandIn } from '../../../adapters/stand-in';
import { befall } from '../../../adapters/stand-in-state';
import type { PaymentRow } from '../../../db/tables/payments';
import { transact } from '../../../db/transact';
import { invalid, notFound } from '../../../refusal';
import type { Context } from '../../../runtime/context';
import type { StaffCaller } from '../../caller';
import { lockPayment } from '../../payments/queries';
import { followUp } from '../callbacks';
import { leftAtProcessor, type RefundBooks, refundBooks } from '../refunds/books';

/** What the stand-in can be made to do to a card payment. With an operator's adapter, nothing. */
export function standInEventsFor(
  { cards }: Context,
  { status, processorRef, reversedAt }: PaymentRow,
  books: RefundBooks | null,
): StandInEvent[] {
  if (!isStandIn(cards) || processorRef === null || reversedAt) return [];
  if (status === 'processing') return ['reused_capture'];
  return books && leftAtProcessor(books) > 0
    ? ['late_charge', 'chargeback', 'refund']
    : ['late_charge'];
}

/** The portal then hears of it as it would from any processor. */
export async function playStandIn(
  ctx: Context,
  owner: StaffCaller,
  id: string,
  event: StandInEvent,
): Promise<void> {
  const key = await transact(ctx.db, async trx => {
    const { payment } = await lockPayment(trx, owner, id);
    if (!isStandIn(ctx.cards) || payment.method !== 'card') throw notFound();
    const books = await refundBooks(trx, 'paymentId', id);
    const anyCapture = trx.selectFrom('card_captures').select('captureId').limit(1);
    const { captureId = '' } = books?.capture ?? (await anyCapture.executeTakeFirst()) ?? {};
    const possible = standInEventsFor(ctx, payment, books).includes(event);
    if (!possible || (event === 'reused_capture' && !captureId))
      throw invalid('event', 'standInCannot');
    const reference = books?.capture.checkoutId ?? id;
    await befall(trx, event, { reference, captureId, amount: payment.amount });
    return { reference, processorRef: payment.processorRef };
  });
  await followUp(ctx, key);
}
