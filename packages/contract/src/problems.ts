import type { z } from 'zod';
import type { problemsEn } from './messages/en';

export type ProblemKey = keyof typeof problemsEn;

/** What is wrong with one field. The app and the server word it from the same catalogue. */
export interface Problem {
  key: ProblemKey;
  params?: Record<string, string | number>;
}

export type FieldProblems<Field extends string = string> = Partial<Record<Field, Problem>>;

const NAMED = 'problem:';

/** The `error` option of a zod check that has its own wording. */
export function named(key: ProblemKey): { error: string } {
  return { error: NAMED + key };
}

function describe(issue: z.core.$ZodIssue): Problem {
  if (issue.message.startsWith(NAMED))
    return { key: issue.message.slice(NAMED.length) as ProblemKey };
  if (issue.code === 'too_big') {
    return {
      key: issue.origin === 'string' ? 'tooLong' : 'tooBig',
      params: { max: Number(issue.maximum) },
    };
  }
  if (issue.code === 'too_small') {
    const min = Number(issue.minimum);
    if (issue.origin === 'number') return { key: 'tooSmall', params: { min } };
    return min === 1 ? { key: 'required' } : { key: 'tooShort', params: { min } };
  }
  const wantsNumber = issue.code === 'invalid_type' && ['number', 'int'].includes(issue.expected);
  return { key: wantsNumber ? 'wholeNumber' : 'invalid' };
}

export type Checked<Value> = { ok: true; value: Value } | { ok: false; fields: FieldProblems };

/** Checks input against a request schema, giving the first problem of each field. */
export function check<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): Checked<z.output<Schema>> {
  const result = schema.safeParse(input, {
    error: issue => ((issue.input ?? null) === null ? named('required').error : undefined),
  });
  if (result.success) return { ok: true, value: result.data };
  const fields: FieldProblems = {};
  for (const issue of result.error.issues)
    fields[String(issue.path[0] ?? 'body')] ??= describe(issue);
  return { ok: false, fields };
}
