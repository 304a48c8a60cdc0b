import type { Instant } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import type { CustomerRow } from '../../db/tables/customers';
import type { PaymentRow } from '../../db/tables/payments';
import type { Trx } from '../../db/types';
import { branchOf } from '../branches/queries';
import { addCredit } from '../ledger/credits';
import { moneyOf, type NoticeFacts } from '../notifications/facts';
import { notify } from '../notifications/notify';
import { addEvent } from './events';
import { chosenInvoiceIds } from './invoices-of-payment';
import { issueReceipt } from './issue-receipt';

export type Outcome = Partial<Pick<PaymentRow, 'amount' | 'reviewedBy' | 'adjustmentReason'>>;

/**
 * Approves an undecided payment of a locked customer, whoever confirmed it: applies the money,
 * issues the receipt and writes the notice.
 */
export async function completePayment(
  trx: Trx,
  now: Instant,
  customer: CustomerRow,
  undecided: PaymentRow,
  outcome: Outcome = {},
): Promise<PaymentRow> {
  const { id } = undecided;
  const { today } = branchTime(now, (await branchOf(trx, undecided)).timezone);
  const payment = await trx
    .updateTable('payments')
    .set({
      ...outcome,
      status: 'approved',
      checkoutUrl: null,
      reviewedAt: now,
      approvedOn: today,
    })
    .where('id', '=', id)
    .where('status', 'in', ['pending', 'processing'])
    .returningAll()
    .executeTakeFirstOrThrow();
  await addEvent(trx, now, id, 'approved', payment.adjustmentReason);
  const { customerId, branchId, amount, reviewedBy: createdBy } = payment;
  const credit = {
    source: 'payment',
    paymentId: id,
    customerId,
    branchId,
    amount,
    createdBy,
  } as const;
  await addCredit(trx, now, credit, await chosenInvoiceIds(trx, id));
  await issueReceipt(trx, now, payment, customer.name);
  const facts: NoticeFacts = payment.splitId
    ? { event: 'approved_part', ...moneyOf(payment) }
    : { event: 'approved', claimedAmount: payment.claimedAmount, ...moneyOf(payment) };
  await notify(trx, now, [{ ownerId: customer.id, facts, targetRoute: `/payments/${id}` }]);
  return payment;
}
