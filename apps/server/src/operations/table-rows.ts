import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import type { Db } from '../db/types';

const PAGE = 500;

export interface Table {
  name: string;
  columns: string[];
  primaryKey: string[];
}

type Row = Record<string, unknown>;

/** The SQLite tables among `names`, each after the tables that it refers to. */
export async function tablesInOrder(sqlite: Db, names: string[]): Promise<Table[]> {
  const tables: Table[] = [];
  const seen = new Set<string>();
  async function add(name: string): Promise<void> {
    if (seen.has(name)) return;
    seen.add(name);
    const parents = sql<{ table: string }>`select "table" from pragma_foreign_key_list(${name})`;
    for (const { table } of (await parents.execute(sqlite)).rows) await add(table);
    const info = sql<{
      name: string;
      pk: number;
    }>`select name, pk from pragma_table_info(${name}) order by pk, cid`;
    const { rows } = await info.execute(sqlite);
    if (rows.length === 0) return;
    const primaryKey = rows.filter(column => column.pk > 0).map(column => column.name);
    tables.push({ name, columns: rows.map(column => column.name), primaryKey });
  }
  for (const name of names) await add(name);
  return tables;
}

function list(columns: string[]): ReturnType<typeof sql.join> {
  return sql.join(columns.map(column => sql.id(column)));
}

/** Every row's values, in key order, which is the same on both engines. */
export async function* rowPages(db: Db, table: Table): AsyncGenerator<unknown[][]> {
  const key = list(table.primaryKey);
  let after = sql`1 = 1`;
  for (;;) {
    const { rows } = await sql<Row>`select ${list(table.columns)} from ${sql.table(table.name)}
      where ${after} order by ${key} limit ${PAGE}`.execute(db);
    const last = rows.at(-1);
    if (!last) return;
    yield rows.map(row => table.columns.map(column => row[column]));
    after = sql`(${key}) > (${sql.join(table.primaryKey.map(column => last[column]))})`;
  }
}

export async function insertRows(db: Db, table: Table, rows: unknown[][]): Promise<void> {
  const values = sql.join(rows.map(row => sql`(${sql.join(row)})`));
  await sql`insert into ${sql.table(table.name)} (${list(table.columns)}) values ${values}`.execute(
    db,
  );
}

/** Equal for two tables exactly when they hold the same values. */
export async function fingerprint(db: Db, table: Table): Promise<string> {
  const hash = createHash('sha256');
  for await (const rows of rowPages(db, table)) hash.update(JSON.stringify(rows));
  return hash.digest('hex');
}
