import type { BranchNumbers, Instant } from '@portal/contract';
import type { Db, Trx } from '../../db/types';
import { found, Refusal } from '../../refusal';
import { audit } from '../audit/record';
import { lockCounter } from '../branches/lock';
import { lockInstallation } from '../installation/queries';
import { PORTAL } from './confirm-date';

export type LastNumbers = Pick<BranchNumbers, 'branchId' | 'invoice' | 'receipt'>;

/** A larger jump is a slip of the finger, and could never be taken back. */
const MOST_SKIPPED = 1_000_000;

/** Reads only what every version's schema has, so it also serves a database that is set aside. */
export function lastNumbers(db: Db): Promise<BranchNumbers[]> {
  return db
    .selectFrom('branches')
    .innerJoin('counters as i', join =>
      join.onRef('i.branchId', '=', 'id').on('i.kind', '=', 'invoice'),
    )
    .innerJoin('counters as r', join =>
      join.onRef('r.branchId', '=', 'id').on('r.kind', '=', 'receipt'),
    )
    .select(['id as branchId', 'name', 'numberPrefix'])
    .select(['i.lastNumber as invoice', 'r.lastNumber as receipt'])
    .orderBy('name')
    .execute();
}

/** Moves counters past numbers that were issued and then lost, and records each gap. */
export async function skipNumbers(
  trx: Trx,
  now: Instant,
  actorId: string | null,
  numbers: LastNumbers[],
): Promise<void> {
  const branches = await lastNumbers(trx);
  for (const { branchId, ...last } of numbers) {
    found(branches.find(branch => branch.branchId === branchId));
    for (const kind of ['invoice', 'receipt'] as const) {
      const firstNumber = (await lockCounter(trx, branchId, kind)) + 1;
      const lastNumber = last[kind];
      if (lastNumber < firstNumber) continue;
      if (lastNumber - firstNumber >= MOST_SKIPPED)
        throw new Refusal('invalid', 'number_too_far', words => words.operations.numberTooFar);
      await trx
        .updateTable('counters')
        .set({ lastNumber })
        .where(eb => eb.and({ branchId, kind }))
        .execute();
      await trx
        .insertInto('number_gaps')
        .values({ branchId, kind, firstNumber, lastNumber, recordedAt: now })
        .execute();
      const after = { firstNumber, lastNumber };
      await audit(trx, now, { actorId, action: `branch.skip_${kind}s`, entityId: branchId, after });
    }
  }
}

/** Ends the pause that a restore began, with numbers going on after the ones given. */
export async function resumeNumbers(
  trx: Trx,
  now: Instant,
  actorId: string | null,
  numbers: LastNumbers[],
): Promise<void> {
  await lockInstallation(trx);
  await skipNumbers(trx, now, actorId, numbers);
  await trx.updateTable('installation').set({ numbersInDoubt: 0 }).execute();
  await audit(trx, now, { actorId, action: 'portal.resume_numbers', entityId: actorId ?? PORTAL });
}
