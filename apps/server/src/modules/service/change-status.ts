import {
  type Day,
  type Instant,
  type ServiceStatus,
  type StatusCause,
  statusCause,
} from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import type { BranchRow } from '../../db/tables/branches';
import type { CustomerRow } from '../../db/tables/customers';
import type { Trx } from '../../db/types';
import { invalid } from '../../refusal';
import { auditMany } from '../audit/record';
import { lockBranch } from '../branches/lock';
import type { StaffCaller } from '../caller';
import { arrearsOf } from '../customers/arrears';
import { resumeBilling, stopBilling } from '../invoices/stop-and-resume';
import { moneyOf } from '../notifications/facts';
import { type NoticeDraft, notify } from '../notifications/notify';

export interface NewStatus {
  serviceStatus: ServiceStatus;
  statusCause?: StatusCause;
  reason?: string;
  creditUnusedDays?: boolean;
}

/** The cause that staff gave, as such or as the whole of their reason. */
export function statedCause(change: NewStatus): StatusCause | undefined {
  return change.statusCause ?? statusCause.safeParse(change.reason).data;
}

/** With no cause stated, the earlier one stands, and someone with arrears is off for those. */
function causeAfter(customer: CustomerRow, change: NewStatus, today: Day): StatusCause | null {
  if (change.serviceStatus === 'active') return null;
  const { serviceStatus, statusCause: earlier, oldestDueDate } = customer;
  const stated = statedCause(change);
  if (stated) return stated;
  if (serviceStatus === change.serviceStatus || (earlier && earlier !== 'unpaid')) return earlier;
  return oldestDueDate !== null && oldestDueDate < today ? 'unpaid' : null;
}

/** Tells customers their new status and, where paying would undo it, how much is late by now. */
async function announce(
  trx: Trx,
  now: Instant,
  branch: BranchRow,
  today: Day,
  ids: string[],
): Promise<void> {
  const rows = await trx
    .selectFrom('customers')
    .select(['id', 'serviceStatus', 'statusCause as cause', arrearsOf(today).as('amount')])
    .where('id', 'in', ids)
    .execute();
  const notices = rows.map(({ id, serviceStatus, cause, amount }): NoticeDraft => {
    const arrears = cause === 'unpaid' && amount > 0 ? moneyOf({ ...branch, amount }) : undefined;
    const facts = { event: 'status', serviceStatus, cause, arrears } as const;
    return { ownerId: id, facts, targetRoute: '/home' };
  });
  await notify(trx, now, notices);
}

/** Gives locked customers of one locked branch a new status, with its billing, notices and audit rows. */
export async function changeStatuses(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  branch: BranchRow,
  customers: CustomerRow[],
  change: NewStatus,
): Promise<void> {
  const { serviceStatus, reason, creditUnusedDays = true } = change;
  const { today } = branchTime(now, branch.timezone);
  const moves = customers
    .map(customer => ({ customer, cause: causeAfter(customer, change, today) }))
    .filter(
      ({ customer, cause }) =>
        customer.serviceStatus !== serviceStatus || customer.statusCause !== cause,
    );
  for (const cause of new Set(moves.map(move => move.cause))) {
    const ids = moves.filter(move => move.cause === cause).map(move => move.customer.id);
    await trx.updateTable('customers').set({ statusCause: cause }).where('id', 'in', ids).execute();
  }

  const switched = customers.filter(customer => customer.serviceStatus !== serviceStatus);
  if (switched.length > 0) {
    if (!branch.active) throw invalid('serviceStatus', 'branchInactive');
    const ids = switched.map(customer => customer.id);
    await trx
      .updateTable('customers')
      .set({ serviceStatus, statusSince: today })
      .where('id', 'in', ids)
      .execute();
    for (const customer of switched) {
      if (serviceStatus === 'cut_off')
        await stopBilling(trx, now, customer, { staffId: staff.id, creditUnusedDays });
      else if (customer.serviceStatus === 'cut_off') await resumeBilling(trx, now, customer);
    }
    await announce(trx, now, branch, today, ids);
  }

  await auditMany(
    trx,
    now,
    moves.map(({ customer: { id, ...was }, cause }) => ({
      actorId: staff.id,
      action: 'customer.status',
      entityId: id,
      customerId: id,
      before: { serviceStatus: was.serviceStatus, statusCause: was.statusCause ?? undefined },
      after: { serviceStatus, statusCause: cause ?? undefined },
      reason,
    })),
  );
}

/** Sets a locked customer's service status, or only why it is off. */
export async function changeStatus(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  customer: CustomerRow,
  change: NewStatus,
): Promise<void> {
  const branch = await lockBranch(trx, customer.branchId);
  await changeStatuses(trx, now, staff, branch, [customer], change);
}
