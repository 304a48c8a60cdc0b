import type { WorklistRow } from '@portal/contract';
import { fold } from '../../../components/select';

export const ORDERS = ['daysLate', 'arrears', 'lastPayment', 'name'] as const;

export interface View {
  order: (typeof ORDERS)[number];
  minDaysLate: number;
  /** Empty for every sector. */
  sector: string;
}

type Compare = (one: WorklistRow, other: WorklistRow) => number;

const paidAt = ({ lastPayment }: WorklistRow): number =>
  lastPayment ? Date.parse(lastPayment.day) : 0;

const COMPARE: Record<View['order'], Compare> = {
  daysLate: (one, other) => other.daysLate - one.daysLate,
  // Amounts in different currencies cannot be compared.
  arrears: (one, other) =>
    one.currency.localeCompare(other.currency) || other.arrears - one.arrears,
  lastPayment: (one, other) => paidAt(one) - paidAt(other),
  name: (one, other) => one.name.localeCompare(other.name),
};

const sectorKey = (sector: string | null): string => fold(sector ?? '');

export function sectorsOf(rows: WorklistRow[]): string[] {
  const named = rows.flatMap(({ sector }) =>
    sector ? [[sectorKey(sector), sector] as const] : [],
  );
  return [...new Map(named).values()].sort((one, other) => one.localeCompare(other));
}

export function rowsIn(rows: WorklistRow[], { order, minDaysLate, sector }: View): WorklistRow[] {
  return rows
    .filter(row => row.daysLate >= minDaysLate)
    .filter(row => !sector || sectorKey(row.sector) === sectorKey(sector))
    .sort(COMPARE[order]);
}

/** Staff's own choices by customer: false, or the holds that were showing when they ticked. */
export type Ticks = Record<string, false | WorklistRow['holds']>;

/** Ticked unless staff unticked it, or it has a hold that they have not seen and overruled. */
export function isTicked(ticks: Ticks, row: WorklistRow): boolean {
  const overruled = ticks[row.id] ?? [];
  return overruled !== false && row.holds.every(hold => overruled.includes(hold));
}

export function withTick(ticks: Ticks, row: WorklistRow, ticked: boolean): Ticks {
  return { ...ticks, [row.id]: ticked && row.holds };
}

/** Ticking all overrules no hold: that takes a tick of its own. */
export function withAll(ticks: Ticks, rows: WorklistRow[], ticked: boolean): Ticks {
  const changed = rows.filter(row => !ticked || !isTicked(ticks, row));
  return { ...ticks, ...Object.fromEntries(changed.map(row => [row.id, ticked && []])) };
}
