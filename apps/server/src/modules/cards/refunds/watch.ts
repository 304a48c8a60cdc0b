import type { Instant } from '@portal/contract';
import { minutesAfter } from '../../../adapters/clock';
import { transact } from '../../../db/transact';
import type { Db } from '../../../db/types';
import { found } from '../../../refusal';
import { lockCustomer } from '../../customers/lock';
import { refundBooks } from './books';
import { alertUndecided } from './outcome';

/** After how long staff are asked. A refund is `unknown` for the moments that it is being sent. */
export const UNDECIDED_MINUTES = { unknown: 1, pending: 7 * 24 * 60 };

/** Alerts staff to a checkout's overdue refunds. Gives when its newest undecided one was made. */
export async function watchRefunds(
  db: Db,
  now: Instant,
  checkoutId: string,
): Promise<Instant | undefined> {
  const undecided = await db
    .selectFrom('card_captures')
    .innerJoin('card_refunds', 'card_refunds.captureId', 'card_captures.captureId')
    .innerJoin('refunds', 'refunds.id', 'card_refunds.refundId')
    .select(['refundId', 'card_captures.captureId', 'customerId', 'status', 'createdAt'])
    .where('checkoutId', '=', checkoutId)
    .where('status', 'in', ['unknown', 'pending'])
    .$narrowType<{ status: keyof typeof UNDECIDED_MINUTES }>()
    .orderBy('createdAt', 'desc')
    .execute();
  for (const { refundId, captureId, customerId, status, createdAt } of undecided) {
    if (now < minutesAfter(createdAt, UNDECIDED_MINUTES[status])) continue;
    await transact(db, async trx => {
      await lockCustomer(trx, customerId, 'all');
      const books = found(await refundBooks(trx, 'captureId', captureId));
      if (books.undecided?.id === refundId) await alertUndecided(trx, now, books);
    });
  }
  return undecided[0]?.createdAt;
}
