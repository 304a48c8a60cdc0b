import type { Branch, BranchEditRequest } from '@portal/contract';
import { transact } from '../../db/transact';
import { flag, type Trx } from '../../db/types';
import { invalid } from '../../refusal';
import type { Context } from '../../runtime/context';
import { audit, changesBetween } from '../audit/record';
import type { StaffCaller } from '../caller';
import { checkedCurrency, checkedTimezone } from './locale-fields';
import { lockBranch, lockCounter } from './lock';
import { findBranch, presentBranch } from './queries';

/** Customers who moved in bring their invoices' currency with them. */
async function holdsMoney(trx: Trx, branchId: string): Promise<boolean> {
  if ((await lockCounter(trx, branchId, 'invoice')) > 0) return true;
  const customer = await trx
    .selectFrom('customers')
    .select('id')
    .where('branchId', '=', branchId)
    .where(eb =>
      eb.or([
        eb('balance', '<>', 0),
        eb.exists(
          eb
            .selectFrom('invoices')
            .select('invoices.id')
            .whereRef('customerId', '=', 'customers.id'),
        ),
      ]),
    )
    .limit(1)
    .executeTakeFirst();
  return customer !== undefined;
}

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
  edit: BranchEditRequest,
): Promise<Branch> {
  return transact(ctx.db, async trx => {
    await findBranch(trx, owner.scope, id);
    const before = await lockBranch(trx, id);
    const { currency = before.currency } = edit;
    const changesCurrency = currency !== before.currency;
    const unit = changesCurrency ? checkedCurrency(currency) : {};
    if (changesCurrency && (await holdsMoney(trx, id))) throw invalid('currency', 'currencyFrozen');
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
    const now = ctx.clock.now();
    const after = presentBranch(row, now);
    const changes = changesBetween(presentBranch(before, now), after);
    await audit(trx, now, { actorId: owner.id, action: 'branch.edit', entityId: id, ...changes });
    return after;
  });
}
