import type { PaymentFlag } from '@portal/contract';
import type { PaymentRow } from '../../db/tables/payments';
import type { Db } from '../../db/types';
import { inScope, type Scope } from '../caller';

const DUPLICATE_WINDOW_MS = 30 * 86_400_000;
const FLAGS_OF_A_KIND = 3;

type Claim = Pick<PaymentRow, 'id' | 'customerId' | 'referenceKey' | 'claimedAmount' | 'createdAt'>;

/** The same customer, reference and amount within 30 days. */
function isDuplicate(payment: Claim, other: Claim): boolean {
  return (
    other.id !== payment.id &&
    other.customerId === payment.customerId &&
    other.referenceKey === payment.referenceKey &&
    other.claimedAmount === payment.claimedAmount &&
    Math.abs(Date.parse(other.createdAt) - Date.parse(payment.createdAt)) <= DUPLICATE_WINDOW_MS
  );
}

/** Marks the pending transfers of a list, with one query for them all. */
export async function withDuplicates<Row extends Claim & Pick<PaymentRow, 'status'>>(
  db: Db,
  rows: Row[],
): Promise<(Row & { possibleDuplicate?: boolean })[]> {
  const pending = rows.filter(row => row.status === 'pending');
  if (pending.length === 0) return rows;
  const others = await db
    .selectFrom('payments')
    .select(['id', 'customerId', 'referenceKey', 'claimedAmount', 'createdAt'])
    .where(
      'customerId',
      'in',
      pending.map(row => row.customerId),
    )
    .where(
      'referenceKey',
      'in',
      pending.map(row => row.referenceKey),
    )
    .execute();
  return rows.map(row =>
    row.status === 'pending'
      ? { ...row, possibleDuplicate: others.some(other => isDuplicate(row, other)) }
      : row,
  );
}

/** What a reviewer should compare a transfer with. A flag never blocks anything. */
export async function flagsOf(db: Db, scope: Scope, payment: PaymentRow): Promise<PaymentFlag[]> {
  if (payment.method !== 'transfer') return [];
  const visible = db
    .selectFrom('payments')
    .innerJoin('customers', 'customers.id', 'payments.customerId')
    .select([
      'payments.id',
      'customerId',
      'referenceKey',
      'claimedAmount',
      'payments.createdAt',
      'status',
      'customers.name as customerName',
    ])
    .where(inScope(scope, 'payments.branchId'));
  const own = await visible
    .where('customerId', '=', payment.customerId)
    .where('referenceKey', '=', payment.referenceKey)
    .execute();
  const others = visible.where('customerId', '<>', payment.customerId).limit(FLAGS_OF_A_KIND);
  const matches = [
    ['duplicate', own.filter(other => isDuplicate(payment, other)).slice(0, FLAGS_OF_A_KIND)],
    ['same_photo', await others.where('photoHash', '=', payment.photoHash).execute()],
    ['same_reference', await others.where('referenceKey', '=', payment.referenceKey).execute()],
  ] as const;
  return matches.flatMap(([kind, rows]) =>
    rows.map(({ id, customerName, status, createdAt }) => ({
      kind,
      paymentId: id,
      customerName,
      status,
      createdAt,
    })),
  );
}
