import { z } from 'zod';
import { id } from '../schemas/fields';
import { SPREADSHEET_LIMITS } from './limits';

/** What each field is read from: a column's position, from 0. A field left out is not read. */
export type Columns<Field extends string = string> = Partial<Record<Field, number>>;

const position = z
  .int()
  .min(0)
  .max(SPREADSHEET_LIMITS.columns - 1);

const dateOrder = z.enum(['day_first', 'month_first']);
export type DateOrder = z.output<typeof dateOrder>;

/** Whether lines with a value are completed money in, in the account's currency. */
const meanings = z.record(z.string().max(80), z.enum(['in', 'out']));
export type Meanings = z.output<typeof meanings>;

/** The questions that show each distinct value of a column. */
export const VALUE_QUESTIONS = ['direction', 'status', 'currency'] as const;
export type ValueQuestion = (typeof VALUE_QUESTIONS)[number];

/** How to read a file. Whatever is left out is suggested, or asked about in the preview. */
export const spreadsheetLayoutSchema = z.object({
  columns: z.record(z.string().max(30), position).optional(),
  dateOrder: dateOrder.optional(),
  decimalMark: z.enum(['.', ',']).optional(),
  /** Without it, a statement's mark, balance, status and currency are found beside `columns` too. */
  onlyTheseColumns: z.boolean().optional(),
  /** Amounts above zero are money in, even in a file that has none below. */
  signed: z.boolean().optional(),
  /** The answers to a statement's questions, by each value's `key`. */
  direction: meanings.optional(),
  status: meanings.optional(),
  currency: meanings.optional(),
});
export type SpreadsheetLayout = z.output<typeof spreadsheetLayoutSchema>;

/** The parts of an upload. `layout` is a `SpreadsheetLayout` as JSON. */
export const spreadsheetUploadParts = z.object({
  branchId: id,
  layout: z.string().optional(),
  file: z.file(),
});

/** `row` counts from 1, as a spreadsheet shows it. `column` is the column's heading. */
const placeFields = { row: z.int(), column: z.string(), value: z.string() };

export const cellProblemSchema = z.object({ ...placeFields, message: z.string() });

/** A cell that reads two ways, in a file that does not show which is meant. */
export const spreadsheetQuestionSchema = z.object({
  ...placeFields,
  about: z.enum(['dateOrder', 'decimalMark', ...VALUE_QUESTIONS]),
  choices: z.array(z.object({ answer: z.string(), reading: z.string() })),
  /** With `values`, it is null until each of them has its answer. */
  answer: z.string().nullable(),
  values: z
    .array(
      z.object({
        key: z.string(),
        value: z.string(),
        rows: z.int(),
        example: z.string(),
        answer: z.enum(['in', 'out']).nullable(),
      }),
    )
    .optional(),
});
export type SpreadsheetQuestion = z.output<typeof spreadsheetQuestionSchema>;

export const spreadsheetPreviewSchema = z.object({
  headings: z.array(z.object({ heading: z.string(), example: z.string() })),
  columns: z.record(z.string(), z.int()),
  /** Says which columns must still be chosen. No row is read until they are. */
  missingColumns: z.string().nullable(),
  questions: z.array(spreadsheetQuestionSchema),
  /** The first problems. */
  problems: z.array(cellProblemSchema),
  problemRows: z.int(),
  /** The first of the rows below the headings that hold totals or notes. */
  ignoredRows: z.array(z.int()),
});
export type SpreadsheetPreview = z.output<typeof spreadsheetPreviewSchema>;
