import type { RelatedPayment } from '@portal/contract';
import type { PaymentRow } from '../../db/tables/payments';
import type { Db } from '../../db/types';
import { inScope, type Scope } from '../caller';
import { PAYMENT_LABEL } from '../ledger/payment-label';

/** The other parts of a split payment and the other end of a move, as far as the scope reaches. */
export async function relatedPayments(
  db: Db,
  scope: Scope,
  { id, splitId, movedFrom, reversedAt }: PaymentRow,
): Promise<RelatedPayment[]> {
  const links = [
    ['moved_from', 'payments.id', movedFrom],
    ['moved_to', 'payments.movedFrom', reversedAt && id],
    ['part', 'payments.splitId', splitId],
  ] as const;
  const related = new Map<string, RelatedPayment>();
  for (const [relation, column, value] of links) {
    if (!value) continue;
    const rows = await db
      .selectFrom('payments')
      .innerJoin('customers', 'customers.id', 'payments.customerId')
      .leftJoin('receipts', join =>
        join.onRef('receipts.paymentId', '=', 'payments.id').on('receipts.voidedAt', 'is', null),
      )
      .select(['payments.id', 'customerId', 'customers.name as customerName', 'amount'])
      .select([PAYMENT_LABEL.as('label'), 'receipts.id as receiptId'])
      .where(column, '=', value)
      .where('payments.id', '<>', id)
      .where(inScope(scope, 'payments.branchId'))
      .orderBy('payments.id')
      .execute();
    for (const row of rows) if (!related.has(row.id)) related.set(row.id, { ...row, relation });
  }
  return [...related.values()];
}
