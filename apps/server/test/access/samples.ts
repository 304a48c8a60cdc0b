import { OWNER, START } from '../support/portal';
import { PIN } from '../support/seeding';
import { billingSamples } from './areas/billing';
import { cardsSamples } from './areas/cards';
import { counterSamples } from './areas/counter';
import { documentsSamples } from './areas/documents';
import { operationsSamples } from './areas/operations';
import { recordsSamples } from './areas/records';
import { serviceSamples } from './areas/service';
import { statementsSamples } from './areas/statements';
import { transfersSamples } from './areas/transfers';
import { on, OPEN, type Sample, type Samples, sends } from './sample';
import { spreadsheetSamples } from './spreadsheet-samples';
import { RETRY_KEY, type World } from './world';

const reason = { reason: 'A sample reason' };

function reads({ target }: World): Samples {
  const branchId = target.branch.id;
  const customerId = target.customer.id;
  const finds = (query: Sample['query']): Sample => ({ query, outsider: 200 });
  const inBranch: Sample = { query: { branchId }, outsider: 404 };
  const lists: Sample[] = [OPEN, { ...inBranch, outsider: [200, 404] }, finds({ customerId })];
  return {
    'GET /health': ['public', OPEN],
    'GET /portal': ['public', OPEN],
    'GET /openapi.json': ['public', OPEN],
    'GET /verify/{code}': ['public', { ...OPEN, path: { code: target.receipt.verificationCode } }],
    'GET /me': ['signedIn', OPEN],
    'GET /home': ['customer', OPEN],
    'GET /notifications': ['customer', OPEN],
    'GET /payments': [
      'signedIn',
      ...lists,
      finds({ status: 'pending' }),
      finds({ collected: 'today' }),
      finds({ idempotencyKey: RETRY_KEY }),
    ],
    'GET /payments/{id}': ['signedIn', on(target.approved), on(target.card)],
    'GET /payments/{id}/photo': ['signedIn', on(target.pending)],
    'GET /invoices': ['signedIn', ...lists],
    'GET /invoices/{id}': ['signedIn', on(target.invoice)],
    'GET /invoices/{id}/pdf': ['signedIn', on(target.invoice)],
    'GET /receipts/{id}': ['signedIn', on(target.receipt)],
    'GET /receipts/{id}/pdf': ['signedIn', on(target.receipt)],
    'GET /card-alerts': ['staff', OPEN, inBranch],
    'GET /dashboard': ['staff', OPEN, inBranch],
    'GET /customers': ['staff', OPEN, inBranch, finds({ q: target.customer.code })],
    'GET /customers/{id}': ['staff', on(target.customer)],
    'GET /customers/{id}/reconnection': ['staff', on(target.customer)],
    'GET /plans': ['staff', OPEN, inBranch],
    'GET /branches': ['staff', OPEN],
    'GET /branch-choices': ['owner', OPEN],
    'GET /staff': ['owner', OPEN],
    'GET /audit': [
      'owner',
      OPEN,
      finds({ entityId: target.admin.id }),
      finds({ actorId: target.admin.id, customerId: target.customer.id, bulkId: target.admin.id }),
    ],
  };
}

function writes({ target, elsewhere, photo }: World): Samples {
  const { branch, plan, customer, admin } = target;
  const invoiceIds = [target.invoice.id];
  const placed = { branchId: branch.id, planId: plan.id };
  const customerIn = (branchId: string) => ({ name: 'New', dueDay: 5, ...placed, branchId });
  const account = { username: 'new', password: 'new-password', displayName: 'New' };
  const setup = { ...account, token: 'used', providerName: 'New', publicUrl: 'http://localhost' };
  const transfer = {
    amount: 100,
    transferDate: '2027-01-06',
    bankReference: 'A1',
    invoiceIds,
    photo,
  };
  return {
    'POST /setup': ['public', { body: setup, outsider: 409, insider: 409 }],
    'POST /card-callback': [
      'public',
      { body: { reference: target.card.id }, outsider: 401, insider: 401 },
    ],
    'POST /auth/staff': ['public', sends(OWNER, 200)],
    'POST /auth/customer': ['public', sends({ code: elsewhere.customer.code, pin: PIN }, 200)],
    'PATCH /portal': ['owner', sends({ providerName: 'New' })],
    'PATCH /me': ['customer', sends({ remindersOn: false }, 200)],
    'POST /devices': ['signedIn', sends({ pushToken: 'sample', platform: 'web' }, 200)],
    'POST /notifications/read': ['customer', sends({ ids: [target.notice.id] }, 200)],
    'POST /payments/transfer': [
      'customer',
      sends(transfer),
      {
        body: { ...transfer, invoiceIds: [], corrects: target.pending.id, proofId: customer.id },
        outsider: 404,
        insider: 404,
      },
    ],
    'POST /payments/card': ['customer', sends({ invoiceIds })],
    'POST /payments/{id}/cancel': ['customer', on(target.card)],
    'POST /payments/{id}/approve': ['staff', on(target.pending)],
    'POST /payments/{id}/reject': ['staff', on(target.doubtful, reason)],
    'POST /card-alerts/{id}/resolve': ['staff', on(target.alert, reason)],
    'POST /invoices': [
      'staff',
      sends({ customerId: customer.id, amount: 1, dueDate: '2027-01-09' }),
    ],
    'POST /invoices/{id}/void': ['staff', on(target.mistakenInvoice, reason)],
    'POST /receipts/{id}/void': ['owner', on(target.receipt, { ...reason, reversePayment: true })],
    'POST /customers': [
      'staff',
      sends(customerIn(branch.id)),
      { ...sends(customerIn(elsewhere.branch.id)), insider: 404 },
    ],
    'PATCH /customers/{id}': [
      'staff',
      on(customer, { serviceStatus: 'suspended' }),
      { ...on(elsewhere.customer, placed), insider: 404 },
      { ...on(elsewhere.customer, { planId: plan.id }), insider: 404 },
    ],
    'POST /plans': [
      'staff',
      sends({ branchId: branch.id, name: 'New', speedMbps: 1, monthlyPrice: 1 }),
    ],
    'PATCH /plans/{id}': ['staff', on(plan, { monthlyPrice: 1 })],
    'POST /branches': [
      'owner',
      sends({ name: 'New', taxId: '1', currency: 'USD', timezone: 'UTC' }),
    ],
    'PATCH /branches/{id}': ['owner', on(branch, { taxId: '1', bankAccount: '1' })],
    'POST /staff': ['owner', sends({ ...account, role: 'branch_admin', branchIds: [branch.id] })],
    'PATCH /staff/{id}': ['owner', on(admin, { branchIds: [branch.id, elsewhere.branch.id] })],
    'POST /sandbox/clock': ['owner', sends({ now: START })],
    'POST /sandbox/jobs': ['owner', sends({})],
  };
}

/** These change or end sign-ins, so they come last. */
function signIns({ target }: World): Samples {
  const newPassword = 'another-password';
  return {
    'POST /auth/password': [
      'staff',
      { ...OPEN, body: ({ secret }) => ({ currentPassword: secret, newPassword }) },
    ],
    'POST /customers/{id}/reset-pin': ['staff', on(target.forgetful)],
    'POST /staff/{id}/reset-password': ['owner', on(target.admin, { password: newPassword })],
    'POST /auth/pin': [
      'anyCustomer',
      { ...OPEN, body: ({ secret }) => ({ currentPin: secret, newPin: '97531' }) },
    ],
    'POST /auth/sign-out': ['anyToken', OPEN],
  };
}

const AREAS = [
  billingSamples,
  counterSamples,
  statementsSamples,
  serviceSamples,
  recordsSamples,
  operationsSamples,
  transfersSamples,
  cardsSamples,
  documentsSamples,
];

/** Calls for every route, in the order in which they are made. An area may add records first. */
export async function samplesFor(world: World): Promise<Samples> {
  const samples = { ...reads(world), ...spreadsheetSamples(world), ...writes(world) };
  for (const area of AREAS) Object.assign(samples, await area(world));
  return { ...samples, ...signIns(world) };
}
