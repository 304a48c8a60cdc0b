import type { Instant } from '@portal/contract';
import { newId } from '../../db/ids';
import type { RefundDrawRow, RefundRow } from '../../db/tables/ledger';
import type { Trx } from '../../db/types';
import { invalid } from '../../refusal';
import { cancellation, entryStamp } from './entry';
import { fundsOf, spend } from './move-money';
import { settle } from './settle';

type Drawing = Pick<RefundRow, 'id' | 'customerId' | 'amount'> &
  Partial<Pick<RefundRow, 'paymentId'>>;

/** Spends credit on a refund: its own payment's first, then the newest. False when there is too little. */
export async function draw(trx: Trx, refund: Drawing): Promise<boolean> {
  const newestFirst = (await fundsOf(trx, refund.customerId)).reverse();
  const own = newestFirst.filter(({ creditId }) => creditId === refund.paymentId);
  let left = refund.amount;
  for (const { creditId, available } of new Set([...own, ...newestFirst])) {
    if (left === 0) break;
    const amount = Math.min(left, available);
    await trx
      .insertInto('refund_draws')
      .values({ id: newId(), refundId: refund.id, creditId, amount })
      .execute();
    await spend(trx, creditId, amount);
    left -= amount;
  }
  return left === 0;
}

/** Gives back what one refund drew, or what was drawn from one credit. The rows stay, marked. */
export async function undoDraws(
  trx: Trx,
  now: Instant,
  of: 'refundId' | 'creditId',
  id: string,
): Promise<RefundDrawRow[]> {
  const undone = await trx
    .updateTable('refund_draws')
    .set({ undoneAt: now })
    .where(of, '=', id)
    .where('undoneAt', 'is', null)
    .returningAll()
    .execute();
  for (const { creditId, amount } of undone) await spend(trx, creditId, -amount);
  return undone;
}

export type RefundDraft = Pick<
  RefundRow,
  'customerId' | 'branchId' | 'method' | 'amount' | 'reason' | 'createdBy'
> &
  Partial<Pick<RefundRow, 'paymentId'>>;

/** Pays a locked customer back out of their unspent credit. */
export async function addRefund(trx: Trx, now: Instant, draft: RefundDraft): Promise<RefundRow> {
  const refund = await trx
    .insertInto('refunds')
    .values({ id: newId(), ...draft, ...(await entryStamp(trx, now, draft)) })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (!(await draw(trx, refund))) throw invalid('amount', 'refundOverCredit');
  await settle(trx, now, refund.customerId);
  return refund;
}

/** For a locked customer's refund that was never paid out. Its amount is credit again. */
export async function cancelRefund(
  trx: Trx,
  now: Instant,
  refund: Pick<RefundRow, 'id' | 'customerId' | 'branchId'>,
  reason: string,
): Promise<void> {
  await undoDraws(trx, now, 'refundId', refund.id);
  await trx
    .updateTable('refunds')
    .set(await cancellation(trx, now, refund, reason))
    .where('id', '=', refund.id)
    .where('cancelledAt', 'is', null)
    .execute();
  await settle(trx, now, refund.customerId);
}
