import type { Receipt } from '@portal/contract';
import type { ReceiptRow } from '../../db/tables/payments';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import { type Caller, visibleTo } from '../caller';

export async function findReceipt(db: Db, caller: Caller, id: string): Promise<ReceiptRow> {
  const receipt = await db
    .selectFrom('receipts')
    .innerJoin('payments', 'payments.id', 'receipts.paymentId')
    .selectAll('receipts')
    .where('receipts.id', '=', id)
    .where(visibleTo(caller, 'payments'))
    .executeTakeFirst();
  return found(receipt);
}

export function presentReceipt(row: ReceiptRow): Receipt {
  return { ...row, voided: row.voidedAt !== null };
}
