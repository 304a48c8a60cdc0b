import type { Instant } from '@portal/contract';
import type { Trx } from '../../db/types';
import { alreadyDecided, Refusal } from '../../refusal';
import { audit } from '../audit/record';
import type { StaffCaller } from '../caller';
import { lockPayment } from '../payments/queries';
import { failPayment } from './checkouts';
import { findAlert } from './list-alerts';

/**
 * Staff have dealt with the alert at the processor. A payment that it kept in processing fails, so
 * that its invoices can be paid again. Resolving never approves one.
 */
export async function resolveAlert(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  id: string,
  reason: string,
): Promise<void> {
  const { kind, paymentId } = await findAlert(trx, staff.scope, id);
  const payment = paymentId ? (await lockPayment(trx, staff, paymentId)).payment : null;
  const resolved = await trx
    .updateTable('card_alerts')
    .set({ resolvedAt: now, resolution: reason })
    .where('id', '=', id)
    .where('resolvedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!resolved) throw alreadyDecided(words => words.cards.alertResolved);
  if (kind === 'refund_unknown')
    throw new Refusal('conflict', 'refund_undecided', words => words.cards.settleRefundFirst);
  const stuck = payment?.status === 'processing';
  if (stuck) await failPayment(trx, now, payment.id, 'processor_error');
  await audit(trx, now, {
    actorId: staff.id,
    action: 'card_alert.resolve',
    entityId: id,
    before: { kind, paymentId, status: payment?.status },
    after: { kind, paymentId, status: stuck ? 'failed' : payment?.status },
    reason,
  });
}
