import type { Verification } from '@portal/contract';
import type { PaymentRow, ReceiptRow } from '../../db/tables/payments';
import type { Db } from '../../db/types';

/** What a receipt's own date leaves out: an earlier day of payment, and the receipt that it replaces. */
export async function receiptOrigin(
  db: Db,
  receipt: Pick<ReceiptRow, 'paymentId' | 'sequence' | 'issuedOn'>,
  payment: Pick<PaymentRow, 'paidOn' | 'transferDate' | 'approvedOn'>,
): Promise<Pick<Verification, 'paidOn' | 'replaces'>> {
  const earlier = await db
    .selectFrom('receipts')
    .select('number')
    .where('paymentId', '=', receipt.paymentId)
    .where('sequence', '<', receipt.sequence)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  const paidOn = payment.paidOn ?? payment.transferDate ?? payment.approvedOn;
  return { paidOn: paidOn === receipt.issuedOn ? null : paidOn, replaces: earlier?.number ?? null };
}
