import { type Dialect, PostgresDialect } from 'kysely';
import type { Pool, PoolConfig } from 'pg';
import { keepPlansOn } from './kept-plans';

async function openPool(config: PoolConfig, onError: (error: Error) => void): Promise<Pool> {
  const { default: pg } = await import('pg');
  // pg gives bigint, counts and sums as strings. Every number here is a safe integer.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({
    ...config,
    types,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    onConnect: keepPlansOn,
  });
  // A connection that drops with no listener would end the process.
  pool.on('error', onError);
  pool.on('connect', client => client.on('error', onError));
  return pool;
}

/** The driver is loaded at the first query, so an installation on SQLite never holds it. */
export function postgresDialect(
  config: PoolConfig,
  onError: (error: Error) => void = () => {},
): Dialect {
  return new PostgresDialect({ pool: () => openPool(config, onError) });
}
