import type { Db } from '../../db/types';

/** What stands applied to an invoice, by payment (null is opening credit), or from a payment, by invoice. */
export async function appliedBy(
  db: Db,
  of: 'invoiceId' | 'paymentId',
  id: string,
): Promise<Map<string | null, number>> {
  const other = of === 'invoiceId' ? 'paymentId' : 'invoiceId';
  const rows = await db
    .selectFrom('allocations')
    .select(eb => [eb.ref(other).as('other'), eb.fn.sum<number>('appliedAmount').as('total')])
    .where(of, '=', id)
    .where('undoneAt', 'is', null)
    .groupBy(other)
    .execute();
  return new Map(rows.map(row => [row.other, row.total]));
}
