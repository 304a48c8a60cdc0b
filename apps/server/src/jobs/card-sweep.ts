import type { Instant } from '@portal/contract';
import pLimit from 'p-limit';
import { minutesAfter, secondsUntil } from '../adapters/clock';
import { type CardPayment, findCheckout } from '../modules/cards/checkouts';
import { reconcile } from '../modules/cards/reconcile';
import { watchRefunds } from '../modules/cards/refunds/watch';
import { found } from '../refusal';
import type { Context } from '../runtime/context';

const DAY_MINUTES = 24 * 60;
/** For how long a failed checkout is watched for money that the processor takes even so. */
export const WATCH_DAYS = 7;

const AT_ONCE = 8;
const PER_SWEEP = 2000;
/** A hanging processor must not hold up the next minute's jobs. What is left stays due. */
const BUDGET_MS = 40_000;

/** A processing payment is due at every sweep, and a decided one at doubling intervals. */
async function nextCheck(
  ctx: Context,
  payment: CardPayment,
  heard: boolean,
): Promise<Instant | null> {
  const now = ctx.clock.now();
  if (payment.status === 'processing') return now;
  const refundSince = await watchRefunds(ctx.db, now, payment.id);
  const age = secondsUntil(now, refundSince ?? payment.createdAt) / 60;
  // Without callbacks, only asking shows a chargeback or a refund made at the processor.
  const willBeTold = payment.status === 'approved' && Boolean(ctx.cards?.readCallback);
  if (heard && !refundSince && (willBeTold || age >= WATCH_DAYS * DAY_MINUTES)) return null;
  return minutesAfter(now, Math.min(Math.max(Math.round(age), 1), DAY_MINUTES));
}

async function check(ctx: Context, paymentId: string, signal?: AbortSignal): Promise<void> {
  const before = found(await findCheckout(ctx.db, paymentId));
  if (before.nextCheckAt === null) return;
  const heard = await reconcile(ctx, before, signal);
  const after = found(await findCheckout(ctx.db, paymentId));
  await ctx.db
    .updateTable('card_checkouts')
    .set({ nextCheckAt: await nextCheck(ctx, after, heard) })
    .where('paymentId', '=', paymentId)
    // A callback that came meanwhile has made it due again, and that stands.
    .where('nextCheckAt', '=', before.nextCheckAt)
    .execute();
}

/** Settles the card payments that no callback or poll has, the longest unchecked first. */
export async function sweepCardPayments(ctx: Context, signal?: AbortSignal): Promise<void> {
  const due = await ctx.db
    .selectFrom('card_checkouts')
    .select('paymentId')
    .where('nextCheckAt', '<=', ctx.clock.now())
    .orderBy('nextCheckAt')
    .limit(PER_SWEEP)
    .execute();
  const deadline = performance.now() + BUDGET_MS;
  const limit = pLimit(AT_ONCE);
  const results = await Promise.allSettled(
    due.map(({ paymentId }) =>
      limit(async () => {
        if (!signal?.aborted && performance.now() < deadline) await check(ctx, paymentId, signal);
      }),
    ),
  );
  const failures = results.flatMap(result => (result.status === 'rejected' ? [result.reason] : []));
  if (failures.length > 0)
    throw new AggregateError(failures, 'A card payment could not be settled');
}
