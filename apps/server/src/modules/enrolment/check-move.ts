import type { CustomerRow } from '../../db/tables/customers';
import type { Trx } from '../../db/types';
import { invalid } from '../../refusal';
import { branchOf } from '../branches/queries';
import type { Scope } from '../caller';
import { openBranch } from '../customers/placement';

/** A customer changes branch only when settled, and never to another currency once invoiced. */
export async function checkMove(
  trx: Trx,
  scope: Scope,
  customer: CustomerRow,
  { branchId, monthlyPrice }: { branchId: string; monthlyPrice?: number | null },
): Promise<void> {
  const target = await openBranch(trx, scope, branchId);
  const waiting = await trx
    .selectFrom('payments')
    .select('id')
    .where('customerId', '=', customer.id)
    .where('status', 'in', ['pending', 'processing'])
    .executeTakeFirst();
  if (customer.balance !== 0 || waiting) throw invalid('branchId', 'branchNotSettled');
  if (target.currency === (await branchOf(trx, customer)).currency) return;
  const invoice = await trx
    .selectFrom('invoices')
    .select('id')
    .where('customerId', '=', customer.id)
    .limit(1)
    .executeTakeFirst();
  const credit = await trx
    .selectFrom('credits')
    .select('id')
    .where('customerId', '=', customer.id)
    .where('paymentId', 'is', null)
    .limit(1)
    .executeTakeFirst();
  // Cancelling a refund would bring back credit in the old currency.
  const refund = await trx
    .selectFrom('refunds')
    .select('id')
    .where('customerId', '=', customer.id)
    .where('cancelledAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  if (invoice || credit || refund) throw invalid('branchId', 'branchOtherCurrency');
  if (customer.ownPrice !== null && monthlyPrice === undefined)
    throw invalid('monthlyPrice', 'ownPriceOtherCurrency');
}
