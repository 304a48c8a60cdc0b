import type { Instant } from '@portal/contract';
import type { CheckoutState } from '../../adapters/card-processor';
import { minutesAfter } from '../../adapters/clock';
import { guard, type GuardedProcessor, NoAnswer } from '../../adapters/guard-card-processor';
import { transact } from '../../db/transact';
import { found } from '../../refusal';
import type { Context } from '../../runtime/context';
import { IssuingPaused } from '../installation/issuing';
import { raiseAlert } from './alerts';
import {
  type CardPayment,
  findCheckout,
  isSubmitted,
  keyOf,
  lockCheckout,
  requestCancel,
  setSubmitted,
} from './checkouts';
import { confirmReturn, isBeingConfirmed } from './confirm-return';
import { awaitsSheet, hasExpired, openCheckout } from './open-checkout';
import { cancelOutdatedOf, isOutdated } from './outdated';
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
    // The capture waits at the processor, and the sweep records it when billing goes on.
    if (error instanceof IssuingPaused) return false;
    if (!(error instanceof NoAnswer)) throw error;
    ctx.log.warn({ paymentId, reason: error.message }, 'no answer from the card processor');
    return false;
  }
}

/** A payer who entered a form in time may take longer than that to fill it in. */
function isAbandoned(payment: CardPayment, now: Instant): boolean {
  const inUse = payment.enteredAt !== null || isSubmitted(payment);
  const old = now >= minutesAfter(payment.createdAt, ABANDON_MINUTES);
  return old || (hasExpired(payment, now) && !inUse);
}

async function cancelIfUnwanted({ db, clock }: Context, seen: CardPayment): Promise<CardPayment> {
  if (seen.status !== 'processing' || seen.cancelReason) return seen;
  const now = clock.now();
  const abandoned = isAbandoned(seen, now);
  if (!abandoned && !(await isOutdated(db, seen.id))) return seen;
  return transact(db, async trx => {
    const { payment } = await lockCheckout(trx, seen);
    if (abandoned) await requestCancel(trx, now, payment, 'abandoned');
    else await cancelOutdatedOf(trx, now, payment.customerId);
    return found(await findCheckout(trx, seen.id));
  });
}

/** Closes an open checkout that is no longer wanted, and gives its state after that. */
async function close(
  { cards }: Context,
  processor: GuardedProcessor,
  payment: CardPayment,
  open: Extract<CheckoutState, { state: 'open' }>,
): Promise<CheckoutState | null> {
  if (!cards?.cancel) {
    // Nothing can close it, so the portal lets go, and watches for money that comes even so.
    const underWay = open.submitted || isBeingConfirmed(payment);
    return underWay ? open : { state: 'failed', reason: 'cancelled' };
  }
  await processor.cancel(keyOf(payment));
  // The customer may have paid in between, so only a look-up tells how it ended.
  return processor.lookUp(keyOf(payment));
}

async function noteSubmitted({ db }: Context, seen: CardPayment, said: boolean): Promise<void> {
  const submitted = (payment: CardPayment): boolean => said || payment.returned !== null;
  if (seen.sheetUrl === null || submitted(seen) === isSubmitted(seen)) return;
  await transact(db, async trx => {
    const { payment } = await lockCheckout(trx, seen);
    await setSubmitted(trx, payment, submitted(payment));
  });
}

async function ask(ctx: Context, processor: GuardedProcessor, payment: CardPayment): Promise<void> {
  const askAgain = async (): Promise<void> =>
    ask(ctx, processor, found(await findCheckout(ctx.db, payment.id)));
  if (awaitsSheet(payment)) return openCheckout(ctx, processor, payment).then(askAgain);

  let outcome: CheckoutState | null = await processor.lookUp(keyOf(payment));
  if (outcome?.state === 'open') {
    if (payment.cancelReason || payment.status === 'failed')
      outcome = await close(ctx, processor, payment, outcome);
    else if (await confirmReturn(ctx.db, processor, payment)) return askAgain();
  }
  if (outcome === null) return;
  if (outcome.state === 'open') return noteSubmitted(ctx, payment, outcome.submitted ?? false);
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
  const payment = await cancelIfUnwanted(ctx, seen);
  const heard = await answered(ctx, payment.id, ask(ctx, guard(ctx.cards, stop), payment));
  await alertIfUnconfirmed(ctx, payment);
  return heard;
}
