import type { Instant } from '@portal/contract';
import type { Trx } from '../../db/types';
import { audit } from '../audit/record';
import type { StaffCaller } from '../caller';
import { releaseAhead } from '../invoices/pay-ahead';
import { moneyOf } from '../notifications/facts';
import { notify } from '../notifications/notify';
import { addEvent } from '../payments/events';
import { lockPendingTransfer } from './decision';

export async function rejectTransfer(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  id: string,
  reason: string,
): Promise<void> {
  const { payment } = await lockPendingTransfer(trx, staff, id);
  await trx
    .updateTable('payments')
    .set({ status: 'rejected', rejectionReason: reason, reviewedBy: staff.id, reviewedAt: now })
    .where('id', '=', id)
    .execute();
  await addEvent(trx, now, id, 'rejected', reason);
  await releaseAhead(trx, now, payment);
  await notify(trx, now, [
    {
      ownerId: payment.customerId,
      facts: { event: 'rejected', ...moneyOf(payment) },
      targetRoute: `/payments/${id}`,
    },
  ]);
  await audit(trx, now, {
    actorId: staff.id,
    action: 'payment.reject',
    entityId: id,
    before: { status: 'pending' },
    after: { status: 'rejected' },
    reason,
  });
}
