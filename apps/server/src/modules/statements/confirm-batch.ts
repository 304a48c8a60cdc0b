import { setImmediate } from 'node:timers/promises';
import type { ApprovedMatches, ApproveMatchesRequest, RecordSureRequest } from '@portal/contract';
import { newId } from '../../db/ids';
import { transact } from '../../db/transact';
import type { Db, Trx } from '../../db/types';
import { Refusal } from '../../refusal';
import type { Context } from '../../runtime/context';
import { auditAsOne } from '../audit/record';
import { findBranch } from '../branches/queries';
import type { StaffCaller } from '../caller';
import { assignDeposit } from './assign-deposit';
import { unclaimedDeposits } from './lists';
import { pendingBooks } from './queries';
import { reconcile } from './reconcile';
import { recordDeposit } from './record-deposit';

/** Does each item that still stands in a transaction of its own. One that is refused is skipped. */
async function eachStanding<Item>(
  db: Db,
  items: Item[],
  stands: (item: Item) => boolean,
  work: (trx: Trx, item: Item) => Promise<unknown>,
): Promise<ApprovedMatches> {
  const bulkId = newId();
  let approved = 0;
  for (const item of items.filter(stands)) {
    try {
      await transact(db, async trx => {
        auditAsOne(trx, bulkId);
        await work(trx, item);
      });
      approved++;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
    await setImmediate();
  }
  return { approved, skipped: items.length - approved };
}

/** Approves the matches that staff confirmed and that are still exact. */
export async function approveMatches(
  { db, clock }: Context,
  staff: StaffCaller,
  { branchId, matches }: ApproveMatchesRequest,
): Promise<ApprovedMatches> {
  await findBranch(db, staff.scope, branchId);
  const paymentIds = matches.map(match => match.paymentId);
  const { exact } = await reconcile(await pendingBooks(db, branchId, paymentIds));
  return eachStanding(
    db,
    matches,
    match => exact.get(match.paymentId)?.id === match.depositId,
    (trx, match) => assignDeposit(trx, clock.now(), staff, { ...match, expectedStatus: 'pending' }),
  );
}

/** Records the deposits that staff confirmed and whose customer is still sure. */
export async function recordSure(
  { db, clock }: Context,
  staff: StaffCaller,
  { branchId, deposits }: RecordSureRequest,
): Promise<ApprovedMatches> {
  await findBranch(db, staff.scope, branchId);
  const unclaimed = await unclaimedDeposits(db, branchId, 'open');
  const sure = new Map(unclaimed.filter(one => one.sure).map(one => [one.id, one]));
  return eachStanding(
    db,
    deposits,
    ({ depositId, customerId }) => sure.get(depositId)?.suggestedCustomerId === customerId,
    (trx, { depositId, customerId }) =>
      recordDeposit(trx, clock.now(), staff, depositId, {
        customerId,
        amount: sure.get(depositId)?.amount,
      }),
  );
}
