import {
  assignDepositRequest,
  claimSchema,
  depositClaimsQuery,
  depositListQuery,
  doneSchema,
  idParams,
  pageOf,
  paymentDetailSchema,
  recordDepositRequest,
  setAsideRequest,
  unclaimedDepositSchema,
} from '@portal/contract';
import { transact } from '../../db/transact';
import { findBranch } from '../branches/queries';
import { paymentDetail } from '../payment-detail/payment-detail';
import { DONE, type Route, route } from '../route';
import { assignDeposit } from './assign-deposit';
import { listUnclaimed } from './lists';
import { findDeposit } from './queries';
import { claimsLike, recordDeposit } from './record-deposit';
import { setAside } from './set-aside';

export const depositRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/deposits',
    summary: 'List the deposits that nobody claimed, or those that staff set aside',
    access: 'staff',
    query: depositListQuery,
    returns: pageOf(unclaimedDepositSchema),
    async handle({ ctx: { db }, caller, query }) {
      await findBranch(db, caller.scope, query.branchId);
      return listUnclaimed(db, query);
    },
  }),
  route({
    method: 'GET',
    url: '/deposits/:id/claims',
    summary: 'List the recorded transfers that may be this deposit',
    access: 'staff',
    params: idParams,
    query: depositClaimsQuery,
    returns: pageOf(claimSchema),
    async handle({ ctx: { db }, caller, params, query }) {
      const deposit = await findDeposit(db, caller.scope, params.id);
      return { items: await claimsLike(db, deposit, query.customerId), nextCursor: null };
    },
  }),
  route({
    method: 'POST',
    url: '/deposits/:id/assign',
    summary: 'Match a deposit to a transfer of the same amount, and approve that if it is pending',
    access: 'staff',
    params: idParams,
    body: assignDepositRequest,
    returns: paymentDetailSchema,
    async handle({ ctx, caller, params, body }) {
      await transact(ctx.db, trx =>
        assignDeposit(trx, ctx.clock.now(), caller, { depositId: params.id, ...body }),
      );
      return paymentDetail(ctx, caller, body.paymentId);
    },
  }),
  route({
    method: 'POST',
    url: '/deposits/:id/record',
    summary: "Record a deposit as a customer's approved transfer, with no photo and no cap",
    access: 'staff',
    params: idParams,
    body: recordDepositRequest,
    returns: paymentDetailSchema,
    async handle({ ctx, caller, params, body }) {
      const paymentId = await transact(ctx.db, trx =>
        recordDeposit(trx, ctx.clock.now(), caller, params.id, body),
      );
      return paymentDetail(ctx, caller, paymentId);
    },
  }),
  route({
    method: 'POST',
    url: '/deposits/:id/set-aside',
    summary: "Set aside a deposit that is no customer's, or put it back",
    access: 'staff',
    params: idParams,
    body: setAsideRequest,
    returns: doneSchema,
    async handle({ ctx, caller, params, body }) {
      await transact(ctx.db, trx => setAside(trx, ctx.clock.now(), caller, params.id, body.aside));
      return DONE;
    },
  }),
];
