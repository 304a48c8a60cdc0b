import { EXPORTS } from '@portal/contract';
import { on, OPEN, type Sample, type Samples, sends } from './sample';
import { statementOf, type World } from './world';

/** Statements, deposits, imports, slips and exports. */
export function spreadsheetSamples({ target, elsewhere }: World): Samples {
  const branchId = target.branch.id;
  const customerId = target.customer.id;
  const theirBranch = { branchId: elsewhere.branch.id };
  const inBranch = (query = {}): Sample => ({ query: { branchId, ...query }, outsider: 404 });
  /** A call on the other administrator's own records, which names one of the target's. */
  const mixed = (sample: Sample): Sample => ({ ...sample, insider: 404 });
  const statement = sends({ branchId, file: statementOf('Another deposit') });
  const { accountId } = target.statement;
  const intoTheirAccount = mixed(sends({ ...theirBranch, accountId, file: statementOf('Stray') }));
  const matches = [{ paymentId: target.matched.id, depositId: target.match.id }];
  const customers = [{ name: 'Imported', planId: target.plan.id, dueDay: 5 }];
  const exports = EXPORTS.map(name => [`GET /exports/${name}`, ['staff', OPEN, inBranch()]]);
  return {
    ...Object.fromEntries(exports),
    'GET /statements': ['staff', inBranch()],
    'GET /reconciliation': ['staff', inBranch()],
    'GET /reconciliation/claims': ['staff', inBranch({ match: 'exact' })],
    'GET /payments/{id}/evidence': ['staff', on(target.matched)],
    'GET /deposits': ['staff', inBranch()],
    'GET /deposits/{id}/claims': [
      'staff',
      on(target.toAssign),
      mixed({ ...on(elsewhere.deposit), query: { customerId }, outsider: [200, 404] }),
    ],
    'GET /slips': ['staff', inBranch({ who: 'not_signed_in' })],
    'POST /statements/preview': ['staff', statement, intoTheirAccount],
    'POST /statements': ['staff', statement, intoTheirAccount],
    'POST /reconciliation/approve': [
      'staff',
      sends({ branchId, matches }),
      mixed(sends({ ...theirBranch, matches }, [200, 404])),
    ],
    'POST /deposits/{id}/assign': [
      'staff',
      on(target.toAssign, { paymentId: target.unmatched.id }),
      mixed(on(elsewhere.deposit, { paymentId: target.unmatched.id })),
      mixed(on(target.toRecord, { paymentId: elsewhere.lookalike.id })),
    ],
    'POST /deposits/{id}/record': [
      'staff',
      mixed(on(elsewhere.deposit, { customerId, separate: true })),
      mixed(on(target.toRecord, { customerId: elsewhere.customer.id, separate: true })),
      on(target.toRecord, { customerId, separate: true }),
    ],
    'POST /deposits/{id}/set-aside': ['staff', on(target.toSetAside, { aside: true })],
    'POST /statements/{id}/withdraw': ['staff', on(target.statement)],
    'POST /imports/preview': [
      'staff',
      sends({ branchId, file: 'Name,Plan,Due day\nA,Fibre 100,5' }),
    ],
    'POST /imports/customers': [
      'staff',
      sends({ branchId, customers }),
      mixed(sends({ ...theirBranch, customers })),
    ],
    'POST /slips': ['staff', sends({ customerIds: [target.forgetful.id] })],
    'POST /slips/pdf': ['staff', sends({ slips: [{ customerId, oneTimePin: '123456' }] })],
  };
}
