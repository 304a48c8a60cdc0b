import { api } from './api';

export const filesApi = api.injectEndpoints({
  endpoints: build => ({
    // A mutation, because a query's reply would be held in the store.
    loadBytes: build.mutation<ArrayBuffer, string>({
      query: url => ({ url, responseType: 'arraybuffer' }),
    }),
  }),
});
