import type { AssignDepositRequest, Instant } from '@portal/contract';
import type { Trx } from '../../db/types';
import { alreadyDecided, notFound, Refusal } from '../../refusal';
import type { StaffCaller } from '../caller';
import { linkDeposit, lockDeposits } from '../deposits/link';
import { findDeposit, type FoundDeposit } from '../deposits/queries';
import { lockPayment } from '../payments/queries';
import { approveTransfer } from '../transfers/approve-transfer';
import { lockPendingTransfer } from '../transfers/decision';

export function depositTaken(): Refusal {
  return alreadyDecided(words => words.statements.depositTaken);
}

/** A deposit of one of the branch's accounts, with money left to back a payment. */
export async function findFreeDeposit(
  trx: Trx,
  branchId: string,
  id: string,
): Promise<FoundDeposit> {
  await lockDeposits(trx, branchId);
  const deposit = await findDeposit(trx, [branchId], id);
  if (deposit.returnedOn)
    throw new Refusal('conflict', 'deposit_returned', words => words.statements.depositReturned);
  if (deposit.remaining === 0) throw depositTaken();
  return deposit;
}

/**
 * Makes a deposit back a transfer. A pending one goes through the ordinary approval, and needs the
 * whole of its amount. An approved one was already credited, so it takes what the line has.
 */
export async function assignDeposit(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  request: AssignDepositRequest & { depositId: string },
): Promise<void> {
  const { depositId, paymentId, activateService, expectedStatus } = request;
  const { payment } = await lockPayment(trx, staff, paymentId);
  if (payment.method !== 'transfer') throw notFound();
  await findDeposit(trx, [payment.branchId], depositId);
  const approving = payment.status !== 'approved' || expectedStatus === 'pending';
  // If a colleague decided it first, this says who.
  if (approving) await lockPendingTransfer(trx, staff, paymentId);
  if (payment.reversedAt) throw alreadyDecided(words => words.counter.alreadyReversed);
  const { remaining } = await findFreeDeposit(trx, payment.branchId, depositId);
  if (approving && remaining < payment.amount)
    throw new Refusal('invalid', 'amounts_differ', words => words.statements.amountsDiffer);
  const share = { depositId, paymentId, amount: Math.min(remaining, payment.amount) };
  if (!(await linkDeposit(trx, now, staff.id, share))) throw depositTaken();
  if (approving) await approveTransfer(trx, now, staff, paymentId, { activateService });
}
