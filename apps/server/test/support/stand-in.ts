import type { TestCard } from '../../src/adapters/stand-in';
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

/** Takes a card payment through the stand-in without waiting, and gives it decided. */
export async function payByCard(
  portal: Pick<TestPortal, 'ctx'>,
  customer: any,
  invoiceIds: string[],
  card: TestCard = 'approve',
) {
  const { id, checkoutUrl } = ok(await customer.api.post('/payments/card', { invoiceIds }));
  await submitTestCard(checkoutUrl, card);
  await hurryStandIn(portal);
  return customer.api.read(`/payments/${id}`);
}
