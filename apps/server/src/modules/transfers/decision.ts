import type { CustomerRow } from '../../db/tables/customers';
import type { PaymentRow } from '../../db/tables/payments';
import type { Trx } from '../../db/types';
import { alreadyDecided } from '../../refusal';
import type { StaffCaller } from '../caller';
import { lockPayment, reviewerName } from '../payments/queries';

/** Locks a transfer for a decision. When two reviewers act at once, the second is told who did what. */
export async function lockPendingTransfer(
  trx: Trx,
  staff: StaffCaller,
  id: string,
): Promise<{ payment: PaymentRow; customer: CustomerRow }> {
  const locked = await lockPayment(trx, staff, id);
  const { method, status } = locked.payment;
  if (status === 'pending') return locked;
  if (method === 'card') throw alreadyDecided(words => words.transfers.cardDecides);
  const name = (await reviewerName(trx, locked.payment)) ?? '';
  throw alreadyDecided(({ transfers }) =>
    status === 'approved' ? transfers.alreadyApproved(name) : transfers.alreadyRejected(name),
  );
}
