import type { Instant } from '@portal/contract';
import type { CheckoutRequest } from '../../adapters/card-processor';
import { minutesAfter } from '../../adapters/clock';
import type { GuardedProcessor } from '../../adapters/guard-card-processor';
import { transact } from '../../db/transact';
import type { Context } from '../../runtime/context';
import { type CardPayment, lockCheckout } from './checkouts';

/** What the payer's browser posts to enter the processor's sheet. */
export interface EntryForm {
  action: string;
  fields: Record<string, string>;
}

export function requestOf({ request }: Pick<CardPayment, 'request'>): CheckoutRequest {
  return JSON.parse(request) as CheckoutRequest;
}

export function awaitsSheet({ status, processorRef }: CardPayment): boolean {
  return status === 'processing' && processorRef === null;
}

export function hasExpired({ expiresAt }: CardPayment, now: Instant): boolean {
  return expiresAt !== null && expiresAt <= now;
}

/**
 * Gets a stored payment its sheet. The payment is committed first, and only the first sheet that is
 * stored is ever handed out. So a start that is repeated after a timeout or a crash, even at a
 * processor that then opens another checkout, never leaves two that can be paid.
 */
export async function openCheckout(
  { db, clock }: Context,
  processor: GuardedProcessor,
  unopened: CardPayment,
): Promise<void> {
  const request = requestOf(unopened);
  const askedAt = clock.now();
  const { processorRef, checkoutUrl, form, expiresInSeconds, saved } =
    await processor.startCheckout(request);
  const expiresAt = expiresInSeconds ? minutesAfter(askedAt, expiresInSeconds / 60) : null;
  const entry: EntryForm | undefined = form && { action: checkoutUrl, fields: form };
  const url = entry ? new URL(`/checkout/${unopened.id}`, request.returnUrl).href : checkoutUrl;
  await transact(db, async trx => {
    const { payment } = await lockCheckout(trx, unopened);
    if (payment.processorRef !== null) return;
    const sheetUrl = awaitsSheet(payment) ? url : null;
    await trx
      .updateTable('payments')
      .set({ processorRef, checkoutUrl: sheetUrl })
      .where('id', '=', payment.id)
      .execute();
    await trx
      .updateTable('card_checkouts')
      .set({ sheetUrl, form: entry && JSON.stringify(entry), expiresAt, saved })
      .where('paymentId', '=', payment.id)
      .execute();
  });
}
