import { addDays, type Day, type Instant, SCHEDULE } from '@portal/contract';
import { branchTime } from '../billing/branch-time';
import type { Context } from '../context';
import { literal } from '../db/literal';
import type { BranchRow } from '../db/tables/core';
import type { Db } from '../db/types';
import { branchesToday } from '../modules/branches/queries';
import { type NoticeDraft, notify } from '../modules/notifications/notify';
import { CHUNK, inChunks } from './in-chunks';

interface Step {
  branch: BranchRow;
  dueDate: Day;
  reminderKey: string;
}

/** The next reminders that are owed for one step, by invoice id from `afterId` on. */
async function owedReminders(
  db: Db,
  { branch, dueDate, reminderKey }: Step,
  afterId: string,
): Promise<{ notices: NoticeDraft[]; lastId?: string }> {
  const rows = await db
    .selectFrom('invoices')
    .innerJoin('customers', 'customers.id', 'invoices.customerId')
    .select(['invoices.id', 'customerId', 'balance'])
    .select(eb =>
      eb
        .exists(
          eb
            .selectFrom('payments')
            .select('payments.id')
            .whereRef('payments.customerId', '=', 'customers.id')
            .where('payments.status', '=', 'pending'),
        )
        .as('underReview'),
    )
    .where('dueDate', '=', dueDate)
    .where('invoices.id', '>', afterId)
    .where('invoices.status', '=', literal('open'))
    .where('customers.branchId', '=', branch.id)
    .where('remindersOn', '=', 1)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('notifications')
            .select('ownerId')
            .whereRef('ownerId', '=', 'customers.id')
            .where('reminderKey', '=', reminderKey),
        ),
      ),
    )
    .orderBy('invoices.id')
    .limit(CHUNK)
    .execute();

  const { currency, currencyDigits } = branch;
  const customers = new Map(rows.map(row => [row.customerId, row]));
  const notices = [...customers.values()].map(
    ({ customerId, balance, underReview }): NoticeDraft => ({
      ownerId: customerId,
      facts: {
        event: 'reminder',
        dueDate,
        underReview: Boolean(underReview),
        amount: balance,
        currency,
        currencyDigits,
      },
      targetRoute: '/home',
      reminderKey,
    }),
  );
  return { notices, lastId: rows.at(-1)?.id };
}

async function sendStep(db: Db, now: Instant, step: Step, signal?: AbortSignal): Promise<void> {
  let afterId = '';
  await inChunks(db, step.branch.id, signal, async trx => {
    const { notices, lastId } = await owedReminders(trx, step, afterId);
    await notify(trx, now, notices);
    afterId = lastId ?? afterId;
    return lastId !== undefined;
  });
}

/** Once per customer, due date and step, from 09:00 branch time. A step whose day has passed is skipped. */
export async function sendReminders({ db, clock }: Context, signal?: AbortSignal): Promise<void> {
  const now = clock.now();
  for (const branch of await branchesToday(db, 'all', now)) {
    if (branchTime(now, branch.timezone).hour < SCHEDULE.reminderHour) continue;
    for (const daysBefore of SCHEDULE.reminderDaysBefore) {
      const dueDate = addDays(branch.today, daysBefore);
      await sendStep(db, now, { branch, dueDate, reminderKey: `${dueDate}:${daysBefore}` }, signal);
    }
  }
}
