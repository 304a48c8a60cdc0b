import { z } from 'zod';
import { LIMITS } from '../limits';
import { named } from '../problems';
import { amount, day, dayInput, id, line, reason } from './fields';
import { billingChangeSchema, invoiceSummarySchema } from './invoices';
import { paymentMethod } from './payment-states';
import { approveRequest, invoiceIds, paymentSummarySchema } from './payments';

/** The ways in which staff take money. */
export const counterMethod = paymentMethod.exclude(['card']);
export type CounterMethod = z.output<typeof counterMethod>;

/** What each customer gets of one payment. `partsProblem` holds the rules. */
export const paymentParts = z
  .array(z.object({ customerId: id, amount, activateService: z.boolean().optional() }))
  .min(2, named('partsTooFew'))
  .max(LIMITS.paymentParts);
export type PaymentPart = z.output<typeof paymentParts>[number];

const wholeText = z
  .string()
  .trim()
  .regex(/^-?\d{1,15}$/, named('wholeNumber'))
  .transform(Number);

const jsonText = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: named('invalid').error });
    return z.NEVER;
  }
});

/** The text parts of the multipart upload. An empty part counts as left out. */
export const recordPaymentRequest = z.object({
  customerId: id,
  method: counterMethod,
  /** All that was handed over, less any change. */
  amount: wholeText.pipe(amount),
  /** The branch's today, if left out. */
  paidOn: dayInput.optional(),
  bankReference: line(LIMITS.bankReference).optional(),
  invoiceIds: invoiceIds.optional(),
  monthsAhead: wholeText.pipe(z.number().min(0).max(LIMITS.monthsAhead)).optional(),
  activateService: z.stringbool().optional(),
  /** As JSON, for a payment for several customers. `customerId` is one of them. */
  parts: jsonText.pipe(paymentParts).optional(),
  /** The `version` that the cashier saw. If the account has changed since, the call gets 409. */
  expectedVersion: line(40).optional(),
  /** Answer 409 to what the review queue would flag. Otherwise it is recorded, and flagged. */
  refuseDuplicate: z.stringbool().optional(),
});
export type RecordPaymentRequest = z.output<typeof recordPaymentRequest>;

/** What a cashier needs to know before taking a customer's money. */
export const counterSchema = z.object({
  version: z.string(),
  today: day,
  balance: z.int(),
  openInvoices: z.array(invoiceSummarySchema),
  /** What setting the service to active would bill. */
  reconnection: billingChangeSchema,
  monthsAhead: billingChangeSchema,
  /** Transfers under review and card payments in progress. */
  unsettled: z.array(paymentSummarySchema),
  approvedToday: z.array(paymentSummarySchema),
});
export type Counter = z.output<typeof counterSchema>;

/** The parts add up to the received amount, and one of them is the sender's. */
export const splitRequest = approveRequest.extend({ parts: paymentParts });
export type SplitRequest = z.input<typeof splitRequest>;

export const moveRequest = z.object({ customerId: id, reason });
export type MoveRequest = z.input<typeof moveRequest>;

export const ownerSchema = z.object({ displayName: z.string() });
export type Owner = z.output<typeof ownerSchema>;

/** `a5` reads on a phone, and `roll` is for an 80 mm receipt printer. */
const receiptPaper = z.enum(['a5', 'a4', 'roll']);

export const receiptPdfQuery = z.object({ paper: receiptPaper.default('a5') });
