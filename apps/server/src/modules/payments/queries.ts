import type { Instant, Page, Payment, paymentListQuery } from '@portal/contract';
import type { z } from 'zod';
import { literal } from '../../db/literal';
import type { CustomerRow, PaymentRow } from '../../db/tables/core';
import type { Db, Trx } from '../../db/types';
import { found } from '../../refusal';
import { branchesToday } from '../branches/queries';
import { type Caller, narrow, visibleTo } from '../caller';
import { lockCustomer } from '../ledger/lock';
import { fetchPage } from '../paging';
import { withDuplicates } from './flags';

export async function findPayment(db: Db, caller: Caller, id: string): Promise<PaymentRow> {
  return found(
    await db
      .selectFrom('payments')
      .selectAll()
      .where('id', '=', id)
      .where(visibleTo(caller, 'payments'))
      .executeTakeFirst(),
  );
}

/** Locks the payment's customer, then reads the payment again, since it may have changed in the wait. */
export async function lockPayment(
  trx: Trx,
  caller: Caller,
  id: string,
): Promise<{ payment: PaymentRow; customer: CustomerRow }> {
  const customer = await lockCustomer(trx, (await findPayment(trx, caller, id)).customerId);
  return { customer, payment: await findPayment(trx, caller, id) };
}

/** Newest first, except the review queue. */
export async function listPayments(
  db: Db,
  now: Instant,
  caller: Caller,
  query: z.output<typeof paymentListQuery>,
): Promise<Page<Payment>> {
  let payments = db
    .selectFrom('payments')
    .leftJoin('receipts', join =>
      join.onRef('receipts.paymentId', '=', 'payments.id').on('voided', '=', literal(0)),
    )
    .selectAll('payments')
    .select('receipts.id as receiptId')
    .where(visibleTo(caller, 'payments'));
  if (query.status) payments = payments.where('status', '=', literal(query.status));
  if (caller.role === 'customer') {
    return fetchPage(
      payments,
      { table: 'payments', by: 'createdAt', direction: 'desc' },
      query,
      row => row,
    );
  }

  const scope = narrow(caller.scope, query.branchId);
  if (query.branchId) payments = payments.where('payments.branchId', '=', query.branchId);
  if (query.customerId) payments = payments.where('customerId', '=', query.customerId);
  if (query.collected) {
    const branches = await branchesToday(db, scope, now);
    const columns = ['approvedOn', 'reversedOn'] as const;
    payments = payments.where(eb =>
      eb.or(
        branches.flatMap(({ id, today }) =>
          columns.map(column => eb('payments.branchId', '=', id).and(column, '=', today)),
        ),
      ),
    );
  }
  const page = await fetchPage(
    payments
      .innerJoin('customers', 'customers.id', 'payments.customerId')
      .select('customers.name as customerName'),
    { table: 'payments', by: 'createdAt', direction: query.status === 'pending' ? 'asc' : 'desc' },
    query,
    row => row,
  );
  return { ...page, items: await withDuplicates(db, page.items) };
}
