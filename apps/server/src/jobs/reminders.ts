import {
  addDays,
  arrearsOn,
  type Currency,
  type Day,
  type Debt,
  reminderKey,
  remindersFor,
  SCHEDULE,
} from '@portal/contract';
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { branchTime } from '../billing/branch-time';
import { overdueCutoff } from '../billing/due';
import { jsonRows, parseRows } from '../db/json-rows';
import { literal } from '../db/literal';
import type { Db, Tables } from '../db/types';
import { branchesToday } from '../modules/branches/queries';
import { type NoticeDraft, notify } from '../modules/notifications/notify';
import { found } from '../refusal';
import type { Context } from '../runtime/context';
import { inTurn } from './in-turn';

const UNDER_REVIEW = sql<SqlBool>`exists (select 1 from payments where payments."customerId" = customers.id and payments.status = 'pending')`;

type Customers = SelectQueryBuilder<Tables, 'customers', { id: string }>;

type Branch = Currency & { id: string; today: Day };

/** One kind of notice: who has yet to get it, and what it says given their open invoices. */
interface Round {
  waiting(db: Db): Customers;
  notice(debts: Debt[], underReview: boolean): Pick<NoticeDraft, 'facts' | 'reminderKey'>;
}

function untold(db: Db, branchId: string, key: string | Expression<string>): Customers {
  return db
    .selectFrom('customers')
    .select('customers.id')
    .where('customers.branchId', '=', branchId)
    .where(
      sql<SqlBool>`not exists (select 1 from notifications where "ownerId" = customers.id and "reminderKey" = ${key})`,
    );
}

function reminderRound({ id, today, currency, currencyDigits }: Branch, daysBefore: number): Round {
  const dueDate = addDays(today, daysBefore);
  const key = reminderKey(dueDate, daysBefore);
  return {
    waiting: db =>
      untold(db, id, key)
        .where('remindersOn', '=', 1)
        .where(
          'customers.id',
          'in',
          db
            .selectFrom('invoices')
            .select('customerId')
            .where('dueDate', '=', dueDate)
            .where('status', '=', literal('open')),
        ),
    notice(debts, underReview) {
      const { coming: amount, arrears } = found(remindersFor(debts).find(step => step.key === key));
      const facts = { dueDate, amount, arrears, underReview, currency, currencyDigits };
      return { facts: { event: 'reminder', ...facts }, reminderKey: key };
    },
  };
}

const OVERDUE = ':overdue';

/** A warning, so it goes out with reminders off too. It is for those whose service is still on. */
function overdueRound({ id, today, currency, currencyDigits }: Branch): Round {
  return {
    waiting: db =>
      untold(db, id, sql`customers."oldestDueDate" || ${literal(OVERDUE)}`)
        .where('oldestDueDate', '<=', overdueCutoff(today))
        .where('serviceStatus', '=', 'active'),
    notice(debts, underReview) {
      const { dueDate } = found(debts[0]);
      const facts = {
        dueDate,
        amount: arrearsOn(today, debts),
        underReview,
        currency,
        currencyDigits,
      };
      return { facts: { event: 'overdue', ...facts }, reminderKey: dueDate + OVERDUE };
    },
  };
}

/**
 * From 09:00 branch time: each reminder once per customer, due date and step, skipping a step whose
 * day has passed, and one notice on becoming overdue.
 */
export async function sendReminders({ db, clock }: Context, signal?: AbortSignal): Promise<void> {
  const now = clock.now();
  const openInvoices = db
    .selectFrom('invoices')
    .select(['dueDate', 'remaining'])
    .where(sql<SqlBool>`invoices."customerId" = customers.id`)
    .where('status', '=', literal('open'))
    .orderBy('dueDate');
  for (const branch of await branchesToday(db, 'all', now)) {
    if (branchTime(now, branch.timezone).hour < SCHEDULE.reminderHour) continue;
    const rounds = SCHEDULE.reminderDaysBefore.map(days => reminderRound(branch, days));
    for (const { waiting, notice } of [...rounds, overdueRound(branch)]) {
      await inTurn(db, await waiting(db).execute(), signal, async (trx, ids) => {
        const rows = await waiting(trx)
          .select([jsonRows(trx, openInvoices).as('debts'), UNDER_REVIEW.as('underReview')])
          .where('customers.id', 'in', ids)
          .execute();
        const notices = rows.map(({ id, debts, underReview }) => ({
          ownerId: id,
          targetRoute: '/home',
          ...notice(parseRows(debts), Boolean(underReview)),
        }));
        await notify(trx, now, notices);
      });
    }
  }
}
