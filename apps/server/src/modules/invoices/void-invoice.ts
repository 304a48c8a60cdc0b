import type { Invoice, InvoiceVoidRequest } from '@portal/contract';
import { transact } from '../../db/transact';
import { alreadyDecided } from '../../refusal';
import type { Context } from '../../runtime/context';
import { audit } from '../audit/record';
import type { StaffCaller } from '../caller';
import { lockCustomer } from '../customers/lock';
import { voidDebt } from '../ledger/debts';
import { moneyOf } from '../notifications/facts';
import { notify } from '../notifications/notify';
import { findInvoice } from './queries';
import { releaseDays } from './voided-days';

/** Money applied to the invoice becomes credit again. Receipts stay valid. */
export function voidInvoice(
  ctx: Context,
  staff: StaffCaller,
  id: string,
  { reason, billAgain = false }: InvoiceVoidRequest,
): Promise<Invoice> {
  return transact(ctx.db, async trx => {
    const now = ctx.clock.now();
    const { customerId } = await findInvoice(trx, staff, id);
    // Voiding moves the customer's money, so one who has left for another branch is out of reach.
    const customer = await lockCustomer(trx, customerId, staff.scope);
    const before = await findInvoice(trx, staff, id);
    const { status, remaining, number } = before;
    if (status === 'void') throw alreadyDecided(words => words.billing.invoiceAlreadyVoid);
    const invoice = await voidDebt(trx, now, before, reason);
    await releaseDays(trx, now, customer, invoice, billAgain);
    const facts = { event: 'invoice_voided', number, ...moneyOf(invoice) } as const;
    await notify(trx, now, [{ ownerId: customerId, facts, targetRoute: `/invoices/${id}` }]);
    await audit(trx, now, {
      actorId: staff.id,
      action: 'invoice.void',
      entityId: id,
      before: { number, status, remaining },
      after: { number, status: 'void', remaining: 0, ...(invoice.periodStart && { billAgain }) },
      reason,
    });
    return invoice;
  });
}
