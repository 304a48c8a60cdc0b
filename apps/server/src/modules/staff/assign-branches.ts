import type { StaffRole } from '@portal/contract';
import type { Trx } from '../../db/types';
import { invalid, notFound } from '../../refusal';

export async function assignBranches(
  trx: Trx,
  staffId: string,
  role: StaffRole,
  branchIds: string[],
): Promise<void> {
  const wanted = [...new Set(branchIds)];
  if (role === 'branch_admin' && wanted.length === 0) throw invalid('branchIds', 'branchRequired');
  await trx.deleteFrom('staff_branches').where('staffId', '=', staffId).execute();
  if (wanted.length === 0) return;
  const existing = await trx
    .selectFrom('branches')
    .select('id')
    .where('id', 'in', wanted)
    .execute();
  if (existing.length < wanted.length) throw notFound();
  await trx
    .insertInto('staff_branches')
    .values(wanted.map(branchId => ({ staffId, branchId })))
    .execute();
}
