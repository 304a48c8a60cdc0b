import { type AliasedRawBuilder, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import * as onPostgres from 'kysely/helpers/postgres';
import * as onSqlite from 'kysely/helpers/sqlite';
import { engineOf } from './snapshot';
import type { Db } from './types';

/** The JSON text of a value. */
export type Json<Value> = string & { value?: Value };

const helpersOf = (db: Db): typeof onSqlite | typeof onPostgres =>
  engineOf(db) === 'postgres' ? onPostgres : onSqlite;

/** A subquery's rows as one column, so that several lists take one round trip. */
export function jsonRows<Tables, Table extends keyof Tables, Row>(
  db: Db,
  query: SelectQueryBuilder<Tables, Table, Row>,
): RawBuilder<Json<Row[]>> {
  return sql`cast(${helpersOf(db).jsonArrayFrom(query)} as text)`;
}

export function parseRows<Row>(json: Json<Row[]>): Row[] {
  return JSON.parse(json);
}

/** Some columns, each `table.name` or aliased, as one JSON object that can be sent as it is. */
export function jsonObject<Value>(
  db: Db,
  columns: readonly (string | AliasedRawBuilder<unknown, string>)[],
): RawBuilder<Json<Value>> {
  const fields = columns.map(column =>
    typeof column === 'string'
      ? [column.split('.').at(-1), sql.ref(column)]
      : [column.alias, column.expression],
  );
  return sql`cast(${helpersOf(db).jsonBuildObject(Object.fromEntries(fields))} as text)`;
}

/** Makes `jsonObject` take stored JSON text as a value, and not as a string. */
export function nested(db: Db, text: RawBuilder<unknown>): RawBuilder<unknown> {
  return engineOf(db) === 'postgres' ? sql`cast(${text} as json)` : sql`json(${text})`;
}

/** A subquery of these texts, as one parameter however many there are. */
export function eachOf(db: Db, texts: Iterable<string>): RawBuilder<string> {
  const json = JSON.stringify([...texts]);
  return engineOf(db) === 'postgres'
    ? sql`(select json_array_elements_text(cast(${json} as json)))`
    : sql`(select value from json_each(${json}))`;
}
