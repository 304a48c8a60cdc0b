import { z } from 'zod';
import { day, id, instant, pageQuery } from '../schemas/fields';
import { spreadsheetPreviewSchema, spreadsheetUploadParts } from './layout';

export const STATEMENT_FIELDS = [
  'date',
  'description',
  'reference',
  'details',
  'amount',
  'direction',
  'credit',
  'debit',
  'balance',
  'status',
  'currency',
  'time',
  'bankId',
] as const;
export type StatementField = (typeof STATEMENT_FIELDS)[number];

export const statementPreviewParts = spreadsheetUploadParts.extend({
  /** Needed only in a branch with several bank accounts. */
  accountId: id.optional(),
});

export const statementUploadParts = statementPreviewParts.extend({
  /** Without it, a file with any problem is refused whole. */
  skipProblems: z.literal('true').optional(),
});

const lineSchema = z.object({ row: z.int(), day, amount: z.int(), text: z.string() });

/** Money in that is no deposit. `value` is the status or the currency as the file writes it. */
export const leftOutLineSchema = lineSchema.extend({
  reason: z.enum(['status', 'currency', 'returned']),
  value: z.string(),
});
export type LeftOutLine = z.output<typeof leftOutLineSchema>;

export const statementPreviewSchema = spreadsheetPreviewSchema.extend({
  /** The columns are those confirmed for an earlier statement with the same headings. */
  remembered: z.boolean(),
  deposits: z.int(),
  total: z.int(),
  /** Lines that bring no money in. */
  otherLines: z.int(),
  /** Deposits that an earlier statement already added. */
  known: z.int(),
  /** New deposits with the day and amount of a stored one that this file lacks. */
  lookalikes: z.int(),
  firstDay: day.nullable(),
  lastDay: day.nullable(),
  sample: z.array(lineSchema),
  /** The first of the lines that are left out. */
  leftOut: z.array(leftOutLineSchema),
  leftOutLines: z.int(),
  /**
   * `balance`: the running balance bears the reading out. `marks`: signs, marks or columns give each
   * line's direction. `none`: nothing does, and the file is read as a list of deposits.
   */
  proof: z.enum(['balance', 'marks', 'none']),
});
export type StatementPreview = z.output<typeof statementPreviewSchema>;

export const statementSchema = z.object({
  id: z.string(),
  branchId: z.string(),
  accountId: z.string(),
  firstDay: day,
  lastDay: day,
  deposits: z.int(),
  /** How many of its deposits were new. */
  added: z.int(),
  uploadedAt: instant,
  withdrawnAt: instant.nullable(),
});
export type Statement = z.output<typeof statementSchema>;

export const oneBranchQuery = z.object({ branchId: id });
export const branchPageQuery = pageQuery.extend(oneBranchQuery.shape);
