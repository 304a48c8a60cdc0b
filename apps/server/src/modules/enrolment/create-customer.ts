import { type customerCreateRequest, type NewCustomer } from '@portal/contract';
import type { z } from 'zod';
import { hashSecret, randomPin } from '../../adapters/secrets';
import { branchTime } from '../../billing/branch-time';
import { transact } from '../../db/transact';
import type { Context } from '../../runtime/context';
import { audit } from '../audit/record';
import type { StaffCaller } from '../caller';
import { openBranch, requireOpenPlan } from '../customers/placement';
import { findCustomer } from '../customers/queries';
import { checkedFirstDueDate } from './details';
import { insertCustomer } from './insert-customer';

export async function createCustomer(
  ctx: Context,
  staff: StaffCaller,
  request: z.output<typeof customerCreateRequest>,
): Promise<NewCustomer> {
  const oneTimePin = randomPin();
  const pinHash = await hashSecret(oneTimePin);
  return transact(ctx.db, async trx => {
    const now = ctx.clock.now();
    const branch = await openBranch(trx, staff.scope, request.branchId);
    await requireOpenPlan(trx, staff.scope, branch.id, request.planId);
    const { today } = branchTime(now, branch.timezone);
    const firstDueDate = checkedFirstDueDate(today, request.dueDay, request.firstDueDate);
    const after = { ...request, firstDueDate };
    const { id } = await insertCustomer(trx, now, today, { ...after, pinHash });
    await audit(trx, now, { actorId: staff.id, action: 'customer.create', entityId: id, after });
    return { ...(await findCustomer(trx, now, staff.scope, id)), oneTimePin };
  });
}
