import type { PaymentFlag } from '@portal/contract';
import { sql } from 'kysely';
import type { PaymentRow } from '../../db/tables/payments';
import type { Db } from '../../db/types';
import { inScope, type Scope } from '../caller';
import { PAYMENT_LABEL } from '../ledger/payment-label';
import { kinOf } from './families';

const DUPLICATE_WINDOW_MS = 30 * 86_400_000;
const FLAGS_OF_A_KIND = 3;

const ELSEWHERE: PaymentFlag = {
  kind: 'same_photo_elsewhere',
  paymentId: null,
  customerName: null,
  status: null,
  label: null,
  createdAt: null,
  createdOn: null,
};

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

/** Two customers may honestly give one reference. Every other flag suggests one payment made twice. */
export function suggestsDuplicate(flags: PaymentFlag[]): boolean {
  return flags.some(({ kind }) => kind !== 'same_reference');
}

async function withReusedPhoto(db: Db, ids: string[]): Promise<Set<string>> {
  const rows = await db
    .selectFrom('payments as claim')
    .select('claim.id')
    .where('claim.id', 'in', ids)
    // From the kin to their payments. Asked the other way round, PostgreSQL reads every payment.
    .where(
      sql<boolean>`exists (select 1 from ${kinOf(sql.ref('claim.photoHash'))} kin
      join payments on payments."photoHash" = kin."photoHash" where payments.id <> claim.id)`,
    )
    .execute();
  return new Set(rows.map(row => row.id));
}

/** Marks the pending transfers of a list, with two queries for them all. */
export async function withDuplicates<Row extends Claim & Pick<PaymentRow, 'status'>>(
  db: Db,
  rows: Row[],
): Promise<(Row & { possibleDuplicate?: boolean })[]> {
  const pending = rows.filter(row => row.status === 'pending');
  if (pending.length === 0) return rows;
  const column = <Name extends keyof Claim>(name: Name): Row[Name][] =>
    pending.map(row => row[name]);
  const others = await db
    .selectFrom('payments')
    .select(['id', 'customerId', 'referenceKey', 'claimedAmount', 'createdAt'])
    .where('customerId', 'in', column('customerId') as string[])
    .where('referenceKey', 'in', column('referenceKey') as string[])
    .execute();
  const reused = await withReusedPhoto(db, column('id'));
  const suspect = (row: Row): boolean =>
    reused.has(row.id) || others.some(other => isDuplicate(row, other));
  return rows.map(row =>
    row.status === 'pending' ? { ...row, possibleDuplicate: suspect(row) } : row,
  );
}

/** What a reviewer should compare a payment with. A flag never blocks anything. */
export async function flagsOf(db: Db, scope: Scope, payment: PaymentRow): Promise<PaymentFlag[]> {
  const { id, customerId, referenceKey, photoHash, splitId, movedFrom } = payment;
  if (referenceKey === null && photoHash === null) return [];
  // The parts of a split, and the two ends of a move, are one payment.
  const others = db
    .selectFrom('payments')
    .innerJoin('customers', 'customers.id', 'payments.customerId')
    .select(['payments.id', 'customerId', 'referenceKey', 'claimedAmount', 'payments.createdAt'])
    .select([
      'status',
      'payments.createdOn',
      PAYMENT_LABEL.as('label'),
      'customers.name as customerName',
    ])
    .where('payments.id', 'not in', [id, movedFrom ?? id])
    .where('movedFrom', 'is distinct from', id)
    .$if(splitId !== null, query => query.where('splitId', 'is distinct from', splitId));
  const seen = inScope(scope, 'payments.branchId');
  const sameReference = others.where(seen).where('referenceKey', '=', referenceKey);
  const samePhoto = others.where('photoHash', 'in', kinOf(sql.val(photoHash)));

  const own = await sameReference.where('customerId', '=', customerId).execute();
  const duplicates = own.filter(other => isDuplicate(payment, other));
  const photos = await samePhoto.where(seen).limit(FLAGS_OF_A_KIND).execute();
  const references = await sameReference
    .where('customerId', '<>', customerId)
    .limit(FLAGS_OF_A_KIND)
    .execute();
  const matches = [
    ['duplicate', duplicates.slice(0, FLAGS_OF_A_KIND)],
    ['same_photo', photos],
    ['same_reference', references],
  ] as const;
  const flags = matches.flatMap(([kind, rows]) =>
    rows.map(
      ({ id: paymentId, customerName, status, label, createdAt, createdOn }): PaymentFlag => ({
        kind,
        paymentId,
        customerName,
        status,
        label,
        createdAt,
        createdOn,
      }),
    ),
  );
  const hidden = await samePhoto
    .where(eb => eb.not(eb.parens(seen)))
    .limit(1)
    .executeTakeFirst();
  return hidden ? [...flags, ELSEWHERE] : flags;
}
