import { setImmediate } from 'node:timers/promises';
import type { ApprovedMatches, ApproveMatchesRequest } from '@portal/contract';
import { transact } from '../../db/transact';
import { Refusal } from '../../refusal';
import type { Context } from '../../runtime/context';
import { findBranch } from '../branches/queries';
import type { StaffCaller } from '../caller';
import { assignDeposit } from './assign-deposit';
import { pendingBooks } from './queries';
import { reconcile } from './reconcile';

/** Approves the matches that staff confirmed and that are still exact, each in its own transaction. */
export async function approveMatches(
  { db, clock }: Context,
  staff: StaffCaller,
  { branchId, matches }: ApproveMatchesRequest,
): Promise<ApprovedMatches> {
  await findBranch(db, staff.scope, branchId);
  const paymentIds = matches.map(match => match.paymentId);
  const { exact } = await reconcile(await pendingBooks(db, branchId, paymentIds));

  let approved = 0;
  for (const match of matches) {
    if (exact.get(match.paymentId)?.id !== match.depositId) continue;
    try {
      await transact(db, trx => assignDeposit(trx, clock.now(), staff, match));
      approved++;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
    await setImmediate();
  }
  return { approved, skipped: matches.length - approved };
}
