import type { CardAlert, cardAlertListQuery, CardRemedy, Page } from '@portal/contract';
import type { z } from 'zod';
import { currencyDigits } from '../../billing/currencies';
import type { CardAlertRow } from '../../db/tables/cards';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import type { Context } from '../../runtime/context';
import { inScope, narrow, type Scope } from '../caller';
import { fetchPage } from '../paging';
import { UNRESOLVED } from './alerts';
import { refundBooks, refundRoom } from './refunds/books';

/** An alert with no payment has no branch, so only owners see it. */
function alertsIn(db: Db, scope: Scope) {
  return db
    .selectFrom('card_alerts')
    .leftJoin('payments', 'payments.id', 'card_alerts.paymentId')
    .leftJoin('customers', 'customers.id', 'payments.customerId')
    .selectAll('card_alerts')
    .select(['amount', 'currency', 'currencyDigits', 'customers.name as customerName'])
    .where(inScope(scope, 'payments.branchId'));
}

type DetailedAlert = Awaited<ReturnType<ReturnType<typeof alertsIn>['execute']>>[number];

function present(row: DetailedAlert): CardAlert {
  const money = (amount: number | null, currency: string | null, digits: number | null) =>
    amount === null || currency === null
      ? null
      : { amount, currency, currencyDigits: digits ?? currencyDigits(currency) ?? 2 };
  return {
    ...row,
    expected: money(row.amount, row.currency, row.currencyDigits),
    reported: money(row.reportedAmount, row.reportedCurrency, null),
    remedy: null,
  };
}

async function remedyFor(
  { db, cards }: Context,
  { kind, paymentId }: Pick<CardAlertRow, 'kind' | 'paymentId'>,
): Promise<CardRemedy | null> {
  const books = paymentId === null ? null : await refundBooks(db, 'paymentId', paymentId);
  if (!books) return null;
  const { payment, capture, undecided, refunded } = books;
  const { sendable, recordable } = await refundRoom(db, books, Boolean(cards?.refund));
  const step = (
    action: CardRemedy['action'],
    amount: number,
    id = payment.id,
  ): CardRemedy | null => (amount > 0 ? { action, amount, id, refundedBefore: refunded } : null);
  // A reversal takes back the whole payment, so it is right only when all of that is gone.
  const reversal = (gone: number): CardRemedy | null =>
    refunded === 0 && gone >= payment.amount ? step('reverse', payment.amount) : null;
  const unrecorded = capture.refunded - refunded;
  switch (kind) {
    case 'late_capture':
      return sendable === null ? step('record_refund', recordable) : step('refund', sendable);
    case 'refund_unknown':
      return undecided ? step('settle_refund', undecided.amount, undecided.id) : null;
    case 'chargeback':
      return reversal(capture.chargedBack);
    case 'outside_refund':
      return recordable >= unrecorded ? step('record_refund', unrecorded) : reversal(unrecorded);
    default:
      return null;
  }
}

export async function findAlert(db: Db, scope: Scope, id: string): Promise<CardAlert> {
  const alert = alertsIn(db, scope).where('card_alerts.id', '=', id);
  return present(found(await alert.executeTakeFirst()));
}

/** The unresolved ones, oldest first. */
export async function listAlerts(
  ctx: Context,
  scope: Scope,
  query: z.output<typeof cardAlertListQuery>,
): Promise<Page<CardAlert>> {
  const page = await fetchPage(
    alertsIn(ctx.db, narrow(scope, query.branchId)).where(UNRESOLVED),
    { table: 'card_alerts', by: 'createdAt', direction: 'asc' },
    query,
    present,
  );
  for (const alert of page.items) alert.remedy = await remedyFor(ctx, alert);
  return page;
}
