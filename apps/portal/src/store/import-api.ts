import type {
  ExportName,
  ExportQuery,
  ImportCustomersRequest,
  ImportOutcome,
  ImportPreview,
  ImportUpdatesRequest,
  IssuePinsRequest,
  Slip,
  SlipAudience,
  UpdatesOutcome,
} from '@portal/contract';
import { api } from './api';
import {
  FILE,
  LONG_MS,
  type OneBranch,
  type SpreadsheetUpload,
  uploadTo,
} from './spreadsheet-requests';
import { postTo } from './staff-requests';

export const importApi = api.injectEndpoints({
  endpoints: build => ({
    previewImport: build.mutation<ImportPreview, SpreadsheetUpload>({
      query: uploadTo('/imports/preview'),
    }),
    importCustomers: build.mutation<ImportOutcome, ImportCustomersRequest>({
      query: postTo('/imports/customers'),
    }),
    updateImported: build.mutation<UpdatesOutcome, ImportUpdatesRequest>({
      query: data => ({ ...postTo('/imports/updates')(data), timeoutMs: LONG_MS }),
    }),
    slipAudience: build.query<{ customerIds: string[] }, OneBranch & { who: SlipAudience }>({
      query: params => ({ url: '/slips', params, save: false }),
      providesTags: ['Customer'],
    }),
    issuePins: build.mutation<{ slips: Slip[] }, IssuePinsRequest>({
      query: data => ({ ...postTo('/slips')(data), timeoutMs: LONG_MS }),
    }),
    slipsPdf: build.mutation<ArrayBuffer, Slip[]>({
      query: slips => ({ ...postTo('/slips/pdf')({ slips }), ...FILE }),
    }),
    exportCsv: build.mutation<ArrayBuffer, ExportQuery & { name: ExportName }>({
      query: ({ name, ...params }) => ({ url: `/exports/${name}`, params, ...FILE }),
    }),
  }),
});
