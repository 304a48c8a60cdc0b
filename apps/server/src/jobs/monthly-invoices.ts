import { billingHorizon, monthlyCharges } from '../billing/cycle';
import { branchesToday } from '../modules/branches/queries';
import { BILLABLE, billCycles, loadCycles } from '../modules/invoices/cycles';
import type { Context } from '../runtime/context';
import { inTurn } from './in-turn';

/** Issues every monthly invoice whose day has come, however long the server was down. */
export async function issueMonthlyInvoices(
  { db, clock }: Context,
  signal?: AbortSignal,
): Promise<void> {
  const now = clock.now();
  const branches = await branchesToday(db, 'all', now);
  const todayIn = new Map(branches.map(({ id, today }) => [id, today]));
  const due = await db
    .selectFrom('customers')
    .select('id')
    .where(eb =>
      eb.or(
        branches.map(({ id, today }) =>
          eb('branchId', '=', id).and('nextBillDate', '<=', billingHorizon(today)),
        ),
      ),
    )
    .execute();
  await inTurn(db, due, signal, async (trx, ids) => {
    // The update changes nothing. It locks the rows, as every money transaction does.
    const locked = await trx
      .updateTable('customers')
      .set(eb => ({ remindersOn: eb.ref('remindersOn') }))
      .where('id', 'in', ids)
      .returning(BILLABLE)
      .execute();
    // Each cycle is read under the lock, so one that another run has just billed gives no charge.
    const served = locked.filter(customer => customer.serviceStatus !== 'cut_off');
    if (served.length === 0) return;
    await billCycles(trx, now, await loadCycles(trx, served), cycle => {
      // A branch made since this run began waits for the next.
      const today = todayIn.get(cycle.customer.branchId);
      return today ? monthlyCharges(cycle, today) : [];
    });
  });
}
