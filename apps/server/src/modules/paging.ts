import { hasHiddenCharacters, type Page, type PageQuery } from '@portal/contract';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Json } from '../db/json-rows';
import { invalid } from '../refusal';

interface Order<Row> {
  table: string;
  /** A text column that the query selects. `id` breaks ties. */
  by: keyof Row & string;
  direction: 'asc' | 'desc';
}

const ID_LENGTH = 36;

function readCursor(cursor: string): { id: string; value: string } {
  const text = Buffer.from(cursor, 'base64url').toString();
  if (text.length < ID_LENGTH || hasHiddenCharacters(text)) throw invalid('cursor', 'invalid');
  return { id: text.slice(0, ID_LENGTH), value: text.slice(ID_LENGTH) };
}

/** The first `rows` rows after the cursor. By key, so a deep page costs no more than the first. */
export function inPageOrder<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { table, by, direction }: Order<NoInfer<Row>>,
  rows: number,
  cursor?: string,
): SelectQueryBuilder<Tables, Table, Row> {
  const column = sql.ref(`${table}.${by}`);
  const id = sql.ref(`${table}.id`);
  const ordered = query.orderBy(column, direction).orderBy(id, direction).limit(rows);
  if (!cursor) return ordered;
  const after = readCursor(cursor);
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  return ordered.where(sql<boolean>`(${column}, ${id}) ${beyond} (${after.value}, ${after.id})`);
}

/** `rows` holds one more than `limit` when there is a next page. */
export function pageFrom<Row extends { id: string }, Item>(
  rows: Row[],
  { by }: Order<NoInfer<Row>>,
  limit: number,
  present: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(present),
    nextCursor: last ? Buffer.from(last.id + String(last[by])).toString('base64url') : null,
  };
}

export function pageAsJson<Item>({ items, nextCursor }: Page<Json<Item>>): Json<Page<Item>> {
  return `{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}

export async function fetchPage<
  Tables,
  Table extends keyof Tables,
  Row extends { id: string },
  Item,
>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  order: Order<NoInfer<Row>>,
  { cursor, limit }: PageQuery,
  present: (row: Row) => Item,
): Promise<Page<Item>> {
  const rows = (await inPageOrder(query, order, limit + 1, cursor).execute()) as Row[];
  return pageFrom(rows, order, limit, present);
}
