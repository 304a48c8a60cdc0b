import type { Instant } from '@portal/contract';
import { sql, type SqlBool } from 'kysely';
import type { Db, Trx } from '../../db/types';
import { requestCancel, underWay } from './checkouts';

const ASKS_TOO_MUCH = sql<SqlBool>`payments.amount > (
  select sum(remaining) from card_holds join invoices on invoices.id = "invoiceId"
  where card_holds."paymentId" = payments.id)`;

/** The checkouts whose invoices have since been paid or voided, wholly or in part. */
export function outdatedCheckouts(db: Db): ReturnType<typeof underWay> {
  return underWay(db).where('cancelReason', 'is', null).where(ASKS_TOO_MUCH);
}

export async function isOutdated(db: Db, paymentId: string): Promise<boolean> {
  const rows = await outdatedCheckouts(db).where('paymentId', '=', paymentId).execute();
  return rows.length > 0;
}

/** For a locked customer. */
export async function cancelOutdatedOf(trx: Trx, now: Instant, customerId: string): Promise<void> {
  const outdated = await outdatedCheckouts(trx).where('customerId', '=', customerId).execute();
  for (const payment of outdated) await requestCancel(trx, now, payment, 'outdated');
}
