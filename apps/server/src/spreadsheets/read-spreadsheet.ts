import { eachPaced } from '../runtime/pace';
import { columnLetters, type SpreadsheetRow, tidy } from './cells';
import { findHeadings, TITLE_ROWS, type Vocabulary } from './headings';
import { readWorkbook } from './read-workbook';
import { noRows, tooManyRows } from './refusals';

export interface Spreadsheet {
  /** A column with no heading goes by its letter. */
  headings: string[];
  /** How many columns the row of headings spans. */
  headedWidth: number;
  /** The filled rows above the table. */
  titles: SpreadsheetRow[];
  /** The filled rows below the headings. */
  rows: SpreadsheetRow[];
}

const HEADING_CHARACTERS = 60;

async function readRows(
  bytes: Buffer,
  maxRows: number,
  vocabulary: Vocabulary,
): Promise<SpreadsheetRow[] | null> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === '504b0304') return readWorkbook(bytes, 'zip', maxRows);
  if (signature === 'd0cf11e0') return readWorkbook(bytes, 'xls', maxRows);
  // Loaded on first use: the encoding models are large, and most processes never need them.
  const { readText } = await import('./read-text');
  return readText(bytes, maxRows, vocabulary);
}

/** Reads a file in any of the formats, told apart by content, and finds the table below any titles. */
export async function readSpreadsheet(
  bytes: Buffer,
  maxRows: number,
  vocabulary: Vocabulary,
): Promise<Spreadsheet> {
  if (bytes.length === 0) throw noRows();
  const all = await readRows(bytes, maxRows + TITLE_ROWS, vocabulary);
  if (!all) throw tooManyRows(maxRows);
  await eachPaced(all, row => (row.cells = row.cells.map(tidy)));

  const { index, hasHeadings } = findHeadings(all, vocabulary);
  const titles = hasHeadings ? (all[index]?.cells ?? []) : [];
  const repeatsTitles = ({ cells }: SpreadsheetRow): boolean =>
    hasHeadings && titles.every((title, position) => title === cells[position]);
  const rows = all.slice(index).filter(row => !repeatsTitles(row));
  if (rows.length === 0) throw noRows();
  if (rows.length > maxRows) throw tooManyRows(maxRows);

  const width = rows.reduce((widest, row) => Math.max(widest, row.cells.length), titles.length);
  const headings = Array.from(
    { length: width },
    (_, at) => String(titles[at] ?? '').slice(0, HEADING_CHARACTERS) || columnLetters(at),
  );
  return { headings, headedWidth: titles.length || width, titles: all.slice(0, index), rows };
}
