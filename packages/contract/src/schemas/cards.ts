import { z } from 'zod';
import { LIMITS } from '../limits';
import { named } from '../problems';
import { amount, currencyFields, day, id, instant, line, name, phone, reason } from './fields';

export const payerDetail = z.enum(['name', 'email', 'phone', 'idNumber']);
export type PayerDetail = z.output<typeof payerDetail>;

/** Each is passed on only to a card processor that needs it. */
export const payerSchema = z
  .object({
    name,
    email: line(254).pipe(z.email(named('emailFormat'))),
    phone: phone.unwrap().unwrap().min(1),
    idNumber: line(40).min(1),
  })
  .partial();
export type Payer = z.output<typeof payerSchema>;

export const cardPaymentRequest = payerSchema
  .extend({
    invoiceIds: z.array(id).max(LIMITS.invoicesPerPayment).default([]),
    monthsAhead: z.int().min(0).max(LIMITS.monthsAhead).default(0),
  })
  .refine(({ invoiceIds, monthsAhead }) => invoiceIds.length + monthsAhead > 0, {
    ...named('invoiceRequired'),
    path: ['invoiceIds'],
  });
export type CardPaymentRequest = z.input<typeof cardPaymentRequest>;

/** `GET /card-payer`: what the card processor needs to be told, with what is already known. */
export const cardPayerSchema = z.object({
  details: z.array(z.object({ detail: payerDetail, value: z.string().nullable() })),
});
export type CardPayer = z.output<typeof cardPayerSchema>;

/**
 * `unknown`: the processor gave no answer. `pending`: it will refund later.
 * `recorded`: staff made it at the processor. `not_made`: no money moved, and the credit is back.
 */
export const cardRefundStatus = z.enum(['unknown', 'pending', 'refunded', 'recorded', 'not_made']);
export type CardRefundStatus = z.output<typeof cardRefundStatus>;

export const cardRefundSchema = z.object({
  id: z.string(),
  status: cardRefundStatus,
  amount: z.int(),
  ...currencyFields,
  createdAt: instant,
  createdOn: day,
  /** For staff. */
  reason: z.string().optional(),
  /** For staff: why it was not made. */
  cancelReason: z.string().nullable().optional(),
});
export type CardRefund = z.output<typeof cardRefundSchema>;

export const refundRoomSchema = z.object({
  /** The refunds that were made or may have been. */
  refunded: z.int(),
  /** The customer's unspent credit, which every refund comes out of. */
  credit: z.int(),
  /** The most that the portal can send. Null when it cannot ask the processor for refunds. */
  sendable: z.int().nullable(),
  /** The most that can be recorded as refunded at the processor. */
  recordable: z.int(),
});
export type RefundRoom = z.output<typeof refundRoomSchema>;

export const standInEvent = z.enum(['late_charge', 'reused_capture', 'chargeback', 'refund']);
export type StandInEvent = z.output<typeof standInEvent>;
export const standInEventRequest = z.object({ event: standInEvent });

/** `GET /payments/{id}/card`: what only a card payment has. */
export const cardDetailSchema = z.object({
  monthsAhead: z.int(),
  /** Its checkout was cancelled because the invoices were paid or voided in another way. */
  outdated: z.boolean(),
  refunds: z.array(cardRefundSchema),
  /** For staff, on an approved payment that stands. */
  room: refundRoomSchema.optional(),
  /** For owners: what the sandbox's stand-in can be made to do to this payment. */
  standInEvents: z.array(standInEvent).optional(),
});
export type CardDetail = z.output<typeof cardDetailSchema>;

export const cardRefundRequest = z.object({
  amount,
  reason,
  /** `room.refunded` as the caller saw it. If a colleague has refunded since, this gets 409. */
  refundedBefore: z.int().min(0).optional(),
});
export type CardRefundRequest = z.input<typeof cardRefundRequest>;

export const refundOutcomeRequest = z.object({ made: z.boolean(), reason });
export type RefundOutcomeRequest = z.input<typeof refundOutcomeRequest>;

/**
 * `no_adapter`: CARD_PROCESSOR is not set. `no_answer`: the processor failed a test call.
 * `currency`: it does not take this one. `address`: it cannot reach the portal's public address.
 */
export const cardProblem = z.enum(['no_adapter', 'no_answer', 'currency', 'address']);
export type CardProblem = z.output<typeof cardProblem>;

export const cardReadinessQuery = z.object({ currency: line(3).toUpperCase().optional() });

/** `GET /card-processor`. */
export const cardReadinessSchema = z.object({
  name: z.string().nullable(),
  standIn: z.boolean(),
  /** False when the adapter has no harmless call with which to try its keys. */
  tested: z.boolean(),
  refunds: z.boolean(),
  problems: z.array(z.object({ kind: cardProblem, detail: z.string().nullable() })),
});
export type CardReadiness = z.output<typeof cardReadinessSchema>;
