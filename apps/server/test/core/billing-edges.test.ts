import { expect, test } from 'vitest';
import { transact } from '../../src/db/transact';
import { lockCustomer } from '../../src/modules/customers/lock';
import { issueAhead } from '../../src/modules/invoices/pay-ahead';
import { checkBooks } from '../../src/operations/check-books';
import { ok } from '../support/client';
import { usePortal } from '../support/use-portal';
import { useCustomer } from './use-cycle';

const JANUARY = '2027-01-10 2027-02-09 3100';
const FEBRUARY = '2027-02-10 2027-03-09 3100';
const MARCH = '2027-03-10 2027-04-09 3100';

test('cutting off credits the days already invoiced, as shown first, and nothing goes overdue', async () => {
  const { runOn, read, edit, invoices } = await useCustomer({ dueDay: 10 });
  await runOn('2027-01-06');
  expect(await read('/cut-off')).toMatchObject({
    total: -3100,
    credits: [{ periodStart: '2027-01-10', periodEnd: '2027-02-09', amount: 3100 }],
  });
  await edit({ serviceStatus: 'cut_off' });
  await runOn('2027-01-25');
  expect(await read()).toMatchObject({ balance: 0, overdue: false });
  expect(await invoices()).toMatchObject([{ status: 'paid', creditedFrom: '2027-01-10' }]);
});

test.each([
  ['credited, then voided', true, true],
  ['kept, then voided', false, true],
  ['credited', true, false],
])(
  'reconnecting bills the days of an invoice that was %s',
  async (_name, creditUnusedDays, voided) => {
    const { portal, runOn, read, edit, invoices, voidInvoice, billed } = await useCustomer({
      dueDay: 10,
    });
    await runOn('2027-01-06');
    await edit({ serviceStatus: 'cut_off', creditUnusedDays });
    if (voided) ok(await voidInvoice((await invoices())[0]));
    await runOn('2027-01-15');
    expect((await read('/reconnection')).total).toBe(2600);
    expect(ok(await edit({ serviceStatus: 'active' })).balance).toBe(2600);
    expect(await billed()).toEqual([JANUARY, '2027-01-15 2027-02-09 2600']);
    expect(await checkBooks(portal.ctx.db)).toEqual([]);
  },
);

test('a cut-off undone the same day leaves the balance as it was', async () => {
  const { runOn, edit } = await useCustomer({ dueDay: 10 });
  await runOn('2027-01-20');
  expect(ok(await edit({ serviceStatus: 'cut_off' })).balance).toBe(1000);
  expect(ok(await edit({ serviceStatus: 'active' })).balance).toBe(3100);
});

test.each([
  ['2027-03-20', 25, '2027-03-09', '2027-03-10', '2027-03-20 2027-03-24 554'],
  ['2027-01-20', 5, '2027-01-09', '2027-01-10', '2027-01-20 2027-02-04 1600'],
])(
  'with first due date %s, a change to due day %i bridges from it',
  async (firstDueDate, dueDay, before, issueDay, bridge) => {
    const { runOn, edit } = await useCustomer({ dueDay: 20, firstDueDate });
    expect(ok(await edit({ dueDay })).nextDueDate).toBe(firstDueDate);
    expect(await runOn(before)).toEqual([]);
    expect(await runOn(issueDay)).toEqual([bridge]);
  },
);

test('the first due date can change until it is billed', async () => {
  const { runOn, edit, read } = await useCustomer({ dueDay: 20 });
  ok(await edit({ dueDay: 10, firstDueDate: '2027-02-10' }));
  expect(await runOn('2027-01-31')).toEqual([FEBRUARY]);
  expect((await read()).firstDueDate).toBeNull();
  expect((await edit({ firstDueDate: '2027-03-10' })).body.fields.firstDueDate).toContain('billed');
});

test('voided months are billed again when staff say so, around one that was waived', async () => {
  const { runOn, invoices, voidInvoice } = await useCustomer({ dueDay: 10 });
  await runOn('2027-03-01');
  const [january, february, march] = await invoices();
  ok(await voidInvoice(february));
  ok(await voidInvoice(march, true));
  ok(await voidInvoice(january, true));
  expect((await runOn('2027-03-01')).sort()).toEqual([JANUARY, JANUARY, FEBRUARY, MARCH, MARCH]);
});

test('billing a month again does not bill the days spent cut off since', async () => {
  const { runOn, edit, invoices, voidInvoice } = await useCustomer({ dueDay: 10 });
  await runOn('2027-01-20');
  await edit({ serviceStatus: 'cut_off' });
  await runOn('2027-03-10');
  await edit({ serviceStatus: 'active' });
  ok(await voidInvoice((await invoices())[0], true));
  expect((await runOn('2027-03-11')).sort()).toEqual([
    '2027-01-10 2027-01-19 1000',
    JANUARY,
    MARCH,
  ]);
});

test("the days of staff's voided invoice are waived by default", async () => {
  const { portal, customer, runOn, voidInvoice } = await useCustomer({ dueDay: 10 });
  ok(
    await voidInvoice(
      await portal.addInvoice(customer, { periodStart: '2027-01-10', periodEnd: '2027-02-09' }),
    ),
  );
  expect(await runOn('2027-01-31')).toEqual(['2027-01-10 2027-02-09 2500', FEBRUARY]);
});

test('a mistyped year is refused at its field', async () => {
  const { portal, branch, customer, edit } = await useCustomer({ dueDay: 10 });
  const refused = ({ body }) => Object.keys(body.fields);
  const issue = fields =>
    portal.owner.post('/invoices', {
      customerId: customer.id,
      amount: 1,
      dueDate: '2027-01-10',
      ...fields,
    });
  expect(refused(await issue({ periodStart: '2027-01-10', periodEnd: '2072-02-09' }))).toEqual([
    'periodEnd',
  ]);
  expect(refused(await issue({ periodStart: '2072-01-10', periodEnd: '2072-02-09' }))).toEqual([
    'periodStart',
  ]);
  expect(refused(await issue({ dueDate: '2072-01-10' }))).toEqual(['dueDate']);
  expect(refused(await edit({ firstDueDate: '2072-01-10' }))).toEqual(['firstDueDate']);
  const late = {
    name: 'Late',
    branchId: branch.id,
    planId: branch.plan.id,
    dueDay: 10,
    firstDueDate: '2072-01-10',
  };
  expect(refused(await portal.owner.post('/customers', late))).toEqual(['firstDueDate']);
  ok(await issue({ periodStart: '2027-01-10', periodEnd: '2028-02-09' }));
});

test('a change of currency keeps what each price reads, or is refused', async () => {
  const portal = await usePortal();
  const branch = await portal.addBranch({ monthlyPrice: 1_500_000 });
  const { id } = await portal.addNewCustomer(branch, { name: 'Own Price', monthlyPrice: 1250 });
  const change = currency => portal.owner.patch(`/branches/${branch.id}`, { currency });
  expect((await change('CLP')).body.fields.currency).toContain('Own Price');
  ok(await portal.owner.patch(`/customers/${id}`, { monthlyPrice: 1200 }));
  ok(await change('CLP'));
  expect(await portal.owner.read(`/customers/${id}`)).toMatchObject({
    monthlyPrice: 12,
    plan: { monthlyPrice: 15_000 },
  });
  ok(await change('KWD'));
  expect((await portal.owner.read(`/customers/${id}`)).plan.monthlyPrice).toBe(15_000_000);
  ok(await portal.owner.post('/credits', { customerId: id, amount: 5, reason: 'Welcome' }));
  expect((await change('USD')).status).toBe(422);
});

test('a plan change from today bills the difference that was shown, and a cut-off credits the new price', async () => {
  const { portal, branch, runOn, read, edit } = await useCustomer({ dueDay: 10 });
  const plan = { branchId: branch.id, name: 'Fibre 300', speedMbps: 300, monthlyPrice: 6200 };
  const { id: planId } = ok(await portal.owner.post('/plans', plan));
  await runOn('2027-01-20');
  expect((await read(`/plan-change?planId=${planId}`)).total).toBe(2100);
  expect(ok(await edit({ planId, prorate: true })).balance).toBe(5200);
  await runOn('2027-01-25');
  expect((await read('/cut-off')).total).toBe(-3200);
  expect(await checkBooks(portal.ctx.db)).toEqual([]);
});

test("a customer's own price is billed and shown, and each new price is announced", async () => {
  const portal = await usePortal();
  const branch = await portal.addBranch();
  const own = await portal.addCustomer(branch, { dueDay: 10 });
  const other = await portal.addCustomer(branch, { dueDay: 10 });
  ok(await portal.owner.patch(`/customers/${own.id}`, { monthlyPrice: 2000 }));
  ok(await portal.owner.patch(`/plans/${branch.plan.id}`, { monthlyPrice: 3000 }));
  const told = async ({ api }) =>
    (await api.read('/notifications')).items.map(notice => notice.body);
  expect(await told(own)).toEqual(['Your service now costs $20.00 a month.']);
  expect(await told(other)).toEqual(['Your service now costs $30.00 a month.']);
  await portal.runJobs();
  expect(await own.api.read('/home')).toMatchObject({
    balance: 2000,
    plan: { monthlyPrice: 2000 },
  });
});

test('months issued ahead go back to the cycle when their transfer is rejected', async () => {
  const portal = await usePortal();
  const customer = await portal.addCustomer(await portal.addBranch(), { dueDay: 10 });
  const { db, clock } = portal.ctx;
  expect((await customer.api.read('/months-ahead')).charges).toHaveLength(12);
  await transact(db, async trx =>
    issueAhead(trx, clock.now(), await lockCustomer(trx, customer.id, 'all'), 3),
  );
  const { id, amount } = await portal.addTransfer(customer);
  expect(amount).toBe(7500);
  ok(await portal.owner.post(`/payments/${id}/reject`, { reason: 'Not received' }));
  expect((await customer.api.read('/home')).balance).toBe(2500);
  expect((await customer.api.read('/months-ahead')).charges[0].periodStart).toBe('2027-02-10');
  expect(await checkBooks(db)).toEqual([]);
});

test('an edit made on an outdated record is refused, naming what changed, and can be sent twice', async () => {
  const portal = await usePortal();
  const branch = await portal.addBranch();
  const customer = await portal.addNewCustomer(branch);
  const admin = await portal.addAdmin([branch]);
  for (const [path, field, seen, theirs, mine] of [
    [`/plans/${branch.plan.id}`, 'monthlyPrice', 2500, 1800, 3000],
    [`/branches/${branch.id}`, 'bankAccount', branch.bankAccount, '111', '222'],
    [`/customers/${customer.id}`, 'dueDay', 28, 5, 6],
    [`/staff/${admin.id}`, 'displayName', 'Sample Admin', 'One', 'Other'],
  ]) {
    const edit = value => portal.owner.patch(path, { [field]: value, expected: { [field]: seen } });
    ok(await edit(theirs));
    ok(await edit(theirs));
    const { status, body } = await edit(mine);
    expect([status, body.code, Object.keys(body.fields)]).toEqual([409, 'outdated', [field]]);
  }
});
