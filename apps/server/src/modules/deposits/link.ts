import type { Instant } from '@portal/contract';
import type { PaymentRow } from '../../db/tables/payments';
import type { Trx } from '../../db/types';
import { audit } from '../audit/record';
import { lockCounter } from '../branches/lock';
import { depositDays } from './closeness';
import { appearsWhole, isTelling, textKeyOf } from './references';

/**
 * Makes changes to a branch's deposits take turns. Every approval already holds this lock, so a
 * statement that arrives meanwhile either is seen by it or sees it. Lock any customer first.
 */
export async function lockDeposits(trx: Trx, branchId: string): Promise<void> {
  await lockCounter(trx, branchId, 'receipt');
}

export interface Link {
  depositId: string;
  paymentId: string;
}

/** Makes a deposit back a payment, for good. False when either of them is already spoken for. */
export async function linkDeposit(
  trx: Trx,
  now: Instant,
  actorId: string | null,
  { depositId, paymentId }: Link,
): Promise<boolean> {
  const backing = trx
    .selectFrom('deposits as other')
    .select('other.id')
    .where('other.paymentId', '=', paymentId);
  const deposit = await trx
    .updateTable('deposits')
    .set({ state: 'used', paymentId })
    .where('id', '=', depositId)
    .where('state', 'in', ['open', 'aside'])
    .where(({ not, exists }) => not(exists(backing)))
    .returning(['day', 'text'])
    .executeTakeFirst();
  if (!deposit) return false;
  const after = { depositId, ...deposit };
  await audit(trx, now, { actorId, action: 'payment.match_deposit', entityId: paymentId, after });
  return true;
}

/** A transfer that was just approved takes its deposit, if a statement shows one. */
export async function takeOwnDeposit(trx: Trx, now: Instant, payment: PaymentRow): Promise<void> {
  const { id: paymentId, branchId, amount, transferDate, bankReference, reviewedBy } = payment;
  if (!transferDate || !bankReference || !isTelling(bankReference)) return;
  await lockDeposits(trx, branchId);
  const backing = trx.selectFrom('deposits').select('id').where('paymentId', '=', paymentId);
  if (await backing.executeTakeFirst()) return;

  const days = depositDays(transferDate);
  const candidates = await trx
    .selectFrom('deposits')
    .select(['id', 'day', 'text'])
    .where('branchId', '=', branchId)
    .where('amount', '=', amount)
    .where('day', 'in', days)
    .where('textKey', 'like', `%${textKeyOf(bankReference)}%`)
    .where('state', 'in', ['open', 'aside'])
    .execute();
  const closest = candidates
    .sort((one, other) => days.indexOf(one.day) - days.indexOf(other.day))
    .find(({ text }) => appearsWhole(bankReference, text));
  if (closest) await linkDeposit(trx, now, reviewedBy, { depositId: closest.id, paymentId });
}
