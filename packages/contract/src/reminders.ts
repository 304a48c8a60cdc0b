import { addDays, type Day, dueDateAfter } from './days';
import { SCHEDULE } from './limits';
import type { Home } from './schemas/home';

/** What remains on an open invoice. */
export interface Debt {
  dueDate: Day;
  remaining: number;
}

const total = (debts: Debt[]): number => debts.reduce((sum, debt) => sum + debt.remaining, 0);

/** What remains on invoices whose due date has passed. One that is due today is not yet late. */
export function arrearsOn(day: Day, debts: Debt[]): number {
  return total(debts.filter(debt => debt.dueDate < day));
}

export interface Reminder {
  /** `{due date}:{days before}`, which is also the `reminderKey` of the server's notice. */
  key: string;
  /** It goes out on this day, from `SCHEDULE.reminderHour` in the branch. */
  day: Day;
  dueDate: Day;
  daysBefore: number;
  /** What falls due on `dueDate`. */
  coming: number;
  /** What is already late on `day`. */
  arrears: number;
}

export function reminderKey(dueDate: Day, daysBefore: number): string {
  return `${dueDate}:${daysBefore}`;
}

/**
 * The one rule of the server and the phones: each due date with something left to pay is reminded
 * of at each step. A payment that is still being confirmed changes the words, never the steps.
 */
export function remindersFor(debts: Debt[]): Reminder[] {
  return [...new Set(debts.map(debt => debt.dueDate))]
    .flatMap(dueDate => {
      const coming = total(debts.filter(debt => debt.dueDate === dueDate));
      return SCHEDULE.reminderDaysBefore.map(daysBefore => {
        const day = addDays(dueDate, -daysBefore);
        const key = reminderKey(dueDate, daysBefore);
        return { key, day, dueDate, daysBefore, coming, arrears: arrearsOn(day, debts) };
      });
    })
    .sort((one, other) => Date.parse(one.day) - Date.parse(other.day));
}

const MONTHS_FORESEEN = 3;

/** Credit that lasts longer than this is not looked beyond. */
const MONTHS_OF_CREDIT = 24;

type Standing = Pick<
  Home,
  'customer' | 'plan' | 'balance' | 'openInvoices' | 'nextBillDate' | 'dueDay' | 'today'
>;

/** The next monthly invoices that credit will not cover, at today's price. */
function foreseenDebts({ nextBillDate, dueDay, plan, balance }: Standing): Debt[] {
  if (!nextBillDate) return [];
  const credit = Math.max(0, -balance);
  const covered = Math.min(Math.floor(credit / plan.monthlyPrice), MONTHS_OF_CREDIT);
  const debts: Debt[] = [];
  let dueDate = nextBillDate;
  for (let month = 1; month <= covered + MONTHS_FORESEEN; month++) {
    const remaining = Math.min(plan.monthlyPrice, month * plan.monthlyPrice - credit);
    if (remaining > 0) debts.push({ dueDate, remaining });
    dueDate = dueDateAfter(dueDate, dueDay);
  }
  return debts;
}

export interface PlannedReminder extends Reminder {
  /** Its invoice has not been issued, so its amounts are a guess and must not be shown. */
  foreseen: boolean;
}

/** The reminders from today on, earliest first, for a phone whose owner may not open the app. */
export function plannedReminders(home: Standing): PlannedReminder[] {
  if (!home.customer.remindersOn) return [];
  const foreseen = foreseenDebts(home);
  const [first] = foreseen;
  return remindersFor([...home.openInvoices, ...foreseen])
    .filter(reminder => reminder.day >= home.today)
    .map(reminder => ({ ...reminder, foreseen: !!first && reminder.dueDate >= first.dueDate }));
}
