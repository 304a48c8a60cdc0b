import { z } from 'zod';
import { LIMITS } from '../limits';
import { named } from '../problems';
import { serviceStatus } from './customers';
import { amount, currencyFields, day, id, instant, note, pageQuery } from './fields';
import { invoiceSummarySchema } from './invoices';
import {
  cardFailure,
  paymentEventKind,
  paymentLabel,
  paymentMethod,
  paymentStatus,
} from './payment-states';
import { paymentFlagSchema } from './proofs';
import { receiptSchema } from './receipts';

export const paymentSummarySchema = z.object({
  id: z.string(),
  method: paymentMethod,
  status: paymentStatus,
  label: paymentLabel,
  /** What counts: the received amount, where a reviewer approved another than was claimed. */
  amount: z.int(),
  ...currencyFields,
  createdAt: instant,
  /** The branch's day. */
  createdOn: day,
  rejectionReason: z.string().nullable(),
  failureReason: cardFailure.nullable(),
  /** Where a processing card payment continues. */
  checkoutUrl: z.string().nullable(),
  reversedAt: instant.nullable(),
});
export type PaymentSummary = z.output<typeof paymentSummarySchema>;

export const paymentSchema = paymentSummarySchema.extend({
  customerId: z.string(),
  branchId: z.string(),
  /** What the customer recorded. */
  claimedAmount: z.int(),
  transferDate: day.nullable(),
  bankReference: z.string().nullable(),
  receiptPhotoKey: z.string().nullable(),
  processorRef: z.string().nullable(),
  reviewedBy: z.string().nullable(),
  reviewedAt: instant.nullable(),
  /** The valid receipt, if there is one. */
  receiptId: z.string().nullable(),
  /** In a customer's own list: the charges on the valid receipt. */
  paidFor: z
    .array(
      invoiceSummarySchema
        .pick({ number: true, kind: true, description: true, periodStart: true, periodEnd: true })
        .extend({ appliedAmount: z.int() }),
    )
    .optional(),
  /** For staff. */
  customerName: z.string().optional(),
  /** For staff: in lists, on pending transfers only. */
  possibleDuplicate: z.boolean().optional(),
});
export type Payment = z.output<typeof paymentSchema>;

export const reviewSchema = z.object({
  customerCode: z.string(),
  serviceStatus,
  balance: z.int(),
  balanceAfterApproval: z.int(),
  /** The amount against what remains on the invoices that the customer chose. */
  invoiceMatch: z.enum(['exact', 'under', 'over', 'none']),
  selectedRemaining: z.int(),
  /** What setting a cut-off customer's service to active would bill today. */
  reconnectionCharge: z.int(),
  reviewerName: z.string().nullable(),
  flags: z.array(paymentFlagSchema),
});
export type Review = z.output<typeof reviewSchema>;

/** Another `part` of the same split payment, or the other end of a move. */
export const relatedPaymentSchema = z.object({
  relation: z.enum(['part', 'moved_from', 'moved_to']),
  id: z.string(),
  customerId: z.string(),
  customerName: z.string(),
  amount: z.int(),
  label: paymentLabel,
  /** The valid receipt, if there is one. */
  receiptId: z.string().nullable(),
});
export type RelatedPayment = z.output<typeof relatedPaymentSchema>;

export const paymentDetailSchema = paymentSchema.extend({
  /** The day on which the money was paid. Null for a card payment. */
  paidOn: day.nullable(),
  /** The member of staff who entered it. Null for a customer's own. */
  recordedBy: z.string().nullable(),
  /** Shared by the parts of one payment for several customers. */
  splitId: z.string().nullable(),
  /** Of a rejected transfer: the one that was sent in its place. */
  correctionId: z.string().nullable(),
  adjustmentReason: z.string().nullable(),
  reversalReason: z.string().nullable(),
  /** The part that is held as credit. */
  unappliedAmount: z.int(),
  invoices: z.array(invoiceSummarySchema.extend({ selected: z.boolean(), appliedAmount: z.int() })),
  /** `utcOffsetMinutes` is the branch's at that moment. */
  events: z.array(
    z.object({
      kind: paymentEventKind,
      at: instant,
      utcOffsetMinutes: z.int(),
      note: z.string().nullable(),
    }),
  ),
  /** The newest receipt. It is voided only when the payment was reversed. */
  receipt: receiptSchema.nullable(),
  /** For staff. */
  review: reviewSchema.optional(),
  /** For staff. */
  related: z.array(relatedPaymentSchema).optional(),
});
export type PaymentDetail = z.output<typeof paymentDetailSchema>;

export const idempotencyKey = z.string().regex(/^[ -~]{1,200}$/);

export const paymentListQuery = pageQuery.extend({
  status: paymentStatus.optional(),
  label: paymentLabel.optional(),
  customerId: id.optional(),
  branchId: id.optional(),
  /** For staff: the payments approved or reversed on their branch's today. */
  collected: z.literal('today').optional(),
  /** The payment that was created with this Idempotency-Key, if it arrived. */
  idempotencyKey: idempotencyKey.optional(),
});

export const invoiceIds = z.array(id).max(LIMITS.invoicesPerPayment);

/** The text parts of the multipart upload. `checkTransfer` holds the rules. */
export const transferRequest = z.object({
  amount: z
    .string()
    .trim()
    .regex(/^-?\d{1,15}$/, named('wholeNumber'))
    .transform(Number),
  transferDate: z.string().trim().default(''),
  bankReference: z.string().trim().normalize().default(''),
  /** Issues this many coming months, and pays them too. */
  monthsAhead: z
    .string()
    .trim()
    .regex(/^\d{1,15}$/, named('wholeNumber'))
    .transform(Number)
    .pipe(z.number().max(LIMITS.monthsAhead))
    .optional(),
  /** The rejected transfer that this one replaces. */
  corrects: id.optional(),
  invoiceIds,
});

export const approveRequest = z.object({
  receivedAmount: amount.nullish(),
  /** Required when `receivedAmount` differs from the claim. */
  reason: note.nullish(),
  /** Also set a suspended or cut-off service to active. */
  activateService: z.boolean().optional(),
});
export type ApproveRequest = z.input<typeof approveRequest>;
