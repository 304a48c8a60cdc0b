import { addDays, SCHEDULE, type Day, type Home } from '@portal/contract';

export interface Reminder {
  /** The same as the `reminderKey` of the server's notice for this step. */
  key: string;
  dueDate: Day;
  daysBefore: number;
  time: number;
}

/** Android holds 50 scheduled notices for an app, and iOS 64. */
const MAX_REMINDERS = 48;

/** Notifee refuses a time that has passed by the moment it is handed over. */
const LEAD_MS = 5_000;

/** The reminders still to come, earliest first, each at the reminder hour of the branch. */
export function planReminders(home: Home, now: number): Reminder[] {
  if (!home.customer.remindersOn || home.balance <= 0 || home.unsettledPayments.length) return [];
  const sinceUtcMidnight = (SCHEDULE.reminderHour * 60 - home.utcOffsetMinutes) * 60_000;
  return [...new Set(home.openInvoices.map(invoice => invoice.dueDate))]
    .flatMap(dueDate =>
      SCHEDULE.reminderDaysBefore.map(daysBefore => ({
        key: `${dueDate}:${daysBefore}`,
        dueDate,
        daysBefore,
        time: Date.parse(addDays(dueDate, -daysBefore)) + sinceUtcMidnight,
      })),
    )
    .filter(reminder => reminder.time > now + LEAD_MS)
    .sort((a, b) => a.time - b.time)
    .slice(0, MAX_REMINDERS);
}
