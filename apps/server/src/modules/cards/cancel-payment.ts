import { transact } from '../../db/transact';
import { alreadyDecided } from '../../refusal';
import type { Context } from '../../runtime/context';
import type { CustomerCaller } from '../caller';
import { findPayment, lockPayment } from '../payments/queries';
import { findCheckout, isSubmitted, requestCancel } from './checkouts';
import { refreshAfterChange } from './refresh';

/** Asks for a card payment to be cancelled. One that is decided, or with the bank, stays as it is. */
export async function cancelCardPayment(
  ctx: Context,
  customer: CustomerCaller,
  id: string,
): Promise<void> {
  const { status } = await findPayment(ctx.db, customer, id);
  // A card may have been submitted since the portal last asked.
  if (status === 'processing') await refreshAfterChange(ctx, id);
  await transact(ctx.db, async trx => {
    const { payment } = await lockPayment(trx, customer, id);
    if (payment.method !== 'card') throw alreadyDecided(words => words.cards.onlyCardsCancel);
    const checkout = await findCheckout(trx, id);
    if (checkout && !isSubmitted(checkout))
      await requestCancel(trx, ctx.clock.now(), checkout, 'cancelled');
  });
  await refreshAfterChange(ctx, id);
}
