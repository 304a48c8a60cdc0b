import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { SPREADSHEET_LIMITS } from '@portal/contract';
import { CsvError, type Options, parse } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import type { SpreadsheetRow } from './cells';
import { findHeadings, TITLE_ROWS, type Vocabulary } from './headings';
import { brokenQuotes, tooManyColumns } from './refusals';

const DELIMITERS = ['\t', ';', ',', '|'];
const CHUNK_BYTES = 32 * 1024;

const LENIENT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

/** The delimiter that brings out the headings. Counting characters would mistake decimal commas. */
function delimiterOf(start: Buffer, vocabulary: Vocabulary): string {
  const trials = DELIMITERS.map(delimiter => {
    const options = { ...LENIENT, delimiter, to: TITLE_ROWS, skip_records_with_error: true };
    const rows = parseAtOnce(start, options).map((cells, at) => ({ number: at + 1, cells }));
    return { delimiter, score: findHeadings(rows, vocabulary).score };
  });
  return trials.reduce((best, trial) => (trial.score > best.score ? trial : best)).delimiter;
}

async function* chunksOf(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
    await setImmediate();
  }
}

/** The filled rows of UTF-8 text, or null as soon as there are more than `maxRows`. */
export async function readCsv(
  text: Buffer,
  maxRows: number,
  vocabulary: Vocabulary,
): Promise<SpreadsheetRow[] | null> {
  const delimiter = delimiterOf(text.subarray(0, CHUNK_BYTES), vocabulary);
  const parser = parse({ ...LENIENT, delimiter });
  const rows: SpreadsheetRow[] = [];
  let number = 0;
  try {
    for await (const cells of Readable.from(chunksOf(text)).pipe(parser) as AsyncIterable<
      string[]
    >) {
      number++;
      const width = cells.findLastIndex(cell => cell.trim() !== '') + 1;
      if (width > SPREADSHEET_LIMITS.columns) throw tooManyColumns();
      if (width > 0) rows.push({ number, cells: cells.slice(0, width) });
      if (rows.length > maxRows) return null;
    }
  } catch (error) {
    throw error instanceof CsvError ? brokenQuotes(parser.info.records + 1) : error;
  }
  return rows;
}
