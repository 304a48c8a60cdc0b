import type { BillingChange } from '@portal/contract';
import { api } from './api';

export const monthsAheadApi = api.injectEndpoints({
  endpoints: build => ({
    /** The signed-in customer's coming months, with their prices. */
    monthsAhead: build.query<BillingChange, void>({
      query: () => '/months-ahead',
      providesTags: ['Invoice', 'Home'],
    }),
  }),
});
