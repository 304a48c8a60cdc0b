import { sql } from 'kysely';
import { engineOf } from '../db/snapshot';
import type { Db } from '../db/types';

/** How each engine reports a page or value that it cannot read. */
const CORRUPT = /^(SQLITE_(CORRUPT|NOTADB)\w*|XX00[012])$/;

async function sqliteFaults(db: Db): Promise<string[]> {
  const pages = await sql<{ integrity_check: string }>`pragma integrity_check(20)`.execute(db);
  const faults = pages.rows.flatMap(row => row.integrity_check.split('\n'));
  if (faults[0] !== 'ok') return faults.filter(line => !line.startsWith('***'));
  const orphans = await sql<{ table: string; parent: string }>`
    select distinct "table", parent from pragma_foreign_key_check`.execute(db);
  return orphans.rows.map(({ table, parent }) => `rows of ${table} refer to missing ${parent}`);
}

/** PostgreSQL has no such check built in, but it fails on a bad page when every value is read. */
async function postgresFaults(db: Db): Promise<string[]> {
  for (const { schema, name } of await db.introspection.getTables())
    await sql`select max(length(t::text)) from ${sql.id(schema ?? 'public', name)} t`.execute(db);
  return [];
}

/** One line for each fault in how the database is stored. Any version's schema will do. */
export async function checkIntegrity(db: Db): Promise<string[]> {
  const faults = await (engineOf(db) === 'sqlite' ? sqliteFaults(db) : postgresFaults(db)).catch(
    (error: NodeJS.ErrnoException) => {
      if (!CORRUPT.test(error.code ?? '')) throw error;
      return [error.message];
    },
  );
  return faults.map(fault => `The database is damaged: ${fault}`);
}
