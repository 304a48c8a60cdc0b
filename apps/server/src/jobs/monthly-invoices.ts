import { sql, type SqlBool } from 'kysely';
import { billingHorizon, monthlyCharges } from '../billing/cycle';
import type { Context } from '../context';
import { branchesToday } from '../modules/branches/queries';
import { billCycles, loadCycles } from '../modules/invoices/cycles';
import { inTurn } from './in-turn';

/** Issues every monthly invoice whose day has come, however long the server was down. */
export async function issueMonthlyInvoices(
  { db, clock }: Context,
  signal?: AbortSignal,
): Promise<void> {
  const now = clock.now();
  for (const { id: branchId, today } of await branchesToday(db, 'all', now)) {
    const isDue = sql<SqlBool>`"branchId" = ${branchId} and "nextBillDate" <= ${billingHorizon(today)}`;
    const due = await db.selectFrom('customers').select('id').where(isDue).execute();
    await inTurn(
      db,
      branchId,
      due.map(({ id }) => id),
      signal,
      async (trx, ids) => {
        // The update changes nothing. It locks the rows, as every money transaction does.
        const customers = await trx
          .updateTable('customers')
          .set(eb => ({ remindersOn: eb.ref('remindersOn') }))
          .where('id', 'in', ids)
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
        if (customers.length === 0) return;
        await billCycles(trx, now, branchId, await loadCycles(trx, customers), cycle =>
          monthlyCharges(cycle, today),
        );
      },
    );
  }
}
