import { randomUUID } from 'node:crypto';
import { ok } from '../../support/client';
import { on, type Samples, sends } from '../sample';
import type { World } from '../world';

export async function billingSamples({ portal, target }: World): Promise<Samples> {
  const { customer, branch } = target;
  const { owner } = portal;
  const reason = { reason: 'A sample reason' };
  const { id: customerId } = await portal.addNewCustomer(branch, { sector: 'Sample sector' });
  const entry = { customerId, amount: 100, ...reason };
  const audience = { branchId: branch.id, sector: 'Sample sector', kind: 'each' };
  const batch = () => ({ ...audience, ...reason, amount: 100, batchId: randomUUID() });
  const earlier = batch();
  ok(await owner.post('/credit-batches', earlier));
  ok(await owner.post('/credits', { ...entry, amount: 900 }));
  const credit = ok(await owner.post('/credits', entry));
  const refund = ok(await owner.post('/refunds', entry));
  const ofCustomer = { query: { customerId: customer.id }, outsider: [200, 404] as [200, 404] };
  return {
    'GET /months-ahead': ['signedIn', ofCustomer],
    'GET /customers/{id}/cut-off': ['staff', on(customer)],
    'GET /customers/{id}/plan-change': [
      'staff',
      { ...on(customer), query: { planId: branch.plan.id } },
    ],
    'GET /adjustments': ['signedIn', ofCustomer],
    'POST /credits': ['staff', sends(entry)],
    'POST /credits/{id}/cancel': ['staff', on(credit, reason)],
    'GET /credit-batches/preview': [
      'staff',
      { query: { ...audience, amount: '100' }, outsider: 404 },
    ],
    'POST /credit-batches': ['staff', sends(batch())],
    'POST /credit-batches/{id}/cancel': ['staff', on({ id: earlier.batchId }, reason)],
    'POST /refunds': ['staff', sends(entry)],
    'POST /refunds/{id}/cancel': ['owner', on(refund, reason)],
  };
}
