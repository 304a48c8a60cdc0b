import type { Credit, CreditRequest, Instant } from '@portal/contract';
import type { CreditRow } from '../../db/tables/ledger';
import type { Trx } from '../../db/types';
import { alreadyDecided, found, Refusal } from '../../refusal';
import { audit } from '../audit/record';
import { inScope, type Scope, type StaffCaller } from '../caller';
import { lockCustomer } from '../customers/lock';
import { addCredit, cancelCredit } from '../ledger/credits';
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

/** A discount or a write-off. It pays invoices as any credit does, and is never a collection. */
export async function giveCredit(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  request: CreditRequest,
): Promise<Credit> {
  const { customerId, reason } = request;
  const { branchId } = await lockCustomer(trx, customerId, staff.scope);
  const id = await addCredit(trx, now, {
    ...request,
    branchId,
    source: 'given',
    createdBy: staff.id,
  });
  const credit = await findCredit(trx, staff.scope, id);
  await announce(trx, now, 'credit', [credit]);
  const after = { creditId: id, ...moneyOf(credit) };
  await audit(trx, now, {
    actorId: staff.id,
    action: 'credit.give',
    entityId: customerId,
    after,
    reason,
  });
  return credit;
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
  await cancelCredit(trx, now, credit, reason);
  await announce(trx, now, 'credit_cancelled', [credit]);
  const after = { creditId: id, ...moneyOf(credit) };
  await audit(trx, now, {
    actorId: staff.id,
    action: 'credit.cancel',
    entityId: customerId,
    after,
    reason,
  });
  return findCredit(trx, staff.scope, id);
}
