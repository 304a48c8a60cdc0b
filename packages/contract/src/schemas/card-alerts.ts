import { z } from 'zod';
import { currencyFields, id, instant, pageQuery } from './fields';

/**
 * `amount_mismatch`: the processor took another amount or currency than was asked.
 * `unknown_reference`: the processor reports a checkout that this portal has no record of.
 * `unconfirmed`: the processor has given no final answer long after the checkout was cancelled.
 * `late_capture`: money arrived after the payment failed, and was recorded as a new payment.
 * `capture_reused`: the checkout was paid, but under the id of another checkout's capture.
 * `chargeback`: the card's bank took the money back.
 * `outside_refund`: the processor has refunded more than the portal has on record.
 * `refund_unknown`: a refund was sent, and whether it was made is not known.
 */
export const cardAlertKind = z.enum([
  'amount_mismatch',
  'unknown_reference',
  'unconfirmed',
  'late_capture',
  'capture_reused',
  'chargeback',
  'outside_refund',
  'refund_unknown',
]);
export type CardAlertKind = z.output<typeof cardAlertKind>;

/** The one step that puts an alert's money right, where there is one. */
export const cardRemedySchema = z.object({
  action: z.enum(['refund', 'record_refund', 'reverse', 'settle_refund']),
  /** The payment or, for `settle_refund`, the refund. */
  id: z.string(),
  amount: z.int(),
  refundedBefore: z.int(),
});
export type CardRemedy = z.output<typeof cardRemedySchema>;

export const cardAlertSchema = z.object({
  id: z.string(),
  kind: cardAlertKind,
  paymentId: z.string().nullable(),
  customerName: z.string().nullable(),
  processorRef: z.string().nullable(),
  expected: z.object({ amount: z.int(), ...currencyFields }).nullable(),
  reported: z.object({ amount: z.int(), ...currencyFields }).nullable(),
  remedy: cardRemedySchema.nullable(),
  createdAt: instant,
  resolvedAt: instant.nullable(),
  resolution: z.string().nullable(),
});
export type CardAlert = z.output<typeof cardAlertSchema>;

export const cardAlertListQuery = pageQuery.extend({ branchId: id.optional() });
