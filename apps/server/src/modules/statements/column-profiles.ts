import { eachPaced } from '../../runtime/pace';
import { readAmount } from '../../spreadsheets/amounts';
import { type Cell, textOf } from '../../spreadsheets/cells';
import { readDay } from '../../spreadsheets/days';
import type { Spreadsheet } from '../../spreadsheets/read-spreadsheet';
import { isCurrencyCode } from './marks';

const SAMPLE_ROWS = 200;
const DISTINCT_KEPT = 40;
/** Any year will do to tell whether 15/02 is a day. */
const ANY_YEAR = { near: '2024-07-01', latest: '2024-12-31' } as const;

/** What one column holds, in the rows that have a date. */
export interface Profile {
  position: number;
  heading: string;
  /** The first rows' cells, and each as an amount where it is one. */
  cells: string[];
  figures: (number | null)[];
  /** The share of those rows that are filled, and of the filled ones that are days or amounts. */
  filled: number;
  days: number;
  amounts: number;
  /** From the whole file, since one pending line may come late. Cut off once there are many. */
  distinct: Set<string>;
}

/** Numbers such as 25.10 and 46461 could be days, but are not taken for them unaided. */
function isWrittenDay(cell: Cell = ''): boolean {
  if (/^\d{1,5}([.,]\d+)?$/.test(String(cell))) return false;
  return Object.values(readDay(cell, ANY_YEAR)).some(Boolean);
}

function figureOf(cell: Cell, digits: number): number | null {
  const text = typeof cell === 'number' ? cell : textOf(cell);
  // TRX-1 is a reference, though USD-1 is an amount.
  const letters = /[A-Z]{3}/.exec(String(text))?.[0];
  if (letters && !isCurrencyCode(letters)) return null;
  const readings = ([undefined, '.'] as const).map(mark => readAmount(text, digits, mark));
  return readings.flatMap(parsed => (parsed.ok ? parsed.amount : []))[0] ?? null;
}

export async function profileColumns(table: Spreadsheet, digits: number): Promise<Profile[]> {
  const first = table.rows.slice(0, SAMPLE_ROWS);
  const dated = first.filter(row => row.cells.some(isWrittenDay));
  const sample = dated.length > 0 ? dated : first;
  const profiles = table.headings.map((heading, position): Profile => {
    const raw = sample.map(row => row.cells[position] ?? '');
    const filled = raw.filter(cell => !/^[-–—]?$/.test(String(cell)));
    const figures = raw.map(cell => figureOf(cell, digits));
    const share = (count: number): number => count / Math.max(1, filled.length);
    return {
      ...{ position, heading, figures, cells: raw.map(textOf), distinct: new Set<string>() },
      filled: filled.length / sample.length,
      days: share(filled.filter(isWrittenDay).length),
      amounts: share(figures.filter(figure => figure !== null).length),
    };
  });
  // Titles and totals are narrower than the lines, and their words are no marks.
  const width = Math.min(...sample.map(row => row.cells.length));
  const lines = [
    ...sample,
    ...table.rows.slice(SAMPLE_ROWS).filter(row => row.cells.length >= width),
  ];
  await eachPaced(lines, ({ cells }) => {
    for (const { position, distinct } of profiles) {
      const cell = cells[position] ?? '';
      if (cell !== '' && distinct.size < DISTINCT_KEPT) distinct.add(textOf(cell));
    }
  });
  return profiles;
}
