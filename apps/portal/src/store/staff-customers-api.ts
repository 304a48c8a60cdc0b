import type {
  Customer,
  CustomerCreateRequest,
  CustomerEditRequest,
  CustomerFilter,
  NewCustomer,
  OneTimePin,
  Page,
  BillingChange,
} from '@portal/contract';
import { api, pagedQuery } from './api';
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
    createCustomer: build.mutation<NewCustomer, CustomerCreateRequest>({
      query: postTo('/customers'),
      invalidatesTags: ['Customer'],
    }),
    editCustomer: build.mutation<Customer, About<CustomerEditRequest>>({
      query: patchIn('/customers'),
      invalidatesTags: LEDGER_TAGS,
    }),
    resetPin: build.mutation<OneTimePin, About>({
      query: postToRecord('/customers', 'reset-pin'),
      invalidatesTags: ['Customer'],
    }),
  }),
});
