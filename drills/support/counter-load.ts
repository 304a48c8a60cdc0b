import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { PaymentDetail } from '@portal/contract';
import { ok } from '../../apps/server/test/support/client';
import { transferForm } from '../../apps/server/test/support/seeding';
import type { Acknowledged } from './load';
import type { PatientClient } from './patient-client';

const METHODS = ['cash', 'transfer', 'terminal'];

/** Records one payment for two customers, moves one part to a third, and sometimes reverses it. */
export async function takeAtCounter(
  staff: PatientClient,
  [payer, relative, neighbour]: string[],
  { taken }: Acknowledged,
): Promise<void> {
  async function post(path: string, body: unknown): Promise<PaymentDetail> {
    const payment: PaymentDetail = ok(await staff.send('POST', path, body, randomUUID()));
    for (const each of [payment, ...(payment.related ?? [])]) taken.set(each.id, each);
    return payment;
  }
  const [own, other] = [randomInt(1, 500), randomInt(1, 500)];
  const parts = [
    { customerId: payer, amount: own },
    { customerId: relative, amount: other },
  ];
  const form = transferForm({
    customerId: payer,
    method: METHODS[randomInt(METHODS.length)],
    amount: own + other,
    parts: JSON.stringify(parts),
  });
  const { id } = await post('/payments/record', form);
  const reason = 'A drill';
  const moved = await post(`/payments/${id}/move`, { customerId: neighbour, reason });
  if (randomInt(2)) await post(`/payments/${moved.id}/reverse`, { reason });
  await setTimeout(50);
}
