import type { Staff, staffCreateRequest } from '@portal/contract';
import type { z } from 'zod';
import { hashSecret } from '../../adapters/secrets';
import { newId } from '../../db/ids';
import { transact } from '../../db/transact';
import { invalid } from '../../refusal';
import type { Context } from '../../runtime/context';
import { audit } from '../audit/record';
import type { StaffCaller } from '../caller';
import { assignBranches } from './assign-branches';
import { presentStaff } from './queries';

export async function createStaff(
  ctx: Context,
  owner: StaffCaller,
  request: z.output<typeof staffCreateRequest>,
): Promise<Staff> {
  const { username, displayName, role, branchIds } = request;
  const passwordHash = await hashSecret(request.password);
  return transact(ctx.db, async trx => {
    const row = await trx
      .insertInto('staff')
      .values({ id: newId(), signInSubject: username, passwordHash, displayName, role, active: 1 })
      .onConflict(conflict => conflict.column('signInSubject').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!row) throw invalid('username', 'usernameTaken');
    await assignBranches(trx, row.id, role, branchIds);
    const staff = await presentStaff(trx, row);
    await audit(trx, ctx.clock.now(), {
      actorId: owner.id,
      action: 'staff.create',
      entityId: row.id,
      after: staff,
    });
    return staff;
  });
}
