import { type Day, daysBetween, isDay, LIMITS } from '@portal/contract';
import { agreed, type Find, isSure, kindOf, type Page } from './page';

const KINDS = {
  other:
    /\bdue\b|venc|l.mite|\bnext\b|pr.xim|until|hasta|expir|valid|print|impres|generat|generad|descarg|download|consulta|\blast\b|.ltim|arriv|expected|estimad|llega|availab|disponib|period|since|\bby$|before|antes/,
  date: /date|fecha|\bwhen\b|cu.ndo|\b(on|el)$|\bd.a\b|time|realizad/,
};

const MONTHS = [
  'jan(?:uary)?|ene(?:ro)?',
  'feb(?:ruary|rero)?',
  'mar(?:ch|zo)?',
  'apr(?:il)?|abr(?:il)?',
  'mayo?',
  'jun[ei]?o?',
  'jul[yi]?o?',
  'aug(?:ust)?|ago(?:sto)?',
  'sept?(?:ember|iembre)?|set(?:iembre)?',
  'oct(?:ober|ubre)?',
  'nov(?:ember|iembre)?',
  'dec(?:ember)?|dic(?:iembre)?',
];
const MONTH = `(?<month>${MONTHS.join('|')})(?![a-z])\\.?`;
const DAY = '(?<day>\\d{1,2})(?:st|nd|rd|th)?';
const JOINT = ' ?(?:del?|of|[-/,.])? ?';
const YEAR = `(?:${JOINT}(?<year>20\\d\\d|\\d\\d(?![:.]\\d| ?h))(?!\\d))?`;

const PATTERNS = [
  '(?<year>20\\d\\d)[-/.](?<month>\\d\\d)[-/.](?<day>\\d\\d)(?!\\d)',
  '(?<day>\\d{1,2})(?<mark>[-/.])(?<month>\\d{1,2})\\k<mark>(?<year>20\\d\\d|\\d\\d)(?![\\d/]|-\\d{3})',
  `${DAY}${JOINT}${MONTH}${YEAR}`,
  `(?<!\\d ?(?:de )?)${MONTH} ?${DAY}(?![\\d:])${YEAR}`,
].map(source => new RegExp(`(?<![a-z\\d/]|\\d[-:.])${source}`, 'gi'));

const monthOf = (text: string): number =>
  Number(text) || MONTHS.findIndex(names => new RegExp(`^(${names})$`, 'i').test(text)) + 1;

export function inWindow(day: Day, today: Day): boolean {
  const age = daysBetween(day, today);
  return age >= 0 && age <= LIMITS.transferAgeDays;
}

/** 04/01 reads two ways, and a date with no year reads as any year's. The window decides, or nothing does. */
function dayOf({ match, words }: Find, today: Day): Day | null {
  const { day = '', month = '', year, mark } = match.groups ?? {};
  if (!isSure(words)) return null;
  const thisYear = Number(today.slice(0, 4));
  const years = year ? [2000 + (Number(year) % 100)] : [thisYear, thisYear - 1];
  const order = [monthOf(month), Number(day)];
  const orders = mark ? [order, order.toReversed()] : [order];
  const texts = years.flatMap(one =>
    orders.map(parts => [one, ...parts.map(part => String(part).padStart(2, '0'))].join('-')),
  );
  const days = [...new Set(texts)].filter(isDay).filter(one => one <= today);
  const recent = days.filter(one => inWindow(one, today));
  return agreed(recent.length > 0 || !year ? recent : days);
}

/** The day of the transfer. It may be older than the window, which a reviewer wants to know. */
export function readDate(page: Page, today: Day): Day | null {
  const finds = PATTERNS.flatMap(pattern => page.find(pattern));
  const ofKind = (kind: 'date' | undefined): Find[] =>
    finds.filter(find => kindOf(find, KINDS) === kind);
  const labelled = ofKind('date');
  return agreed((labelled.length > 0 ? labelled : ofKind(undefined)).map(one => dayOf(one, today)));
}
