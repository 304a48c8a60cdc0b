import {
  addDays,
  type Day,
  daysBetween,
  dueDateAfter,
  dueDateInMonth,
  SCHEDULE,
} from '@portal/contract';

/** Days of service, both ends included. */
export interface Period {
  periodStart: Day;
  periodEnd: Day;
}

export interface Charge extends Period {
  amount: number;
}

export interface Cycle {
  billFrom: Day;
  dueDay: number;
  monthlyPrice: number;
  /** Days that stand billed or were waived. The cycle steps over them. */
  billed: Period[];
}

export function firstUnbilledDay(from: Day, billed: Period[]): Day {
  const covering = billed.find(period => period.periodStart <= from && from <= period.periodEnd);
  return covering ? firstUnbilledDay(addDays(covering.periodEnd, 1), billed) : from;
}

/** Rounds half up, in integers. */
export function share(amount: number, part: number, whole: number): number {
  return Number((2n * BigInt(amount) * BigInt(part) + BigInt(whole)) / (2n * BigInt(whole)));
}

/** Even one day costs at least one minor unit. */
export function prorate(monthlyPrice: number, days: number, daysInCycle: number): number {
  return Math.max(1, share(monthlyPrice, days, daysInCycle));
}

/**
 * The charges for the unbilled days whose period starts by `lastStart`. A period ends before the
 * next due date, the next billed period or `stop`; one short of a whole cycle is prorated.
 */
function chargesThrough(cycle: Cycle, lastStart: Day, stop?: Day): Charge[] {
  const charges: Charge[] = [];
  let periodStart = firstUnbilledDay(cycle.billFrom, cycle.billed);
  while (periodStart <= lastStart) {
    const nextDue = dueDateAfter(periodStart, cycle.dueDay);
    const after = [...cycle.billed.map(period => period.periodStart), stop ?? nextDue]
      .filter(day => day > periodStart)
      .reduce((earliest, day) => (day < earliest ? day : earliest), nextDue);
    const daysInCycle = daysBetween(dueDateInMonth(nextDue, -1, cycle.dueDay), nextDue);
    const amount = prorate(cycle.monthlyPrice, daysBetween(periodStart, after), daysInCycle);
    charges.push({ periodStart, periodEnd: addDays(after, -1), amount });
    periodStart = firstUnbilledDay(after, cycle.billed);
  }
  return charges;
}

/** The latest due date whose invoice should exist by `today`. */
export function billingHorizon(today: Day): Day {
  return addDays(today, SCHEDULE.issueDaysBefore);
}

/** What the monthly job owes the customer by `today`, however long it has not run. */
export function monthlyCharges(cycle: Cycle, today: Day): Charge[] {
  return chargesThrough(cycle, billingHorizon(today));
}

/** Days of service before a cut-off that the job had not reached, as after downtime. */
export function cutOffCharges(cycle: Cycle, today: Day): Charge[] {
  return chargesThrough(cycle, addDays(today, -1), today);
}

/** The days from a reconnection to the next due date, for a cycle that resumes that day. */
export function reconnectionCharges(cycle: Cycle, today: Day): Charge[] {
  return chargesThrough(cycle, addDays(dueDateAfter(today, cycle.dueDay), -1));
}

/** The next `count` monthly invoices, whenever they are due. */
export function nextCharges(cycle: Cycle, count: number): Charge[] {
  if (count === 0) return [];
  const first = chargesThrough(cycle, firstUnbilledDay(cycle.billFrom, cycle.billed));
  return [...first, ...nextCharges({ ...cycle, ...advance(cycle, first) }, count - 1)];
}

/** What exactly these days cost. */
export function chargesFor(
  { dueDay, monthlyPrice }: Pick<Cycle, 'dueDay' | 'monthlyPrice'>,
  { periodStart, periodEnd }: Period,
): Charge[] {
  const cycle = { dueDay, monthlyPrice, billFrom: periodStart, billed: [] };
  return chargesThrough(cycle, periodEnd, addDays(periodEnd, 1));
}

/** The stretches of a period that none of `billed` covers. */
export function gapsIn({ periodStart, periodEnd }: Period, billed: Period[]): Period[] {
  const start = firstUnbilledDay(periodStart, billed);
  if (start > periodEnd) return [];
  const after = billed
    .map(period => period.periodStart)
    .filter(day => day > start)
    .reduce((earliest, day) => (day < earliest ? day : earliest), addDays(periodEnd, 1));
  const gap = { periodStart: start, periodEnd: addDays(after, -1) };
  return [gap, ...gapsIn({ periodStart: after, periodEnd }, billed)];
}

/** Where the cycle stands once `charges` are issued. */
export function advance(cycle: Cycle, charges: Charge[]): { billFrom: Day; nextBillDate: Day } {
  const last = charges.at(-1);
  const billFrom = last ? addDays(last.periodEnd, 1) : cycle.billFrom;
  return { billFrom, nextBillDate: firstUnbilledDay(billFrom, cycle.billed) };
}
