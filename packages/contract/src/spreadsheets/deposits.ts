import { z } from 'zod';
import { LIMITS } from '../limits';
import { paymentParts } from '../schemas/counter';
import { amount, day, id, pageOf } from '../schemas/fields';
import { approveRequest } from '../schemas/payments';
import { MATCHING, SPREADSHEET_LIMITS } from './limits';
import { branchPageQuery } from './statements';

/** A line of a bank statement that brought money in. */
export const depositSchema = z.object({
  id: z.string(),
  day,
  amount: z.int(),
  text: z.string(),
  /** The part that can still back a payment. */
  remaining: z.int(),
  /** A payment of this branch that it backs. */
  paymentId: z.string().nullable(),
  /** The day on which the bank took it back. */
  returnedOn: day.nullable(),
  /** The same line, uploaded to another account, already backs a payment. */
  creditedElsewhere: z.boolean(),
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
  /** Deposits that hold the claim's reference, and that the bank took back. */
  returned: z.array(depositSchema),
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

/** What in a line points at a customer. `payer`: the same payer has paid for them before. */
export const clueKind = z.enum([
  'invoice',
  'code',
  'id_number',
  'old_number',
  'payer',
  'name',
  'part_of_name',
]);
export type ClueKind = z.output<typeof clueKind>;

/** Why a suggested customer is not sure. */
export const cautionKind = z.enum([
  'same_money',
  'other_customer',
  'several_deposits',
  'other_amount',
  'weak_clue',
]);
export type CautionKind = z.output<typeof cautionKind>;

export const candidateSchema = z.object({
  customerId: z.string(),
  name: z.string(),
  code: z.string(),
  balance: z.int(),
  clues: z.array(z.object({ kind: clueKind, value: z.string() })),
});
export type Candidate = z.output<typeof candidateSchema>;

export const suggestionSchema = z.object({
  /** The first candidate, unless another is as likely. */
  suggestedCustomerId: z.string().nullable(),
  /** The branch's customers that the line points at, the likeliest first. */
  candidates: z.array(candidateSchema),
  /** It can be recorded with the others in one confirmation. */
  sure: z.boolean(),
  caution: cautionKind.nullable(),
  /** It looks like the money of another branch that shares the account. */
  otherBranch: z.boolean(),
});
export type Suggestion = z.output<typeof suggestionSchema>;

export const unclaimedDepositSchema = depositSchema.extend({
  /** Some transfer's reference appears in it, short of an exact match. */
  mentioned: z.boolean(),
  ...suggestionSchema.shape,
});
export type UnclaimedDeposit = z.output<typeof unclaimedDepositSchema>;

export const depositListQuery = branchPageQuery.extend({
  /** `sure`: the open deposits whose customer is sure. */
  state: z.enum(['open', 'sure', 'aside', 'returned']).default('open'),
});
export type DepositListState = z.output<typeof depositListQuery>['state'];

export const unbackedQuery = branchPageQuery.extend({
  /** Only transfers made at least this many days ago. */
  days: z.coerce.number().int().min(0).max(3650).default(MATCHING.daysAfter),
});

export const unbackedTransferSchema = claimSchema.extend({
  /** No later statement will bring it: they reach past its days, or show it taken back. */
  covered: z.boolean(),
});
export type UnbackedTransfer = z.output<typeof unbackedTransferSchema>;

const match = z.object({ paymentId: id, depositId: id });
export type Match = z.output<typeof match>;

const sureDeposit = z.object({ depositId: id, customerId: id });
export type SureDeposit = z.output<typeof sureDeposit>;

export const reconciliationSchema = z.object({
  statementsThrough: day.nullable(),
  /** Every exact match, to be confirmed and sent back for approval. */
  matches: z.array(match),
  matchedTotal: z.int(),
  unmatchedClaims: z.int(),
  unclaimedDeposits: z.int(),
  /** Every unclaimed deposit whose customer is sure, to be confirmed and sent back for recording. */
  sure: z.array(sureDeposit),
  sureTotal: z.int(),
});
export type Reconciliation = z.output<typeof reconciliationSchema>;

export const approveMatchesRequest = z.object({
  branchId: id,
  matches: z.array(match).min(1).max(SPREADSHEET_LIMITS.approvalsPerCall),
});
export type ApproveMatchesRequest = z.input<typeof approveMatchesRequest>;

export const recordSureRequest = z.object({
  branchId: id,
  deposits: z.array(sureDeposit).min(1).max(SPREADSHEET_LIMITS.approvalsPerCall),
});
export type RecordSureRequest = z.input<typeof recordSureRequest>;

/** A match is skipped when someone decided it first, or when it is no longer exact or sure. */
export const approvedMatchesSchema = z.object({ approved: z.int(), skipped: z.int() });
export type ApprovedMatches = z.output<typeof approvedMatchesSchema>;

export const depositClaimsQuery = z.object({
  /** Repeat it for the customers of a split. */
  customerId: z.union([id, z.array(id).max(LIMITS.paymentParts)]).optional(),
});

export const depositClaimsSchema = pageOf(claimSchema).extend({
  /** Such a transfer is in a branch that shares the account, outside the caller's scope. */
  inOtherBranch: z.boolean(),
});
export type DepositClaims = z.output<typeof depositClaimsSchema>;

export const assignDepositRequest = approveRequest.pick({ activateService: true }).extend({
  paymentId: id,
  /** With `pending`, a transfer that a colleague has approved since gets 409. */
  expectedStatus: z.enum(['pending', 'approved']).optional(),
});
export type AssignDepositRequest = z.input<typeof assignDepositRequest>;

export const recordDepositRequest = z.object({
  customerId: id,
  /** What staff saw remaining of the deposit. If a colleague has used part of it since, 409. */
  amount: amount.optional(),
  /** Confirms that the deposit is none of the transfers that resemble it. */
  separate: z.boolean().optional(),
});
export type RecordDepositRequest = z.input<typeof recordDepositRequest>;

export const splitDepositRequest = recordDepositRequest
  .pick({ separate: true })
  .extend({ parts: paymentParts });
export type SplitDepositRequest = z.input<typeof splitDepositRequest>;

export const returnedRequest = z.object({ returned: z.boolean() });

export const setAsideRequest = z.object({ aside: z.boolean() });
