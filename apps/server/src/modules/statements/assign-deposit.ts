import type { AssignDepositRequest, Instant } from '@portal/contract';
import type { Trx } from '../../db/types';
import { alreadyDecided, notFound, Refusal } from '../../refusal';
import type { StaffCaller } from '../caller';
import { type Link, linkDeposit, lockDeposits } from '../deposits/link';
import { lockPayment } from '../payments/queries';
import { approveTransfer } from '../transfers/approve-transfer';
import { findDeposit } from './queries';

export function depositTaken(): Refusal {
  return alreadyDecided({
    en: 'This deposit or this payment is already matched to another.',
    es: 'Este depósito o este pago ya está conciliado con otro.',
  });
}

/** Makes a deposit back a transfer. A pending one goes through the ordinary approval. */
export async function assignDeposit(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  { activateService, ...link }: Link & AssignDepositRequest,
): Promise<void> {
  const { payment } = await lockPayment(trx, staff, link.paymentId);
  await lockDeposits(trx, payment.branchId);
  const deposit = await findDeposit(trx, staff.scope, link.depositId);
  if (deposit.branchId !== payment.branchId || payment.method !== 'transfer') throw notFound();
  if (deposit.amount !== payment.amount) {
    throw new Refusal('invalid', 'amounts_differ', {
      en: 'The deposit and the transfer have different amounts. Approve the amount that was received.',
      es: 'El depósito y la transferencia tienen importes distintos. Aprueba el importe recibido.',
    });
  }
  if (!(await linkDeposit(trx, now, staff.id, link))) throw depositTaken();
  if (payment.status !== 'approved')
    await approveTransfer(trx, now, staff, payment.id, { activateService });
}
