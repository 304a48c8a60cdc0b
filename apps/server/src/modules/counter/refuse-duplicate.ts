import type { Instant } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import type { PaymentRow } from '../../db/tables/payments';
import type { Trx } from '../../db/types';
import type { Reader } from '../../i18n/reader';
import { Refusal } from '../../refusal';
import { inScope, type Scope } from '../caller';
import { depositDays } from '../deposits/closeness';
import { flagsOf } from '../proofs/flags';

interface Suspect {
  customerName: string | null;
  createdAt: Instant | null;
}

/**
 * The customer's approved transfers of about the same day, with this amount or reference. One that
 * was credited from a statement has the bank's wording, so no flag would find it.
 */
async function lookalikesOf(
  trx: Trx,
  scope: Scope,
  { id, customerId, transferDate, amount, referenceKey }: PaymentRow,
  total: number,
): Promise<Suspect[]> {
  if (!transferDate) return [];
  const own = await trx
    .selectFrom('payments')
    .innerJoin('customers', 'customers.id', 'payments.customerId')
    .select(['customers.name as customerName', 'payments.createdAt', 'transferDate'])
    .where('customerId', '=', customerId)
    .where('payments.id', '<>', id)
    .where('status', '=', 'approved')
    .where('reversedAt', 'is', null)
    .where(inScope(scope, 'payments.branchId'))
    .where(eb => eb('amount', 'in', [amount, total]).or('referenceKey', '=', referenceKey))
    .execute();
  const days = depositDays(transferDate);
  return own.filter(other => other.transferDate && days.includes(other.transferDate));
}

/** Runs the review queue's checks on a payment's parts. Throwing takes them back with the transaction. */
export async function refuseDuplicate(
  trx: Trx,
  scope: Scope,
  parts: PaymentRow[],
  { reader, timezone }: { reader: Reader; timezone: string },
): Promise<void> {
  const total = parts.reduce((sum, { amount }) => sum + amount, 0);
  const suspects: Suspect[] = [];
  for (const part of parts) {
    suspects.push(...(await flagsOf(trx, scope, part)));
    suspects.push(...(await lookalikesOf(trx, scope, part, total)));
  }
  if (suspects.length === 0) return;
  throw new Refusal('conflict', 'possible_duplicate', ({ counter }) => {
    const lines = suspects.map(({ customerName, createdAt }) =>
      customerName && createdAt
        ? counter.duplicateOf(customerName, reader.day(branchTime(createdAt, timezone).today))
        : counter.duplicateElsewhere,
    );
    return [...new Set(lines)].join(' ');
  });
}
