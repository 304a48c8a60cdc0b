import { isDeepStrictEqual } from 'node:util';
import type { FieldProblems } from '@portal/contract';
import { Refusal } from '../refusal';

/** Null and empty text are the same, and so are two orders of one list. */
function same(one: unknown, other: unknown): boolean {
  const plain = (value: unknown): unknown =>
    Array.isArray(value) ? value.toSorted() : (value ?? '');
  return isDeepStrictEqual(plain(one), plain(other));
}

/**
 * Refuses an edit that was made on an outdated record, and names the fields that have changed.
 * A field that already has the edit's value is no conflict, so an edit can be sent twice.
 */
export function refuseIfOutdated(
  record: object,
  edit: { expected?: Record<string, unknown> },
): void {
  const wanted = new Map(Object.entries(edit));
  const fields: FieldProblems = {};
  for (const [field, value] of Object.entries(record)) {
    if (!edit.expected || !Object.hasOwn(edit.expected, field)) continue;
    if (same(value, edit.expected[field]) || (wanted.has(field) && same(value, wanted.get(field))))
      continue;
    fields[field] = { key: 'changedMeanwhile' };
  }
  if (Object.keys(fields).length > 0)
    throw new Refusal('conflict', 'outdated', words => words.core.outdated, { fields });
}
