import { z } from 'zod';
import { day, id, instant } from './fields';
import { paymentLabel, paymentStatus } from './payment-states';

/**
 * `duplicate`: the same customer, reference and amount within 30 days.
 * `same_photo`: a payment of any age has this picture, a copy, or another picture of the same transfer.
 * `same_photo_elsewhere`: so does a payment outside the reviewer's scope, of which nothing is told.
 * `same_reference`: another customer in the reviewer's scope gave this reference.
 */
export const paymentFlagSchema = z.object({
  kind: z.enum(['duplicate', 'same_photo', 'same_photo_elsewhere', 'same_reference']),
  paymentId: z.string().nullable(),
  customerName: z.string().nullable(),
  status: paymentStatus.nullable(),
  label: paymentLabel.nullable(),
  createdAt: instant.nullable(),
  createdOn: day.nullable(),
});
export type PaymentFlag = z.output<typeof paymentFlagSchema>;

/** Stands for an uploaded photo, in place of the `photo` part, for the account that uploaded it. */
export const heldProofSchema = z.object({ proofId: z.string() });
export type HeldProof = z.output<typeof heldProofSchema>;

/** The text parts of the multipart upload. Staff name the customer or the branch. */
export const readProofRequest = z.object({
  proofId: id.optional(),
  customerId: id.optional(),
  branchId: id.optional(),
});

/** What a picture says. Each field is null when the reader is unsure. */
export const proofReadingSchema = z.object({
  amount: z.int().nullable(),
  transferDate: day.nullable(),
  bankReference: z.string().nullable(),
});
export type ProofReading = z.output<typeof proofReadingSchema>;
export type ProofField = keyof ProofReading;

const verdict = z.enum(['agrees', 'differs', 'unread']);
export type ProofVerdict = z.output<typeof verdict>;

/** A payment's picture against its claim. It is never evidence that money arrived. */
export const proofCheckSchema = z.object({
  read: proofReadingSchema,
  verdicts: z.object({
    amount: verdict,
    transferDate: verdict,
    bankReference: verdict,
    /** Whether the picture names the branch's account. */
    account: verdict,
  }),
  /** The payment's flags, with any that the reading brought to light. */
  flags: z.array(paymentFlagSchema),
});
export type ProofCheck = z.output<typeof proofCheckSchema>;
