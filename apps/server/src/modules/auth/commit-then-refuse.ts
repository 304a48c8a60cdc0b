import { transact } from '../../db/transact';
import type { Db, Trx } from '../../db/types';
import { Refusal } from '../../refusal';

/** For a failed attempt that must be counted: a refusal that `work` returns is thrown after the commit. */
export async function commitThenRefuse<Result>(
  db: Db,
  work: (trx: Trx) => Promise<Result | Refusal>,
): Promise<Result> {
  const outcome = await transact(db, work);
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
