import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom as onPostgres } from 'kysely/helpers/postgres';
import { jsonArrayFrom as onSqlite } from 'kysely/helpers/sqlite';
import { engineOf } from './snapshot';
import type { Db } from './types';

/** Rows as JSON text. */
export type JsonRows<Row> = string & { rows?: Row[] };

/** A subquery's rows as one column, so that several lists take one round trip. */
export function jsonRows<Tables, Table extends keyof Tables, Row>(
  db: Db,
  query: SelectQueryBuilder<Tables, Table, Row>,
): RawBuilder<JsonRows<Row>> {
  return sql`cast(${engineOf(db) === 'postgres' ? onPostgres(query) : onSqlite(query)} as text)`;
}

export function parseRows<Row>(json: JsonRows<Row>): Row[] {
  return JSON.parse(json);
}
