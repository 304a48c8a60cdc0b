import { type Day, isDay } from '@portal/contract';

export interface CellNote {
  text: string;
  day?: Day;
}

/** A customer's notes in one cell: `2027-01-06: Has a dog | 2027-02-01: Moving soon`. */
export function notesCell(notes: CellNote[]): string {
  return notes.map(({ day, text }) => (day ? `${day}: ${text}` : text)).join(' | ');
}

/** Any other text is one note, with no day. */
export function notesIn(cell: string): CellNote[] {
  return cell.split(/ \| (?=20\d\d-\d\d-\d\d: )/).map(text => {
    const [, day = '', rest = ''] = /^(20\d\d-\d\d-\d\d): (.+)$/.exec(text) ?? [];
    return isDay(day) ? { day, text: rest } : { text };
  });
}
