import { type Currency, type DayStyle, formatDay, formatMoney, type Day } from '@portal/contract';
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
  /** The day of a moment on this device's clock. The year shows unless it is this one. */
  date: (moment: Moment) => string;
  time: (moment: Moment) => string;
  dateTime: (moment: Moment) => string;
}

const formats = new Map<string, Intl.DateTimeFormat>();

function formatMoment(moment: Moment, locale: string, options: Intl.DateTimeFormatOptions): string {
  const key = locale + JSON.stringify(options);
  const format = formats.get(key) ?? new Intl.DateTimeFormat(locale, options);
  formats.set(key, format);
  return format.format(new Date(moment));
}

export function formatFor(locale: string): Format {
  const time = (moment: Moment): string =>
    formatMoment(moment, locale, { hour: 'numeric', minute: '2-digit' });
  const date = (moment: Moment): string => {
    const thisYear = new Date(moment).getFullYear() === new Date().getFullYear();
    const year = thisYear ? undefined : 'numeric';
    return formatMoment(moment, locale, { day: 'numeric', month: 'short', year });
  };
  return {
    locale,
    money: (amount, unit) => formatMoney(amount, unit, locale),
    day: (day, style) => formatDay(day, locale, style),
    date,
    time,
    dateTime: moment => `${date(moment)}, ${time(moment)}`,
  };
}

export function useFormat(): Format {
  const { language } = useTranslation().i18n;
  return useMemo(() => formatFor(localeFor(language)), [language]);
}
