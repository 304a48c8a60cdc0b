import { type Columns, SPREADSHEET_LIMITS } from '@portal/contract';
import { type Cell, type SpreadsheetRow, wordKey } from './cells';

/** The headings that each field is known by, the likeliest first, as `wordKey` writes them. */
export type Vocabulary<Field extends string = string> = Record<Field, string[]>;

/** The headings are looked for in this many rows. */
export const TITLE_ROWS = 50;

const LONGEST_HEADING = 80;

/** Makes a vocabulary from lists separated by commas. */
export function vocabularyOf<Field extends string>(
  lists: Record<Field, string>,
): Vocabulary<Field> {
  const entries = Object.entries<string>(lists).map(([field, list]) => [
    field,
    list.split(',').map(wordKey),
  ]);
  return Object.fromEntries(entries) as Vocabulary<Field>;
}

/** `Amount (USD)` and `Amount USD` are both `amount`. */
function headingKeys(cell: Cell): string[] {
  const heading = String(cell).slice(0, LONGEST_HEADING).trim();
  return [heading, heading.replace(/\s*[([].*$|(?<=[a-z]) [A-Z]{3}$/, '')].map(wordKey);
}

export function suggestColumns<Field extends string>(
  headings: Cell[],
  vocabulary: Vocabulary<Field>,
): Columns<Field> {
  const unused = new Map(headings.map((heading, position) => [position, headingKeys(heading)]));
  const columns: Columns<Field> = {};
  for (const field of Object.keys(vocabulary) as Field[]) {
    const [position] = vocabulary[field].flatMap(known =>
      [...unused].filter(([, keys]) => keys.includes(known)).map(([at]) => at),
    );
    if (position === undefined) continue;
    columns[field] = position;
    unused.delete(position);
  }
  return columns;
}

interface Found {
  /** Where in `rows` the table starts. */
  index: number;
  /** False when that row is already data. */
  hasHeadings: boolean;
  score: number;
}

const isFigure = (cell: Cell): boolean => /^\W*\d/.test(String(cell));
const isData = ({ cells }: SpreadsheetRow): boolean =>
  cells.filter(cell => /^\W*\d[^a-z]*$/i.test(String(cell))).length >= 2 &&
  cells.some(cell => /\d[-/.]\d+[-/.]\d|\d[.,]\d\d$/.test(String(cell)));
const startsWithDay = ({ cells }: SpreadsheetRow): boolean =>
  cells.length > 2 && /^\W?\d+[-/.]\d+[-/.]\d+/.test(String(cells[0]));

/** The row with the most known headings or, in a language that we don't know, the first widest one. */
export function findHeadings(rows: SpreadsheetRow[], vocabulary: Vocabulary): Found {
  let best: Found = { index: 0, hasHeadings: true, score: 0 };
  for (const [index, row] of rows.slice(0, TITLE_ROWS).entries()) {
    const cells = row.cells
      .slice(0, SPREADSHEET_LIMITS.columns)
      .filter(cell => String(cell).trim() !== '');
    // A line of data can read "Deposit" and "Name" too.
    const known = isData(row) ? 0 : Object.keys(suggestColumns(cells, vocabulary)).length;
    const words = !cells.some(isFigure);
    // One known word is no row of headings: a title block often has "Date" beside a date.
    const score = known >= 2 ? 1000 * known + cells.length : cells.length * (words ? 2 : 1);
    if (score > best.score) best = { index, hasHeadings: known >= 2 || words, score };
  }
  // With no headings, the widest row need not be the first of the data.
  const firstData = rows.slice(0, best.index).findIndex(row => isData(row) || startsWithDay(row));
  return best.hasHeadings || firstData < 0 ? best : { ...best, index: firstData };
}
