import {
  bankAccountCreateRequest,
  bankAccountEditRequest,
  bankAccountSchema,
  bankAlertQuery,
  bankAlertSchema,
  doneSchema,
  idParams,
  oneBranchQuery,
  pageOf,
} from '@portal/contract';
import { transact } from '../../db/transact';
import { findBranch } from '../branches/queries';
import { accountsOf } from '../deposits/accounts';
import { DONE, type Route, route } from '../route';
import { createAccount, editAccount, presentAccount } from './bank-accounts';
import { dismissBankAlert, listBankAlerts } from './bank-alerts';

export const accountRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/bank-accounts',
    summary: "List a branch's bank accounts. Its first statement opens one",
    access: 'staff',
    query: oneBranchQuery,
    returns: pageOf(bankAccountSchema),
    async handle({ ctx: { db }, caller, query }) {
      await findBranch(db, caller.scope, query.branchId);
      const accounts = await accountsOf(db, query.branchId);
      const items = await Promise.all(accounts.map(row => presentAccount(db, caller.scope, row)));
      return { items, nextCursor: null };
    },
  }),
  route({
    method: 'POST',
    url: '/bank-accounts',
    summary: 'Add a bank account, for one branch or several',
    access: 'owner',
    body: bankAccountCreateRequest,
    returns: bankAccountSchema,
    handle: ({ ctx, caller, body }) =>
      transact(ctx.db, trx => createAccount(trx, ctx.clock.now(), caller, body)),
  }),
  route({
    method: 'PATCH',
    url: '/bank-accounts/:id',
    summary: 'Rename, share or close a bank account',
    access: 'owner',
    params: idParams,
    body: bankAccountEditRequest,
    returns: bankAccountSchema,
    handle: ({ ctx, caller, params, body }) =>
      transact(ctx.db, trx => editAccount(trx, ctx.clock.now(), caller, params.id, body)),
  }),
  route({
    method: 'GET',
    url: '/bank-alerts',
    summary: 'List the payments whose deposit the bank took back, or that share one deposit',
    access: 'staff',
    query: bankAlertQuery,
    returns: pageOf(bankAlertSchema),
    handle: ({ ctx, caller, query }) => listBankAlerts(ctx.db, caller, query),
  }),
  route({
    method: 'POST',
    url: '/bank-alerts/:id/dismiss',
    summary: 'Dismiss a bank alert, and leave its payments as they are',
    access: 'staff',
    params: idParams,
    returns: doneSchema,
    async handle({ ctx, caller, params }) {
      await transact(ctx.db, trx => dismissBankAlert(trx, ctx.clock.now(), caller, params.id));
      return DONE;
    },
  }),
];
