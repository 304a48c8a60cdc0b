import {
  addDays,
  type CheckedClaim,
  type claimListQuery,
  type Day,
  type depositListQuery,
  MATCHING,
  type Page,
  type PageQuery,
  type Reconciliation,
  type unbackedQuery,
  type UnbackedTransfer,
  type UnclaimedDeposit,
} from '@portal/contract';
import type { z } from 'zod';
import type { Db } from '../../db/types';
import {
  BY_DAY,
  BY_TRANSFER_DATE,
  claimsOf,
  depositsOf,
  freeDepositsOf,
  presentDeposit,
  readDeposits,
  type StoredClaim,
} from '../deposits/queries';
import { NO_SUGGESTION, suggestCustomers } from '../deposits/suggest';
import { fetchPage } from '../paging';
import { pendingBooks, statementEnds, statementsThrough } from './queries';
import { reconcile, type Reconciled } from './reconcile';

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

interface Checked extends Reconciled {
  /** The branch's own. */
  pending: StoredClaim[];
}

async function checkPending(db: Db, branchId: string): Promise<Checked> {
  const books = await pendingBooks(db, branchId);
  const pending = books.claims.filter(one => one.status === 'pending' && one.branchId === branchId);
  return { ...(await reconcile(books)), pending };
}

/** Deposits with a part that backs no payment, and that match no claim exactly. Oldest first. */
export async function unclaimedDeposits(
  db: Db,
  branchId: string,
  state: 'open' | 'aside',
  checked?: Checked,
): Promise<UnclaimedDeposit[]> {
  const { exact, mentioned } = checked ?? (await checkPending(db, branchId));
  const matched = new Set([...exact.values()].map(deposit => deposit.id));
  const free = await readDeposits(freeDepositsOf(db, [branchId]).where('state', '=', state));
  const deposits = free.filter(deposit => !matched.has(deposit.id));
  const suggestions = await suggestCustomers(db, branchId, state === 'open' ? deposits : []);
  return deposits.map(deposit => ({
    ...deposit,
    ...(suggestions.get(deposit.id) ?? NO_SUGGESTION),
    mentioned: mentioned.has(deposit.id),
  }));
}

export async function readReconciliation(db: Db, branchId: string): Promise<Reconciliation> {
  const checked = await checkPending(db, branchId);
  const matches = checked.pending.flatMap(({ id: paymentId, amount }) => {
    const deposit = checked.exact.get(paymentId);
    return deposit ? [{ paymentId, depositId: deposit.id, amount }] : [];
  });
  const unclaimed = await unclaimedDeposits(db, branchId, 'open', checked);
  const sure = unclaimed.flatMap(({ id, sure, suggestedCustomerId: customerId, amount }) =>
    sure && customerId ? [{ depositId: id, customerId, amount }] : [],
  );
  const totalOf = (rows: { amount: number }[]): number =>
    rows.reduce((sum, { amount }) => sum + amount, 0);
  return {
    statementsThrough: await statementsThrough(db, branchId),
    matches,
    matchedTotal: totalOf(matches),
    unmatchedClaims: checked.pending.length - matches.length,
    unclaimedDeposits: unclaimed.length,
    sure,
    sureTotal: totalOf(sure),
  };
}

/** Pending transfers, oldest first: those with an exact match, or those without. */
export async function listClaims(
  db: Db,
  query: z.output<typeof claimListQuery>,
): Promise<Page<CheckedClaim>> {
  const { pending, exact, findingsOf } = await checkPending(db, query.branchId);
  return pageFrom(
    pending.filter(claim => exact.has(claim.id) === (query.match === 'exact')),
    claim => claim.transferDate + claim.id,
    query,
    claim => ({ ...claim, ...findingsOf(claim) }),
  );
}

export async function listDeposits(
  db: Db,
  { branchId, state, ...page }: z.output<typeof depositListQuery>,
): Promise<Page<UnclaimedDeposit>> {
  if (state === 'returned') {
    return fetchPage(
      depositsOf(db, [branchId]).where('returnedOn', 'is not', null),
      { ...BY_DAY, direction: 'desc' },
      page,
      row => ({ ...presentDeposit(row), ...NO_SUGGESTION, mentioned: false }),
    );
  }
  const deposits = await unclaimedDeposits(db, branchId, state === 'aside' ? state : 'open');
  return pageFrom(
    state === 'sure' ? deposits.filter(deposit => deposit.sure) : deposits,
    deposit => deposit.day + deposit.id,
    page,
    deposit => deposit,
  );
}

/** Approved transfers that still have no bank line, the latest first. */
export async function listUnbacked(
  db: Db,
  today: Day,
  { branchId, days, ...page }: z.output<typeof unbackedQuery>,
): Promise<Page<UnbackedTransfer>> {
  const [end] = await statementEnds(db, branchId);
  return fetchPage(
    claimsOf(db, [branchId])
      .where('status', '=', 'approved')
      .where('transferDate', '<=', addDays(today, -days))
      .select(eb =>
        eb
          .selectFrom('bank_alerts')
          .select('bank_alerts.id')
          .whereRef('paymentId', '=', 'payments.id')
          .limit(1)
          .as('alert'),
      ),
    { ...BY_TRANSFER_DATE, direction: 'desc' },
    page,
    ({ alert, ...claim }) => ({
      ...claim,
      covered: alert !== null || addDays(claim.transferDate, MATCHING.daysAfter) <= (end ?? ''),
    }),
  );
}
