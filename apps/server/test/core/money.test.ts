import { expect, test } from 'vitest';
import { useDebtor } from '../support/use-portal';

const balanceOf = async customer => (await customer.api.read('/home')).balance;
const remainingOf = (customer, ...invoices) =>
  Promise.all(
    invoices.map(async ({ id }) => (await customer.api.read(`/invoices/${id}`)).remaining),
  );

test('50 approvals at once give one receipt and one notice, and the others are told who was first', async () => {
  const { portal, owner, customer } = await useDebtor();
  const { id } = await portal.addTransfer(customer);
  const replies = await Promise.all(
    Array.from({ length: 50 }, () => owner.post(`/payments/${id}/approve`)),
  );
  const refused = replies
    .filter(reply => reply.status !== 200)
    .map(reply => [reply.status, reply.body.message]);
  expect(refused).toEqual(Array(49).fill([409, 'Sample Owner already approved this payment.']));
  expect(await portal.ctx.db.selectFrom('receipts').select('id').execute()).toHaveLength(1);
  expect((await customer.api.read('/notifications')).items.map(notice => notice.kind)).toEqual([
    'payment_approved',
    'invoice_issued',
  ]);
  expect(await balanceOf(customer)).toBe(0);
});

test('different payments of one customer, approved at once, all count', async () => {
  const { portal, owner, customer } = await useDebtor();
  const payments = await Promise.all(
    Array.from({ length: 8 }, () => portal.addTransfer(customer, { amount: 400 })),
  );
  const replies = await Promise.all(
    payments.map(({ id }) => owner.post(`/payments/${id}/approve`)),
  );
  expect(await balanceOf(customer)).toBe(2500 - 3200);
  expect(replies.map(reply => reply.body.receipt.number).sort()).toEqual(
    [1, 2, 3, 4, 5, 6, 7, 8].map(number => `N-R00000${number}`),
  );
});

test('rejection needs a reason, which the customer sees', async () => {
  const { portal, owner, customer } = await useDebtor();
  const { id } = await portal.addTransfer(customer);
  for (const body of [undefined, { reason: '  ' }]) {
    expect(await owner.post(`/payments/${id}/reject`, body)).toMatchObject({
      status: 422,
      body: { fields: { reason: 'Give a reason.' } },
    });
  }
  await owner.post(`/payments/${id}/reject`, { reason: 'Photo is\nblurred' });
  expect(await customer.api.read(`/payments/${id}`)).toMatchObject({
    status: 'rejected',
    rejectionReason: 'Photo is blurred',
    receipt: null,
  });
  expect((await owner.post(`/payments/${id}/approve`)).status).toBe(409);
  expect(await balanceOf(customer)).toBe(2500);
});

test('money goes to the chosen invoices, then the others oldest first, then to later ones as credit', async () => {
  const { portal, customer, invoice } = await useDebtor();
  const older = await portal.addInvoice(customer, { dueDate: '2027-01-01', amount: 1000 });
  const chosen = await portal.addInvoice(customer, { dueDate: '2027-01-20', amount: 1000 });
  await portal.addApprovedTransfer(customer, { amount: 1500, invoiceIds: [chosen.id] });
  expect(await remainingOf(customer, older, invoice, chosen)).toEqual([500, 2500, 0]);

  const overpaid = await portal.addApprovedTransfer(customer, { amount: 6000 });
  expect([overpaid.unappliedAmount, await balanceOf(customer)]).toEqual([3000, -3000]);
  await portal.setClock('2027-01-18T15:00:00Z');
  await portal.runJobs();
  expect(await customer.api.read('/home')).toMatchObject({
    balance: -500,
    openInvoices: [],
    nextDueDate: '2027-02-28',
  });
  expect((await customer.api.read('/notifications')).items[0].body).toContain(
    'paid from your credit',
  );
  expect(await portal.ctx.db.selectFrom('receipts').select('id').execute()).toHaveLength(2);
  expect((await portal.sendTransfer(customer, { amount: 100 })).status).toBe(422);
});

test('179.99 and 69.99 pay an invoice of 249.98', async () => {
  const { portal, customer } = await useDebtor();
  const invoice = await portal.addInvoice(customer, { amount: 24_998 });
  for (const amount of [17_999, 6999])
    await portal.addApprovedTransfer(customer, { amount, invoiceIds: [invoice.id] });
  expect((await customer.api.read(`/invoices/${invoice.id}`)).status).toBe('paid');
});

test('another received amount needs a reason, and both amounts are kept', async () => {
  const { portal, owner, customer } = await useDebtor();
  const { id } = await portal.addTransfer(customer);
  for (const body of [{ receivedAmount: 2400 }, { receivedAmount: 0, reason: 'Nothing came' }]) {
    expect((await owner.post(`/payments/${id}/approve`, body)).status).toBe(422);
  }
  await owner.post(`/payments/${id}/approve`, { receivedAmount: 2400, reason: 'Bank fee' });
  expect(await customer.api.read(`/payments/${id}`)).toMatchObject({
    amount: 2400,
    claimedAmount: 2500,
    adjustmentReason: 'Bank fee',
  });
  expect(await balanceOf(customer)).toBe(100);
});

test('approval changes the service only when the reviewer asks', async () => {
  const { portal, owner, customer } = await useDebtor();
  await owner.patch(`/customers/${customer.id}`, {
    serviceStatus: 'suspended',
    statusCause: 'unpaid',
  });
  const second = await portal.addTransfer(customer);
  await portal.addApprovedTransfer(customer);
  expect((await owner.read('/customers?filter=reconnect')).items).toMatchObject([
    { id: customer.id, serviceStatus: 'suspended' },
  ]);
  expect((await owner.read('/dashboard')).awaitingReconnection).toBe(1);
  await owner.post(`/payments/${second.id}/approve`, { activateService: true });
  expect(await customer.api.read('/home')).toMatchObject({
    serviceStatus: 'active',
    balance: -2500,
  });
  expect((await customer.api.read('/notifications')).items[0].kind).toBe('status_changed');
});

test('voiding an invoice frees its money for the next one, and the receipt stays valid', async () => {
  const { portal, owner, customer, invoice } = await useDebtor();
  const payment = await portal.addApprovedTransfer(customer);
  const next = await portal.addInvoice(customer, { amount: 1000 });
  const voiding = () => owner.post(`/invoices/${invoice.id}/void`, { reason: 'Mistake' });
  expect([(await voiding()).body.status, (await voiding()).status]).toEqual(['void', 409]);
  expect([await remainingOf(customer, next), await balanceOf(customer)]).toEqual([[0], -1500]);
  expect((await customer.api.read(`/payments/${payment.id}`)).receipt).toEqual(payment.receipt);
});

test('a voided receipt is replaced when the money stays', async () => {
  const { portal, owner, customer } = await useDebtor();
  const { id, receipt } = await portal.addApprovedTransfer(customer);
  const voiding = () =>
    owner.post(`/receipts/${receipt.id}/void`, { reason: 'Wrong name', reversePayment: false });
  expect([(await voiding()).body.voided, (await voiding()).status]).toEqual([true, 409]);
  expect((await customer.api.read(`/payments/${id}`)).receipt).toMatchObject({
    number: 'N-R000002',
    voided: false,
  });
  expect(await balanceOf(customer)).toBe(0);
});

test("a reversal reopens every invoice that the payment reached, and lessens that day's collections", async () => {
  const { portal, owner, customer, invoice } = await useDebtor();
  const { id, receipt } = await portal.addApprovedTransfer(customer, { amount: 4000 });
  const fromCredit = await portal.addInvoice(customer, { amount: 1000 });
  await portal.setClock('2027-01-07T15:00:00Z');
  await owner.post(`/receipts/${receipt.id}/void`, { reason: 'Bounced', reversePayment: true });
  expect([await remainingOf(customer, invoice, fromCredit), await balanceOf(customer)]).toEqual([
    [2500, 1000],
    3500,
  ]);
  expect(await customer.api.read(`/payments/${id}`)).toMatchObject({
    status: 'approved',
    reversedAt: '2027-01-07T15:00:00.000Z',
    receiptId: null,
  });
  expect((await owner.read('/dashboard')).todayCollections).toMatchObject([{ amount: -4000 }]);
  expect((await owner.read('/payments?collected=today')).items).toMatchObject([{ id }]);
});

test('collections in different currencies are never added', async () => {
  const { portal, owner, customer } = await useDebtor();
  const chilean = await portal.addCustomer(
    await portal.addBranch({ name: 'Norte', currency: 'clp', timezone: 'america/santiago' }),
  );
  expect(await portal.addInvoice(chilean, { amount: 15_000 })).toMatchObject({
    number: 'N2-000001',
    currencyDigits: 0,
  });
  for (const payer of [customer, chilean]) await portal.addApprovedTransfer(payer);
  expect((await owner.read('/dashboard')).todayCollections).toMatchObject([
    { currency: 'USD', amount: 2500 },
    { currency: 'CLP', amount: 15_000 },
  ]);
});

test('an approval takes empty optional fields, and a long reason is called long', async () => {
  const { portal, owner, customer } = await useDebtor();
  const { id } = await portal.addTransfer(customer);
  const approve = body => owner.post(`/payments/${id}/approve`, body);
  expect((await approve({ reason: 'x'.repeat(301) })).body.message).toBe(
    'Use at most 300 characters.',
  );
  expect((await approve({ receivedAmount: null, reason: '' })).body).toMatchObject({
    status: 'approved',
    amount: 2500,
  });
});
