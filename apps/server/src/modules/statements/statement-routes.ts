import {
  approvedMatchesSchema,
  approveMatchesRequest,
  branchPageQuery,
  checkedClaimSchema,
  claimListQuery,
  evidenceSchema,
  idParams,
  oneBranchQuery,
  pageOf,
  reconciliationSchema,
  statementPreviewSchema,
  statementSchema,
  statementUploadParts,
  SPREADSHEET_LIMITS,
  statementPreviewParts,
  recordSureRequest,
  unbackedQuery,
  unbackedTransferSchema,
} from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import { findBranch } from '../branches/queries';
import { readSpreadsheetUpload } from '../branches/spreadsheet-upload';
import { fetchPage } from '../paging';
import { type Route, route } from '../route';
import { approveMatches, recordSure } from './confirm-batch';
import { evidenceFor } from './evidence';
import { listClaims, listUnbacked, readReconciliation } from './lists';
import { previewStatement } from './preview-statement';
import { readStatement } from './read-statement';
import { storeStatement } from './store-statement';
import { STATEMENT_VOCABULARY } from './vocabulary';
import { withdrawStatement } from './withdraw-statement';

const STATEMENT = { maxRows: SPREADSHEET_LIMITS.statementRows, vocabulary: STATEMENT_VOCABULARY };

export const statementRoutes: Route[] = [
  route({
    method: 'POST',
    url: '/statements/preview',
    retry: 'repeat',
    summary: 'Read a bank statement without storing it: its columns, questions and problems',
    access: 'staff',
    multipart: statementPreviewParts,
    returns: statementPreviewSchema,
    async handle({ ctx, caller, request, reader }) {
      const upload = await readSpreadsheetUpload(ctx.db, caller.scope, request, STATEMENT);
      return previewStatement(ctx.db, await readStatement(ctx, upload, reader));
    },
  }),
  route({
    method: 'POST',
    url: '/statements',
    retry: 'resume',
    summary: "Store a bank statement's new deposits, and remember its columns",
    access: 'staff',
    multipart: statementUploadParts,
    returns: statementSchema,
    async handle({ ctx, caller, request, reader }) {
      const upload = await readSpreadsheetUpload(ctx.db, caller.scope, request, STATEMENT);
      return storeStatement(ctx, caller, upload, await readStatement(ctx, upload, reader));
    },
  }),
  route({
    method: 'GET',
    url: '/statements',
    summary: "List a branch's uploaded statements, newest first",
    access: 'staff',
    query: branchPageQuery,
    returns: pageOf(statementSchema),
    async handle({ ctx: { db }, caller, query }) {
      await findBranch(db, caller.scope, query.branchId);
      return fetchPage(
        db.selectFrom('statements').selectAll().where('branchId', '=', query.branchId),
        { table: 'statements', by: 'uploadedAt', direction: 'desc' },
        query,
        row => row,
      );
    },
  }),
  route({
    method: 'POST',
    url: '/statements/:id/withdraw',
    summary:
      'Withdraw a mistaken upload. A deposit stays if another upload has it, or it backs a payment',
    access: 'staff',
    params: idParams,
    returns: statementSchema,
    retry: 'resume',
    handle: ({ ctx, caller, params }) => withdrawStatement(ctx, caller, params.id),
  }),
  route({
    method: 'GET',
    url: '/reconciliation',
    summary: "Match a branch's pending transfers to its deposits",
    access: 'staff',
    query: oneBranchQuery,
    returns: reconciliationSchema,
    async handle({ ctx: { db }, caller, query }) {
      await findBranch(db, caller.scope, query.branchId);
      return readReconciliation(db, query.branchId);
    },
  }),
  route({
    method: 'GET',
    url: '/reconciliation/claims',
    summary: 'List the pending transfers that have an exact match, or those that have none',
    access: 'staff',
    query: claimListQuery,
    returns: pageOf(checkedClaimSchema),
    async handle({ ctx: { db }, caller, query }) {
      await findBranch(db, caller.scope, query.branchId);
      return listClaims(db, query);
    },
  }),
  route({
    method: 'POST',
    url: '/reconciliation/approve',
    retry: 'resume',
    summary: 'Approve confirmed matches. Those that are no longer exact are skipped',
    access: 'staff',
    body: approveMatchesRequest,
    returns: approvedMatchesSchema,
    handle: ({ ctx, caller, body }) => approveMatches(ctx, caller, body),
  }),
  route({
    method: 'POST',
    url: '/reconciliation/record',
    summary:
      'Record confirmed deposits for their customers. Those that are no longer sure are skipped',
    access: 'staff',
    retry: 'resume',
    body: recordSureRequest,
    returns: approvedMatchesSchema,
    handle: ({ ctx, caller, body }) => recordSure(ctx, caller, body),
  }),
  route({
    method: 'GET',
    url: '/reconciliation/unbacked',
    summary: 'List the approved transfers that still have no bank line after some days',
    access: 'staff',
    query: unbackedQuery,
    returns: pageOf(unbackedTransferSchema),
    async handle({ ctx: { db, clock }, caller, query }) {
      const { timezone } = await findBranch(db, caller.scope, query.branchId);
      return listUnbacked(db, branchTime(clock.now(), timezone).today, query);
    },
  }),
  route({
    method: 'GET',
    url: '/payments/:id/evidence',
    summary: 'Read what the bank statements say about a payment',
    access: 'staff',
    params: idParams,
    returns: evidenceSchema,
    handle: ({ ctx, caller, params }) => evidenceFor(ctx.db, caller, params.id),
  }),
];
