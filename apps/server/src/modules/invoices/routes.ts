import {
  idParams,
  invoiceCreateRequest,
  invoiceDetailSchema,
  invoiceListQuery,
  invoiceSchema,
  pageOf,
  reasonRequest,
} from '@portal/contract';
import { type Route, route } from '../route';
import { createInvoice } from './create-invoice';
import { invoiceDetail, listInvoices } from './queries';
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
    summary: 'Void an invoice, which turns what was paid on it into credit',
    access: 'staff',
    params: idParams,
    body: reasonRequest,
    returns: invoiceSchema,
    handle: ({ ctx, caller, params, body }) => voidInvoice(ctx, caller, params.id, body.reason),
  }),
];
