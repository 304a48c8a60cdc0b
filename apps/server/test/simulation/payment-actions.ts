import { amountToText } from '@portal/contract';
import { statement, tableCalls } from '../spreadsheets/support';
import { transferForm } from '../support/seeding';
import { finishCheckout } from '../support/stand-in';
import { attempt, oneOf } from './calls';

/** Uploads a statement of one deposit to the customer's branch, and gives that branch's calls. */
async function deposit({ owner, customer, today }, text, amount) {
  const { branchId } = await owner.read(`/customers/${customer.id}`);
  const calls = tableCalls(owner, { id: branchId });
  await calls.upload(statement(`${today},${text},${amountToText(amount, 2)}`));
  return calls;
}

const monthsAhead = ({ pick }) => pick([0, 0, 0, 0, 1, 3]);

/** `amount`, shared between this step's customer and another. */
function partsOf({ customer, customers, pick, between }, amount) {
  const other = pick(customers.filter(one => one !== customer));
  const share = between(1, Math.max(1, amount - 1));
  return [
    { customerId: customer.id, amount: share },
    { customerId: other.id, amount: amount - share },
  ];
}

export const PAYMENT_ACTIONS = {
  transfer: [
    6,
    async world => {
      const { portal, customer, between } = world;
      const { balance, openInvoices } = await customer.api.read('/home');
      const invoiceIds = openInvoices.filter(() => between(0, 1)).map(invoice => invoice.id);
      const amount = between(0, 1) ? balance : between(1, 2 * Math.abs(balance) + 1);
      return attempt(
        await portal.sendTransfer(customer, {
          amount,
          invoiceIds,
          monthsAhead: monthsAhead(world) || null,
        }),
      );
    },
  ],

  startCard: [
    3,
    async world => {
      const invoice = await oneOf(world, '/invoices?status=open');
      const request = {
        invoiceIds: invoice ? [invoice.id] : [],
        monthsAhead: monthsAhead(world) || undefined,
      };
      const payment = attempt(await world.customer.api.post('/payments/card', request));
      // Opening the sheet keeps the stand-in from confirming by itself.
      if (payment?.checkoutUrl) await (await fetch(payment.checkoutUrl)).text();
      return payment;
    },
  ],

  refundCard: [
    3,
    async world => {
      const { owner, customer, between, pick } = world;
      const { items } = await owner.read(`/payments?label=approved&customerId=${customer.id}`);
      const payment = pick(items.filter(({ method }) => method === 'card'));
      const refund = { amount: between(1, 500), reason: 'Asked for' };
      return (
        payment &&
        attempt(
          await owner.post(`/payments/${payment.id}/${pick(['refund', 'record-refund'])}`, refund),
        )
      );
    },
  ],

  recordAtCounter: [
    3,
    async world => {
      const { owner, customer, pick, between } = world;
      const amount = between(2, 5000);
      const extra = pick([
        {},
        { monthsAhead: between(1, 2) },
        { activateService: true },
        { parts: JSON.stringify(partsOf(world, amount)) },
      ]);
      const method = pick(['cash', 'transfer', 'terminal']);
      const fields = {
        customerId: customer.id,
        method,
        amount,
        bankReference: `C-${between(1, 1e9)}`,
        ...extra,
      };
      return attempt(await owner.post('/payments/record', transferForm(fields)));
    },
  ],

  splitInReview: [
    2,
    async world => {
      const payment = await oneOf(world, '/payments?status=pending');
      return (
        payment &&
        attempt(
          await world.owner.post(`/payments/${payment.id}/split`, {
            parts: partsOf(world, payment.amount),
          }),
        )
      );
    },
  ],

  moveOrReverse: [
    2,
    async world => {
      const payment = await oneOf(world, '/payments?label=approved');
      const request = { customerId: world.pick(world.customers).id, reason: 'Mistake' };
      return (
        payment &&
        attempt(
          await world.owner.post(
            `/payments/${payment.id}/${world.pick(['move', 'reverse'])}`,
            request,
          ),
        )
      );
    },
  ],

  approve: [
    6,
    async world => {
      const payment = await oneOf(world, '/payments?status=pending');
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
      const payment = await oneOf(world, '/payments?status=pending');
      return (
        payment &&
        attempt(await world.owner.post(`/payments/${payment.id}/reject`, { reason: 'Blurred' }))
      );
    },
  ],

  approveFromStatement: [
    2,
    async world => {
      const payment = await oneOf(world, '/payments?status=pending');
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

  splitDeposit: [
    2,
    async world => {
      const calls = await deposit(world, 'For two accounts', world.between(2, 4000));
      const line = world.pick(await calls.unclaimed());
      const split = line && { parts: partsOf(world, line.remaining), separate: true };
      return split && attempt(await world.owner.post(`/deposits/${line.id}/split`, split));
    },
  ],

  finishCard: [
    6,
    async world => {
      const payment = await oneOf(world, '/payments?status=processing');
      const card = world.pick(['approve', 'approve', 'decline', 'cancel']);
      return payment?.checkoutUrl && finishCheckout(world.portal, world.customer, payment, card);
    },
  ],

  voidReceipt: [
    2,
    async world => {
      const receiptId = (await oneOf(world, '/payments?status=approved'))?.receiptId;
      const choice = { reason: 'Bounced', reversePayment: world.pick([true, false]) };
      return receiptId && attempt(await world.owner.post(`/receipts/${receiptId}/void`, choice));
    },
  ],
};
