import type { Instant, Outage, OutageAreas, outageListQuery, Page } from '@portal/contract';
import type { z } from 'zod';
import type { OutageRow } from '../../db/tables/service';
import type { Db, Trx } from '../../db/types';
import { fold } from '../../fold';
import { found } from '../../refusal';
import { findBranch } from '../branches/queries';
import { inScope, narrow, type Scope } from '../caller';
import { fetchPage } from '../paging';

export async function lockOutage(trx: Trx, scope: Scope, id: string): Promise<OutageRow> {
  return found(
    await trx
      .updateTable('outages')
      .set(eb => ({ toldThrough: eb.ref('toldThrough') }))
      .where('id', '=', id)
      .where(inScope(scope, 'branchId'))
      .returningAll()
      .executeTakeFirst(),
  );
}

export function presentOutage(row: OutageRow, now: Instant): Outage {
  const open = row.startsAt > now ? 'planned' : 'ongoing';
  return { ...row, state: row.resolvedAt ? 'resolved' : open };
}

export function listOutages(
  db: Db,
  now: Instant,
  scope: Scope,
  query: z.output<typeof outageListQuery>,
): Promise<Page<Outage>> {
  let outages = db
    .selectFrom('outages')
    .selectAll()
    .where(inScope(narrow(scope, query.branchId), 'branchId'));
  if (query.state)
    outages = outages.where('resolvedAt', query.state === 'open' ? 'is' : 'is not', null);
  const order = { table: 'outages', by: 'createdAt', direction: 'desc' } as const;
  return fetchPage(outages, order, query, row => presentOutage(row, now));
}

/** A branch's sectors, each under its most used spelling. */
export async function outageAreas(db: Db, scope: Scope, branchId: string): Promise<OutageAreas> {
  await findBranch(db, scope, branchId);
  const rows = await db
    .selectFrom('customers')
    .select(eb => ['sector', eb.fn.countAll<number>().as('count')])
    .where('branchId', '=', branchId)
    .where('serviceStatus', '<>', 'cut_off')
    .groupBy('sector')
    .orderBy('count', 'desc')
    .orderBy('sector')
    .execute();
  const sectors = new Map<string, OutageAreas['sectors'][number]>();
  for (const { sector: name, count } of rows) {
    if (!name) continue;
    const sector = sectors.get(fold(name)) ?? { name, customers: 0 };
    sectors.set(fold(name), { ...sector, customers: sector.customers + count });
  }
  return {
    customers: rows.reduce((sum, row) => sum + row.count, 0),
    sectors: [...sectors.values()].sort((one, other) => one.name.localeCompare(other.name)),
  };
}
