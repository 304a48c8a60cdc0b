import { type Migration, Migrator, sql } from 'kysely';
import { core } from './migrations/001-core';
import { cards } from './migrations/002-cards';
import { statements } from './migrations/003-statements';
import type { Db, Engine } from './types';

/** Forward only. A released migration never changes. */
const MIGRATIONS: Record<string, string[]> = {
  '001-core': core,
  '002-cards': cards,
  '003-statements': statements,
};

/**
 * Migrations are written once, with TEXT and INTEGER columns and camelCase names.
 * On PostgreSQL, text sorts by its bytes as it does on SQLite, and integers have 64 bits.
 */
function forEngine(statement: string, engine: Engine): string {
  const quoted = statement.replace(/\b[a-z]+[A-Z]\w*/g, '"$&"');
  if (engine === 'sqlite') return quoted.startsWith('CREATE TABLE') ? `${quoted} STRICT` : quoted;
  return quoted.replace(/\bTEXT\b/g, 'TEXT COLLATE "C"').replace(/\bINTEGER\b/g, 'BIGINT');
}

export async function migrate(db: Db, engine: Engine): Promise<void> {
  const migrations: Record<string, Migration> = {};
  for (const [name, steps] of Object.entries(MIGRATIONS)) {
    migrations[name] = {
      async up(trx) {
        for (const step of steps) await sql.raw(forEngine(step, engine)).execute(trx);
      },
    };
  }
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
