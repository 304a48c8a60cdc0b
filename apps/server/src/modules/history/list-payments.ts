import type { Instant, Page, Payment, paymentListQuery } from '@portal/contract';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { z } from 'zod';
import { type Json, jsonObject, nested } from '../../db/json-rows';
import { literal } from '../../db/literal';
import { prepared } from '../../db/prepared';
import { engineOf } from '../../db/snapshot';
import type { ReceiptRow } from '../../db/tables/payments';
import type { Db, Tables } from '../../db/types';
import { branchesToday } from '../branches/queries';
import { type Caller, inScope, narrow, type Scope } from '../caller';
import { PAYMENT_LABEL } from '../ledger/payment-label';
import { fetchPage, inPageOrder, pageAsJson, pageFrom } from '../paging';
import { PAYMENT_SUMMARY } from '../payments/queries';
import { withDuplicates } from '../proofs/flags';

type Query = z.output<typeof paymentListQuery>;
type Payments<Row> = SelectQueryBuilder<
  Tables & { receipt: Partial<Pick<ReceiptRow, 'id' | 'lines'>> },
  'payments' | 'receipt',
  Row
>;
type Shown = { id: string; createdAt: Instant; json: Json<Payment> };

const NEWEST_FIRST = { table: 'payments', by: 'createdAt', direction: 'desc' } as const;

/** On SQLite, the index `payments_customer` holds each of these. */
const LISTED = [
  ...PAYMENT_SUMMARY,
  'payments.customerId',
  'payments.branchId',
  'claimedAmount',
  'transferDate',
  'bankReference',
  'receiptPhotoKey',
  'processorRef',
  'reviewedBy',
  'reviewedAt',
  sql<string | null>`receipt.id`.as('receiptId'),
] as const;

function matching(
  db: Db,
  { customerId, status, label, idempotencyKey }: Partial<Query>,
): Payments<object> {
  // Left to itself, SQLite takes the unique index, and then a page of the table for each receipt.
  const index = sql.raw(engineOf(db) === 'sqlite' ? 'indexed by receipts_history' : '');
  const valid = sql<Pick<ReceiptRow, 'id' | 'lines'>>`(
    select id, lines, "payerId", "paymentId" from receipts ${index} where "voidedAt" is null)`;
  let payments = db
    .selectFrom('payments')
    .leftJoin(valid.as('receipt'), join =>
      join.on(sql<boolean>`"payerId" = "customerId" and "paymentId" = payments.id`),
    );
  if (customerId) payments = payments.where('customerId', '=', customerId);
  if (status) payments = payments.where('status', '=', literal(status));
  if (label) payments = payments.where(PAYMENT_LABEL, '=', label);
  if (idempotencyKey) payments = payments.where('idempotencyKey', '=', idempotencyKey);
  return payments;
}

/** The database writes each payment's JSON, which costs less than reading its columns. */
function shown(db: Db, query: Partial<Query>): Payments<Shown> {
  const paidFor = nested(db, sql`coalesce(receipt.lines, '[]')`).as('paidFor');
  return matching(db, query)
    .select(['payments.id', 'payments.createdAt'])
    .select(jsonObject<Payment>(db, [...LISTED, paidFor]).as('json'));
}

/** The page that every customer opens, compiled once. */
const firstPage = prepared((db, { customerId, rows }: { customerId: string; rows: number }) =>
  inPageOrder(shown(db, { customerId }), NEWEST_FIRST, rows),
);

async function history(db: Db, customerId: string, query: Query): Promise<Json<Page<Payment>>> {
  const { cursor, status, label, idempotencyKey, limit } = query;
  const rows = await (cursor || status || label || idempotencyKey
    ? inPageOrder(shown(db, { ...query, customerId }), NEWEST_FIRST, limit + 1, cursor).execute()
    : firstPage(db, { customerId, rows: limit + 1 }));
  return pageAsJson(pageFrom(rows, NEWEST_FIRST, limit, row => row.json));
}

async function staffList(db: Db, now: Instant, scope: Scope, query: Query): Promise<Page<Payment>> {
  let payments = matching(db, query)
    .innerJoin('customers', 'customers.id', 'payments.customerId')
    .select([...LISTED, 'customers.name as customerName', 'referenceKey'])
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
): Promise<Page<Payment> | Json<Page<Payment>>> {
  return caller.role === 'customer'
    ? history(db, caller.id, query)
    : staffList(db, now, narrow(caller.scope, query.branchId), query);
}
