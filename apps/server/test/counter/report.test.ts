import { expect, test } from 'vitest';
import { ok } from '../support/client';
import { useDebtor } from '../support/use-portal';
import { record } from './support';
import { expectTiesOut } from './tie-out';

const reason = 'A mistake';

/** Everything is done on 6 January, and some of it is undone late on the 7th, branch time. */
async function useTwoDays() {
  const { portal, owner, branch, customer, invoice } = await useDebtor();
  const cashier = await portal.addAdmin([branch], { displayName: 'Sample Cashier' });
  const saver = await portal.addNewCustomer(branch, { name: '=Saver' });
  await portal.addInvoice(customer, { amount: 4000, dueDate: '2026-11-20' });
  const cash = await record(cashier.api, customer, { amount: 1000 });
  await record(owner, saver, { method: 'terminal', amount: 900 });
  const entry = { customerId: saver.id, reason };
  const credit = ok(await owner.post('/credits', { ...entry, amount: 70 }));
  const refund = ok(await owner.post('/refunds', { ...entry, amount: 300 }));
  const abroad = await portal.addBranch({ name: 'Abroad', currency: 'CLP' });
  await record(owner, await portal.addNewCustomer(abroad), { amount: 15_000 });

  await portal.setClock('2027-01-08T04:30:00Z');
  ok(await owner.post(`/payments/${cash.id}/reverse`, { reason }));
  ok(await owner.post(`/invoices/${invoice.id}/void`, { reason }));
  ok(await owner.post(`/refunds/${refund.id}/cancel`, { reason }));
  ok(await owner.post(`/credits/${credit.id}/cancel`, { reason }));
  await record(owner, customer, { amount: 500 });
  return { portal, owner, branch, customer, cashier };
}

const dollars = (report: any) => report.currencies.find((each: any) => each.currency === 'USD');

test('each movement counts on its own day, and every figure is the sum of its rows', async () => {
  const { owner, cashier } = await useTwoDays();
  const first = await expectTiesOut(owner, 'from=2027-01-06&to=2027-01-06', 1);
  expect(first.currencies).toHaveLength(2);
  expect(dollars(first)).toMatchObject({
    openingDebt: 0,
    movements: { invoiced: 6500, creditGiven: 70, collected: 1900, refunded: 300, reversed: 0 },
    closingDebt: 4830,
    byMethod: [
      { method: 'terminal', amount: 900 },
      { method: 'cash', amount: 700 },
    ],
    byStaff: [{ staffId: cashier.id, name: 'Sample Cashier', amount: 1000 }, { amount: 600 }],
  });
  expect(dollars(await expectTiesOut(owner, '', 50))).toMatchObject({
    openingDebt: 4830,
    movements: { voided: 2500, creditCancelled: 70, reversed: 1000, refundCancelled: 300 },
    closingDebt: 2600,
    debts: { notDue: 0, upTo30: 0, upTo60: 3500 },
    creditHeld: 900,
  });
  expect(dollars(await expectTiesOut(owner, 'from=2027-01-01&to=2027-01-31', 2)).byDay).toEqual([
    { day: '2027-01-06', amount: 1600 },
    { day: '2027-01-07', amount: -200 },
  ]);
  const backwards = await owner.get('/report?from=2027-01-07&to=2027-01-06');
  expect(backwards.body.fields).toHaveProperty('to');
});

test("a figure's rows export as CSV, with names as text and amounts as numbers", async () => {
  const { owner } = await useTwoDays();
  const csv = await owner.read('/report/export?figure=takings&currency=USD&to=2027-01-06');
  expect(String(csv).trim().split('\r\n')).toEqual([
    'Date,Type,Customer,Detail,Method,Staff,Amount,Currency',
    '2027-01-06,Collected,Sample Customer,N-R000001,Cash,Sample Cashier,10.00,USD',
    "2027-01-06,Collected,'=Saver,N-R000002,Card terminal,Sample Owner,9.00,USD",
    "2027-01-06,Refunded,'=Saver,A mistake,Cash,Sample Owner,-3.00,USD",
  ]);
});

test("the dashboard's count and amount leave out the same reversed payment", async () => {
  const { owner, branch, customer } = await useTwoDays();
  const mistake = await record(owner, customer, { amount: 123 });
  ok(await owner.post(`/payments/${mistake.id}/reverse`, { reason }));
  const { todayCollections } = await owner.read(`/dashboard?branchId=${branch.id}`);
  expect(todayCollections).toMatchObject([{ amount: -200, count: 1, reversals: 1, refunds: 1 }]);
  expect(dollars(await owner.read('/report')).takings).toBe(-200);
});
