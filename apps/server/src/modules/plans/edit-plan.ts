import type { Instant, Plan, PlanEditRequest } from '@portal/contract';
import { transact } from '../../db/transact';
import { flag, type Trx } from '../../db/types';
import type { Context } from '../../runtime/context';
import { audit, changesBetween } from '../audit/record';
import { lockBranch } from '../branches/lock';
import { refuseTakenPlanName } from '../branches/unique-names';
import type { StaffCaller } from '../caller';
import { moneyOf } from '../notifications/facts';
import { notify } from '../notifications/notify';
import { refuseIfOutdated } from '../outdated';
import { findPlan } from './queries';

async function announcePrice(trx: Trx, now: Instant, plan: Plan): Promise<void> {
  const customers = await trx
    .selectFrom('customers')
    .select('id')
    .where('planId', '=', plan.id)
    .where('ownPrice', 'is', null)
    .where('serviceStatus', '<>', 'cut_off')
    .execute();
  const facts = { event: 'price', ...moneyOf({ ...plan, amount: plan.monthlyPrice }) } as const;
  await notify(
    trx,
    now,
    customers.map(({ id }) => ({ ownerId: id, facts, targetRoute: '/home' })),
  );
}

/** Invoices keep the price and name that they were issued with. */
export function editPlan(
  ctx: Context,
  staff: StaffCaller,
  id: string,
  { expected, ...edit }: PlanEditRequest,
): Promise<Plan> {
  return transact(ctx.db, async trx => {
    await lockBranch(trx, (await findPlan(trx, staff.scope, id)).branchId);
    const before = await findPlan(trx, staff.scope, id);
    refuseIfOutdated(before, { ...edit, expected });
    if (Object.keys(edit).length === 0) return before;
    await refuseTakenPlanName(trx, before.branchId, edit.name, before.name);
    await trx
      .updateTable('plans')
      .set({ ...edit, active: flag(edit.active) })
      .where('id', '=', id)
      .execute();
    const after = await findPlan(trx, staff.scope, id);
    if (after.monthlyPrice !== before.monthlyPrice)
      await announcePrice(trx, ctx.clock.now(), after);
    await audit(trx, ctx.clock.now(), {
      actorId: staff.id,
      action: 'plan.edit',
      entityId: id,
      ...changesBetween(before, after),
    });
    return after;
  });
}
