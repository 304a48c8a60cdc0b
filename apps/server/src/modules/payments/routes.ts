import {
  approveRequest,
  idParams,
  pageOf,
  paymentDetailSchema,
  paymentListQuery,
  paymentSchema,
  reasonRequest,
  transferRequest,
} from '@portal/contract';
import { z } from 'zod';
import { sha256 } from '../../adapters/secrets';
import { transact } from '../../db/transact';
import { found } from '../../refusal';
import { refreshCardPayment } from '../cards/refresh';
import { type Route, route } from '../route';
import { approveTransfer } from './approve-transfer';
import { attemptOf } from './idempotency';
import { listPayments } from './list-payments';
import { paymentDetail } from './payment-detail';
import { findPayment } from './queries';
import { readTransferUpload } from './read-upload';
import { recordTransfer } from './record-transfer';
import { rejectTransfer } from './reject-transfer';

export const paymentRoutes: Route[] = [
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
  route({
    method: 'POST',
    url: '/payments/transfer',
    summary: 'Record a bank transfer with its photo. Takes an Idempotency-Key header',
    access: 'customer',
    multipart: transferRequest.extend({ photo: z.file() }),
    returns: paymentDetailSchema,
    async handle({ ctx, caller, request, reader }) {
      const upload = await readTransferUpload(request);
      const { amount, transferDate, bankReference, invoiceIds, photo } = upload;
      const content = [
        'transfer',
        amount,
        transferDate,
        bankReference,
        invoiceIds.toSorted(),
        photo && sha256(photo),
      ];
      return paymentDetail(
        ctx,
        caller,
        await recordTransfer(ctx, caller.id, upload, attemptOf(request, content), reader),
      );
    },
  }),
  route({
    method: 'POST',
    url: '/payments/:id/approve',
    summary: 'Approve a pending transfer. Another received amount needs a reason',
    access: 'staff',
    params: idParams,
    body: approveRequest,
    returns: paymentDetailSchema,
    async handle({ ctx, caller, params, body }) {
      await transact(ctx.db, trx => approveTransfer(trx, ctx.clock.now(), caller, params.id, body));
      return paymentDetail(ctx, caller, params.id);
    },
  }),
  route({
    method: 'POST',
    url: '/payments/:id/reject',
    summary: 'Reject a pending transfer with a reason',
    access: 'staff',
    params: idParams,
    body: reasonRequest,
    returns: paymentDetailSchema,
    async handle({ ctx, caller, params, body }) {
      await transact(ctx.db, trx =>
        rejectTransfer(trx, ctx.clock.now(), caller, params.id, body.reason),
      );
      return paymentDetail(ctx, caller, params.id);
    },
  }),
];
