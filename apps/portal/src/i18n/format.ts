import {
  type Currency,
  dayAt,
  type DayStyle,
  formatDay,
  formatMoney,
  type Day,
} from '@portal/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { localeFor } from './i18n';

/** An ISO instant, or milliseconds since 1970. */
type Moment = string | number;

export interface Format {
  locale: string;
  money: (amount: number, unit: Currency) => string;
  /** A calendar day of the branch, which reads the same in every time zone. */
  day: (day: Day, style?: DayStyle) => string;
  time: (moment: Moment) => string;
  /**
   * On this device's clock, or on the branch's for a moment that a document also dates.
   * The year shows unless it is this one.
   */
  dateTime: (moment: Moment, utcOffsetMinutes?: number) => string;
}

const formats = new Map<string, Intl.DateTimeFormat>();

function formatMoment(moment: Moment, locale: string, options: Intl.DateTimeFormatOptions): string {
  const key = locale + JSON.stringify(options);
  const format = formats.get(key) ?? new Intl.DateTimeFormat(locale, options);
  formats.set(key, format);
  return format.format(new Date(moment));
}

export function formatFor(locale: string): Format {
  const time = (moment: Moment, timeZone?: 'UTC'): string =>
    formatMoment(moment, locale, { hour: 'numeric', minute: '2-digit', timeZone });
  const dateTime: Format['dateTime'] = (moment, utcOffsetMinutes) => {
    const at = new Date(moment);
    // Hermes has no named zones, so the moment is moved and read as UTC.
    const offset = utcOffsetMinutes ?? -at.getTimezoneOffset();
    const day = dayAt(at.getTime(), offset);
    const style = day.startsWith(String(new Date().getFullYear())) ? 'short' : 'full';
    return `${formatDay(day, locale, style)}, ${time(at.getTime() + offset * 60_000, 'UTC')}`;
  };
  return {
    locale,
    money: (amount, unit) => formatMoney(amount, unit, locale),
    day: (day, style) => formatDay(day, locale, style),
    time,
    dateTime,
  };
}

export function useFormat(): Format {
  const { language } = useTranslation().i18n;
  return useMemo(() => formatFor(localeFor(language)), [language]);
}
