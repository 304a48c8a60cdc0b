import { plannedReminders } from '@portal/contract';
import { expect, test } from 'vitest';
import { ok } from '../support/client';
import { idsOf, noticesOf, useOffice } from './support';

test('clearing the late invoice is enough to be reconnected, while next month’s is out', async () => {
  const { portal, owner, addDebtor, edit } = await useOffice();
  const customer = await addDebtor({ dueDay: 16 });
  await portal.runJobs();
  await edit(customer, { serviceStatus: 'suspended' });
  expect(await customer.api.read('/home')).toMatchObject({
    balance: 5000,
    arrears: 2500,
    statusCause: 'unpaid',
  });
  expect(await noticesOf(customer, 'status_changed')).toMatchObject([
    { body: 'Your internet service has been suspended. Pay $25.00 to be reconnected.' },
  ]);
  expect((await owner.read('/reconnections')).total).toBe(0);

  await portal.addApprovedTransfer(customer, { amount: 2500 });
  expect(await customer.api.read('/home')).toMatchObject({ balance: 2500, arrears: 0 });
  for (const list of ['/customers?filter=reconnect', '/worklist?list=reconnect', '/reconnections'])
    expect(idsOf((await owner.read(list)).items), list).toEqual([customer.id]);
  expect((await owner.read('/dashboard')).awaitingReconnection).toBe(1);

  // The day after the next due date, they are in arrears again.
  await portal.setClock('2027-01-17T05:00:00Z');
  expect((await owner.read('/reconnections')).total).toBe(0);
});

test('only someone who is off for not paying waits to be reconnected', async () => {
  const { portal, owner, branch, addDebtor, edit, credit } = await useOffice();
  const movedAway = await portal.addNewCustomer(branch);
  expect(await edit(movedAway, { serviceStatus: 'cut_off' })).toMatchObject({ statusCause: null });
  await portal.addNewCustomer(branch, { serviceStatus: 'suspended' });
  const waiting = { serviceStatus: 'suspended', statusCause: 'not_installed' };
  expect(await portal.addNewCustomer(branch, waiting)).toMatchObject(waiting);
  const travelling = await addDebtor();
  await edit(travelling, { serviceStatus: 'suspended', statusCause: 'on_request' });
  await credit(travelling, 2500);
  const leaver = await addDebtor();
  await edit(leaver, { serviceStatus: 'cut_off' });
  await credit(leaver, 2500);
  expect(idsOf((await owner.read('/reconnections')).items)).toEqual([leaver.id]);

  // Saying why changes nothing else, and tells the customer nothing new.
  await edit(leaver, { statusCause: 'left' });
  expect((await owner.read('/customers?filter=reconnect')).items).toEqual([]);
  expect(await noticesOf(leaver, 'status_changed')).toHaveLength(1);
  expect(await edit(leaver, { serviceStatus: 'active' })).toMatchObject({ statusCause: null });
});

test('what is late and what is coming are told apart, and overdue is told once', async () => {
  const { portal, branch, jobsAt } = await useOffice();
  const { code } = await portal.addCustomer(branch, { dueDay: 20 });
  const noticesAt = async (instant: string, kind: string) => {
    await jobsAt(instant);
    const notices = await noticesOf({ api: await portal.signIn(code) }, kind);
    return notices.map((notice: any) => notice.body);
  };
  const overdue = ['$25.00 is late, since January 20, 2027. Pay it to keep your service on.'];
  expect(await noticesAt('2027-01-24T15:00:00Z', 'overdue')).toEqual([]);
  expect(await noticesAt('2027-01-25T13:59:00Z', 'overdue')).toEqual([]);
  expect(await noticesAt('2027-01-25T14:00:00Z', 'overdue')).toEqual(overdue);
  expect(await noticesAt('2027-02-17T15:00:00Z', 'reminder')).toEqual([
    '$25.00 is already late. $25.00 is due on February 20, 2027.',
  ]);
  expect(await noticesAt('2027-02-26T15:00:00Z', 'overdue')).toEqual(overdue);
});

test('a phone that saw Home once plans the reminders that the server then sends', async () => {
  const { portal, branch, credit, jobsAt } = await useOffice();
  const customer = await portal.addCustomer(branch, { dueDay: 8 });
  await credit(customer, 3000);
  await portal.runJobs();
  const plan = plannedReminders(await customer.api.read('/home')).slice(0, 6);
  expect(plan[0]).toMatchObject({ day: '2027-02-05', coming: 2000, foreseen: true });
  for (const { day } of plan) await jobsAt(`${day}T14:00:00Z`);
  const signedIn = { api: await portal.signIn(customer.code) };
  const [, february] = await noticesOf(signedIn, 'invoice_issued');
  expect(february.body).toMatch(/partly paid from your credit. \$20.00 is due on February 8/);
  const sent = await noticesOf(signedIn, 'reminder');
  expect(sent.map((notice: any) => notice.reminderKey).reverse()).toEqual(
    plan.map(step => step.key),
  );
  expect(sent.at(-1).body).toBe('$20.00 is due on February 8, 2027.');
});

test('paid-through stops before the first day that is unpaid, unbilled or given back', async () => {
  const { portal, branch, edit } = await useOffice();
  const customer = await portal.addCustomer(branch, { dueDay: 10 });
  const paidThrough = async () => (await customer.api.read('/home')).paidThrough;
  async function payFor(periodStart: string, periodEnd: string) {
    const { id } = await portal.addInvoice(customer, { periodStart, periodEnd });
    await portal.addApprovedTransfer(customer, { amount: 2500, invoiceIds: [id] });
  }
  await portal.runJobs();
  await payFor('2027-02-10', '2027-03-09');
  expect(await paidThrough()).toBeNull();
  await portal.addApprovedTransfer(customer);
  expect(await paidThrough()).toBe('2027-03-09');
  await payFor('2027-06-10', '2027-07-09');
  expect(await paidThrough()).toBe('2027-03-09');
  await portal.setClock('2027-01-20T15:00:00Z');
  await edit(customer, { serviceStatus: 'cut_off', statusCause: 'left' });
  expect(await paidThrough()).toBe('2027-01-19');
});

test('Home says when a transfer was rejected, and not only when it was recorded', async () => {
  const { portal, owner, addDebtor } = await useOffice();
  const customer = await addDebtor();
  const { id } = await portal.addTransfer(customer);
  await portal.setClock('2027-01-22T15:00:00Z');
  ok(await owner.post(`/payments/${id}/reject`, { reason: 'Not on the statement' }));
  expect((await customer.api.read('/home')).recentPayments).toMatchObject([
    { label: 'rejected', reviewedAt: '2027-01-22T15:00:00.000Z' },
  ]);
});

test('the calendar file has each open due date, then every month, with an alarm at each step', async () => {
  const { portal, owner, branch, edit } = await useOffice();
  ok(await owner.patch('/portal', { providerName: 'Fibre; North, South' }));
  const customer = await portal.addCustomer(branch, { dueDay: 10 });
  await portal.runJobs();
  const lines = async (start: RegExp) =>
    String(await customer.api.read('/home/calendar'))
      .split('\r\n')
      .filter(line => start.test(line));
  expect(await lines(/^(DTSTART|RRULE)/)).toEqual([
    'DTSTART;VALUE=DATE:20270110',
    'DTSTART;VALUE=DATE:20270210',
    'RRULE:FREQ=MONTHLY',
  ]);
  expect((await lines(/^TRIGGER/)).slice(0, 3)).toEqual([
    'TRIGGER;RELATED=START:-P2DT15H',
    'TRIGGER;RELATED=START:-PT15H',
    'TRIGGER;RELATED=START:PT9H',
  ]);
  expect(await lines(/^SUMMARY/)).toContain(
    'SUMMARY:Internet payment due: Fibre\\; North\\, South',
  );

  await edit(customer, { dueDay: 20 });
  expect((await lines(/^DTSTART/)).map(line => line.slice(-4))).toEqual(['0110', '0210', '0220']);
  await edit(customer, { serviceStatus: 'cut_off' });
  expect((await customer.api.get('/home/calendar')).body.code).toBe('no_due_dates');
});

test('anyone may read the phones of active branches that have one', async () => {
  const { portal, owner } = await useOffice();
  await portal.addBranch({ name: 'Silent', phone: null });
  const closed = await portal.addBranch({ name: 'Closed' });
  ok(await owner.patch(`/branches/${closed.id}`, { active: false }));
  expect(await portal.stranger.read('/branch-phones')).toEqual({
    items: [{ name: 'North', phone: '+1 555 0100' }],
  });
});
