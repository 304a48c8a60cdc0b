import {
  type Day,
  daysBetween,
  type Home,
  type OutageNews,
  type PaymentSummary,
  SCHEDULE,
  type StatusCause,
} from '@portal/contract';
import type { Tone } from '../../../theme/palette';
import { onItsWay, remainingOn } from '../amounts';

/** How long Home mentions a payment that went wrong, while nothing newer has replaced it. */
const SETBACK_DAYS = 14;

export interface Countdown {
  kind: 'dueIn' | 'nextIn' | 'dueToday' | 'late';
  days: number;
  tone: Tone;
}

/** Counted from `today`, which advances offline, and not from the reply's `daysUntilDue`. */
export function countdownOf({ today, nextDueDate, balance }: Home): Countdown | null {
  if (!nextDueDate) return null;
  const days = daysBetween(today, nextDueDate);
  if (balance <= 0) return days > 0 ? { kind: 'nextIn', days, tone: 'quiet' } : null;
  if (days < 0) return { kind: 'late', days: -days, tone: 'bad' };
  if (days === 0) return { kind: 'dueToday', days, tone: 'warning' };
  return {
    kind: 'dueIn',
    days,
    tone: days <= SCHEDULE.reminderDaysBefore[0] ? 'warning' : 'brand',
  };
}

/** What is not yet late, and when the first of it is due, for a balance that is partly arrears. */
export function comingOf(home: Home): { amount: number; dueDate: Day; several: boolean } | null {
  const coming = home.openInvoices.filter(invoice => invoice.dueDate >= home.today);
  const [first] = coming;
  if (!first || !(home.arrears > 0)) return null;
  const several = coming.some(invoice => invoice.dueDate !== first.dueDate);
  return { amount: remainingOn(coming), dueDate: first.dueDate, several };
}

type ReconnectionStep = 'pay' | 'confirm' | 'staff' | 'ask' | Exclude<StatusCause, 'unpaid'>;

/** What stands between a suspended or cut-off customer and their service. Only paying earns a promise. */
export function reconnectionStep(home: Home): ReconnectionStep {
  if (home.statusCause !== 'unpaid') return home.statusCause ?? 'ask';
  if (home.arrears === 0) return 'staff';
  return onItsWay(home) >= home.arrears ? 'confirm' : 'pay';
}

export type OutageStage = 'planned' | 'ongoing' | 'overrun';

export function outageStage({ startsAt, expectedEnd }: OutageNews, now: number): OutageStage {
  if (now < Date.parse(startsAt)) return 'planned';
  return expectedEnd && now > Date.parse(expectedEnd) ? 'overrun' : 'ongoing';
}

export interface PaymentNews {
  kind: 'pending' | 'processing' | 'rejected' | 'failed' | 'reversed';
  /** The newest payment of this kind, and how many there are. */
  payment: PaymentSummary;
  count: number;
}

function setbackKind({ label }: PaymentSummary): PaymentNews['kind'] | null {
  return label === 'reversed' || label === 'rejected' || label === 'failed' ? label : null;
}

/** When a payment was last decided, or else recorded. */
function lastChange(payment: Home['recentPayments'][number]): number {
  return Date.parse(payment.reversedAt ?? payment.reviewedAt ?? payment.createdAt);
}

/** What a customer should know before paying, most pressing first. */
export function paymentNewsOf(home: Home): PaymentNews[] {
  const news: PaymentNews[] = [];
  const [latest] = [...home.recentPayments].sort((a, b) => lastChange(b) - lastChange(a));
  const kind = latest && home.balance > 0 && setbackKind(latest);
  if (kind) {
    const age = Date.parse(home.serverTime) - lastChange(latest);
    if (age <= SETBACK_DAYS * 86_400_000) news.push({ kind, payment: latest, count: 1 });
  }
  for (const status of ['processing', 'pending'] as const) {
    const waiting = home.unsettledPayments.filter(payment => payment.status === status);
    if (waiting[0]) news.push({ kind: status, payment: waiting[0], count: waiting.length });
  }
  return news;
}
