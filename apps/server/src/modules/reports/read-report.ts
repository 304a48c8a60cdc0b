import {
  type Day,
  type Movement,
  MOVEMENT_SIGNS,
  MOVEMENTS,
  type Report,
  type ReportQuery,
  type ReportSection,
  TAKINGS,
} from '@portal/contract';
import { sql } from 'kysely';
import { inSnapshot } from '../../db/snapshot';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import type { Context } from '../../runtime/context';
import type { Scope } from '../caller';
import { depositTotals } from '../deposits/totals';
import { ALL_DAYS, dayOf, recordsOf, SOURCES } from './movements';
import { type Range, rangeOf } from './range';
import { readStanding } from './standing';
import { readTakings, totalsBy } from './takings';

interface DayTotal {
  movement: Movement;
  branchId: string;
  day: Day;
  amount: number;
}

/** Every movement since the first, by branch and day. The large tables are read from an index alone. */
async function readHistory(db: Db, { branches }: Range): Promise<DayTotal[]> {
  const totals: DayTotal[][] = [];
  for (const { id: branchId } of branches) {
    for (const movement of MOVEMENTS) {
      const source = SOURCES[movement];
      const { rows } = await sql<{ day: Day; amount: number }>`
        select ${dayOf(source)} as day, sum(r.amount) as amount
        ${recordsOf(source, [branchId], ALL_DAYS)} group by 1`.execute(db);
      totals.push(rows.map(row => ({ ...row, movement, branchId })));
    }
  }
  return totals.flat();
}

const sumOf = (rows: { amount: number }[]): number =>
  rows.reduce((sum, row) => sum + row.amount, 0);

const debtOf = (totals: DayTotal[]): number =>
  totals.reduce((debt, { movement, amount }) => debt + MOVEMENT_SIGNS[movement] * amount, 0);

async function readSection(db: Db, range: Range): Promise<ReportSection> {
  const { from, to, branches } = range;
  const { currency, currencyDigits } = found(branches[0]);
  const history = await readHistory(db, range);
  const within = history.filter(({ day }) => from <= day && day <= to);
  const taken = within
    .filter(({ movement }) => TAKINGS.some(taking => taking === movement))
    .map(total => ({ ...total, amount: -debtOf([total]) }));
  const movements = Object.fromEntries(
    MOVEMENTS.map(each => [each, sumOf(within.filter(({ movement }) => movement === each))]),
  ) as ReportSection['movements'];
  const standing = await readStanding(db, branches);
  const owed = Object.values(standing.debts).reduce((sum, amount) => sum + amount, 0);
  const branchIds = branches.map(({ id }) => id);
  const { matched, setAside, unclaimed } = await depositTotals(db, { branchIds, from, to });
  return {
    currency,
    currencyDigits,
    openingDebt: debtOf(history.filter(({ day }) => day < from)),
    movements,
    closingDebt: debtOf(history.filter(({ day }) => day <= to)),
    takings: sumOf(taken),
    ...(await readTakings(db, range)),
    byBranch: branches.map(({ id, name }) => ({
      branchId: id,
      name,
      amount: sumOf(taken.filter(({ branchId }) => branchId === id)),
    })),
    byDay: totalsBy(taken, total => total.day)
      .map(({ key: day, amount }) => ({ day, amount }))
      .sort((a, b) => (a.day < b.day ? -1 : 1)),
    ...standing,
    difference: owed - standing.creditHeld - debtOf(history),
    deposits: { matched: matched.amount, setAside: setAside.amount, unclaimed: unclaimed.amount },
  };
}

/** Read at one moment, so that the figures agree while payments keep arriving. */
export function readReport(ctx: Context, scope: Scope, query: ReportQuery): Promise<Report> {
  return inSnapshot(ctx.db, async db => {
    const range = await rangeOf(db, ctx.clock.now(), scope, query);
    const currencies: ReportSection[] = [];
    for (const code of new Set(range.branches.map(({ currency }) => currency))) {
      const branches = range.branches.filter(({ currency }) => currency === code);
      currencies.push(await readSection(db, { ...range, branches }));
    }
    return { ...range, currencies };
  });
}
