import type { Receipt, ReceiptVoidRequest } from '@portal/contract';
import { transact } from '../../db/transact';
import { alreadyDecided } from '../../refusal';
import type { Context } from '../../runtime/context';
import { audit } from '../audit/record';
import type { StaffCaller } from '../caller';
import { addEvent } from './events';
import { issueReceipt } from './issue-receipt';
import { lockPayment } from './queries';
import { findReceipt, presentReceipt } from './receipt-queries';
import { reversePayment } from './reverse-payment';

/** Either the money stays and a replacement receipt is issued, or the payment is reversed. */
export function voidReceipt(
  ctx: Context,
  owner: StaffCaller,
  id: string,
  request: ReceiptVoidRequest,
): Promise<Receipt> {
  const { reason } = request;
  return transact(ctx.db, async trx => {
    const now = ctx.clock.now();
    const { paymentId, number } = await findReceipt(trx, owner, id);
    const { payment, customer } = await lockPayment(trx, owner, paymentId);
    const receipt = await trx
      .updateTable('receipts')
      .set({ voidedAt: now, voidReason: reason })
      .where('id', '=', id)
      .where('voidedAt', 'is', null)
      .returningAll()
      .executeTakeFirst();
    if (!receipt)
      throw alreadyDecided({
        en: 'This receipt is already void.',
        es: 'Este recibo ya está anulado.',
      });

    await addEvent(trx, now, paymentId, 'receipt_voided', reason);
    if (request.reversePayment) await reversePayment(trx, now, payment, reason);
    else await issueReceipt(trx, now, payment, customer.name);
    await audit(trx, now, {
      actorId: owner.id,
      action: 'receipt.void',
      entityId: id,
      before: { number, voided: false },
      after: { number, voided: true, paymentId, paymentReversed: request.reversePayment },
      reason,
    });
    return presentReceipt(receipt);
  });
}
