import { type Dialect, PostgresDialect } from 'kysely';
import pg from 'pg';

export function postgresDialect(
  config: pg.PoolConfig,
  onError: (error: Error) => void = () => {},
): Dialect {
  // pg gives bigint, counts and sums as strings. Every number here is a safe integer.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({ ...config, types, connectionTimeoutMillis: 10_000, keepAlive: true });
  // A connection that drops with no listener would end the process.
  pool.on('error', onError);
  pool.on('connect', client => client.on('error', onError));
  return new PostgresDialect({ pool });
}
