import { setImmediate } from 'node:timers/promises';
import {
  type Day,
  type Reconnections,
  type Worklist,
  WORKLIST_SIZE,
  type WorklistKind,
  type WorklistRow,
} from '@portal/contract';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import type { Context } from '../../runtime/context';
import { branchesToday } from '../branches/queries';
import type { Scope } from '../caller';
import { awaitsReconnection } from '../customers/arrears';
import { customerRow } from '../customers/row';
import { customersWithLikelyDeposit } from '../deposits/suggest';
import { worklistRows } from './rows';

const LISTS: Record<WorklistKind, (today: Day) => Expression<SqlBool>> = {
  suspend: today => sql`("oldestDueDate" < ${today} and "serviceStatus" = 'active')`,
  cut_off: today => sql`("oldestDueDate" < ${today} and "serviceStatus" = 'suspended')`,
  reconnect: awaitsReconnection,
};

async function countOf(db: Db, branchId: string, where: Expression<SqlBool>): Promise<number> {
  const { count } = await db
    .selectFrom('customers')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('branchId', '=', branchId)
    .where(where)
    .executeTakeFirstOrThrow();
  return count;
}

export async function readWorklist(
  { db, clock }: Context,
  scope: Scope,
  list: WorklistKind,
): Promise<Worklist> {
  const items: WorklistRow[] = [];
  let total = 0;
  for (const branch of await branchesToday(db, scope, clock.now())) {
    const where = LISTS[list](branch.today);
    const count = await countOf(db, branch.id, where);
    if (count === 0) continue;
    const withDeposit = await customersWithLikelyDeposit(
      db,
      list === 'reconnect' ? [] : [branch.id],
    );
    items.push(...(await worklistRows(db, { branch, where, limit: WORKLIST_SIZE, withDeposit })));
    total += count;
    await setImmediate();
  }
  items.sort((one, other) => other.daysLate - one.daysLate);
  return { items: items.slice(0, WORKLIST_SIZE), total };
}

/** One customer as a worklist would show them, late or not. */
export async function readStanding(
  { db, clock }: Context,
  scope: Scope,
  id: string,
): Promise<WorklistRow> {
  const { branchId, oldestDueDate } = await customerRow(db, scope, id);
  const branch = found((await branchesToday(db, [branchId], clock.now()))[0]);
  // Reading deposits is slow, and only matters to someone who is late.
  const late = oldestDueDate !== null && oldestDueDate < branch.today;
  const withDeposit = await customersWithLikelyDeposit(db, late ? [branchId] : []);
  const where = sql<SqlBool>`customers.id = ${id}`;
  return found((await worklistRows(db, { branch, where, limit: 1, withDeposit }))[0]);
}

export async function readReconnections(
  { db, clock }: Context,
  scope: Scope,
): Promise<Reconnections> {
  const items: Reconnections['items'] = [];
  for (const { id, today } of await branchesToday(db, scope, clock.now())) {
    const waiting = db
      .selectFrom('customers')
      .select(['id', 'code', 'name'])
      .where('branchId', '=', id)
      .where(awaitsReconnection(today));
    items.push(...(await waiting.orderBy('id').execute()));
  }
  return { items: items.slice(0, WORKLIST_SIZE), total: items.length };
}
