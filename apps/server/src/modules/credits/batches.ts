import type { CreditBatch, CreditBatchQuery, creditBatchRequest } from '@portal/contract';
import { sql } from 'kysely';
import type { z } from 'zod';
import { newId } from '../../db/ids';
import { transact } from '../../db/transact';
import type { Db } from '../../db/types';
import { fold } from '../../fold';
import { found, Refusal } from '../../refusal';
import type { Context } from '../../runtime/context';
import { slicesOf } from '../../runtime/pace';
import { audit, auditAsOne } from '../audit/record';
import { findBranch } from '../branches/queries';
import { inScope, type Scope, type StaffCaller } from '../caller';
import { lockCustomer } from '../customers/lock';
import { addCredit } from '../ledger/credits';
import { announce } from './announce';
import { takeBackCredit } from './give-credit';

const PER_TRANSACTION = 50;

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
  const { currency, currencyDigits } = await findBranch(db, staff.scope, branchId);
  const ids = (await recipients(db, request)).map(row => row.customerId);
  const bulkId = newId();
  for await (const among of slicesOf(ids, PER_TRANSACTION)) {
    await transact(db, async trx => {
      const now = clock.now();
      auditAsOne(trx, bulkId);
      for (const id of among) await lockCustomer(trx, id, 'all');
      // Asked again under the locks, since someone may have paid or moved meanwhile.
      const credits = await recipients(trx, request, among);
      for (const credit of credits) {
        const given = { ...credit, branchId, batchId, reason, createdBy: staff.id };
        const creditId = await addCredit(trx, now, { ...given, source: 'given' });
        const after = { creditId, amount: credit.amount, currency, currencyDigits };
        await audit(trx, now, {
          actorId: staff.id,
          action: 'credit.give',
          entityId: credit.customerId,
          after,
          reason,
        });
      }
      await announce(
        trx,
        now,
        'credit',
        credits.map(credit => ({ ...credit, currency, currencyDigits })),
      );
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
  const credits = await db
    .selectFrom('credits')
    .select(['id', 'branchId', 'cancelledAt'])
    .where('batchId', '=', batchId)
    .where(inScope(staff.scope, 'branchId'))
    .execute();
  const { branchId } = found(credits[0]);
  const bulkId = newId();
  for await (const some of slicesOf(
    credits.filter(credit => !credit.cancelledAt),
    PER_TRANSACTION,
  )) {
    for (const { id } of some) {
      await transact(db, trx => {
        auditAsOne(trx, bulkId);
        return takeBackCredit(trx, clock.now(), staff, id, reason);
      }).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
      });
    }
  }
  return batchTotals(db, staff.scope, branchId, batchId);
}
