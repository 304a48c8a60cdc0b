import type { Day } from '@portal/contract';
import type { DepositRow } from '../../db/tables/statements';
import type { Db } from '../../db/types';
import { eachPaced } from '../../runtime/pace';
import { BY_DAY } from '../deposits/queries';
import { scanAll } from '../scan';
import type { Line, Lines } from './lines';

const STORED = [
  ...['id', 'day', 'amount', 'textKey', 'twin', 'state', 'remaining'],
  ...['bankId', 'time', 'balance'],
] as const;
export type StoredLine = Pick<DepositRow, (typeof STORED)[number]>;

export interface Comparison {
  /** The file's deposits that the account already has, withdrawn ones included. */
  known: Map<Line, StoredLine>;
  /** The others, each numbered after the account's identical lines. */
  fresh: { line: Line; twin: number }[];
  /** Stored deposits of the file's days that it lacks. */
  absent: StoredLine[];
}

type Facts = Pick<Line, 'day' | 'amount' | 'textKey' | 'bankId' | 'time' | 'balance'>;

const wording = ({ day, amount, textKey }: Facts): string => `${day} ${amount} ${textKey}`;

/** A short id may only count the lines of its own file. */
const isLongId = (id: string | null): boolean => (id ?? '').length >= 6;

/** What proves two lines the same, the surest first. A long id holds whatever the wording. */
const SAME_BY: ((line: Facts) => string | null)[] = [
  line => (isLongId(line.bankId) ? `${line.day} ${line.amount} ${line.bankId}` : null),
  line => line.bankId && `${wording(line)} ${line.bankId}`,
  line => (line.balance === null ? null : `${wording(line)} ${line.balance} ${line.time}`),
  line => line.time && `${wording(line)} ${line.time}`,
];

function shelve(lines: Iterable<StoredLine>, keyOf: (line: Facts) => string | null) {
  const shelves = new Map<string | null, Set<StoredLine>>();
  for (const line of lines) {
    const key = keyOf(line);
    if (key) shelves.set(key, (shelves.get(key) ?? new Set()).add(line));
  }
  return shelves;
}

/** Whether the bank's id, time or balance shows that two lines of one wording are two deposits. */
function tellsApart(file: Lines): (line: Line, stored: StoredLine) => boolean {
  const [opening, closing] = [new Set<string>(), new Set<string>()];
  for (const { day, before, after } of file.balances) {
    opening.add(`${day} ${before}`);
    closing.add(`${day} ${after}`);
  }
  const isWhole = (day: Day): boolean => day !== file.firstDay && day !== file.lastDay;
  return (line, { day, amount, bankId, time, balance }) => {
    // A file that holds a whole day holds each of its lines, whatever it now says about them.
    if (isWhole(day)) return false;
    if (line.bankId && bankId && line.bankId !== bankId) return true;
    if (line.bankId === bankId && isLongId(bankId)) return false;
    if (line.time && time && !line.time.startsWith(time) && !time.startsWith(line.time))
      return true;
    if (line.balance === null || balance === null) return false;
    // Banks reorder a day's lines, which changes their balances but not the stretch that they cover.
    return !opening.has(`${day} ${balance - amount}`) && !closing.has(`${day} ${balance}`);
  };
}

/** Pairs a file's deposits with stored ones, each at most once, with no I/O. */
export async function compareLines(file: Lines, stored: StoredLine[]): Promise<Comparison> {
  const known = new Map<Line, StoredLine>();
  const left = new Set(stored);
  async function pairBy(
    keyOf: (line: Facts) => string | null,
    differ: (line: Line, other: StoredLine) => boolean,
  ): Promise<void> {
    const shelves = shelve(left, keyOf);
    if (shelves.size === 0) return;
    await eachPaced(file.deposits, line => {
      const shelf = known.has(line) ? undefined : shelves.get(keyOf(line));
      for (const other of shelf ?? []) {
        if (differ(line, other)) continue;
        known.set(line, other);
        shelf?.delete(other);
        left.delete(other);
        return;
      }
    });
  }
  const differ = tellsApart(file);
  for (const keyOf of [...SAME_BY, wording]) await pairBy(keyOf, differ);
  // The same day and amount leading to the same balance is one line, read through other columns.
  await pairBy(
    line => (line.balance === null ? null : `${line.day} ${line.amount} ${line.balance}`),
    differ,
  );

  const twins = new Map<string, number>();
  for (const line of stored)
    twins.set(wording(line), Math.max(twins.get(wording(line)) ?? 0, line.twin + 1));
  const fresh: Comparison['fresh'] = [];
  await eachPaced(file.deposits, line => {
    if (known.has(line)) return;
    const twin = twins.get(wording(line)) ?? 0;
    twins.set(wording(line), twin + 1);
    fresh.push({ line, twin });
  });
  return { known, fresh, absent: [...left].filter(line => line.state !== 'withdrawn') };
}

export async function compareWithAccount(
  db: Db,
  accountId: string | undefined,
  file: Lines,
): Promise<Comparison> {
  const { firstDay, lastDay } = file;
  if (!accountId || !firstDay || !lastDay) return compareLines(file, []);
  const query = db
    .selectFrom('deposits')
    .select(STORED)
    .where('accountId', '=', accountId)
    .where('day', '>=', firstDay)
    .where('day', '<=', lastDay);
  const stored = await scanAll(query, BY_DAY);
  // Of identical lines, a file's is taken for one that still stands before one that was withdrawn.
  const isGone = ({ state }: StoredLine): number => Number(state === 'withdrawn');
  return compareLines(
    file,
    stored.sort((one, other) => isGone(one) - isGone(other)),
  );
}
