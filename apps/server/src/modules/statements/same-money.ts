import { addDays, LIMITS, MATCHING } from '@portal/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/types';
import { branchesOfAccount } from '../deposits/accounts';
import { transferDays } from '../deposits/closeness';
import { claimsOf, type FoundDeposit, type StoredClaim } from '../deposits/queries';
import { appearsWhole, isTelling, textKeyOf } from '../deposits/references';

/** Shorter references turn up in any line by chance. */
const SHORTEST_REFERENCE = 3;

/**
 * Transfers with no bank line that may be this deposit, in every branch of its account: those of
 * the customers near its day, and anyone's that it names, whatever their amount.
 */
export async function claimsLike(
  db: Db,
  deposit: FoundDeposit,
  customerIds: string[],
): Promise<StoredClaim[]> {
  const { day, text, textKey, amount, remaining } = deposit;
  const within = (days: number) => (query: ReturnType<typeof claimsOf>) =>
    query
      .where('transferDate', '>=', addDays(day, -days))
      .where('transferDate', '<=', addDays(day, days))
      .orderBy('payments.id');
  const claims = claimsOf(db, await branchesOfAccount(db, deposit.accountId));
  const own = customerIds.length
    ? await claims
        .$call(within(MATCHING.doubtDays))
        .where('customerId', 'in', customerIds)
        .execute()
    : [];

  // The database finds the references that the line may hold, and the rules below decide.
  const packed = text.normalize('NFKC').replace(/\s/g, '').toUpperCase();
  const stripped = sql`replace(replace(replace("referenceKey", '-', ''), '/', ''), '.', '')`;
  const held = await claims
    .$call(within(LIMITS.transferAgeDays))
    .where(
      sql<boolean>`(replace(${packed}, "referenceKey", '') <> ${packed}
        or replace(${textKey}, ${stripped}, '') <> ${textKey})`,
    )
    .execute();
  const days = transferDays(day);
  const named = held.filter(({ bankReference, ...claim }) =>
    (claim.amount === amount || claim.amount === remaining) && days.includes(claim.transferDate)
      ? textKeyOf(bankReference).length >= SHORTEST_REFERENCE
      : isTelling(bankReference) && appearsWhole(bankReference, text),
  );
  return [...new Map([...own, ...named].map(claim => [claim.id, claim])).values()];
}
