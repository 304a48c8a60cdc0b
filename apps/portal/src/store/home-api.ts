import type { BranchPhones, Home } from '@portal/contract';
import { api } from './api';

export const homeApi = api.injectEndpoints({
  endpoints: build => ({
    home: build.query<Home, void>({ query: () => '/home', providesTags: ['Home'] }),
    branchPhones: build.query<BranchPhones, void>({ query: () => '/branch-phones' }),
  }),
});
