import { expect, test } from 'vitest';
import { newId } from '../../src/db/ids';
import { insertMany } from '../../src/db/insert-many';
import { transact } from '../../src/db/transact';
import { client, ok } from '../support/client';
import { useOffice } from './support';

async function useFeed() {
  const office = await useOffice();
  async function addKey(fields: object = {}, headers?: Record<string, string>) {
    const made = ok(await office.owner.post('/feed-keys', { name: 'Core', ...fields }, headers));
    return { ...made, api: client(office.portal.url, made.key) };
  }
  return { ...office, addKey };
}

test('the feed follows status and speed, as JSON and CSV, and is 304 while nothing changes', async () => {
  const { portal, branch, edit, addKey } = await useFeed();
  const { api } = await addKey();
  expect(await api.read('/service-feed')).toEqual({ items: [], nextCursor: null });
  const ana = await portal.addNewCustomer(branch, { routerUser: 'ana@net' });
  await portal.addNewCustomer(branch, { routerUser: '+573001234567' });
  await portal.addNewCustomer(branch);
  const first = await api.get('/service-feed');
  expect(first.body.items).toEqual([
    { routerUser: '+573001234567', serviceStatus: 'active', speedMbps: 100 },
    { routerUser: 'ana@net', serviceStatus: 'active', speedMbps: 100 },
  ]);
  const since = { 'if-none-match': `W/${first.headers.get('etag')}` };
  expect((await api.get('/service-feed', since)).status).toBe(304);

  await edit(ana, { serviceStatus: 'suspended' });
  expect(ok(await api.get('/service-feed', since)).items[1].serviceStatus).toBe('suspended');
  const csv =
    'routerUser,serviceStatus,speedMbps\n+573001234567,active,100\nana@net,suspended,100\n';
  expect(String(await api.read('/service-feed?format=csv'))).toBe(csv);
  expect(String(ok(await api.get('/service-feed', { accept: 'text/csv' })))).toBe(csv);
});

test('a feed longer than one read of the database comes whole', async () => {
  const { portal, branch, addKey } = await useFeed();
  const { db } = portal.ctx;
  await portal.addNewCustomer(branch);
  const sample = await db.selectFrom('customers').selectAll().executeTakeFirstOrThrow();
  const rows = Array.from({ length: 1050 }, (_, at) => ({
    ...sample,
    id: newId(),
    code: `CODE${at}`,
    routerUser: `user${1000 + at}`,
  }));
  await transact(db, trx => insertMany(trx, 'customers', rows));
  const { api } = await addKey();
  const names = rows.map(row => row.routerUser);
  expect((await api.read('/service-feed')).items.map((item: any) => item.routerUser)).toEqual(
    names,
  );
  expect(String(await api.read('/service-feed?format=csv')).match(/^user\d+/gm)).toEqual(names);
});

test('a key is shown once, keeps to its branch, and stops when it is revoked', async () => {
  const { portal, owner, branch, addKey } = await useFeed();
  await portal.addNewCustomer(branch, { routerUser: 'north' });
  await portal.addNewCustomer(await portal.addBranch({ name: 'South' }), { routerUser: 'south' });
  const retry = { 'idempotency-key': 'lost-reply' };
  const lost = await addKey({ branchId: branch.id }, retry);
  const { id, key, api } = await addKey({ branchId: branch.id }, retry);
  expect((await lost.api.get('/service-feed')).status).toBe(401);
  expect((await api.read('/service-feed')).items).toMatchObject([{ routerUser: 'north' }]);
  expect((await owner.get('/service-feed')).status).toBe(401);

  const { items } = await owner.read('/feed-keys');
  expect(items).toMatchObject([{ id, lastUsedAt: '2027-01-06T15:00:00.000Z' }]);
  expect(JSON.stringify([items, await owner.read('/audit')])).not.toContain(key);
  ok(await owner.post(`/feed-keys/${id}/revoke`));
  expect((await api.get('/service-feed')).status).toBe(401);
  expect((await owner.post(`/feed-keys/${id}/revoke`)).status).toBe(409);
});
