import {
  addDays,
  AGES,
  DEBT_AGES,
  type DebtAge,
  type FigureQuery,
  type Movement,
  MOVEMENT_SIGNS,
  type Page,
  type PageQuery,
  type ReportFigure,
  type ReportRow,
  TAKINGS,
} from '@portal/contract';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../db/types';
import { fetchPage } from '../paging';
import {
  ALL_DAYS,
  CREDITS,
  dayOf,
  type Days,
  INVOICES,
  recordsOf,
  type Source,
  SOURCES,
} from './movements';
import type { BranchToday, Range } from './range';

export type Row = Omit<ReportRow, 'currency' | 'currencyDigits'>;

export const BLANK_ROW = {
  customerId: null,
  customerName: null,
  detail: null,
  method: null,
  staffName: null,
};

type RecordFigure = Movement | DebtAge | 'takings' | 'creditHeld';

interface Selection {
  figure: ReportFigure;
  source: Source;
  branchIds: string[];
  days: Days;
  sign?: number;
}

const OPEN = { ...INVOICES, day: 'dueDate', only: `r.status = 'open'`, amount: 'r.remaining' };
const UNSPENT = { ...CREDITS, day: 'createdOn', only: 'r.unspent > 0', amount: 'r.unspent' };

/** The due dates of the debts that are this old today. */
function dueDates(age: DebtAge, { today }: BranchToday): Days {
  const younger = AGES[AGES.indexOf(age) - 1];
  return {
    from: age === 'over90' ? ALL_DAYS.from : addDays(today, -DEBT_AGES[age]),
    to: younger ? addDays(today, -DEBT_AGES[younger] - 1) : ALL_DAYS.to,
  };
}

function selectionsOf(figure: RecordFigure, range: Range): Selection[] {
  const branchIds = range.branches.map(({ id }) => id);
  if (figure === 'creditHeld') return [{ figure, source: UNSPENT, branchIds, days: ALL_DAYS }];
  if (figure === 'takings') {
    return TAKINGS.flatMap(movement =>
      selectionsOf(movement, range).map(each => ({ ...each, sign: -MOVEMENT_SIGNS[movement] })),
    );
  }
  if (figure in SOURCES)
    return [{ figure, source: SOURCES[figure as Movement], branchIds, days: range }];
  return range.branches.map(branch => ({
    figure,
    source: OPEN,
    branchIds: [branch.id],
    days: dueDates(figure as DebtAge, branch),
  }));
}

function select(selection: Selection, { method, takenBy }: FigureQuery): RawBuilder<unknown> {
  const { figure, source, sign = 1 } = selection;
  const text = (column = 'null'): RawBuilder<unknown> => sql`cast(${sql.raw(column)} as text)`;
  return sql`select r.id, ${dayOf(source)} || ${sql.lit(figure)} as place,
      ${sql.lit(source.kind)} as kind, ${sql.lit(figure)} as figure, ${dayOf(source)} as day,
      r."customerId", ${text(source.detail)} as detail, ${text(source.method)} as method,
      ${text(source.staff)} as "staffId", ${sql.lit(sign)} * ${sql.raw(source.amount)} as amount
    ${recordsOf(source, selection.branchIds, selection.days)}
    ${method ? sql`and ${text(source.method)} = ${method}` : sql``}
    ${takenBy ? sql`and coalesce(${text(source.staff)}, 'nobody') = ${takenBy}` : sql``}`;
}

type Selected = Omit<Row, 'recordId' | 'customerName' | 'staffName'> & {
  place: string;
  staffId: string | null;
};

/** The invoices, payments, credits and refunds behind a figure, by day. */
export function recordRows(
  db: Db,
  range: Range,
  query: FigureQuery & PageQuery & { figure: RecordFigure },
): Promise<Page<Row>> {
  const selects = selectionsOf(query.figure, range).map(each => select(each, query));
  const rows = db
    .selectFrom(sql<Selected>`(${sql.join(selects, sql` union all `)})`.as('line'))
    .selectAll('line')
    .select([
      sql<string>`(select name from customers where id = line."customerId")`.as('customerName'),
      sql<string>`(select "displayName" from staff where id = line."staffId")`.as('staffName'),
    ]);
  return fetchPage(rows, { table: 'line', by: 'place', direction: 'asc' }, query, row => ({
    ...row,
    // A payment that was collected and reversed is two rows.
    id: `${row.figure}:${row.id}`,
    recordId: row.id,
  }));
}
