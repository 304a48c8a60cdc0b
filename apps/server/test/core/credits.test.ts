import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { checkBooks } from '../../src/operations/check-books';
import { ok } from '../support/client';
import { useDebtor, usePortal } from '../support/use-portal';

const reason = 'Outage';

async function useAccount() {
  const debtor = await useDebtor();
  const { owner, customer } = debtor;
  return {
    ...debtor,
    balance: async () => (await customer.api.read('/home')).balance,
    post: (path, amount) => owner.post(path, { customerId: customer.id, amount, reason }),
    cancel: (list, { id }) => owner.post(`/${list}/${id}/cancel`, { reason: 'Mistake' }),
  };
}

test('given credit pays invoices, is no collection, shows to the customer and can be taken back', async () => {
  const { portal, owner, customer, invoice, balance, post, cancel } = await useAccount();
  expect((await owner.post('/credits', { customerId: customer.id, amount: 5 })).status).toBe(422);
  const credit = ok(await post('/credits', 3000));
  expect([credit.unspent, await balance()]).toEqual([500, -500]);
  expect(await customer.api.read(`/invoices/${invoice.id}`)).toMatchObject({
    status: 'paid',
    credits: [{ id: credit.id, appliedAmount: 2500 }],
  });
  expect((await owner.read('/dashboard')).todayCollections[0].amount).toBe(0);
  expect((await customer.api.read('/adjustments')).items).toMatchObject([
    { kind: 'given', amount: 3000, reason },
  ]);

  await portal.addInvoice(customer);
  const notices = (await customer.api.read('/notifications')).items.map(notice => notice.body);
  expect(notices).toContain('We credited $30.00 to your account.');
  expect(notices.join()).toContain('partly paid from your credit. $20.00 is due');

  ok(await cancel('credits', credit));
  expect([(await cancel('credits', credit)).status, await balance()]).toEqual([409, 5000]);
  expect(await checkBooks(portal.ctx.db)).toEqual([]);
});

test('a refund comes only out of unspent credit, once, and can be cancelled', async () => {
  const { portal, customer, balance, post, cancel } = await useAccount();
  const payment = await portal.addApprovedTransfer(customer, { amount: 4000 });
  expect((await cancel('credits', payment)).status).toBe(422);
  expect((await post('/refunds', 1501)).body.fields.amount).toContain('unspent credit');
  const replies = await Promise.all([post('/refunds', 1000), post('/refunds', 1000)]);
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 422]);
  expect(await balance()).toBe(-500);
  const [refund] = (await customer.api.read('/adjustments')).items;
  expect(refund).toMatchObject({ kind: 'refund', method: 'cash', amount: 1000 });
  ok(await cancel('refunds', refund));
  expect(await balance()).toBe(-1500);
  expect(await checkBooks(portal.ctx.db)).toEqual([]);
});

test('a payment that was partly refunded is reversed only when other credit covers the refund', async () => {
  const { portal, owner, customer, balance, post } = await useAccount();
  const { receipt } = await portal.addApprovedTransfer(customer, { amount: 4000 });
  ok(await post('/refunds', 1500));
  const reverse = () =>
    owner.post(`/receipts/${receipt.id}/void`, { reason: 'Bounced', reversePayment: true });
  expect([(await reverse()).body.code, await balance()]).toEqual(['already_refunded', 0]);
  ok(await post('/credits', 2000));
  ok(await reverse());
  expect(await balance()).toBe(2000);
  expect(await checkBooks(portal.ctx.db)).toEqual([]);
});

test('a batch credits a sector or writes off small debts, once however often it is sent, and can be undone', async () => {
  const portal = await usePortal();
  const { owner } = portal;
  const branch = await portal.addBranch();
  const customers = [
    await portal.addNewCustomer(branch, { sector: 'El Peñón' }),
    await portal.addNewCustomer(branch, { sector: 'Centre' }),
    await portal.addNewCustomer(branch, { sector: 'el penon', serviceStatus: 'cut_off' }),
  ];
  for (const [index, amount] of [2500, 50, 51].entries())
    await portal.addInvoice(customers[index], { amount });
  const balances = () =>
    Promise.all(customers.map(async ({ id }) => (await owner.read(`/customers/${id}`)).balance));
  const batch = fields => ({ branchId: branch.id, reason, batchId: randomUUID(), ...fields });

  const outage = batch({ kind: 'each', amount: 300, sector: 'el peñon' });
  const one = { customers: 1, total: 300 };
  expect(await owner.read(`/credit-batches/preview?${new URLSearchParams(outage)}`)).toMatchObject(
    one,
  );
  const replies = await Promise.all(
    [outage, outage].map(body => owner.post('/credit-batches', body)),
  );
  expect(replies.map(ok)).toMatchObject([one, one]);
  ok(await owner.post('/credit-batches', batch({ kind: 'write_off', amount: 50 })));
  expect(await balances()).toEqual([2200, 0, 51]);

  expect(
    ok(await owner.post(`/credit-batches/${outage.batchId}/cancel`, { reason })).customers,
  ).toBe(0);
  expect(await balances()).toEqual([2500, 0, 51]);
  expect(await checkBooks(portal.ctx.db)).toEqual([]);
});

test('undoing a batch leaves credit that was refunded, and takes back the rest once', async () => {
  const portal = await usePortal();
  const { owner } = portal;
  const branch = await portal.addBranch();
  const customers = await Promise.all([1, 2, 3].map(() => portal.addCustomer(branch)));
  await portal.addInvoice(customers[0]);
  const batchId = randomUUID();
  const batch = { branchId: branch.id, kind: 'each', amount: 300, batchId, reason };
  ok(await owner.post('/credit-batches', batch));
  ok(await owner.post('/refunds', { customerId: customers[1].id, amount: 100, reason }));

  const left = ok(await owner.post(`/credit-batches/${batchId}/cancel`, { reason }));
  expect(left).toMatchObject({ customers: 1, total: 300 });
  const homes = await Promise.all(customers.map(({ api }) => api.read('/home')));
  expect(homes.map(home => home.balance)).toEqual([2500, -200, 0]);
  const { items } = await owner.read('/audit?each=true');
  const undone = items.filter(({ action }) => action === 'credit.cancel');
  expect(undone.map(({ entityId }) => entityId).sort()).toEqual(
    [customers[0].id, customers[2].id].sort(),
  );
  expect(await checkBooks(portal.ctx.db)).toEqual([]);
});
