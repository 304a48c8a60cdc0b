import type { CompiledQuery, Insertable } from 'kysely';
import { engineOf } from './snapshot';
import type { Tables, Trx } from './types';

/** Rows go in statements of only these sizes, so that each is compiled once. */
const SIZES = [64, 8, 1];

const statements = new Map<string, CompiledQuery>();

function statementFor(
  trx: Trx,
  table: keyof Tables,
  columns: string[],
  size: number,
): CompiledQuery {
  const key = `${engineOf(trx)} ${table} ${size} ${columns.join()}`;
  let statement = statements.get(key);
  if (!statement) {
    const blank = Object.fromEntries(columns.map(column => [column, null]));
    statement = trx.insertInto(table).values(Array(size).fill(blank)).compile();
    statements.set(key, statement);
  }
  return statement;
}

/** Inserts plain values. A column that a row leaves out is null. */
export async function insertMany<Table extends keyof Tables>(
  trx: Trx,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  const names = new Set<string>();
  for (const row of rows) for (const column in row) names.add(column);
  const columns = [...names];
  let next = 0;
  for (const size of SIZES) {
    if (rows.length - next < size) continue;
    const statement = statementFor(trx, table, columns, size);
    for (; rows.length - next >= size; next += size) {
      const parameters: unknown[] = [];
      for (const row of rows.slice(next, next + size)) {
        for (const column of columns) parameters.push(row[column as keyof typeof row] ?? null);
      }
      await trx.executeQuery({ ...statement, parameters });
    }
  }
}
