import { z } from 'zod';
import { LIMITS } from '../limits';
import { named } from '../problems';
import { customerCreateRequest } from '../schemas/customers';
import { id, line } from '../schemas/fields';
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
  'firstDueDate',
] as const;
export type CustomerField = (typeof CUSTOMER_FIELDS)[number];

export const importedCustomerSchema = customerCreateRequest.omit({ branchId: true }).extend({
  legacyNumber: line(40).nullish(),
  /** Minor units: a debt above zero, a credit below. */
  openingBalance: z.int().min(-LIMITS.amount).max(LIMITS.amount).default(0),
});
export type ImportedCustomer = z.output<typeof importedCustomerSchema>;

export const importPreviewSchema = spreadsheetPreviewSchema.extend({
  /** The rows that are ready and new, to be sent to `POST /imports/customers`. */
  customers: z.array(importedCustomerSchema),
  /** Rows whose customer is already here. */
  known: z.int(),
  debt: z.int(),
  credit: z.int(),
});
export type ImportPreview = z.output<typeof importPreviewSchema>;

export const importCustomersRequest = z.object({
  branchId: id,
  customers: z.array(importedCustomerSchema).min(1).max(SPREADSHEET_LIMITS.customersPerCall),
});
export type ImportCustomersRequest = z.output<typeof importCustomersRequest>;

export const importOutcomeSchema = z.object({ added: z.int(), known: z.int() });
export type ImportOutcome = z.output<typeof importOutcomeSchema>;

/** `no_pin`: imported, and never given a PIN. `not_signed_in`: has not yet chosen their own. */
export const slipAudience = z.enum(['no_pin', 'not_signed_in']);
export type SlipAudience = z.output<typeof slipAudience>;

export const slipAudienceQuery = oneBranchQuery.extend({ who: slipAudience });

export const customerIdsSchema = z.object({ customerIds: z.array(z.string()) });

export const issuePinsRequest = z.object({
  customerIds: z.array(id).min(1).max(SPREADSHEET_LIMITS.pinsPerCall),
});

const slip = z.object({
  customerId: id,
  oneTimePin: z.string().regex(/^\d{4,6}$/, named('pinFormat')),
});
export type Slip = z.output<typeof slip>;

export const slipsSchema = z.object({ slips: z.array(slip) });

export const slipsPdfRequest = z.object({
  slips: z.array(slip).min(1).max(SPREADSHEET_LIMITS.slipsPerPdf),
});
