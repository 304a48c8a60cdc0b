import type {
  CardReadiness,
  CardRefund,
  CardRefundRequest,
  RefundOutcomeRequest,
  StandInEvent,
} from '@portal/contract';
import { api } from './api';
import { type About, LEDGER_TAGS, postToRecord, recordUrl } from './staff-requests';

const invalidatesTags = [...LEDGER_TAGS, 'CardAlert'] as const;

/** What staff do to card payments after they are made. */
export const cardDeskApi = api.injectEndpoints({
  endpoints: build => ({
    cardReadiness: build.query<CardReadiness, { currency?: string }>({
      query: params => ({ url: '/card-processor', params, save: false }),
      providesTags: ['Portal'],
    }),
    sendCardRefund: build.mutation<CardRefund, About<CardRefundRequest>>({
      query: postToRecord('/payments', 'refund'),
      invalidatesTags,
    }),
    recordCardRefund: build.mutation<CardRefund, About<CardRefundRequest>>({
      query: postToRecord('/payments', 'record-refund'),
      invalidatesTags,
    }),
    settleCardRefund: build.mutation<CardRefund, About<RefundOutcomeRequest>>({
      query: postToRecord('/card-refunds', 'settle'),
      invalidatesTags,
    }),
    playStandIn: build.mutation<unknown, About<{ event: StandInEvent }>>({
      query: ({ id, ...data }) => ({
        url: recordUrl('/sandbox/card-payments', id),
        method: 'POST',
        data,
      }),
      invalidatesTags,
    }),
  }),
});
