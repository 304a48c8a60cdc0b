import { addDays, MATCHING } from '@portal/contract';
import type { StatementRow } from '../../db/tables/statements';
import { transact } from '../../db/transact';
import type { Db } from '../../db/types';
import type { Context } from '../../runtime/context';
import { eachPaced, slicesOf } from '../../runtime/pace';
import type { StaffCaller } from '../caller';
import { branchesOfAccount } from '../deposits/accounts';
import { depositDays } from '../deposits/closeness';
import { joinDeposit, lockDeposits } from '../deposits/link';
import {
  BY_TRANSFER_DATE,
  claimsOf,
  depositsOf,
  readDeposits,
  type StoredClaim,
  type StoredDeposit,
} from '../deposits/queries';
import { isTelling } from '../deposits/references';
import { suggestCustomers } from '../deposits/suggest';
import { scanAll } from '../scan';
import { pairApproved } from './reconcile';

const LINKS_PER_TRANSACTION = 25;

/** One transfer as the bank saw it: a payment, or all the parts of a split one. */
type Whole = StoredClaim & { parts: StoredClaim[] };

function wholesOf(claims: StoredClaim[]): Whole[] {
  const wholes = new Map<string, Whole>();
  for (const claim of claims) {
    const { amount = 0, parts = [] } = wholes.get(claim.splitId ?? claim.id) ?? {};
    const whole = { ...claim, amount: amount + claim.amount, parts: [...parts, claim] };
    wholes.set(claim.splitId ?? claim.id, whole);
  }
  return [...wholes.values()];
}

/** A transfer with no usable reference takes the one line of its amount and days that names its customer. */
async function pairByCustomer(
  db: Db,
  branchId: string,
  wholes: Whole[],
  deposits: StoredDeposit[],
): Promise<[StoredDeposit, Whole][]> {
  if (wholes.length === 0) return [];
  const suggestions = await suggestCustomers(db, branchId, deposits);
  const named = new Map<string, StoredDeposit[]>();
  await eachPaced(deposits, deposit => {
    const { suggestedCustomerId, candidates = [] } = suggestions.get(deposit.id) ?? {};
    const clear = candidates[0]?.clues.some(
      ({ kind }) => !/^(part_of_name|old_number)$/.test(kind),
    );
    const key = `${suggestedCustomerId} ${deposit.remaining}`;
    if (suggestedCustomerId && clear) named.set(key, [...(named.get(key) ?? []), deposit]);
  });
  const pairs = new Map<StoredDeposit, Whole>();
  await eachPaced(wholes, whole => {
    const days = depositDays(whole.transferDate);
    const [deposit, second] = whole.parts
      .flatMap(({ customerId }) => named.get(`${customerId} ${whole.amount}`) ?? [])
      .filter(({ day }) => days.includes(day));
    if (deposit && !second && !pairs.has(deposit)) pairs.set(deposit, whole);
  });
  return [...pairs];
}

/** Transfers that were approved before this statement came take their deposits now. */
export async function backApproved(
  { db, clock }: Context,
  staff: StaffCaller,
  { accountId, firstDay, lastDay }: StatementRow,
): Promise<void> {
  const branchIds = await branchesOfAccount(db, accountId);
  // An approval under way ends before this goes on, and any later one sees the new deposits.
  for (const branchId of branchIds) await transact(db, trx => lockDeposits(trx, branchId));
  const approved = claimsOf(db, branchIds)
    .where('status', '=', 'approved')
    .where('transferDate', '>=', addDays(firstDay, -MATCHING.daysAfter))
    .where('transferDate', '<=', addDays(lastDay, MATCHING.daysBefore));
  const wholes = wholesOf(await scanAll(approved, BY_TRANSFER_DATE));
  if (wholes.length === 0) return;
  const covered = await readDeposits(
    depositsOf(db, branchIds)
      .where('accountId', '=', accountId)
      .where('day', '>=', firstDay)
      .where('day', '<=', lastDay),
  );
  const pairs = await pairApproved(wholes, covered);
  const paired = new Set(pairs.values());
  for (const branchId of branchIds) {
    const nameless = wholes.filter(
      one => one.branchId === branchId && !paired.has(one) && !isTelling(one.bankReference),
    );
    const spare = covered.filter(
      one => one.remaining > 0 && !one.creditedElsewhere && !pairs.has(one),
    );
    for (const pair of await pairByCustomer(db, branchId, nameless, spare)) pairs.set(...pair);
  }

  for await (const slice of slicesOf([...pairs], LINKS_PER_TRANSACTION)) {
    await transact(db, async trx => {
      for (const branchId of branchIds) await lockDeposits(trx, branchId);
      for (const [deposit, { parts }] of slice) {
        // A colleague may have reversed or matched one since it was read.
        const ids = parts.map(({ id }) => id);
        const standing = await claimsOf(trx, 'all').where('payments.id', 'in', ids).execute();
        await joinDeposit(trx, clock.now(), staff.id, deposit, standing);
      }
    });
  }
}
