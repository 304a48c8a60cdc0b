import type { Day, Instant } from '@portal/contract';
import type { Charge, Period } from '../../billing/cycle';
import { unusedDays } from '../../billing/unused-days';
import type { Db, Trx } from '../../db/types';
import { addCredit } from '../ledger/credits';
import type { Billable } from './cycles';

export interface UnusedDays extends Charge {
  invoiceId: string;
}

/** The days from `from` on that a customer has been invoiced for, with their worth. */
export async function invoicedDaysFrom(
  db: Db,
  customerId: string,
  from: Day,
): Promise<UnusedDays[]> {
  const invoices = await db
    .selectFrom('invoices')
    .select(['id', 'periodStart', 'periodEnd', 'creditedFrom', 'amount'])
    .where('customerId', '=', customerId)
    .where('periodEnd', '>=', from)
    .where('voidedAt', 'is', null)
    .orderBy('periodEnd')
    .$narrowType<Period>()
    .execute();
  return invoices.flatMap(invoice => {
    const days = unusedDays(invoice, from);
    return days ? { ...days, invoiceId: invoice.id } : [];
  });
}

/** Credits days to a locked customer. Each credit goes first to the invoice that billed its days. */
export async function creditDays(
  trx: Trx,
  now: Instant,
  { id: customerId, branchId }: Billable,
  days: UnusedDays[],
  createdBy: string,
): Promise<void> {
  for (const part of days) {
    await trx
      .updateTable('invoices')
      .set({ creditedFrom: part.periodStart })
      .where('id', '=', part.invoiceId)
      .execute();
    if (part.amount === 0) continue;
    const credit = { ...part, customerId, branchId, createdBy, source: 'unused_days' } as const;
    await addCredit(trx, now, credit, [part.invoiceId]);
  }
}
