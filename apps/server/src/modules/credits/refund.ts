import type { Instant, Refund, refundRequest } from '@portal/contract';
import type { z } from 'zod';
import type { RefundRow } from '../../db/tables/ledger';
import type { Trx } from '../../db/types';
import { alreadyDecided, found, Refusal } from '../../refusal';
import { audit } from '../audit/record';
import { inScope, type Scope, type StaffCaller } from '../caller';
import { lockCustomer } from '../customers/lock';
import { addRefund, cancelRefund } from '../ledger/refunds';
import { moneyOf } from '../notifications/facts';
import { announce } from './announce';

async function findRefund(trx: Trx, scope: Scope, id: string): Promise<RefundRow> {
  return found(
    await trx
      .selectFrom('refunds')
      .selectAll()
      .where('id', '=', id)
      .where(inScope(scope, 'branchId'))
      .executeTakeFirst(),
  );
}

/** Records unspent credit that staff paid back. */
export async function recordRefund(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  request: z.output<typeof refundRequest>,
): Promise<Refund> {
  const { customerId, method, reason } = request;
  const { branchId } = await lockCustomer(trx, customerId, staff.scope);
  const refund = await addRefund(trx, now, { ...request, branchId, createdBy: staff.id });
  await announce(trx, now, 'refund', [refund]);
  const after = { refundId: refund.id, method, ...moneyOf(refund) };
  await audit(trx, now, {
    actorId: staff.id,
    action: 'refund.record',
    entityId: customerId,
    after,
    reason,
  });
  return refund;
}

/** For a refund that was recorded by mistake. Its amount is the customer's credit again. */
export async function takeBackRefund(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  id: string,
  reason: string,
): Promise<Refund> {
  const { customerId } = await findRefund(trx, staff.scope, id);
  await lockCustomer(trx, customerId, staff.scope);
  const refund = await findRefund(trx, staff.scope, id);
  if (refund.method === 'card')
    throw new Refusal('invalid', 'card_refund', words => words.billing.cardRefund);
  if (refund.cancelledAt) throw alreadyDecided(words => words.billing.alreadyCancelled);
  await cancelRefund(trx, now, refund, reason);
  await announce(trx, now, 'refund_cancelled', [refund]);
  const after = { refundId: id, ...moneyOf(refund) };
  await audit(trx, now, {
    actorId: staff.id,
    action: 'refund.cancel',
    entityId: customerId,
    after,
    reason,
  });
  return findRefund(trx, staff.scope, id);
}
