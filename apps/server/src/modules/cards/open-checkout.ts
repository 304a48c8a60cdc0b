import type { CheckoutRequest } from '../../adapters/card-processor';
import type { GuardedProcessor } from '../../adapters/guard-card-processor';
import { transact } from '../../db/transact';
import type { Db } from '../../db/types';
import { type CardPayment, lockCheckout } from './checkouts';

export function awaitsSheet({ status, processorRef }: CardPayment): boolean {
  return status === 'processing' && processorRef === null;
}

/**
 * Gets a stored payment its sheet. The payment is committed first and its id is the reference, so
 * after a timeout or a crash this finds the same checkout and never makes a second.
 */
export async function openCheckout(
  db: Db,
  processor: GuardedProcessor,
  unopened: CardPayment,
): Promise<void> {
  const { processorRef, checkoutUrl } = await processor.startCheckout(
    JSON.parse(unopened.request) as CheckoutRequest,
  );
  await transact(db, async trx => {
    const { payment } = await lockCheckout(trx, unopened);
    if (payment.processorRef !== null) return;
    await trx
      .updateTable('payments')
      .set({ processorRef, checkoutUrl: awaitsSheet(payment) ? checkoutUrl : null })
      .where('id', '=', payment.id)
      .execute();
  });
}
