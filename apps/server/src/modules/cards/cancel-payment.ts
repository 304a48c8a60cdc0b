import { transact } from '../../db/transact';
import { alreadyDecided } from '../../refusal';
import type { Context } from '../../runtime/context';
import type { CustomerCaller } from '../caller';
import { lockPayment } from '../payments/queries';
import { findCheckout, requestCancel } from './checkouts';
import { refreshAfterChange } from './refresh';

/** Asks for a card payment to be cancelled. One that is already decided stays as it is. */
export async function cancelCardPayment(
  ctx: Context,
  customer: CustomerCaller,
  id: string,
): Promise<void> {
  await transact(ctx.db, async trx => {
    const { payment } = await lockPayment(trx, customer, id);
    if (payment.method !== 'card') {
      throw alreadyDecided({
        en: 'Only a card payment can be cancelled.',
        es: 'Solo se puede cancelar un pago con tarjeta.',
      });
    }
    const checkout = await findCheckout(trx, id);
    if (checkout) await requestCancel(trx, ctx.clock.now(), checkout, 'cancelled');
  });
  await refreshAfterChange(ctx, id);
}
