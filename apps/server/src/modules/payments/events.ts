import type { Instant, PaymentEventKind } from '@portal/contract';
import { sql } from 'kysely';
import { newId } from '../../db/ids';
import type { Trx } from '../../db/types';

/** Adds a step to the timeline of a payment whose customer is locked. */
export async function addEvent(
  trx: Trx,
  at: Instant,
  paymentId: string,
  kind: PaymentEventKind,
  note: string | null = null,
): Promise<void> {
  const position = sql<number>`(select count(*) from payment_events where "paymentId" = ${paymentId})`;
  await trx
    .insertInto('payment_events')
    .values({ id: newId(), paymentId, position, kind, note, at })
    .execute();
}
