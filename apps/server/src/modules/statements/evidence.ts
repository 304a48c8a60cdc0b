import { addDays, type Claim, type Deposit, type Evidence, LIMITS } from '@portal/contract';
import type { Db } from '../../db/types';
import type { StaffCaller } from '../caller';
import { depositDays } from '../deposits/closeness';
import { depositsOf, presentDeposit } from '../deposits/queries';
import { appearsWhole, isTelling, textKeyOf } from '../deposits/references';
import { findPayment } from '../payments/queries';
import { booksAround, statementsThrough } from './queries';
import { reconcile } from './reconcile';

const LOOKALIKES = 3;

/**
 * Used deposits that the reference and dates alone would miss: one that staff already recorded for
 * this customer under the bank's wording, and an old one that is claimed again with a new date.
 */
async function usedLookalikes(db: Db, branchId: string, claim: Claim): Promise<Deposit[]> {
  const used = depositsOf(db, [branchId])
    .where('deposits.amount', '=', claim.amount)
    .where('deposits.remaining', '=', 0)
    .orderBy('day', 'desc')
    .limit(LOOKALIKES);
  const ownLines = db
    .selectFrom('deposit_shares')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .select('depositId')
    .where('customerId', '=', claim.customerId)
    .where('freedAt', 'is', null);
  const ownRows = await used
    .where('day', 'in', depositDays(claim.transferDate))
    .where('deposits.id', 'in', ownLines)
    .execute();
  const own = ownRows.map(presentDeposit);
  if (!isTelling(claim.bankReference)) return own;
  const earlier = await used
    .where('day', '>=', addDays(claim.transferDate, -LIMITS.transferAgeDays))
    .where('textKey', 'like', `%${textKeyOf(claim.bankReference)}%`)
    .execute();
  const named = earlier.filter(deposit => appearsWhole(claim.bankReference, deposit.text));
  return [...own, ...named.map(presentDeposit)];
}

/** What the statements say about a payment: the deposit that backs it, or those that might. */
export async function evidenceFor(
  db: Db,
  staff: StaffCaller,
  paymentId: string,
): Promise<Evidence> {
  const { branchId, status, transferDate } = await findPayment(db, staff, paymentId);
  const share = db
    .selectFrom('deposit_shares')
    .select('depositId')
    .where('paymentId', '=', paymentId)
    .where('freedAt', 'is', null);
  const backedBy = await depositsOf(db, [branchId])
    .where('deposits.id', 'in', share)
    .executeTakeFirst();
  const evidence: Evidence = {
    statementsThrough: await statementsThrough(db, branchId),
    backedBy: backedBy ? { ...presentDeposit(backedBy), paymentId } : null,
    exact: null,
    suggestions: [],
    used: [],
    returned: [],
  };
  if (status !== 'pending' || !transferDate) return evidence;

  const books = await booksAround(db, branchId, transferDate, transferDate);
  const claim = books.claims.find(({ id }) => id === paymentId);
  if (!claim) return evidence;
  const findings = (await reconcile(books)).findingsOf(claim);
  if (findings.exact) return { ...evidence, ...findings };
  const used = [...findings.used, ...(await usedLookalikes(db, branchId, claim))];
  const distinct = new Map(used.map(deposit => [deposit.id, deposit]));
  return { ...evidence, ...findings, used: [...distinct.values()].slice(0, LOOKALIKES) };
}
