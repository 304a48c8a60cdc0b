import type { Instant } from '@portal/contract';
import { sql } from 'kysely';
import type { Allocation, Funds } from '../../billing/allocate';
import { literal } from '../../db/literal';
import type { Trx } from '../../db/types';

/** A customer's unspent credit, oldest first. */
export function fundsOf(trx: Trx, customerId: string): Promise<Funds[]> {
  return trx
    .selectFrom('credits')
    .select(['id as creditId', 'unspent as available'])
    .where('customerId', '=', customerId)
    .where('unspent', '>', literal(0))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/** A negative amount gives it back. */
export async function spend(trx: Trx, creditId: string, amount: number): Promise<void> {
  await trx
    .updateTable('credits')
    .set(eb => ({ unspent: eb('unspent', '-', amount) }))
    .where('id', '=', creditId)
    .execute();
}

/** Moves `amount` from a credit to an invoice. A negative amount moves it back. */
export async function moveMoney(
  trx: Trx,
  { creditId, invoiceId, amount }: Allocation,
): Promise<void> {
  await trx
    .updateTable('invoices')
    .set(eb => ({
      remaining: eb('remaining', '-', amount),
      status: sql`case when remaining = ${amount} then 'paid' else 'open' end`,
    }))
    .where('id', '=', invoiceId)
    .execute();
  await spend(trx, creditId, amount);
}

/** Gives the money of one invoice or credit back to where it came from. The rows stay, marked. */
export async function undoAllocations(
  trx: Trx,
  now: Instant,
  of: 'invoiceId' | 'creditId',
  id: string,
): Promise<void> {
  const undone = await trx
    .updateTable('allocations')
    .set({ undoneAt: now })
    .where(of, '=', id)
    .where('undoneAt', 'is', null)
    .returningAll()
    .execute();
  for (const { creditId, invoiceId, appliedAmount } of undone)
    await moveMoney(trx, { creditId, invoiceId, amount: -appliedAmount });
}
