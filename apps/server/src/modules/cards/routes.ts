import {
  cardAlertListQuery,
  cardAlertSchema,
  cardDetailSchema,
  cardPayerSchema,
  cardPaymentRequest,
  cardReadinessQuery,
  cardReadinessSchema,
  doneSchema,
  idParams,
  pageOf,
  paymentDetailSchema,
  publicUrl,
  reasonRequest,
} from '@portal/contract';
import type { FastifyRequest } from 'fastify';
import { transact } from '../../db/transact';
import { paymentDetail } from '../payment-detail/payment-detail';
import { attemptOf } from '../payments/idempotency';
import { DONE, type Route, route } from '../route';
import { receiveCallback } from './callbacks';
import { cancelCardPayment } from './cancel-payment';
import { cardDetail } from './card-detail';
import { findAlert, listAlerts } from './list-alerts';
import { knownPayer } from './payer';
import { payerPages, rawBody, rawQuery } from './payer-pages';
import { cardReadiness } from './readiness';
import { cardRefundRoutes } from './refunds/routes';
import { resolveAlert } from './resolve-alert';
import { sheetRoutes } from './sheet/routes';
import { startCardPayment } from './start-payment';

/** A sandbox is reached under many names, and a browser is signed in only under the one it used. */
function addressUsed({ headers, protocol, host }: FastifyRequest): string | undefined {
  return (
    publicUrl.safeParse(headers.origin).data ?? publicUrl.safeParse(`${protocol}://${host}`).data
  );
}

export const cardRoutes: Route[] = [
  route({
    method: 'POST',
    url: '/payments/card',
    retry: 'repeat',
    summary: 'Start paying by card what remains on some invoices, and any months ahead',
    access: 'customer',
    body: cardPaymentRequest,
    returns: paymentDetailSchema,
    async handle({ ctx, caller, body, request, reader }) {
      const { monthsAhead, invoiceIds: chosen, ...payer } = body;
      const invoiceIds = [...new Set(chosen)].sort();
      const id = await startCardPayment(ctx, {
        customerId: caller.id,
        invoiceIds,
        monthsAhead,
        payer,
        attempt: attemptOf(request, ['card', invoiceIds, ...(monthsAhead ? [monthsAhead] : [])]),
        language: reader.locale,
        addressUsed: ctx.sandbox ? addressUsed(request) : undefined,
      });
      return paymentDetail(ctx, caller, id);
    },
  }),
  route({
    method: 'POST',
    url: '/payments/:id/cancel',
    retry: 'repeat',
    summary: 'Cancel a card payment. It stays processing until the card processor confirms',
    access: 'customer',
    params: idParams,
    returns: paymentDetailSchema,
    async handle({ ctx, caller, params }) {
      await cancelCardPayment(ctx, caller, params.id);
      return paymentDetail(ctx, caller, params.id);
    },
  }),
  route({
    method: 'POST',
    url: '/card-callback',
    summary: "Take the card processor's signed callback",
    access: 'public',
    rawBody: true,
    returns: doneSchema,
    async handle({ ctx, request }) {
      const { headers } = request;
      await receiveCallback(ctx, { headers, body: rawBody(request), query: rawQuery(request) });
      return DONE;
    },
  }),
  route({
    method: 'GET',
    url: '/card-alerts',
    summary: 'List the card payments that need a look from staff, oldest first',
    access: 'staff',
    query: cardAlertListQuery,
    returns: pageOf(cardAlertSchema),
    handle: ({ ctx, caller, query }) => listAlerts(ctx, caller.scope, query),
  }),
  route({
    method: 'POST',
    url: '/card-alerts/:id/resolve',
    summary: 'Resolve a card alert with a reason. Its payment fails if it is still processing',
    access: 'staff',
    params: idParams,
    body: reasonRequest,
    returns: cardAlertSchema,
    async handle({ ctx, caller, params: { id }, body }) {
      await transact(ctx.db, trx => resolveAlert(trx, ctx.clock.now(), caller, id, body.reason));
      return findAlert(ctx.db, caller.scope, id);
    },
  }),
  route({
    method: 'GET',
    url: '/card-payer',
    summary: 'Read which details the card processor needs from the customer',
    access: 'customer',
    returns: cardPayerSchema,
    handle: ({ ctx, caller }) => knownPayer(ctx.db, ctx.cards, caller.id),
  }),
  route({
    method: 'GET',
    url: '/payments/:id/card',
    summary: "Read a card payment's refunds. For staff, this also asks the card processor",
    access: 'signedIn',
    params: idParams,
    returns: cardDetailSchema,
    handle: ({ ctx, caller, params }) => cardDetail(ctx, caller, params.id),
  }),
  route({
    method: 'GET',
    url: '/card-processor',
    summary: 'Try the card processor, and say what is missing for card payments in a currency',
    access: 'owner',
    query: cardReadinessQuery,
    returns: cardReadinessSchema,
    handle: ({ ctx, query }) => cardReadiness(ctx, query.currency),
  }),
  ...cardRefundRoutes,
  ...payerPages,
  ...sheetRoutes,
];
