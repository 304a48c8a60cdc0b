import type { Db } from '../../../db/types';
import { found } from '../../../refusal';
import { inScope, type Scope } from '../../caller';
import type { CardRefundRecord } from './books';

export async function findCardRefund(db: Db, scope: Scope, id: string): Promise<CardRefundRecord> {
  const refund = await db
    .selectFrom('card_refunds')
    .innerJoin('refunds', 'refunds.id', 'card_refunds.refundId')
    .selectAll()
    .where('refundId', '=', id)
    .where(inScope(scope, 'branchId'))
    .executeTakeFirst();
  return found(refund);
}
