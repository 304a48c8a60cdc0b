import { expect, test } from 'vitest';
import { usePortal } from '../support/use-portal';

/** A New York customer who owes 25.00 on 17 March 2027, three days after the clocks go forward. */
async function useReminded() {
  const portal = await usePortal({ now: '2027-03-10T15:00:00Z' });
  const customer = await portal.addCustomer(
    await portal.addBranch({ timezone: 'America/New_York' }),
  );
  await portal.addInvoice(customer, { dueDate: '2027-03-17' });
  async function remindersAt(instant, headers) {
    await portal.setClock(instant);
    await Promise.all([portal.runJobs(), portal.runJobs()]);
    const { body } = await customer.api.get('/notifications', headers);
    return body.items.filter(notice => notice.kind === 'reminder');
  }
  return { portal, customer, remindersAt };
}

test('a reminder goes out once, from 09:00 branch time, on the day that daylight saving starts', async () => {
  const { remindersAt } = await useReminded();
  expect(await remindersAt('2027-03-14T12:59:00Z')).toEqual([]);
  expect(await remindersAt('2027-03-14T13:00:00Z')).toMatchObject([
    { body: '$25.00 is due on March 17, 2027.' },
  ]);
  expect(await remindersAt('2027-03-14T14:00:00Z')).toHaveLength(1);
});

test('the steps are 3, 1 and 0 days, and one whose day has passed is skipped', async () => {
  const { remindersAt } = await useReminded();
  expect(await remindersAt('2027-03-15T15:00:00Z')).toEqual([]);
  await remindersAt('2027-03-16T15:00:00Z');
  await remindersAt('2027-03-17T15:00:00Z');
  expect((await remindersAt('2027-03-18T15:00:00Z')).map(notice => notice.reminderKey)).toEqual([
    '2027-03-17:0',
    '2027-03-17:1',
  ]);
});

test('two invoices due on one day give one reminder, which mentions a transfer under review', async () => {
  const { portal, customer, remindersAt } = await useReminded();
  await portal.addInvoice(customer, { dueDate: '2027-03-17' });
  await portal.addTransfer(customer);
  expect(
    await remindersAt('2027-03-14T15:00:00Z', { 'accept-language': 'es-MX,en;q=0.5' }),
  ).toMatchObject([
    {
      body: 'Tu pago de $50.00 vence el 17 de marzo de 2027. Tu transferencia está en revisión.',
    },
  ]);
});

test('nobody is reminded who owes nothing or turned reminders off', async () => {
  const paid = await useReminded();
  await paid.portal.addApprovedTransfer(paid.customer);
  expect(await paid.remindersAt('2027-03-14T15:00:00Z')).toEqual([]);
  const silent = await useReminded();
  await silent.customer.api.patch('/me', { remindersOn: false });
  expect(await silent.remindersAt('2027-03-14T15:00:00Z')).toEqual([]);
});

test('the inbox counts unread notices until they are marked', async () => {
  const { customer, remindersAt } = await useReminded();
  const [reminder] = await remindersAt('2027-03-14T15:00:00Z');
  expect((await customer.api.read('/home')).unreadCount).toBe(2);
  await customer.api.post('/notifications/read', { ids: [reminder.id] });
  expect((await customer.api.read('/notifications')).unreadCount).toBe(1);
  await customer.api.post('/notifications/read');
  expect((await customer.api.read('/home')).unreadCount).toBe(0);
});
