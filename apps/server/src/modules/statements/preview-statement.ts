import type { StatementPreview } from '@portal/contract';
import type { Db } from '../../db/types';
import { eachPaced } from '../../runtime/pace';
import { scan } from '../scan';
import { BY_DAY, depositsOf } from './queries';
import { identityOf } from './read-lines';
import type { ReadStatement } from './read-statement';

const SAMPLE_LINES = 3;

/**
 * Counts the deposits that are already stored, and the new ones that have the day and amount of a
 * stored one which the file lacks. Those may be the same money, read through other columns.
 */
async function compare(
  db: Db,
  branchId: string,
  { deposits, firstDay, lastDay }: ReadStatement,
): Promise<Pick<StatementPreview, 'known' | 'lookalikes'>> {
  if (!firstDay || !lastDay) return { known: 0, lookalikes: 0 };
  const fresh = new Map<string, string>();
  await eachPaced(deposits, line => fresh.set(identityOf(line), `${line.day} ${line.amount}`));

  const stored = depositsOf(db, branchId)
    .select(['textKey', 'twin'])
    .where('day', '>=', firstDay)
    .where('day', '<=', lastDay);
  const absent = new Map<string, number>();
  for await (const page of scan(stored, BY_DAY)) {
    for (const deposit of page) {
      const key = `${deposit.day} ${deposit.amount}`;
      if (!fresh.delete(identityOf(deposit))) absent.set(key, (absent.get(key) ?? 0) + 1);
    }
  }
  let lookalikes = 0;
  for (const key of fresh.values()) {
    const left = absent.get(key) ?? 0;
    absent.set(key, left - 1);
    if (left > 0) lookalikes++;
  }
  return { known: deposits.length - fresh.size, lookalikes };
}

export async function previewStatement(
  db: Db,
  branchId: string,
  statement: ReadStatement,
): Promise<StatementPreview> {
  const { preview, deposits, otherDays, remembered, firstDay, lastDay } = statement;
  return {
    ...preview,
    ...(await compare(db, branchId, statement)),
    remembered,
    deposits: deposits.length,
    total: deposits.reduce((sum, line) => sum + line.amount, 0),
    otherLines: otherDays.length,
    firstDay,
    lastDay,
    sample: deposits.slice(0, SAMPLE_LINES),
  };
}
