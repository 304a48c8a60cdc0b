import { idParams } from '@portal/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { PayerReturn } from '../../adapters/card-processor';
import { transact } from '../../db/transact';
import type { Context } from '../../runtime/context';
import { type Route, route } from '../route';
import { type CardPayment, findCheckout, lockCheckout, requestCancel } from './checkouts';
import { keepReturn } from './confirm-return';
import { hasExpired } from './open-checkout';
import { refreshAfterChange } from './refresh';

const page = { access: 'public', page: true, params: idParams, returns: 'text/html' } as const;

/** As it arrived, since a signature may cover its exact spelling. */
export function rawQuery({ url }: FastifyRequest): string {
  return url.split('?').slice(1).join('?');
}

export function rawBody({ body }: FastifyRequest): Buffer {
  return (body as Buffer | undefined) ?? Buffer.alloc(0);
}

/** Only the path, so that the browser stays under the name where it is signed in. */
function showPayment(reply: FastifyReply, id: string): FastifyReply {
  return reply.redirect(`/payments/${id}`, 303);
}

/** Gives the checkout if its form can still be used. Coming to an expired one abandons it. */
function enter({ db, clock }: Context, seen: CardPayment): Promise<CardPayment | null> {
  return transact(db, async trx => {
    const now = clock.now();
    const { payment } = await lockCheckout(trx, seen);
    if (payment.checkoutUrl === null) return null;
    if (hasExpired(payment, now)) {
      await requestCancel(trx, now, payment, 'abandoned');
      return null;
    }
    await trx
      .updateTable('card_checkouts')
      .set({ enteredAt: payment.enteredAt ?? now })
      .where('paymentId', '=', payment.id)
      .execute();
    return payment;
  });
}

function returnRoute(method: PayerReturn['method']): Route {
  return route({
    ...page,
    method,
    url: '/checkout/:id/return',
    summary: "Take the payer back from the processor's sheet, and let the adapter confirm",
    rawBody: true,
    async handle({ ctx, params, request, reply }) {
      const payment = await findCheckout(ctx.db, params.id);
      if (payment?.status === 'processing' && ctx.cards?.confirmReturn) {
        const returned = { method, query: rawQuery(request), body: rawBody(request).toString() };
        await keepReturn(ctx.db, payment, returned);
        await refreshAfterChange(ctx, payment.id);
      }
      return showPayment(reply, params.id);
    },
  });
}

/** The pages through which a payer's browser passes on its way to the processor and back. */
export const payerPages: Route[] = [
  route({
    ...page,
    method: 'GET',
    url: '/checkout/:id',
    summary: "Post the form that enters the processor's sheet",
    async handle({ ctx, params, reply }) {
      const seen = await findCheckout(ctx.db, params.id);
      const payment = seen?.form ? await enter(ctx, seen) : null;
      if (!payment) return showPayment(reply, params.id);
      const { ENTRY_POLICY, entryPage } = await import('./entry-page');
      reply.header('content-security-policy', ENTRY_POLICY);
      return entryPage(ctx, payment);
    },
  }),
  returnRoute('GET'),
  returnRoute('POST'),
  route({
    ...page,
    method: 'POST',
    url: '/payments/:id',
    summary: 'Take the payer back from a processor that returns them by POST',
    rawBody: true,
    handle: async ({ params, reply }) => showPayment(reply, params.id),
  }),
];
