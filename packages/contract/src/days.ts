/** A calendar day in a branch's time zone, `YYYY-MM-DD`. It reads the same on every device. */
export type Day = `${number}-${number}-${number}`;

/** A moment in time, ISO 8601 in UTC. */
export type Instant = `${string}T${string}Z`;

const MS_PER_DAY = 86_400_000;

export function toInstant(time: Date | number): Instant {
  return new Date(time).toISOString() as Instant;
}

/** The day that a clock `utcOffsetMinutes` ahead of UTC shows at `time`. */
export function dayAt(time: number, utcOffsetMinutes: number): Day {
  return toInstant(time + utcOffsetMinutes * 60_000).slice(0, 10) as Day;
}

export function isDay(text: string): text is Day {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const time = Date.parse(text);
  return !Number.isNaN(time) && dayAt(time, 0) === text;
}

export function addDays(day: Day, count: number): Day {
  return dayAt(Date.parse(day) + count * MS_PER_DAY, 0);
}

/** Positive when `to` is later than `from`. */
export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

export function dayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

/** `dueDay` (1 to 28) of the month that lies `months` after the month of `day`. */
export function dueDateInMonth(day: Day, months: number, dueDay: number): Day {
  const year = Number(day.slice(0, 4));
  const month = Number(day.slice(5, 7)) - 1;
  return dayAt(Date.UTC(year, month + months, dueDay), 0);
}

/** The same day of a later month, or that month's last day. */
export function addMonths(day: Day, months: number): Day {
  const same = dueDateInMonth(day, months, dayOfMonth(day));
  const last = dueDateInMonth(day, months + 1, 0);
  return same < last ? same : last;
}

/** The first due date that is later than `day`. */
export function dueDateAfter(day: Day, dueDay: number): Day {
  return dueDateInMonth(day, dayOfMonth(day) < dueDay ? 0 : 1, dueDay);
}

const DAY_STYLES = {
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof DAY_STYLES;

const formats = new Map<string, Intl.DateTimeFormat>();

export function formatDay(day: Day, locale: string, style: DayStyle = 'full'): string {
  const key = `${locale} ${style}`;
  let format = formats.get(key);
  if (!format) {
    format = new Intl.DateTimeFormat(locale, { ...DAY_STYLES[style], timeZone: 'UTC' });
    formats.set(key, format);
  }
  return format.format(Date.parse(day));
}
