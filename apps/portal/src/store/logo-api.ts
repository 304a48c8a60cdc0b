import { api } from './api';
import { MULTIPART } from './proofs-api';

export const logoApi = api.injectEndpoints({
  endpoints: build => ({
    setLogo: build.mutation<unknown, FormData>({
      query: data => ({ url: '/portal/logo', method: 'POST', data, headers: MULTIPART }),
      invalidatesTags: ['Portal'],
    }),
    removeLogo: build.mutation<unknown, void>({
      query: () => ({ url: '/portal/remove-logo', method: 'POST' }),
      invalidatesTags: ['Portal'],
    }),
  }),
});
