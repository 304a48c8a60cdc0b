import type { Receipt, ReceiptVoidRequest } from '@portal/contract';
import { transact } from '../../db/transact';
import { alreadyDecided } from '../../refusal';
import type { Context } from '../../runtime/context';
import { audit } from '../audit/record';
import type { StaffCaller } from '../caller';
import { moneyOf } from '../notifications/facts';
import { notify } from '../notifications/notify';
import { issueReceipt, voidValidReceipt } from './issue-receipt';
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
    if ((await findReceipt(trx, owner, id)).voidedAt)
      throw alreadyDecided(words => words.counter.receiptAlreadyVoid);

    if (request.reversePayment) await reversePayment(trx, now, payment, reason);
    else {
      await voidValidReceipt(trx, now, paymentId, reason);
      await issueReceipt(trx, now, payment, customer.name);
      const facts = { event: 'receipt_replaced', ...moneyOf(payment) } as const;
      const targetRoute = `/payments/${paymentId}`;
      await notify(trx, now, [{ ownerId: customer.id, facts, targetRoute }]);
    }
    await audit(trx, now, {
      actorId: owner.id,
      action: 'receipt.void',
      entityId: id,
      before: { number, voided: false },
      after: { number, voided: true, paymentId, paymentReversed: request.reversePayment },
      reason,
    });
    return presentReceipt(await findReceipt(trx, owner, id));
  });
}
