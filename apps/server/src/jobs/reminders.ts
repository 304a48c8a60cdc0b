import { addDays, type Day, SCHEDULE } from '@portal/contract';
import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { branchTime } from '../billing/branch-time';
import { literal } from '../db/literal';
import type { Db, Tables } from '../db/types';
import { branchesToday } from '../modules/branches/queries';
import { type NoticeDraft, notify } from '../modules/notifications/notify';
import type { Context } from '../runtime/context';
import { inTurn } from './in-turn';

const UNDER_REVIEW = sql<SqlBool>`exists (select 1 from payments where payments."customerId" = customers.id and payments.status = 'pending')`;

/** The customers with an open invoice due on `dueDate` who have not had this reminder. */
function unreminded(
  db: Db,
  branchId: string,
  dueDate: Day,
  reminderKey: string,
): SelectQueryBuilder<Tables, 'invoices' | 'customers', { id: string }> {
  return db
    .selectFrom('invoices')
    .innerJoin('customers', 'customers.id', 'invoices.customerId')
    .select('customers.id')
    .distinct()
    .where('dueDate', '=', dueDate)
    .where('invoices.status', '=', literal('open'))
    .where('customers.branchId', '=', branchId)
    .where('remindersOn', '=', 1)
    .where(
      sql<SqlBool>`not exists (select 1 from notifications where "ownerId" = customers.id and "reminderKey" = ${reminderKey})`,
    );
}

/** Once per customer, due date and step, from 09:00 branch time. A step whose day has passed is skipped. */
export async function sendReminders({ db, clock }: Context, signal?: AbortSignal): Promise<void> {
  const now = clock.now();
  for (const { id, timezone, today, currency, currencyDigits } of await branchesToday(
    db,
    'all',
    now,
  )) {
    if (branchTime(now, timezone).hour < SCHEDULE.reminderHour) continue;
    for (const daysBefore of SCHEDULE.reminderDaysBefore) {
      const dueDate = addDays(today, daysBefore);
      const reminderKey = `${dueDate}:${daysBefore}`;
      const owed = await unreminded(db, id, dueDate, reminderKey).execute();
      await inTurn(db, owed, signal, async (trx, ids) => {
        const rows = await unreminded(trx, id, dueDate, reminderKey)
          .select(['balance', UNDER_REVIEW.as('underReview')])
          .where('customerId', 'in', ids)
          .execute();
        const notices = rows.map(({ id: ownerId, balance: amount, underReview }): NoticeDraft => ({
          ownerId,
          facts: {
            event: 'reminder',
            dueDate,
            underReview: Boolean(underReview),
            amount,
            currency,
            currencyDigits,
          },
          targetRoute: '/home',
          reminderKey,
        }));
        await notify(trx, now, notices);
      });
    }
  }
}
