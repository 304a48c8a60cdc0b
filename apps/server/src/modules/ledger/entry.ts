import type { Currency, Day, Instant } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import type { Trx } from '../../db/types';
import { branchOf } from '../branches/queries';

/** The currency and time of a new credit or refund in a record's branch. */
export async function entryStamp(
  trx: Trx,
  now: Instant,
  record: { branchId: string },
): Promise<Currency & { createdAt: Instant; createdOn: Day }> {
  const { currency, currencyDigits, timezone } = await branchOf(trx, record);
  return { currency, currencyDigits, createdAt: now, createdOn: branchTime(now, timezone).today };
}

export async function cancellation(
  trx: Trx,
  now: Instant,
  entry: { branchId: string },
  cancelReason: string | null,
): Promise<{ cancelledAt: Instant; cancelledOn: Day; cancelReason: string | null }> {
  const { createdOn } = await entryStamp(trx, now, entry);
  return { cancelledAt: now, cancelledOn: createdOn, cancelReason };
}
