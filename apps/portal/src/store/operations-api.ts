import type {
  ConfirmDateRequest,
  Operations,
  ResumeNumbersRequest,
  Warnings,
} from '@portal/contract';
import { api } from './api';
import { postTo } from './staff-requests';

export const operationsApi = api.enhanceEndpoints({ addTagTypes: ['Operations'] }).injectEndpoints({
  endpoints: build => ({
    warnings: build.query<Warnings, void>({
      query: () => ({ url: '/warnings', save: false }),
      providesTags: ['Operations', 'Customer'],
    }),
    operations: build.query<Operations, void>({
      query: () => ({ url: '/operations', save: false }),
      providesTags: ['Operations'],
    }),
    confirmDate: build.mutation<unknown, ConfirmDateRequest>({
      query: postTo('/operations/confirm-date'),
      invalidatesTags: ['Operations', 'Audit'],
    }),
    resumeNumbers: build.mutation<unknown, ResumeNumbersRequest>({
      query: postTo('/operations/resume-numbers'),
      invalidatesTags: ['Operations', 'Audit'],
    }),
    backUpNow: build.mutation<unknown, void>({
      query: postTo('/operations/back-up'),
      invalidatesTags: ['Operations', 'Audit'],
    }),
  }),
});
