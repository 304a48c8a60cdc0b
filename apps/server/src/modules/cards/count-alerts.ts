import type { Db } from '../../db/types';
import { inScope, type Scope } from '../caller';
import { UNRESOLVED } from './alerts';

export async function countCardAlerts(db: Db, scope: Scope): Promise<number> {
  const { count } = await db
    .selectFrom('card_alerts')
    .leftJoin('payments', 'payments.id', 'card_alerts.paymentId')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where(inScope(scope, 'payments.branchId'))
    .where(UNRESOLVED)
    .executeTakeFirstOrThrow();
  return count;
}
