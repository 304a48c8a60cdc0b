import type { DeviceRequest, Inbox, MarkReadRequest, PreferencesRequest } from '@portal/contract';
import { api, pagedQuery } from './api';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    inbox: build.infiniteQuery<Inbox, void, string>({
      ...pagedQuery('/notifications'),
      providesTags: ['Inbox'],
    }),
    inboxLatest: build.query<Inbox, void>({
      query: () => ({ url: '/notifications', params: { limit: 20 }, save: false }),
    }),
    markRead: build.mutation<unknown, MarkReadRequest>({
      query: data => ({ url: '/notifications/read', method: 'POST', data }),
      invalidatesTags: (_reply, error) => (error ? [] : ['Inbox', 'Home']),
    }),
    savePreferences: build.mutation<unknown, PreferencesRequest>({
      query: data => ({ url: '/me', method: 'PATCH', data }),
      invalidatesTags: (_reply, error) => (error ? [] : ['Home']),
    }),
    registerDevice: build.mutation<unknown, DeviceRequest>({
      query: data => ({ url: '/devices', method: 'POST', data }),
    }),
  }),
});
