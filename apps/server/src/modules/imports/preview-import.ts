import type { CustomerField, ImportedCustomer, ImportPreview } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import type { Reader, Text } from '../../i18n/reader';
import type { Context } from '../../runtime/context';
import { eachPaced } from '../../runtime/pace';
import { hasTotalLabel, type SpreadsheetRow } from '../../spreadsheets/cells';
import { suggestColumns } from '../../spreadsheets/headings';
import { Sheet } from '../../spreadsheets/sheet';
import type { SpreadsheetUpload } from '../branches/spreadsheet-upload';
import { type CustomerSheet, planFinder, readAccount, readPerson } from './read-customer';
import { type Identity, identityOf, Roster, rosterOf } from './roster';
import { CUSTOMER_VOCABULARY } from './vocabulary';

const MISSING: Text = {
  en: 'Choose the columns that hold the name, the plan, and the due day or the first due date.',
  es: 'Elige las columnas del nombre, del plan y del día de pago o el primer vencimiento.',
};

const NUMBER_TAKEN: Text = {
  en: 'A customer with another name already has this old number.',
  es: 'Un cliente con otro nombre ya tiene este número anterior.',
};

function repeats(row: number): Text {
  return {
    en: `This is the same customer as row ${row}. If they are two, give each an old number of their own.`,
    es: `Es el mismo cliente que en la fila ${row}. Si son dos, da a cada uno su propio número anterior.`,
  };
}

/** A total, with or without its label, or a row of units. A customer called Total Gym has a plan. */
function isRemark(sheet: CustomerSheet, row: SpreadsheetRow, hasPlan: boolean): boolean {
  if (hasPlan) return false;
  if (hasTotalLabel(row)) return true;
  if (sheet.text(row, 'name') || sheet.text(row, 'plan')) return false;
  return row === sheet.table.rows.at(-1) || !/\d/.test(row.cells.join());
}

/** Reads a customer list and stores nothing. The rows that are ready come back, to be imported. */
export async function previewImport(
  { db, clock }: Context,
  { branch, table, layout }: SpreadsheetUpload,
  reader: Reader,
): Promise<ImportPreview> {
  const columns = layout.columns ?? suggestColumns(table.headings, CUSTOMER_VOCABULARY);
  const sheet = new Sheet<CustomerField>(table, columns, layout, branch.currencyDigits, reader);
  const found = { customers: [] as ImportedCustomer[], known: 0, debt: 0, credit: 0 };
  const dated = sheet.has('dueDay') || sheet.has('firstDueDate');
  if (!sheet.has('name') || !sheet.has('plan') || !dated)
    return { ...sheet.preview(MISSING), ...found };

  const { today } = branchTime(clock.now(), branch.timezone);
  const plansNamed = planFinder(
    await db
      .selectFrom('plans')
      .selectAll()
      .where('branchId', '=', branch.id)
      .where('active', '=', 1)
      .execute(),
  );
  const existing = await rosterOf(db, branch.id);
  const earlierRows = new Roster<Identity & { row: number }>();
  await sheet.survey(['firstDueDate'], ['debt', 'credit']);

  /** Whether a person is new. A customer who is already here is counted, and nothing of theirs changes. */
  function isNew(row: SpreadsheetRow, identity: Identity): boolean {
    const field = identity.numberKey === null ? 'name' : 'legacyNumber';
    const earlier = earlierRows.find(identity);
    if (earlier) return sheet.fault(row, field, repeats(earlier.row)) ?? false;
    earlierRows.add({ ...identity, row: row.number });
    const here = existing.find(identity);
    if (here?.nameKey === identity.nameKey) found.known++;
    else if (here) sheet.fault(row, field, NUMBER_TAKEN);
    return !here;
  }

  await eachPaced(table.rows, row => {
    if (isRemark(sheet, row, plansNamed(sheet.text(row, 'plan')).length > 0))
      return sheet.ignore(row);
    if (!sheet.isAligned(row)) return;
    const person = readPerson(sheet, row);
    if (person && !isNew(row, identityOf(person))) return;
    const account = readAccount(sheet, row, plansNamed, today);
    if (!person || !account) return;
    found.customers.push({ ...person, ...account });
    found[account.openingBalance > 0 ? 'debt' : 'credit'] += Math.abs(account.openingBalance);
  });
  return { ...sheet.preview(null), ...found };
}
