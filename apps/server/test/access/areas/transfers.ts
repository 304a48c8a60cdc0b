import { transferForm } from '../../support/seeding';
import { on, type Samples } from '../sample';
import type { World } from '../world';

export async function transfersSamples({ photo, target }: World): Promise<Samples> {
  // Read once now, or the neighbour's own reading would be a new row that names the branch.
  await target.customer.api.post('/payments/read-proof', transferForm({ photo }));
  // A customer's own branch counts, whichever they name.
  const naming = (fields: object) => ({
    body: { photo, ...fields },
    outsider: [200, 404] as [200, 404],
  });
  return {
    'POST /proofs': ['signedIn', { body: { photo }, outsider: 200 }],
    'POST /payments/read-proof': [
      'signedIn',
      naming({ customerId: target.customer.id, proofId: target.pending.id }),
      naming({ branchId: target.branch.id }),
    ],
    'GET /payments/{id}/proof': ['staff', on(target.pending)],
  };
}
