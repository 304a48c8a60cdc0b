import { addDays, amountToText } from '@portal/contract';
import { statement, tableCalls } from '../spreadsheets/support';
import { ok } from '../support/client';
import { finishCheckout } from '../support/stand-in';

/** A 4xx is a rule at work. Anything else that is not a success is a fault. */
function attempt(reply) {
  return reply.status >= 400 && reply.status < 500 ? null : ok(reply);
}

async function listed(world, path) {
  return (await world.owner.read(`${path}&customerId=${world.customer.id}&limit=8`)).items;
}

/** Uploads a statement of one deposit to the customer's branch, and gives that branch's calls. */
async function deposit({ owner, customer, today }, text, amount) {
  const { branchId } = await owner.read(`/customers/${customer.id}`);
  const calls = tableCalls(owner, { id: branchId });
  await calls.upload(statement(`${today},${text},${amountToText(amount, 2)}`));
  return calls;
}

/** What can happen in one step, each with its weight. An action gives null when it was refused. */
export const ACTIONS = {
  wait: [5, world => world.passDays(world.between(1, 12))],
  downtime: [1, world => world.passDays(world.between(20, 70), { jobs: false })],

  extraCharge: [
    2,
    async ({ owner, customer, today, between }) => {
      const charge = {
        customerId: customer.id,
        amount: between(1, 5000),
        dueDate: addDays(today, between(-20, 20)),
      };
      return attempt(await owner.post('/invoices', charge));
    },
  ],

  serviceInvoice: [
    2,
    async ({ owner, customer, today, between }) => {
      const periodStart = addDays(today, between(-10, 70));
      const period = {
        periodStart,
        periodEnd: addDays(periodStart, between(0, 40)),
        dueDate: periodStart,
      };
      return attempt(
        await owner.post('/invoices', {
          customerId: customer.id,
          amount: between(1, 5000),
          ...period,
        }),
      );
    },
  ],

  voidInvoice: [
    2,
    async world => {
      const invoice = world.pick(await listed(world, '/invoices?'));
      return (
        invoice &&
        attempt(await world.owner.post(`/invoices/${invoice.id}/void`, { reason: 'Mistake' }))
      );
    },
  ],

  transfer: [
    6,
    async ({ portal, customer, between }) => {
      const { balance, openInvoices } = await customer.api.read('/home');
      const invoiceIds = openInvoices.filter(() => between(0, 1)).map(invoice => invoice.id);
      const amount = between(0, 1) ? balance : between(1, 2 * Math.abs(balance) + 1);
      return attempt(await portal.sendTransfer(customer, { amount, invoiceIds }));
    },
  ],

  approve: [
    6,
    async world => {
      const payment = world.pick(await listed(world, '/payments?status=pending'));
      const decision = world.pick([
        {},
        {},
        { receivedAmount: world.between(1, 6000), reason: 'Bank' },
        { activateService: true },
      ]);
      return (
        payment && attempt(await world.owner.post(`/payments/${payment.id}/approve`, decision))
      );
    },
  ],

  reject: [
    1,
    async world => {
      const payment = world.pick(await listed(world, '/payments?status=pending'));
      return (
        payment &&
        attempt(await world.owner.post(`/payments/${payment.id}/reject`, { reason: 'Blurred' }))
      );
    },
  ],

  approveFromStatement: [
    2,
    async world => {
      const payment = world.pick(await listed(world, '/payments?status=pending'));
      if (!payment) return null;
      const calls = await deposit(
        { ...world, today: payment.transferDate },
        payment.bankReference,
        payment.amount,
      );
      const matches = await calls.matches();
      return matches.length > 0 && calls.approve(matches);
    },
  ],

  recordDeposit: [
    1,
    async world => {
      const calls = await deposit(world, 'Cash at the counter', world.between(1, 4000));
      const unclaimed = world.pick(await calls.unclaimed());
      const claim = { customerId: world.customer.id, separate: true };
      return (
        unclaimed && attempt(await world.owner.post(`/deposits/${unclaimed.id}/record`, claim))
      );
    },
  ],

  startCard: [
    3,
    async world => {
      const invoice = world.pick(await listed(world, '/invoices?status=open'));
      const payment =
        invoice &&
        attempt(await world.customer.api.post('/payments/card', { invoiceIds: [invoice.id] }));
      // Opening the sheet keeps the stand-in from confirming by itself.
      if (payment?.checkoutUrl) await (await fetch(payment.checkoutUrl)).text();
      return payment;
    },
  ],

  finishCard: [
    6,
    async world => {
      const payment = world.pick(await listed(world, '/payments?status=processing'));
      const card = world.pick(['approve', 'approve', 'decline', 'cancel']);
      return payment?.checkoutUrl && finishCheckout(world.portal, world.customer, payment, card);
    },
  ],

  voidReceipt: [
    2,
    async world => {
      const receiptId = world.pick(await listed(world, '/payments?status=approved'))?.receiptId;
      const choice = { reason: 'Bounced', reversePayment: world.pick([true, false]) };
      return receiptId && attempt(await world.owner.post(`/receipts/${receiptId}/void`, choice));
    },
  ],

  changeStatus: [
    3,
    ({ edit, pick }) =>
      edit({ serviceStatus: pick(['active', 'active', 'suspended', 'cut_off']) }).then(attempt),
  ],
  changeDueDay: [1, ({ edit, between }) => edit({ dueDay: between(1, 28) }).then(attempt)],

  changeBranch: [
    2,
    ({ edit, pick, branches }) => {
      const branch = pick(branches);
      return edit({ branchId: branch.id, planId: branch.plan.id }).then(attempt);
    },
  ],

  changePrice: [
    1,
    async ({ owner, branches, pick, between }) =>
      attempt(
        await owner.patch(`/plans/${pick(branches).plan.id}`, { monthlyPrice: between(500, 9000) }),
      ),
  ],
};
