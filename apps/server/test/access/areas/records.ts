import { ok } from '../../support/client';
import { on, type Samples, sends } from '../sample';
import type { World } from '../world';

export async function recordsSamples({ portal, target }: World): Promise<Samples> {
  const { customer } = target;
  const note = ok(
    await portal.owner.post(`/customers/${customer.id}/notes`, { text: 'Has a dog' }),
  );
  return {
    'GET /customers/{id}/notes': ['staff', on(customer)],
    'POST /customers/{id}/notes': ['staff', on(customer, { text: 'Call after six' })],
    'POST /imports/updates': [
      'staff',
      sends({ updates: [{ customerId: customer.id, changes: { sector: 'Hillside' } }] }),
    ],
    'POST /notes/{id}/remove': ['staff', on(note)],
  };
}
