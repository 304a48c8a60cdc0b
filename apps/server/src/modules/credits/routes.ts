import {
  adjustmentListQuery,
  adjustmentSchema,
  creditBatchParams,
  creditBatchQuery,
  creditBatchRequest,
  creditBatchSchema,
  creditRequest,
  creditSchema,
  idParams,
  pageOf,
  reasonRequest,
  refundRequest,
  refundSchema,
} from '@portal/contract';
import { transact } from '../../db/transact';
import { type Route, route } from '../route';
import { giveToMany, previewBatch, takeBackBatch } from './batches';
import { giveCredit, takeBackCredit } from './give-credit';
import { listAdjustments } from './list-adjustments';
import { recordRefund, takeBackRefund } from './refund';

export const creditRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/adjustments',
    summary: "List a customer's credits and refunds, newest first. Staff name the customer",
    access: 'signedIn',
    query: adjustmentListQuery,
    returns: pageOf(adjustmentSchema),
    handle: ({ ctx, caller, query }) => listAdjustments(ctx.db, caller, query),
  }),
  route({
    method: 'POST',
    url: '/credits',
    summary: 'Give a customer credit, with a reason',
    access: 'staff',
    body: creditRequest,
    returns: creditSchema,
    handle: ({ ctx, caller, body }) =>
      transact(ctx.db, trx => giveCredit(trx, ctx.clock.now(), caller, body)),
  }),
  route({
    method: 'POST',
    url: '/credits/:id/cancel',
    summary: 'Take back given credit. The invoices that it paid reopen',
    access: 'staff',
    params: idParams,
    body: reasonRequest,
    returns: creditSchema,
    handle: ({ ctx, caller, params, body }) =>
      transact(ctx.db, trx => takeBackCredit(trx, ctx.clock.now(), caller, params.id, body.reason)),
  }),
  route({
    method: 'GET',
    url: '/credit-batches/preview',
    summary: 'Count the customers and the total that a batch would credit',
    access: 'staff',
    query: creditBatchQuery,
    returns: creditBatchSchema,
    handle: ({ ctx, caller, query }) => previewBatch(ctx.db, caller.scope, query),
  }),
  route({
    method: 'POST',
    url: '/credit-batches',
    retry: 'resume',
    summary:
      'Credit a branch or sector, or write off its small debts. The same batchId credits nobody twice',
    access: 'staff',
    body: creditBatchRequest,
    returns: creditBatchSchema,
    handle: ({ ctx, caller, body }) => giveToMany(ctx, caller, body),
  }),
  route({
    method: 'POST',
    url: '/credit-batches/:id/cancel',
    retry: 'resume',
    summary: 'Take back a batch. The reply counts what could not be taken back',
    access: 'staff',
    params: creditBatchParams,
    body: reasonRequest,
    returns: creditBatchSchema,
    handle: ({ ctx, caller, params, body }) => takeBackBatch(ctx, caller, params.id, body.reason),
  }),
  route({
    method: 'POST',
    url: '/refunds',
    summary: 'Record that unspent credit was paid back',
    access: 'staff',
    body: refundRequest,
    returns: refundSchema,
    handle: ({ ctx, caller, body }) =>
      transact(ctx.db, trx => recordRefund(trx, ctx.clock.now(), caller, body)),
  }),
  route({
    method: 'POST',
    url: '/refunds/:id/cancel',
    summary: 'Cancel a refund that was recorded by mistake',
    access: 'owner',
    params: idParams,
    body: reasonRequest,
    returns: refundSchema,
    handle: ({ ctx, caller, params, body }) =>
      transact(ctx.db, trx => takeBackRefund(trx, ctx.clock.now(), caller, params.id, body.reason)),
  }),
];
