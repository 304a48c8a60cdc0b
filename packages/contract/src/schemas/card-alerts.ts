import { z } from 'zod';
import { currencyFields, id, instant, pageQuery } from './fields';

/**
 * `amount_mismatch`: the processor took another amount or currency than was asked.
 * `unknown_reference`: the processor reports a checkout that this portal has no record of.
 * `unconfirmed`: the processor has given no final answer long after the checkout was cancelled.
 * `late_capture`: money arrived after the payment failed, and was recorded as a new payment.
 */
export const cardAlertKind = z.enum([
  'amount_mismatch',
  'unknown_reference',
  'unconfirmed',
  'late_capture',
]);
export type CardAlertKind = z.output<typeof cardAlertKind>;

export const cardAlertSchema = z.object({
  id: z.string(),
  kind: cardAlertKind,
  paymentId: z.string().nullable(),
  customerName: z.string().nullable(),
  processorRef: z.string().nullable(),
  expected: z.object({ amount: z.int(), ...currencyFields }).nullable(),
  reported: z.object({ amount: z.int(), ...currencyFields }).nullable(),
  createdAt: instant,
  resolvedAt: instant.nullable(),
  resolution: z.string().nullable(),
});
export type CardAlert = z.output<typeof cardAlertSchema>;

export const cardAlertListQuery = pageQuery.extend({ branchId: id.optional() });
