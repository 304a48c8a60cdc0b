import type { Instant } from '@portal/contract';
import { newId } from '../../db/ids';
import type { CreditRow } from '../../db/tables/ledger';
import type { Trx } from '../../db/types';
import { Refusal } from '../../refusal';
import { cancellation, entryStamp } from './entry';
import { undoAllocations } from './move-money';
import { draw, undoDraws } from './refunds';
import { settle } from './settle';

export type CreditDraft = Pick<CreditRow, 'customerId' | 'branchId' | 'source' | 'amount'> &
  Partial<
    Pick<
      CreditRow,
      'paymentId' | 'reason' | 'invoiceId' | 'periodStart' | 'periodEnd' | 'batchId' | 'createdBy'
    >
  >;

/** Credits a locked customer, and spends it on their invoices, `chosenInvoiceIds` first. */
export async function addCredit(
  trx: Trx,
  now: Instant,
  draft: CreditDraft,
  chosenInvoiceIds: string[] = [],
): Promise<CreditRow['id']> {
  const id = draft.paymentId ?? newId();
  const stamp = await entryStamp(trx, now, draft);
  await trx
    .insertInto('credits')
    .values({ id, ...draft, ...stamp, unspent: draft.amount })
    .execute();
  await settle(trx, now, draft.customerId, chosenInvoiceIds);
  return id;
}

/**
 * Takes a credit back, spent or not. What was refunded from it comes out of the customer's other
 * credit, and without enough of that it is refused. The caller settles afterwards.
 */
export async function withdrawCredit(
  trx: Trx,
  now: Instant,
  credit: Pick<CreditRow, 'id' | 'customerId' | 'branchId'>,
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

/** Takes back a locked customer's credit. The invoices that it paid reopen. */
export async function cancelCredit(...call: Parameters<typeof withdrawCredit>): Promise<void> {
  const [trx, now, { customerId }] = call;
  await withdrawCredit(...call);
  await settle(trx, now, customerId);
}
