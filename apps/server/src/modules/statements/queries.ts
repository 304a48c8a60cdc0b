import { addDays, type Day, MATCHING } from '@portal/contract';
import { literal } from '../../db/literal';
import type { Db } from '../../db/types';
import { accountIdsIn, branchesSharingWith } from '../deposits/accounts';
import {
  BY_TRANSFER_DATE,
  claimsOf,
  depositsOf,
  readDeposits,
  type StoredClaim,
  type StoredDeposit,
} from '../deposits/queries';
import { scanAll } from '../scan';

/** The claims include those of branches that share an account. Show only the branch's own. */
export interface StoredBooks {
  claims: StoredClaim[];
  deposits: StoredDeposit[];
}

/** The last day in the statements of each of a branch's accounts, the earliest first. */
export async function statementEnds(db: Db, branchId: string): Promise<Day[]> {
  const ends = await db
    .selectFrom('statements')
    .select(eb => eb.fn.max<Day>('lastDay').as('last'))
    .where('accountId', 'in', accountIdsIn(db, [branchId]))
    .where('withdrawnAt', 'is', null)
    .groupBy('accountId')
    .execute();
  return ends.map(({ last }) => last).sort();
}

export async function statementsThrough(db: Db, branchId: string): Promise<Day | null> {
  return (await statementEnds(db, branchId)).at(-1) ?? null;
}

/** The deposits that could be those of transfers made from `first` to `last`, with every rival claim. */
export async function booksAround(
  db: Db,
  branchId: string,
  first: Day,
  last: Day,
): Promise<StoredBooks> {
  const { daysBefore, daysAfter } = MATCHING;
  const reach = daysBefore + daysAfter;
  const deposits = depositsOf(db, [branchId])
    .where('day', '>=', addDays(first, -daysBefore - reach))
    .where('day', '<=', addDays(last, daysAfter + reach));
  const claims = claimsOf(db, await branchesSharingWith(db, branchId))
    .where('transferDate', '>=', addDays(first, -reach))
    .where('transferDate', '<=', addDays(last, reach));
  return {
    deposits: await readDeposits(deposits),
    claims: await scanAll(claims, BY_TRANSFER_DATE),
  };
}

/** The books around the transfers pending against a branch's accounts, or around those in `only`. */
export async function pendingBooks(
  db: Db,
  branchId: string,
  only?: string[],
): Promise<StoredBooks> {
  const { first, last } = await db
    .selectFrom('payments')
    .select(({ fn }) => [
      fn.min<Day | null>('transferDate').as('first'),
      fn.max<Day | null>('transferDate').as('last'),
    ])
    .where('branchId', 'in', await branchesSharingWith(db, branchId))
    .where('status', '=', literal('pending'))
    .$if(only !== undefined, query => query.where('id', 'in', only ?? []))
    .executeTakeFirstOrThrow();
  return first && last ? booksAround(db, branchId, first, last) : { claims: [], deposits: [] };
}
