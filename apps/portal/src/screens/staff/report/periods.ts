import { type Day, dueDateInMonth } from '@portal/contract';

export interface Period {
  from: Day;
  to: Day;
}

export const PERIODS = {
  today: today => ({ from: today, to: today }),
  thisMonth: today => ({ from: dueDateInMonth(today, 0, 1), to: today }),
  lastMonth: today => ({ from: dueDateInMonth(today, -1, 1), to: dueDateInMonth(today, 0, 0) }),
} satisfies Record<string, (today: Day) => Period>;
export type PeriodName = keyof typeof PERIODS;
