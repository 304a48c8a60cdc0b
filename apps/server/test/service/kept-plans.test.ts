import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { readHome } from '../../src/modules/home/read-home';
import { useDebtor } from '../support/use-portal';

test.runIf(process.env.TEST_DATABASE_URL)(
  'on PostgreSQL, Home is one statement whose plan is kept',
  async () => {
    const { portal, customer } = await useDebtor();
    const kept = await portal.ctx.db.connection().execute(async db => {
      const runs = sql<{
        runs: number;
      }>`select coalesce(sum(generic_plans + custom_plans), 0) as runs from pg_prepared_statements`;
      const before = (await runs.execute(db)).rows[0]!.runs;
      for (let time = 0; time < 2; time++) await readHome({ ...portal.ctx, db }, customer.id);
      return (await runs.execute(db)).rows[0]!.runs - before;
    });
    expect(kept).toBe(2);
  },
);
