import type { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { ExportQuery, FigureQuery, Page, ReportRow } from '@portal/contract';
import type { Db } from '../../db/types';
import type { Reader } from '../../i18n/reader';
import { type Column, csvStream } from '../exports/csv';
import { figureRows } from './figure-rows';
import type { Range } from './range';

const ROWS_PER_QUERY = 2000;

function columnsFor({ words }: Reader): Column<ReportRow>[] {
  const { headings, figures, methods } = words.counter.report;
  return [
    [headings.day, row => row.day],
    [headings.figure, row => figures[row.figure]],
    [headings.customer, row => row.customerName],
    [headings.detail, row => row.detail],
    [headings.method, row => row.method && methods[row.method]],
    [headings.staff, row => row.staffName],
    [headings.amount, row => ({ minorUnits: row.amount, digits: row.currencyDigits })],
    [headings.currency, row => row.currency],
  ];
}

/** Every row behind a figure as CSV. The first page is read at once, so that a refusal is still a reply. */
export async function exportRows(
  db: Db,
  range: Range,
  query: FigureQuery & Pick<ExportQuery, 'separator'>,
  reader: Reader,
): Promise<Readable> {
  const pageAt = (cursor?: string): Promise<Page<ReportRow>> =>
    figureRows(db, range, { ...query, cursor, limit: ROWS_PER_QUERY });
  let page = await pageAt();
  async function* pages(): AsyncGenerator<ReportRow[]> {
    yield page.items;
    while (page.nextCursor) {
      await setImmediate();
      page = await pageAt(page.nextCursor);
      yield page.items;
    }
  }
  return csvStream(pages(), columnsFor(reader), query.separator);
}
