import { idParams, receiptPdfQuery } from '@portal/contract';
import type { FastifyReply } from 'fastify';
import { invoiceDetail } from '../invoices/queries';
import { findReceipt } from '../payments/receipt-queries';
import { type Route, route } from '../route';
import { verifyRoutes } from './verify-routes';

/** A branch's number prefix may hold letters that a header cannot. */
function nameFile(reply: FastifyReply, number: string): void {
  reply.header('content-disposition', `inline; filename*=UTF-8''${encodeURIComponent(number)}.pdf`);
}

const PDF = {
  method: 'GET',
  access: 'signedIn',
  params: idParams,
  returns: 'application/pdf',
} as const;

export const documentRoutes: Route[] = [
  route({
    ...PDF,
    url: '/receipts/:id/pdf',
    summary: 'Download a receipt, with its QR code and verification code',
    query: receiptPdfQuery,
    async handle({ ctx, caller, params, query: { paper }, reader, reply }) {
      const receipt = await findReceipt(ctx.db, caller, params.id);
      nameFile(reply, receipt.number);
      return paper === 'roll'
        ? (await import('./receipt-roll')).receiptRollPdf(ctx, reader, receipt)
        : (await import('./receipt-pdf')).receiptPdf(ctx, reader, receipt, paper);
    },
  }),
  route({
    ...PDF,
    url: '/invoices/:id/pdf',
    summary: 'Download an invoice',
    async handle({ ctx, caller, params, reader, reply }) {
      const invoice = await invoiceDetail(ctx.db, caller, params.id);
      const { invoicePdf } = await import('./invoice-pdf');
      nameFile(reply, invoice.number);
      return invoicePdf(ctx, reader, invoice);
    },
  }),
  ...verifyRoutes,
];
