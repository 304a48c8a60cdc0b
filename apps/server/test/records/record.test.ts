import { groupCode } from '@portal/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { insertMany } from '../../src/db/insert-many';
import { transact } from '../../src/db/transact';
import { searchWordsOf, termOf, termsOf, wordsOf } from '../../src/search-terms';
import { useBranch } from '../spreadsheets/use-branch';
import { type Client, ok } from '../support/client';

const namesFound = async (api: Client, text: string): Promise<string[]> =>
  (await api.read(`/customers?q=${encodeURIComponent(text)}`)).items.map((row: any) => row.name);

test('search finds a customer by whatever a caller can quote, within the scope', async () => {
  const { portal, owner, branch } = await useBranch();
  const ana = await portal.addCustomer(branch, {
    name: 'Ana Ruiz',
    phone: '+57 300 123 4567',
    address: 'Calle 5 #12-34, Peñón',
    sector: 'Hillside',
    idNumber: '1.098.765-K',
    routerUser: 'aruiz@north',
  });
  await portal.addNewCustomer(branch, { name: 'Local Number', phone: '(0310) 765-0021' });
  await portal.addNewCustomer(branch, { name: '示例商店' });
  const invoice = await portal.addInvoice(ana);
  const { receipt } = await portal.addApprovedTransfer(ana, { bankReference: 'TRX-804211' });
  const outsider = await portal.addAdmin([await portal.addBranch({ name: 'South' })]);

  for (const text of [
    ...['3001234567', '300 123 45 67', '+57 (300) 123-4567', '0057 3001234567', '03001234567'],
    ...[
      '123 4567',
      'calle 5 12-34',
      'penon',
      'hillside ana',
      '1098765k',
      '1.098.765',
      'ARUIZ@north',
    ],
    ...[groupCode(ana.code).slice(0, 7), groupCode(ana.code).slice(2).toLowerCase()],
    ...[invoice.number, 'n-1', 'N000001', receipt.number, 'trx-804211', 'TRX 804211'],
  ]) {
    expect(await namesFound(owner, text), text).toEqual(['Ana Ruiz']);
    expect(await namesFound(outsider.api, text), text).toEqual([]);
  }
  for (const text of ['+57 310 765 0021', '3107650021', '0310 765'])
    expect(await namesFound(owner, text), text).toEqual(['Local Number']);
  for (const text of ['商店', '例商店'])
    expect(await namesFound(owner, text)).toEqual(['示例商店']);
  for (const text of ['3101234567', 'S-000001', 'ana valley'])
    expect(await namesFound(owner, text), text).toEqual([]);

  ok(await owner.patch(`/customers/${ana.id}`, { phone: '555 0199 22', address: null }));
  expect(await namesFound(owner, '555019922')).toEqual(['Ana Ruiz']);
  for (const text of ['3001234567', 'penon']) expect(await namesFound(owner, text)).toEqual([]);
});

test('search gives the same customers however common its words are', async () => {
  const { portal, owner, branch } = await useBranch();
  for (const name of ['Maria Lopez', 'Maria Vega', 'Juan Lopez'])
    await portal.addNewCustomer(branch, { name });
  // Entries alone make a word common, and decide which way the search goes.
  for (const size of [0, 40, 600, 3000]) {
    const entries = ['maria', 'lopez'].flatMap(term =>
      Array.from({ length: size }, (_, at) => ({ term, customerId: `${size}-${at}` })),
    );
    await transact(portal.ctx.db, trx => insertMany(trx, 'search_terms', entries));
    expect(await namesFound(owner, 'lopez maria')).toEqual(['Maria Lopez']);
    expect(await namesFound(owner, 'lopez')).toEqual(['Juan Lopez', 'Maria Lopez']);
  }
});

test('any three or more characters of a word start one of its terms', () => {
  const name = fc.string({ unit: 'grapheme', maxLength: 40 });
  fc.assert(
    fc.property(name, fc.nat(5), fc.nat(30), (text, from, more) => {
      const terms = [...termsOf(searchWordsOf({ name: text, code: 'ABCD2345' }))];
      return wordsOf(text)
        .map(word => [...word].slice(from, from + 3 + more))
        .filter(part => part.length >= 3)
        .every(part => terms.some(term => term.startsWith(termOf(part.join('')))));
    }),
    { seed: 17 },
  );
});

test('a router username belongs to one customer, whatever its case and branch', async () => {
  const { portal, owner, branch } = await useBranch();
  const south = await portal.addBranch({ name: 'South' });
  const create = (routerUser: string, { id, plan } = branch) =>
    owner.post('/customers', { name: 'Ana', branchId: id, planId: plan.id, dueDay: 5, routerUser });
  const racing = await Promise.all([create('ana01'), create('ANA01', south)]);
  expect(racing.map(reply => reply.status).sort()).toEqual([200, 422]);

  const [other] = [ok(await create('')), ok(await create(''))];
  expect(await owner.patch(`/customers/${other.id}`, { routerUser: 'Ana01' })).toMatchObject({
    status: 422,
    body: { fields: { routerUser: 'Another customer already has this router username.' } },
  });
});

test('two branches, or two plans of a branch, cannot take one name', async () => {
  const { portal, owner, branch } = await useBranch();
  const south = await portal.addBranch({ name: 'South' });
  const plan = { branchId: branch.id, speedMbps: 50, monthlyPrice: 1500 };
  const basic = ok(await owner.post('/plans', { ...plan, name: 'Basic' }));
  for (const reply of [
    await owner.post('/branches', {
      name: 'nórth',
      currency: 'USD',
      timezone: 'UTC',
      cardEnabled: false,
    }),
    await owner.patch(`/branches/${south.id}`, { name: 'NORTH' }),
    await owner.post('/plans', { ...plan, name: 'fibre  100' }),
    await owner.patch(`/plans/${basic.id}`, { name: 'Fibre 100' }),
  ])
    expect(reply).toMatchObject({
      status: 422,
      body: { fields: { name: expect.stringMatching(/already/) } },
    });

  // An earlier version allowed it, and such records can still be edited.
  await portal.ctx.db.updateTable('plans').set({ name: 'Basic' }).execute();
  await portal.ctx.db.updateTable('branches').set({ name: 'North' }).execute();
  ok(await owner.patch(`/plans/${basic.id}`, { name: 'Basic', monthlyPrice: 1600 }));
  ok(await owner.patch(`/branches/${south.id}`, { name: 'North', phone: '555 0101' }));
});

test('notes are dated, signed and removable, and the customer never gets them', async () => {
  const { portal, owner, branch } = await useBranch();
  const customer = await portal.addCustomer(branch);
  const path = `/customers/${customer.id}/notes`;
  const first = ok(await owner.post(path, { text: 'Has a dog.\nRing first.' }));
  await portal.setClock('2027-01-07T06:00:00Z');
  ok(await owner.post(path, { text: 'Moving soon' }));
  expect((await owner.post(path, { text: ' ' })).status).toBe(422);
  expect((await owner.read(path)).items).toMatchObject([
    { day: '2027-01-07', text: 'Moving soon' },
    { day: '2027-01-06', text: 'Has a dog. Ring first.', authorName: expect.any(String) },
  ]);
  expect(JSON.stringify(await customer.api.read('/home'))).not.toContain('Moving');

  for (let twice = 0; twice < 2; twice++) ok(await owner.post(`/notes/${first.id}/remove`));
  expect((await owner.read(path)).items).toHaveLength(1);
  const { items } = await owner.read(`/audit?customerId=${customer.id}`);
  expect(items.filter((entry: any) => entry.action === 'customer.remove_note')).toMatchObject([
    { after: { note: 'Has a dog. Ring first.' } },
  ]);
});
