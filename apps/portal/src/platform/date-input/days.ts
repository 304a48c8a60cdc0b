import { dayAt, type Day } from '@portal/contract';

/** The pickers work in the device's zone. Avoid hour 0, which daylight saving skips in places. */
export function localTime(day: Day, hour: number): Date {
  const [year, month, date] = day.split('-').map(Number) as [number, number, number];
  return new Date(year, month - 1, date, hour);
}

export function localDay(date: Date): Day {
  return dayAt(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()), 0);
}
