import {
  cardRefundRequest,
  cardRefundSchema,
  idParams,
  refundOutcomeRequest,
} from '@portal/contract';
import { transact } from '../../../db/transact';
import { type Route, route } from '../../route';
import { findCardRefund } from './find-refund';
import { recordCardRefund, sendCardRefund } from './make-refund';
import { settleCardRefund } from './settle-refund';

const refunding = { method: 'POST', params: idParams, returns: cardRefundSchema } as const;

export const cardRefundRoutes: Route[] = [
  route({
    ...refunding,
    url: '/payments/:id/refund',
    summary:
      "Refund a card payment through the processor, out of unspent credit. See the reply's status",
    access: 'owner',
    body: cardRefundRequest,
    async handle({ ctx, caller, params, body, reader }) {
      const id = await sendCardRefund(ctx, {
        ...body,
        staff: caller,
        paymentId: params.id,
        reader,
      });
      return findCardRefund(ctx.db, caller.scope, id);
    },
  }),
  route({
    ...refunding,
    url: '/payments/:id/record-refund',
    summary: 'Record a refund of a card payment that was made at the processor',
    access: 'staff',
    body: cardRefundRequest,
    async handle({ ctx, caller, params, body, reader }) {
      const order = { ...body, staff: caller, paymentId: params.id, reader };
      const id = await transact(ctx.db, trx => recordCardRefund(trx, ctx.clock.now(), order));
      return findCardRefund(ctx.db, caller.scope, id);
    },
  }),
  route({
    ...refunding,
    url: '/card-refunds/:id/settle',
    summary: 'Say whether an unknown or pending card refund was made, or take back a recorded one',
    access: 'owner',
    body: refundOutcomeRequest,
    async handle({ ctx, caller, params, body }) {
      await transact(ctx.db, trx =>
        settleCardRefund(trx, ctx.clock.now(), caller, params.id, body),
      );
      return findCardRefund(ctx.db, caller.scope, params.id);
    },
  }),
];
