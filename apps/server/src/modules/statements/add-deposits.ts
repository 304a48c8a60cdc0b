import { newId } from '../../db/ids';
import { insertMany } from '../../db/insert-many';
import type { StatementRow } from '../../db/tables/statements';
import { transact } from '../../db/transact';
import type { Db, Trx } from '../../db/types';
import { slicesOf } from '../../runtime/pace';
import { lockAccount } from '../deposits/accounts';
import { type Comparison, compareWithAccount, type StoredLine } from './known-lines';
import type { Line } from './lines';
import type { ReadStatement } from './read-statement';

const LINES_PER_TRANSACTION = 256;

/** Another upload stored some of the same lines since they were compared. */
class Overtaken extends Error {}

const DUPLICATE_KEY = new Set(['23505', 'SQLITE_CONSTRAINT_UNIQUE']);

async function insertFresh(
  trx: Trx,
  { id: statementId, accountId }: StatementRow,
  lines: Comparison['fresh'],
): Promise<void> {
  const rows = lines.map(({ line, twin }) => {
    const { day, amount, text, reference, textKey, bankId, time, balance } = line;
    const facts = { day, amount, text, reference, textKey, twin, bankId, time, balance };
    return { id: newId(), accountId, state: 'open' as const, remaining: amount, ...facts };
  });
  await insertMany(trx, 'deposits', rows).catch((error: { code?: string }) => {
    throw DUPLICATE_KEY.has(error.code ?? '') ? new Overtaken() : error;
  });
  const links = rows.map(({ id }) => ({ depositId: id, statementId }));
  await insertMany(trx, 'statement_deposits', links);
}

/** Notes that this upload has them too. Gives how many came back from a withdrawn one. */
async function keepKnown(
  trx: Trx,
  statementId: string,
  pairs: [Line, StoredLine][],
): Promise<number> {
  const ids = pairs.map(([, { id }]) => id);
  await trx
    .insertInto('statement_deposits')
    .values(ids.map(depositId => ({ depositId, statementId })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
  // A line that was stored with nothing to tell it from its twins learns that now.
  for (const [line, { id, ...stored }] of pairs) {
    const learnt = (['bankId', 'time', 'balance'] as const)
      .filter(mark => stored[mark] === null && line[mark] !== null)
      .map(mark => [mark, line[mark]]);
    if (learnt.length > 0)
      await trx
        .updateTable('deposits')
        .set(Object.fromEntries(learnt))
        .where('id', '=', id)
        .execute();
  }
  const revived = await trx
    .updateTable('deposits')
    .set({ state: 'open' })
    .where('id', 'in', ids)
    .where('state', '=', 'withdrawn')
    .returning('remaining')
    .execute();
  return revived.filter(({ remaining }) => remaining > 0).length;
}

/** Stores a statement's deposits in short transactions, and counts the new ones in `statement.added`. */
export async function addDeposits(
  db: Db,
  statement: StatementRow,
  read: ReadStatement,
): Promise<void> {
  async function add(work: (trx: Trx) => Promise<number>): Promise<void> {
    statement.added += await transact(db, async trx => {
      await lockAccount(trx, statement.accountId);
      const added = await work(trx);
      await trx
        .updateTable('statements')
        .set(eb => ({ added: eb('added', '+', added) }))
        .where('id', '=', statement.id)
        .execute();
      return added;
    });
  }
  const { known, fresh } = await compareWithAccount(db, statement.accountId, read);
  try {
    for await (const pairs of slicesOf([...known], LINES_PER_TRANSACTION))
      await add(trx => keepKnown(trx, statement.id, pairs));
    for await (const lines of slicesOf(fresh, LINES_PER_TRANSACTION)) {
      await add(async trx => {
        await insertFresh(trx, statement, lines);
        return lines.filter(({ line }) => !read.returned.has(line)).length;
      });
    }
  } catch (error) {
    if (!(error instanceof Overtaken)) throw error;
    await addDeposits(db, statement, read);
  }
}
