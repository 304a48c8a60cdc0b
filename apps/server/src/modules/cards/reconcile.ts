import { minutesAfter } from '../../adapters/clock';
import { guard, type GuardedProcessor, NoAnswer } from '../../adapters/guard-card-processor';
import { transact } from '../../db/transact';
import { found } from '../../refusal';
import type { Context } from '../../runtime/context';
import { raiseAlert } from './alerts';
import { type CardPayment, findCheckout, lockCheckout, requestCancel } from './checkouts';
import { awaitsSheet, openCheckout } from './open-checkout';
import { settleCheckout } from './settle-checkout';

export const ABANDON_MINUTES = 30;
/** How long a cancellation may go unanswered before staff are told. */
export const UNCONFIRMED_MINUTES = 60;

/** False if the processor gave no answer during `work`. Any other failure is thrown. */
export async function answered(
  ctx: Context,
  paymentId: string | null,
  work: Promise<unknown>,
): Promise<boolean> {
  try {
    await work;
    return true;
  } catch (error) {
    if (!(error instanceof NoAnswer)) throw error;
    ctx.log.warn({ paymentId, reason: error.message }, 'no answer from the card processor');
    return false;
  }
}

async function abandonIfOld({ db, clock }: Context, seen: CardPayment): Promise<CardPayment> {
  const now = clock.now();
  const old = now >= minutesAfter(seen.createdAt, ABANDON_MINUTES);
  if (!old || seen.status !== 'processing' || seen.cancelReason) return seen;
  return transact(db, async trx => {
    await requestCancel(trx, now, (await lockCheckout(trx, seen)).payment, 'abandoned');
    return found(await findCheckout(trx, seen.id));
  });
}

async function ask(ctx: Context, processor: GuardedProcessor, payment: CardPayment): Promise<void> {
  if (awaitsSheet(payment)) {
    await openCheckout(ctx.db, processor, payment);
    return ask(ctx, processor, found(await findCheckout(ctx.db, payment.id)));
  }
  const key = { reference: payment.id, processorRef: payment.processorRef };
  let outcome = await processor.lookUp(key);
  if (outcome?.state === 'open' && (payment.cancelReason || payment.status === 'failed')) {
    await processor.cancel(key);
    // The customer may have paid in between, so only a look-up tells how it ended.
    outcome = await processor.lookUp(key);
  }
  if (outcome === null || outcome.state === 'open') return;
  const final = outcome;
  await transact(ctx.db, trx => settleCheckout(trx, ctx.clock.now(), payment, final));
}

async function alertIfUnconfirmed({ db, clock }: Context, seen: CardPayment): Promise<void> {
  const now = clock.now();
  const { status, cancelRequestedAt: since } = seen;
  if (status !== 'processing' || !since || now < minutesAfter(since, UNCONFIRMED_MINUTES)) return;
  await transact(db, async trx => {
    const { id, status, processorRef } = (await lockCheckout(trx, seen)).payment;
    const shown = await trx
      .selectFrom('card_alerts')
      .select('id')
      .where('paymentId', '=', id)
      .where('resolvedAt', 'is', null)
      .executeTakeFirst();
    if (status !== 'processing' || shown) return;
    await raiseAlert(trx, now, { kind: 'unconfirmed', about: id, paymentId: id, processorRef });
  });
}

/**
 * Brings a card payment into line with what the processor says now. Callback, poll and sweep all
 * come here, in any order and from any server. False means that the processor gave no answer.
 */
export async function reconcile(
  ctx: Context,
  seen: CardPayment,
  stop?: AbortSignal,
): Promise<boolean> {
  const payment = await abandonIfOld(ctx, seen);
  const heard = await answered(ctx, payment.id, ask(ctx, guard(ctx.cards, stop), payment));
  await alertIfUnconfirmed(ctx, payment);
  return heard;
}
