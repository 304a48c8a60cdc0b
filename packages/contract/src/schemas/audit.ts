import { z } from 'zod';
import { currencyFields, id, instant, pageQuery } from './fields';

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
  /** The currency of any amounts in `before` and `after`. */
  unit: z.object(currencyFields).nullable(),
  before: snapshot,
  after: snapshot,
  reason: z.string().nullable(),
  at: instant,
});
export type AuditEntry = z.output<typeof auditEntrySchema>;

export const auditListQuery = pageQuery.extend({ entityId: id.optional() });
