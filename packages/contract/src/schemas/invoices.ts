import { z } from 'zod';
import { named } from '../problems';
import {
  amount,
  currencyFields,
  day,
  dayInput,
  id,
  instant,
  optionalLine,
  pageQuery,
  reason,
} from './fields';
import { paymentMethod, paymentStatus } from './payment-states';

export const invoiceStatus = z.enum(['open', 'paid', 'void']);
export type InvoiceStatus = z.output<typeof invoiceStatus>;

/** `monthly` comes from the billing cycle, `service` and `extra` from staff, `opening` from an import. */
export const invoiceKind = z.enum(['monthly', 'service', 'extra', 'opening']);
export type InvoiceKind = z.output<typeof invoiceKind>;

export const invoiceSummarySchema = z.object({
  id: z.string(),
  number: z.string(),
  kind: invoiceKind,
  description: z.string().nullable(),
  periodStart: day.nullable(),
  periodEnd: day.nullable(),
  amount: z.int(),
  remaining: z.int(),
  dueDate: day,
  status: invoiceStatus,
});
export type InvoiceSummary = z.output<typeof invoiceSummarySchema>;

export const invoiceSchema = invoiceSummarySchema.extend({
  customerId: z.string(),
  branchId: z.string(),
  customerName: z.string(),
  planName: z.string().nullable(),
  ...currencyFields,
  issuedAt: instant,
  voidedAt: instant.nullable(),
  voidReason: z.string().nullable(),
});
export type Invoice = z.output<typeof invoiceSchema>;

export const invoiceDetailSchema = invoiceSchema.extend({
  /** Payments that named this invoice or paid into it. */
  payments: z.array(
    z.object({
      id: z.string(),
      method: paymentMethod,
      status: paymentStatus,
      amount: z.int(),
      appliedAmount: z.int(),
      createdAt: instant,
      reversedAt: instant.nullable(),
    }),
  ),
  /** What imported opening credit paid. */
  openingCreditApplied: z.int(),
});
export type InvoiceDetail = z.output<typeof invoiceDetailSchema>;

export const invoiceCreateRequest = z
  .object({
    customerId: id,
    amount,
    dueDate: dayInput,
    periodStart: dayInput.nullish(),
    periodEnd: dayInput.nullish(),
    description: optionalLine,
  })
  .refine(({ periodStart, periodEnd }) => !periodStart === !periodEnd, {
    ...named('periodIncomplete'),
    path: ['periodEnd'],
  })
  .refine(({ periodStart, periodEnd }) => !periodStart || !periodEnd || periodStart <= periodEnd, {
    ...named('periodBackwards'),
    path: ['periodEnd'],
  });
export type InvoiceCreateRequest = z.input<typeof invoiceCreateRequest>;

/** The body of voiding an invoice and of rejecting a transfer. */
export const reasonRequest = z.object({ reason });
export type ReasonRequest = z.input<typeof reasonRequest>;

export const invoiceListQuery = pageQuery.extend({
  status: invoiceStatus.optional(),
  customerId: id.optional(),
  branchId: id.optional(),
});
