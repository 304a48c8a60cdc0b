import type { Instant, Outage, outageCreateRequest, outageEditRequest } from '@portal/contract';
import type { z } from 'zod';
import { newId } from '../../db/ids';
import type { OutageRow } from '../../db/tables/service';
import { transact } from '../../db/transact';
import type { Trx } from '../../db/types';
import { alreadyDecided, invalid } from '../../refusal';
import type { Context } from '../../runtime/context';
import { audit, changesBetween } from '../audit/record';
import { branchOf, findBranch } from '../branches/queries';
import type { StaffCaller } from '../caller';
import { refuseIfOutdated } from '../outdated';
import { announce, news } from './announce';
import { lockOutage, outageAreas, presentOutage } from './queries';
import { reaches } from './reach';

type Told = Pick<OutageRow, 'message' | 'startsAt' | 'expectedEnd'>;

const toldOf = ({ message, startsAt, expectedEnd }: Told): Told => ({
  message,
  startsAt,
  expectedEnd,
});

/** An end that has passed may stay, since the outage is simply late, but cannot be newly promised. */
function checkTimes({ startsAt, expectedEnd }: Told, now: Instant, was?: Told): void {
  if (!expectedEnd) return;
  if (expectedEnd <= now && expectedEnd !== was?.expectedEnd)
    throw invalid('expectedEnd', 'endPassed');
  if (expectedEnd <= startsAt) throw invalid('expectedEnd', 'endBeforeStart');
}

/** Commits a change to an outage, and then tells its customers. */
async function andAnnounce(
  ctx: Context,
  change: (trx: Trx, now: Instant) => Promise<OutageRow>,
): Promise<Outage> {
  const outage = await transact(ctx.db, trx => change(trx, ctx.clock.now()));
  await announce(ctx, outage.id);
  return presentOutage(outage, ctx.clock.now());
}

async function lockOpenOutage(trx: Trx, staff: StaffCaller, id: string): Promise<OutageRow> {
  const outage = await lockOutage(trx, staff.scope, id);
  if (outage.resolvedAt) throw alreadyDecided(words => words.service.outageResolved);
  return outage;
}

function update(trx: Trx, id: string, columns: Partial<OutageRow>): Promise<OutageRow> {
  return trx
    .updateTable('outages')
    .set(columns)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function postOutage(
  ctx: Context,
  staff: StaffCaller,
  request: z.output<typeof outageCreateRequest>,
): Promise<Outage> {
  return andAnnounce(ctx, async (trx, now) => {
    const { branchId, message, startsAt = now, expectedEnd = null } = request;
    const sector = request.sector || null;
    const { timezone } = await findBranch(trx, staff.scope, branchId);
    const told = { message, startsAt, expectedEnd };
    checkTimes(told, now);
    // A mistyped sector would otherwise tell nobody, and seem to have worked.
    const areas = sector && (await outageAreas(trx, staff.scope, branchId));
    if (areas && !areas.sectors.some(({ name }) => reaches({ sector }, name)))
      throw invalid('sector', 'sectorUnknown');
    const id = newId();
    const after = { branchId, sector, ...told };
    await audit(trx, now, { actorId: staff.id, action: 'outage.post', entityId: id, after });
    const notice = news(startsAt > now ? 'planned' : 'began', told, timezone);
    return trx
      .insertInto('outages')
      .values({ id, ...after, ...notice, createdAt: now, updatedAt: now })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export function editOutage(
  ctx: Context,
  staff: StaffCaller,
  id: string,
  edit: z.output<typeof outageEditRequest>,
): Promise<Outage> {
  return andAnnounce(ctx, async (trx, now) => {
    const outage = await lockOpenOutage(trx, staff, id);
    const was = toldOf(outage);
    refuseIfOutdated(was, edit);
    const told = toldOf({ ...was, ...edit });
    checkTimes(told, now, was);
    const changes = changesBetween(was, told);
    if (Object.keys(changes.after).length === 0) return outage;
    await audit(trx, now, { actorId: staff.id, action: 'outage.edit', entityId: id, ...changes });
    const { timezone } = await branchOf(trx, outage);
    const notice = news(told.startsAt > now ? 'planned' : 'updated', told, timezone);
    return update(trx, id, { ...told, ...notice, updatedAt: now });
  });
}

/** Ends an outage, or calls off work that has not begun. */
export function resolveOutage(ctx: Context, staff: StaffCaller, id: string): Promise<Outage> {
  return andAnnounce(ctx, async (trx, now) => {
    const outage = await lockOpenOutage(trx, staff, id);
    const after = { message: outage.message };
    await audit(trx, now, { actorId: staff.id, action: 'outage.resolve', entityId: id, after });
    const { timezone } = await branchOf(trx, outage);
    const notice = news(outage.startsAt > now ? 'called_off' : 'resolved', outage, timezone);
    return update(trx, id, { ...notice, resolvedAt: now, updatedAt: now });
  });
}
