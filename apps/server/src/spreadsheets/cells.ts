import { fold } from '../fold';

/** Only a workbook has number cells. They mean one thing whatever the decimal mark. */
export type Cell = string | number;

export interface SpreadsheetRow {
  /** From 1, as a spreadsheet shows it. */
  number: number;
  cells: Cell[];
}

/** More than any field keeps. It bounds the work that one cell can cause. */
const CELL_CHARACTERS = 1000;

/** One line of text: no control characters, direction marks or runs of spaces. */
export function tidy(cell: Cell): Cell {
  if (typeof cell === 'number') return cell;
  return cell
    .slice(0, CELL_CHARACTERS)
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim()
    .normalize();
}

/** A cell's text, without the `'…` or `="…"` that keeps a spreadsheet from computing it. */
export function textOf(cell: Cell): string {
  return String(cell).replace(/^'(?=[-=+@\d])|^="(.*)"$/, '$1');
}

/** A heading or a keyword without case, accents, punctuation or spaces. */
export function wordKey(cell: Cell): string {
  return fold(String(cell)).replace(/[^\p{L}\p{N}]/gu, '');
}

/** `A` for 0 and `AA` for 26. */
export function columnLetters(position: number): string {
  const last = String.fromCharCode(65 + (position % 26));
  return position < 26 ? last : columnLetters(Math.floor(position / 26) - 1) + last;
}

/** Whether a row is labelled as a sum. Callers also check that it lacks what a real row has. */
export function hasTotalLabel({ cells }: SpreadsheetRow): boolean {
  return cells.some(cell => /^(grand?|sub)?(total|sum(as?)?$)/.test(wordKey(cell)));
}
