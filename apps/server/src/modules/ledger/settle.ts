import type { Instant } from '@portal/contract';
import { sql } from 'kysely';
import { allocate } from '../../billing/allocate';
import { newId } from '../../db/ids';
import { literal } from '../../db/literal';
import type { Trx } from '../../db/types';
import { moveMoney } from './move-money';

/** Recomputes customers' balance and oldest due date from their invoices and payments. */
export async function refreshStanding(trx: Trx, customerIds: string[]): Promise<void> {
  const open = sql`from invoices where "customerId" = customers.id and status = 'open'`;
  const credit = sql`from payments where "customerId" = customers.id and unapplied > 0`;
  await trx
    .updateTable('customers')
    .set({
      balance: sql`(select coalesce(sum(remaining), 0) ${open}) - (select coalesce(sum(unapplied), 0) ${credit}) - "openingUnapplied"`,
      oldestDueDate: sql`(select min("dueDate") ${open})`,
    })
    .where('id', 'in', customerIds)
    .execute();
}

/**
 * Spends a locked customer's unapplied money on their open invoices, `chosenInvoiceIds` first.
 * Approval, issue, voiding and reversal all end with this.
 */
export async function settle(
  trx: Trx,
  now: Instant,
  customerId: string,
  chosenInvoiceIds: string[] = [],
): Promise<void> {
  const opening = await trx
    .selectFrom('customers')
    .select('openingUnapplied')
    .where('id', '=', customerId)
    .executeTakeFirstOrThrow();
  const payments = await trx
    .selectFrom('payments')
    .select(['id as paymentId', 'unapplied as available'])
    .where('customerId', '=', customerId)
    .where('unapplied', '>', literal(0))
    .orderBy('reviewedAt')
    .orderBy('id')
    .execute();
  const debts = await trx
    .selectFrom('invoices')
    .select(['id', 'dueDate', 'remaining'])
    .where('customerId', '=', customerId)
    .where('status', '=', literal('open'))
    .execute();

  const funds = [{ paymentId: null, available: opening.openingUnapplied }, ...payments];
  for (const allocation of allocate(funds, debts, new Set(chosenInvoiceIds))) {
    const { paymentId, invoiceId, amount } = allocation;
    await trx
      .insertInto('allocations')
      .values({
        id: newId(),
        customerId,
        paymentId,
        invoiceId,
        appliedAmount: amount,
        createdAt: now,
      })
      .execute();
    await moveMoney(trx, customerId, allocation);
  }
  await refreshStanding(trx, [customerId]);
}
