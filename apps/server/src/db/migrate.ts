import {
  DEFAULT_MIGRATION_TABLE,
  type Migration,
  type MigrationResultSet,
  Migrator,
  sql,
} from 'kysely';
import { StartError } from '../runtime/start-error';
import { core } from './migrations/001-core';
import { cards } from './migrations/002-cards';
import { statements } from './migrations/003-statements';
import { ledger } from './migrations/004-ledger';
import { counter } from './migrations/005-counter';
import { bankAccounts } from './migrations/006-bank-accounts';
import { service } from './migrations/007-service';
import { records } from './migrations/008-records';
import { operations } from './migrations/009-operations';
import { proofs } from './migrations/010-proofs';
import { cardKinds } from './migrations/011-card-kinds';
import { branding } from './migrations/012-branding';
import { history } from './migrations/013-history';
import { engineOf } from './snapshot';
import { forEngine, type Step } from './steps';
import type { Db, Trx } from './types';

/** Forward only. A released migration never changes. */
export const MIGRATIONS: Record<string, Step[]> = {
  '001-core': core,
  '002-cards': cards,
  '003-statements': statements,
  '004-ledger': ledger,
  '005-counter': counter,
  '006-bank-accounts': bankAccounts,
  '007-service': service,
  '008-records': records,
  '009-operations': operations,
  '010-proofs': proofs,
  '011-card-kinds': cardKinds,
  '012-branding': branding,
  '013-history': history,
};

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

export async function runStep(trx: Trx, step: Step): Promise<void> {
  if (typeof step === 'function') return step(trx);
  const engine = engineOf(trx);
  for (const statement of typeof step === 'string' ? [step] : (step[engine] ?? []))
    await sql.raw(forEngine(statement, engine)).execute(trx);
}

async function refuseBrokenReferences(trx: Trx): Promise<void> {
  const broken = sql<{ table: string }>`select "table" from pragma_foreign_key_check limit 1`;
  const [row] = (await broken.execute(trx)).rows;
  if (row) throw new Error(`a row of ${row.table} refers to a record that does not exist`);
}

const UPGRADE_CACHE_KIB = 256 * 1024;

/**
 * SQLite changes a constraint by rebuilding its table, which it cannot do while it enforces foreign
 * keys. That setting is fixed inside a transaction, so they are checked before the commit instead.
 */
async function rebuilding<Result>(db: Db, work: () => Promise<Result>): Promise<Result> {
  const set = (pragma: string): Promise<unknown> => sql.raw(`pragma ${pragma}`).execute(db);
  const [usual] = (await sql<{ cache_size: number }>`pragma cache_size`.execute(db)).rows;
  await set('foreign_keys = off');
  await set(`cache_size = -${UPGRADE_CACHE_KIB}`);
  try {
    return await work();
  } finally {
    await set('foreign_keys = on');
    await set(`cache_size = ${usual?.cache_size}`);
  }
}

/**
 * Applies every pending migration in one transaction. Servers that start together take turns.
 * `beforeUpgrade` runs first when there is data of an earlier version to protect.
 */
export async function migrate(db: Db, beforeUpgrade?: () => Promise<void>): Promise<void> {
  const { applied, pending } = await schemaVersion(db);
  if (pending.length === 0) return;
  if (applied.length > 0) await beforeUpgrade?.();

  const sqlite = engineOf(db) === 'sqlite';
  const migrations: Record<string, Migration> = {};
  for (const [name, steps] of Object.entries(MIGRATIONS)) {
    migrations[name] = {
      async up(trx: Trx) {
        for (const step of steps) await runStep(trx, step);
        if (sqlite && name === pending.at(-1)) await refuseBrokenReferences(trx);
      },
    };
  }
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const run = (): Promise<MigrationResultSet> => migrator.migrateToLatest();
  const { error } = await (sqlite ? rebuilding(db, run) : run());
  if (error) throw error;
}
