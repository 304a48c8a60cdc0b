import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import type { SpreadsheetRow } from './cells';
import type { Vocabulary } from './headings';
import { readCsv } from './read-csv';
import { readWorkbook } from './read-workbook';
import { notASpreadsheet } from './refusals';

const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'];

function decode(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length,
  });
  if (!encoding || !iconv.encodingExists(encoding)) throw notASpreadsheet();
  return iconv.decode(bytes, encoding);
}

/** Reads a file that is text: OFX, a web page or XML named as a spreadsheet, or else CSV. */
export function readText(
  bytes: Buffer,
  maxRows: number,
  vocabulary: Vocabulary,
): Promise<SpreadsheetRow[] | null> {
  const text = decode(bytes);
  const start = text.slice(0, 4096).trimStart();
  if (start.startsWith('%PDF')) throw notASpreadsheet();
  if (/^(OFXHEADER|<)/.test(start) && start.includes('<OFX>'))
    return readWorkbook(text, 'ofx', maxRows);
  if (!/^<[!?a-z]/i.test(start)) return readCsv(Buffer.from(text), maxRows, vocabulary);
  if (/<(ss:)?Workbook/.test(start)) return readWorkbook(text, 'xml', maxRows);
  if (!/<table/i.test(text)) throw notASpreadsheet();
  return readWorkbook(text, 'html', maxRows);
}
