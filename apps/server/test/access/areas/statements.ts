import { ok } from '../../support/client';
import { on, OPEN, type Sample, type Samples, sends } from '../sample';
import { uploadForm, type World } from '../world';

export async function statementsSamples({ portal, target, elsewhere }: World): Promise<Samples> {
  const { owner } = portal;
  const { customer, forgetful, statement } = target;
  const branchId = target.branch.id;
  const file = [
    'Date,Description,Amount',
    '2027-01-05,Private deposit to split,0.02',
    '2027-01-05,Private deposit to return,0.02',
    '2027-01-06,Private returned payment,-0.02',
  ].join('\n');
  ok(await owner.post('/statements', uploadForm({ branchId, file })));
  const [toSplit, toReturn] = (await owner.read(`/deposits?branchId=${branchId}`)).items;
  const [alert] = (await owner.read('/bank-alerts')).items;
  const spare = await portal.addBranch({ name: 'Spare' });
  const inBranch: Sample = { query: { branchId }, outsider: 404 };
  const halves = (...customers: { id: string }[]) => ({
    parts: customers.map(({ id }) => ({ customerId: id, amount: 1 })),
    separate: true,
  });
  const deposits = [{ depositId: target.toRecord.id, customerId: customer.id }];
  return {
    'GET /bank-accounts': ['staff', inBranch],
    'GET /bank-alerts': ['staff', OPEN, inBranch],
    'GET /reconciliation/unbacked': ['staff', inBranch],
    'POST /bank-accounts': ['owner', sends({ name: 'Savings', branchIds: [spare.id] })],
    'PATCH /bank-accounts/{id}': [
      'owner',
      on({ id: statement.accountId }, { name: 'Current', branchIds: [branchId, spare.id] }),
    ],
    'POST /bank-alerts/{id}/dismiss': ['staff', on(alert)],
    'POST /reconciliation/record': [
      'staff',
      sends({ branchId, deposits }),
      sends({ branchId: elsewhere.branch.id, deposits }, [200, 404]),
    ],
    'POST /deposits/{id}/split': [
      'staff',
      { ...on(elsewhere.deposit, halves(customer, elsewhere.customer)), insider: 404 },
      on(toSplit, halves(customer, forgetful)),
    ],
    'POST /deposits/{id}/returned': ['staff', on(toReturn, { returned: true })],
  };
}
