import type { Page, PageQuery, Staff } from '@portal/contract';
import type { StaffRow } from '../../db/tables/core';
import type { Db, Trx } from '../../db/types';
import { found } from '../../refusal';
import { fetchPage } from '../paging';

export async function branchIdsOf(db: Db, staffId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('staff_branches')
    .select('branchId')
    .where('staffId', '=', staffId)
    .orderBy('branchId')
    .execute();
  return rows.map(row => row.branchId);
}

export async function lockStaff(trx: Trx, id: string): Promise<StaffRow> {
  const row = await trx
    .updateTable('staff')
    .set(eb => ({ active: eb.ref('active') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  return found(row);
}

export async function presentStaff(db: Db, { passwordHash, ...row }: StaffRow): Promise<Staff> {
  return { ...row, active: row.active === 1, branchIds: await branchIdsOf(db, row.id) };
}

export async function listStaff(db: Db, query: PageQuery): Promise<Page<Staff>> {
  const order = { table: 'staff', by: 'signInSubject', direction: 'asc' } as const;
  const page = await fetchPage(db.selectFrom('staff').selectAll(), order, query, row =>
    presentStaff(db, row),
  );
  return { ...page, items: await Promise.all(page.items) };
}
