import { addDays, type DateOrder, type Day, isDay, LANGUAGES } from '@portal/contract';
import { Info } from 'luxon';
import { fold } from '../fold';
import type { Cell } from './cells';

/** What a cell means under each order. A cell that has only one meaning gives it for both. */
export type DayReadings = Record<DateOrder, Day | null>;

const SPREADSHEET_EPOCH = '1899-12-30';
const TIME_OF_DAY = /[t\s,]+\d{1,2}:\d{2}.*$/;
const FILLERS = new Set(['de', 'del', 'of', 'st', 'nd', 'rd', 'th']);

let monthNames: string[][] | undefined;

/** From 1, for a month's name or its first three letters or more. Otherwise 0. */
function monthNamed(word: string): number {
  monthNames ??= LANGUAGES.map(locale => Info.months('long', { locale }).map(fold));
  const months = monthNames.map(names => names.findIndex(name => name.startsWith(word)) + 1);
  return word.length < 3 ? 0 : Math.max(...months);
}

function dayOf(year: string, month: string, day: string): Day | null {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const text = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDay(text) && text >= '2000' && text < '2101' ? text : null;
}

function only(day: Day | null): DayReadings {
  return { day_first: day, month_first: day };
}

/** Three numbers, or two beside a month's name, in any of the usual orders. */
function fromParts(parts: string[]): DayReadings {
  const numbers = parts.filter(part => /^\d/.test(part));
  const words = parts.filter(part => !/^\d/.test(part));
  const [first = '', second = '', third = ''] = numbers;
  // The last name counts, since Spanish shortens both Tuesday and March to "mar".
  const month = words.map(monthNamed).findLast(Boolean);
  if (numbers.length === 2 && month) {
    const [year, day] = first.length === 4 ? [first, second] : [second, first];
    return only(dayOf(year, String(month), day));
  }
  if (numbers.length !== 3) return only(null);
  if (first.length === 4) return only(dayOf(first, second, third));
  return { day_first: dayOf(third, second, first), month_first: dayOf(third, first, second) };
}

/** Reads the day as written. A time or a time zone after it is dropped, never converted. */
export function readDay(cell: Cell): DayReadings {
  const text = fold(String(cell).slice(0, 80)).replace(TIME_OF_DAY, '');
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    return fromParts(addDays(SPREADSHEET_EPOCH, Number(text.slice(0, 5))).split('-'));
  }
  const packed = /^(20\d{2})([01]\d)(\d{2})$/.exec(text) ?? /^(\d{2})(\d{2})(20\d{2})$/.exec(text);
  const parts = packed?.slice(1) ?? text.match(/\d+|[a-z]+/g) ?? [];
  return fromParts(parts.filter(part => !FILLERS.has(part)));
}
