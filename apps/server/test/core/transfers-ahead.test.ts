import { expect, test } from 'vitest';
import { ok } from '../support/portal';
import { useDebtor, usePortal } from '../support/use-portal';

const statuses = async ({ api }) =>
  (await api.read('/invoices')).items.map(invoice => invoice.status);

test('with nothing owed, months ahead are issued with the transfer and count towards its cap', async () => {
  const portal = await usePortal();
  const customer = await portal.addCustomer(await portal.addBranch());
  for (const [fields, field] of [
    [{ amount: 2500 }, 'amount'],
    [{ amount: 15_001, monthsAhead: 2 }, 'amount'],
    [{ amount: 2500, monthsAhead: 13 }, 'monthsAhead'],
    [{ amount: 2500, monthsAhead: -1 }, 'monthsAhead'],
    [{ amount: 2500, monthsAhead: 1.5 }, 'monthsAhead'],
    [{ amount: 2500, monthsAhead: 1, photo: null }, 'photo'],
  ] as const)
    expect((await portal.sendTransfer(customer, fields)).body.fields).toHaveProperty(field);
  expect(await statuses(customer)).toEqual([]);

  const year = { amount: 30_000, monthsAhead: 12, bankReference: 'A1', invoiceIds: [] };
  const payment = await portal.addTransfer(customer, year);
  expect(payment.invoices.filter(invoice => invoice.selected)).toHaveLength(12);
  ok(await portal.owner.post(`/payments/${payment.id}/approve`));
  expect(await customer.api.read('/home')).toMatchObject({ balance: 0, paidThrough: '2028-01-27' });
});

test('a rejection takes the months back, and the correction issues them again, once', async () => {
  const { portal, owner, customer } = await useDebtor();
  const rejected = await portal.addTransfer(customer, { amount: 7500, monthsAhead: 2 });
  const correct = () =>
    portal.sendTransfer(customer, { amount: 7500, monthsAhead: 2, corrects: rejected.id });
  expect((await correct()).status).toBe(404);
  const after = ok(await owner.post(`/payments/${rejected.id}/reject`, { reason: 'Blurred' }));
  expect([after.correctionId, (await customer.api.read('/home')).balance]).toEqual([null, 2500]);

  const correction = ok(await correct());
  expect((await customer.api.read(`/payments/${rejected.id}`)).correctionId).toBe(correction.id);
  expect(await correct()).toMatchObject({ status: 409, body: { code: 'already_decided' } });
  expect((await statuses(customer)).sort()).toEqual(['open', 'open', 'open', 'void', 'void']);
});

test('a rejected transfer that is recorded afresh counts as corrected', async () => {
  const { portal, owner, customer } = await useDebtor();
  const rejected = await portal.addTransfer(customer, { bankReference: 'TRX 1' });
  ok(await owner.post(`/payments/${rejected.id}/reject`, { reason: 'Blurred' }));
  await portal.addTransfer(customer, { bankReference: 'TRX 2' });
  const again = await portal.addTransfer(customer, { bankReference: 'trx1' });
  expect((await customer.api.read(`/payments/${rejected.id}`)).correctionId).toBe(again.id);
});
