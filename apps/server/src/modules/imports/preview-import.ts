import type { CustomerField, ImportPreview } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import type { BranchRow, PlanRow } from '../../db/tables/branches';
import type { Reader } from '../../i18n/reader';
import type { Context } from '../../runtime/context';
import { eachPaced } from '../../runtime/pace';
import { hasTotalLabel, type SpreadsheetRow } from '../../spreadsheets/cells';
import { suggestColumns } from '../../spreadsheets/headings';
import { Sheet } from '../../spreadsheets/sheet';
import type { SpreadsheetUpload } from '../branches/spreadsheet-upload';
import { inScope, type Scope } from '../caller';
import { routerKeyOf } from './identity';
import { routerUserHolders } from './on-file';
import { type CustomerSheet, type Entry, finderOf, readEntry, says } from './read-customer';
import { recognise } from './recognise';
import { Tally } from './tally';
import { CUSTOMER_VOCABULARY, isTotalLabel } from './vocabulary';

/** For a row with no plan: whether it is a total, with or without its label, or a row of units. */
function isRemark(sheet: CustomerSheet, row: SpreadsheetRow): boolean {
  const name = sheet.text(row, 'name');
  if (hasTotalLabel(row)) return isTotalLabel(name);
  if (name || sheet.text(row, 'plan')) return false;
  return row === sheet.table.rows.at(-1) || !/\d/.test(row.cells.join());
}

/** The rows of this branch that read well, and how many belong to each of the caller's other branches. */
async function readRows(
  sheet: CustomerSheet,
  branch: BranchRow,
  branches: BranchRow[],
  plans: PlanRow[],
): Promise<{ entries: Entry[]; otherBranches: ImportPreview['otherBranches'] }> {
  const [plansNamed, branchesNamed] = [finderOf(plans), finderOf(branches)];
  const entries: Entry[] = [];
  const elsewhere = new Map<string, number>();
  await sheet.survey(
    ['firstDueDate', 'debtSince', 'promisedDate'],
    ['debt', 'credit', 'monthlyPrice'],
  );
  await eachPaced(sheet.table.rows, row => {
    const named = plansNamed(sheet.text(row, 'plan'));
    if (named.length === 0 && isRemark(sheet, row)) return sheet.ignore(row);
    if (!sheet.isAligned(row)) return;
    const [home, namesake] = sheet.isBlank(row, 'branch')
      ? [branch]
      : branchesNamed(sheet.text(row, 'branch'));
    if (!home || namesake)
      return void sheet.fault(row, 'branch', says(home ? 'twoBranches' : 'noBranch'));
    if (home.id !== branch.id)
      return void elsewhere.set(home.name, (elsewhere.get(home.name) ?? 0) + 1);
    const entry = readEntry(sheet, row, named);
    if (entry) entries.push(entry);
  });
  return { entries, otherBranches: [...elsewhere].map(([name, rows]) => ({ name, rows })) };
}

/** Reads a customer list and stores nothing. What can be added or updated comes back, to be sent again. */
export async function previewImport(
  { db, clock }: Context,
  scope: Scope,
  { branch, table, layout }: SpreadsheetUpload,
  reader: Reader,
): Promise<ImportPreview> {
  const columns = layout.columns ?? suggestColumns(table.headings, CUSTOMER_VOCABULARY);
  const sheet = new Sheet<CustomerField>(table, columns, layout, branch.currencyDigits, reader);
  const readable =
    sheet.has('name') && sheet.has('plan') && (sheet.has('dueDay') || sheet.has('firstDueDate'));
  const plans = await db
    .selectFrom('plans')
    .selectAll()
    .where('branchId', '=', branch.id)
    .execute();
  const branches = await db
    .selectFrom('branches')
    .selectAll()
    .where(inScope(scope, 'id'))
    .execute();
  const { entries, otherBranches } = readable
    ? await readRows(sheet, branch, branches, plans)
    : { entries: [], otherBranches: [] };

  const verdicts = await recognise(db, branch.id, entries);
  const routerUsers = await routerUserHolders(
    db,
    entries.flatMap(({ customer }) =>
      customer.routerUser ? routerKeyOf(customer.routerUser) : [],
    ),
  );
  const { today } = branchTime(clock.now(), branch.timezone);
  const tally = new Tally(sheet, {
    reader,
    unit: branch,
    plans,
    branchId: branch.id,
    today,
    routerUsers,
  });
  await eachPaced(entries, entry => tally.add(entry, verdicts.get(entry) ?? { is: 'new' }));

  const preview = sheet.preview(null);
  return {
    ...preview,
    problems: preview.problems.toSorted((one, other) => one.row - other.row),
    missingColumns: readable ? null : reader.words.records.import.missingColumns,
    otherBranches,
    ...tally.found,
  };
}
