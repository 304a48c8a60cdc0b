import type {
  ApproveRequest,
  CardAlert,
  Dashboard,
  Invoice,
  InvoiceCreateRequest,
  InvoiceDetail,
  Page,
  Payment,
  PaymentDetail,
  PaymentStatus,
  ReasonRequest,
  Receipt,
  ReceiptVoidRequest,
  SplitRequest,
} from '@portal/contract';
import { api, pagedQuery } from './api';
import {
  type About,
  type BranchFilter,
  LEDGER_TAGS,
  postTo,
  postToRecord,
  recordUrl,
} from './staff-requests';

interface LedgerFilter extends BranchFilter {
  customerId?: string;
  limit?: number;
}

interface PaymentFilter extends LedgerFilter {
  status?: PaymentStatus;
  collected?: 'today';
}

export const billingApi = api.injectEndpoints({
  endpoints: build => ({
    dashboard: build.query<Dashboard, BranchFilter>({
      query: params => ({ url: '/dashboard', params }),
      providesTags: ['Dashboard'],
    }),
    staffPayments: build.infiniteQuery<Page<Payment>, PaymentFilter, string>({
      ...pagedQuery('/payments'),
      providesTags: ['Payment'],
    }),
    staffPayment: build.query<PaymentDetail, string>({
      query: id => recordUrl('/payments', id),
      providesTags: ['Payment'],
    }),
    // The review desk refreshes what these two change, once it has shown the next transfer.
    approveTransfer: build.mutation<PaymentDetail, About<ApproveRequest | SplitRequest>>({
      query: call => postToRecord('/payments', 'parts' in call ? 'split' : 'approve')(call),
    }),
    rejectTransfer: build.mutation<PaymentDetail, About<ReasonRequest>>({
      query: postToRecord('/payments', 'reject'),
    }),
    voidReceipt: build.mutation<Receipt, About<ReceiptVoidRequest>>({
      query: postToRecord('/receipts', 'void'),
      invalidatesTags: LEDGER_TAGS,
    }),
    staffInvoices: build.infiniteQuery<Page<Invoice>, LedgerFilter, string>({
      ...pagedQuery('/invoices'),
      providesTags: ['Invoice'],
    }),
    staffInvoice: build.query<InvoiceDetail, string>({
      query: id => recordUrl('/invoices', id),
      providesTags: ['Invoice'],
    }),
    issueInvoice: build.mutation<Invoice, InvoiceCreateRequest>({
      query: postTo('/invoices'),
      invalidatesTags: LEDGER_TAGS,
    }),
    voidInvoice: build.mutation<Invoice, About<ReasonRequest>>({
      query: postToRecord('/invoices', 'void'),
      invalidatesTags: LEDGER_TAGS,
    }),
    cardAlerts: build.infiniteQuery<Page<CardAlert>, BranchFilter, string>({
      ...pagedQuery('/card-alerts'),
      providesTags: ['CardAlert'],
    }),
    resolveCardAlert: build.mutation<CardAlert, About<ReasonRequest>>({
      query: postToRecord('/card-alerts', 'resolve'),
      invalidatesTags: ['CardAlert', 'Dashboard'],
    }),
  }),
});
