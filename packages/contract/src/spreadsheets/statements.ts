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
] as const;
export type StatementField = (typeof STATEMENT_FIELDS)[number];

export const statementUploadParts = spreadsheetUploadParts.extend({
  /** Without it, a file with any problem is refused whole. */
  skipProblems: z.literal('true').optional(),
});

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
  sample: z.array(z.object({ row: z.int(), day, amount: z.int(), text: z.string() })),
});
export type StatementPreview = z.output<typeof statementPreviewSchema>;

export const statementSchema = z.object({
  id: z.string(),
  branchId: z.string(),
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
