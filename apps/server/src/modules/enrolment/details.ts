import {
  type CustomerDetails,
  customerDetails,
  type Day,
  dayOfMonth,
  dueDateAfter,
} from '@portal/contract';
import type { CustomerRow } from '../../db/tables/customers';
import { invalid } from '../../refusal';
import { refuseIfTooFar } from '../invoices/limits';

const FIELDS = customerDetails.keyof().options;

export type Details = Required<CustomerDetails>;

export function detailsOf(row: CustomerRow): Details {
  const named = { ...row, monthlyPrice: row.ownPrice };
  return Object.fromEntries(FIELDS.map(field => [field, named[field]])) as Details;
}

type Columns = Pick<CustomerRow, Exclude<keyof Details, 'monthlyPrice'> | 'ownPrice'>;

/** An empty field is stored as null. */
export function columnsOf(details: CustomerDetails & { firstDueDate: Day }): Columns {
  const { monthlyPrice, ...columns } = Object.fromEntries(
    FIELDS.map(field => [field, details[field] || null]),
  );
  return { ...columns, ownPrice: monthlyPrice } as Columns;
}

/** The next due day after today, unless staff chose a later one. */
export function checkedFirstDueDate(today: Day, dueDay: number, chosen?: Day): Day {
  const earliest = dueDateAfter(today, dueDay);
  if (!chosen) return earliest;
  if (chosen < earliest || dayOfMonth(chosen) !== dueDay)
    throw invalid('firstDueDate', 'firstDueDate', { earliest });
  refuseIfTooFar('firstDueDate', chosen, today);
  return chosen;
}
