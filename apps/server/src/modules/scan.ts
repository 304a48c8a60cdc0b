import { setImmediate } from 'node:timers/promises';
import type { SelectQueryBuilder } from 'kysely';
import { fetchPage } from './paging';

const ROWS_PER_QUERY = 1000;

type Query<Tables, Table extends keyof Tables, Row> = SelectQueryBuilder<Tables, Table, Row>;

/** `by` is a text column that the query selects, and that an index sorts before `id`. */
export interface ScanOrder<Row> {
  table: string;
  by: keyof Row & string;
}

/** Every row of a query, a page at a time, so that no single read holds up other requests. */
export async function* scan<Tables, Table extends keyof Tables, Row extends { id: string }>(
  query: Query<Tables, Table, Row>,
  order: ScanOrder<NoInfer<Row>>,
): AsyncGenerator<Row[]> {
  let cursor: string | undefined;
  do {
    const page = await fetchPage(
      query,
      { ...order, direction: 'asc' },
      { cursor, limit: ROWS_PER_QUERY },
      row => row,
    );
    yield page.items;
    cursor = page.nextCursor ?? undefined;
    await setImmediate();
  } while (cursor);
}

export async function scanAll<Tables, Table extends keyof Tables, Row extends { id: string }>(
  query: Query<Tables, Table, Row>,
  order: ScanOrder<NoInfer<Row>>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for await (const page of scan(query, order)) rows.push(...page);
  return rows;
}
