import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { SPREADSHEET_LIMITS } from '@portal/contract';
import pLimit from 'p-limit';
import { besideCode } from '../paths';
import type { SpreadsheetRow } from './cells';
import {
  notASpreadsheet,
  severalAccounts,
  tooHeavy,
  tooManyColumns,
  unpacksTooLarge,
} from './refusals';

/** `zip` is xlsx or ods, and `xml` is the spreadsheet format of Office 2003. */
export type WorkbookFormat = 'zip' | 'xls' | 'html' | 'xml' | 'ofx';

/** A tight heap makes the reader collect its garbage, where it would otherwise grow. */
const HEAP_FLAGS = ['--max-old-space-size=192', '--max-semi-space-size=2'];
const TIMEOUT_MS = 60_000;
const oneAtATime = pLimit(1);

const REFUSALS = {
  unpackedBytes: unpacksTooLarge,
  columns: tooManyColumns,
  accounts: severalAccounts,
};

type Answer = { rows: SpreadsheetRow[] } | { refused: keyof typeof REFUSALS | 'rows' };

async function runReader(
  input: Buffer | string,
  format: WorkbookFormat,
  rows: number,
): Promise<Answer> {
  const options = JSON.stringify({ ...SPREADSHEET_LIMITS, rows, format });
  const running = promisify(execFile)(
    process.execPath,
    [...HEAP_FLAGS, besideCode('assets/read-workbook.mjs'), options],
    { timeout: TIMEOUT_MS, maxBuffer: SPREADSHEET_LIMITS.unpackedBytes, env: { TZ: 'UTC' } },
  );
  // A reader that stops early breaks the pipe, and its exit status already says so.
  running.child.stdin?.on('error', () => {}).end(input);
  // A signal ends a reader that ran out of memory or time.
  const { stdout } = await running.catch(({ signal }: { signal?: string }) =>
    Promise.reject(signal ? tooHeavy() : notASpreadsheet()),
  );
  return JSON.parse(stdout) as Answer;
}

/** The filled rows, or null when there are more than `maxRows`. */
export async function readWorkbook(
  input: Buffer | string,
  format: WorkbookFormat,
  maxRows: number,
): Promise<SpreadsheetRow[] | null> {
  const answer = await oneAtATime(() => runReader(input, format, maxRows));
  if ('rows' in answer) return answer.rows;
  if (answer.refused === 'rows') return null;
  throw REFUSALS[answer.refused]();
}
