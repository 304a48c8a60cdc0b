import { type Instant, LIMITS } from '@portal/contract';
import type { CheckoutRequest } from '../../adapters/card-processor';
import { minutesAfter, secondsUntil } from '../../adapters/clock';
import { guard } from '../../adapters/guard-card-processor';
import { insertMany } from '../../db/insert-many';
import { transact } from '../../db/transact';
import type { Trx } from '../../db/types';
import { found, invalid, tooMany } from '../../refusal';
import type { Context } from '../../runtime/context';
import { branchOf } from '../branches/queries';
import { lockCustomer } from '../customers/lock';
import { readInstallation } from '../installation/queries';
import { type Attempt, earlierPayment } from '../payments/idempotency';
import { insertPayment, payableInvoices } from '../payments/insert-payment';
import { chosenInvoiceIds } from '../payments/invoices-of-payment';
import { type CardPayment, findCheckout, holdersOf } from './checkouts';
import { awaitsSheet, openCheckout } from './open-checkout';
import { answered } from './reconcile';
import { refreshCardPayment } from './refresh';
import { cardInProgress, cardUnavailable, processorDown } from './refusals';

/** Keeps one account from being used to try out stolen cards. */
export const FAILURES_PER_HOUR = 20;

export interface CardOrder {
  customerId: string;
  /** Sorted, and each only once. */
  invoiceIds: string[];
  attempt: Attempt;
  language: string;
  /** Where the browser comes back to, if not to the portal's public address. */
  addressUsed?: string;
}

async function refuseAfterManyFailures(trx: Trx, now: Instant, customerId: string): Promise<void> {
  const oldest = await trx
    .selectFrom('payments')
    .select('createdAt')
    .where('customerId', '=', customerId)
    .where('createdAt', '>', minutesAfter(now, -60))
    .where('status', '=', 'failed')
    .orderBy('createdAt', 'desc')
    .limit(1)
    .offset(FAILURES_PER_HOUR - 1)
    .executeTakeFirst();
  if (oldest) throw tooMany(secondsUntil(minutesAfter(oldest.createdAt, 60), now));
}

/** A second tap or device joins the checkout under way, if that is for exactly what it asks. */
async function join(trx: Trx, holder: CardPayment, order: CardOrder, amount: number) {
  const held = await chosenInvoiceIds(trx, holder.id);
  const same = holder.amount === amount && held.sort().join() === order.invoiceIds.join();
  if (!same || (holder.checkoutUrl === null && !awaitsSheet(holder))) throw cardInProgress();
  return holder.id;
}

/** On the public host, the public address knows of TLS that a proxy may have hidden. */
function returnOrigin({ addressUsed }: CardOrder, publicUrl: string | null): string | null {
  const hostOf = (origin: string | null) => origin?.toLowerCase().split('//')[1];
  return addressUsed && hostOf(addressUsed) !== hostOf(publicUrl) ? addressUsed : publicUrl;
}

async function storePayment(ctx: Context, trx: Trx, order: CardOrder): Promise<string> {
  const { customerId, invoiceIds, attempt } = order;
  const now = ctx.clock.now();
  const customer = await lockCustomer(trx, customerId, 'all');
  const earlier = await earlierPayment(trx, customerId, attempt);
  if (earlier) return earlier.id;

  const branch = await branchOf(trx, customer);
  if (!ctx.cards || !branch.cardEnabled) throw cardUnavailable();
  const invoices = await payableInvoices(trx, customerId, invoiceIds);
  const amount = invoices.reduce((sum, invoice) => sum + invoice.remaining, 0);
  if (amount > LIMITS.amount) throw invalid('invoiceIds', 'amountTooLarge');
  const [holder] = await holdersOf(trx, customerId, invoiceIds);
  if (holder) return join(trx, holder, order, amount);
  await refuseAfterManyFailures(trx, now, customerId);

  const draft = { customerId, method: 'card', amount, ...attempt } as const;
  const { id: paymentId } = await insertPayment(trx, now, branch, draft, invoiceIds);
  const { providerName, publicUrl } = await readInstallation(trx);
  const request: CheckoutRequest = {
    reference: paymentId,
    amount,
    currency: branch.currency,
    currencyDigits: branch.currencyDigits,
    merchant: providerName ?? branch.name,
    language: order.language,
    returnUrl: `${returnOrigin(order, publicUrl)}/payments/${paymentId}`,
    callbackUrl: `${publicUrl}/api/card-callback`,
  };
  await trx
    .insertInto('card_checkouts')
    .values({ paymentId, request: JSON.stringify(request), nextCheckAt: now })
    .execute();
  const holds = invoiceIds.map(invoiceId => ({ invoiceId, paymentId }));
  await insertMany(trx, 'card_holds', holds);
  return paymentId;
}

/** Gives the id of a payment for what remains on the invoices, with its sheet ready. */
export async function startCardPayment(ctx: Context, order: CardOrder): Promise<string> {
  // An earlier checkout may have ended without the portal hearing of it yet.
  const holders = await holdersOf(ctx.db, order.customerId, order.invoiceIds);
  const opened = holders.filter(holder => !awaitsSheet(holder));
  await Promise.all(opened.map(({ id }) => refreshCardPayment(ctx, id)));

  const id = await transact(ctx.db, trx => storePayment(ctx, trx, order));
  const payment = found(await findCheckout(ctx.db, id));
  if (!awaitsSheet(payment)) return id;
  if (await answered(ctx, id, openCheckout(ctx.db, guard(ctx.cards), payment))) return id;
  throw processorDown();
}
