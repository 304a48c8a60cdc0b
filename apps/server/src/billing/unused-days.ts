import { addDays, type Day, daysBetween } from '@portal/contract';
import { type Charge, type Period, share } from './cycle';

/** An invoice for a period, whose days from `creditedFrom` on were given back. */
export interface Billed extends Charge {
  creditedFrom: Day | null;
}

/** The days that an invoice still charges for, if any. */
export function standingPeriod({
  periodStart,
  periodEnd,
  creditedFrom,
}: Omit<Billed, 'amount'>): Period | null {
  if (creditedFrom === null) return { periodStart, periodEnd };
  return creditedFrom > periodStart ? { periodStart, periodEnd: addDays(creditedFrom, -1) } : null;
}

/** An invoice's standing days from `from` on, and their worth. Credits of one invoice add up to its amount. */
export function unusedDays(invoice: Billed, from: Day): Charge | null {
  const standing = standingPeriod(invoice);
  if (!standing || standing.periodEnd < from) return null;
  const after = addDays(invoice.periodEnd, 1);
  const worthFrom = (day: Day): number =>
    share(invoice.amount, daysBetween(day, after), daysBetween(invoice.periodStart, after));
  const periodStart = from > standing.periodStart ? from : standing.periodStart;
  const amount = worthFrom(periodStart) - worthFrom(invoice.creditedFrom ?? after);
  return { periodStart, periodEnd: standing.periodEnd, amount };
}
