import type { Day, StatementField, SpreadsheetLayout, SpreadsheetPreview } from '@portal/contract';
import { sha256 } from '../../adapters/secrets';
import { branchTime } from '../../billing/branch-time';
import type { Db } from '../../db/types';
import type { Reader, Text } from '../../i18n/reader';
import type { Context } from '../../runtime/context';
import { wordKey } from '../../spreadsheets/cells';
import { suggestColumns } from '../../spreadsheets/headings';
import { Sheet } from '../../spreadsheets/sheet';
import type { SpreadsheetUpload } from '../branches/spreadsheet-upload';
import { type Lines, missingColumns, readLines } from './read-lines';
import { STATEMENT_VOCABULARY } from './vocabulary';

export interface ReadStatement extends Lines {
  preview: SpreadsheetPreview;
  /** Says which columns are still to be chosen. */
  missing: Text | null;
  layout: SpreadsheetLayout;
  /** Names the bank's format, so that a branch can have several. */
  headingsHash: string;
  remembered: boolean;
  firstDay: Day | null;
  lastDay: Day | null;
}

async function savedLayout(
  db: Db,
  branchId: string,
  headingsHash: string,
): Promise<SpreadsheetLayout> {
  const saved = await db
    .selectFrom('statement_layouts')
    .select('layout')
    .where('branchId', '=', branchId)
    .where('headingsHash', '=', headingsHash)
    .executeTakeFirst();
  return saved ? (JSON.parse(saved.layout) as SpreadsheetLayout) : {};
}

/** Reads an upload as staff asked, or else as they confirmed last time, or else as its headings suggest. */
export async function readStatement(
  { db, clock }: Context,
  { branch, table, layout: asked }: SpreadsheetUpload,
  reader: Reader,
): Promise<ReadStatement> {
  const headingsHash = sha256(table.headings.map(wordKey).join());
  const saved = await savedLayout(db, branch.id, headingsHash);
  const answers = { ...saved, ...asked };
  const columns = answers.columns ?? suggestColumns(table.headings, STATEMENT_VOCABULARY);
  const sheet = new Sheet<StatementField>(table, columns, answers, branch.currencyDigits, reader);
  const missing = missingColumns(sheet);
  const lines = missing
    ? { deposits: [], otherDays: [] }
    : await readLines(sheet, branchTime(clock.now(), branch.timezone).today);
  const days = [...new Set([...lines.deposits.map(line => line.day), ...lines.otherDays])].sort();
  return {
    ...lines,
    preview: sheet.preview(missing),
    missing,
    layout: sheet.layout,
    headingsHash,
    remembered: Boolean(saved.columns) && !asked.columns,
    firstDay: days[0] ?? null,
    lastDay: days.at(-1) ?? null,
  };
}
