import type { Instant, SplitRequest } from '@portal/contract';
import { newId } from '../../db/ids';
import type { Trx } from '../../db/types';
import type { Reader } from '../../i18n/reader';
import { invalid } from '../../refusal';
import type { StaffCaller } from '../caller';
import { takeOwnDeposit } from '../deposits/link';
import { approveTransfer } from '../transfers/approve-transfer';
import { lockPendingTransfer } from '../transfers/decision';
import { lockParts, sortParts, takeOtherParts } from './parts';

/** Approves a transfer under review for several customers. The sender's own becomes their part. */
export async function splitTransfer(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  id: string,
  request: SplitRequest,
  reader: Reader,
): Promise<void> {
  const parts = await lockParts(trx, staff.scope, request.parts);
  const { payment } = await lockPendingTransfer(trx, staff, id);
  const amount = request.receivedAmount ?? payment.amount;
  if (amount !== payment.amount && !request.reason) throw invalid('reason', 'reasonRequired');
  const { own, others } = sortParts(parts, { customerId: payment.customerId, amount }, reader);

  const split = await trx
    .updateTable('payments')
    .set({ splitId: newId() })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const rest = await takeOtherParts(trx, now, staff, { ...split, reviewedBy: staff.id }, others);
  await approveTransfer(trx, now, staff, id, {
    receivedAmount: own.amount,
    reason: [request.reason, reader.words.counter.sharedWithOthers].filter(Boolean).join(' · '),
    activateService: request.activateService ?? own.activateService,
  });
  for (const each of rest) await takeOwnDeposit(trx, now, each);
}
