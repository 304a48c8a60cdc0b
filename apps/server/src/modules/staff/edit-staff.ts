import type { Staff, StaffEditRequest } from '@portal/contract';
import { transact } from '../../db/transact';
import { flag } from '../../db/types';
import { invalid } from '../../refusal';
import type { Context } from '../../runtime/context';
import { audit, changesBetween } from '../audit/record';
import { endSessions } from '../auth/sessions';
import { lockStaff } from '../auth/staff-accounts';
import type { StaffCaller } from '../caller';
import { lockInstallation } from '../installation/queries';
import { refuseIfOutdated } from '../outdated';
import { assignBranches } from './assign-branches';
import { presentStaff } from './queries';

export function editStaff(
  ctx: Context,
  owner: StaffCaller,
  id: string,
  edit: StaffEditRequest,
): Promise<Staff> {
  return transact(ctx.db, async trx => {
    // Two owners who demote each other at once must not both succeed.
    await lockInstallation(trx);
    const before = await presentStaff(trx, await lockStaff(trx, id));
    refuseIfOutdated(before, edit);
    const { displayName, role, active, branchIds } = { ...before, ...edit };
    const row = await trx
      .updateTable('staff')
      .set({ displayName, role, active: flag(active) })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();

    const anOwner = await trx
      .selectFrom('staff')
      .select('id')
      .where('role', '=', 'owner')
      .where('active', '=', 1)
      .executeTakeFirst();
    if (!anOwner) throw invalid(active ? 'role' : 'active', 'lastOwner');
    await assignBranches(trx, id, role, branchIds);
    if (!active) await endSessions(trx, id);

    const after = await presentStaff(trx, row);
    await audit(trx, ctx.clock.now(), {
      actorId: owner.id,
      action: 'staff.edit',
      entityId: id,
      ...changesBetween(before, after),
    });
    return after;
  });
}
