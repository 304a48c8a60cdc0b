import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { SPREADSHEET_LIMITS } from '@portal/contract';
import pLimit from 'p-limit';
import { besideCode } from '../paths';
import { ALLOCATOR } from '../runtime/lean';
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
const HEAP_FLAGS = ['--max-old-space-size=192', '--optimize-for-size', '--single-threaded'];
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
  const reader = spawn(
    process.execPath,
    [...HEAP_FLAGS, besideCode('assets/read-workbook.mjs'), options],
    { timeout: TIMEOUT_MS, stdio: ['pipe', 'pipe', 'ignore'], env: { TZ: 'UTC', ...ALLOCATOR } },
  );
  // A reader that stops early breaks the pipe, and its exit status already says so.
  reader.stdin.on('error', () => {}).end(input);
  const lines: string[] = [];
  let characters = 0;
  createInterface(reader.stdout).on('line', line => {
    // One long text that many cells share is small in the file, and large once it is written out.
    if ((characters += line.length) > SPREADSHEET_LIMITS.unpackedBytes) reader.kill();
    else lines.push(line);
  });
  const [code, signal] = await once(reader, 'close');
  // A signal ends a reader that ran out of memory or time.
  if (signal || reader.killed) throw tooHeavy();
  if (code !== 0) throw notASpreadsheet();
  const parts = lines.map(line => JSON.parse(line) as Answer);
  const refusal = parts.find(part => 'refused' in part);
  return refusal ?? { rows: parts.flatMap(part => ('rows' in part ? part.rows : [])) };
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
