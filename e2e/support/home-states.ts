import { ok, type TestPortal } from '../../apps/server/test/support/portal';

interface HomeState {
  /** Brings a customer with no invoices into the state. */
  arrange: (portal: TestPortal, customer: any) => Promise<unknown>;
  shows: (string | RegExp)[];
  buttons: string[];
}

const PAY = ['Pay now', 'Record transfer'];
const AHEAD = ['Pay ahead by card', 'Pay ahead by transfer'];
const late = { dueDate: '2026-12-28' };

const setStatus = async (portal: TestPortal, { id }: any, serviceStatus: string) =>
  ok(await portal.owner.patch(`/customers/${id}`, { serviceStatus }));

const OUTAGE =
  'A lorry has pulled down the fibre on the main road, and a crew is on its way to splice it.';

const postOutage = async (portal: TestPortal, { branchId }: any, times: object) =>
  ok(await portal.owner.post('/outages', { branchId, message: OUTAGE, ...times }));

/** 25.00 is late, and 25.00 more is due in two days. */
async function oweTwice(portal: TestPortal, customer: any) {
  await portal.addInvoice(customer, late);
  await portal.addInvoice(customer);
}

export const homeStates: Record<string, HomeState> = {
  'nothing owed': {
    arrange: async () => {},
    shows: ['Active', '$0.00', 'Next due in 22 days', 'Jan 28, 2027', 'You owe nothing right now.'],
    buttons: AHEAD,
  },
  'in credit': {
    async arrange(portal, customer) {
      await portal.addInvoice(customer);
      await portal.addApprovedTransfer(customer, { amount: 4000 });
    },
    shows: ['In credit', '$15.00', /Your credit goes to your next invoice/],
    buttons: AHEAD,
  },
  'part paid': {
    async arrange(portal, customer) {
      await portal.addInvoice(customer);
      await portal.addApprovedTransfer(customer, { amount: 1000 });
    },
    shows: ['$15.00', 'left of $25.00', 'Due in 2 days'],
    buttons: PAY,
  },
  'several invoices': {
    async arrange(portal, customer) {
      await portal.addInvoice(customer, { ...late, description: 'Installation', amount: 6000 });
      await portal.addInvoice(customer);
    },
    shows: ['$85.00', '$60.00 is 9 days late', 'Late since Dec 28, 2026', 'Due Jan 8, 2027'],
    buttons: PAY,
  },
  'due today': {
    arrange: (portal, customer) => portal.addInvoice(customer, { dueDate: '2027-01-06' }),
    shows: ['Due today'],
    buttons: PAY,
  },
  'transfer under review': {
    async arrange(portal, customer) {
      await portal.addInvoice(customer);
      await portal.addTransfer(customer);
    },
    shows: ['Your $25.00 transfer is being reviewed.'],
    buttons: PAY,
  },
  'card processing': {
    async arrange(portal, customer) {
      const invoiceIds = [(await portal.addInvoice(customer)).id];
      const payment = ok(await customer.api.post('/payments/card', { invoiceIds }));
      // A checkout that has been opened waits for its customer.
      await fetch(payment.checkoutUrl);
    },
    shows: ['Your $25.00 card payment is processing.'],
    buttons: ['Continue', 'Cancel payment', 'Record transfer'],
  },
  'just rejected': {
    async arrange(portal, customer) {
      await portal.addInvoice(customer);
      const { id } = await portal.addTransfer(customer);
      ok(await portal.owner.post(`/payments/${id}/reject`, { reason: 'Not in the bank' }));
    },
    shows: [/Your \$25.00 transfer was rejected/],
    buttons: PAY,
  },
  suspended: {
    async arrange(portal, customer) {
      await portal.addInvoice(customer, late);
      await setStatus(portal, customer, 'suspended');
    },
    shows: ['Suspended', 'Suspended since Jan 6. Pay $25.00 to be reconnected.', '+1 555 0100'],
    buttons: PAY,
  },
  'cut off with a transfer under review': {
    async arrange(portal, customer) {
      await portal.addInvoice(customer, late);
      await setStatus(portal, customer, 'cut_off');
      await portal.addTransfer(customer);
    },
    shows: ['Cut off', /once your payment is approved/, /is being reviewed/, '+1 555 0100'],
    buttons: PAY,
  },
  'cut off and paid up': {
    async arrange(portal, customer) {
      await portal.addInvoice(customer, late);
      await setStatus(portal, customer, 'cut_off');
      await portal.addApprovedTransfer(customer);
    },
    shows: ['Cut off', /our staff will reconnect you/, '+1 555 0100'],
    buttons: [],
  },
  'paid ahead': {
    async arrange(portal, customer) {
      await portal.addTransfer(customer, { amount: 20_000, monthsAhead: 8 });
      const { items } = await portal.owner.read('/payments');
      ok(await portal.owner.post(`/payments/${items[0].id}/approve`));
    },
    shows: ['$0.00', 'Paid until September 27, 2027.'],
    buttons: AHEAD,
  },
  'waiting to be reconnected, with the next invoice out': {
    async arrange(portal, customer) {
      await oweTwice(portal, customer);
      await setStatus(portal, customer, 'suspended');
      await portal.addApprovedTransfer(customer, { amount: 2500 });
    },
    shows: [/our staff will reconnect you/, 'Due in 2 days'],
    buttons: PAY,
  },
  'an outage': {
    async arrange(portal, customer) {
      await oweTwice(portal, customer);
      await portal.addTransfer(customer);
      await postOutage(portal, customer, { expectedEnd: '2027-01-06T19:00:00Z' });
    },
    shows: ['Outage', /^Expected back: Jan 6/, OUTAGE, '$25.00 a month'],
    buttons: PAY,
  },
  'suspended, part late, with a transfer under review and planned work': {
    async arrange(portal, customer) {
      await oweTwice(portal, customer);
      await setStatus(portal, customer, 'suspended');
      await portal.addTransfer(customer, { amount: 1000 });
      await postOutage(portal, customer, { startsAt: '2027-01-09T19:00:00Z' });
    },
    shows: [/Pay \$25.00 to be reconnected/, /^Planned work: Jan 9/, '$50.00', /is being reviewed/],
    buttons: PAY,
  },
};
