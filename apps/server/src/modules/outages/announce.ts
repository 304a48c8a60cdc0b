import { setImmediate } from 'node:timers/promises';
import type { Instant } from '@portal/contract';
import type { OutageRow } from '../../db/tables/service';
import { transact } from '../../db/transact';
import type { Trx } from '../../db/types';
import type { Context } from '../../runtime/context';
import type { OutageFacts } from '../notifications/facts';
import { notify } from '../notifications/notify';
import { lockOutage } from './queries';
import { reaches } from './reach';

const PER_TRANSACTION = 500;

/** The columns that make an outage's customers get a notice, in place of any that they still await. */
export function news(
  stage: OutageFacts['stage'],
  { message, startsAt, expectedEnd }: Pick<OutageRow, 'message' | 'startsAt' | 'expectedEnd'>,
  timezone: string,
): Pick<OutageRow, 'untold' | 'toldThrough'> {
  const facts: OutageFacts = { event: 'outage', stage, message, startsAt, expectedEnd, timezone };
  return { untold: JSON.stringify(facts), toldThrough: '' };
}

/** Tells the next customers, and says whether there are more. */
async function tellSome(trx: Trx, now: Instant, id: string): Promise<boolean> {
  const outage = await lockOutage(trx, 'all', id);
  if (outage.untold === null) return false;
  const customers = await trx
    .selectFrom('customers')
    .select(['id', 'branchId', 'sector', 'serviceStatus'])
    .where('id', '>', outage.toldThrough)
    .orderBy('id')
    .limit(PER_TRANSACTION)
    .execute();
  const facts: OutageFacts = JSON.parse(outage.untold);
  const notices = customers
    .filter(row => row.branchId === outage.branchId && row.serviceStatus !== 'cut_off')
    .filter(row => reaches(outage, row.sector))
    .map(row => ({ ownerId: row.id, facts, targetRoute: '/home' }));
  await notify(trx, now, notices);
  const last = customers[PER_TRANSACTION - 1];
  await trx
    .updateTable('outages')
    .set(last ? { toldThrough: last.id } : { untold: null })
    .where('id', '=', id)
    .execute();
  return last !== undefined;
}

/** Writes an outage's notice to each inbox once, carrying on from wherever it was left. */
export async function announce(
  { db, clock }: Context,
  id: string,
  signal?: AbortSignal,
): Promise<void> {
  while (!signal?.aborted && (await transact(db, trx => tellSome(trx, clock.now(), id))))
    await setImmediate();
}

/** The job that finishes what a stopped server left untold. */
export async function announceOutages(ctx: Context, signal?: AbortSignal): Promise<void> {
  const outages = ctx.db.selectFrom('outages').select('id').where('untold', 'is not', null);
  for (const { id } of await outages.execute()) await announce(ctx, id, signal);
}
