import type { Instant, InvoiceSummary } from '@portal/contract';
import { randomCode } from '../../adapters/secrets';
import { branchTime } from '../../billing/branch-time';
import { newId } from '../../db/ids';
import type { PaymentRow } from '../../db/tables/payments';
import type { Trx } from '../../db/types';
import { takeNumbers } from '../branches/numbers';
import { branchOf } from '../branches/queries';
import { documentNumber, issuerJson } from '../invoices/issuer';
import { addEvent } from './events';
import { invoicesOfPayment } from './invoices-of-payment';

const CODE_LENGTH = 12;

export interface ReceiptLine extends Pick<
  InvoiceSummary,
  'number' | 'kind' | 'description' | 'periodStart' | 'periodEnd'
> {
  appliedAmount: number;
}

/** Issues the valid receipt of an approved payment whose customer is locked. */
export async function issueReceipt(
  trx: Trx,
  now: Instant,
  payment: PaymentRow,
  customerName: string,
): Promise<void> {
  const branch = await branchOf(trx, payment);
  const lines = (await invoicesOfPayment(trx, payment.id))
    .filter(invoice => invoice.appliedAmount > 0)
    .map(({ number, kind, description, periodStart, periodEnd, appliedAmount }): ReceiptLine => ({
      number,
      kind,
      description,
      periodStart,
      periodEnd,
      appliedAmount,
    }));
  const issuer = await issuerJson(trx, branch);
  const sequence = await takeNumbers(trx, now, branch.id, 'receipt', 1);
  await trx
    .insertInto('receipts')
    .values({
      id: newId(),
      paymentId: payment.id,
      payerId: payment.customerId,
      branchId: branch.id,
      sequence,
      number: documentNumber(branch, 'receipt', sequence),
      verificationCode: randomCode(CODE_LENGTH),
      customerName,
      issuer,
      lines: JSON.stringify(lines),
      issuedAt: now,
      issuedOn: branchTime(now, branch.timezone).today,
    })
    .execute();
  await addEvent(trx, now, payment.id, 'receipt_issued');
}

/** Voids the valid receipt of a payment whose customer is locked. */
export async function voidValidReceipt(
  trx: Trx,
  now: Instant,
  paymentId: string,
  reason: string,
): Promise<void> {
  const voided = await trx
    .updateTable('receipts')
    .set({ voidedAt: now, voidReason: reason })
    .where('paymentId', '=', paymentId)
    .where('voidedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (voided) await addEvent(trx, now, paymentId, 'receipt_voided', reason);
}
