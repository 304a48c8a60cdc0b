import { z } from 'zod';
import { day, id } from '../schemas/fields';
import { approveRequest } from '../schemas/payments';
import { SPREADSHEET_LIMITS } from './limits';
import { branchPageQuery } from './statements';

/** A line of a bank statement that brought money in. */
export const depositSchema = z.object({
  id: z.string(),
  day,
  amount: z.int(),
  text: z.string(),
  /** The one payment that it backs. */
  paymentId: z.string().nullable(),
});
export type Deposit = z.output<typeof depositSchema>;

/** A transfer that no deposit backs yet. */
export const claimSchema = z.object({
  id: z.string(),
  customerId: z.string(),
  customerName: z.string(),
  status: z.enum(['pending', 'approved']),
  amount: z.int(),
  transferDate: day,
  bankReference: z.string(),
});
export type Claim = z.output<typeof claimSchema>;

/** Why a deposit is only a suggestion. */
export const doubtSchema = z.enum([
  'two_candidates',
  'short_reference',
  'partial_reference',
  'other_amount',
  'amount_only',
]);
export type Doubt = z.output<typeof doubtSchema>;

export const findingsSchema = z.object({
  exact: depositSchema.nullable(),
  suggestions: z.array(z.object({ deposit: depositSchema, doubt: doubtSchema })),
  /** Deposits that resemble the claim and already back another payment. */
  used: z.array(depositSchema),
});
export type Findings = z.output<typeof findingsSchema>;

export const checkedClaimSchema = claimSchema.extend(findingsSchema.shape);
export type CheckedClaim = z.output<typeof checkedClaimSchema>;

export const claimListQuery = branchPageQuery.extend({ match: z.enum(['exact', 'none']) });

/** What the statements say about one payment. */
export const evidenceSchema = findingsSchema.extend({
  backedBy: depositSchema.nullable(),
  /** The last day in the branch's statements. Null before the first upload. */
  statementsThrough: day.nullable(),
});
export type Evidence = z.output<typeof evidenceSchema>;

export const unclaimedDepositSchema = depositSchema.extend({
  /** Some transfer's reference appears in it, short of an exact match. */
  mentioned: z.boolean(),
});
export type UnclaimedDeposit = z.output<typeof unclaimedDepositSchema>;

export const depositListQuery = branchPageQuery.extend({
  state: z.enum(['open', 'aside']).default('open'),
});

const match = z.object({ paymentId: id, depositId: id });
export type Match = z.output<typeof match>;

export const reconciliationSchema = z.object({
  statementsThrough: day.nullable(),
  /** Every exact match, to be confirmed and sent back for approval. */
  matches: z.array(match),
  matchedTotal: z.int(),
  unmatchedClaims: z.int(),
  unclaimedDeposits: z.int(),
});
export type Reconciliation = z.output<typeof reconciliationSchema>;

export const approveMatchesRequest = z.object({
  branchId: id,
  matches: z.array(match).min(1).max(SPREADSHEET_LIMITS.approvalsPerCall),
});
export type ApproveMatchesRequest = z.input<typeof approveMatchesRequest>;

/** A match is skipped when someone decided it first, or when it is no longer exact. */
export const approvedMatchesSchema = z.object({ approved: z.int(), skipped: z.int() });
export type ApprovedMatches = z.output<typeof approvedMatchesSchema>;

export const depositClaimsQuery = z.object({ customerId: id.optional() });

export const assignDepositRequest = approveRequest
  .pick({ activateService: true })
  .extend({ paymentId: id });
export type AssignDepositRequest = z.input<typeof assignDepositRequest>;

export const recordDepositRequest = z.object({
  customerId: id,
  /** Confirms that the deposit is none of the transfers that resemble it. */
  separate: z.boolean().optional(),
});
export type RecordDepositRequest = z.input<typeof recordDepositRequest>;

export const setAsideRequest = z.object({ aside: z.boolean() });
