import type { Instant, Page, Payment, paymentListQuery } from '@portal/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { z } from 'zod';
import { literal } from '../../db/literal';
import { prepared } from '../../db/prepared';
import type { Db, Tables } from '../../db/types';
import { branchesToday } from '../branches/queries';
import { type Caller, inScope, narrow, type Scope } from '../caller';
import { PAYMENT_LABEL } from '../ledger/payment-label';
import { fetchPage, pageFrom, inPageOrder } from '../paging';
import type { ReceiptLine } from '../payments/issue-receipt';
import { PAYMENT_SUMMARY } from '../payments/queries';
import { withDuplicates } from '../proofs/flags';

type Query = z.output<typeof paymentListQuery>;
type Listed = Omit<Payment, 'customerName' | 'possibleDuplicate' | 'paidFor'> & {
  lines: string | null;
};

const NEWEST_FIRST = { table: 'payments', by: 'createdAt', direction: 'desc' } as const;

function matching(
  db: Db,
  { customerId, status, label, idempotencyKey }: Partial<Query>,
): SelectQueryBuilder<Tables, 'payments', Listed> {
  let payments = db
    .selectFrom('payments')
    .leftJoin('receipts', join =>
      join.onRef('paymentId', '=', 'payments.id').on('voidedAt', 'is', null),
    )
    .select(PAYMENT_SUMMARY)
    .select(['customerId', 'payments.branchId', 'claimedAmount', 'transferDate', 'bankReference'])
    .select(['receiptPhotoKey', 'processorRef', 'reviewedBy', 'reviewedAt'])
    .select(['receipts.id as receiptId', 'receipts.lines']);
  if (customerId) payments = payments.where('customerId', '=', customerId);
  if (status) payments = payments.where('status', '=', literal(status));
  if (label) payments = payments.where(PAYMENT_LABEL, '=', label);
  if (idempotencyKey) payments = payments.where('idempotencyKey', '=', idempotencyKey);
  return payments;
}

/** The page that every customer opens, compiled once. */
const firstPage = prepared((db, { customerId, rows }: { customerId: string; rows: number }) =>
  inPageOrder(matching(db, { customerId }), NEWEST_FIRST, rows),
);

function withPaidFor(row: Listed): Payment {
  return Object.assign(row, { paidFor: JSON.parse(row.lines ?? '[]') as ReceiptLine[] });
}

async function history(db: Db, customerId: string, query: Query): Promise<Page<Payment>> {
  const { cursor, status, label, idempotencyKey, limit } = query;
  if (cursor || status || label || idempotencyKey)
    return fetchPage(matching(db, { ...query, customerId }), NEWEST_FIRST, query, withPaidFor);
  return pageFrom(
    await firstPage(db, { customerId, rows: limit + 1 }),
    NEWEST_FIRST,
    limit,
    withPaidFor,
  );
}

async function staffList(db: Db, now: Instant, scope: Scope, query: Query): Promise<Page<Payment>> {
  let payments = matching(db, query)
    .innerJoin('customers', 'customers.id', 'payments.customerId')
    .select(['customers.name as customerName', 'referenceKey'])
    .where(inScope(scope, 'payments.branchId'));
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
  const direction = query.status === 'pending' ? 'asc' : 'desc';
  const page = await fetchPage(payments, { ...NEWEST_FIRST, direction }, query, row => row);
  return { ...page, items: await withDuplicates(db, page.items) };
}

/** Newest first, except the review queue. */
export function listPayments(
  db: Db,
  now: Instant,
  caller: Caller,
  query: Query,
): Promise<Page<Payment>> {
  return caller.role === 'customer'
    ? history(db, caller.id, query)
    : staffList(db, now, narrow(caller.scope, query.branchId), query);
}
