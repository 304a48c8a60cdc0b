import { SPREADSHEET_LIMITS, type StatementPreview } from '@portal/contract';
import type { Db } from '../../db/types';
import { type Comparison, compareWithAccount } from './known-lines';
import type { ReadStatement } from './read-statement';

const SAMPLE_LINES = 3;

/** New deposits with the day and amount of a stored one that the file lacks, under other wording. */
function countLookalikes({ fresh, absent }: Comparison): number {
  const wordings = new Map<string, string[]>();
  for (const { day, amount, textKey } of absent) {
    const stored = wordings.get(`${day} ${amount}`);
    if (stored) stored.push(textKey);
    else wordings.set(`${day} ${amount}`, [textKey]);
  }
  return fresh.filter(({ line: { day, amount, textKey } }) => {
    const stored = wordings.get(`${day} ${amount}`)?.pop();
    return stored !== undefined && stored !== textKey;
  }).length;
}

export async function previewStatement(
  db: Db,
  statement: ReadStatement,
): Promise<StatementPreview> {
  const { preview, returned, remembered, otherLines, proof, firstDay, lastDay } = statement;
  const comparison = await compareWithAccount(db, statement.accountId, statement);
  const deposits = statement.deposits.filter(line => !returned.has(line));
  const leftOut = [
    ...statement.leftOut,
    ...[...returned].map(line => ({ ...line, reason: 'returned' as const, value: '' })),
  ].sort((one, other) => one.row - other.row);
  const known = deposits.filter(line => {
    const stored = comparison.known.get(line);
    return stored && (stored.state !== 'withdrawn' || stored.remaining === 0);
  });
  return {
    ...preview,
    ...{ remembered, otherLines, proof, firstDay, lastDay },
    known: known.length,
    lookalikes: countLookalikes(comparison),
    deposits: deposits.length,
    total: deposits.reduce((sum, line) => sum + line.amount, 0),
    sample: deposits.slice(0, SAMPLE_LINES),
    leftOut: leftOut.slice(0, SPREADSHEET_LIMITS.problemsShown),
    leftOutLines: leftOut.length,
  };
}
