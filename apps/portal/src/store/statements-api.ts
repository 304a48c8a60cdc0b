import type {
  ApprovedMatches,
  ApproveMatchesRequest,
  AssignDepositRequest,
  BankAccount,
  BankAccountCreateRequest,
  BankAccountEditRequest,
  BankAlert,
  CheckedClaim,
  DepositClaims,
  DepositListState,
  Evidence,
  Page,
  PaymentDetail,
  Reconciliation,
  RecordDepositRequest,
  RecordSureRequest,
  SplitDepositRequest,
  Statement,
  StatementPreview,
  UnbackedTransfer,
  UnclaimedDeposit,
} from '@portal/contract';
import { api, pagedQuery } from './api';
import { LONG_MS, type OneBranch, type SpreadsheetUpload, uploadTo } from './spreadsheet-requests';
import {
  type About,
  type BranchFilter,
  LEDGER_TAGS,
  patchIn,
  postTo,
  postToRecord,
  recordUrl,
} from './staff-requests';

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
    recordSure: build.mutation<ApprovedMatches, RecordSureRequest>({
      query: data => ({ ...postTo('/reconciliation/record')(data), timeoutMs: LONG_MS }),
    }),
    unbacked: build.infiniteQuery<Page<UnbackedTransfer>, OneBranch & { days: number }, string>({
      ...pagedQuery('/reconciliation/unbacked'),
      providesTags: ['Statement'],
    }),
    evidence: build.query<Evidence, string>({
      query: id => ({ url: recordUrl('/payments', id, 'evidence'), save: false }),
      providesTags: ['Statement'],
      keepUnusedDataFor: 0,
    }),
    deposits: build.infiniteQuery<
      Page<UnclaimedDeposit>,
      OneBranch & { state: DepositListState },
      string
    >({
      ...pagedQuery('/deposits'),
      providesTags: ['Statement'],
    }),
    depositClaims: build.query<DepositClaims, About<{ customerIds: string[] }>>({
      query: ({ id, customerIds }) => ({
        url: `${recordUrl('/deposits', id, 'claims')}?${customerIds.map(one => `customerId=${one}`).join('&')}`,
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
    splitDeposit: build.mutation<PaymentDetail, About<SplitDepositRequest>>({
      query: postToRecord('/deposits', 'split'),
      invalidatesTags: LEDGER_TAGS,
    }),
    ruleOnReturn: build.mutation<unknown, About<{ returned: boolean }>>({
      query: postToRecord('/deposits', 'returned'),
      invalidatesTags: ['Statement'],
    }),
    bankAccounts: build.query<Page<BankAccount>, OneBranch>({
      query: params => ({ url: '/bank-accounts', params }),
      providesTags: ['Statement'],
    }),
    createBankAccount: build.mutation<BankAccount, BankAccountCreateRequest>({
      query: postTo('/bank-accounts'),
      invalidatesTags: ['Statement'],
    }),
    editBankAccount: build.mutation<BankAccount, About<BankAccountEditRequest>>({
      query: patchIn('/bank-accounts'),
      invalidatesTags: ['Statement'],
    }),
    bankAlerts: build.infiniteQuery<Page<BankAlert>, BranchFilter, string>({
      ...pagedQuery('/bank-alerts'),
      providesTags: ['Statement'],
    }),
    dismissBankAlert: build.mutation<unknown, About>({
      query: postToRecord('/bank-alerts', 'dismiss'),
      invalidatesTags: ['Statement'],
    }),
    setDepositAside: build.mutation<unknown, About<{ aside: boolean }>>({
      query: postToRecord('/deposits', 'set-aside'),
      invalidatesTags: ['Statement'],
    }),
  }),
});
