import { expect, test } from 'vitest';
import { useDebtor } from '../support/use-portal';

test('an approved transfer pays the invoice and makes a receipt, a notice and an audit row', async () => {
  const { portal, owner, customer, invoice } = await useDebtor();
  expect(await customer.api.read('/home')).toMatchObject({
    serviceStatus: 'active',
    plan: { name: 'Fibre 100', speedMbps: 100, monthlyPrice: 2500 },
    currency: 'USD',
    balance: 2500,
    nextDueDate: '2027-01-08',
    daysUntilDue: 2,
  });

  const transfer = await portal.addTransfer(customer);
  expect(await customer.api.read('/home')).toMatchObject({
    balance: 2500,
    unsettledPayments: [{ id: transfer.id, status: 'pending' }],
  });
  expect((await owner.read('/payments?status=pending')).items).toMatchObject([
    { id: transfer.id, customerName: 'Sample Customer', possibleDuplicate: false },
  ]);
  expect(await owner.read('/dashboard')).toMatchObject({ pendingPayments: 1 });

  const { body: payment } = await owner.post(`/payments/${transfer.id}/approve`);
  expect(payment.receipt).toMatchObject({
    number: 'N-R000001',
    verificationCode: expect.stringMatching(/^[2-9A-HJ-NP-Z]{12}$/),
  });
  expect(payment.events.map(event => event.kind)).toEqual([
    'recorded',
    'approved',
    'receipt_issued',
  ]);
  expect(await customer.api.read(`/invoices/${invoice.id}`)).toMatchObject({
    status: 'paid',
    remaining: 0,
    payments: [{ id: payment.id, appliedAmount: 2500 }],
  });
  expect(await customer.api.read('/home')).toMatchObject({ balance: 0, nextDueDate: '2027-01-28' });
  expect((await customer.api.read('/notifications')).items[0]).toMatchObject({
    kind: 'payment_approved',
    targetRoute: `/payments/${payment.id}`,
  });
  expect((await owner.read(`/audit?entityId=${payment.id}`)).items).toMatchObject([
    { action: 'payment.approve', actorName: 'Sample Owner', after: { status: 'approved' } },
  ]);
  expect((await owner.read('/dashboard')).todayCollections).toMatchObject([
    { currency: 'USD', amount: 2500 },
  ]);
});

test('the OpenAPI document describes the calls from their schemas', async () => {
  const { portal } = await useDebtor();
  const { paths } = await portal.stranger.read('/openapi.json');
  expect(paths['/home'].get['x-access']).toBe('customer');
  expect(
    paths['/customers'].post.requestBody.content['application/json'].schema.required,
  ).toContain('dueDay');
});
