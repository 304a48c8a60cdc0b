import type { BranchRow } from '../../db/tables/branches';
import type { Trx } from '../../db/types';
import { invalid } from '../../refusal';
import { lockBranch } from '../branches/lock';
import { findBranch } from '../branches/queries';
import type { Scope } from '../caller';
import { findPlan } from '../plans/queries';

/** A branch in scope that takes customers, and cannot be deactivated before the commit. */
export async function openBranch(trx: Trx, scope: Scope, branchId: string): Promise<BranchRow> {
  await findBranch(trx, scope, branchId);
  const branch = await lockBranch(trx, branchId);
  if (!branch.active) throw invalid('branchId', 'branchInactive');
  return branch;
}

export async function requireOpenPlan(
  trx: Trx,
  scope: Scope,
  branchId: string,
  planId: string,
): Promise<void> {
  const plan = await findPlan(trx, scope, planId);
  if (!plan.active || plan.branchId !== branchId) throw invalid('planId', 'planUnavailable');
}
