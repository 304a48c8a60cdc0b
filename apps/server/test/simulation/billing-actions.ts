import { randomUUID } from 'node:crypto';
import { addDays } from '@portal/contract';
import { expect } from 'vitest';
import { attempt, oneOf } from './calls';

const reason = 'Simulated';

/** An edit that must move the balance by exactly what its preview showed. */
async function editAsShown({ owner, customer, edit }, preview, change) {
  const { balance } = await owner.read(`/customers/${customer.id}`);
  const shown = preview && (await owner.read(`/customers/${customer.id}/${preview}`));
  const edited = attempt(await edit(change));
  if (edited && shown) expect(edited.balance - balance).toBe(shown.total);
  return edited;
}

export const BILLING_ACTIONS = {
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
      const period = { periodStart, periodEnd: addDays(periodStart, between(0, 40)) };
      const request = {
        customerId: customer.id,
        amount: between(1, 5000),
        dueDate: periodStart,
        ...period,
      };
      const invoice = attempt(await owner.post('/invoices', request));
      if (invoice) customer.days.billedByStaff(invoice);
      return invoice;
    },
  ],

  voidInvoice: [
    3,
    async world => {
      const chosen = await oneOf(world, '/invoices?');
      const billAgain = world.pick([true, false, undefined]);
      const invoice =
        chosen &&
        attempt(await world.owner.post(`/invoices/${chosen.id}/void`, { reason, billAgain }));
      if (invoice) world.customer.days.voided(invoice, billAgain);
      return invoice;
    },
  ],

  changeStatus: [
    3,
    async world => {
      const serviceStatus = world.pick(['active', 'active', 'suspended', 'cut_off']);
      const creditUnusedDays = world.pick([true, true, false]);
      const preview = serviceStatus === 'cut_off' ? creditUnusedDays && 'cut-off' : 'reconnection';
      const edited = await editAsShown(world, preview, { serviceStatus, creditUnusedDays });
      if (edited && serviceStatus === 'cut_off' && !creditUnusedDays)
        await world.customer.days.keptOnCutOff(world.today);
      return edited;
    },
  ],

  changeOwnPrice: [
    2,
    async world => {
      const {
        planId,
        monthlyPrice: old,
        plan,
      } = await world.owner.read(`/customers/${world.customer.id}`);
      const monthlyPrice = world.pick([null, world.between(500, 9000)]);
      const prorate =
        world.pick([true, false]) &&
        (monthlyPrice ?? plan.monthlyPrice) !== (old ?? plan.monthlyPrice);
      const preview = prorate && `plan-change?planId=${planId}&monthlyPrice=${monthlyPrice ?? ''}`;
      return editAsShown(world, preview, { monthlyPrice, prorate });
    },
  ],

  giveCredit: [
    1,
    async ({ owner, customer, between }) =>
      attempt(
        await owner.post('/credits', { customerId: customer.id, amount: between(1, 3000), reason }),
      ),
  ],

  creditMany: [
    1,
    async ({ owner, branches, pick, between }) => {
      const batch = {
        branchId: pick(branches).id,
        kind: pick(['each', 'write_off']),
        amount: between(1, 900),
      };
      return attempt(
        await owner.post('/credit-batches', { ...batch, reason, batchId: randomUUID() }),
      );
    },
  ],

  refund: [
    3,
    async ({ owner, customer, between }) => {
      const { balance } = await owner.read(`/customers/${customer.id}`);
      const amount = between(0, 1) ? -balance : between(1, 3000);
      return attempt(await owner.post('/refunds', { customerId: customer.id, amount, reason }));
    },
  ],

  takeBack: [
    2,
    async world => {
      const entry = await oneOf(world, '/adjustments?');
      const list = entry?.kind === 'refund' ? 'refunds' : 'credits';
      return entry && attempt(await world.owner.post(`/${list}/${entry.id}/cancel`, { reason }));
    },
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
