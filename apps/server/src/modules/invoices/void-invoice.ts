import type { Invoice } from '@portal/contract';
import { transact } from '../../db/transact';
import { alreadyDecided } from '../../refusal';
import type { Context } from '../../runtime/context';
import { audit } from '../audit/record';
import type { StaffCaller } from '../caller';
import { lockCustomer } from '../customers/lock';
import { settle } from '../ledger/settle';
import { undoAllocations } from '../ledger/undo-allocations';
import { reschedule } from './cycles';
import { findInvoice } from './queries';

/** Money applied to the invoice becomes credit again. Receipts stay valid. */
export function voidInvoice(
  ctx: Context,
  staff: StaffCaller,
  id: string,
  reason: string,
): Promise<Invoice> {
  return transact(ctx.db, async trx => {
    const now = ctx.clock.now();
    const { customerId } = await findInvoice(trx, staff, id);
    // Voiding moves the customer's money, so one who has left for another branch is out of reach.
    const customer = await lockCustomer(trx, customerId, staff.scope);
    const { status, remaining, kind, number } = await findInvoice(trx, staff, id);
    if (status === 'void') {
      throw alreadyDecided({
        en: 'This invoice is already void.',
        es: 'Esta factura ya está anulada.',
      });
    }
    await undoAllocations(trx, now, 'invoiceId', id);
    const invoice = await trx
      .updateTable('invoices')
      .set({ status: 'void', remaining: 0, voidedAt: now, voidReason: reason })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    await settle(trx, now, customer.id);
    if (kind === 'service') await reschedule(trx, now, customer);
    await audit(trx, now, {
      actorId: staff.id,
      action: 'invoice.void',
      entityId: id,
      before: { number, status, remaining },
      after: { number, status: 'void', remaining: 0 },
      reason,
    });
    return invoice;
  });
}
