import type { Instant } from '@portal/contract';
import type { Insertable } from 'kysely';
import { insertMany } from '../../db/insert-many';
import type { InvoiceRow } from '../../db/tables/invoices';
import type { Trx } from '../../db/types';
import { withdrawCredit } from './credits';
import { entryStamp } from './entry';
import { undoAllocations } from './move-money';
import { settle, settleAll } from './settle';

type NewInvoice = Omit<Insertable<InvoiceRow>, 'remaining' | 'status'>;

/** Stores invoices of locked customers and spends any credit on them. Gives what remains of each. */
export async function addDebts(
  trx: Trx,
  now: Instant,
  invoices: NewInvoice[],
): Promise<Map<string, number>> {
  const rows = invoices.map(invoice => ({
    ...invoice,
    remaining: invoice.amount,
    status: 'open' as const,
  }));
  await insertMany(trx, 'invoices', rows);
  const remaining = new Map(rows.map(row => [row.id, row.remaining]));
  for (const { invoiceId, amount } of await settleAll(trx, now, rows))
    remaining.set(invoiceId, (remaining.get(invoiceId) ?? 0) - amount);
  return remaining;
}

/**
 * Voids a locked customer's invoice. Money applied to it is credit again, and credit for its unused
 * days is taken back, since those days are no longer charged. Only the portal gives no reason.
 */
export async function voidDebt(
  trx: Trx,
  now: Instant,
  invoice: InvoiceRow,
  reason: string | null,
): Promise<InvoiceRow> {
  const { id, customerId } = invoice;
  await undoAllocations(trx, now, 'invoiceId', id);
  const { createdOn: voidedOn } = await entryStamp(trx, now, invoice);
  const voided = await trx
    .updateTable('invoices')
    .set({ status: 'void', remaining: 0, voidedAt: now, voidedOn, voidReason: reason })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const unusedDays = await trx
    .selectFrom('credits')
    .selectAll()
    .where('customerId', '=', customerId)
    .where('paymentId', 'is', null)
    .where('invoiceId', '=', id)
    .where('cancelledAt', 'is', null)
    .execute();
  for (const credit of unusedDays) await withdrawCredit(trx, now, credit, reason);
  await settle(trx, now, customerId);
  return voided;
}
