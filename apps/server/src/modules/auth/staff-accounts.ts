import type { StaffRow } from '../../db/tables/branches';
import type { Db, Trx } from '../../db/types';
import { found } from '../../refusal';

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
