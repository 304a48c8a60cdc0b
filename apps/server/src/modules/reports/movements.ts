import type { Day, Movement, ReportRow } from '@portal/contract';
import { type RawBuilder, sql } from 'kysely';
import { inScope } from '../caller';

/** Where one kind of record is kept. The rest are SQL over that table, which is always named `r`. */
export interface Source {
  table: string;
  kind: ReportRow['kind'];
  /** The column that dates it. */
  day: string;
  /** Spelled as a partial index spells it, so that the index is used. */
  only?: string;
  amount: string;
  detail: string;
  method?: string;
  staff?: string;
}

export const INVOICES = {
  table: 'invoices',
  kind: 'invoice',
  amount: 'r.amount',
  detail: 'r.number',
} as const;

export const CREDITS = {
  table: 'credits',
  kind: 'credit',
  amount: 'r.amount',
  detail: 'r.reason',
  staff: 'r."createdBy"',
} as const;

const PAYMENTS = {
  table: 'payments',
  kind: 'payment',
  amount: 'r.amount',
  detail: `(select max(number) from receipts where "paymentId" = r.id)`,
  method: 'r.method',
  staff: 'r."reviewedBy"',
} as const;

const REFUNDS = { ...CREDITS, table: 'refunds', kind: 'refund', method: 'r.method' } as const;

const NOT_A_PAYMENT = 'r."paymentId" is null';

/** Whatever is undone counts twice: on its own day, and on the day that it was undone. */
export const SOURCES: Record<Movement, Source> = {
  invoiced: { ...INVOICES, day: 'issuedOn', only: 'r.amount > 0' },
  voided: { ...INVOICES, day: 'voidedOn' },
  creditGiven: { ...CREDITS, day: 'createdOn', only: NOT_A_PAYMENT },
  creditCancelled: { ...CREDITS, day: 'cancelledOn', only: NOT_A_PAYMENT },
  collected: { ...PAYMENTS, day: 'approvedOn' },
  reversed: { ...PAYMENTS, day: 'reversedOn' },
  refunded: { ...REFUNDS, day: 'createdOn' },
  refundCancelled: { ...REFUNDS, day: 'cancelledOn' },
};

export interface Days {
  from: Day;
  to: Day;
}

export const ALL_DAYS: Days = { from: '0000-01-01', to: '9999-12-31' };

export function dayOf(source: Source): RawBuilder<Day> {
  return sql.ref(`r.${source.day}`);
}

/** The `from` and `where` of a source's records in some branches and days. */
export function recordsOf(source: Source, branchIds: string[], days: Days): RawBuilder<unknown> {
  return sql`from ${sql.table(source.table)} r where ${inScope(branchIds, 'r.branchId')}
    and ${dayOf(source)} >= ${days.from} and ${dayOf(source)} <= ${days.to}
    and ${sql.raw(source.only ?? '1 = 1')}`;
}
