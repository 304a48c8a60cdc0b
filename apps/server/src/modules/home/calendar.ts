import { dayOfMonth, dueDateAfter, type Home, SCHEDULE } from '@portal/contract';
import ical, {
  ICalAlarmRelatesTo,
  ICalAlarmType,
  ICalEventRepeatingFreq,
  ICalEventTransparency,
} from 'ical-generator';
import type { Reader } from '../../i18n/reader';
import { Refusal } from '../../refusal';

const HOUR_SECONDS = 3600;

/**
 * A customer's due dates as an iCalendar file: each open invoice that is not yet late, then the due
 * day of every month that is still to be invoiced. It holds no amount, since it is never updated.
 */
export function dueDatesCalendar(
  home: Home,
  { providerName, publicUrl }: { providerName: string | null; publicUrl: string | null },
  { words }: Reader,
): string {
  const { customer, today, nextBillDate, dueDay } = home;
  const calendar = ical({ prodId: { company: 'Payment portal', product: 'Due dates' } });
  function add(id: string, day: string, monthly: boolean): void {
    const event = calendar.createEvent({
      // The same ids at each download, so that a calendar replaces its events and does not double them.
      id: `${id}-${customer.id}`,
      stamp: new Date(home.serverTime),
      start: new Date(day),
      allDay: true,
      transparency: ICalEventTransparency.TRANSPARENT,
      repeating: monthly ? { freq: ICalEventRepeatingFreq.MONTHLY } : null,
      summary: words.service.calendarTitle(providerName ?? ''),
      description: words.service.calendarText(`${publicUrl}/home`),
    });
    for (const days of SCHEDULE.reminderDaysBefore) {
      const secondsBefore = (days * 24 - SCHEDULE.reminderHour) * HOUR_SECONDS;
      // Unless told, the library counts an alarm that follows the start from the event's end.
      event
        .createAlarm({ type: ICalAlarmType.display, trigger: secondsBefore })
        .relatesTo(ICalAlarmRelatesTo.start);
    }
  }

  const single = new Set(home.openInvoices.map(invoice => invoice.dueDate));
  // After a change of due day, the next invoice bridges to the new one.
  const bridges = nextBillDate && dayOfMonth(nextBillDate) !== dueDay;
  if (bridges) single.add(nextBillDate);
  for (const day of single) if (day >= today) add(day, day, false);
  if (nextBillDate)
    add('monthly', bridges ? dueDateAfter(nextBillDate, dueDay) : nextBillDate, true);
  if (calendar.length() === 0)
    throw new Refusal('conflict', 'no_due_dates', ({ service }) => service.noDueDates);
  return calendar.toString();
}
