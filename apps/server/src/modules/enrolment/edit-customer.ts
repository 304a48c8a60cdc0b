import { type Customer, type CustomerEditRequest, type Day, type Instant } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import type { CustomerRow } from '../../db/tables/customers';
import { flag, type Trx } from '../../db/types';
import { invalid } from '../../refusal';
import { audit, changesBetween } from '../audit/record';
import { branchOf } from '../branches/queries';
import type { StaffCaller } from '../caller';
import { lockCustomer } from '../customers/lock';
import { requireOpenPlan } from '../customers/placement';
import { findCustomer } from '../customers/queries';
import { refuseTakenRouterUser } from '../customers/router-user';
import { indexCustomer, searchColumnsOf } from '../customers/search-text';
import { reschedule } from '../invoices/cycles';
import { reprice } from '../invoices/reprice';
import { moneyOf } from '../notifications/facts';
import { notify } from '../notifications/notify';
import { refuseIfOutdated } from '../outdated';
import { changeStatus } from '../service/change-status';
import { checkMove } from './check-move';
import { checkedFirstDueDate, columnsOf, type Details, detailsOf } from './details';

/** The cycle starts at a new first due date. After a due-day change it goes on, with one bridging period. */
async function billFromAfter(
  trx: Trx,
  now: Instant,
  before: CustomerRow,
  { firstDueDate, dueDay }: Details,
): Promise<Day> {
  if (firstDueDate === before.firstDueDate) return before.billFrom;
  if (before.billFrom !== before.firstDueDate) throw invalid('firstDueDate', 'firstDueBilled');
  const { today } = branchTime(now, (await branchOf(trx, before)).timezone);
  return checkedFirstDueDate(today, dueDay, firstDueDate);
}

const priceOf = ({ monthlyPrice, plan }: Customer): number => monthlyPrice ?? plan.monthlyPrice;

export async function editCustomer(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  id: string,
  edit: CustomerEditRequest,
): Promise<Customer> {
  const { serviceStatus, statusCause, creditUnusedDays, reason, ...others } = edit;
  const { prorate, remindersOn, expected, ...fields } = others;
  const before = await lockCustomer(trx, id, staff.scope);
  const was = await findCustomer(trx, now, staff.scope, id);
  refuseIfOutdated(was, edit);
  const details = { ...detailsOf(before), ...fields } as Details;
  const { branchId, planId } = details;
  const moves = branchId !== before.branchId;
  if (moves) await checkMove(trx, staff.scope, before, { ...fields, branchId });
  if (moves || planId !== before.planId) await requireOpenPlan(trx, staff.scope, branchId, planId);
  const billFrom = await billFromAfter(trx, now, before, details);

  const after = await trx
    .updateTable('customers')
    .set({
      ...columnsOf(details),
      billFrom,
      remindersOn: flag(remindersOn),
      ...searchColumnsOf({ ...before, ...details }),
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(refuseTakenRouterUser);
  await indexCustomer(trx, after, before.searchWords);
  if (billFrom !== before.billFrom) await reschedule(trx, now, after);

  const is = await findCustomer(trx, now, staff.scope, id);
  const repriced = priceOf(is) !== priceOf(was);
  if (repriced) {
    const facts = { event: 'price', ...moneyOf({ ...is, amount: priceOf(is) }) } as const;
    await notify(trx, now, [{ ownerId: id, facts, targetRoute: '/home' }]);
    if (prorate) await reprice(trx, now, after, staff.id);
  }

  const changes = changesBetween(
    { ...detailsOf(before), remindersOn: was.remindersOn, prorate: false },
    { ...detailsOf(after), remindersOn: is.remindersOn, prorate: repriced && prorate === true },
  );
  if (Object.keys(changes.after).length > 0) {
    await audit(trx, now, {
      actorId: staff.id,
      action: 'customer.edit',
      entityId: id,
      ...changes,
      reason,
    });
  }
  if (serviceStatus || statusCause) {
    const status = { serviceStatus: serviceStatus ?? after.serviceStatus, statusCause };
    await changeStatus(trx, now, staff, after, { ...status, reason, creditUnusedDays });
  }
  return findCustomer(trx, now, staff.scope, id);
}
