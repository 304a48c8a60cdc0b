import { on, OPEN, type Samples, sends } from '../sample';
import type { World } from '../world';

export async function counterSamples(world: World): Promise<Samples> {
  const { portal, target, elsewhere, photo } = world;
  const { customer, forgetful, invoice } = target;
  const small = { amount: 2, invoiceIds: [] };
  const toReverse = await portal.addApprovedTransfer(customer, small);
  const toMove = await portal.addApprovedTransfer(customer, small);
  const toSplit = await portal.addTransfer(customer, small);
  const halves = (...customers: { id: string }[]) =>
    customers.map(({ id }) => ({ customerId: id, amount: 1 }));
  const cash = { method: 'cash', amount: 2, photo, proofId: invoice.id };
  const theirs = { ...cash, customerId: elsewhere.customer.id };
  const remote = await portal.addNewCustomer(await portal.addBranch({ name: 'Remote' }));
  const mixed = halves(elsewhere.customer, remote);
  const figure = { branchId: target.branch.id, currency: 'USD', figure: 'takings' };
  const everyone = ['takings', 'closingDebt', 'notDue'].map(name => ({
    query: { currency: 'USD', figure: name },
    outsider: 200 as const,
  }));
  return {
    'GET /customers/{id}/counter': ['staff', on(customer)],
    'POST /payments/record': [
      'staff',
      sends({ ...cash, customerId: customer.id }),
      { ...sends({ ...theirs, invoiceIds: [invoice.id] }), insider: 404 },
      { ...sends({ ...theirs, parts: JSON.stringify(mixed) }), insider: 404 },
    ],
    'POST /payments/{id}/split': [
      'staff',
      on(toSplit, { parts: halves(customer, forgetful) }),
      { ...on(elsewhere.lookalike, { parts: mixed }), insider: 404 },
    ],
    'POST /payments/{id}/reverse': ['owner', on(toReverse, { reason: 'Bounced' })],
    'POST /payments/{id}/move': [
      'owner',
      on(toMove, { customerId: forgetful.id, reason: 'Wrong customer' }),
    ],
    'GET /report': ['staff', OPEN, { query: { branchId: target.branch.id }, outsider: 404 }],
    'GET /report/rows': ['staff', ...everyone, { query: figure, outsider: 404 }],
    'GET /report/export': ['staff', ...everyone, { query: figure, outsider: 404 }],
    'GET /owners': ['staff', OPEN],
  };
}
