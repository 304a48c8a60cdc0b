import { expect, test } from 'vitest';
import { ok } from '../support/client';
import { useCardDebtor } from './support/checkout';

async function useAhead() {
  const debtor = await useCardDebtor();
  const { customer } = debtor;
  return {
    ...debtor,
    ahead: (monthsAhead: unknown, invoiceIds?: string[]) =>
      customer.api.post('/payments/card', { monthsAhead, invoiceIds }),
    home: () => customer.api.read('/home'),
  };
}

test('with nothing owed, twelve months are paid at once, and a double tap issues them once', async () => {
  const { portal, customer, mock, ahead, home, deliver, money } = await useAhead();
  await portal.addApprovedTransfer(customer);
  const taps = (await Promise.all([ahead(12), ahead(12), ahead(12)])).map(ok);
  expect(new Set(taps.map(tap => tap.id)).size).toBe(1);
  expect([taps[0].amount, taps[0].invoices.length]).toEqual([30_000, 12]);
  expect((await ahead(1)).body.code).toBe('card_in_progress');

  await deliver(mock.charge(taps[0].id));
  expect((await money()).balance).toBe(0);
  expect((await home()).paidThrough).toBe('2028-01-27');
});

test('months join what is owed, and go back to the cycle if the card fails', async () => {
  const { customer, invoice, mock, ahead, home, deliver, money } = await useAhead();
  const before = await home();
  const { id, amount } = ok(await ahead(2, [invoice.id]));
  expect(amount).toBe(7500);
  expect((await ahead(2)).body.code).toBe('card_in_progress');
  await deliver(mock.end(id));
  expect((await money()).balance).toBe(2500);
  expect((await home()).nextBillDate).toBe(before.nextBillDate);
  expect((await customer.api.read(`/payments/${id}/card`)).monthsAhead).toBe(2);
});

test('credit is spent first, and months that it covers start no payment', async () => {
  const { portal, customer, ahead, money } = await useAhead();
  await portal.addApprovedTransfer(customer, { amount: 5500 });
  expect((await ahead(1)).body.fields).toEqual({ monthsAhead: expect.stringMatching(/credit/) });
  expect((await money()).balance).toBe(-3000);
  for (const months of [0, 13, 1.5, -1, '2']) expect((await ahead(months)).status).toBe(422);
  expect(ok(await ahead(3)).amount).toBe(4500);
});
