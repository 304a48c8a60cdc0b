import { addDays, type DateOrder, type Day, daysBetween, isDay, LANGUAGES } from '@portal/contract';
import { Info } from 'luxon';
import { fold } from '../fold';
import type { Cell, SpreadsheetRow } from './cells';

/** What a cell means under each order. A cell that has only one meaning gives it for both. */
export type DayReadings = Record<DateOrder, Day | null>;

/** Gives a year to a day that is written without one: the closest to `near`, and not after `latest`. */
export interface YearHint {
  near: Day;
  latest: Day;
}

const SPREADSHEET_EPOCH = '1899-12-30';
const TIME_OF_DAY = /[t\s,]+\d{1,2}:\d{2}.*$/;
const QUOTES = /^['"‘“]+|['"”]+$/g;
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

function inLikelyYear(month: string, day: string, { near, latest }: YearHint): Day | null {
  const distance = (one: Day): number => Math.abs(daysBetween(near, one));
  const days = [-1, 0, 1].flatMap(
    step => dayOf(String(Number(near.slice(0, 4)) + step), month, day) ?? [],
  );
  return days.filter(one => one <= latest).sort((a, b) => distance(a) - distance(b))[0] ?? null;
}

/** Three numbers, or two beside a month's name, in any of the usual orders. */
function fromParts(parts: string[], hint?: YearHint): DayReadings {
  const numbers = parts.filter(part => /^\d/.test(part));
  const words = parts.filter(part => !/^\d/.test(part));
  const [first = '', second = '', third = ''] = numbers;
  // The last name counts, since Spanish shortens both Tuesday and March to "mar".
  const month = words.map(monthNamed).findLast(Boolean);
  if (numbers.length === 2 && month) {
    const [year, day] = first.length === 4 ? [first, second] : [second, first];
    return only(dayOf(year, String(month), day));
  }
  if (hint && numbers.length === 1 && month) return only(inLikelyYear(String(month), first, hint));
  if (hint && numbers.length === 2 && words.length === 0) {
    return {
      day_first: inLikelyYear(second, first, hint),
      month_first: inLikelyYear(first, second, hint),
    };
  }
  if (numbers.length !== 3) return only(null);
  if (first.length === 4) return only(dayOf(first, second, third));
  return { day_first: dayOf(third, second, first), month_first: dayOf(third, first, second) };
}

/** Reads the day as written. A time or a time zone after it is dropped, never converted. */
export function readDay(cell: Cell, hint?: YearHint): DayReadings {
  const text = fold(String(cell).slice(0, 80)).replace(QUOTES, '').replace(TIME_OF_DAY, '');
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    return fromParts(addDays(SPREADSHEET_EPOCH, Number(text.slice(0, 5))).split('-'));
  }
  const packed = /^(20\d{2})([01]\d)(\d{2})$/.exec(text) ?? /^(\d{2})(\d{2})(20\d{2})$/.exec(text);
  const parts = packed?.slice(1) ?? text.match(/\d+|[a-z]+/g) ?? [];
  // A spreadsheet's number, such as 15.02, is an amount.
  const yearHint = typeof cell === 'number' ? undefined : hint;
  return fromParts(
    parts.filter(part => !FILLERS.has(part)),
    yearHint,
  );
}

/** The time in a cell as `HH:MM`, with `:SS` unless they are zero. Midnight stands for no time. */
export function readTime(text: string): string | null {
  const [, hours, minutes, seconds, half] =
    /(\d{1,2}):(\d\d)(:\d\d)?(?:\.\d+)? ?(?:([ap])\.? ?m)?/i.exec(text) ?? [];
  if (!hours) return null;
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  const time = `${String(hour).padStart(2, '0')}:${minutes}${seconds?.replace(':00', '') ?? ''}`;
  return time === '00:00' ? null : time;
}

const DAY_IN_TITLE = /\d{1,4}[-/.]\d{1,2}[-/.]\d{2,4}|(?<![\d-])20\d\d(?![\d-])/g;

/** The last day or year that a file's titles mention, or else the latest day that it could hold. */
export function yearHintOf(titles: SpreadsheetRow[], latest: Day): YearHint {
  const written = titles.flatMap(({ cells }) => cells.join(' ').match(DAY_IN_TITLE) ?? []);
  const days = written
    .flatMap(text => Object.values(readDay(text.length === 4 ? `${text}-07-01` : text)))
    .flatMap(day => (day && day.slice(0, 4) <= latest.slice(0, 4) ? day : []));
  return { near: days.sort().at(-1) ?? latest, latest };
}
