import type { Instant, MoveRequest } from '@portal/contract';
import type { PaymentRow } from '../../db/tables/payments';
import type { Trx } from '../../db/types';
import { alreadyDecided, found, invalid, Refusal } from '../../refusal';
import { audit } from '../audit/record';
import type { StaffCaller } from '../caller';
import { followPayment } from '../deposits/link';
import { moneyOf } from '../notifications/facts';
import { findPayment, lockPayment } from '../payments/queries';
import { reversePayment } from '../payments/reverse-payment';
import { lockParts, moneyFrom, takePart } from './parts';

/** Reverses an approved payment in an owner's name, and gives it as it was. */
export async function reverse(
  trx: Trx,
  now: Instant,
  owner: StaffCaller,
  id: string,
  reason: string,
): Promise<PaymentRow> {
  const { payment } = await lockPayment(trx, owner, id);
  if (payment.reversedAt) throw alreadyDecided(words => words.counter.alreadyReversed);
  if (payment.status !== 'approved')
    throw new Refusal('conflict', 'not_approved', words => words.counter.notApproved);
  await reversePayment(trx, now, payment, reason);
  await audit(trx, now, {
    actorId: owner.id,
    action: 'payment.reverse',
    entityId: id,
    before: { status: 'approved' },
    after: { status: 'reversed', ...moneyOf(payment) },
    reason,
  });
  return payment;
}

/**
 * Reverses a payment and makes it again for the right customer, whose payment's id this gives.
 * It still counts as taken by whoever took it, so their day's takings do not change.
 */
export async function movePayment(
  trx: Trx,
  now: Instant,
  owner: StaffCaller,
  id: string,
  { customerId, reason }: MoveRequest,
): Promise<string> {
  const { method, amount, currency, customerId: wrongId } = await findPayment(trx, owner, id);
  if (method === 'card')
    throw new Refusal('conflict', 'card_not_moved', words => words.counter.cardNotMoved);
  if (customerId === wrongId) throw invalid('customerId', 'sameCustomer');
  const both = [wrongId, customerId].map(each => ({ customerId: each, amount }));
  const locked = await lockParts(trx, owner.scope, both);
  const right = found(locked.find(part => part.customerId === customerId));
  if (right.branch.currency !== currency)
    throw invalid('customerId', 'otherCurrency', { name: right.customer.name });

  const wrong = await reverse(trx, now, owner, id, reason);
  const money = { ...moneyFrom(wrong), movedFrom: id, ...(await takePhoto(trx, wrong)) };
  const moved = await takePart(trx, now, owner, { ...right, amount: wrong.amount }, money);
  await followPayment(trx, now, owner.id, id, moved);
  return moved.id;
}

/** A picture that staff attached is the right customer's, and must leave the wrong one's history. */
async function takePhoto(trx: Trx, wrong: PaymentRow): Promise<Partial<PaymentRow>> {
  const { id, recordedBy, receiptPhotoKey, photoHash } = wrong;
  if (!recordedBy) return {};
  await trx
    .updateTable('payments')
    .set({ receiptPhotoKey: null, photoHash: null })
    .where('id', '=', id)
    .execute();
  return { receiptPhotoKey, photoHash };
}
