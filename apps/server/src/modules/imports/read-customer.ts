import {
  check,
  type CustomerField,
  type Day,
  dayOfMonth,
  type ImportedCustomer,
  importedCustomerSchema,
  normalizeCode,
} from '@portal/contract';
import type { PlanRow } from '../../db/tables/branches';
import { fold } from '../../fold';
import type { Catalogue, Message } from '../../i18n/catalogue';
import { type SpreadsheetRow, wordKey } from '../../spreadsheets/cells';
import type { Sheet } from '../../spreadsheets/sheet';
import { notesIn } from './notes-cell';
import { causeNamed, statusNamed } from './vocabulary';

export type CustomerSheet = Sheet<CustomerField>;

/** A row whose cells all read well. Whether it is new, and can be added, is not yet known. */
export interface Entry {
  row: SpreadsheetRow;
  customer: ImportedCustomer;
  plan: PlanRow;
  /** From the Customer code column of this portal's own export. */
  code: string;
  /** An empty cell says nothing about a customer who is here, though it has a default for a new one. */
  states: { balance: boolean; status: boolean };
}

export function says(key: Exclude<keyof Catalogue['records']['import'], 'repeats'>): Message {
  return words => words.records.import[key];
}

/** Finds records by the name as written or, failing that, without its spacing and punctuation. */
export function finderOf<Named extends { name: string }>(
  records: Named[],
): (name: string) => Named[] {
  const keyed = records.map(record => ({
    record,
    folded: fold(record.name),
    packed: wordKey(record.name),
  }));
  return name => {
    const [folded, packed] = [fold(name), wordKey(name)];
    const same = keyed.filter(entry => entry.folded === folded);
    return (same.length ? same : keyed.filter(entry => entry.packed === packed)).map(
      ({ record }) => record,
    );
  };
}

const TEXT_FIELDS = [
  'name',
  'phone',
  'legacyNumber',
  'address',
  'sector',
  'idNumber',
  'routerUser',
] as const;
type TextField = (typeof TEXT_FIELDS)[number];
const textSchema = importedCustomerSchema.pick(
  Object.fromEntries(TEXT_FIELDS.map(field => [field, true])) as Record<TextField, true>,
);

/** By the same rules as the customer form. */
function readTexts(
  sheet: CustomerSheet,
  row: SpreadsheetRow,
): Pick<ImportedCustomer, TextField> | null {
  const rounded = TEXT_FIELDS.find(field => /^\d[.,]\d+E\+\d+$/i.test(sheet.text(row, field)));
  if (rounded) return sheet.fault(row, rounded, says('rounded'));
  const cells = TEXT_FIELDS.map(field => [
    field,
    sheet.isBlank(row, field) ? null : sheet.text(row, field),
  ]);
  const checked = check(textSchema, Object.fromEntries(cells));
  if (checked.ok) return checked.value;
  for (const field of TEXT_FIELDS) {
    const problem = checked.fields[field];
    if (problem) sheet.fault(row, field, problem);
  }
  return null;
}

/** A deactivated plan is found too, since its customers keep it. */
function readPlan(sheet: CustomerSheet, row: SpreadsheetRow, named: PlanRow[]): PlanRow | null {
  if (!sheet.text(row, 'plan')) return sheet.fault(row, 'plan', { key: 'required' });
  const active = named.filter(plan => plan.active);
  const [plan, namesake] = active.length > 0 ? active : named;
  return plan && !namesake ? plan : sheet.fault(row, 'plan', says(plan ? 'twoPlans' : 'noPlan'));
}

/** Undefined for an empty cell, and null for a problem. */
function readDay(
  sheet: CustomerSheet,
  row: SpreadsheetRow,
  field: CustomerField,
): Day | null | undefined {
  return sheet.isBlank(row, field) ? undefined : sheet.day(row, field);
}

function readSchedule(
  sheet: CustomerSheet,
  row: SpreadsheetRow,
): { dueDay: number; firstDueDate?: Day } | null {
  const firstDueDate = readDay(sheet, row, 'firstDueDate');
  const written = sheet.text(row, 'dueDay');
  if (!written && firstDueDate === null) return null;
  const dueDay =
    !written && firstDueDate
      ? dayOfMonth(firstDueDate)
      : Number(/^(\d{1,2})(?:[.,]0+|st|nd|rd|th)?$/i.exec(written.normalize('NFKC'))?.[1]);
  if (!(dueDay >= 1 && dueDay <= 28)) {
    const fromDate = !written && (firstDueDate || !sheet.has('dueDay'));
    return sheet.fault(row, fromDate ? 'firstDueDate' : 'dueDay', says('noDueDay'));
  }
  return firstDueDate === null ? null : { dueDay, firstDueDate };
}

/** The debt column is signed. Whatever stands in the credit column is credit. */
function readBalance(sheet: CustomerSheet, row: SpreadsheetRow): number | null {
  const [debt = null, credit = null] = (['debt', 'credit'] as const).map(field =>
    sheet.isBlank(row, field) ? 0 : sheet.amount(row, field),
  );
  return debt === null || credit === null ? null : debt - Math.abs(credit);
}

/** In a column of everyone's prices, the plan's own is no own price: it must follow the plan. */
function readPrice(
  sheet: CustomerSheet,
  row: SpreadsheetRow,
  plan: PlanRow | null,
): number | null | undefined {
  if (sheet.isBlank(row, 'monthlyPrice')) return undefined;
  const price = sheet.amount(row, 'monthlyPrice');
  if (price !== null && price <= 0)
    return sheet.fault(row, 'monthlyPrice', { key: 'amountPositive' });
  const heading = sheet.table.headings[sheet.columns.monthlyPrice ?? -1] ?? '';
  return price === plan?.monthlyPrice && !/own|propio/i.test(heading) ? undefined : price;
}

/** Every cell is read, so that all of a row's problems show at once. */
export function readEntry(
  sheet: CustomerSheet,
  row: SpreadsheetRow,
  plansNamed: PlanRow[],
): Entry | null {
  const filled = (field: CustomerField): boolean => !sheet.isBlank(row, field);
  const texts = readTexts(sheet, row);
  const plan = readPlan(sheet, row, plansNamed);
  const serviceStatus = filled('status')
    ? (statusNamed(sheet.text(row, 'status')) ?? sheet.fault(row, 'status', says('noStatus')))
    : 'active';
  const schedule = readSchedule(sheet, row);
  const openingBalance = readBalance(sheet, row);
  const optional = {
    debtSince: readDay(sheet, row, 'debtSince'),
    promisedDate: readDay(sheet, row, 'promisedDate'),
    monthlyPrice: readPrice(sheet, row, plan),
    statusCause: filled('statusCause')
      ? (causeNamed(sheet.text(row, 'statusCause')) ??
        sheet.fault(row, 'statusCause', says('noCause')))
      : undefined,
    notes: filled('notes') ? notesIn(sheet.text(row, 'notes')) : undefined,
  };
  if (!texts || !plan || !serviceStatus || !schedule || openingBalance === null) return null;
  if (Object.values(optional).includes(null)) return null;
  return {
    row,
    plan,
    code: normalizeCode(sheet.text(row, 'code')),
    states: { balance: filled('debt') || filled('credit'), status: filled('status') },
    customer: {
      ...texts,
      ...schedule,
      ...(optional as Partial<ImportedCustomer>),
      planId: plan.id,
      serviceStatus,
      openingBalance,
    },
  };
}
