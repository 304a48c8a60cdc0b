import type { TestCard } from '../../src/adapters/stand-in';
import { findCheckout } from '../../src/modules/cards/checkouts';
import { reconcile } from '../../src/modules/cards/reconcile';
import { ok } from './client';
import type { TestPortal } from './portal';

/** Makes it seem to the stand-in that this much real time has passed. */
export async function hurryStandIn({ ctx }: Pick<TestPortal, 'ctx'>, milliseconds = 2000) {
  await ctx.db
    .updateTable('stand_in_checkouts')
    .set(eb => ({ decidesAt: eb('decidesAt', '-', milliseconds) }))
    .execute();
}

/** Presses a button on the stand-in's sheet. */
export function submitTestCard(checkoutUrl: string, card: string) {
  const body = new URLSearchParams({ card });
  return fetch(checkoutUrl, { method: 'POST', body, redirect: 'manual' });
}

/** Submits a card for a checkout and settles it without waiting. Gives the payment as it then is. */
export async function finishCheckout(
  portal: Pick<TestPortal, 'ctx'>,
  customer: any,
  { id, checkoutUrl }: { id: string; checkoutUrl: string },
  card: TestCard = 'approve',
) {
  await submitTestCard(checkoutUrl, card);
  await hurryStandIn(portal);
  await reconcile(portal.ctx, (await findCheckout(portal.ctx.db, id))!);
  return customer.api.read(`/payments/${id}`);
}

/** Takes a card payment through the stand-in from start to end. */
export async function payByCard(
  portal: Pick<TestPortal, 'ctx'>,
  customer: any,
  invoiceIds: string[],
  card?: TestCard,
) {
  const payment = ok(await customer.api.post('/payments/card', { invoiceIds }));
  return finishCheckout(portal, customer, payment, card);
}
