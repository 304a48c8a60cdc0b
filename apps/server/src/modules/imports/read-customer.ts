import {
  check,
  type CustomerField,
  type Day,
  dayOfMonth,
  dueDateAfter,
  type ImportedCustomer,
  importedCustomerSchema,
  type Problem,
} from '@portal/contract';
import type { PlanRow } from '../../db/tables/branches';
import { fold } from '../../fold';
import type { Text } from '../../i18n/reader';
import { type SpreadsheetRow, wordKey } from '../../spreadsheets/cells';
import type { Sheet } from '../../spreadsheets/sheet';
import { statusNamed } from './vocabulary';

export type CustomerSheet = Sheet<CustomerField>;

/** Finds the branch's active plans of a name. */
export type PlanFinder = (name: string) => PlanRow[];

const NO_PLAN: Text = {
  en: 'This branch has no active plan of this name. Create it under Plans, or correct the name.',
  es: 'Esta sucursal no tiene un plan activo con este nombre. Créalo en Planes o corrige el nombre.',
};
const TWO_PLANS: Text = {
  en: 'Several plans have this name. Rename one under Plans.',
  es: 'Varios planes tienen este nombre. Cambia el de uno en Planes.',
};
const NO_STATUS: Text = {
  en: 'Use Active, Suspended or Cut off.',
  es: 'Usa Activo, Suspendido o Cortado.',
};
const NO_DUE_DAY: Text = { en: 'Use a day from 1 to 28.', es: 'Usa un día del 1 al 28.' };
const ROUNDED: Text = {
  en: 'The spreadsheet rounded this number. Format the column as text and enter it again.',
  es: 'La hoja de cálculo redondeó este número. Da formato de texto a la columna y vuelve a escribirlo.',
};

/** By the name as written or, failing that, without its spacing and punctuation. */
export function planFinder(plans: PlanRow[]): PlanFinder {
  const keyed = plans.map(plan => ({ plan, folded: fold(plan.name), packed: wordKey(plan.name) }));
  return name => {
    const [folded, packed] = [fold(name), wordKey(name)];
    const same = keyed.filter(entry => entry.folded === folded);
    return (same.length ? same : keyed.filter(entry => entry.packed === packed)).map(
      ({ plan }) => plan,
    );
  };
}

/** A first due date is a due day that is still to come. */
export function firstDueProblem(date: Day, dueDay: number, today: Day): Problem | null {
  const earliest = dueDateAfter(today, dueDay);
  const fits = date >= earliest && dayOfMonth(date) === dueDay;
  return fits ? null : { key: 'firstDueDate', params: { earliest } };
}

function readPlan(
  sheet: CustomerSheet,
  row: SpreadsheetRow,
  plansNamed: PlanFinder,
): string | null {
  const name = sheet.text(row, 'plan');
  if (!name) return sheet.fault(row, 'plan', { key: 'required' });
  const [plan, namesake] = plansNamed(name);
  return plan && !namesake ? plan.id : sheet.fault(row, 'plan', plan ? TWO_PLANS : NO_PLAN);
}

function readSchedule(
  sheet: CustomerSheet,
  row: SpreadsheetRow,
  today: Day,
): { dueDay: number; firstDueDate?: Day } | null {
  const firstDueDate = sheet.text(row, 'firstDueDate') ? sheet.day(row, 'firstDueDate') : undefined;
  const written = sheet.text(row, 'dueDay');
  if (!written && firstDueDate === null) return null;
  const dueDay =
    !written && firstDueDate
      ? dayOfMonth(firstDueDate)
      : Number(/^(\d{1,2})(?:[.,]0+|st|nd|rd|th)?$/i.exec(written.normalize('NFKC'))?.[1]);
  if (!(dueDay >= 1 && dueDay <= 28)) {
    const fromDate = !written && (firstDueDate || !sheet.has('dueDay'));
    return sheet.fault(row, fromDate ? 'firstDueDate' : 'dueDay', NO_DUE_DAY);
  }
  if (firstDueDate === null) return null;
  const problem = firstDueDate && firstDueProblem(firstDueDate, dueDay, today);
  return problem ? sheet.fault(row, 'firstDueDate', problem) : { dueDay, firstDueDate };
}

/** The debt column is signed. Whatever stands in the credit column is credit. */
function readBalance(sheet: CustomerSheet, row: SpreadsheetRow): number | null {
  const [debt = null, credit = null] = (['debt', 'credit'] as const).map(field =>
    sheet.isBlank(row, field) ? 0 : sheet.amount(row, field),
  );
  return debt === null || credit === null ? null : debt - Math.abs(credit);
}

const PERSON_FIELDS = ['name', 'phone', 'legacyNumber'] as const;
const personSchema = importedCustomerSchema.pick({ name: true, phone: true, legacyNumber: true });

export type Person = Pick<ImportedCustomer, (typeof PERSON_FIELDS)[number]>;

/** Who a row is, by the same rules as the customer form. */
export function readPerson(sheet: CustomerSheet, row: SpreadsheetRow): Person | null {
  const rounded = PERSON_FIELDS.find(field => /^\d[.,]\d+E\+\d+$/i.test(sheet.text(row, field)));
  if (rounded) return sheet.fault(row, rounded, ROUNDED);
  const cells = PERSON_FIELDS.map(field => [
    field,
    sheet.isBlank(row, field) ? null : sheet.text(row, field),
  ]);
  const checked = check(personSchema, Object.fromEntries(cells));
  if (checked.ok) return checked.value;
  for (const field of PERSON_FIELDS) {
    const problem = checked.fields[field];
    if (problem) sheet.fault(row, field, problem);
  }
  return null;
}

/** A row's plan, status, dates and balance. Every cell is read, so that all its problems show at once. */
export function readAccount(
  sheet: CustomerSheet,
  row: SpreadsheetRow,
  plansNamed: PlanFinder,
  today: Day,
): Omit<ImportedCustomer, keyof Person> | null {
  const planId = readPlan(sheet, row, plansNamed);
  const serviceStatus =
    statusNamed(sheet.text(row, 'status') || 'active') ?? sheet.fault(row, 'status', NO_STATUS);
  const schedule = readSchedule(sheet, row, today);
  const openingBalance = readBalance(sheet, row);
  if (!planId || !serviceStatus || !schedule || openingBalance === null) return null;
  return { planId, serviceStatus, ...schedule, openingBalance };
}
