import { z } from 'zod';
import { exportQuery } from '../spreadsheets/exports';
import { currencyFields, day, dayInput, id, pageQuery } from './fields';
import { paymentMethod } from './payment-states';

/** Every way in which customers' debt moves, in the order of the page, and whether it adds or takes. */
export const MOVEMENT_SIGNS = {
  invoiced: 1,
  voided: -1,
  creditGiven: -1,
  creditCancelled: 1,
  collected: -1,
  reversed: 1,
  refunded: 1,
  refundCancelled: -1,
} as const;
export type Movement = keyof typeof MOVEMENT_SIGNS;
export const MOVEMENTS = Object.keys(MOVEMENT_SIGNS) as Movement[];

/** The movements in which money changes hands. */
export const TAKINGS = ['collected', 'reversed', 'refunded', 'refundCancelled'] as const;

/** The last day past due that each age holds. */
export const DEBT_AGES = { notDue: 0, upTo30: 30, upTo60: 60, upTo90: 90, over90: Infinity };
export type DebtAge = keyof typeof DEBT_AGES;
export const AGES = Object.keys(DEBT_AGES) as DebtAge[];

export const DEPOSIT_FIGURES = ['matched', 'setAside', 'unclaimed'] as const;

/** `takings` is the net of `TAKINGS`. The ages and `creditHeld` are today's, whatever the range. */
export const reportFigure = z.enum([
  ...(['openingDebt', ...MOVEMENTS, 'closingDebt', 'takings'] as const),
  ...([...AGES, 'creditHeld', ...DEPOSIT_FIGURES] as const),
]);
export type ReportFigure = z.output<typeof reportFigure>;

/** Days are each branch's own. A day that is left out is today, in the first branch. */
export const reportQuery = z.object({
  from: dayInput.optional(),
  to: dayInput.optional(),
  branchId: id.optional(),
});
export type ReportQuery = z.output<typeof reportQuery>;

const figureQuery = reportQuery.extend({
  figure: reportFigure,
  currency: z.string().regex(/^[A-Z]{3}$/),
  /** These two narrow `takings` and its four movements. `nobody` is the card processor. */
  method: paymentMethod.optional(),
  takenBy: id.or(z.literal('nobody')).optional(),
});
export type FigureQuery = z.output<typeof figureQuery>;

export const reportRowsQuery = figureQuery.extend(pageQuery.shape);
export const reportExportQuery = figureQuery.extend({ separator: exportQuery.shape.separator });

const amounts = <Key extends string>(
  keys: readonly Key[],
): z.ZodRecord<z.ZodEnum<{ [K in Key]: K }>, z.ZodInt> => z.record(z.enum(keys), z.int());

const byMethod = z.array(z.object({ method: paymentMethod, amount: z.int() }));

/** The branches of one currency. */
export const reportSectionSchema = z.object({
  ...currencyFields,
  openingDebt: z.int(),
  movements: amounts(MOVEMENTS),
  closingDebt: z.int(),
  /** Collected, less reversals and refunds. The four lists below each add up to it. */
  takings: z.int(),
  byMethod,
  /** A reversal counts against whoever took the payment. */
  byStaff: z.array(
    z.object({
      staffId: z.string().nullable(),
      name: z.string().nullable(),
      amount: z.int(),
      byMethod,
    }),
  ),
  byBranch: z.array(z.object({ branchId: z.string(), name: z.string(), amount: z.int() })),
  byDay: z.array(z.object({ day, amount: z.int() })),
  debts: amounts(AGES),
  creditHeld: z.int(),
  /** Today's open invoices less credit held, less the debt that all movements so far add up to. */
  difference: z.int(),
  /** Bank lines dated in the range, as they stand now. An account that branches share counts whole. */
  deposits: amounts(DEPOSIT_FIGURES),
});
export type ReportSection = z.output<typeof reportSectionSchema>;

export const reportSchema = z.object({
  from: day,
  to: day,
  today: day,
  currencies: z.array(reportSectionSchema),
});
export type Report = z.output<typeof reportSchema>;

/** One record behind a figure. The amounts of a figure's rows add up to it. */
export const reportRowSchema = z.object({
  id: z.string(),
  kind: z.enum(['invoice', 'payment', 'credit', 'refund', 'customer', 'deposit']),
  recordId: z.string(),
  /** The figure that it counts in, where `takings` mixes several. */
  figure: reportFigure,
  day,
  customerId: z.string().nullable(),
  customerName: z.string().nullable(),
  /** A document's number, a reason or a bank line's text. */
  detail: z.string().nullable(),
  method: paymentMethod.nullable(),
  staffName: z.string().nullable(),
  amount: z.int(),
  ...currencyFields,
});
export type ReportRow = z.output<typeof reportRowSchema>;
