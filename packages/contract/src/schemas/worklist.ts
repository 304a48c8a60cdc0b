import { z } from 'zod';
import { named } from '../problems';
import { serviceStatus } from './customers';
import { currencyFields, day, id, reason } from './fields';
import { statusCause } from './status-cause';

/** The most customers in one worklist, and in one change of status. */
export const WORKLIST_SIZE = 2000;

/**
 * `suspend`: active, with arrears. `cut_off`: suspended, with arrears. `reconnect`: off for not
 * paying, with no arrears left.
 */
export const worklistKind = z.enum(['suspend', 'cut_off', 'reconnect']);
export type WorklistKind = z.output<typeof worklistKind>;

/** A reason to think twice before turning someone's service off. */
export const hold = z.enum(['transfer', 'card', 'deposit', 'promise', 'tiny_debt']);
export type Hold = z.output<typeof hold>;

export const worklistRowSchema = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  sector: z.string().nullable(),
  branchId: z.string(),
  serviceStatus,
  statusSince: day,
  arrears: z.int(),
  ...currencyFields,
  /** Since the oldest unpaid due date; 0 with no arrears. */
  daysLate: z.int(),
  lastPayment: z.object({ day, amount: z.int() }).nullable(),
  /** A promise made for these arrears, kept or not. */
  promisedDate: day.nullable(),
  holds: z.array(hold),
});
export type WorklistRow = z.output<typeof worklistRowSchema>;

export const worklistSchema = z.object({
  /** The longest late first. */
  items: z.array(worklistRowSchema),
  /** More than there are items, when the list was cut short. */
  total: z.int(),
});
export type Worklist = z.output<typeof worklistSchema>;

export const worklistQuery = z.object({
  list: worklistKind.default('suspend'),
  branchId: id.optional(),
});
export type WorklistQuery = z.output<typeof worklistQuery>;

const person = z.object({ id: z.string(), code: z.string(), name: z.string() });

/** `GET /reconnections`: everyone who is waiting to be reconnected, cheap enough to poll. */
export const reconnectionsSchema = z.object({ items: z.array(person), total: z.int() });
export type Reconnections = z.output<typeof reconnectionsSchema>;

const customerIds = z.array(id).min(1, named('required')).max(WORKLIST_SIZE);

export const statusPreviewRequest = z.object({ customerIds, serviceStatus });
export type StatusPreviewRequest = z.input<typeof statusPreviewRequest>;

/** What a change of status would bill and credit today, one row for each currency. */
export const statusPreviewSchema = z.object({
  totals: z.array(z.object({ ...currencyFields, billed: z.int(), credited: z.int() })),
});
export type StatusPreview = z.output<typeof statusPreviewSchema>;

const listedSchema = z.object({
  id,
  serviceStatus,
  arrears: z.int(),
  holds: z.array(hold).max(hold.options.length),
});
export type Listed = z.output<typeof listedSchema>;

export const statusChangeRequest = statusPreviewRequest.extend({
  /** `unpaid` unless given. */
  statusCause: statusCause.optional(),
  reason: reason.optional(),
  /** On cutting off: false keeps the days that are already invoiced. */
  creditUnusedDays: z.boolean().optional(),
  /** Worklist rows as staff saw them. A hold that they saw no longer stops the change. */
  listed: z.array(listedSchema).max(WORKLIST_SIZE).optional(),
});
export type StatusChangeRequest = z.input<typeof statusChangeRequest>;

export const skipReason = z.enum([
  ...hold.exclude(['tiny_debt']).options,
  /** They have no arrears, or less than was listed. */
  'paid',
  /** They have more arrears than was listed, as after a reversal. */
  'owes',
  'unchanged',
  /** A colleague changed their status since the list. */
  'changed',
  /** Suspending would start billing them again. */
  'cut_off',
  'branch_inactive',
]);
export type SkipReason = z.output<typeof skipReason>;

export const statusChangeSchema = z.object({
  changed: z.array(person),
  skipped: z.array(person.extend({ reason: skipReason })),
});
export type StatusChange = z.output<typeof statusChangeSchema>;
