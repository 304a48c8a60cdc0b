import type { Db } from '../../db/types';

/** What stands applied to an invoice, by credit, or from a credit, by invoice. */
export async function appliedBy(
  db: Db,
  of: 'invoiceId' | 'creditId',
  id: string,
): Promise<Map<string, number>> {
  const other = of === 'invoiceId' ? 'creditId' : 'invoiceId';
  const rows = await db
    .selectFrom('allocations')
    .select(eb => [eb.ref(other).as('other'), eb.fn.sum<number>('appliedAmount').as('total')])
    .where(of, '=', id)
    .where('undoneAt', 'is', null)
    .groupBy(other)
    .execute();
  return new Map(rows.map(row => [row.other, row.total]));
}

/** What is left of a credit. A payment that was never approved has none. */
export async function unspentOf(db: Db, creditId: string): Promise<number> {
  const credit = await db
    .selectFrom('credits')
    .select('unspent')
    .where('id', '=', creditId)
    .executeTakeFirst();
  return credit?.unspent ?? 0;
}
