import { PostgresAdapter, sql } from 'kysely';
import type { Db, Engine } from './types';

/** Neither takes a lock that a writer would wait for. */
const BEGIN: Record<Engine, string> = {
  sqlite: 'begin deferred',
  postgres: 'begin isolation level repeatable read read only',
};

export function engineOf(db: Db): Engine {
  return db.getExecutor().adapter instanceof PostgresAdapter ? 'postgres' : 'sqlite';
}

/** Runs `read` against the database as it stood at one moment, while servers go on writing. */
export function inSnapshot<Result>(
  db: Db,
  read: (snapshot: Db) => Promise<Result>,
): Promise<Result> {
  return db.connection().execute(async snapshot => {
    await sql.raw(BEGIN[engineOf(db)]).execute(snapshot);
    try {
      return await read(snapshot);
    } finally {
      await sql`rollback`.execute(snapshot);
    }
  });
}
