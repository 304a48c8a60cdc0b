import type { Currency, Instant } from '@portal/contract';
import { newId } from '../../db/ids';
import { insertMany } from '../../db/insert-many';
import type { CreditRow } from '../../db/tables/ledger';
import type { Trx } from '../../db/types';
import { found, Refusal } from '../../refusal';
import { cancellation, entryStamp } from './entry';
import { undoAllocations } from './move-money';
import { draw, undoDraws } from './refunds';
import { settle, settleAll } from './settle';

export type CreditDraft = Pick<CreditRow, 'customerId' | 'branchId' | 'source' | 'amount'> &
  Partial<
    Pick<
      CreditRow,
      'paymentId' | 'reason' | 'invoiceId' | 'periodStart' | 'periodEnd' | 'batchId' | 'createdBy'
    >
  >;

type Stored = CreditDraft & Currency & Pick<CreditRow, 'id'>;

async function store(trx: Trx, now: Instant, drafts: CreditDraft[]): Promise<Stored[]> {
  const stamp = await entryStamp(trx, now, found(drafts[0]));
  const rows = drafts.map(draft => ({
    id: draft.paymentId ?? newId(),
    ...draft,
    ...stamp,
    unspent: draft.amount,
  }));
  await insertMany(trx, 'credits', rows);
  return rows;
}

/** Credits a locked customer, and spends it on their invoices, `chosenInvoiceIds` first. */
export async function addCredit(
  trx: Trx,
  now: Instant,
  draft: CreditDraft,
  chosenInvoiceIds: string[] = [],
): Promise<CreditRow['id']> {
  const [credit] = await store(trx, now, [draft]);
  await settle(trx, now, draft.customerId, chosenInvoiceIds);
  return found(credit).id;
}

/** Credits many locked customers of one branch, and spends it on their invoices. */
export async function addCredits(trx: Trx, now: Instant, drafts: CreditDraft[]): Promise<Stored[]> {
  if (drafts.length === 0) return [];
  const credits = await store(trx, now, drafts);
  await settleAll(trx, now, drafts);
  return credits;
}

type Withdrawn = Pick<CreditRow, 'id' | 'customerId' | 'branchId'>;

/**
 * Takes a credit back, spent or not. What was refunded from it comes out of the customer's other
 * credit, and without enough of that it is refused. The caller settles afterwards.
 */
export async function withdrawCredit(
  trx: Trx,
  now: Instant,
  credit: Withdrawn,
  reason: string | null,
): Promise<void> {
  await undoAllocations(trx, now, 'creditId', credit.id);
  const refunded = await undoDraws(trx, now, 'creditId', credit.id);
  await trx
    .updateTable('credits')
    .set({ unspent: 0, ...(await cancellation(trx, now, credit, reason)) })
    .where('id', '=', credit.id)
    .execute();
  for (const { refundId, amount } of refunded) {
    if (!(await draw(trx, { id: refundId, customerId: credit.customerId, amount })))
      throw new Refusal('conflict', 'already_refunded', words => words.billing.alreadyRefunded);
  }
}

/** Takes back locked customers' credits. The invoices that they paid reopen. */
export async function cancelCredits(
  trx: Trx,
  now: Instant,
  credits: Withdrawn[],
  reason: string | null,
): Promise<void> {
  if (credits.length === 0) return;
  for (const credit of credits) await withdrawCredit(trx, now, credit, reason);
  await settleAll(trx, now, credits);
}
