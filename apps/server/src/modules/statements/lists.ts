import type {
  CheckedClaim,
  Claim,
  claimListQuery,
  depositListQuery,
  Page,
  PageQuery,
  Reconciliation,
  UnclaimedDeposit,
} from '@portal/contract';
import type { z } from 'zod';
import { literal } from '../../db/literal';
import type { Db } from '../../db/types';
import { scanAll } from '../scan';
import { BY_DAY, depositsOf, pendingBooks, statementsThrough } from './queries';
import { reconcile } from './reconcile';

const isPending = (claim: Claim): boolean => claim.status === 'pending';

/** Pages a list that is sorted by `keyOf`. Matches are worked out, so no query can do it. */
function pageFrom<Row, Item>(
  rows: Row[],
  keyOf: (row: Row) => string,
  { cursor = '', limit }: PageQuery,
  present: (row: Row) => Item,
): Page<Item> {
  const start = rows.findIndex(row => keyOf(row) > cursor);
  const shown = start < 0 ? [] : rows.slice(start, start + limit);
  const last = shown.at(-1);
  return {
    items: shown.map(present),
    nextCursor: last && last !== rows.at(-1) ? keyOf(last) : null,
  };
}

export async function readReconciliation(db: Db, branchId: string): Promise<Reconciliation> {
  const books = await pendingBooks(db, branchId);
  const { exact } = await reconcile(books);
  const { open } = await db
    .selectFrom('deposits')
    .select(eb => eb.fn.countAll<number>().as('open'))
    .where('branchId', '=', branchId)
    .where('state', '=', literal('open'))
    .executeTakeFirstOrThrow();
  const matched = new Set(exact.values());
  const openAndMatched = books.deposits.filter(one => one.state === 'open' && matched.has(one));
  return {
    statementsThrough: await statementsThrough(db, branchId),
    matches: [...exact].map(([paymentId, deposit]) => ({ paymentId, depositId: deposit.id })),
    matchedTotal: [...matched].reduce((sum, deposit) => sum + deposit.amount, 0),
    unmatchedClaims: books.claims.filter(isPending).length - exact.size,
    unclaimedDeposits: open - openAndMatched.length,
  };
}

/** Pending transfers, oldest first: those with an exact match, or those without. */
export async function listClaims(
  db: Db,
  query: z.output<typeof claimListQuery>,
): Promise<Page<CheckedClaim>> {
  const books = await pendingBooks(db, query.branchId);
  const { exact, findingsOf } = await reconcile(books);
  const wanted = query.match === 'exact';
  return pageFrom(
    books.claims.filter(claim => isPending(claim) && exact.has(claim.id) === wanted),
    claim => claim.transferDate + claim.id,
    query,
    claim => ({ ...claim, ...findingsOf(claim) }),
  );
}

/** Deposits that back no payment and match no claim exactly, oldest first. */
export async function listUnclaimed(
  db: Db,
  query: z.output<typeof depositListQuery>,
): Promise<Page<UnclaimedDeposit>> {
  const { exact, mentioned } = await reconcile(await pendingBooks(db, query.branchId));
  const matched = new Set([...exact.values()].map(deposit => deposit.id));
  const deposits = await scanAll(
    depositsOf(db, query.branchId).where('state', '=', literal(query.state)),
    BY_DAY,
  );
  return pageFrom(
    deposits.filter(deposit => !matched.has(deposit.id)),
    deposit => deposit.day + deposit.id,
    query,
    deposit => ({ ...deposit, mentioned: mentioned.has(deposit.id) }),
  );
}
