import type { Credit, CreditRequest, Instant } from '@portal/contract';
import type { CreditRow } from '../../db/tables/ledger';
import type { Trx } from '../../db/types';
import { alreadyDecided, found, Refusal } from '../../refusal';
import { type AuditFacts, auditMany } from '../audit/record';
import { inScope, type Scope, type StaffCaller } from '../caller';
import { lockCustomer } from '../customers/lock';
import { addCredits, cancelCredits, type CreditDraft } from '../ledger/credits';
import { moneyOf } from '../notifications/facts';
import { announce } from './announce';

async function findCredit(trx: Trx, scope: Scope, id: string): Promise<CreditRow> {
  return found(
    await trx
      .selectFrom('credits')
      .selectAll()
      .where('id', '=', id)
      .where(inScope(scope, 'branchId'))
      .executeTakeFirst(),
  );
}

export type Gift = Pick<CreditDraft, 'customerId' | 'branchId' | 'amount' | 'batchId'>;

type Logged = Pick<CreditRow, 'id' | 'customerId' | 'amount' | 'currency' | 'currencyDigits'>;

function log(
  trx: Trx,
  now: Instant,
  entry: Pick<AuditFacts, 'actorId' | 'action' | 'reason'>,
  credits: Logged[],
): Promise<void> {
  const entries = credits.map(credit => ({
    ...entry,
    entityId: credit.customerId,
    customerId: credit.customerId,
    after: { creditId: credit.id, ...moneyOf(credit) },
  }));
  return auditMany(trx, now, entries);
}

/** Credits locked customers of one branch, tells them and logs it. Gives the credits' ids. */
export async function giveCredits(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  gifts: Gift[],
  reason: string,
): Promise<string[]> {
  const given = { source: 'given', reason, createdBy: staff.id } as const;
  const credits = await addCredits(
    trx,
    now,
    gifts.map(gift => ({ ...gift, ...given })),
  );
  await announce(trx, now, 'credit', credits);
  await log(trx, now, { actorId: staff.id, action: 'credit.give', reason }, credits);
  return credits.map(({ id }) => id);
}

/** A discount or a write-off. It pays invoices as any credit does, and is never a collection. */
export async function giveCredit(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  { customerId, amount, reason }: CreditRequest,
): Promise<Credit> {
  const { branchId } = await lockCustomer(trx, customerId, staff.scope);
  const [id] = await giveCredits(trx, now, staff, [{ customerId, branchId, amount }], reason);
  return findCredit(trx, staff.scope, found(id));
}

/** Takes back standing credits of locked customers, tells them and logs it. */
export async function takeBackCredits(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  credits: CreditRow[],
  reason: string,
): Promise<void> {
  await cancelCredits(trx, now, credits, reason);
  await announce(trx, now, 'credit_cancelled', credits);
  await log(trx, now, { actorId: staff.id, action: 'credit.cancel', reason }, credits);
}

/** Takes back credit that was given by mistake. The invoices that it paid reopen. */
export async function takeBackCredit(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  id: string,
  reason: string,
): Promise<Credit> {
  const { customerId } = await findCredit(trx, staff.scope, id);
  await lockCustomer(trx, customerId, staff.scope);
  const credit = await findCredit(trx, staff.scope, id);
  if (credit.source !== 'given' && credit.source !== 'opening')
    throw new Refusal('invalid', 'not_given_credit', words => words.billing.notGivenCredit);
  if (credit.cancelledAt) throw alreadyDecided(words => words.billing.alreadyCancelled);
  await takeBackCredits(trx, now, staff, [credit], reason);
  return findCredit(trx, staff.scope, id);
}
