import { type Home, type PlannedReminder, plannedReminders, SCHEDULE } from '@portal/contract';

export interface TimedReminder extends PlannedReminder {
  time: number;
}

/** Android holds 50 scheduled notices for an app, and iOS 64. */
const MAX_REMINDERS = 48;

/** Notifee refuses a time that has passed by the moment it is handed over. */
const LEAD_MS = 5_000;

/** The server's own steps that are still to come, each at the reminder hour of the branch. */
export function planReminders(home: Home, now: number): TimedReminder[] {
  const sinceUtcMidnight = (SCHEDULE.reminderHour * 60 - home.utcOffsetMinutes) * 60_000;
  return plannedReminders(home)
    .map(reminder => ({ ...reminder, time: Date.parse(reminder.day) + sinceUtcMidnight }))
    .filter(reminder => reminder.time > now + LEAD_MS)
    .slice(0, MAX_REMINDERS);
}
