import { addDays, type Day, SCHEDULE } from '@portal/contract';

interface DueDates {
  oldestDueDate: Day | null;
  nextBillDate: Day | null;
}

/** The oldest open invoice's due date, or else the next scheduled one. */
export function nextDueDate({ oldestDueDate, nextBillDate }: DueDates): Day | null {
  return oldestDueDate ?? nextBillDate;
}

/** An open invoice that was due on or before this day makes its customer overdue. */
export function overdueCutoff(today: Day): Day {
  return addDays(today, -SCHEDULE.overdueDaysAfter);
}

export function isOverdue({ oldestDueDate }: DueDates, today: Day): boolean {
  return oldestDueDate !== null && oldestDueDate <= overdueCutoff(today);
}
