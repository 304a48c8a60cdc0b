import { z } from 'zod';
import { branchContactFields } from './branches';
import { serviceStatus } from './customers';
import { currencyFields, day, instant } from './fields';
import { invoiceSummarySchema } from './invoices';
import { paymentSummarySchema } from './payments';
import { planSummarySchema } from './plans';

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
  plan: planSummarySchema,
  ...currencyFields,
  /** Negative when the customer is in credit. */
  balance: z.int(),
  /** Null for a cut-off customer who owes nothing. */
  nextDueDate: day.nullable(),
  /** Negative when late. */
  daysUntilDue: z.int().nullable(),
  overdue: z.boolean(),
  cardAvailable: z.boolean(),
  /** Oldest due date first. */
  openInvoices: z.array(invoiceSummarySchema),
  /** The last three, newest first. */
  recentPayments: z.array(paymentSummarySchema),
  /** Transfers under review and card payments in progress, newest first. */
  unsettledPayments: z.array(paymentSummarySchema),
  unreadCount: z.int(),
  /** With these three, a device that is offline keeps counting the branch's days. */
  today: day,
  serverTime: instant,
  utcOffsetMinutes: z.int(),
});
export type Home = z.output<typeof homeSchema>;
