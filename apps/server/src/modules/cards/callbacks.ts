import type { Callback, CheckoutKey } from '../../adapters/card-processor';
import { guard } from '../../adapters/guard-card-processor';
import { notFound } from '../../refusal';
import type { Context } from '../../runtime/context';
import { raiseAlert } from './alerts';
import { findCheckout, markDue } from './checkouts';
import { answered, reconcile } from './reconcile';
import { badSignature, processorDown } from './refusals';

/** Money for a checkout that is not on record, as after a restore from an older backup. */
async function reportStrayMoney(ctx: Context, key: CheckoutKey): Promise<void> {
  const outcome = await guard(ctx.cards).lookUp(key);
  for (const capture of outcome?.state === 'paid' ? outcome.captures : []) {
    await raiseAlert(ctx.db, ctx.clock.now(), {
      kind: 'unknown_reference',
      about: capture,
      paymentId: null,
      processorRef: key.processorRef ?? capture.id,
    });
  }
}

/** News only prompts a look-up, so news that is repeated, late or out of order cannot mislead. */
export async function followUp(ctx: Context, key: CheckoutKey): Promise<boolean> {
  // Due for the sweep first, in case this look-up fails and the news is never sent again.
  await markDue(ctx.db, ctx.clock.now(), key.reference);
  const payment = await findCheckout(ctx.db, key.reference);
  return payment ? reconcile(ctx, payment) : answered(ctx, null, reportStrayMoney(ctx, key));
}

/** Succeeds only once the news is recorded. A refusal makes the processor send it again. */
export async function receiveCallback(ctx: Context, callback: Callback): Promise<void> {
  if (!ctx.cards?.readCallback) throw notFound();
  const reading = guard(ctx.cards).readCallback(callback);
  if (!(await answered(ctx, null, reading))) throw processorDown();
  const keys = await reading;
  if (!keys) throw badSignature();
  const heard = await Promise.all(keys.map(key => followUp(ctx, key)));
  if (heard.includes(false)) throw processorDown();
}

/** Follows a processor that announces its changes itself. Gives a function that stops listening. */
export function listenToCardProcessor(ctx: Context): () => Promise<void> {
  const underWay = new Set<Promise<unknown>>();
  const unsubscribe = ctx.cards?.subscribe?.(key => {
    const work: Promise<unknown> = followUp(ctx, key)
      .catch((error: unknown) => ctx.log.error({ err: error }, 'settlement failed'))
      .finally(() => underWay.delete(work));
    underWay.add(work);
  });
  return async () => {
    unsubscribe?.();
    await Promise.all(underWay);
  };
}
