import { z } from 'zod';
import {
  amount,
  currencyFields,
  expected,
  optionalLine,
  day,
  dayInput,
  id,
  instant,
  line,
  name,
  pageQuery,
  phone,
  reason,
} from './fields';
import { planSummarySchema } from './plans';
import { statusCause } from './status-cause';

export const serviceStatus = z.enum(['active', 'suspended', 'cut_off']);
export type ServiceStatus = z.output<typeof serviceStatus>;

export const customerSchema = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  /** The customer's number in the system that they were imported from. */
  legacyNumber: z.string().nullable(),
  address: z.string().nullable(),
  sector: z.string().nullable(),
  idNumber: z.string().nullable(),
  routerUser: z.string().nullable(),
  branchId: z.string(),
  branchName: z.string(),
  planId: z.string(),
  plan: planSummarySchema,
  /** The customer's own price, in place of the plan's. */
  monthlyPrice: z.int().nullable(),
  dueDay: z.int(),
  /** Null once it has been billed, and can no longer change. */
  firstDueDate: day.nullable(),
  serviceStatus,
  statusSince: day,
  /** Why the service is off. Null while it is active, or when staff did not say. */
  statusCause: statusCause.nullable(),
  /** The day by which the customer has promised to pay. */
  promisedDate: day.nullable(),
  remindersOn: z.boolean(),
  mustChangePin: z.boolean(),
  lockedUntil: instant.nullable(),
  ...currencyFields,
  balance: z.int(),
  nextDueDate: day.nullable(),
  overdue: z.boolean(),
  createdAt: instant,
});
export type Customer = z.output<typeof customerSchema>;

export const oneTimePinSchema = z.object({ oneTimePin: z.string() });
export type OneTimePin = z.output<typeof oneTimePinSchema>;

export const newCustomerSchema = customerSchema.extend(oneTimePinSchema.shape);
export type NewCustomer = z.output<typeof newCustomerSchema>;

/** What staff keep about a customer. Creating, editing and the audit log all go by this list. */
export const customerDetails = z.object({
  name,
  phone,
  address: line(200).nullish(),
  sector: optionalLine,
  idNumber: line(40).nullish(),
  routerUser: line(64).nullish(),
  branchId: id,
  planId: id,
  monthlyPrice: amount.nullish(),
  dueDay: z.int().min(1).max(28),
  firstDueDate: dayInput.optional(),
  promisedDate: dayInput.nullish(),
});
export type CustomerDetails = z.output<typeof customerDetails>;

export const customerCreateRequest = customerDetails.extend({
  serviceStatus: serviceStatus.default('active'),
  statusCause: statusCause.optional(),
});
export type CustomerCreateRequest = z.input<typeof customerCreateRequest>;

export const customerEditRequest = customerDetails
  .extend({
    serviceStatus,
    statusCause,
    /** On cutting off: false keeps the days that are already invoiced. */
    creditUnusedDays: z.boolean(),
    /** With a new plan or own price: also apply it to the days already invoiced from today on. */
    prorate: z.boolean(),
    remindersOn: z.boolean(),
    reason,
    expected,
  })
  .partial();
export type CustomerEditRequest = z.input<typeof customerEditRequest>;

/** `reconnect` lists customers who are off for not paying and have no arrears left. */
export const customerFilter = z.enum(['overdue', 'reconnect']);
export type CustomerFilter = z.output<typeof customerFilter>;

export const customerListQuery = pageQuery.extend({
  q: line(100).optional(),
  branchId: id.optional(),
  filter: customerFilter.optional(),
});

export const customerNoteRequest = z.object({
  text: z
    .string()
    .overwrite(text => text.replace(/\s+/g, ' '))
    .pipe(line(1000).min(1)),
});
export type CustomerNoteRequest = z.input<typeof customerNoteRequest>;

export const customerNoteSchema = z.object({
  id: z.string(),
  day,
  text: z.string(),
  authorName: z.string(),
  createdAt: instant,
});
export type CustomerNote = z.output<typeof customerNoteSchema>;

/** `PATCH /me`: what customers set themselves. */
export const preferencesRequest = z.object({ remindersOn: z.boolean() });
export type PreferencesRequest = z.input<typeof preferencesRequest>;
