import type { Home } from '@portal/contract';
import { api } from './api';

export const homeApi = api.injectEndpoints({
  endpoints: build => ({
    home: build.query<Home, void>({ query: () => '/home', providesTags: ['Home'] }),
  }),
});
