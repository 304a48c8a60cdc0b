import { expect, test } from 'vitest';
import { branding } from '../../src/db/migrations/012-branding';
import { transact } from '../../src/db/transact';
import { usePortal } from '../support/use-portal';

test("a payment has its branch's day, which the upgrade also gives to earlier ones", async () => {
  const portal = await usePortal({ now: '2027-03-13T12:00:00Z' });
  const { db } = portal.ctx;
  const customers = [];
  for (const timezone of ['America/New_York', 'Asia/Kathmandu'])
    customers.push(await portal.addCustomer(await portal.addBranch({ timezone })));
  // Half past eleven at night in New York, either side of the change to summer time, then an hour on.
  for (const now of ['2027-03-14T04:30:00Z', '2027-03-15T03:30:00Z', '2027-03-15T04:30:00Z']) {
    await portal.setClock(now);
    for (const customer of customers) {
      await portal.addInvoice(customer);
      await portal.addApprovedTransfer(customer);
    }
  }
  const daysOf = async ({ api }: any) =>
    (await api.read('/payments')).items.map((payment: any) => payment.createdOn);
  const days = [
    ['2027-03-15', '2027-03-14', '2027-03-13'],
    ['2027-03-15', '2027-03-15', '2027-03-14'],
  ];
  expect(await Promise.all(customers.map(daysOf))).toEqual(days);

  await db.updateTable('payments').set({ createdOn: '2000-01-01' }).execute();
  await transact(
    db,
    branding.find(step => typeof step === 'function')!,
  );
  expect(await Promise.all(customers.map(daysOf))).toEqual(days);
});
