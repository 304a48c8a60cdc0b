import { sql } from 'kysely';
import { inSnapshot } from '../db/snapshot';
import type { Db } from '../db/types';
import { INVARIANTS } from './invariants';

/** For a database that nobody is changing. */
export async function problemsIn(db: Db): Promise<string[]> {
  const problems: string[][] = [];
  for (const query of INVARIANTS) {
    const { rows } = await sql.raw<{ problem: string }>(query).execute(db);
    problems.push(rows.map(row => row.problem).sort());
  }
  return problems.flat();
}

/** One line for each record that breaks a rule of the books. Amounts are in minor units. */
export function checkBooks(db: Db): Promise<string[]> {
  return inSnapshot(db, problemsIn);
}
