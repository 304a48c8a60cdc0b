import { type Currency, LIMITS } from '@portal/contract';
import type { BranchRow } from '../../db/tables/branches';
import type { Trx } from '../../db/types';
import { invalid } from '../../refusal';
import { checkedCurrency } from './locale-fields';
import { lockCounter } from './lock';

/** Customers who moved in bring their records' currency with them. */
async function holdsMoney(trx: Trx, branchId: string): Promise<boolean> {
  if ((await lockCounter(trx, branchId, 'invoice')) > 0) return true;
  const customers = trx
    .selectFrom('customers')
    .select('customers.id')
    .where('customers.branchId', '=', branchId);
  for (const table of ['invoices', 'credits', 'payments'] as const) {
    const record = await trx
      .selectFrom(table)
      .select('id')
      .where(eb => eb('branchId', '=', branchId).or('customerId', 'in', customers))
      .limit(1)
      .executeTakeFirst();
    if (record) return true;
  }
  return false;
}

/** Gives a locked branch's new currency, and rewrites its prices so that each reads as it did. */
export async function changeCurrency(trx: Trx, branch: BranchRow, code: string): Promise<Currency> {
  const unit = checkedCurrency(code);
  if (await holdsMoney(trx, branch.id)) throw invalid('currency', 'currencyFrozen');
  const rescaled = (price: number, name: string): number => {
    const amount = (price * 10 ** unit.currencyDigits) / 10 ** branch.currencyDigits;
    if (!Number.isInteger(amount) || amount > LIMITS.amount)
      throw invalid('currency', 'currencyLosesPrice', { name });
    return amount;
  };
  const plans = await trx
    .selectFrom('plans')
    .selectAll()
    .where('branchId', '=', branch.id)
    .execute();
  for (const { id, name, monthlyPrice } of plans)
    await trx
      .updateTable('plans')
      .set({ monthlyPrice: rescaled(monthlyPrice, name) })
      .where('id', '=', id)
      .execute();
  const customers = await trx
    .selectFrom('customers')
    .select(['id', 'name', 'ownPrice'])
    .where('branchId', '=', branch.id)
    .where('ownPrice', 'is not', null)
    .$narrowType<{ ownPrice: number }>()
    .execute();
  for (const { id, name, ownPrice } of customers)
    await trx
      .updateTable('customers')
      .set({ ownPrice: rescaled(ownPrice, name) })
      .where('id', '=', id)
      .execute();
  return unit;
}
