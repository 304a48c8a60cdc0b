import type {
  ApprovedMatches,
  ApproveMatchesRequest,
  AssignDepositRequest,
  CheckedClaim,
  Claim,
  Evidence,
  ExportName,
  ExportQuery,
  ImportCustomersRequest,
  ImportOutcome,
  ImportPreview,
  Page,
  PaymentDetail,
  Reconciliation,
  RecordDepositRequest,
  Slip,
  SlipAudience,
  Statement,
  StatementPreview,
  TableLayout,
  UnclaimedDeposit,
} from '@portal/contract';
import type { PickedFile } from '../platform/files-types';
import { api, pagedQuery, type QueryRequest } from './api';
import { type About, LEDGER_TAGS, postTo, postToRecord, recordUrl } from './staff-requests';

/** A file at the size limit takes a while to read, store or write. */
const LONG_MS = 120_000;

interface OneBranch {
  branchId: string;
}

export interface TableUpload extends OneBranch {
  file: PickedFile;
  layout: TableLayout;
  skipProblems?: boolean;
}

function uploadTo(url: string): (upload: TableUpload) => QueryRequest {
  return ({ branchId, file, layout, skipProblems }) => {
    const data = new FormData();
    data.append('branchId', branchId);
    data.append('layout', JSON.stringify(layout));
    if (skipProblems) data.append('skipProblems', 'true');
    file.appendTo(data, 'file');
    return { url, method: 'POST', data, timeoutMs: LONG_MS };
  };
}

const FILE = { responseType: 'arraybuffer', timeoutMs: LONG_MS } as const;

/** The calls that a long job repeats refresh nothing. The job does that once, at its end. */
export const tablesApi = api.injectEndpoints({
  endpoints: build => ({
    previewStatement: build.mutation<StatementPreview, TableUpload>({
      query: uploadTo('/statements/preview'),
    }),
    uploadStatement: build.mutation<Statement, TableUpload>({
      query: uploadTo('/statements'),
      invalidatesTags: ['Statement'],
    }),
    statements: build.infiniteQuery<Page<Statement>, OneBranch, string>({
      ...pagedQuery('/statements'),
      providesTags: ['Statement'],
    }),
    withdrawStatement: build.mutation<Statement, About>({
      query: postToRecord('/statements', 'withdraw'),
      invalidatesTags: ['Statement'],
    }),
    reconciliation: build.query<Reconciliation, OneBranch>({
      query: params => ({ url: '/reconciliation', params }),
      providesTags: ['Statement'],
    }),
    checkedClaims: build.infiniteQuery<
      Page<CheckedClaim>,
      OneBranch & { match: 'exact' | 'none' },
      string
    >({
      ...pagedQuery('/reconciliation/claims'),
      providesTags: ['Statement'],
    }),
    approveMatches: build.mutation<ApprovedMatches, ApproveMatchesRequest>({
      query: data => ({ ...postTo('/reconciliation/approve')(data), timeoutMs: LONG_MS }),
    }),
    evidence: build.query<Evidence, string>({
      query: id => ({ url: recordUrl('/payments', id, 'evidence'), save: false }),
      providesTags: ['Statement'],
      keepUnusedDataFor: 0,
    }),
    deposits: build.infiniteQuery<
      Page<UnclaimedDeposit>,
      OneBranch & { state: 'open' | 'aside' },
      string
    >({
      ...pagedQuery('/deposits'),
      providesTags: ['Statement'],
    }),
    depositClaims: build.query<Page<Claim>, About<{ customerId?: string }>>({
      query: ({ id, ...params }) => ({
        url: recordUrl('/deposits', id, 'claims'),
        params,
        save: false,
      }),
      providesTags: ['Statement'],
      keepUnusedDataFor: 0,
    }),
    assignDeposit: build.mutation<PaymentDetail, About<AssignDepositRequest>>({
      query: postToRecord('/deposits', 'assign'),
      invalidatesTags: LEDGER_TAGS,
    }),
    recordDeposit: build.mutation<PaymentDetail, About<RecordDepositRequest>>({
      query: postToRecord('/deposits', 'record'),
      invalidatesTags: LEDGER_TAGS,
    }),
    setDepositAside: build.mutation<unknown, About<{ aside: boolean }>>({
      query: postToRecord('/deposits', 'set-aside'),
      invalidatesTags: ['Statement'],
    }),

    previewImport: build.mutation<ImportPreview, TableUpload>({
      query: uploadTo('/imports/preview'),
    }),
    importCustomers: build.mutation<ImportOutcome, ImportCustomersRequest>({
      query: postTo('/imports/customers'),
    }),
    slipAudience: build.query<{ customerIds: string[] }, OneBranch & { who: SlipAudience }>({
      query: params => ({ url: '/slips', params, save: false }),
      providesTags: ['Customer'],
    }),
    issuePins: build.mutation<{ slips: Slip[] }, string[]>({
      query: customerIds => ({ ...postTo('/slips')({ customerIds }), timeoutMs: LONG_MS }),
    }),
    slipsPdf: build.mutation<ArrayBuffer, Slip[]>({
      query: slips => ({ ...postTo('/slips/pdf')({ slips }), ...FILE }),
    }),
    exportCsv: build.mutation<ArrayBuffer, ExportQuery & { name: ExportName }>({
      query: ({ name, ...params }) => ({ url: `/exports/${name}`, params, ...FILE }),
    }),
  }),
});
