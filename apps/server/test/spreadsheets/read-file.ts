import type { SpreadsheetLayout } from '@portal/contract';
import { Reader } from '../../src/i18n/reader';
import { readTable } from '../../src/modules/statements/read-statement';
import { STATEMENT_VOCABULARY } from '../../src/modules/statements/vocabulary';
import { readSpreadsheet } from '../../src/spreadsheets/read-spreadsheet';

/** Reads a file for a USD account on 6 January 2027, with no server. */
export async function readFile(file: string, answers: SpreadsheetLayout = {}) {
  const table = await readSpreadsheet(Buffer.from(file), 1000, STATEMENT_VOCABULARY);
  const unit = { currency: 'USD', currencyDigits: 2 };
  const read = await readTable(table, { today: '2027-01-06', unit, answers }, new Reader());
  return {
    ...read,
    ...read.preview,
    open: read.preview.questions.filter(({ answer }) => answer === null),
    /** Each deposit that stands, as `day amount`. */
    found: read.deposits
      .filter(line => !read.returned.has(line))
      .map(({ day, amount }) => `${day} ${amount}`)
      .sort(),
  };
}
