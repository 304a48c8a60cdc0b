import { expect, test } from 'vitest';
import { checkedCurrency, checkedTimezone } from '../../src/modules/branches/locale-fields';
import { useDebtor, usePortal } from '../support/use-portal';

const refusedAt = field => ({ status: 422, body: { fields: { [field]: expect.any(String) } } });

test('bad fields are named, in the language of the request', async () => {
  const { owner, branch } = await useDebtor();
  const customer = {
    name: ' ',
    branchId: branch.id,
    planId: branch.plan.id,
    dueDay: 29,
    phone: 'call me',
  };
  expect(
    (await owner.post('/customers', customer, { 'accept-language': 'es' })).body.fields,
  ).toEqual({
    name: 'Completa este campo.',
    dueDay: 'Usa 28 o menos.',
    phone: expect.stringContaining('teléfono'),
  });
  const fields = { name: 'South', currency: 'USD', timezone: 'UTC' };
  expect(await owner.post('/branches', { ...fields, currency: 'ZZZ' })).toMatchObject(
    refusedAt('currency'),
  );
  expect(await owner.post('/branches', { ...fields, timezone: 'Mars/Base' })).toMatchObject(
    refusedAt('timezone'),
  );
  expect(
    await owner.post('/plans', {
      branchId: branch.id,
      name: 'Half',
      speedMbps: 1,
      monthlyPrice: 25.5,
    }),
  ).toMatchObject(refusedAt('monthlyPrice'));
  expect(await owner.get('/customers?limit=201')).toMatchObject(refusedAt('limit'));
  expect(await owner.get('/customers?cursor=x')).toMatchObject(refusedAt('cursor'));
});

test('search ignores case, accents and word order, takes wildcards as text, and keeps to the scope', async () => {
  const portal = await usePortal();
  const [north, south] = [await portal.addBranch(), await portal.addBranch({ name: 'South' })];
  const bakery = await portal.addNewCustomer(north, { name: 'Panadería Peña' });
  await portal.addNewCustomer(north, { name: '100% Łódź "Café"' });
  const school = await portal.addNewCustomer(south, { name: 'Escuela Peña' });
  const admin = await portal.addAdmin([north]);
  const search = async (text, api = admin.api) =>
    (await api.read(`/customers?q=${encodeURIComponent(text)}`)).items.map(row => row.name);

  expect(await search('PENA panad')).toEqual([bakery.name]);
  expect(await search('aderí')).toEqual([bakery.name]);
  for (const text of ['%', 'lodz', '"cafe"', '0% l'])
    expect(await search(text)).toEqual(['100% Łódź "Café"']);
  expect(await search('_')).toEqual([]);
  expect(await search(`${bakery.code.slice(0, 4)}-${bakery.code.slice(4)}`.toLowerCase())).toEqual([
    bakery.name,
  ]);
  expect(await search(school.code)).toEqual([]);
  expect(await search('peña', portal.owner)).toEqual([school.name, bakery.name]);

  await portal.owner.patch(`/staff/${admin.id}`, { branchIds: [south.id] });
  await portal.owner.patch(`/customers/${school.id}`, { name: 'Hill School' });
  expect([await search('peña'), await search('hill')]).toEqual([[], ['Hill School']]);
});

test('pages cover a list once, even when its rows tie', async () => {
  const { portal, customer, invoice } = await useDebtor();
  const ids = [invoice.id];
  while (ids.length < 7) ids.unshift((await portal.addInvoice(customer)).id);
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await customer.api.read(`/invoices?limit=3&cursor=${cursor}`);
    seen.push(...page.items.map(row => row.id));
    cursor = page.nextCursor;
  }
  expect(seen).toEqual(ids);
});

test("a branch's currency freezes with its first invoice, and it closes only when all are cut off", async () => {
  const { portal, owner, branch, customer } = await useDebtor();
  const empty = await portal.addBranch({ name: 'South' });
  expect((await owner.patch(`/branches/${empty.id}`, { currency: 'KWD' })).body).toMatchObject({
    currency: 'KWD',
    currencyDigits: 3,
  });
  expect(await owner.patch(`/branches/${branch.id}`, { currency: 'EUR' })).toMatchObject(
    refusedAt('currency'),
  );
  expect(await owner.patch(`/branches/${branch.id}`, { active: false })).toMatchObject(
    refusedAt('active'),
  );
  await owner.patch(`/customers/${customer.id}`, { serviceStatus: 'cut_off' });
  expect((await owner.patch(`/branches/${branch.id}`, { active: false })).body).toMatchObject({
    active: false,
    cardEnabled: true,
  });
  expect(await owner.patch(`/customers/${customer.id}`, { serviceStatus: 'active' })).toMatchObject(
    refusedAt('serviceStatus'),
  );
});

test('a customer moves only when settled, and not to another currency once invoiced', async () => {
  const { portal, owner, customer } = await useDebtor();
  const move = branch =>
    owner.patch(`/customers/${customer.id}`, { branchId: branch.id, planId: branch.plan.id });
  const [dollars, euros] = [
    await portal.addBranch({ name: 'South' }),
    await portal.addBranch({ name: 'East', currency: 'EUR' }),
  ];
  expect(await move(dollars)).toMatchObject(refusedAt('branchId'));
  await portal.addApprovedTransfer(customer);
  expect(await move(euros)).toMatchObject(refusedAt('branchId'));
  expect(await owner.patch(`/customers/${customer.id}`, { branchId: dollars.id })).toMatchObject(
    refusedAt('planId'),
  );
  expect((await move(dollars)).body.branchName).toBe('South');
  expect(await owner.patch(`/branches/${dollars.id}`, { currency: 'EUR' })).toMatchObject(
    refusedAt('currency'),
  );
});

test('a deactivated plan keeps its customers and takes no new ones; invoices keep their names', async () => {
  const { owner, branch, customer, invoice } = await useDebtor();
  await owner.patch(`/plans/${branch.plan.id}`, { active: false });
  expect(
    (await owner.patch(`/customers/${customer.id}`, { name: 'New Name', planId: branch.plan.id }))
      .status,
  ).toBe(200);
  expect(
    await owner.post('/customers', {
      name: 'Late',
      branchId: branch.id,
      planId: branch.plan.id,
      dueDay: 1,
    }),
  ).toMatchObject(refusedAt('planId'));
  expect((await owner.read(`/invoices/${invoice.id}`)).customerName).toBe('Sample Customer');
});

test('the last owner stays, even when two owners step down at once', async () => {
  const { portal, owner, branch } = await useDebtor();
  const me = await owner.read('/me');
  expect(
    await owner.patch(`/staff/${me.id}`, { role: 'branch_admin', branchIds: [branch.id] }),
  ).toMatchObject(refusedAt('role'));
  const second = await portal.addAdmin([], { role: 'owner' });
  const replies = await Promise.all([
    owner.patch(`/staff/${me.id}`, { active: false }),
    second.api.patch(`/staff/${second.id}`, { active: false }),
  ]);
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 422]);
});

test('every staff action is in the audit log, and a refused one is not', async () => {
  const { portal, owner, branch, customer, invoice } = await useDebtor();
  const admin = await portal.addAdmin([branch]);
  await owner.patch('/portal', { providerName: 'Other Fibre' });
  await owner.patch(`/branches/${branch.id}`, { bankAccount: '999' });
  await owner.patch(`/branches/${branch.id}`, { currency: 'EUR' });
  await owner.patch(`/plans/${branch.plan.id}`, { monthlyPrice: 3000 });
  await owner.patch(`/staff/${admin.id}`, { displayName: 'Renamed' });
  await owner.post(`/staff/${admin.id}/reset-password`, { password: 'another password' });
  await owner.patch(`/customers/${customer.id}`, {
    phone: '555 0101',
    serviceStatus: 'suspended',
    reason: 'Unpaid',
  });
  await owner.post(`/payments/${(await portal.addTransfer(customer)).id}/reject`, {
    reason: 'Blurred',
  });
  const { receipt } = await portal.addApprovedTransfer(customer);
  await owner.post(`/receipts/${receipt.id}/void`, { reason: 'Bounced', reversePayment: true });
  await owner.post(`/invoices/${invoice.id}/void`, { reason: 'Mistake' });
  await owner.post(`/customers/${customer.id}/reset-pin`);

  const entries = (await owner.read('/audit')).items.reverse();
  expect(entries.map(entry => entry.action).join(' ')).toBe(
    'portal.setup branch.create plan.create customer.create invoice.issue staff.create portal.edit branch.edit plan.edit staff.edit ' +
      'staff.reset_password customer.edit customer.status payment.reject payment.approve receipt.void invoice.void customer.reset_pin',
  );
  expect(entries[7]).toMatchObject({
    before: { bankAccount: '0012 3456 78' },
    after: { bankAccount: '999' },
  });
  expect(entries[14]).toMatchObject({ entityName: 'Sample Customer', unit: { currency: 'USD' } });
  expect(entries[12]).toMatchObject({
    before: { serviceStatus: 'active' },
    after: { serviceStatus: 'suspended' },
    reason: 'Unpaid',
  });
});

test('every currency and time zone that is offered is accepted', async () => {
  const { owner, branch } = await useDebtor();
  const { currencies, timezones } = await owner.read('/branch-choices');
  expect(currencies).toContainEqual({ code: 'COP', name: 'Colombian Peso' });
  expect(timezones.map(({ id }) => checkedTimezone(id))).toContain(branch.timezone);
  expect(currencies.map(({ code }) => checkedCurrency(code))).toHaveLength(currencies.length);
});

test('the branch that a customer left keeps its records, and learns nothing of the new one', async () => {
  const { portal, owner, branch, customer, invoice } = await useDebtor();
  const payment = await portal.addApprovedTransfer(customer);
  const [left, south] = [
    await portal.addAdmin([branch]),
    await portal.addBranch({ name: 'South' }),
  ];
  await owner.patch(`/customers/${customer.id}`, { branchId: south.id, planId: south.plan.id });
  await portal.addInvoice(customer);
  const voiding = api => api.post(`/invoices/${invoice.id}/void`, { reason: 'Mistake' });
  expect([(await voiding(left.api)).status, (await voiding(owner)).status]).toEqual([404, 200]);
  const seen = await left.api.read(`/payments/${payment.id}`);
  expect([seen.review, seen.invoices.map(row => row.id)]).toEqual([undefined, [invoice.id]]);
});
