import type { Instant } from '@portal/contract';
import type { Trx } from '../../db/types';
import { moveMoney } from './move-money';

/** Gives the money of one invoice or payment back to where it came from. The rows stay, marked. */
export async function undoAllocations(
  trx: Trx,
  now: Instant,
  of: 'invoiceId' | 'paymentId',
  id: string,
): Promise<void> {
  const undone = await trx
    .updateTable('allocations')
    .set({ undoneAt: now })
    .where(of, '=', id)
    .where('undoneAt', 'is', null)
    .returningAll()
    .execute();
  for (const { customerId, paymentId, invoiceId, appliedAmount } of undone) {
    await moveMoney(trx, customerId, { paymentId, invoiceId, amount: -appliedAmount });
  }
}
