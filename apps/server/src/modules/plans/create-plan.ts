import type { Plan, PlanCreateRequest } from '@portal/contract';
import { newId } from '../../db/ids';
import { transact } from '../../db/transact';
import { invalid } from '../../refusal';
import type { Context } from '../../runtime/context';
import { audit } from '../audit/record';
import { findBranch } from '../branches/queries';
import { refuseTakenPlanName } from '../branches/unique-names';
import type { StaffCaller } from '../caller';
import { findPlan } from './queries';

export function createPlan(
  ctx: Context,
  staff: StaffCaller,
  request: PlanCreateRequest,
): Promise<Plan> {
  return transact(ctx.db, async trx => {
    const branch = await findBranch(trx, staff.scope, request.branchId);
    if (!branch.active) throw invalid('branchId', 'branchInactive');
    await refuseTakenPlanName(trx, branch.id, request.name);
    const id = newId();
    await trx
      .insertInto('plans')
      .values({ id, ...request, active: 1 })
      .execute();
    const plan = await findPlan(trx, staff.scope, id);
    await audit(trx, ctx.clock.now(), {
      actorId: staff.id,
      action: 'plan.create',
      entityId: id,
      after: plan,
    });
    return plan;
  });
}
