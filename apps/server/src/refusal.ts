import type { FieldProblems, Problem, ProblemKey, RefusalBody } from '@portal/contract';
import { CATALOGUES, type Message } from './i18n/catalogue';

export type RefusalKind =
  | 'unauthenticated'
  | 'forbidden'
  | 'missing'
  | 'conflict'
  | 'too_large'
  | 'invalid'
  | 'locked'
  | 'throttled'
  | 'unavailable';

interface Details extends Pick<RefusalBody, 'lockedUntil' | 'retryAfterSeconds'> {
  fields?: FieldProblems;
}

/** A named, expected failure. Throwing one inside a transaction rolls it back. */
export class Refusal extends Error {
  constructor(
    readonly kind: RefusalKind,
    readonly code: string,
    /** Null when the first field's problem says it all. */
    readonly text: Message | null,
    readonly details: Details = {},
  ) {
    super(text?.(CATALOGUES.en) ?? JSON.stringify(details.fields));
  }
}

export function invalidFields(fields: FieldProblems): Refusal {
  return new Refusal('invalid', 'invalid', null, { fields });
}

export function invalid(field: string, key: ProblemKey, params?: Problem['params']): Refusal {
  return invalidFields({ [field]: { key, params } });
}

/** Also the answer for a record outside the caller's scope. */
export function notFound(): Refusal {
  return new Refusal('missing', 'not_found', words => words.operations.notFound);
}

export function found<Row>(row: Row | null | undefined): Row {
  if (row === null || row === undefined) throw notFound();
  return row;
}

export function alreadyDecided(text: Message): Refusal {
  return new Refusal('conflict', 'already_decided', text);
}

export function tooMany(retryAfterSeconds: number): Refusal {
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const text: Message = words => words.operations.tooMany(minutes);
  return new Refusal('throttled', 'too_many', text, { retryAfterSeconds });
}

export function unreadable(): Refusal {
  return new Refusal('invalid', 'unreadable', words => words.operations.unreadable);
}

/** An earlier try of this call took effect, and its reply cannot be given again. */
export function alreadyDone(): Refusal {
  return new Refusal('conflict', 'already_done', words => words.operations.alreadyDone);
}
