import type { Currency, Instant } from '@portal/contract';
import type { Trx } from '../../db/types';
import { moneyOf } from '../notifications/facts';
import { notify } from '../notifications/notify';

/** Tells customers of a credit or a refund. */
export function announce(
  trx: Trx,
  now: Instant,
  event: 'credit' | 'credit_cancelled' | 'refund' | 'refund_cancelled',
  entries: (Currency & { customerId: string; amount: number })[],
): Promise<void> {
  return notify(
    trx,
    now,
    entries.map(entry => ({
      ownerId: entry.customerId,
      facts: { event, ...moneyOf(entry) },
      targetRoute: '/history?tab=credits',
    })),
  );
}
