import {
  cardAlertListQuery,
  cardAlertSchema,
  cardPaymentRequest,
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
import { listAlerts } from './alerts';
import { receiveCallback } from './callbacks';
import { cancelCardPayment } from './cancel-payment';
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
    summary: 'Start paying what remains on some invoices by card. Takes an Idempotency-Key header',
    access: 'customer',
    body: cardPaymentRequest,
    returns: paymentDetailSchema,
    async handle({ ctx, caller, body, request, reader }) {
      const invoiceIds = [...new Set(body.invoiceIds)].sort();
      const id = await startCardPayment(ctx, {
        customerId: caller.id,
        invoiceIds,
        attempt: attemptOf(request, ['card', invoiceIds]),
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
      const body = (request.body as Buffer | undefined) ?? Buffer.alloc(0);
      await receiveCallback(ctx, { headers: request.headers, body });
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
    handle: ({ ctx, caller, query }) => listAlerts(ctx.db, caller.scope, query),
  }),
  route({
    method: 'POST',
    url: '/card-alerts/:id/resolve',
    summary: 'Resolve a card alert with a reason. Its payment fails if it is still processing',
    access: 'staff',
    params: idParams,
    body: reasonRequest,
    returns: cardAlertSchema,
    handle: ({ ctx, caller, params, body }) =>
      transact(ctx.db, trx => resolveAlert(trx, ctx.clock.now(), caller, params.id, body.reason)),
  }),
  ...sheetRoutes,
];
