import type { Adjustment, adjustmentListQuery, Page } from '@portal/contract';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import { type Caller, inScope } from '../caller';
import { fetchPage } from '../paging';

const ENTRY = [
  ...['id', 'customerId', 'branchId', 'amount', 'currency', 'currencyDigits', 'reason'],
  ...['createdAt', 'createdOn', 'cancelledAt', 'cancelledOn', 'cancelReason'],
].map(column => sql.ref(column));

/** One customer's credits and refunds, newest first. */
export function listAdjustments(
  db: Db,
  caller: Caller,
  query: z.output<typeof adjustmentListQuery>,
): Promise<Page<Adjustment>> {
  const own = caller.role === 'customer';
  const customerId = own ? caller.id : found(query.customerId);
  const adjustments = sql<Adjustment>`(
    select ${sql.join(ENTRY)}, source as kind, null as method, "periodStart", "periodEnd", "batchId"
      from credits where "customerId" = ${customerId} and "paymentId" is null
    union all
    select ${sql.join(ENTRY)}, 'refund', method, null, null, null
      from refunds where "customerId" = ${customerId})`;
  return fetchPage(
    db
      .selectFrom(adjustments.as('adjustments'))
      .selectAll()
      .where(inScope(own ? 'all' : caller.scope, 'branchId')),
    { table: 'adjustments', by: 'createdAt', direction: 'desc' },
    query,
    // Staff are told that the customer reads every reason but a card refund's.
    row => (own && row.method === 'card' ? { ...row, reason: null, cancelReason: null } : row),
  );
}
