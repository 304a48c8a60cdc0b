import type { Db, Trx } from './types';

const DEADLOCK = '40P01';

export type Work<Result> = (trx: Trx) => Promise<Result>;

/** Gives the work that a transaction does in place of `work`. */
type Wrapper = <Result>(work: Work<Result>) => Work<Result>;

const wrappers = new WeakMap<Db, Wrapper>();

/** Another handle on the same database, whose every `transact` goes through `wrapper`. */
export function wrapTransactions(db: Db, wrapper: Wrapper): Db {
  const handle = db.withoutPlugins();
  wrappers.set(handle, wrapper);
  return handle;
}

/**
 * Runs `work` in one transaction. Hash, resize and call other systems before it, never inside.
 * Locks are taken in one order (customer, then counters), and a deadlock is retried all the same.
 * Make ids inside it and return them: a call that is retried after a crash gets the first result.
 */
export async function transact<Result>(db: Db, work: Work<Result>): Promise<Result> {
  const wrapped = wrappers.get(db)?.(work) ?? work;
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction().execute(wrapped);
    } catch (error) {
      if (attempt === 3 || (error as { code?: string }).code !== DEADLOCK) throw error;
    }
  }
}
