import type { Instant } from '@portal/contract';
import { sql } from 'kysely';
import { allocate, type Allocation } from '../../billing/allocate';
import { newId } from '../../db/ids';
import { literal } from '../../db/literal';
import type { Trx } from '../../db/types';
import { fundsOf, moveMoney } from './move-money';

/** Recomputes customers' balance and oldest due date from their invoices and credits. */
export async function refreshStanding(trx: Trx, customerIds: string[]): Promise<void> {
  const open = sql`from invoices where "customerId" = customers.id and status = 'open'`;
  const credit = sql`from credits where "customerId" = customers.id and unspent > 0`;
  await trx
    .updateTable('customers')
    .set({
      balance: sql`(select coalesce(sum(remaining), 0) ${open}) - (select coalesce(sum(unspent), 0) ${credit})`,
      oldestDueDate: sql`(select min("dueDate") ${open})`,
    })
    .where('id', 'in', customerIds)
    .execute();
}

async function spendCredit(
  trx: Trx,
  now: Instant,
  customerId: string,
  chosenInvoiceIds: string[],
): Promise<Allocation[]> {
  const funds = await fundsOf(trx, customerId);
  const debts = await trx
    .selectFrom('invoices')
    .select(['id', 'dueDate', 'remaining'])
    .where('customerId', '=', customerId)
    .where('status', '=', literal('open'))
    .execute();

  const allocations = allocate(funds, debts, new Set(chosenInvoiceIds));
  for (const allocation of allocations) {
    const { creditId, invoiceId, amount } = allocation;
    await trx
      .insertInto('allocations')
      .values({
        id: newId(),
        customerId,
        creditId,
        invoiceId,
        appliedAmount: amount,
        createdAt: now,
      })
      .execute();
    await moveMoney(trx, allocation);
  }
  return allocations;
}

/**
 * Spends a locked customer's credit on their open invoices, `chosenInvoiceIds` first.
 * Every movement of money ends with this.
 */
export async function settle(
  trx: Trx,
  now: Instant,
  customerId: string,
  chosenInvoiceIds: string[] = [],
): Promise<Allocation[]> {
  const allocations = await spendCredit(trx, now, customerId, chosenInvoiceIds);
  await refreshStanding(trx, [customerId]);
  return allocations;
}

/** `settle` for the locked customers of many records. Only those with credit and a debt cost a query each. */
export async function settleAll(
  trx: Trx,
  now: Instant,
  records: { customerId: string }[],
): Promise<Allocation[]> {
  const customerIds = [...new Set(records.map(record => record.customerId))];
  const unsettled = await trx
    .selectFrom('credits')
    .select('customerId')
    .distinct()
    .where('customerId', 'in', customerIds)
    .where('unspent', '>', literal(0))
    .where(
      sql<boolean>`exists (select 1 from invoices
        where "customerId" = credits."customerId" and status = 'open')`,
    )
    .execute();
  const allocations: Allocation[] = [];
  for (const { customerId } of unsettled)
    allocations.push(...(await spendCredit(trx, now, customerId, [])));
  await refreshStanding(trx, customerIds);
  return allocations;
}
