import type { Instant } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import type { PaymentRow } from '../../db/tables/payments';
import type { Trx } from '../../db/types';
import { lockCounter } from '../branches/lock';
import { branchOf } from '../branches/queries';
import { releaseAhead } from '../invoices/pay-ahead';
import { cancelCredits } from '../ledger/credits';
import { moneyOf } from '../notifications/facts';
import { notify } from '../notifications/notify';
import { addEvent } from './events';
import { freeDeposit } from './free-deposit';
import { voidValidReceipt } from './issue-receipt';

/**
 * Takes back an approved payment of a locked customer, spent credit included, and voids its receipt.
 * Its invoices reopen, apart from months paid ahead, which go back to the cycle.
 */
export async function reversePayment(
  trx: Trx,
  now: Instant,
  payment: PaymentRow,
  reason: string,
): Promise<void> {
  const { id, customerId } = payment;
  const { today } = branchTime(now, (await branchOf(trx, payment)).timezone);
  await voidValidReceipt(trx, now, id, reason);
  await cancelCredits(trx, now, [payment], reason);
  await releaseAhead(trx, now, payment);
  // A statement that is joining this payment to its line holds the same lock.
  await lockCounter(trx, payment.branchId, 'receipt');
  await freeDeposit(trx, now, id);
  await trx
    .updateTable('payments')
    .set({ reversedAt: now, reversedOn: today, reversalReason: reason })
    .where('id', '=', id)
    .execute();
  await addEvent(trx, now, id, 'reversed', reason);
  await notify(trx, now, [
    {
      ownerId: customerId,
      facts: { event: 'reversed', ...moneyOf(payment) },
      targetRoute: `/payments/${id}`,
    },
  ]);
}
