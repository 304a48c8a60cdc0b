import type { Instant } from '@portal/contract';
import type { Trx } from '../../db/types';

/** Gives a reversed payment's share back to its bank line. */
export async function freeDeposit(trx: Trx, now: Instant, paymentId: string): Promise<void> {
  const standing = trx.updateTable('deposit_shares').where('freedAt', 'is', null);
  const share = await standing
    .set({ freedAt: now })
    .where('paymentId', '=', paymentId)
    .returningAll()
    .executeTakeFirst();
  if (!share?.amount) return;
  // Where one line was credited twice, it now backs the payment that remains.
  const unbacked = trx
    .selectFrom('deposit_shares')
    .select('paymentId')
    .where('depositId', '=', share.depositId)
    .where('amount', '=', 0)
    .where('freedAt', 'is', null)
    .limit(1);
  const heir = await standing
    .set({ amount: share.amount })
    .where('paymentId', 'in', unbacked)
    .returning('paymentId')
    .executeTakeFirst();
  if (heir) return;
  await trx
    .updateTable('deposits')
    .set(eb => ({ remaining: eb('remaining', '+', share.amount) }))
    .where('id', '=', share.depositId)
    .execute();
}
