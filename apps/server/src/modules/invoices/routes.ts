import {
  idParams,
  invoiceCreateRequest,
  invoiceDetailSchema,
  invoiceListQuery,
  invoiceSchema,
  pageOf,
  billingChangeSchema,
  invoiceVoidRequest,
  payAheadQuery,
  repriceQuery,
} from '@portal/contract';
import { found } from '../../refusal';
import { customerRow } from '../customers/row';
import { findPlan } from '../plans/queries';
import { type Route, route } from '../route';
import { createInvoice } from './create-invoice';
import { previewAhead } from './pay-ahead';
import { invoiceDetail, listInvoices } from './queries';
import { previewReprice } from './reprice';
import { previewCutOff, previewReconnection } from './stop-and-resume';
import { voidInvoice } from './void-invoice';

export const invoiceRoutes: Route[] = [
  route({
    method: 'GET',
    url: '/invoices',
    summary: 'List invoices, latest due date first',
    access: 'signedIn',
    query: invoiceListQuery,
    returns: pageOf(invoiceSchema),
    handle: ({ ctx, caller, query }) => listInvoices(ctx.db, caller, query),
  }),
  route({
    method: 'GET',
    url: '/invoices/:id',
    summary: 'Read an invoice with its payments',
    access: 'signedIn',
    params: idParams,
    returns: invoiceDetailSchema,
    handle: ({ ctx, caller, params }) => invoiceDetail(ctx.db, caller, params.id),
  }),
  route({
    method: 'POST',
    url: '/invoices',
    summary: 'Issue an invoice for a period of service or, with no period, an extra charge',
    access: 'staff',
    body: invoiceCreateRequest,
    returns: invoiceSchema,
    handle: ({ ctx, caller, body }) => createInvoice(ctx, caller, body),
  }),
  route({
    method: 'POST',
    url: '/invoices/:id/void',
    summary:
      'Void an invoice, which turns what was paid on it into credit. Its days are waived unless billAgain is set',
    access: 'staff',
    params: idParams,
    body: invoiceVoidRequest,
    returns: invoiceSchema,
    handle: ({ ctx, caller, params, body }) => voidInvoice(ctx, caller, params.id, body),
  }),
  route({
    method: 'GET',
    url: '/months-ahead',
    summary: 'List the monthly invoices that paying ahead would issue. Staff name the customer',
    access: 'signedIn',
    query: payAheadQuery,
    returns: billingChangeSchema,
    async handle({ ctx: { db, clock }, caller, query }) {
      const customer = await (caller.role === 'customer'
        ? customerRow(db, 'all', caller.id)
        : customerRow(db, caller.scope, found(query.customerId)));
      return previewAhead(db, clock.now(), customer);
    },
  }),
  route({
    method: 'GET',
    url: '/customers/:id/cut-off',
    summary: 'Preview what cutting a customer off would credit today',
    access: 'staff',
    params: idParams,
    returns: billingChangeSchema,
    handle: async ({ ctx: { db, clock }, caller, params }) =>
      previewCutOff(db, clock.now(), await customerRow(db, caller.scope, params.id)),
  }),
  route({
    method: 'GET',
    url: '/customers/:id/reconnection',
    summary: 'Preview what reconnecting a cut-off customer would bill today',
    access: 'staff',
    params: idParams,
    returns: billingChangeSchema,
    handle: async ({ ctx: { db, clock }, caller, params }) =>
      previewReconnection(db, clock.now(), await customerRow(db, caller.scope, params.id)),
  }),
  route({
    method: 'GET',
    url: '/customers/:id/plan-change',
    summary: 'Preview what a new plan or own price would credit and bill, if it applied from today',
    access: 'staff',
    params: idParams,
    query: repriceQuery,
    returns: billingChangeSchema,
    async handle({ ctx: { db, clock }, caller, params, query }) {
      const customer = await customerRow(db, caller.scope, params.id);
      const { id: planId } = await findPlan(db, [customer.branchId], query.planId);
      return previewReprice(db, clock.now(), {
        ...customer,
        planId,
        ownPrice: query.monthlyPrice ?? null,
      });
    },
  }),
];
