import type { Page, PageQuery, Staff } from '@portal/contract';
import type { StaffRow } from '../../db/tables/branches';
import type { Db } from '../../db/types';
import { branchIdsOf } from '../auth/staff-accounts';
import { fetchPage } from '../paging';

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
