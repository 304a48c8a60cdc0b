import { z } from 'zod';
import {
  currencyFields,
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

export const serviceStatus = z.enum(['active', 'suspended', 'cut_off']);
export type ServiceStatus = z.output<typeof serviceStatus>;

export const customerSchema = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  /** The customer's number in the system that they were imported from. */
  legacyNumber: z.string().nullable(),
  branchId: z.string(),
  branchName: z.string(),
  planId: z.string(),
  plan: planSummarySchema,
  dueDay: z.int(),
  serviceStatus,
  statusSince: day,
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

const editable = {
  name,
  phone,
  branchId: id,
  planId: id,
  dueDay: z.int().min(1).max(28),
  serviceStatus,
};

export const customerCreateRequest = z.object({
  ...editable,
  serviceStatus: serviceStatus.default('active'),
  firstDueDate: dayInput.optional(),
});
export type CustomerCreateRequest = z.input<typeof customerCreateRequest>;

export const customerEditRequest = z
  .object({ ...editable, remindersOn: z.boolean(), reason })
  .partial();
export type CustomerEditRequest = z.input<typeof customerEditRequest>;

/** `reconnect` lists customers who have paid up and are still suspended or cut off. */
export const customerFilter = z.enum(['overdue', 'reconnect']);
export type CustomerFilter = z.output<typeof customerFilter>;

export const customerListQuery = pageQuery.extend({
  q: line(100).optional(),
  branchId: id.optional(),
  filter: customerFilter.optional(),
});

/** `GET /customers/{id}/reconnection`: what reconnecting a cut-off customer would bill today. */
export const reconnectionSchema = z.object({
  charges: z.array(z.object({ periodStart: day, periodEnd: day, amount: z.int() })),
  total: z.int(),
  ...currencyFields,
});
export type Reconnection = z.output<typeof reconnectionSchema>;

/** `PATCH /me`: what customers set themselves. */
export const preferencesRequest = z.object({ remindersOn: z.boolean() });
export type PreferencesRequest = z.input<typeof preferencesRequest>;
