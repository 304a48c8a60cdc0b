import { z } from 'zod';
import { type Instant, toInstant } from '../days';
import { named } from '../problems';
import { expected, id, instant, note, optionalLine, pageQuery } from './fields';

/** What a customer is told of an outage. */
export const outageNewsSchema = z.object({
  id: z.string(),
  /** Null for the whole branch. */
  sector: z.string().nullable(),
  message: z.string(),
  /** In the future for planned work. */
  startsAt: instant,
  expectedEnd: instant.nullable(),
  updatedAt: instant,
});
export type OutageNews = z.output<typeof outageNewsSchema>;

export const outageSchema = outageNewsSchema.extend({
  branchId: z.string(),
  /** `planned` until it starts. It ends only when staff resolve it. */
  state: z.enum(['planned', 'ongoing', 'resolved']),
  resolvedAt: instant.nullable(),
  createdAt: instant,
});
export type Outage = z.output<typeof outageSchema>;

const instantInput = z.iso
  .datetime({ offset: true, ...named('timeInvalid') })
  .refine(text => text >= '2000' && text < '2101', { ...named('timeInvalid'), abort: true })
  .overwrite(text =>
    Date.parse(text) ? toInstant(Date.parse(text)) : text,
  ) as unknown as z.ZodType<Instant, string>;

const editable = {
  message: note.min(1),
  /** Without it, the outage starts now. */
  startsAt: instantInput.optional(),
  expectedEnd: instantInput.nullish(),
};

export const outageCreateRequest = z.object({ branchId: id, sector: optionalLine, ...editable });
export type OutageCreateRequest = z.input<typeof outageCreateRequest>;

export const outageEditRequest = z.object({ ...editable, expected }).partial();
export type OutageEditRequest = z.input<typeof outageEditRequest>;

export const outageListQuery = pageQuery.extend({
  branchId: id.optional(),
  /** `open` is planned or ongoing. */
  state: z.enum(['open', 'resolved']).optional(),
});

/** `GET /outage-areas`: how many customers who are not cut off an outage would reach. */
export const outageAreasSchema = z.object({
  customers: z.int(),
  sectors: z.array(z.object({ name: z.string(), customers: z.int() })),
});
export type OutageAreas = z.output<typeof outageAreasSchema>;

export const outageAreasQuery = z.object({ branchId: id });
