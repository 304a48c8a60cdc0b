import type {
  Listed,
  StatusChange,
  statusChangeRequest,
  StatusPreview,
  statusPreviewRequest,
} from '@portal/contract';
import { sql } from 'kysely';
import type { z } from 'zod';
import { branchTime } from '../../billing/branch-time';
import { newId } from '../../db/ids';
import type { CustomerRow } from '../../db/tables/customers';
import { transact } from '../../db/transact';
import type { Db, Trx } from '../../db/types';
import { found, notFound } from '../../refusal';
import type { Context } from '../../runtime/context';
import { slicesOf } from '../../runtime/pace';
import { auditAsOne } from '../audit/record';
import { lockBranch } from '../branches/lock';
import { inScope, type Scope, type StaffCaller } from '../caller';
import { lockCustomers } from '../customers/lock';
import { customersWithLikelyDeposit } from '../deposits/suggest';
import { BILLABLE, type Billable } from '../invoices/cycles';
import { previewCutOff, previewReconnection } from '../invoices/stop-and-resume';
import { changeStatuses, type NewStatus, statedCause } from '../service/change-status';
import { worklistRows } from './rows';
import { type Intent, skipReasonOf } from './skip';

/** Few enough that Home never waits long behind one transaction. Only a suspension bills nobody. */
const PER_TRANSACTION = { suspended: 100, cut_off: 20, active: 20 };

/** In id order. One customer who is unknown or out of scope refuses the whole call. */
async function findAll(db: Db, scope: Scope, customerIds: string[]): Promise<Billable[]> {
  const ids = [...new Set(customerIds)];
  const customers = await db
    .selectFrom('customers')
    .select(BILLABLE)
    .where('id', 'in', ids)
    .where(inScope(scope, 'branchId'))
    .orderBy('id')
    .execute();
  if (customers.length < ids.length) throw notFound();
  return customers;
}

export async function previewMany(
  { db, clock }: Context,
  scope: Scope,
  { customerIds, serviceStatus }: z.output<typeof statusPreviewRequest>,
): Promise<StatusPreview> {
  const cutting = serviceStatus === 'cut_off';
  const customers = await findAll(db, scope, customerIds);
  const affected = customers.filter(({ serviceStatus: was }) =>
    cutting ? was !== 'cut_off' : was === 'cut_off' && serviceStatus === 'active',
  );
  const totals = new Map<string, StatusPreview['totals'][number]>();
  for await (const some of slicesOf(affected, PER_TRANSACTION.cut_off)) {
    for (const customer of some) {
      const preview = cutting ? previewCutOff : previewReconnection;
      const { charges, credits, currency, currencyDigits } = await preview(
        db,
        clock.now(),
        customer,
      );
      const total = totals.get(currency) ?? { currency, currencyDigits, billed: 0, credited: 0 };
      for (const { amount } of charges) total.billed += amount;
      for (const { amount } of credits) total.credited += amount;
      totals.set(currency, total);
    }
  }
  return { totals: [...totals.values()] };
}

interface Order {
  staff: StaffCaller;
  change: NewStatus & Intent;
  listed: Map<string, Listed>;
  withDeposit: Set<string>;
}

/** Judges locked customers of one branch as they stand now, and changes those who still fit. */
async function changeInBranch(
  trx: Trx,
  { clock }: Context,
  { staff, change, listed, withDeposit }: Order,
  customers: CustomerRow[],
): Promise<StatusChange> {
  const now = clock.now();
  const branch = await lockBranch(trx, found(customers[0]).branchId);
  const byId = new Map(customers.map(customer => [customer.id, customer]));
  const rows = await worklistRows(trx, {
    branch: { ...branch, today: branchTime(now, branch.timezone).today },
    where: sql`customers.id in (${sql.join([...byId.keys()])})`,
    limit: byId.size,
    withDeposit,
  });
  const result: StatusChange = { changed: [], skipped: [] };
  for (const row of rows) {
    const { id, code, name, statusCause } = found(byId.get(row.id));
    const reason =
      skipReasonOf(change, { ...row, statusCause }, listed.get(id)) ??
      (branch.active ? null : 'branch_inactive');
    if (reason) result.skipped.push({ id, code, name, reason });
    else result.changed.push({ id, code, name });
  }
  const chosen = result.changed.map(({ id }) => found(byId.get(id)));
  await changeStatuses(trx, now, staff, branch, chosen, change);
  return result;
}

/** Changes many customers' status, and names those it skipped. Sending it again finishes it. */
export async function changeMany(
  ctx: Context,
  staff: StaffCaller,
  { customerIds, listed = [], ...request }: z.output<typeof statusChangeRequest>,
): Promise<StatusChange> {
  const customers = await findAll(ctx.db, staff.scope, customerIds);
  const change = { ...request, statusCause: statedCause(request) ?? 'unpaid' };
  const forDebt = change.serviceStatus !== 'active' && change.statusCause === 'unpaid';
  const branchIds = [...new Set(customers.map(customer => customer.branchId))];
  const order: Order = {
    staff,
    change,
    listed: new Map(listed.map(row => [row.id, row])),
    withDeposit: await customersWithLikelyDeposit(ctx.db, forDebt ? branchIds : []),
  };

  const bulkId = newId();
  const results: StatusChange[] = [];
  for await (const some of slicesOf(customers, PER_TRANSACTION[request.serviceStatus])) {
    const done = await transact(ctx.db, async trx => {
      if (customers.length > 1) auditAsOne(trx, bulkId);
      const ids = some.map(({ id }) => id);
      const locked = await lockCustomers(trx, ids, staff.scope);
      const parts: StatusChange[] = [];
      for (const branchId of [...new Set(locked.map(row => row.branchId))].sort()) {
        const ofBranch = locked.filter(row => row.branchId === branchId);
        parts.push(await changeInBranch(trx, ctx, order, ofBranch));
      }
      return parts;
    });
    results.push(...done);
  }
  return {
    changed: results.flatMap(result => result.changed),
    skipped: results.flatMap(result => result.skipped),
  };
}
