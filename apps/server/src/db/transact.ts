import type { Db, Trx } from './types';

const DEADLOCK = '40P01';

/**
 * Runs `work` in one transaction. Hash, resize and call other systems before it, never inside.
 * Locks are taken in one order (customer, then counters), and a deadlock is retried all the same.
 */
export async function transact<Result>(
  db: Db,
  work: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (attempt === 3 || (error as { code?: string }).code !== DEADLOCK) throw error;
    }
  }
}
