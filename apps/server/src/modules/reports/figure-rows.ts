import {
  addDays,
  type FigureQuery,
  type Page,
  type PageQuery,
  type ReportRow,
} from '@portal/contract';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import { depositRows } from '../deposits/totals';
import { fetchPage } from '../paging';
import { debtorRows } from './debtor-rows';
import type { Range } from './range';
import { BLANK_ROW, recordRows, type Row } from './record-rows';

type Query = FigureQuery & PageQuery;

const BY_DAY = { table: 'deposits', by: 'day', direction: 'asc' } as const;

function rowsOf(db: Db, range: Range, query: Query): Promise<Page<Row>> {
  const { figure } = query;
  const branchIds = range.branches.map(({ id }) => id);
  if (figure === 'openingDebt') return debtorRows(db, branchIds, addDays(range.from, -1), query);
  if (figure === 'closingDebt') return debtorRows(db, branchIds, range.to, query);
  if (figure === 'matched' || figure === 'setAside' || figure === 'unclaimed') {
    const lines = depositRows(db, { ...range, branchIds }, figure);
    return fetchPage(lines, BY_DAY, query, ({ text, ...line }) => ({
      ...BLANK_ROW,
      ...line,
      kind: 'deposit',
      recordId: line.id,
      figure,
      detail: text,
    }));
  }
  return recordRows(db, range, { ...query, figure });
}

/** A page of the rows behind one figure. A currency that no branch in the range has is not found. */
export async function figureRows(db: Db, range: Range, query: Query): Promise<Page<ReportRow>> {
  const branches = range.branches.filter(({ currency }) => currency === query.currency);
  const { currency, currencyDigits } = found(branches[0]);
  const page = await rowsOf(db, { ...range, branches }, query);
  return { ...page, items: page.items.map(row => ({ ...row, currency, currencyDigits })) };
}
