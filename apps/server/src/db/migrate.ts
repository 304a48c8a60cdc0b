import { DEFAULT_MIGRATION_TABLE, type Migration, Migrator, sql } from 'kysely';
import { StartError } from '../start-error';
import { core } from './migrations/001-core';
import { cards } from './migrations/002-cards';
import { statements } from './migrations/003-statements';
import { engineOf } from './snapshot';
import type { Db, Engine } from './types';

/** Forward only. A released migration never changes. */
export const MIGRATIONS: Record<string, string[]> = {
  '001-core': core,
  '002-cards': cards,
  '003-statements': statements,
};

/**
 * Migrations are written once, with TEXT and INTEGER columns and camelCase names.
 * On PostgreSQL, text sorts by its bytes as it does on SQLite, and integers have 64 bits.
 * WITHOUT ROWID makes SQLite keep a table's rows in key order, and means nothing on PostgreSQL.
 */
function forEngine(statement: string, engine: Engine): string {
  const quoted = statement.replace(/\b[a-z]+[A-Z]\w*/g, '"$&"');
  if (engine === 'sqlite') {
    return quoted.replace(
      /^(CREATE TABLE[^]*\))( WITHOUT ROWID)?$/,
      (_all, table, clustered) => `${table} STRICT${clustered ? `,${clustered}` : ''}`,
    );
  }
  return quoted
    .replace(/ WITHOUT ROWID$/, '')
    .replace(/\bTEXT\b/g, 'TEXT COLLATE "C"')
    .replace(/\bINTEGER\b/g, 'BIGINT');
}

/** Refuses data that a later version has written, which this one could misread or damage. */
export function refuseIfNewer(applied: string[]): void {
  const unknown = applied.filter(name => !(name in MIGRATIONS));
  if (unknown.length > 0) {
    throw new StartError(
      `The database is newer than this program (it has ${unknown.join(', ')}). Run the later version, or restore a backup made before the upgrade.`,
    );
  }
}

export async function schemaVersion(db: Db): Promise<{ applied: string[]; pending: string[] }> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  const { rows } = tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)
    ? await sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(
        db,
      )
    : { rows: [] };
  const applied = rows.map(row => row.name).sort();
  refuseIfNewer(applied);
  return { applied, pending: Object.keys(MIGRATIONS).filter(name => !applied.includes(name)) };
}

/**
 * Applies every pending migration in one transaction. Servers that start together take turns.
 * `beforeUpgrade` runs first when there is data of an earlier version to protect.
 */
export async function migrate(db: Db, beforeUpgrade?: () => Promise<void>): Promise<void> {
  const { applied, pending } = await schemaVersion(db);
  if (pending.length === 0) return;
  if (applied.length > 0) await beforeUpgrade?.();

  const engine = engineOf(db);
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
