import { type BranchNumbers, toInstant } from '@portal/contract';
import { staffIdsOf } from '../db/belonging';
import { closing } from '../db/open';
import { openFile } from '../db/sqlite-file';
import { transact } from '../db/transact';
import { type Db, flag } from '../db/types';
import { documentNumber } from '../modules/invoices/issuer';
import { lastNumbers, type LastNumbers, skipNumbers } from '../modules/operations/resume-numbers';
import { StartError } from '../runtime/start-error';
import { checkIntegrity } from './integrity';

const KINDS = ['invoice', 'receipt'] as const;

interface Known {
  numbers: BranchNumbers[];
  /** Nothing can have been issued after them. */
  certain: boolean;
}

/** What the database that a restore replaced can still tell. A damaged one may be behind. */
async function knownTo(file: string, ownerId: string): Promise<Known> {
  try {
    return await closing(openFile(file), async db => {
      if (!(await staffIdsOf(db)).includes(ownerId)) return { numbers: [], certain: false };
      const numbers = await lastNumbers(db);
      const installation = await db.selectFrom('installation').selectAll().executeTakeFirst();
      const sound = (await checkIntegrity(db)).length === 0;
      return { numbers, certain: sound && !installation?.numbersInDoubt };
    });
  } catch {
    return { numbers: [], certain: false };
  }
}

/**
 * Keeps a restored database from issuing a number twice: numbers go on past those of the
 * `replaced` database, and unless that settles it, billing waits until someone gives the last ones.
 */
export async function carryNumbers(db: Db, replaced: string | null): Promise<{ asks: boolean }> {
  const [ownerId = ''] = await staffIdsOf(db);
  const known = replaced ? await knownTo(replaced, ownerId) : null;
  const restored = new Set((await lastNumbers(db)).map(({ branchId }) => branchId));
  const asks = !known?.certain && restored.size > 0;
  await transact(db, async trx => {
    const numbers = known?.numbers.filter(({ branchId }) => restored.has(branchId)) ?? [];
    await skipNumbers(trx, toInstant(Date.now()), null, numbers);
    await trx
      .updateTable('installation')
      .set({ numbersInDoubt: flag(asks) })
      .execute();
    await trx.updateTable('nightly').set({ startedAt: null }).execute();
  });
  return { asks };
}

/** A line for each branch, with its last numbers as they are printed. */
export async function describeNumbers(db: Db): Promise<string[]> {
  return (await lastNumbers(db)).map(branch => {
    const numbers = KINDS.map(kind => documentNumber(branch, kind, branch[kind]));
    return `  ${branch.name}: ${numbers.join(' ')}`;
  });
}

/** Reads numbers as they are printed on invoices and receipts. */
export async function parseNumbers(db: Db, printed: string[]): Promise<LastNumbers[]> {
  const branches = await lastNumbers(db);
  return printed.map(text => {
    const [, prefix, receipt, digits] = /^(.+)-(R?)(\d{1,9})$/.exec(text.toUpperCase()) ?? [];
    const branch = branches.find(({ numberPrefix }) => numberPrefix === prefix);
    if (!branch) throw new StartError(`${text} is not an invoice or receipt number of any branch.`);
    return { ...branch, [receipt ? 'receipt' : 'invoice']: Number(digits) };
  });
}
