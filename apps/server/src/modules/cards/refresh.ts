import { once } from 'node:events';
import type { Context } from '../../runtime/context';
import { findCheckout } from './checkouts';
import { outdatedCheckouts } from './outdated';
import { reconcile } from './reconcile';

const PATIENCE_MS = 1000;

const underWay = new WeakMap<Context, Map<string, Promise<void>>>();

/** Waits only briefly for the processor. A slower answer is still recorded when it comes. */
async function reconcileBriefly(
  ctx: Context,
  paymentId: string,
  onEnd?: () => void,
): Promise<void> {
  const work = findCheckout(ctx.db, paymentId)
    .then(async payment => void (payment && (await reconcile(ctx, payment))))
    .catch((error: unknown) => ctx.log.error({ err: error, paymentId }, 'settlement failed'))
    .finally(onEnd);
  await Promise.race([work, once(AbortSignal.timeout(PATIENCE_MS), 'abort')]);
}

/** For a poll. Polls of one payment share one question, so a hanging processor is not piled upon. */
export function refreshCardPayment(ctx: Context, paymentId: string): Promise<void> {
  const questions = underWay.get(ctx) ?? new Map<string, Promise<void>>();
  underWay.set(ctx, questions);
  const question =
    questions.get(paymentId) ?? reconcileBriefly(ctx, paymentId, () => questions.delete(paymentId));
  questions.set(paymentId, question);
  return question;
}

/** For a caller who has just changed the payment, which a question under way would not know. */
export function refreshAfterChange(ctx: Context, paymentId: string): Promise<void> {
  return reconcileBriefly(ctx, paymentId);
}

/** Closes at the processor each checkout that would now charge for more than is owed. */
export async function closeOutdatedCheckouts(ctx: Context): Promise<void> {
  const outdated = await outdatedCheckouts(ctx.db).execute();
  await Promise.all(outdated.map(({ id }) => refreshAfterChange(ctx, id)));
}
