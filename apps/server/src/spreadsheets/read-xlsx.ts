import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { SPREADSHEET_LIMITS } from '@portal/contract';
import pLimit from 'p-limit';
import { besideCode } from '../paths';
import type { SpreadsheetRow } from './cells';
import { notASpreadsheet, tooManyColumns, unpacksTooLarge } from './refusals';

const HEAP_MEGABYTES = 512;
const TIMEOUT_MS = 60_000;
const oneAtATime = pLimit(1);

type Answer = { rows: SpreadsheetRow[] } | { exceeded: 'unpackedBytes' | 'columns' | 'rows' };

export function isZip(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}

async function runReader(bytes: Buffer, rows: number): Promise<Answer> {
  const script = besideCode('assets/read-xlsx.mjs');
  const running = promisify(execFile)(
    process.execPath,
    [
      `--max-old-space-size=${HEAP_MEGABYTES}`,
      script,
      JSON.stringify({ ...SPREADSHEET_LIMITS, rows }),
    ],
    { timeout: TIMEOUT_MS, maxBuffer: SPREADSHEET_LIMITS.unpackedBytes, env: {} },
  );
  // A reader that stops early breaks the pipe, and its exit status already says so.
  running.child.stdin?.on('error', () => {}).end(bytes);
  const { stdout } = await running.catch(() => Promise.reject(notASpreadsheet()));
  return JSON.parse(stdout) as Answer;
}

/** The filled rows of the first filled sheet, or null when there are more than `maxRows`. */
export async function readXlsx(bytes: Buffer, maxRows: number): Promise<SpreadsheetRow[] | null> {
  const answer = await oneAtATime(() => runReader(bytes, maxRows));
  if ('rows' in answer) return answer.rows;
  if (answer.exceeded === 'rows') return null;
  throw answer.exceeded === 'columns' ? tooManyColumns() : unpacksTooLarge();
}
