import type { InsertObject } from 'kysely';
import type { Tables, Trx } from './types';

/** Keeps a statement well under both engines' limits on bound values. */
const ROWS_PER_STATEMENT = 250;

export async function insertMany<Table extends keyof Tables>(
  trx: Trx,
  table: Table,
  rows: InsertObject<Tables, Table>[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await trx
      .insertInto(table)
      .values(rows.slice(start, start + ROWS_PER_STATEMENT))
      .execute();
  }
}
