import { pageOf, paymentSchema } from '@portal/contract';
import { expect, test } from 'vitest';
import { ok } from '../support/client';
import { useDebtor } from '../support/use-portal';

const AWKWARD = `"Peña" \\ <b> 示例 ","x":1`;

test("a customer's history is the documented JSON, and says what staff's list says", async () => {
  const { portal, owner, customer, invoice } = await useDebtor();
  const replaced = await portal.addApprovedTransfer(customer);
  const keepMoney = { reason: 'Wrong name', reversePayment: false };
  ok(await owner.post(`/receipts/${replaced.receipt.id}/void`, keepMoney));
  await portal.addInvoice(customer, { description: AWKWARD });
  const rejected = await portal.addTransfer(customer);
  ok(await owner.post(`/payments/${rejected.id}/reject`, { reason: AWKWARD }));
  await portal.addApprovedTransfer(customer);

  const reply = await customer.api.get('/payments');
  expect(reply.headers.get('content-type')).toBe('application/json; charset=utf-8');
  expect(pageOf(paymentSchema).parse(reply.body)).toEqual(reply.body);
  const { items } = reply.body;
  expect(items.map(({ paidFor }) => paidFor)).toMatchObject([
    [{ description: AWKWARD, appliedAmount: 2500 }],
    [],
    [{ number: invoice.number, appliedAmount: 2500 }],
  ]);
  expect(items[2].receiptId).toBe((await owner.read(`/payments/${replaced.id}`)).receipt.id);
  expect((await owner.read('/payments')).items).toMatchObject(
    items.map(({ paidFor, ...payment }) => payment),
  );

  const first = await customer.api.read('/payments?limit=2');
  const second = await customer.api.read(`/payments?limit=2&cursor=${first.nextCursor}`);
  expect([[...first.items, ...second.items], second.nextCursor]).toEqual([items, null]);
  expect(await customer.api.read('/payments?status=failed')).toEqual({
    items: [],
    nextCursor: null,
  });
});
