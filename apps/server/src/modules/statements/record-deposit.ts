import {
  type Instant,
  partsProblem,
  type RecordDepositRequest,
  type SplitDepositRequest,
} from '@portal/contract';
import { newId } from '../../db/ids';
import type { Trx } from '../../db/types';
import type { Reader } from '../../i18n/reader';
import { found, invalidFields, Refusal } from '../../refusal';
import type { StaffCaller } from '../caller';
import { type LockedPart, lockParts, reconnect, takePart } from '../counter/parts';
import { linkDeposit } from '../deposits/link';
import { findDeposit, type FoundDeposit } from '../deposits/queries';
import { depositTaken, findFreeDeposit } from './assign-deposit';
import { claimsLike } from './same-money';

/** Gives each part an approved transfer that the deposit backs, and gives the first one's id. */
async function takeParts(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  deposit: FoundDeposit,
  parts: LockedPart[],
  separate = false,
): Promise<string> {
  const customerIds = parts.map(part => part.customerId);
  if (!separate && deposit.creditedElsewhere)
    throw new Refusal(
      'conflict',
      'resembles_transfer',
      words => words.statements.creditedElsewhere,
    );
  if (!separate && (await claimsLike(trx, deposit, customerIds)).length > 0)
    throw new Refusal('conflict', 'resembles_transfer', words => words.statements.sameMoney);

  const { id: depositId, day, reference: bankReference } = deposit;
  const splitId = parts.length > 1 ? newId() : null;
  const money = {
    method: 'transfer',
    transferDate: day,
    paidOn: day,
    bankReference,
    splitId,
  } as const;
  const paymentIds: string[] = [];
  for (const part of parts) {
    await reconnect(trx, now, staff, part);
    const { id: paymentId, amount } = await takePart(trx, now, staff, part, money);
    if (!(await linkDeposit(trx, now, staff.id, { depositId, paymentId, amount })))
      throw depositTaken();
    paymentIds.push(paymentId);
  }
  return found(paymentIds[0]);
}

/** Credits what remains of a deposit to a customer, and gives the payment's id. */
export async function recordDeposit(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  depositId: string,
  { customerId, separate, amount }: RecordDepositRequest,
): Promise<string> {
  const [locked] = await lockParts(trx, staff.scope, [{ customerId, amount: 0 }]);
  const part = found(locked);
  const deposit = await findFreeDeposit(trx, part.branch.id, depositId);
  if (amount !== undefined && amount !== deposit.remaining) throw depositTaken();
  return takeParts(trx, now, staff, deposit, [{ ...part, amount: deposit.remaining }], separate);
}

/** Shares what remains of a deposit between customers. Each gets their own payment and receipt. */
export async function splitDeposit(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  depositId: string,
  request: SplitDepositRequest,
  reader: Reader,
): Promise<string> {
  const parts = await lockParts(trx, staff.scope, request.parts);
  for (const part of parts) await findDeposit(trx, [part.branch.id], depositId);
  const { branch } = found(parts[0]);
  const deposit = await findFreeDeposit(trx, branch.id, depositId);
  const problem = partsProblem(parts, deposit.remaining, amount => reader.money(amount, branch));
  if (problem) throw invalidFields({ parts: problem });
  return takeParts(trx, now, staff, deposit, parts, request.separate);
}
