import type {
  Currency,
  CustomerField,
  Day,
  ImportComparison,
  ImportDifference,
} from '@portal/contract';
import type { PlanRow } from '../../db/tables/branches';
import { fold } from '../../fold';
import type { Reader } from '../../i18n/reader';
import { detailsOf } from '../enrolment/details';
import { identityOf, samePhone } from './identity';
import { type CellNote, notesCell } from './notes-cell';
import type { OnFile } from './on-file';
import type { Entry } from './read-customer';

const UPDATABLE = [
  'name',
  'phone',
  'address',
  'sector',
  'idNumber',
  'routerUser',
  'planId',
  'monthlyPrice',
  'dueDay',
  'promisedDate',
] as const;
type Updatable = (typeof UPDATABLE)[number];

/** An empty cell erases nothing, and a phone that is only written another way is the same phone. */
function changedFields({ customer: row }: Entry, { customer, identities }: OnFile): Updatable[] {
  const details = detailsOf(customer);
  return UPDATABLE.filter(field => {
    if (!row[field] || row[field] === details[field]) return false;
    return field !== 'phone' || !samePhone(identityOf(row), identities[0]);
  });
}

/** A file may hold the balance that they came with, or the one that they have now. */
function balanceDiffers({ customer: row, states }: Entry, here: OnFile): boolean {
  return (
    states.balance && ![here.openingBalance, here.customer.balance].includes(row.openingBalance)
  );
}

/** Whether the row says something against the record, beyond filling in what that lacks. */
export function contradicts(entry: Entry, here: OnFile): boolean {
  const details = detailsOf(here.customer);
  const replaces = (field: Updatable): boolean =>
    details[field] !== null && fold(String(details[field])) !== fold(String(entry.customer[field]));
  return balanceDiffers(entry, here) || changedFields(entry, here).some(replaces);
}

/** A long cell is cut short, so the start of a note is that note too. */
export function newNotes(notes: CellNote[], standing: CellNote[]): CellNote[] {
  const known = ({ day, text }: CellNote): boolean =>
    standing.some(note => (!day || note.day === day) && note.text.startsWith(text));
  return notes.filter(note => !known(note));
}

export interface Wording {
  reader: Reader;
  unit: Currency;
  plans: PlanRow[];
}

export function compare(
  entry: Entry,
  here: OnFile,
  { reader, unit, plans }: Wording,
): ImportComparison {
  const row = entry.customer;
  const details = detailsOf(here.customer);
  const word = (field: Updatable, value: unknown): string => {
    if (value === null) return '';
    if (field === 'planId') return plans.find(plan => plan.id === value)?.name ?? '';
    if (field === 'monthlyPrice') return reader.money(value as number, unit);
    return field === 'promisedDate' ? reader.day(value as Day) : String(value);
  };
  const differences: ImportDifference[] = [];
  const add = (field: CustomerField, was: string, inFile: string, updatable = true): void =>
    void differences.push({ field, here: was, inFile, updatable });

  const fields = changedFields(entry, here);
  for (const field of fields)
    add(field === 'planId' ? 'plan' : field, word(field, details[field]), word(field, row[field]));
  const notes = newNotes(row.notes ?? [], here.notes);
  if (notes.length > 0) add('notes', '', notesCell(notes));
  const updatable = differences.length > 0;

  const { balance, serviceStatus } = here.customer;
  const { values } = reader.words.records;
  if (balanceDiffers(entry, here))
    add('debt', reader.money(balance, unit), reader.money(row.openingBalance, unit), false);
  if (entry.states.status && row.serviceStatus !== serviceStatus)
    add('status', values[serviceStatus], values[row.serviceStatus], false);

  const pick = (from: Partial<Record<Updatable, unknown>>): Record<string, unknown> =>
    Object.fromEntries(fields.map(field => [field, from[field]]));
  const update = {
    customerId: here.customer.id,
    changes: pick(row),
    expected: pick(details),
    notes,
  };
  return { differences, update: updatable ? update : null };
}
