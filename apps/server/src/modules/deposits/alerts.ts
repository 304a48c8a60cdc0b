import type { Instant } from '@portal/contract';
import { newId } from '../../db/ids';
import type { BankAlertRow, DepositRow } from '../../db/tables/statements';
import type { Trx } from '../../db/types';

type Facts = Omit<BankAlertRow, 'id' | 'createdAt' | 'resolvedAt' | 'otherPaymentId'>;

export async function raiseBankAlert(trx: Trx, now: Instant, facts: Facts): Promise<void> {
  await trx
    .insertInto('bank_alerts')
    .values({ id: newId(), ...facts, createdAt: now })
    .onConflict(conflict => conflict.column('about').doNothing())
    .execute();
}

/** Tells staff that an approved payment rests on a deposit that the bank took back. */
export function alertToReturn(
  trx: Trx,
  now: Instant,
  {
    id,
    accountId,
    day,
    amount,
    text,
  }: Pick<DepositRow, 'id' | 'accountId' | 'day' | 'amount' | 'text'>,
  paymentId: string,
): Promise<void> {
  const line = { depositId: id, accountId, day, amount, text };
  const about = `returned ${id} ${paymentId}`;
  return raiseBankAlert(trx, now, { kind: 'returned', about, paymentId, ...line });
}
