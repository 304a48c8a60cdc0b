import type { Branch, Day, Instant } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import type { BranchRow } from '../../db/tables/branches';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import { inScope, type Scope } from '../caller';

export async function findBranch(db: Db, scope: Scope, id: string): Promise<BranchRow> {
  return found(
    await db
      .selectFrom('branches')
      .selectAll()
      .where('id', '=', id)
      .where(inScope(scope, 'id'))
      .executeTakeFirst(),
  );
}

/** The branch of a record that the caller has already been allowed to see. */
export function branchOf(db: Db, record: { branchId: string }): Promise<BranchRow> {
  return findBranch(db, 'all', record.branchId);
}

/** Each branch in scope, with the day that it is there. */
export async function branchesToday(
  db: Db,
  scope: Scope,
  now: Instant,
): Promise<(BranchRow & { today: Day })[]> {
  const branches = await db
    .selectFrom('branches')
    .selectAll()
    .where(inScope(scope, 'id'))
    .orderBy('id')
    .execute();
  return branches.map(branch => ({ ...branch, today: branchTime(now, branch.timezone).today }));
}

export function presentBranch({ numberPrefix, ...row }: BranchRow, now: Instant): Branch {
  return {
    ...row,
    cardEnabled: row.cardEnabled === 1,
    active: row.active === 1,
    utcOffsetMinutes: branchTime(now, row.timezone).utcOffsetMinutes,
  };
}
