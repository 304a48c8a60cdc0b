import type { RefundRoom } from '@portal/contract';
import type { CaptureRow, CardRefundRow } from '../../../db/tables/cards';
import type { RefundRow } from '../../../db/tables/ledger';
import type { PaymentRow } from '../../../db/tables/payments';
import type { Db } from '../../../db/types';

export type CardRefundRecord = RefundRow & CardRefundRow;

/** A captured payment, with all that has gone back or may have. */
export interface RefundBooks {
  payment: PaymentRow;
  capture: CaptureRow;
  /** Oldest first. */
  refunds: CardRefundRecord[];
  /** The one whose outcome is awaited. No other is sent or recorded meanwhile. */
  undecided: CardRefundRecord | undefined;
  /** The total of the refunds that were made or may have been. */
  refunded: number;
}

export function isUndecided({ status }: CardRefundRow): boolean {
  return status === 'unknown' || status === 'pending';
}

/** Null for a payment that no capture backs. */
export async function refundBooks(
  db: Db,
  by: 'paymentId' | 'captureId',
  id: string,
): Promise<RefundBooks | null> {
  const capture = await db
    .selectFrom('card_captures')
    .selectAll()
    .where(by, '=', id)
    .executeTakeFirst();
  if (!capture) return null;
  const payment = await db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', capture.paymentId)
    .executeTakeFirstOrThrow();
  const refunds = await db
    .selectFrom('card_refunds')
    .innerJoin('refunds', 'refunds.id', 'card_refunds.refundId')
    .selectAll()
    .where('captureId', '=', capture.captureId)
    .orderBy('refundId')
    .execute();
  const standing = refunds.filter(refund => refund.status !== 'not_made');
  const refunded = standing.reduce((sum, refund) => sum + refund.amount, 0);
  return { payment, capture, refunds, undecided: refunds.find(isUndecided), refunded };
}

/** What the processor still holds of the payment, as far as the portal knows. */
export function leftAtProcessor({ payment, capture, refunded }: RefundBooks): number {
  return Math.max(0, payment.amount - Math.max(refunded, capture.refunded) - capture.chargedBack);
}

export async function refundRoom(
  db: Db,
  books: RefundBooks,
  canSend: boolean,
): Promise<RefundRoom> {
  const { payment, capture, refunded, undecided } = books;
  const { balance, branchId } = await db
    .selectFrom('customers')
    .select(['balance', 'branchId'])
    .where('id', '=', payment.customerId)
    .executeTakeFirstOrThrow();
  // Credit in another branch is that branch's business.
  const credit = branchId === payment.branchId ? Math.max(0, -balance) : 0;
  const most = undecided || payment.reversedAt ? 0 : credit;
  return {
    refunded,
    credit,
    sendable: canSend && capture.checkoutId ? Math.min(most, leftAtProcessor(books)) : null,
    recordable: Math.min(most, payment.amount - refunded),
  };
}
