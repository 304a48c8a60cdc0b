import type { ApproveRequest, Instant } from '@portal/contract';
import type { Trx } from '../../db/types';
import { invalid } from '../../refusal';
import { audit } from '../audit/record';
import type { StaffCaller } from '../caller';
import { lockCustomer } from '../customers/lock';
import { takeOwnDeposit } from '../deposits/link';
import { completePayment } from '../payments/complete-payment';
import { changeStatus } from '../service/change-status';
import { lockPendingTransfer } from './decision';

export async function approveTransfer(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  id: string,
  request: ApproveRequest,
): Promise<void> {
  const { payment, customer } = await lockPendingTransfer(trx, staff, id);
  const amount = request.receivedAmount ?? payment.amount;
  const reason = request.reason || undefined;
  const adjusted = amount !== payment.amount;
  if (adjusted && !reason) throw invalid('reason', 'reasonRequired');

  const approved = await completePayment(trx, now, customer, payment, {
    amount,
    reviewedBy: staff.id,
    adjustmentReason: adjusted ? reason : null,
  });
  await takeOwnDeposit(trx, now, approved);
  const { currency, currencyDigits } = payment;
  await audit(trx, now, {
    actorId: staff.id,
    action: 'payment.approve',
    entityId: id,
    before: { status: 'pending', amount: payment.amount, currency, currencyDigits },
    after: { status: 'approved', amount, currency, currencyDigits },
    reason,
  });
  if (request.activateService) {
    await changeStatus(trx, now, staff, await lockCustomer(trx, customer.id, 'all'), {
      serviceStatus: 'active',
    });
  }
}
