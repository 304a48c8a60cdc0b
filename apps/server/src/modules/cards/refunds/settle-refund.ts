import type { Instant, RefundOutcomeRequest } from '@portal/contract';
import type { Trx } from '../../../db/types';
import { alreadyDecided, found } from '../../../refusal';
import { audit } from '../../audit/record';
import type { StaffCaller } from '../../caller';
import { moneyOf } from '../../notifications/facts';
import { lockPayment } from '../../payments/queries';
import { isUndecided, refundBooks } from './books';
import { findCardRefund } from './find-refund';
import { markMade, markNotMade } from './outcome';

/** An owner says what the processor's own records show, or takes back a mistaken record. */
export async function settleCardRefund(
  trx: Trx,
  now: Instant,
  owner: StaffCaller,
  id: string,
  { made, reason }: RefundOutcomeRequest,
): Promise<void> {
  const paymentId = found((await findCardRefund(trx, owner.scope, id)).paymentId);
  await lockPayment(trx, owner, paymentId);
  const books = found(await refundBooks(trx, 'paymentId', paymentId));
  const refund = found(books.refunds.find(each => each.id === id));
  const mistaken = refund.status === 'recorded' && !made;
  if (!isUndecided(refund) && !mistaken) throw alreadyDecided(words => words.cards.refundDecided);
  if (made) await markMade(trx, now, books, refund);
  else await markNotMade(trx, now, books, refund, reason);
  await audit(trx, now, {
    actorId: owner.id,
    action: made ? 'card_refund.confirm' : 'card_refund.cancel',
    entityId: paymentId,
    after: moneyOf(refund),
    reason,
  });
}
