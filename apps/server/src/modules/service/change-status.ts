import type { Instant, Reconnection, ServiceStatus } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import { cutOffCharges, reconnectionCharges, resumedCycle } from '../../billing/cycle';
import type { CustomerRow } from '../../db/tables/core';
import type { Db, Trx } from '../../db/types';
import { invalid } from '../../refusal';
import { audit } from '../audit/record';
import { lockBranch } from '../branches/lock';
import { branchOf } from '../branches/queries';
import type { StaffCaller } from '../caller';
import { type Billable, billCycles, loadCycle } from '../invoices/cycles';
import { notify } from '../notifications/notify';

/** What reconnecting would bill today. Nothing, for a customer who is not cut off. */
export async function previewReconnection(
  db: Db,
  now: Instant,
  customer: Billable,
): Promise<Reconnection> {
  const { timezone, currency, currencyDigits } = await branchOf(db, customer);
  const { today } = branchTime(now, timezone);
  const charges =
    customer.serviceStatus === 'cut_off'
      ? reconnectionCharges(await loadCycle(db, customer), today)
      : [];
  return {
    charges,
    total: charges.reduce((sum, charge) => sum + charge.amount, 0),
    currency,
    currencyDigits,
  };
}

/** Sets a locked customer's service status, with its billing, notice and audit row. */
export async function changeStatus(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  customer: CustomerRow,
  { serviceStatus, reason }: { serviceStatus: ServiceStatus; reason?: string },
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

  const cycle = await loadCycle(trx, { ...customer, serviceStatus });
  if (serviceStatus === 'cut_off') {
    await billCycles(trx, now, [cycle], current => cutOffCharges(current, today));
  } else if (previous === 'cut_off') {
    const resumed = { ...cycle, ...resumedCycle(cycle, today) };
    await billCycles(trx, now, [resumed], current => reconnectionCharges(current, today));
  }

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
