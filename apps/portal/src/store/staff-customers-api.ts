import type {
  Customer,
  CustomerCreateRequest,
  CustomerEditRequest,
  CustomerFilter,
  CustomerNote,
  CustomerNoteRequest,
  NewCustomer,
  OneTimePin,
  Page,
  BillingChange,
} from '@portal/contract';
import { api, pagedQuery, showsAs } from './api';
import {
  type About,
  type BranchFilter,
  LEDGER_TAGS,
  patchIn,
  postTo,
  postToRecord,
  recordUrl,
} from './staff-requests';

interface CustomerSearch extends BranchFilter {
  q?: string;
  filter?: CustomerFilter;
  limit?: number;
}

export const customersApi = api.injectEndpoints({
  endpoints: build => ({
    customers: build.infiniteQuery<Page<Customer>, CustomerSearch, string>({
      ...pagedQuery('/customers'),
      providesTags: ['Customer'],
    }),
    customer: build.query<Customer, string>({
      query: id => recordUrl('/customers', id),
      providesTags: ['Customer'],
    }),
    reconnection: build.query<BillingChange, string>({
      query: id => ({ url: recordUrl('/customers', id, 'reconnection'), save: false }),
      keepUnusedDataFor: 0,
    }),
    planChange: build.query<BillingChange, About<{ planId: string; monthlyPrice?: number }>>({
      query: ({ id, ...params }) => ({
        url: recordUrl('/customers', id, 'plan-change'),
        params,
        save: false,
      }),
      keepUnusedDataFor: 0,
    }),
    notes: build.infiniteQuery<Page<CustomerNote>, About<{ limit: number }>, string>({
      ...pagedQuery(''),
      query: ({ queryArg: { id, limit }, pageParam }) =>
        pagedQuery(recordUrl('/customers', id, 'notes')).query({ queryArg: { limit }, pageParam }),
      providesTags: ['Customer'],
    }),
    addNote: build.mutation<CustomerNote, About<CustomerNoteRequest>>({
      query: postToRecord('/customers', 'notes'),
      invalidatesTags: ['Customer'],
    }),
    removeNote: build.mutation<unknown, About>({
      query: postToRecord('/notes', 'remove'),
      invalidatesTags: ['Customer'],
    }),
    createCustomer: build.mutation<NewCustomer, CustomerCreateRequest>({
      query: postTo('/customers'),
      invalidatesTags: ['Customer'],
    }),
    editCustomer: build.mutation<Customer, About<CustomerEditRequest>>({
      query: patchIn('/customers'),
      invalidatesTags: LEDGER_TAGS,
      onQueryStarted: showsAs('customer'),
    }),
    resetPin: build.mutation<OneTimePin, About>({
      query: postToRecord('/customers', 'reset-pin'),
      invalidatesTags: ['Customer'],
    }),
  }),
});
