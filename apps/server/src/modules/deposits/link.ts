import type { Instant } from '@portal/contract';
import type { PaymentRow } from '../../db/tables/payments';
import type { Trx } from '../../db/types';
import { audit } from '../audit/record';
import { lockCounter } from '../branches/lock';
import { alertToReturn } from './alerts';
import { depositDays } from './closeness';
import { claimsOf, depositsOf, presentDeposit, type StoredDeposit } from './queries';
import { appearsWhole, isTelling, textKeyOf } from './references';

/**
 * Makes changes to a branch's deposits take turns. Every approval already holds this lock, so a
 * statement that arrives meanwhile either is seen by it or sees it. Lock any customer first.
 */
export async function lockDeposits(trx: Trx, branchId: string): Promise<void> {
  await lockCounter(trx, branchId, 'receipt');
}

export interface Share {
  depositId: string;
  paymentId: string;
  amount: number;
}

async function isBacked(trx: Trx, paymentId: string): Promise<boolean> {
  const share = trx.selectFrom('deposit_shares').select('depositId');
  return (await share.where('paymentId', '=', paymentId).executeTakeFirst()) !== undefined;
}

/** Makes part of a deposit back a payment. False when that part is gone, or the payment has its line. */
export async function linkDeposit(
  trx: Trx,
  now: Instant,
  actorId: string | null,
  share: Share,
): Promise<boolean> {
  const { depositId, paymentId, amount } = share;
  if (await isBacked(trx, paymentId)) return false;
  // One statement decides, so branches that share the account cannot both take the same part.
  const deposit = await trx
    .updateTable('deposits')
    .set(eb => ({ remaining: eb('remaining', '-', amount), state: 'open' }))
    .where('id', '=', depositId)
    .where('remaining', '>=', amount)
    .where('state', '<>', 'withdrawn')
    .where('returnedOn', 'is', null)
    .returning(['day', 'text'])
    .executeTakeFirst();
  if (!deposit) return false;
  await trx.insertInto('deposit_shares').values(share).execute();
  const after = { depositId, ...deposit };
  await audit(trx, now, { actorId, action: 'payment.match_deposit', entityId: paymentId, after });
  return true;
}

type Part = Pick<PaymentRow, 'id' | 'amount'>;

/** Joins approved transfers to their line. If the bank took that back, staff are told instead. */
export async function joinDeposit(
  trx: Trx,
  now: Instant,
  actorId: string | null,
  deposit: StoredDeposit,
  parts: Part[],
): Promise<void> {
  for (const { id: paymentId, amount } of parts) {
    if (deposit.returnedOn) await alertToReturn(trx, now, deposit, paymentId);
    else await linkDeposit(trx, now, actorId, { depositId: deposit.id, paymentId, amount });
  }
}

/**
 * A transfer that was just approved takes its deposit, if a statement shows one. The parts of a
 * split payment take one line of their sum, so call it once all of them are approved.
 */
export async function takeOwnDeposit(trx: Trx, now: Instant, payment: PaymentRow): Promise<void> {
  const { branchId, method, transferDate, bankReference, splitId, reviewedBy } = payment;
  if (method !== 'transfer' || !transferDate || !bankReference || !isTelling(bankReference)) return;
  await lockDeposits(trx, branchId);
  if (await isBacked(trx, payment.id)) return;

  const parts: Part[] = splitId
    ? await claimsOf(trx, 'all')
        .where('splitId', '=', splitId)
        .where('status', '=', 'approved')
        .execute()
    : [payment];
  const total = parts.reduce((sum, part) => sum + part.amount, 0);
  const days = depositDays(transferDate);
  const candidates = await depositsOf(trx, [branchId])
    .where('day', 'in', days)
    .where('deposits.remaining', '=', total)
    .where('textKey', 'like', `%${textKeyOf(bankReference)}%`)
    .where('state', '<>', 'withdrawn')
    .execute();
  const rank = ({ day, returnedOn }: StoredDeposit): number =>
    days.indexOf(day) + (returnedOn ? days.length : 0);
  const closest = candidates
    .map(presentDeposit)
    .sort((one, other) => rank(one) - rank(other))
    .find(line => !line.creditedElsewhere && appearsWhole(bankReference, line.text));
  if (closest) await joinDeposit(trx, now, reviewedBy, closest, parts);
}

/** Gives a reversed payment's line to an approved one that takes its place, or part of its place. */
export async function followPayment(
  trx: Trx,
  now: Instant,
  actorId: string | null,
  reversedPaymentId: string,
  payment: PaymentRow,
): Promise<void> {
  await lockDeposits(trx, payment.branchId);
  const share = trx.selectFrom('deposit_shares').select('depositId');
  const line = await depositsOf(trx, [payment.branchId])
    .where('deposits.id', 'in', share.where('paymentId', '=', reversedPaymentId))
    .executeTakeFirst();
  if (!line?.remaining) return takeOwnDeposit(trx, now, payment);
  const part = { id: payment.id, amount: Math.min(payment.amount, line.remaining) };
  await joinDeposit(trx, now, actorId, presentDeposit(line), [part]);
}
