import { z } from 'zod';
import { type Day, type Instant, isDay } from '../days';
import { LIMITS } from '../limits';
import { named } from '../problems';
import { hasHiddenCharacters } from '../text';

/** One line of a user's text, trimmed. It may be empty. */
export function line(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .max(max, { abort: true })
    .refine(text => !hasHiddenCharacters(text), named('hiddenCharacters'));
}

export const id = z.guid().toLowerCase();
export const name = line(LIMITS.name).min(1);
export const optionalLine = line(LIMITS.name).nullish();

/** Free text, put on one line. It may be empty. */
export const note = z
  .string({
    error: issue => (issue.code === 'invalid_type' ? named('reasonRequired').error : undefined),
  })
  .overwrite(text => text.replace(/\s+/g, ' ').trim())
  .max(LIMITS.reason)
  .refine(text => !hasHiddenCharacters(text), named('hiddenCharacters'));

export const reason = note.min(1, named('reasonRequired'));

export const phone = line(30)
  .regex(/^(\+?[\d ().\-/]*\d[\d ().\-/]*)?$/, named('phoneFormat'))
  .nullish();

/** Minor units, above zero. */
export const amount = z
  .int()
  .min(1, named('amountPositive'))
  .max(LIMITS.amount, named('amountTooLarge'));

export const dayInput = z
  .string()
  .refine(text => isDay(text) && text >= '2000' && text < '2101', named('dayInvalid'))
  .meta({ format: 'date' }) as unknown as z.ZodType<Day, string>;

/** Days and instants in replies, which the server wrote itself. */
export const day = z.string().meta({ description: 'YYYY-MM-DD' }) as unknown as z.ZodType<Day, Day>;
export const instant = z.string().meta({ description: 'ISO 8601, UTC' }) as unknown as z.ZodType<
  Instant,
  Instant
>;

export const currencyFields = { currency: z.string(), currencyDigits: z.int() };

export const idParams = z.object({ id });

export const pageQuery = z.object({
  cursor: line(1000).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(50),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** The reply of a call that has nothing to return. */
export const doneSchema = z.object({ ok: z.boolean() });

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  lockedUntil: instant.optional(),
  /** With 423 and 429: the wait by the server's clock, since a device's may be wrong. */
  retryAfterSeconds: z.int().optional(),
});
export type RefusalBody = z.output<typeof refusalSchema>;

/** In an edit: fields as the editor last saw them. If one has changed since, the edit gets 409. */
export const expected = z.record(z.string().max(40), z.unknown()).optional();
