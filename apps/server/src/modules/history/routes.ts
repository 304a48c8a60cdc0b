import {
  idParams,
  pageOf,
  paymentDetailSchema,
  paymentListQuery,
  paymentSchema,
} from '@portal/contract';
import { found } from '../../refusal';
import { refreshCardPayment } from '../cards/refresh';
import { paymentDetail } from '../payment-detail/payment-detail';
import { findPayment } from '../payments/queries';
import { type Route, route } from '../route';
import { listPayments } from './list-payments';

export const historyRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/payments',
    summary:
      'List payments, newest first. For staff, status=pending is the review queue, oldest first',
    access: 'signedIn',
    query: paymentListQuery,
    returns: pageOf(paymentSchema),
    handle: ({ ctx, caller, query }) => listPayments(ctx.db, ctx.clock.now(), caller, query),
  }),
  route({
    method: 'GET',
    url: '/payments/:id',
    summary: 'Read a payment. For one that is processing, this also asks the card processor',
    access: 'signedIn',
    params: idParams,
    returns: paymentDetailSchema,
    async handle({ ctx, caller, params }) {
      const { status } = await findPayment(ctx.db, caller, params.id);
      if (status === 'processing') await refreshCardPayment(ctx, params.id);
      return paymentDetail(ctx, caller, params.id);
    },
  }),
  route({
    method: 'GET',
    url: '/payments/:id/photo',
    summary: "Fetch a transfer's receipt photo",
    access: 'signedIn',
    params: idParams,
    returns: 'image/jpeg',
    async handle({ ctx, caller, params }) {
      const { receiptPhotoKey } = await findPayment(ctx.db, caller, params.id);
      return ctx.files.get(found(receiptPhotoKey));
    },
  }),
];
