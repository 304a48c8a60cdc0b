import { addDays, addMonths, type Day, LIMITS } from '@portal/contract';
import type { Period } from '../../billing/cycle';
import { invalid } from '../../refusal';

/** No period or first due date starts later, so a mistyped year cannot stop the billing. */
export function latestStart(today: Day): Day {
  return addMonths(today, LIMITS.periodMonths);
}

export function refuseIfTooFar(field: string, day: Day, today: Day): void {
  if (day > latestStart(today)) throw invalid(field, 'dayTooFar', { months: LIMITS.periodMonths });
}

export function checkPeriod({ periodStart, periodEnd }: Period, today: Day): void {
  refuseIfTooFar('periodStart', periodStart, today);
  if (periodEnd > addDays(addMonths(periodStart, LIMITS.periodMonths), -1))
    throw invalid('periodEnd', 'periodTooLong', { months: LIMITS.periodMonths });
}
