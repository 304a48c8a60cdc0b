import { hasHiddenCharacters, type Page, type PageQuery } from '@portal/contract';
import { type SelectQueryBuilder, sql } from 'kysely';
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

/** One page by key, so that a deep page costs no more than the first and no row is repeated. */
export async function fetchPage<
  Tables,
  Table extends keyof Tables,
  Row extends { id: string },
  Item,
>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { table, by, direction }: Order<NoInfer<Row>>,
  { cursor, limit }: PageQuery,
  present: (row: Row) => Item,
): Promise<Page<Item>> {
  const column = sql.ref(`${table}.${by}`);
  const id = sql.ref(`${table}.id`);
  let ordered = query.orderBy(column, direction).orderBy(id, direction);
  if (cursor) {
    const after = readCursor(cursor);
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    ordered = ordered.where(
      sql<boolean>`(${column}, ${id}) ${beyond} (${after.value}, ${after.id})`,
    );
  }
  const rows = (await ordered.limit(limit + 1).execute()) as Row[];
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(present),
    nextCursor: last ? Buffer.from(last.id + String(last[by])).toString('base64url') : null,
  };
}
