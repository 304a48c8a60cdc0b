import type {
  Currency,
  Day,
  Instant,
  NoticeKind,
  ServiceStatus,
  StatusCause,
} from '@portal/contract';

interface Money extends Currency {
  amount: number;
}

export interface OutageFacts {
  event: 'outage';
  stage: 'planned' | 'began' | 'updated' | 'resolved' | 'called_off';
  message: string;
  startsAt: Instant;
  expectedEnd: Instant | null;
  timezone: string;
}

/** What a notice says. No text about one customer is free, so no code or PIN can end up in one. */
export type NoticeFacts =
  | ({ event: 'approved'; claimedAmount: number } & Money)
  | ({
      event:
        | 'approved_part'
        | 'receipt_replaced'
        | 'rejected'
        | 'reversed'
        | 'credit'
        | 'credit_cancelled'
        | 'refund'
        | 'refund_cancelled'
        | 'price';
    } & Money)
  | ({ event: 'invoice'; number: string; dueDate: Day; remaining?: number } & Money)
  | ({ event: 'invoice_voided'; number: string } & Money)
  | ({ event: 'reminder'; dueDate: Day; underReview: boolean; arrears?: number } & Money)
  | ({ event: 'overdue'; dueDate: Day; underReview: boolean } & Money)
  | { event: 'status'; serviceStatus: ServiceStatus; cause?: StatusCause | null; arrears?: Money }
  | { event: 'locked' }
  | { event: 'locked_out' }
  | OutageFacts;

export const NOTICE_KINDS: Record<NoticeFacts['event'], NoticeKind> = {
  approved: 'payment_approved',
  approved_part: 'payment_approved',
  receipt_replaced: 'account_changed',
  rejected: 'payment_rejected',
  reversed: 'payment_rejected',
  invoice: 'invoice_issued',
  invoice_voided: 'account_changed',
  credit: 'account_changed',
  credit_cancelled: 'account_changed',
  refund: 'account_changed',
  refund_cancelled: 'account_changed',
  price: 'account_changed',
  reminder: 'reminder',
  overdue: 'overdue',
  outage: 'outage',
  locked: 'account_changed',
  locked_out: 'account_changed',
  status: 'status_changed',
};

export function moneyOf({ amount, currency, currencyDigits }: Money): Money {
  return { amount, currency, currencyDigits };
}
