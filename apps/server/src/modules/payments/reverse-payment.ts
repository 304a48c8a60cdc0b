import type { Instant } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import type { PaymentRow } from '../../db/tables/payments';
import type { Trx } from '../../db/types';
import { branchOf } from '../branches/queries';
import { cancelCredit } from '../ledger/credits';
import { moneyOf } from '../notifications/facts';
import { notify } from '../notifications/notify';
import { addEvent } from './events';

/** Takes back an approved payment of a locked customer, spent credit included. Its invoices reopen. */
export async function reversePayment(
  trx: Trx,
  now: Instant,
  payment: PaymentRow,
  reason: string,
): Promise<void> {
  const { id, customerId } = payment;
  const { today } = branchTime(now, (await branchOf(trx, payment)).timezone);
  await cancelCredit(trx, now, payment, reason);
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
