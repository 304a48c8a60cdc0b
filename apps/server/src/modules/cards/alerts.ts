import type { CardAlertKind, Instant } from '@portal/contract';
import { sql, type SqlBool } from 'kysely';
import type { Capture } from '../../adapters/card-processor';
import { newId } from '../../db/ids';
import type { CardAlertRow } from '../../db/tables/cards';
import type { Db } from '../../db/types';

/** Reversing a payment answers the alerts that its money went back. It needs `payments` joined. */
export const UNRESOLVED = sql<SqlBool>`"resolvedAt" is null
  and ("reversedAt" is null or kind not in ('chargeback', 'outside_refund'))`;

interface AlertDraft extends Pick<CardAlertRow, 'kind' | 'paymentId' | 'processorRef'> {
  /** The money that it is about, or else a payment's id. */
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

/** Closes a payment's alerts of one kind, whose question has been answered. */
export async function withdrawAlerts(
  db: Db,
  now: Instant,
  kind: CardAlertKind,
  paymentId: string,
): Promise<void> {
  await db
    .updateTable('card_alerts')
    .set({ resolvedAt: now })
    .where('kind', '=', kind)
    .where('paymentId', '=', paymentId)
    .where('resolvedAt', 'is', null)
    .execute();
}
