import { on, type Samples } from '../sample';
import type { World } from '../world';

export async function billingSamples({ target }: World): Promise<Samples> {
  const { customer, branch } = target;
  return {
    'GET /months-ahead': ['signedIn', { query: { customerId: customer.id }, outsider: [200, 404] }],
    'GET /customers/{id}/cut-off': ['staff', on(customer)],
    'GET /customers/{id}/plan-change': [
      'staff',
      { ...on(customer), query: { planId: branch.plan.id } },
    ],
  };
}
