import {
  approveRequest,
  idParams,
  paymentDetailSchema,
  reasonRequest,
  transferRequest,
} from '@portal/contract';
import { sha256 } from '../../adapters/secrets';
import { transact } from '../../db/transact';
import { paymentDetail } from '../payment-detail/payment-detail';
import { attemptOf } from '../payments/idempotency';
import { PHOTO_PARTS } from '../proofs/read-upload';
import { type Route, route } from '../route';
import { approveTransfer } from './approve-transfer';
import { readTransferUpload } from './read-upload';
import { recordTransfer } from './record-transfer';
import { rejectTransfer } from './reject-transfer';

export const transferRoutes: Route[] = [
  route({
    method: 'POST',
    url: '/payments/transfer',
    retry: 'repeat',
    summary:
      'Record a bank transfer with its photo, for what is owed or months ahead. Takes an Idempotency-Key header',
    access: 'customer',
    multipart: transferRequest.extend(PHOTO_PARTS),
    returns: paymentDetailSchema,
    async handle({ ctx, caller, request, reader }) {
      const upload = await readTransferUpload(request);
      const { amount, transferDate, bankReference, invoiceIds, photo, proofId } = upload;
      const content = [
        'transfer',
        amount,
        transferDate,
        bankReference,
        invoiceIds.toSorted(),
        photo ? sha256(photo) : proofId,
        ...[upload.monthsAhead, upload.corrects].filter(Boolean),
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
