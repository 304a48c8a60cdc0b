import type { AuditEntry, AuditFilter, Page } from '@portal/contract';
import { api, pagedQuery } from './api';

export const auditApi = api.injectEndpoints({
  endpoints: build => ({
    auditLog: build.infiniteQuery<Page<AuditEntry>, AuditFilter, string>({
      ...pagedQuery('/audit'),
      providesTags: ['Audit'],
    }),
  }),
});
