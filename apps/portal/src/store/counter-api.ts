import type {
  Counter,
  FigureQuery,
  MoveRequest,
  Owner,
  Page,
  PaymentDetail,
  ReasonRequest,
  Report,
  ReportQuery,
  ReportRow,
} from '@portal/contract';
import { api, pagedQuery, showsAs } from './api';
import { type About, LEDGER_TAGS, postToRecord, recordUrl } from './staff-requests';

export const counterApi = api.injectEndpoints({
  endpoints: build => ({
    // Never kept: money is taken only against what the server says now.
    counter: build.query<Counter, string>({
      query: id => ({ url: recordUrl('/customers', id, 'counter'), save: false }),
      providesTags: ['Payment', 'Customer'],
      keepUnusedDataFor: 0,
    }),
    recordPayment: build.mutation<PaymentDetail, FormData>({
      query: data => ({
        url: '/payments/record',
        method: 'POST',
        data,
        // Without this, axios on a phone labels the form as URL-encoded. A browser replaces it.
        headers: { 'Content-Type': 'multipart/form-data' },
      }),
      invalidatesTags: LEDGER_TAGS,
      onQueryStarted: showsAs('staffPayment'),
    }),
    reversePayment: build.mutation<PaymentDetail, About<ReasonRequest>>({
      query: postToRecord('/payments', 'reverse'),
      invalidatesTags: [...LEDGER_TAGS, 'CardAlert'],
      onQueryStarted: showsAs('staffPayment'),
    }),
    movePayment: build.mutation<PaymentDetail, About<MoveRequest>>({
      query: postToRecord('/payments', 'move'),
      invalidatesTags: LEDGER_TAGS,
      onQueryStarted: showsAs('staffPayment'),
    }),
    owners: build.query<Page<Owner>, void>({ query: () => '/owners', providesTags: ['Staff'] }),
    // The report has no tags. It is costly, and is read again whenever its screen comes into view.
    report: build.query<Report, ReportQuery>({ query: params => ({ url: '/report', params }) }),
    reportRows: build.infiniteQuery<Page<ReportRow>, FigureQuery, string>(
      pagedQuery('/report/rows'),
    ),
  }),
});
