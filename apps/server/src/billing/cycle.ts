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
  /** Periods of invoices that are not void. The cycle steps over them. */
  billed: Period[];
}

export function firstUnbilledDay(from: Day, billed: Period[]): Day {
  const covering = billed.find(period => period.periodStart <= from && from <= period.periodEnd);
  return covering ? firstUnbilledDay(addDays(covering.periodEnd, 1), billed) : from;
}

/** Rounds half up, in integers. Even one day costs at least one minor unit. */
export function prorate(monthlyPrice: number, days: number, daysInCycle: number): number {
  const doubled = 2n * BigInt(monthlyPrice) * BigInt(days) + BigInt(daysInCycle);
  return Math.max(1, Number(doubled / (2n * BigInt(daysInCycle))));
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

/** Days spent cut off are never billed. */
export function resumedCycle(cycle: Cycle, today: Day): Cycle {
  return { ...cycle, billFrom: cycle.billFrom > today ? cycle.billFrom : today };
}

/** The unbilled days from a reconnection to the next due date. */
export function reconnectionCharges(cycle: Cycle, today: Day): Charge[] {
  return chargesThrough(resumedCycle(cycle, today), addDays(dueDateAfter(today, cycle.dueDay), -1));
}

/** Where the cycle stands once `charges` are issued. */
export function advance(cycle: Cycle, charges: Charge[]): { billFrom: Day; nextBillDate: Day } {
  const last = charges.at(-1);
  const billFrom = last ? addDays(last.periodEnd, 1) : cycle.billFrom;
  return { billFrom, nextBillDate: firstUnbilledDay(billFrom, cycle.billed) };
}
