import { expect, test } from 'vitest';
import { checkBooks } from '../../src/operations/check-books';
import { statementOf, uploadForm } from '../access/world';
import { ok } from '../support/client';
import { idsOf, noticesOf, useOffice } from './support';

const byName = (rows: any[], field: string) =>
  Object.fromEntries(rows.map(row => [row.name, row[field]]));

test('the worklist shows arrears alone, the longest late first, with each reason to hold back', async () => {
  const { portal, owner, branch, addDebtor, credit } = await useOffice();
  const plain = await addDebtor({ name: 'Plain', phone: '555 0111' }, { dueDate: '2026-12-01' });
  await portal.addApprovedTransfer(plain, { amount: 500 });
  await portal.addInvoice(plain, { dueDate: '2027-01-06' });
  await portal.addTransfer(await addDebtor({ name: 'Transfer' }));
  const card = await addDebtor({ name: 'Card' });
  const invoiceIds = idsOf((await card.api.read('/home')).openInvoices);
  await fetch(ok(await card.api.post('/payments/card', { invoiceIds })).checkoutUrl);
  await addDebtor({ name: 'Promise', promisedDate: '2027-01-06' });
  await addDebtor({ name: 'Broken promise', promisedDate: '2027-01-05' });
  await addDebtor({ name: 'Old promise', promisedDate: '2026-12-05' });
  await credit(await addDebtor({ name: 'Tiny' }), 2251);
  await portal.addInvoice(await portal.addNewCustomer(branch, { name: 'Not late' }));
  const { id, code } = await addDebtor({ name: 'Deposit' });
  const file = statementOf(`TRANSFER ${code}`);
  ok(await owner.post('/statements', uploadForm({ branchId: branch.id, file })));
  expect((await owner.read(`/customers/${id}/standing`)).holds).toEqual(['deposit']);
  const unseen = await owner.post('/customers/status', {
    customerIds: [id],
    serviceStatus: 'suspended',
  });
  expect(ok(unseen).skipped).toMatchObject([{ reason: 'deposit' }]);

  const { items, total } = await owner.read('/worklist');
  expect(total).toBe(8);
  expect(items[0]).toMatchObject({
    name: 'Plain',
    phone: '555 0111',
    arrears: 2000,
    daysLate: 36,
    lastPayment: { day: '2027-01-06', amount: 500 },
  });
  expect(byName(items, 'holds')).toEqual({
    Plain: [],
    Transfer: ['transfer'],
    Card: ['card'],
    Promise: ['promise'],
    'Broken promise': [],
    'Old promise': [],
    Tiny: ['tiny_debt'],
    Deposit: ['deposit'],
  });
  expect(byName(items, 'promisedDate')).toMatchObject({
    'Broken promise': '2027-01-05',
    'Old promise': null,
  });
});

test('suspending skips and names whoever paid, or changed, between the list and the click', async () => {
  const { portal, owner, addDebtor, edit } = await useOffice();
  const names = ['Late', 'Paid', 'Part paid', 'Sent', 'Promised', 'Left', 'Done', 'Overruled'];
  const [late, paid, partPaid, sent, promised, left, done, overruled] = await Promise.all(
    names.map(name => addDebtor({ name })),
  );
  await portal.addTransfer(overruled);
  const { items: listed } = await owner.read('/worklist');
  await portal.addApprovedTransfer(paid);
  await portal.addApprovedTransfer(partPaid, { amount: 2000 });
  await portal.addTransfer(sent);
  await edit(promised, { promisedDate: '2027-01-09' });
  await edit(left, { serviceStatus: 'cut_off', statusCause: 'left' });
  await edit(done, { serviceStatus: 'suspended' });

  const order = { customerIds: idsOf(listed), serviceStatus: 'suspended', listed };
  const both = await Promise.all([1, 2].map(() => owner.post('/customers/status', order)));
  const [first, second] = both.map(ok).sort((a, b) => b.changed.length - a.changed.length);
  expect(idsOf(first.changed)).toEqual(idsOf([late, overruled]));
  expect(second.changed).toEqual([]);
  expect(byName(first.skipped, 'reason')).toEqual({
    Paid: 'paid',
    'Part paid': 'paid',
    Sent: 'transfer',
    Promised: 'promise',
    Left: 'changed',
    Done: 'unchanged',
  });
  expect(await late.api.read('/home')).toMatchObject({
    serviceStatus: 'suspended',
    statusCause: 'unpaid',
  });
  expect(await noticesOf(late, 'status_changed')).toHaveLength(1);
  expect((await paid.api.read('/home')).serviceStatus).toBe('active');
  const bulks = (await owner.read('/audit')).items.filter((entry: any) => entry.bulk);
  expect(bulks).toMatchObject([{ action: 'customer.status', bulk: { count: 2 } }]);

  // A program that sends no list still suspends nobody who has paid, and bills nobody who has left.
  const bare = { customerIds: idsOf([paid, sent, left]), serviceStatus: 'suspended' };
  expect(byName(ok(await owner.post('/customers/status', bare)).skipped, 'reason')).toEqual({
    Paid: 'paid',
    Sent: 'transfer',
    Left: 'cut_off',
  });
  const asked = { customerIds: [paid.id], serviceStatus: 'suspended', statusCause: 'on_request' };
  expect(ok(await owner.post('/customers/status', asked)).changed).toHaveLength(1);
});

test('cutting off and reconnecting many credit and bill what was shown first', async () => {
  const { portal, owner, addDebtor, credit } = await useOffice();
  const customers = await Promise.all([1, 2, 3].map(() => addDebtor({ dueDay: 10 })));
  await portal.runJobs();
  const customerIds = idsOf(customers);
  const preview = async (serviceStatus: string) =>
    ok(await owner.post('/customers/status/preview', { customerIds, serviceStatus })).totals;
  const change = async (order: object) => ok(await owner.post('/customers/status', order));
  const balances = () =>
    Promise.all(customerIds.map(async id => (await owner.read(`/customers/${id}`)).balance));

  expect(await preview('cut_off')).toMatchObject([{ currency: 'USD', credited: 7500, billed: 0 }]);
  await change({
    customerIds: [customerIds[0]],
    serviceStatus: 'cut_off',
    creditUnusedDays: false,
  });
  await change({ customerIds, serviceStatus: 'cut_off' });
  expect(await balances()).toEqual([5000, 2500, 2500]);

  for (const customer of customers) await credit(customer, 2500);
  await portal.setClock('2027-01-10T15:00:00Z');
  const { items: listed } = await owner.read('/worklist?list=reconnect');
  expect(idsOf(listed)).toEqual(customerIds);
  expect(await preview('active')).toMatchObject([{ credited: 0, billed: 5000 }]);
  await portal.addInvoice({ id: customerIds[2], statusSince: '2027-01-01' });
  const { changed, skipped } = await change({ customerIds, serviceStatus: 'active', listed });
  expect(idsOf(changed)).toEqual(customerIds.slice(0, 2));
  expect(skipped).toMatchObject([{ id: customerIds[2], reason: 'owes' }]);
  expect(await balances()).toEqual([2500, 2500, 2500]);
  expect(await checkBooks(portal.ctx.db)).toEqual([]);
});

test('one customer out of scope, or too many, refuses the whole change', async () => {
  const { portal, branch, addDebtor } = await useOffice();
  const own = await addDebtor();
  const other = await portal.addNewCustomer(await portal.addBranch({ name: 'South' }));
  const { api } = await portal.addAdmin([branch]);
  const statusOf = async (customerIds: string[]) =>
    (await api.post('/customers/status', { customerIds, serviceStatus: 'suspended' })).status;
  expect(await statusOf([own.id, other.id])).toBe(404);
  expect(await statusOf(Array(2001).fill(own.id))).toBe(422);
  expect(await statusOf([])).toBe(422);
  expect((await own.api.read('/home')).serviceStatus).toBe('active');
});
