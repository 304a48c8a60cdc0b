import { Readable } from 'node:stream';
import { amountToText, type ExportQuery } from '@portal/contract';
import { stringify } from 'csv-stringify/sync';

export interface Money {
  minorUnits: number;
  digits: number;
}

export type Value = string | number | Money | null;

export type Column<Row> = [heading: string, value: (row: Row) => Value];

/** Text that a spreadsheet would turn into a number and damage: 0042, a long phone number, 2345E678. */
const FRAGILE = /^(0\d+|\d{12,}|\d+e\d+)$/i;

function cellOf(value: Value): Value {
  return typeof value === 'string' && FRAGILE.test(value) ? `'${value}` : value;
}

/** Streams pages of rows as CSV that a spreadsheet opens as it is. The next page is read only on demand. */
export function csvStream<Row>(
  pages: AsyncIterable<Row[]>,
  columns: Column<Row>[],
  separator: ExportQuery['separator'],
): Readable {
  const [delimiter, decimalMark] = separator === 'comma' ? [',', '.'] : [';', ','];
  const write = (records: Value[][], bom: boolean): string =>
    stringify(records, {
      bom,
      delimiter,
      record_delimiter: 'windows',
      // Quoted, so that a spreadsheet that expects the other separator cannot start a cell mid-text.
      quoted_match: /[,;]/,
      escape_formulas: true,
      cast: {
        // A negative amount starts with a sign too, and must stay a number.
        object: money => ({
          value: amountToText(money.minorUnits as number, money.digits as number).replace(
            '.',
            decimalMark,
          ),
          escape_formulas: false,
          quoted_match: [],
        }),
      },
    });

  async function* chunks(): AsyncGenerator<string> {
    yield write([columns.map(([heading]) => heading)], true);
    for await (const rows of pages)
      yield write(
        rows.map(row => columns.map(([, value]) => cellOf(value(row)))),
        false,
      );
  }
  return Readable.from(chunks(), { objectMode: false });
}
