import { ok } from '../../support/client';
import { payByCard } from '../../support/stand-in';
import { on, OPEN, type Samples } from '../sample';
import type { World } from '../world';

export async function cardsSamples({ portal, target }: World): Promise<Samples> {
  const { owner } = portal;
  const reason = 'A sample reason';
  const payer = await portal.addCustomer(target.branch, { name: 'Private Payer' });
  const paid = await payByCard(portal, payer, [(await portal.addInvoice(payer)).id]);
  ok(await owner.post('/credits', { customerId: payer.id, amount: 1000, reason }));
  const refund = { amount: 100, reason };
  const recorded = ok(await owner.post(`/payments/${paid.id}/record-refund`, refund));
  return {
    'GET /card-payer': ['customer', OPEN],
    'GET /card-processor': ['owner', OPEN],
    'GET /payments/{id}/card': ['signedIn', on(target.card)],
    'POST /payments/{id}/refund': ['owner', on(paid, refund)],
    'POST /payments/{id}/record-refund': ['staff', on(paid, refund)],
    'POST /card-refunds/{id}/settle': ['owner', on(recorded, { made: false, reason })],
    'POST /sandbox/card-payments/{id}': ['owner', on(paid, { event: 'late_charge' })],
  };
}
