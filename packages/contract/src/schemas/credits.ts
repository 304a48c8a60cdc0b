import { z } from 'zod';
import {
  amount,
  currencyFields,
  day,
  id,
  instant,
  optionalLine,
  pageQuery,
  reason,
} from './fields';
import { paymentMethod } from './payment-states';

/** `opening` comes from an import, `given` from staff, `unused_days` from a cut-off or a plan change. */
export const creditSource = z.enum(['payment', 'opening', 'given', 'unused_days']);
export type CreditSource = z.output<typeof creditSource>;

const entry = z.object({
  id: z.string(),
  customerId: z.string(),
  branchId: z.string(),
  amount: z.int(),
  ...currencyFields,
  reason: z.string().nullable(),
  createdAt: instant,
  createdOn: day,
  cancelledAt: instant.nullable(),
  cancelledOn: day.nullable(),
  cancelReason: z.string().nullable(),
});

export const creditSchema = entry.extend({
  source: creditSource,
  unspent: z.int(),
  /** For unused days: the invoice that billed them, and the days. */
  invoiceId: z.string().nullable(),
  periodStart: day.nullable(),
  periodEnd: day.nullable(),
  batchId: z.string().nullable(),
});
export type Credit = z.output<typeof creditSchema>;

export const refundSchema = entry.extend({
  method: paymentMethod,
  paymentId: z.string().nullable(),
});
export type Refund = z.output<typeof refundSchema>;

/** A refund, or a credit that is not a payment: what else moves a balance besides invoices and payments. */
export const adjustmentSchema = entry.extend({
  kind: z.enum(['opening', 'given', 'unused_days', 'refund']),
  method: paymentMethod.nullable(),
  periodStart: day.nullable(),
  periodEnd: day.nullable(),
  batchId: z.string().nullable(),
});
export type Adjustment = z.output<typeof adjustmentSchema>;

export const adjustmentListQuery = pageQuery.extend({ customerId: id.optional() });

export const creditRequest = z.object({ customerId: id, amount, reason });
export type CreditRequest = z.input<typeof creditRequest>;

/** A card payment is refunded through its own call. */
export const refundRequest = creditRequest.extend({
  method: paymentMethod.exclude(['card']).default('cash'),
});
export type RefundRequest = z.input<typeof refundRequest>;

/** `each` gives the amount to everyone who is not cut off. `write_off` clears every debt up to it. */
export const creditBatchKind = z.enum(['each', 'write_off']);

export const creditBatchQuery = z.object({
  branchId: id,
  sector: optionalLine,
  kind: creditBatchKind,
  amount: z.coerce.number().pipe(amount),
});
export type CreditBatchQuery = z.output<typeof creditBatchQuery>;

const batchId = z.string().regex(/^[\w-]{16,64}$/);

export const creditBatchParams = z.object({ id: batchId });

export const creditBatchRequest = creditBatchQuery.extend({
  amount,
  reason,
  /** Chosen by the caller. Sending it again finishes the batch, and credits nobody twice. */
  batchId,
});
export type CreditBatchRequest = z.input<typeof creditBatchRequest>;

export const creditBatchSchema = z.object({
  customers: z.int(),
  total: z.int(),
  ...currencyFields,
});
export type CreditBatch = z.output<typeof creditBatchSchema>;
