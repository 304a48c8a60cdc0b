import type { CardAlert, cardAlertListQuery, Instant, Page } from '@portal/contract';
import type { z } from 'zod';
import type { Capture } from '../../adapters/card-processor';
import { currencyDigits } from '../../billing/currencies';
import { newId } from '../../db/ids';
import type { CardAlertRow } from '../../db/tables/cards';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import { inScope, narrow, type Scope } from '../caller';
import { fetchPage } from '../paging';

interface AlertDraft extends Pick<CardAlertRow, 'kind' | 'paymentId' | 'processorRef'> {
  about: Capture | string;
}

/** Raising the same alert again does nothing, even after it was resolved. */
export async function raiseAlert(
  db: Db,
  now: Instant,
  { about, ...alert }: AlertDraft,
): Promise<void> {
  const facts =
    typeof about === 'string'
      ? { subject: about }
      : { subject: about.id, reportedAmount: about.amount, reportedCurrency: about.currency };
  await db
    .insertInto('card_alerts')
    .values({ id: newId(), ...alert, ...facts, createdAt: now })
    .onConflict(conflict => conflict.columns(['kind', 'subject']).doNothing())
    .execute();
}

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
  };
}

export async function findAlert(db: Db, scope: Scope, id: string): Promise<CardAlert> {
  const alert = alertsIn(db, scope).where('card_alerts.id', '=', id);
  return present(found(await alert.executeTakeFirst()));
}

/** The unresolved ones, oldest first. */
export function listAlerts(
  db: Db,
  scope: Scope,
  query: z.output<typeof cardAlertListQuery>,
): Promise<Page<CardAlert>> {
  return fetchPage(
    alertsIn(db, narrow(scope, query.branchId)).where('resolvedAt', 'is', null),
    { table: 'card_alerts', by: 'createdAt', direction: 'asc' },
    query,
    present,
  );
}
