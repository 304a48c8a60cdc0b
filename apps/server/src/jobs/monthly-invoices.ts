import { sql, type SqlBool } from 'kysely';
import { billingHorizon, monthlyCharges } from '../billing/cycle';
import type { Context } from '../context';
import { branchesToday } from '../modules/branches/queries';
import { billCycles, loadCycles } from '../modules/invoices/cycles';
import { CHUNK, inChunks } from './in-chunks';

/** Issues every monthly invoice whose day has come, however long the server was down. */
export async function issueMonthlyInvoices(
  { db, clock }: Context,
  signal?: AbortSignal,
): Promise<void> {
  const now = clock.now();
  for (const { id: branchId, today } of await branchesToday(db, 'all', now)) {
    const isDue = sql<SqlBool>`"branchId" = ${branchId} and "nextBillDate" <= ${billingHorizon(today)}`;
    await inChunks(db, branchId, signal, async trx => {
      const due = await trx
        .selectFrom('customers')
        .select('id')
        .where(isDue)
        .orderBy('nextBillDate')
        .limit(CHUNK)
        .execute();
      if (due.length === 0) return false;
      // Locks the rows, and asks again, since staff may have changed a customer during the wait.
      const customers = await trx
        .updateTable('customers')
        .set(eb => ({ remindersOn: eb.ref('remindersOn') }))
        .where(
          'id',
          'in',
          due.map(customer => customer.id),
        )
        .where(isDue)
        .returning([
          'id',
          'name',
          'balance',
          'branchId',
          'planId',
          'dueDay',
          'billFrom',
          'serviceStatus',
        ])
        .execute();
      if (customers.length > 0) {
        await billCycles(trx, now, branchId, await loadCycles(trx, customers), cycle =>
          monthlyCharges(cycle, today),
        );
      }
      return true;
    });
  }
}
