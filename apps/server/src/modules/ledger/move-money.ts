import { sql } from 'kysely';
import type { Allocation } from '../../billing/allocate';
import type { Trx } from '../../db/types';

/** Moves `amount` from a payment's credit to an invoice. A negative amount moves it back. */
export async function moveMoney(
  trx: Trx,
  customerId: string,
  { paymentId, invoiceId, amount }: Allocation,
): Promise<void> {
  await trx
    .updateTable('invoices')
    .set(eb => ({
      remaining: eb('remaining', '-', amount),
      status: sql`case when remaining = ${amount} then 'paid' else 'open' end`,
    }))
    .where('id', '=', invoiceId)
    .execute();
  if (paymentId === null) {
    await trx
      .updateTable('customers')
      .set(eb => ({ openingUnapplied: eb('openingUnapplied', '-', amount) }))
      .where('id', '=', customerId)
      .execute();
  } else {
    await trx
      .updateTable('payments')
      .set(eb => ({ unapplied: eb('unapplied', '-', amount) }))
      .where('id', '=', paymentId)
      .execute();
  }
}
