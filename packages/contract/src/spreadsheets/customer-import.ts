import { z } from 'zod';
import { LIMITS } from '../limits';
import { named } from '../problems';
import { customerCreateRequest, customerDetails, customerNoteRequest } from '../schemas/customers';
import { dayInput, expected, id, line } from '../schemas/fields';
import { spreadsheetPreviewSchema } from './layout';
import { SPREADSHEET_LIMITS } from './limits';
import { oneBranchQuery } from './statements';

export const CUSTOMER_FIELDS = [
  'name',
  'phone',
  'plan',
  'dueDay',
  'status',
  'legacyNumber',
  'debt',
  'credit',
  'debtSince',
  'firstDueDate',
  'branch',
  'code',
  'address',
  'sector',
  'idNumber',
  'routerUser',
  'monthlyPrice',
  'promisedDate',
  'statusCause',
  'notes',
] as const;
export type CustomerField = (typeof CUSTOMER_FIELDS)[number];

/** A note without a day is dated on the day of the import. */
const importedNotes = z.array(customerNoteRequest.extend({ day: dayInput.optional() })).max(100);

export const importedCustomerSchema = customerCreateRequest.omit({ branchId: true }).extend({
  legacyNumber: line(40).nullish(),
  /** Minor units: a debt above zero, a credit below. */
  openingBalance: z.int().min(-LIMITS.amount).max(LIMITS.amount).default(0),
  /** The due date of an opening debt. Left out, it is today. */
  debtSince: dayInput.optional(),
  notes: importedNotes.optional(),
  /** Adds a namesake of someone who is here. It counts the identical rows above this one in the file. */
  distinct: z.int().min(0).optional(),
});
export type ImportedCustomer = z.output<typeof importedCustomerSchema>;

/** What a file may change of a customer who is here: never their money or their status. */
export const importUpdateSchema = z.object({
  customerId: id,
  changes: customerDetails.omit({ branchId: true, firstDueDate: true }).partial(),
  expected,
  notes: importedNotes.optional(),
});
export type ImportUpdate = z.output<typeof importUpdateSchema>;

const differenceSchema = z.object({
  field: z.enum(CUSTOMER_FIELDS),
  /** Both are worded for reading. */
  here: z.string(),
  inFile: z.string(),
  /** False for a balance or a status. */
  updatable: z.boolean(),
});
export type ImportDifference = z.output<typeof differenceSchema>;

const comparisonSchema = z.object({
  differences: z.array(differenceSchema),
  /** For `POST /imports/updates`. Null when nothing that differs can be updated. */
  update: importUpdateSchema.nullable(),
});
export type ImportComparison = z.output<typeof comparisonSchema>;

const changedSchema = comparisonSchema.extend({ row: z.int(), name: z.string(), code: z.string() });
export type ImportChange = z.output<typeof changedSchema>;

const doubtSchema = comparisonSchema.extend({
  row: z.int(),
  name: z.string(),
  phone: z.string().nullable(),
  openingBalance: z.int(),
  /** What the two have in common. */
  clue: z.enum(['name', 'phone', 'idNumber', 'routerUser']),
  /** A customer who is here has a code, and one whom the file also lists has a row. */
  other: z.object({
    name: z.string(),
    phone: z.string().nullable(),
    code: z.string().nullable(),
    row: z.int().nullable(),
  }),
  /** To import if they are two people. Null when the row cannot be added as it is. */
  asNew: importedCustomerSchema.nullable(),
});
export type ImportDoubt = z.output<typeof doubtSchema>;

export const importPreviewSchema = spreadsheetPreviewSchema.extend({
  /** The rows that are ready and new, to be sent to `POST /imports/customers`. */
  customers: z.array(importedCustomerSchema),
  /** Rows whose customer is already here. */
  known: z.int(),
  /** Those of the known rows that differ from the customer's record. */
  changed: z.array(changedSchema),
  /** Rows that may be someone who is here or in another row. Staff must say. */
  doubts: z.array(doubtSchema),
  /** Rows left out because their Branch column names another branch. */
  otherBranches: z.array(z.object({ name: z.string(), rows: z.int() })),
  debt: z.int(),
  credit: z.int(),
});
export type ImportPreview = z.output<typeof importPreviewSchema>;

/** Any text. The calls of one run that share it are one action in the audit log. */
const run = line(64).optional();

export const importCustomersRequest = z.object({
  branchId: id,
  customers: z.array(importedCustomerSchema).min(1).max(SPREADSHEET_LIMITS.customersPerCall),
  run,
});
export type ImportCustomersRequest = z.output<typeof importCustomersRequest>;

export const importOutcomeSchema = z.object({ added: z.int(), known: z.int() });
export type ImportOutcome = z.output<typeof importOutcomeSchema>;

export const importUpdatesRequest = z.object({
  updates: z.array(importUpdateSchema).min(1).max(SPREADSHEET_LIMITS.customersPerCall),
  run,
});
export type ImportUpdatesRequest = z.output<typeof importUpdatesRequest>;

export const updatesOutcomeSchema = z.object({
  updated: z.int(),
  skipped: z.array(z.object({ customerId: z.string(), name: z.string(), message: z.string() })),
});
export type UpdatesOutcome = z.output<typeof updatesOutcomeSchema>;

/** `no_pin`: imported, and never given a PIN. `not_signed_in`: has not yet chosen their own. */
export const slipAudience = z.enum(['no_pin', 'not_signed_in']);
export type SlipAudience = z.output<typeof slipAudience>;

export const slipAudienceQuery = oneBranchQuery.extend({ who: slipAudience });

export const customerIdsSchema = z.object({ customerIds: z.array(z.string()) });

export const issuePinsRequest = z.object({
  customerIds: z.array(id).min(1).max(SPREADSHEET_LIMITS.pinsPerCall),
  run,
});
export type IssuePinsRequest = z.output<typeof issuePinsRequest>;

const slip = z.object({
  customerId: id,
  oneTimePin: z.string().regex(/^\d{4,6}$/, named('pinFormat')),
});
export type Slip = z.output<typeof slip>;

export const slipsSchema = z.object({ slips: z.array(slip) });

export const slipsPdfRequest = z.object({
  slips: z.array(slip).min(1).max(SPREADSHEET_LIMITS.slipsPerPdf),
});
