import { daysBetween, type Home, type PaymentSummary, SCHEDULE } from '@portal/contract';
import type { Tone } from '../../../theme/palette';
import { onItsWay } from '../amounts';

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

/** What stands between a suspended or cut-off customer and their service. */
export function reconnectionStep(home: Home): 'pay' | 'confirm' | 'staff' {
  if (home.balance <= 0) return 'staff';
  return onItsWay(home) >= home.balance ? 'confirm' : 'pay';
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

/** What a customer should know before paying, most pressing first. */
export function paymentNewsOf(home: Home): PaymentNews[] {
  const news: PaymentNews[] = [];
  const [latest] = home.recentPayments;
  const kind = latest && home.balance > 0 && setbackKind(latest);
  if (kind) {
    const age = Date.parse(home.serverTime) - Date.parse(latest.reversedAt ?? latest.createdAt);
    if (age <= SETBACK_DAYS * 86_400_000) news.push({ kind, payment: latest, count: 1 });
  }
  for (const status of ['processing', 'pending'] as const) {
    const waiting = home.unsettledPayments.filter(payment => payment.status === status);
    if (waiting[0]) news.push({ kind: status, payment: waiting[0], count: waiting.length });
  }
  return news;
}
