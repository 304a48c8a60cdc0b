import type {
  BillingChange,
  FeedKey,
  FeedKeyRequest,
  NewFeedKey,
  Outage,
  OutageAreas,
  OutageCreateRequest,
  OutageEditRequest,
  Page,
  Reconnections,
  StatusChange,
  StatusChangeRequest,
  StatusPreview,
  StatusPreviewRequest,
  Worklist,
  WorklistQuery,
  WorklistRow,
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

/** What staff act on is never taken from the device's disk, or from an earlier visit. */
const LIVE = { keepUnusedDataFor: 0 };

export const serviceApi = api
  .enhanceEndpoints({ addTagTypes: ['Outage', 'FeedKey'] })
  .injectEndpoints({
    endpoints: build => ({
      worklist: build.query<Worklist, WorklistQuery>({
        ...LIVE,
        query: params => ({ url: '/worklist', params, save: false }),
        providesTags: ['Customer'],
      }),
      standing: build.query<WorklistRow, string>({
        ...LIVE,
        query: id => ({ url: recordUrl('/customers', id, 'standing'), save: false }),
        providesTags: ['Customer'],
      }),
      reconnections: build.query<Reconnections, void>({
        query: () => ({ url: '/reconnections', save: false }),
      }),
      cutOff: build.query<BillingChange, string>({
        ...LIVE,
        query: id => ({ url: recordUrl('/customers', id, 'cut-off'), save: false }),
      }),
      statusPreview: build.query<StatusPreview, StatusPreviewRequest>({
        ...LIVE,
        query: data => ({ ...postTo('/customers/status/preview')(data), save: false }),
      }),
      changeStatuses: build.mutation<StatusChange, StatusChangeRequest>({
        query: postTo('/customers/status'),
        invalidatesTags: LEDGER_TAGS,
      }),

      outages: build.infiniteQuery<Page<Outage>, BranchFilter & { state: string }, string>({
        ...pagedQuery('/outages'),
        providesTags: ['Outage'],
      }),
      outageAreas: build.query<OutageAreas, string>({
        query: branchId => ({ url: '/outage-areas', params: { branchId } }),
      }),
      postOutage: build.mutation<Outage, OutageCreateRequest>({
        query: postTo('/outages'),
        invalidatesTags: ['Outage'],
      }),
      editOutage: build.mutation<Outage, About<OutageEditRequest>>({
        query: patchIn('/outages'),
        invalidatesTags: ['Outage'],
      }),
      resolveOutage: build.mutation<Outage, About>({
        query: postToRecord('/outages', 'resolve'),
        invalidatesTags: ['Outage'],
      }),

      feedKeys: build.infiniteQuery<Page<FeedKey>, void, string>({
        ...pagedQuery('/feed-keys'),
        providesTags: ['FeedKey'],
      }),
      createFeedKey: build.mutation<NewFeedKey, FeedKeyRequest>({
        query: postTo('/feed-keys'),
        invalidatesTags: ['FeedKey'],
      }),
      revokeFeedKey: build.mutation<FeedKey, About>({
        query: postToRecord('/feed-keys', 'revoke'),
        invalidatesTags: ['FeedKey'],
      }),
    }),
  });
