import type { Portal } from '@portal/contract';
import { createSlice } from '@reduxjs/toolkit';
import { api } from './api';

export const portalApi = api.injectEndpoints({
  endpoints: build => ({
    portal: build.query<Portal, void>({
      query: () => ({ url: '/portal', save: false }),
      providesTags: ['Portal'],
    }),
  }),
});

/** The provider's name and mode belong to no account, so they outlast a sign-out. */
export const portalSlice = createSlice({
  name: 'portal',
  initialState: null as Portal | null,
  reducers: {},
  extraReducers: builder =>
    builder.addMatcher(portalApi.endpoints.portal.matchFulfilled, (known, { payload }) =>
      Object.assign(known ?? {}, payload),
    ),
});
