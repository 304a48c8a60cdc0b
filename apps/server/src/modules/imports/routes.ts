import {
  customerIdsSchema,
  importCustomersRequest,
  importOutcomeSchema,
  importPreviewSchema,
  importUpdatesRequest,
  issuePinsRequest,
  slipAudienceQuery,
  slipsSchema,
  SPREADSHEET_LIMITS,
  spreadsheetUploadParts,
  updatesOutcomeSchema,
} from '@portal/contract';
import { findBranch } from '../branches/queries';
import { readSpreadsheetUpload } from '../branches/spreadsheet-upload';
import { type Route, route } from '../route';
import { importCustomers } from './import-customers';
import { issuePins, slipAudienceOf } from './issue-pins';
import { previewImport } from './preview-import';
import { updateCustomers } from './update-customers';
import { CUSTOMER_VOCABULARY } from './vocabulary';

const CUSTOMER_LIST = { maxRows: SPREADSHEET_LIMITS.customerRows, vocabulary: CUSTOMER_VOCABULARY };
const LONG_BODY = { bodyLimit: 1024 * 1024 };

export const importRoutes: Route[] = [
  route({
    method: 'POST',
    url: '/imports/preview',
    retry: 'repeat',
    summary:
      'Read a customer list without storing it: its problems, and who is new, changed or in doubt',
    access: 'staff',
    multipart: spreadsheetUploadParts,
    returns: importPreviewSchema,
    handle: async ({ ctx, caller, request, reader }) =>
      previewImport(
        ctx,
        caller.scope,
        await readSpreadsheetUpload(ctx.db, caller.scope, request, CUSTOMER_LIST),
        reader,
      ),
  }),
  route({
    method: 'POST',
    url: '/imports/customers',
    summary: 'Import previewed customers. Those of an earlier import are not added again',
    access: 'staff',
    body: importCustomersRequest,
    options: LONG_BODY,
    returns: importOutcomeSchema,
    handle: ({ ctx, caller, body }) => importCustomers(ctx, caller, body),
  }),
  route({
    method: 'POST',
    url: '/imports/updates',
    retry: 'resume',
    summary: "Apply a preview's differences. Customers who were edited meanwhile are skipped",
    access: 'staff',
    body: importUpdatesRequest,
    options: LONG_BODY,
    returns: updatesOutcomeSchema,
    handle: ({ ctx, caller, body, reader }) => updateCustomers(ctx, caller, body, reader),
  }),
  route({
    method: 'GET',
    url: '/slips',
    summary: "List a branch's customers who need a sign-in slip",
    access: 'staff',
    query: slipAudienceQuery,
    returns: customerIdsSchema,
    async handle({ ctx: { db }, caller, query }) {
      await findBranch(db, caller.scope, query.branchId);
      return { customerIds: await slipAudienceOf(db, query.branchId, query.who) };
    },
  }),
  route({
    method: 'POST',
    url: '/slips',
    summary: 'Give new one-time PINs to customers who have not yet chosen their own',
    access: 'staff',
    body: issuePinsRequest,
    returns: slipsSchema,
    retry: 'repeat',
    handle: async ({ ctx, caller, body }) => ({
      slips: await issuePins(ctx, caller, body),
    }),
  }),
];
