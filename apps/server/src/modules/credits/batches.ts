import type { CreditBatch, CreditBatchQuery, creditBatchRequest } from '@portal/contract';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { z } from 'zod';
import { newId } from '../../db/ids';
import { transact } from '../../db/transact';
import type { Db, Tables } from '../../db/types';
import { fold } from '../../fold';
import { found, Refusal } from '../../refusal';
import type { Context } from '../../runtime/context';
import { slicesOf } from '../../runtime/pace';
import { auditAsOne } from '../audit/record';
import { findBranch } from '../branches/queries';
import { inScope, type Scope, type StaffCaller } from '../caller';
import { lockCustomers } from '../customers/lock';
import { giveCredits, takeBackCredits } from './give-credit';

const PER_TRANSACTION = 100;

/** Who is still to be credited, and with how much. */
async function recipients(
  db: Db,
  { branchId, sector, kind, amount, batchId }: CreditBatchQuery & { batchId?: string },
  among?: string[],
): Promise<{ customerId: string; amount: number }[]> {
  let customers = db
    .selectFrom('customers')
    .select(['id', 'sector', 'balance'])
    .where('branchId', '=', branchId);
  customers =
    kind === 'each'
      ? customers.where('serviceStatus', '<>', 'cut_off')
      : customers.where('balance', '>', 0).where('balance', '<=', amount);
  if (among) customers = customers.where('id', 'in', among);
  if (batchId)
    customers = customers.where(
      sql<boolean>`not exists (select 1 from credits where "batchId" = ${batchId} and "customerId" = customers.id)`,
    );
  return (await customers.orderBy('id').execute())
    .filter(row => !sector || fold(row.sector ?? '') === fold(sector))
    .map(row => ({ customerId: row.id, amount: kind === 'each' ? amount : row.balance }));
}

export async function previewBatch(
  db: Db,
  scope: Scope,
  query: CreditBatchQuery,
): Promise<CreditBatch> {
  const { currency, currencyDigits } = await findBranch(db, scope, query.branchId);
  const credits = await recipients(db, query);
  const total = credits.reduce((sum, credit) => sum + credit.amount, 0);
  return { customers: credits.length, total, currency, currencyDigits };
}

/** What stands of a batch. */
async function batchTotals(
  db: Db,
  scope: Scope,
  branchId: string,
  batchId: string,
): Promise<CreditBatch> {
  const { currency, currencyDigits } = await findBranch(db, scope, branchId);
  const totals = await db
    .selectFrom('credits')
    .select([
      sql<number>`count(*)`.as('customers'),
      sql<number>`coalesce(sum(amount), 0)`.as('total'),
    ])
    .where('batchId', '=', batchId)
    .where('branchId', '=', branchId)
    .where('cancelledAt', 'is', null)
    .executeTakeFirstOrThrow();
  return { ...totals, currency, currencyDigits };
}

/** Credits many customers, a few in each transaction, so that payments never wait long behind it. */
export async function giveToMany(
  { db, clock }: Context,
  staff: StaffCaller,
  request: z.output<typeof creditBatchRequest>,
): Promise<CreditBatch> {
  const { branchId, batchId, reason } = request;
  await findBranch(db, staff.scope, branchId);
  const ids = (await recipients(db, request)).map(row => row.customerId);
  const bulkId = newId();
  for await (const among of slicesOf(ids, PER_TRANSACTION)) {
    await transact(db, async trx => {
      auditAsOne(trx, bulkId);
      await lockCustomers(trx, among, 'all');
      // Asked again under the locks, since someone may have paid or moved meanwhile.
      const still = await recipients(trx, request, among);
      const gifts = still.map(gift => ({ ...gift, branchId, batchId }));
      await giveCredits(trx, clock.now(), staff, gifts, reason);
    });
  }
  return batchTotals(db, staff.scope, branchId, batchId);
}

/** Takes a whole batch back, and gives what is left of it: credit that was already refunded. */
export async function takeBackBatch(
  { db, clock }: Context,
  staff: StaffCaller,
  batchId: string,
  reason: string,
): Promise<CreditBatch> {
  const inBatch = (from: Db): SelectQueryBuilder<Tables, 'credits', object> =>
    from
      .selectFrom('credits')
      .where('batchId', '=', batchId)
      .where(inScope(staff.scope, 'branchId'));
  const credits = await inBatch(db)
    .select(['customerId', 'branchId', 'cancelledAt'])
    .orderBy('customerId')
    .execute();
  const { branchId } = found(credits[0]);
  const bulkId = newId();

  async function takeBack(customerIds: string[]): Promise<void> {
    try {
      await transact(db, async trx => {
        auditAsOne(trx, bulkId);
        const locked = new Set(
          (await lockCustomers(trx, customerIds, staff.scope)).map(row => row.id),
        );
        const standing = await inBatch(trx)
          .selectAll()
          .where('customerId', 'in', customerIds)
          .where('cancelledAt', 'is', null)
          .execute();
        const own = standing.filter(({ customerId }) => locked.has(customerId));
        await takeBackCredits(trx, clock.now(), staff, own, reason);
      });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // One refusal undid the transaction, so the others are taken back without it.
      if (customerIds.length > 1) for (const id of customerIds) await takeBack([id]);
    }
  }

  const customerIds = credits.filter(credit => !credit.cancelledAt).map(row => row.customerId);
  for await (const some of slicesOf(customerIds, PER_TRANSACTION)) await takeBack(some);
  return batchTotals(db, staff.scope, branchId, batchId);
}
