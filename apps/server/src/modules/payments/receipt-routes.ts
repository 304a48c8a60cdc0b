import { idParams, receiptSchema, receiptVoidRequest } from '@portal/contract';
import { type Route, route } from '../route';
import { findReceipt, presentReceipt } from './receipt-queries';
import { voidReceipt } from './void-receipt';

export const receiptRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/receipts/:id',
    summary: 'Read a receipt',
    access: 'signedIn',
    params: idParams,
    returns: receiptSchema,
    handle: ({ ctx, caller, params }) =>
      findReceipt(ctx.db, caller, params.id).then(presentReceipt),
  }),
  route({
    method: 'POST',
    url: '/receipts/:id/void',
    summary: 'Void a receipt, and either replace it or reverse its payment',
    access: 'owner',
    params: idParams,
    body: receiptVoidRequest,
    returns: receiptSchema,
    handle: ({ ctx, caller, params, body }) => voidReceipt(ctx, caller, params.id, body),
  }),
];
