import {
  assignDepositRequest,
  depositClaimsQuery,
  depositClaimsSchema,
  depositListQuery,
  doneSchema,
  idParams,
  pageOf,
  paymentDetailSchema,
  recordDepositRequest,
  returnedRequest,
  setAsideRequest,
  splitDepositRequest,
  unclaimedDepositSchema,
} from '@portal/contract';
import { transact } from '../../db/transact';
import { findBranch } from '../branches/queries';
import { covers } from '../caller';
import { findDeposit } from '../deposits/queries';
import { paymentDetail } from '../payment-detail/payment-detail';
import { DONE, type Route, route } from '../route';
import { accountRoutes } from './account-routes';
import { assignDeposit } from './assign-deposit';
import { listDeposits } from './lists';
import { ruleOnReturn } from './mark-returns';
import { recordDeposit, splitDeposit } from './record-deposit';
import { claimsLike } from './same-money';
import { setAside } from './set-aside';

const CLAIMS_SHOWN = 10;

export const depositRoutes: Route[] = [
  ...accountRoutes,
  route({
    method: 'GET',
    url: '/deposits',
    summary:
      'List the deposits that nobody claimed, each with its likely customer, or those set aside or returned',
    access: 'staff',
    query: depositListQuery,
    returns: pageOf(unclaimedDepositSchema),
    async handle({ ctx: { db }, caller, query }) {
      await findBranch(db, caller.scope, query.branchId);
      return listDeposits(db, query);
    },
  }),
  route({
    method: 'GET',
    url: '/deposits/:id/claims',
    summary: 'List the recorded transfers that may be this deposit',
    access: 'staff',
    params: idParams,
    query: depositClaimsQuery,
    returns: depositClaimsSchema,
    async handle({ ctx: { db }, caller, params, query }) {
      const deposit = await findDeposit(db, caller.scope, params.id);
      const claims = await claimsLike(db, deposit, [query.customerId ?? []].flat());
      const own = claims.filter(claim => covers(caller.scope, claim.branchId));
      const inOtherBranch = own.length < claims.length;
      return { items: own.slice(0, CLAIMS_SHOWN), nextCursor: null, inOtherBranch };
    },
  }),
  route({
    method: 'POST',
    url: '/deposits/:id/assign',
    summary: 'Make a deposit back a transfer, and approve that if it is pending',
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
    url: '/deposits/:id/split',
    summary: "Share a deposit between several customers. It gives one part's payment",
    access: 'staff',
    params: idParams,
    body: splitDepositRequest,
    returns: paymentDetailSchema,
    async handle({ ctx, caller, params, body, reader }) {
      const paymentId = await transact(ctx.db, trx =>
        splitDeposit(trx, ctx.clock.now(), caller, params.id, body, reader),
      );
      return paymentDetail(ctx, caller, paymentId);
    },
  }),
  route({
    method: 'POST',
    url: '/deposits/:id/returned',
    summary: 'Say that the bank took a deposit back, or that it did not',
    access: 'staff',
    params: idParams,
    body: returnedRequest,
    returns: doneSchema,
    async handle({ ctx, caller, params, body }) {
      await transact(ctx.db, trx =>
        ruleOnReturn(trx, ctx.clock.now(), caller, params.id, body.returned),
      );
      return DONE;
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
