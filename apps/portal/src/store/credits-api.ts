import type {
  Adjustment,
  Credit,
  CreditBatch,
  CreditBatchQuery,
  CreditBatchRequest,
  CreditRequest,
  Page,
  ReasonRequest,
  Refund,
  RefundRequest,
} from '@portal/contract';
import { api, pagedQuery } from './api';
import { type About, LEDGER_TAGS, postTo, postToRecord } from './staff-requests';

/** A batch for a whole large branch takes a while. */
const BATCH_MS = 300_000;

export const creditsApi = api.injectEndpoints({
  endpoints: build => ({
    adjustments: build.infiniteQuery<Page<Adjustment>, { customerId?: string }, string>({
      ...pagedQuery('/adjustments'),
      providesTags: ['Payment', 'Customer'],
    }),
    giveCredit: build.mutation<Credit, CreditRequest>({
      query: postTo('/credits'),
      invalidatesTags: LEDGER_TAGS,
    }),
    cancelCredit: build.mutation<Credit, About<ReasonRequest>>({
      query: postToRecord('/credits', 'cancel'),
      invalidatesTags: LEDGER_TAGS,
    }),
    previewCreditBatch: build.mutation<CreditBatch, CreditBatchQuery>({
      query: params => ({ url: '/credit-batches/preview', params }),
    }),
    giveCreditBatch: build.mutation<CreditBatch, CreditBatchRequest>({
      query: data => ({ ...postTo('/credit-batches')(data), timeoutMs: BATCH_MS }),
      invalidatesTags: LEDGER_TAGS,
    }),
    cancelCreditBatch: build.mutation<CreditBatch, About<ReasonRequest>>({
      query: call => ({ ...postToRecord('/credit-batches', 'cancel')(call), timeoutMs: BATCH_MS }),
      invalidatesTags: LEDGER_TAGS,
    }),
    recordRefund: build.mutation<Refund, RefundRequest>({
      query: postTo('/refunds'),
      invalidatesTags: LEDGER_TAGS,
    }),
    cancelRefund: build.mutation<Refund, About<ReasonRequest>>({
      query: postToRecord('/refunds', 'cancel'),
      invalidatesTags: LEDGER_TAGS,
    }),
  }),
});
