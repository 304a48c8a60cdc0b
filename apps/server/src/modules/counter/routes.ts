import {
  counterSchema,
  idParams,
  moveRequest,
  ownerSchema,
  pageOf,
  paymentDetailSchema,
  reasonRequest,
  recordPaymentRequest,
  splitRequest,
} from '@portal/contract';
import { transact } from '../../db/transact';
import { paymentDetail } from '../payment-detail/payment-detail';
import { keepProof, takeProof } from '../proofs/proof';
import { PHOTO_PARTS } from '../proofs/read-upload';
import { type Route, route } from '../route';
import { movePayment, reverse } from './corrections';
import { readCounter } from './read-counter';
import { readRecording } from './read-recording';
import { recordPayment } from './record-payment';
import { splitTransfer } from './split-transfer';

const ON_PAYMENT = { method: 'POST', params: idParams, returns: paymentDetailSchema } as const;

export const counterRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/customers/:id/counter',
    summary: 'Read what a customer owes, can pay ahead and has already sent, before taking money',
    access: 'staff',
    params: idParams,
    returns: counterSchema,
    handle: ({ ctx, caller, params }) => readCounter(ctx, caller.scope, params.id),
  }),
  route({
    method: 'POST',
    url: '/payments/record',
    summary: "Record cash, a transfer or a terminal's slip. It is approved at once",
    access: 'staff',
    multipart: recordPaymentRequest.extend(PHOTO_PARTS),
    returns: paymentDetailSchema,
    async handle({ ctx, caller, request, reader }) {
      const upload = await readRecording(request);
      const proof = await takeProof(ctx, caller.id, upload);
      const id = await keepProof(ctx, upload.customerId, proof, photo =>
        transact(ctx.db, trx =>
          recordPayment(trx, ctx.clock.now(), caller, { ...upload, photo }, reader),
        ),
      );
      return paymentDetail(ctx, caller, id);
    },
  }),
  route({
    ...ON_PAYMENT,
    url: '/payments/:id/split',
    summary: 'Approve a pending transfer for several customers, each with their own receipt',
    access: 'staff',
    body: splitRequest,
    async handle({ ctx, caller, params, body, reader }) {
      await transact(ctx.db, trx =>
        splitTransfer(trx, ctx.clock.now(), caller, params.id, body, reader),
      );
      return paymentDetail(ctx, caller, params.id);
    },
  }),
  route({
    ...ON_PAYMENT,
    url: '/payments/:id/reverse',
    summary: 'Reverse an approved payment. Its receipt is voided and its invoices reopen',
    access: 'owner',
    body: reasonRequest,
    async handle({ ctx, caller, params, body }) {
      await transact(ctx.db, trx => reverse(trx, ctx.clock.now(), caller, params.id, body.reason));
      return paymentDetail(ctx, caller, params.id);
    },
  }),
  route({
    ...ON_PAYMENT,
    url: '/payments/:id/move',
    summary: 'Reverse a payment and make it again for another customer. Gives the new payment',
    access: 'owner',
    body: moveRequest,
    async handle({ ctx, caller, params, body }) {
      const id = await transact(ctx.db, trx =>
        movePayment(trx, ctx.clock.now(), caller, params.id, body),
      );
      return paymentDetail(ctx, caller, id);
    },
  }),
  route({
    method: 'GET',
    url: '/owners',
    summary: 'List the names of the owners, who can reverse and move payments',
    access: 'staff',
    returns: pageOf(ownerSchema),
    handle: async ({ ctx }) => ({
      items: await ctx.db
        .selectFrom('staff')
        .select('displayName')
        .where('role', '=', 'owner')
        .where('active', '=', 1)
        .orderBy('displayName')
        .execute(),
      nextCursor: null,
    }),
  }),
];
