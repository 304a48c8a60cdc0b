import type { Plan, PlanEditRequest } from '@portal/contract';
import { transact } from '../../db/transact';
import { flag } from '../../db/types';
import type { Context } from '../../runtime/context';
import { audit, changesBetween } from '../audit/record';
import type { StaffCaller } from '../caller';
import { findPlan } from './queries';

/** Invoices keep the price and name that they were issued with. */
export function editPlan(
  ctx: Context,
  staff: StaffCaller,
  id: string,
  edit: PlanEditRequest,
): Promise<Plan> {
  return transact(ctx.db, async trx => {
    const before = await findPlan(trx, staff.scope, id);
    if (Object.keys(edit).length === 0) return before;
    await trx
      .updateTable('plans')
      .set({ ...edit, active: flag(edit.active) })
      .where('id', '=', id)
      .execute();
    const after = await findPlan(trx, staff.scope, id);
    await audit(trx, ctx.clock.now(), {
      actorId: staff.id,
      action: 'plan.edit',
      entityId: id,
      ...changesBetween(before, after),
    });
    return after;
  });
}
