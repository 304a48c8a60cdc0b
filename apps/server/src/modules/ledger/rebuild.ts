import type { Instant } from '@portal/contract';
import { type RawBuilder, sql } from 'kysely';
import type { Trx } from '../../db/types';
import { refreshStanding, settle } from './settle';

function sumOf(table: string, amount: string, by: string, id: string): RawBuilder<number> {
  return sql`(select coalesce(sum(${sql.ref(amount)}), 0) from ${sql.table(table)} as part
    where part.${sql.ref(by)} = ${sql.ref(id)} and part."undoneAt" is null)`;
}

const REMAINING = sql<number>`(case when "voidedAt" is null then amount else 0 end
  - ${sumOf('allocations', 'appliedAmount', 'invoiceId', 'invoices.id')})`;
const STATUS = sql<'open'>`case when "voidedAt" is not null then 'void'
  when ${REMAINING} > 0 then 'open' else 'paid' end`;
const UNSPENT = sql<number>`(case when "cancelledAt" is null then amount else 0 end
  - ${sumOf('allocations', 'appliedAmount', 'creditId', 'credits.id')}
  - ${sumOf('refund_draws', 'part.amount', 'creditId', 'credits.id')})`;

/**
 * Works out again every figure that follows from the rows of these customers, and gives those
 * for whom one changed. An invoice or credit that is overdrawn is left for `check` to name.
 */
export async function rebuildFigures(trx: Trx, now: Instant, ids: string[]): Promise<string[]> {
  const standing = ['id', 'balance', 'oldestDueDate'] as const;
  const before = await trx
    .updateTable('customers')
    .set(eb => ({ balance: eb.ref('balance') }))
    .where('id', 'in', ids)
    .returning(standing)
    .execute();
  const invoices = await trx
    .updateTable('invoices')
    .set({ remaining: REMAINING, status: STATUS })
    .where('customerId', 'in', ids)
    .where(eb => eb('remaining', '<>', REMAINING).or('status', '<>', STATUS))
    .where(REMAINING, '>=', 0)
    .returning('customerId')
    .execute();
  const credits = await trx
    .updateTable('credits')
    .set({ unspent: UNSPENT })
    .where('customerId', 'in', ids)
    .where('unspent', '<>', UNSPENT)
    .where(UNSPENT, '>=', 0)
    .returning('customerId')
    .execute();
  const changed = new Set([...invoices, ...credits].map(row => row.customerId));
  // A wrong figure may have kept credit from an open invoice.
  for (const id of changed) await settle(trx, now, id);
  await refreshStanding(trx, ids);

  const was = new Set(before.map(row => JSON.stringify(row)));
  const after = await trx.selectFrom('customers').select(standing).where('id', 'in', ids).execute();
  for (const row of after) if (!was.has(JSON.stringify(row))) changed.add(row.id);
  return [...changed];
}
