import { type Instant, LIMITS, type Payer } from '@portal/contract';
import type { CheckoutRequest } from '../../adapters/card-processor';
import { minutesAfter, secondsUntil } from '../../adapters/clock';
import { guard } from '../../adapters/guard-card-processor';
import { insertMany } from '../../db/insert-many';
import type { CustomerRow } from '../../db/tables/customers';
import type { InvoiceRow } from '../../db/tables/invoices';
import { transact } from '../../db/transact';
import type { Db, Trx } from '../../db/types';
import { found, invalid, tooMany } from '../../refusal';
import type { Context } from '../../runtime/context';
import { branchOf } from '../branches/queries';
import { lockCustomer } from '../customers/lock';
import { readInstallation } from '../installation/queries';
import { issueAhead } from '../invoices/pay-ahead';
import { type Attempt, earlierPayment } from '../payments/idempotency';
import { insertPayment, payableInvoices } from '../payments/insert-payment';
import { chosenInvoiceIds } from '../payments/invoices-of-payment';
import { type CardPayment, findCheckout, underWay } from './checkouts';
import { awaitsSheet, openCheckout } from './open-checkout';
import { knownPayer, payerFor } from './payer';
import { offersCards } from './readiness';
import { answered } from './reconcile';
import { refreshCardPayment } from './refresh';
import { cardInProgress, cardUnavailable, processorDown } from './refusals';

/** Keeps one account from being used to try out stolen cards. */
export const FAILURES_PER_HOUR = 20;

export interface CardOrder {
  customerId: string;
  /** Each only once. */
  invoiceIds: string[];
  monthsAhead?: number;
  payer?: Payer;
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

interface Holder {
  payment: CardPayment;
  held: string[];
}

/** The customer's checkouts for any of the same invoices, or that also pay ahead. */
async function holdersOf(db: Db, order: CardOrder): Promise<Holder[]> {
  const holders: Holder[] = [];
  for (const payment of await underWay(db).where('customerId', '=', order.customerId).execute()) {
    const held = await chosenInvoiceIds(db, payment.id);
    const bothAhead = Boolean(order.monthsAhead && payment.monthsAhead);
    if (bothAhead || held.some(id => order.invoiceIds.includes(id)))
      holders.push({ payment, held });
  }
  return holders;
}

/** A second tap or device joins the checkout under way, if that is for exactly what it asks. */
function join({ payment, held }: Holder, order: CardOrder, owed: number): string {
  const { invoiceIds, monthsAhead = 0 } = order;
  const same = monthsAhead
    ? payment.monthsAhead === monthsAhead && held.length <= invoiceIds.length + monthsAhead
    : payment.amount === owed && held.length === invoiceIds.length;
  const payable = payment.sheetUrl !== null || awaitsSheet(payment);
  if (!same || !payable || !invoiceIds.every(id => held.includes(id))) throw cardInProgress();
  return payment.id;
}

/** Issues the months, and gives those that the customer's credit has not paid at once. */
async function owedAhead(
  trx: Trx,
  now: Instant,
  customer: CustomerRow,
  months: number,
): Promise<InvoiceRow[]> {
  const ids = await issueAhead(trx, now, customer, months);
  if (ids.length === 0) return [];
  const open = trx.selectFrom('invoices').selectAll().where('status', '=', 'open');
  return open.where('id', 'in', ids).execute();
}

function remainingOn(invoices: InvoiceRow[]): number {
  return invoices.reduce((sum, invoice) => sum + invoice.remaining, 0);
}

/** On the public host, the public address knows of TLS that a proxy may have hidden. */
function returnOrigin({ addressUsed }: CardOrder, publicUrl: string | null): string | null {
  const hostOf = (origin: string | null) => origin?.toLowerCase().split('//')[1];
  return addressUsed && hostOf(addressUsed) !== hostOf(publicUrl) ? addressUsed : publicUrl;
}

async function storePayment(ctx: Context, trx: Trx, order: CardOrder): Promise<string> {
  const { customerId, attempt, monthsAhead = 0 } = order;
  const now = ctx.clock.now();
  const customer = await lockCustomer(trx, customerId, 'all');
  const earlier = await earlierPayment(trx, customerId, attempt);
  if (earlier) return earlier.id;

  const branch = await branchOf(trx, customer);
  if (!offersCards(ctx.cards, branch)) throw cardUnavailable();
  const chosen = await payableInvoices(trx, customerId, order.invoiceIds);
  const [holder] = await holdersOf(trx, order);
  if (holder) return join(holder, order, remainingOn(chosen));
  await refuseAfterManyFailures(trx, now, customerId);
  const payer = payerFor(await knownPayer(trx, ctx.cards, customerId), order.payer);

  const invoices = [...chosen, ...(await owedAhead(trx, now, customer, monthsAhead))];
  const invoiceIds = invoices.map(invoice => invoice.id);
  const amount = remainingOn(invoices);
  if (amount === 0) throw invalid('monthsAhead', 'creditCoversMonths');
  if (amount > LIMITS.amount) throw invalid('invoiceIds', 'amountTooLarge');
  const draft = { customerId, method: 'card', amount, ...attempt } as const;
  const { id: paymentId } = await insertPayment(trx, now, branch, draft, invoiceIds);
  // The app's own pages load without the server, so a return that it must see has its own address.
  const returnPath = ctx.cards?.confirmReturn
    ? `/checkout/${paymentId}/return`
    : `/payments/${paymentId}`;
  const { providerName, publicUrl } = await readInstallation(trx);
  const request: CheckoutRequest = {
    reference: paymentId,
    amount,
    currency: branch.currency,
    currencyDigits: branch.currencyDigits,
    merchant: providerName ?? branch.name,
    language: order.language,
    returnUrl: `${returnOrigin(order, publicUrl)}${returnPath}`,
    callbackUrl: `${publicUrl}/api/card-callback`,
    payer,
  };
  await trx
    .insertInto('card_checkouts')
    .values({
      paymentId,
      request: JSON.stringify(request),
      nextCheckAt: now,
      monthsAhead,
      outdated: 0,
    })
    .execute();
  const holds = invoiceIds.map(invoiceId => ({ invoiceId, paymentId }));
  await insertMany(trx, 'card_holds', holds);
  return paymentId;
}

/** Gives the id of a payment for what remains on the invoices and months, with its sheet ready. */
export async function startCardPayment(ctx: Context, order: CardOrder): Promise<string> {
  // An earlier checkout may have ended without the portal hearing of it yet.
  const holders = await holdersOf(ctx.db, order);
  const opened = holders.filter(({ payment }) => !awaitsSheet(payment));
  await Promise.all(opened.map(({ payment }) => refreshCardPayment(ctx, payment.id)));

  const id = await transact(ctx.db, trx => storePayment(ctx, trx, order));
  const payment = found(await findCheckout(ctx.db, id));
  if (!awaitsSheet(payment)) return id;
  if (await answered(ctx, id, openCheckout(ctx, guard(ctx.cards), payment))) return id;
  throw processorDown();
}
