import type { Branch, BranchEditRequest } from '@portal/contract';
import { transact } from '../../db/transact';
import { flag, type Trx } from '../../db/types';
import { invalid } from '../../refusal';
import type { Context } from '../../runtime/context';
import { audit, changesBetween } from '../audit/record';
import type { StaffCaller } from '../caller';
import { refuseIfOutdated } from '../outdated';
import { changeCurrency } from './change-currency';
import { checkedTimezone } from './locale-fields';
import { lockBranch } from './lock';
import { findBranch, presentBranch } from './queries';
import { refuseTakenBranchName } from './unique-names';

async function servesCustomers(trx: Trx, branchId: string): Promise<boolean> {
  const customer = await trx
    .selectFrom('customers')
    .select('id')
    .where('branchId', '=', branchId)
    .where('serviceStatus', '<>', 'cut_off')
    .limit(1)
    .executeTakeFirst();
  return customer !== undefined;
}

export function editBranch(
  ctx: Context,
  owner: StaffCaller,
  id: string,
  { expected, ...edit }: BranchEditRequest,
): Promise<Branch> {
  return transact(ctx.db, async trx => {
    const now = ctx.clock.now();
    await refuseTakenBranchName(trx, edit.name, (await findBranch(trx, owner.scope, id)).name);
    const before = await lockBranch(trx, id);
    refuseIfOutdated(presentBranch(before, now), { ...edit, expected });
    const { currency = before.currency } = edit;
    const unit = currency === before.currency ? {} : await changeCurrency(trx, before, currency);
    if (edit.active === false && (await servesCustomers(trx, id)))
      throw invalid('active', 'branchInUse');

    const row = await trx
      .updateTable('branches')
      .set({
        ...edit,
        ...unit,
        timezone: checkedTimezone(edit.timezone ?? before.timezone),
        cardEnabled: flag(edit.cardEnabled),
        active: flag(edit.active),
      })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    const after = presentBranch(row, now);
    const changes = changesBetween(presentBranch(before, now), after);
    await audit(trx, now, { actorId: owner.id, action: 'branch.edit', entityId: id, ...changes });
    return after;
  });
}
