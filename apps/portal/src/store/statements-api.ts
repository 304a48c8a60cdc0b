import type {
  ApprovedMatches,
  ApproveMatchesRequest,
  AssignDepositRequest,
  CheckedClaim,
  Claim,
  Evidence,
  Page,
  PaymentDetail,
  Reconciliation,
  RecordDepositRequest,
  Statement,
  StatementPreview,
  UnclaimedDeposit,
} from '@portal/contract';
import { api, pagedQuery } from './api';
import { LONG_MS, type OneBranch, type SpreadsheetUpload, uploadTo } from './spreadsheet-requests';
import { type About, LEDGER_TAGS, postTo, postToRecord, recordUrl } from './staff-requests';

/** The calls that a long job repeats refresh nothing. The job does that once, at its end. */
export const statementsApi = api.injectEndpoints({
  endpoints: build => ({
    previewStatement: build.mutation<StatementPreview, SpreadsheetUpload>({
      query: uploadTo('/statements/preview'),
    }),
    uploadStatement: build.mutation<Statement, SpreadsheetUpload>({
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
  }),
});
