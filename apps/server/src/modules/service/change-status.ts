import type { Instant, ServiceStatus } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import type { CustomerRow } from '../../db/tables/customers';
import type { Trx } from '../../db/types';
import { invalid } from '../../refusal';
import { audit } from '../audit/record';
import { lockBranch } from '../branches/lock';
import type { StaffCaller } from '../caller';
import { resumeBilling, stopBilling } from '../invoices/stop-and-resume';
import { notify } from '../notifications/notify';

/** Sets a locked customer's service status, with its billing, notice and audit row. */
export async function changeStatus(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  customer: CustomerRow,
  {
    serviceStatus,
    reason,
    creditUnusedDays = true,
  }: { serviceStatus: ServiceStatus; reason?: string; creditUnusedDays?: boolean },
): Promise<void> {
  const { id, branchId, serviceStatus: previous } = customer;
  if (serviceStatus === previous) return;
  const branch = await lockBranch(trx, branchId);
  if (!branch.active) throw invalid('serviceStatus', 'branchInactive');
  const { today } = branchTime(now, branch.timezone);
  await trx
    .updateTable('customers')
    .set({ serviceStatus, statusSince: today })
    .where('id', '=', id)
    .execute();

  if (serviceStatus === 'cut_off')
    await stopBilling(trx, now, customer, { staffId: staff.id, creditUnusedDays });
  else if (previous === 'cut_off') await resumeBilling(trx, now, customer);

  await notify(trx, now, [
    { ownerId: id, facts: { event: 'status', serviceStatus }, targetRoute: '/home' },
  ]);
  await audit(trx, now, {
    actorId: staff.id,
    action: 'customer.status',
    entityId: id,
    before: { serviceStatus: previous },
    after: { serviceStatus },
    reason,
  });
}
