import type { BankAlert, bankAlertQuery, Instant, Page } from '@portal/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { z } from 'zod';
import type { Db, Tables, Trx } from '../../db/types';
import { found } from '../../refusal';
import { audit } from '../audit/record';
import { inScope, narrow, type Scope, type StaffCaller } from '../caller';
import { accountIdsIn } from '../deposits/accounts';
import { fetchPage } from '../paging';

type AlertQuery = SelectQueryBuilder<Tables, 'bank_alerts', object>;

/** An alert about a payment is its branch's. One about two branches' payments is the owners'. */
function alertsFor(db: Db, staff: StaffCaller, scope: Scope): AlertQuery {
  return db
    .selectFrom('bank_alerts')
    .$if(staff.role !== 'owner', query => query.where('kind', '<>', 'credited_twice'))
    .where(({ eb, or, and, exists, selectFrom }) =>
      or([
        and([
          eb('paymentId', 'is', null),
          eb('bank_alerts.accountId', 'in', accountIdsIn(db, scope)),
        ]),
        ...(['paymentId', 'otherPaymentId'] as const).map(column =>
          exists(
            selectFrom('payments')
              .select('payments.id')
              .whereRef('payments.id', '=', `bank_alerts.${column}`)
              .where(inScope(scope, 'payments.branchId')),
          ),
        ),
      ]),
    );
}

/** The alerts that stand. Reversing the payment ends one, and so does ruling out the return. */
export function listBankAlerts(
  db: Db,
  staff: StaffCaller,
  { branchId, ...page }: z.output<typeof bankAlertQuery>,
): Promise<Page<BankAlert>> {
  const query = alertsFor(db, staff, narrow(staff.scope, branchId))
    .innerJoin('bank_accounts', 'bank_accounts.id', 'bank_alerts.accountId')
    .leftJoin('deposits', 'deposits.id', 'depositId')
    .leftJoin('payments as one', 'one.id', 'paymentId')
    .leftJoin('payments as other', 'other.id', 'otherPaymentId')
    .leftJoin('customers as payer', 'payer.id', 'one.customerId')
    .leftJoin('customers as otherPayer', 'otherPayer.id', 'other.customerId')
    .select(['bank_alerts.id', 'kind', 'bank_alerts.day', 'bank_alerts.amount', 'bank_alerts.text'])
    .select(['bank_accounts.currency', 'bank_accounts.currencyDigits', 'bank_alerts.createdAt'])
    .select(['paymentId', 'otherPaymentId', 'payer.name', 'otherPayer.name as otherName'])
    .where('resolvedAt', 'is', null)
    .where('one.reversedAt', 'is', null)
    .where('other.reversedAt', 'is', null)
    .where(eb => eb('depositId', 'is', null).or('returnedOn', 'is not', null));
  return fetchPage(
    query,
    { table: 'bank_alerts', by: 'createdAt', direction: 'asc' },
    page,
    ({ paymentId, name, otherPaymentId, otherName, ...alert }) => ({
      ...alert,
      payments: [
        ...(paymentId && name ? [{ id: paymentId, customerName: name }] : []),
        ...(otherPaymentId && otherName ? [{ id: otherPaymentId, customerName: otherName }] : []),
      ],
    }),
  );
}

export async function dismissBankAlert(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  id: string,
): Promise<void> {
  const alert = alertsFor(trx, staff, staff.scope).select(['day', 'text', 'paymentId']);
  const { paymentId, ...after } = found(await alert.where('id', '=', id).executeTakeFirst());
  const dismissed = await trx
    .updateTable('bank_alerts')
    .set({ resolvedAt: now })
    .where('id', '=', id)
    .where('resolvedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!dismissed) return;
  const entityId = paymentId ?? id;
  await audit(trx, now, { actorId: staff.id, action: 'deposit.dismiss_alert', entityId, after });
}
