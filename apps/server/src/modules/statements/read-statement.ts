import {
  addDays,
  type Columns,
  type Day,
  type SpreadsheetLayout,
  type SpreadsheetPreview,
  type StatementField,
  VALUE_QUESTIONS,
} from '@portal/contract';
import { sha256 } from '../../adapters/secrets';
import { branchTime } from '../../billing/branch-time';
import type { Db } from '../../db/types';
import type { Message } from '../../i18n/catalogue';
import type { Reader } from '../../i18n/reader';
import type { Context } from '../../runtime/context';
import { wordKey } from '../../spreadsheets/cells';
import { yearHintOf } from '../../spreadsheets/days';
import { suggestColumns } from '../../spreadsheets/headings';
import type { Spreadsheet } from '../../spreadsheets/read-spreadsheet';
import { Sheet } from '../../spreadsheets/sheet';
import type { SpreadsheetUpload } from '../branches/spreadsheet-upload';
import { accountForUpload } from './bank-accounts';
import { profileColumns } from './column-profiles';
import { type Line, type Lines, noLines } from './lines';
import { DAYS_AHEAD, type StatementSheet } from './movements';
import { addGuards, proposeColumns } from './propose-columns';
import { type Reading, readLines } from './read-lines';
import { findReturns } from './returns';
import { STATEMENT_VOCABULARY } from './vocabulary';

export interface ReadTable extends Lines {
  preview: SpreadsheetPreview;
  /** What to remember for the account's next file like this one. */
  layout: SpreadsheetLayout;
  /** The deposits that the file itself shows being taken back. */
  returned: Set<Line>;
}

export interface ReadStatement extends ReadTable {
  /** Undefined until the branch's first upload opens its account. */
  accountId: string | undefined;
  /** Names the bank's format, so that an account can have several. */
  headingsHash: string;
  remembered: boolean;
}

const isComplete = (sheet: StatementSheet): boolean =>
  sheet.has('date') &&
  (sheet.has('amount') || sheet.has('credit')) &&
  (sheet.has('description') || sheet.has('reference') || sheet.has('details'));

const byDay = (one: { day: Day }, other: { day: Day }): number =>
  one.day < other.day ? -1 : Number(one.day > other.day);

/** Reads a table as a statement, with no I/O. */
export async function readTable(
  table: Spreadsheet,
  { today, unit, answers }: Omit<Reading, 'proposed'>,
  reader: Reader,
): Promise<ReadTable> {
  const profiles = await profileColumns(table, unit.currencyDigits);
  const named: Columns<StatementField> =
    answers.columns ?? suggestColumns(table.headings, STATEMENT_VOCABULARY);
  const chosen = answers.columns ? named : proposeColumns(profiles, named);
  const columns = answers.onlyTheseColumns ? chosen : addGuards(profiles, chosen);
  const sheet = new Sheet<StatementField>(table, columns, answers, unit.currencyDigits, reader);
  sheet.yearHint = yearHintOf(table.titles, addDays(today, DAYS_AHEAD));
  const unread = (missing: Message): ReadTable => ({
    ...noLines(),
    ...{ preview: sheet.preview(missing), layout: sheet.layout, returned: new Set() },
  });
  if (!isComplete(sheet)) return unread(words => words.statements.missingColumns);

  const proposed = named.amount === undefined && named.credit === undefined;
  const { meanings, signed, ...lines } = await readLines(sheet, { today, unit, answers, proposed });
  const asked = VALUE_QUESTIONS.map(about => meanings[about]);
  const crowded = asked.find(one => one.tooMany);
  if (crowded) return unread(words => words.statements.tooManyValues(crowded.column));
  const preview = sheet.preview(null);
  preview.questions.push(...asked.flatMap(one => one.questions(reader)));
  const layout: SpreadsheetLayout = {
    ...sheet.layout,
    onlyTheseColumns: answers.onlyTheseColumns,
    signed: (signed && !sheet.has('credit')) || answers.signed,
  };
  for (const about of VALUE_QUESTIONS) layout[about] = meanings[about].remembered;
  const { returned } = await findReturns(
    lines.deposits.toSorted(byDay),
    lines.withdrawals.toSorted(byDay),
  );
  return { ...lines, preview, layout, returned: new Set(returned.keys()) };
}

async function savedLayout(
  db: Db,
  accountId: string,
  headingsHash: string,
): Promise<SpreadsheetLayout> {
  const saved = await db
    .selectFrom('account_layouts')
    .select('layout')
    .where('accountId', '=', accountId)
    .where('headingsHash', '=', headingsHash)
    .executeTakeFirst();
  return saved ? (JSON.parse(saved.layout) as SpreadsheetLayout) : {};
}

/** Reads an upload as staff asked, or else as they confirmed last time, or else as the file suggests. */
export async function readStatement(
  { db, clock }: Context,
  { branch, table, layout: asked, fields }: SpreadsheetUpload,
  reader: Reader,
): Promise<ReadStatement> {
  const account = await accountForUpload(db, branch, fields.get('accountId'));
  const headingsHash = sha256(table.headings.map(wordKey).join());
  const saved = account ? await savedLayout(db, account.id, headingsHash) : {};
  const answers = { ...saved, ...asked };
  for (const about of VALUE_QUESTIONS) answers[about] = { ...saved[about], ...asked[about] };
  if (asked.columns)
    Object.assign(answers, { signed: false, onlyTheseColumns: asked.onlyTheseColumns });
  const { today } = branchTime(clock.now(), branch.timezone);
  return {
    ...(await readTable(table, { today, unit: branch, answers }, reader)),
    accountId: account?.id,
    headingsHash,
    remembered: Boolean(saved.columns) && !asked.columns,
  };
}
