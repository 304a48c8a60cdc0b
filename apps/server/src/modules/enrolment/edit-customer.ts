import {
  type Customer,
  type CustomerEditRequest,
  type Day,
  dueDateAfter,
  dueDateInMonth,
  type Instant,
} from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import type { CustomerRow } from '../../db/tables/core';
import { transact } from '../../db/transact';
import { flag, type Trx } from '../../db/types';
import type { Context } from '../../runtime/context';
import { audit, changesBetween } from '../audit/record';
import { branchOf } from '../branches/queries';
import type { StaffCaller } from '../caller';
import { lockCustomer } from '../customers/lock';
import { requireOpenPlan } from '../customers/placement';
import { findCustomer } from '../customers/queries';
import { searchTextOf } from '../customers/search-text';
import { reschedule } from '../invoices/cycles';
import { changeStatus } from '../service/change-status';
import { checkMove } from './check-move';

/**
 * After a due-day change the cycle goes on from where it stands, with one bridging period.
 * A new customer whose service has not been billed yet has nothing to bridge from, so their first
 * due date moves instead. An imported one was billed up to it elsewhere.
 */
async function billFromAfterChange(
  trx: Trx,
  now: Instant,
  customer: CustomerRow,
  dueDay: number,
): Promise<Day> {
  const { today } = branchTime(now, (await branchOf(trx, customer)).timezone);
  const billed = await trx
    .selectFrom('invoices')
    .select('id')
    .where('customerId', '=', customer.id)
    .where('periodStart', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  if (billed || customer.imported || customer.billFrom <= today) return customer.billFrom;
  const monthBefore = dueDateInMonth(customer.billFrom, -1, customer.dueDay);
  return dueDateAfter(monthBefore > today ? monthBefore : today, dueDay);
}

function details({ name, phone, branchId, planId, dueDay, remindersOn }: CustomerRow): object {
  return { name, phone, branchId, planId, dueDay, remindersOn: remindersOn === 1 };
}

export function editCustomer(
  ctx: Context,
  staff: StaffCaller,
  id: string,
  edit: CustomerEditRequest,
): Promise<Customer> {
  const { serviceStatus, reason, remindersOn, ...fields } = edit;
  return transact(ctx.db, async trx => {
    const now = ctx.clock.now();
    const before = await lockCustomer(trx, id, staff.scope);
    const { name, phone, branchId, planId, dueDay } = { ...before, ...fields };
    const moves = branchId !== before.branchId;
    if (moves) await checkMove(trx, staff.scope, before, branchId);
    if (moves || planId !== before.planId)
      await requireOpenPlan(trx, staff.scope, branchId, planId);
    const billFrom =
      dueDay === before.dueDay
        ? before.billFrom
        : await billFromAfterChange(trx, now, before, dueDay);

    const after = await trx
      .updateTable('customers')
      .set({
        name,
        phone: phone || null,
        branchId,
        planId,
        dueDay,
        billFrom,
        remindersOn: flag(remindersOn),
        searchText: searchTextOf({ ...before, name }),
      })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (billFrom !== before.billFrom) await reschedule(trx, now, after);

    const changes = changesBetween(details(before), details(after));
    if (Object.keys(changes.after).length > 0) {
      await audit(trx, now, {
        actorId: staff.id,
        action: 'customer.edit',
        entityId: id,
        ...changes,
        reason,
      });
    }
    if (serviceStatus) await changeStatus(trx, now, staff, after, { serviceStatus, reason });
    return findCustomer(trx, now, staff.scope, id);
  });
}
