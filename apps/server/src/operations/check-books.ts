import { sql } from 'kysely';
import { inSnapshot } from '../db/snapshot';
import type { Db } from '../db/types';
import { INVARIANTS } from './invariants';

/** One line for each record that breaks a rule of the books. Amounts are in minor units. */
export function checkBooks(db: Db): Promise<string[]> {
  return inSnapshot(db, async snapshot => {
    const problems: string[][] = [];
    for (const query of INVARIANTS) {
      const { rows } = await sql.raw<{ problem: string }>(query).execute(snapshot);
      problems.push(rows.map(row => row.problem).sort());
    }
    return problems.flat();
  });
}
