import { z } from 'zod';
import { currencyFields, day, instant, reason } from './fields';

export const receiptSchema = z.object({
  id: z.string(),
  paymentId: z.string(),
  number: z.string(),
  verificationCode: z.string(),
  issuedAt: instant,
  voided: z.boolean(),
  voidReason: z.string().nullable(),
});
export type Receipt = z.output<typeof receiptSchema>;

export const receiptVoidRequest = z.object({ reason, reversePayment: z.boolean() });
export type ReceiptVoidRequest = z.input<typeof receiptVoidRequest>;

export const verificationSchema = z.object({
  status: z.enum(['valid', 'voided']),
  amount: z.int(),
  ...currencyFields,
  /** The day on which the receipt was issued. */
  date: day,
  /** The day on which the money was paid, when that is another. */
  paidOn: day.nullable(),
  /** The number of the voided receipt that this one replaces. */
  replaces: z.string().nullable(),
  maskedName: z.string(),
  branch: z.string(),
  sandbox: z.boolean(),
});
export type Verification = z.output<typeof verificationSchema>;
