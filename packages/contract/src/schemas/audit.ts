import { z } from 'zod';
import { currencyFields, id, instant, type PageQuery, pageQuery } from './fields';

const snapshot = z.record(z.string(), z.unknown()).nullable();

export const auditEntrySchema = z.object({
  id: z.string(),
  /** Null for a command run on the server. */
  actorId: z.string().nullable(),
  actorName: z.string().nullable(),
  /** `{record}.{verb}`, such as `payment.approve`. */
  action: z.string(),
  entityId: z.string(),
  /** The record's present name or number; for a payment, its customer's name. */
  entityName: z.string().nullable(),
  customerId: z.string().nullable(),
  customerName: z.string().nullable(),
  /** Set when the entry is one of `count` that a bulk action made. */
  bulk: z.object({ id: z.string(), count: z.int() }).nullable(),
  /** The currency of any amounts in `before` and `after`. */
  unit: z.object(currencyFields).nullable(),
  before: snapshot,
  after: snapshot,
  reason: z.string().nullable(),
  at: instant,
});
export type AuditEntry = z.output<typeof auditEntrySchema>;

const moment = z.iso.datetime({ offset: true }).optional();

/** A bulk action is listed as its first entry, unless `each` or one record is asked for. */
export const auditListQuery = pageQuery.extend({
  entityId: id.optional(),
  actorId: id.optional(),
  customerId: id.optional(),
  bulkId: id.optional(),
  from: moment,
  /** Not included. */
  until: moment,
  each: z.enum(['true', 'false']).optional(),
});
export type AuditFilter = Omit<z.input<typeof auditListQuery>, keyof PageQuery>;
