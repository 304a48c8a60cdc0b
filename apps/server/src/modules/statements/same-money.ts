import { addDays, LIMITS, MATCHING } from '@portal/contract';
import { type Expression, sql, type SqlBool } from 'kysely';
import { eachOf } from '../../db/json-rows';
import type { Db } from '../../db/types';
import { branchesOfAccount } from '../deposits/accounts';
import { transferDays } from '../deposits/closeness';
import { claimsOf, type FoundDeposit, type StoredClaim } from '../deposits/queries';
import { appearsWhole, isTelling, textKeyOf } from '../deposits/references';
import { referenceKeyOf } from '../payments/reference-key';

/** Shorter references turn up in any line by chance. */
const SHORTEST_REFERENCE = 3;

/** Spelled as the index `payments_bare_reference` spells it. */
const BARE_REFERENCE = sql<string>`(replace(replace(replace("referenceKey", '-', ''), '/', ''), '.', ''))`;

/** Every stretch of these texts that could be a reference. */
function stretchesOf(...texts: string[]): Set<string> {
  const stretches = new Set<string>();
  for (const letters of [...new Set(texts)].map(text => [...text])) {
    for (const start of letters.keys()) {
      let stretch = '';
      for (const letter of letters.slice(start, start + LIMITS.bankReference))
        if ((stretch += letter).length >= SHORTEST_REFERENCE) stretches.add(stretch);
    }
  }
  return stretches;
}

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
  const branchIds = await branchesOfAccount(db, deposit.accountId);
  // Told the branch, SQLite goes through all of its transfers, so that is left until afterwards.
  async function claimsWithin(days: number, which: Expression<SqlBool>): Promise<StoredClaim[]> {
    const ids = db
      .selectFrom('payments')
      .select('id')
      .where(which)
      .where('transferDate', '>=', addDays(day, -days))
      .where('transferDate', '<=', addDays(day, days));
    const claims = claimsOf(db, 'all').where('payments.id', 'in', ids).orderBy('payments.id');
    return (await claims.execute()).filter(claim => branchIds.includes(claim.branchId));
  }
  const own = customerIds.length
    ? await claimsWithin(MATCHING.doubtDays, sql`"customerId" in (${sql.join(customerIds)})`)
    : [];

  // The database finds the references that the line may hold, and the rules below decide.
  const packed = referenceKeyOf(text);
  const stretches = eachOf(db, stretchesOf(packed.replace(/[-/.]/g, ''), textKey));
  const held = await claimsWithin(
    LIMITS.transferAgeDays,
    sql`"referenceKey" is not null and ${BARE_REFERENCE} in ${stretches}
      and (replace(${packed}, "referenceKey", '') <> ${packed}
        or replace(${textKey}, ${BARE_REFERENCE}, '') <> ${textKey})`,
  );
  const days = transferDays(day);
  const named = held.filter(({ bankReference, ...claim }) =>
    (claim.amount === amount || claim.amount === remaining) && days.includes(claim.transferDate)
      ? textKeyOf(bankReference).length >= SHORTEST_REFERENCE
      : isTelling(bankReference) && appearsWhole(bankReference, text),
  );
  return [...new Map([...own, ...named].map(claim => [claim.id, claim])).values()];
}
