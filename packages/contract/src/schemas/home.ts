import { z } from 'zod';
import { branchContactFields } from './branches';
import { serviceStatus } from './customers';
import { currencyFields, day, instant } from './fields';
import { invoiceSummarySchema } from './invoices';
import { outageNewsSchema } from './outages';
import { paymentSummarySchema } from './payments';
import { planSummarySchema } from './plans';
import { statusCause } from './status-cause';

export const homeSchema = z.object({
  customer: z.object({
    id: z.string(),
    name: z.string(),
    code: z.string(),
    remindersOn: z.boolean(),
  }),
  branch: z.object(branchContactFields),
  serviceStatus,
  statusSince: day,
  /** Why the service is off. Only `unpaid` promises reconnection once nothing is late. */
  statusCause: statusCause.nullable(),
  /** The outage that affects the customer now, or else the next planned work. */
  outage: outageNewsSchema.nullable(),
  plan: planSummarySchema,
  ...currencyFields,
  /** Negative when the customer is in credit. */
  balance: z.int(),
  /** The part of the balance whose due date has passed. */
  arrears: z.int(),
  /** The last day of service that is paid for, with no unpaid day before it. */
  paidThrough: day.nullable(),
  dueDay: z.int(),
  /** The due date of the first monthly invoice that has not been issued. Null while cut off. */
  nextBillDate: day.nullable(),
  /** Null for a cut-off customer who owes nothing. */
  nextDueDate: day.nullable(),
  /** Negative when late. */
  daysUntilDue: z.int().nullable(),
  overdue: z.boolean(),
  cardAvailable: z.boolean(),
  /** Oldest due date first. */
  openInvoices: z.array(invoiceSummarySchema),
  /** The last three, newest first. */
  recentPayments: z.array(paymentSummarySchema.extend({ reviewedAt: instant.nullable() })),
  /** Transfers under review and card payments in progress, newest first. */
  unsettledPayments: z.array(paymentSummarySchema),
  unreadCount: z.int(),
  /** With these three, a device that is offline keeps counting the branch's days. */
  today: day,
  serverTime: instant,
  utcOffsetMinutes: z.int(),
});
export type Home = z.output<typeof homeSchema>;

/** `GET /branch-phones`: whom to call for help with signing in. */
export const branchPhonesSchema = z.object({
  items: z.array(z.object({ name: z.string(), phone: z.string() })),
});
export type BranchPhones = z.output<typeof branchPhonesSchema>;
