import { expect, test } from 'vitest';
import { ok } from '../support/client';
import { samplePhoto } from '../support/seeding';
import { useDebtor } from '../support/use-portal';
import { statementOf, uploadForm } from '../access/world';
import { balancesOf, expectSoundBooks, record, sendRecord } from './support';

test('cash is approved at once in the name of who took it, with a receipt and a notice', async () => {
  const { portal, owner, branch, customer, invoice } = await useDebtor();
  const cashier = await portal.addAdmin([branch], { displayName: 'Sample Cashier' });
  const payment = await record(cashier.api, customer, { paidOn: '2027-01-05' });
  expect(payment).toMatchObject({
    method: 'cash',
    status: 'approved',
    paidOn: '2027-01-05',
    transferDate: null,
    reviewedBy: cashier.id,
    review: { reviewerName: 'Sample Cashier' },
    invoices: [{ id: invoice.id, status: 'paid', appliedAmount: 2500 }],
    receipt: { voided: false },
  });
  const [notice] = (await customer.api.read('/notifications')).items;
  expect(notice.kind).toBe('payment_approved');
  const counter = await owner.read(`/customers/${customer.id}/counter`);
  expect(counter).toMatchObject({ balance: 0, approvedToday: [{ id: payment.id }] });

  // Staff have no cap, and need no photo for a transfer.
  await record(owner, customer, { method: 'transfer', amount: 90_000 });
  expect(await balancesOf(portal, customer)).toEqual([-90_000]);
  await expectSoundBooks(portal);
});

test('a bad amount, date, method or picture is refused at its field, and records nothing', async () => {
  const { portal, owner, customer } = await useDebtor();
  const mistakes = [
    ...['0', '-5', '25.5', 'abc', '', '9'.repeat(14)].map(amount => ({ amount })),
    ...['2027-01-07', '2026-11-06', '2027-02-30', 'today'].map(paidOn => ({ paidOn })),
    { method: 'card' },
    { bankReference: 'x'.repeat(41) },
    { monthsAhead: 13 },
    { photo: Buffer.from('not a picture') },
  ];
  for (const mistake of mistakes) {
    const { status, body } = await sendRecord(owner, customer, mistake);
    expect([status, Object.keys(body.fields)]).toEqual([422, Object.keys(mistake)]);
  }
  expect((await owner.post('/payments/record', { amount: 2500 })).status).toBe(422);
  expect(await balancesOf(portal, customer)).toEqual([2500]);
});

test('of two cashiers who saw the same account, the second is told that it changed', async () => {
  const { portal, owner, customer } = await useDebtor();
  await record(owner, customer);
  const { version } = await owner.read(`/customers/${customer.id}/counter`);
  // A month paid ahead leaves the balance at zero, so the balance alone would not tell.
  const send = () => sendRecord(owner, customer, { monthsAhead: 1, expectedVersion: version });
  const replies = await Promise.all([send(), send()]);
  expect(replies.map(reply => reply.body.code).sort()).toEqual(['account_changed', undefined]);
  expect(await balancesOf(portal, customer)).toEqual([0]);
});

test('a transfer that is already under review is shown, refused on request, or else flagged', async () => {
  const { portal, owner, customer } = await useDebtor();
  const pending = await portal.addTransfer(customer);
  const { unsettled } = await owner.read(`/customers/${customer.id}/counter`);
  expect(unsettled).toMatchObject([{ id: pending.id }]);

  const same = { method: 'transfer', bankReference: pending.bankReference.toLowerCase() };
  const refused = await sendRecord(owner, customer, { ...same, refuseDuplicate: true });
  expect(refused).toMatchObject({ status: 409, body: { code: 'possible_duplicate' } });
  expect(refused.body.message).toContain('Sample Customer');
  expect(await balancesOf(portal, customer)).toEqual([2500]);
  expect((await record(owner, customer, same)).possibleDuplicate).toBe(true);
  await expectSoundBooks(portal);
});

test("another customer's picture is caught as it is in review", async () => {
  const { portal, owner, branch, customer } = await useDebtor();
  const careful = { method: 'transfer', photo: await samplePhoto(), refuseDuplicate: true };
  const first = await record(owner, customer, careful);
  expect((await owner.get(`/payments/${first.id}/photo`)).status).toBe(200);
  const other = await portal.addNewCustomer(branch);
  expect((await sendRecord(owner, other, careful)).body.code).toBe('possible_duplicate');
});

test('reconnecting bills the days shown, and the same payment pays them', async () => {
  const { portal, owner, customer } = await useDebtor();
  await portal.setClock('2027-02-10T15:00:00Z');
  await portal.runJobs();
  ok(await owner.patch(`/customers/${customer.id}`, { serviceStatus: 'cut_off' }));
  const { balance, reconnection } = await owner.read(`/customers/${customer.id}/counter`);
  expect(reconnection.total).toBeGreaterThan(0);
  const amount = balance + reconnection.total;
  const payment = await record(owner, customer, { amount, activateService: true });
  expect(payment).toMatchObject({
    unappliedAmount: 0,
    review: { serviceStatus: 'active', balance: 0 },
  });
  await expectSoundBooks(portal);
});

test('months ahead are paid after older debts, and a reversal gives them back to the cycle', async () => {
  const { portal, owner, customer, invoice } = await useDebtor();
  const payment = await record(owner, customer, { amount: 9000, monthsAhead: 3 });
  expect(payment.invoices.map((each: any) => [each.dueDate, each.remaining])).toEqual([
    [invoice.dueDate, 0],
    ['2027-01-28', 0],
    ['2027-02-28', 0],
    ['2027-03-28', 1000],
  ]);
  ok(await owner.post(`/payments/${payment.id}/reverse`, { reason: 'Forged note' }));
  expect(await balancesOf(portal, customer)).toEqual([2500]);
  const { monthsAhead } = await owner.read(`/customers/${customer.id}/counter`);
  expect(monthsAhead.charges[0].periodStart).toBe('2027-01-28');
  await expectSoundBooks(portal);
});

test("a bank line joins a recorded transfer, before or after it, and never cash or a terminal's slip", async () => {
  const { portal, owner, branch, customer } = await useDebtor();
  await record(owner, customer, { method: 'transfer', bankReference: 'TRX-100001' });
  await record(owner, customer, { method: 'cash', bankReference: 'TRX-100002' });
  const file = statementOf('TRX-100001', 'TRX-100002', 'TRX-100003', 'TRX-100004');
  ok(await owner.post('/statements', uploadForm({ branchId: branch.id, file })));
  await record(owner, customer, { method: 'transfer', bankReference: 'TRX-100003' });
  await record(owner, customer, { method: 'terminal', bankReference: 'TRX-100004' });
  const { items } = await owner.read(`/deposits?branchId=${branch.id}`);
  expect(items.map((deposit: any) => deposit.text).sort()).toEqual(['TRX-100002', 'TRX-100004']);
  expect(await balancesOf(portal, customer)).toEqual([-7500]);
});

test('a screenshot of money that was already credited from the statement is questioned', async () => {
  const { owner, branch, customer } = await useDebtor();
  const file = statementOf('Deposit at a branch office');
  ok(await owner.post('/statements', uploadForm({ branchId: branch.id, file })));
  const [deposit] = (await owner.read(`/deposits?branchId=${branch.id}`)).items;
  ok(await owner.post(`/deposits/${deposit.id}/record`, { customerId: customer.id }));
  const careful = { method: 'transfer', bankReference: 'TRX-804211', refuseDuplicate: true };
  const again = await sendRecord(owner, customer, { ...careful, paidOn: '2027-01-05' });
  expect(again.body.code).toBe('possible_duplicate');
  await record(owner, customer, { ...careful, paidOn: '2026-12-05' });
});
