import { expect, test } from 'vitest';
import { transact } from '../../src/db/transact';
import { insertCustomer } from '../../src/modules/enrolment/insert-customer';
import { START } from '../support/portal';
import { usePortal } from '../support/use-portal';
import { useCustomer } from './use-cycle';

test.each([
  ['2027-02-06', '2027-02-23', '2027-03-05 2027-04-04 3100'],
  ['2028-02-06', '2028-02-24', '2028-03-05 2028-04-04 3100'],
  ['2027-12-06', '2027-12-26', '2028-01-05 2028-02-04 3100'],
])(
  "with due day 5, a customer of %s is invoiced when the branch's %s begins",
  async (created, issueDay, invoice) => {
    const { runOn } = await useCustomer({ dueDay: 5 }, { now: `${created}T15:00:00Z` });
    expect(await runOn(issueDay, '04:59')).toEqual([]);
    expect(await runOn(issueDay, '05:00')).toEqual([invoice]);
    expect(await runOn(issueDay, '23:00')).toEqual([invoice]);
  },
);

test('the job catches up after downtime, and does not issue a voided invoice again', async () => {
  const { portal, runOn, invoices } = await useCustomer({ dueDay: 28 });
  const all = [
    '2027-01-28 2027-02-27 3100',
    '2027-02-28 2027-03-27 3100',
    '2027-03-28 2027-04-27 3100',
  ];
  expect(await runOn('2027-03-20')).toEqual(all);
  await portal.owner.post(`/invoices/${(await invoices())[2].id}/void`, { reason: 'Free month' });
  expect(await runOn('2027-03-21')).toEqual(all);
});

test('six runs at once give 4,000 customers one invoice each, with no gap in the numbers', async () => {
  const portal = await usePortal();
  const branch = await portal.addBranch();
  const draft = {
    branchId: branch.id,
    planId: branch.plan.id,
    dueDay: 10,
    serviceStatus: 'active',
    pinHash: '',
    firstDueDate: '2027-01-10',
  };
  await transact(portal.ctx.db, async trx => {
    for (let index = 0; index < 4000; index++)
      await insertCustomer(trx, START, '2027-01-06', { ...draft, name: `Customer ${index}` });
  });
  await Promise.all(Array.from({ length: 6 }, portal.runJobs));
  const rows = await portal.ctx.db
    .selectFrom('invoices')
    .select(['customerId', 'number'])
    .orderBy('number')
    .execute();
  expect(rows.map(row => row.number)).toEqual(
    Array.from({ length: 4000 }, (_, index) => `N-${String(index + 1).padStart(6, '0')}`),
  );
  expect(new Set(rows.map(row => row.customerId)).size).toBe(4000);
});

test('a new price and due day affect only later invoices, through one prorated bridge', async () => {
  const { portal, branch, runOn, edit } = await useCustomer({ dueDay: 10 });
  await runOn('2027-01-06');
  await edit({ dueDay: 20 });
  await portal.owner.patch(`/plans/${branch.plan.id}`, { monthlyPrice: 6200 });
  expect(await runOn('2027-02-10')).toEqual([
    '2027-01-10 2027-02-09 3100',
    '2027-02-10 2027-02-19 2000',
    '2027-02-20 2027-03-19 6200',
  ]);
});

test('the job steps over a period that staff billed, and bills it after all if staff void it and say so', async () => {
  const { portal, customer, runOn } = await useCustomer({ dueDay: 28 });
  const period = { periodStart: '2027-01-28', periodEnd: '2027-02-27' };
  const invoice = await portal.addInvoice(customer, period);
  const again = await portal.owner.post('/invoices', {
    customerId: customer.id,
    amount: 1,
    dueDate: '2027-02-27',
    periodStart: '2027-02-27',
    periodEnd: '2027-03-05',
  });
  expect(again).toMatchObject({
    status: 422,
    body: { fields: { periodStart: expect.stringContaining(invoice.number) } },
  });
  expect(await runOn('2027-01-20')).toEqual(['2027-01-28 2027-02-27 2500']);
  await portal.owner.post(`/invoices/${invoice.id}/void`, {
    reason: 'Wrong price',
    billAgain: true,
  });
  expect(await runOn('2027-01-21')).toEqual([
    '2027-01-28 2027-02-27 2500',
    '2027-01-28 2027-02-27 3100',
  ]);
});

test('a suspended customer is billed, days spent cut off are not, and reconnecting bills what was shown', async () => {
  const { portal, customer, runOn, edit, billed } = await useCustomer({
    dueDay: 10,
    serviceStatus: 'suspended',
  });
  await runOn('2027-01-20');
  await edit({ serviceStatus: 'cut_off' });
  expect(await runOn('2027-03-31')).toEqual(['2027-01-10 2027-02-09 3100']);
  const preview = await portal.owner.read(`/customers/${customer.id}/reconnection`);
  expect(preview).toMatchObject({
    total: 1000,
    charges: [{ periodStart: '2027-03-31', periodEnd: '2027-04-09' }],
  });
  await edit({ serviceStatus: 'active' });
  expect((await billed()).slice(1)).toEqual(['2027-03-31 2027-04-09 1000']);
  expect((await runOn('2027-03-31')).slice(2)).toEqual(['2027-04-10 2027-05-09 3100']);
});

test('reconnecting within a period whose days were not credited bills nothing', async () => {
  const { runOn, edit } = await useCustomer({ dueDay: 10 });
  await runOn('2027-01-12');
  await edit({ serviceStatus: 'cut_off', creditUnusedDays: false });
  await runOn('2027-01-15');
  await edit({ serviceStatus: 'active' });
  expect(await runOn('2027-01-31')).toEqual([
    '2027-01-10 2027-02-09 3100',
    '2027-02-10 2027-03-09 3100',
  ]);
});

test('a cut-off after downtime still bills the days that were served', async () => {
  const { portal, edit, billed } = await useCustomer({ dueDay: 10 });
  await portal.setClock('2027-01-15T15:00:00Z');
  await edit({ serviceStatus: 'cut_off' });
  expect(await billed()).toEqual(['2027-01-10 2027-01-14 500']);
});

test('overdue starts on the due date + 5 days, in the branch', async () => {
  const { portal, customer, runOn } = await useCustomer({ dueDay: 10 });
  const overdue = async () => [
    (await portal.owner.read('/dashboard')).overdueCustomers,
    (await portal.owner.read('/customers?filter=overdue')).items.map(row => row.id),
  ];
  await runOn('2027-01-15', '04:59');
  expect(await overdue()).toEqual([0, []]);
  await runOn('2027-01-15', '05:00');
  expect(await overdue()).toEqual([1, [customer.id]]);
});
