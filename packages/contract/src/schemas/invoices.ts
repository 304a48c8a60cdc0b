import { z } from 'zod';
import { named } from '../problems';
import { creditSchema } from './credits';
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
import { paymentLabel, paymentMethod, paymentStatus } from './payment-states';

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
  /** The branch's day. */
  issuedOn: day,
  /** The period's days from this one on were credited. */
  creditedFrom: day.nullable(),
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
      label: paymentLabel,
      amount: z.int(),
      appliedAmount: z.int(),
      createdAt: instant,
      createdOn: day,
      reversedAt: instant.nullable(),
    }),
  ),
  /** Credit other than payments that paid into it. */
  credits: z.array(creditSchema.extend({ appliedAmount: z.int() })),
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

/** The body of an action that needs only a reason. */
export const reasonRequest = z.object({ reason });
export type ReasonRequest = z.input<typeof reasonRequest>;

export const invoiceVoidRequest = reasonRequest.extend({
  /** Gives the period's days back to the monthly cycle. Otherwise they are waived. */
  billAgain: z.boolean().optional(),
});
export type InvoiceVoidRequest = z.input<typeof invoiceVoidRequest>;

const pricedDays = z.object({ periodStart: day, periodEnd: day, amount: z.int() });

/** What an action would bill and credit today. `total` is the charges less the credits. */
export const billingChangeSchema = z.object({
  charges: z.array(pricedDays),
  credits: z.array(pricedDays),
  total: z.int(),
  ...currencyFields,
});
export type BillingChange = z.output<typeof billingChangeSchema>;

export const payAheadQuery = z.object({ customerId: id.optional() });

/** Without `monthlyPrice`, the plan's price applies. */
export const repriceQuery = z.object({
  planId: id,
  monthlyPrice: z.coerce.number().pipe(amount).optional(),
});

export const invoiceListQuery = pageQuery.extend({
  status: invoiceStatus.optional(),
  customerId: id.optional(),
  branchId: id.optional(),
});
