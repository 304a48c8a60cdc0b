import { type Day, type Instant, toInstant } from '@portal/contract';
import { DateTime } from 'luxon';
import type { Step } from '../steps';
import type { Trx } from '../types';

/** Gives each payment its branch's day, in one statement for each day that has any. */
async function dayPayments(trx: Trx): Promise<void> {
  for (const branch of await trx.selectFrom('branches').select(['id', 'timezone']).execute()) {
    const firstFrom = (start: Instant) =>
      trx
        .selectFrom('payments')
        .select('createdAt')
        .where('branchId', '=', branch.id)
        .where('createdAt', '>=', start)
        .orderBy('createdAt')
        .limit(1)
        .executeTakeFirst();
    for (let first = await firstFrom(toInstant(0)); first;) {
      const moment = DateTime.fromISO(first.createdAt, { zone: branch.timezone });
      const end = toInstant(moment.plus({ days: 1 }).startOf('day').toMillis());
      await trx
        .updateTable('payments')
        .set({ createdOn: moment.toISODate() as Day })
        .where('branchId', '=', branch.id)
        .where('createdAt', '>=', first.createdAt)
        .where('createdAt', '<', end)
        .execute();
      first = await firstFrom(end);
    }
  }
}

export const branding: Step[] = [
  `ALTER TABLE installation ADD COLUMN colour TEXT`,
  `ALTER TABLE installation ADD COLUMN logoVersion TEXT`,
  `CREATE TABLE logos (hash TEXT PRIMARY KEY, png TEXT NOT NULL)`,

  `CREATE INDEX payments_by_day ON payments (branchId, createdAt)`,
  `ALTER TABLE payments ADD COLUMN createdOn TEXT NOT NULL DEFAULT ''`,
  dayPayments,
  `DROP INDEX payments_by_day`,
];
