import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import { networkOf } from '../../src/adapters/network';
import { outageOf } from '../../src/db/outage';
import { describeError } from '../../src/runtime/log';
import { OWNER } from '../support/portal';
import { useDebtor, usePortal } from '../support/use-portal';
import { usePaidServer, useServer, useSettings } from './installation';

test('private replies and refusals carry the security headers and are never cached', async () => {
  const { portal, customer } = await useDebtor();
  for (const { headers } of [await customer.api.get('/home'), await portal.stranger.get('/home')]) {
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringMatching(
        /script-src 'self';.*frame-ancestors 'none'/,
      ),
      'referrer-policy': 'no-referrer',
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
    });
  }
});

test('a long reply is compressed for a caller who accepts that, and a short one never', async () => {
  const { portal, owner, branch, customer } = await useDebtor();
  const address = 'Calle Peñón 示例 '.repeat(8).trim();
  await Promise.all(Array.from({ length: 30 }, () => portal.addNewCustomer(branch, { address })));
  const plain = await owner.get('/customers', { 'accept-encoding': 'identity' });
  for (const [accepted, encoding] of [
    ['gzip, deflate, br', 'gzip'],
    ['br;q=1, gzip;q=0.05', 'gzip'],
    ['gzip;q=0.0, br', null],
    ['identity', null],
  ]) {
    const { headers, body } = await owner.get('/customers', { 'accept-encoding': accepted });
    expect([headers.get('content-encoding'), body], accepted).toEqual([encoding, plain.body]);
  }
  expect((await customer.api.get('/home')).headers.get('content-encoding')).toBeNull();
});

test('the rate limit stops one account and spares its neighbours at the same address', async () => {
  const { portal, branch, customer } = await useDebtor({ env: { CALLS_PER_MINUTE: '5' } });
  const neighbour = await portal.addCustomer(branch);
  const replies = await Promise.all(Array.from({ length: 12 }, () => customer.api.get('/home')));
  const refused = replies.find(reply => reply.status === 429);
  expect(refused.body.code).toBe('too_many');
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await neighbour.api.get('/home')).status).toBe(200);
});

test.each([
  ['loopback, by default', '', 200],
  ['anyone else', 'none', 429],
])('X-Forwarded-For from %s', async (_, TRUST_PROXY, status) => {
  const { stranger, ctx } = await usePortal({ env: { TRUST_PROXY } });
  const warned = vi.spyOn(ctx.log, 'warn');
  const from = (address: string) => ({ 'x-forwarded-for': address });
  for (let attempt = 0; attempt < 10; attempt++)
    await stranger.post('/auth/staff', { ...OWNER, password: 'wrong-guess' }, from('192.0.2.1'));
  // The proxy appends the address that it saw. What comes before is the caller's own word.
  expect((await stranger.post('/auth/staff', OWNER, from('192.0.2.2, 192.0.2.1'))).status).toBe(
    429,
  );
  expect((await stranger.post('/auth/staff', OWNER, from('192.0.2.2'))).status).toBe(status);
  const ignored = warned.mock.calls.filter(([, line]) => line?.includes('Ignored X-Forwarded-For'));
  expect(ignored).toHaveLength(status === 200 ? 0 : 1);
});

test.each([
  ['2001:db8:0:7:a:b:c:d', '2001:db8:0:7::/64'],
  ['2001:0DB8::7:0:0:0:1', '2001:db8:0:7::/64'],
  ['2001:db8::', '2001:db8:0:0::/64'],
  ['::1', '0:0:0:0::/64'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.1'],
  ['192.0.2.1', '192.0.2.1'],
])('limits count %s as %s', (address, network) => {
  expect(networkOf(address)).toBe(network);
});

test('guesses from all over one IPv6 network share a throttle', async () => {
  const { stranger } = await usePortal({ env: { TRUST_PROXY: 'loopback' } });
  const signIn = (password: string, address: string) =>
    stranger.post('/auth/staff', { ...OWNER, password }, { 'x-forwarded-for': address });
  for (let host = 0; host < 10; host++) await signIn('wrong-guess', `2001:db8::${host}`);
  expect((await signIn(OWNER.password, '2001:db8::ff')).status).toBe(429);
  expect((await signIn(OWNER.password, '2001:db8:0:1::ff')).status).toBe(200);
});

test('a photo folder that cannot be written refuses the transfer and leaves no record', async () => {
  const { customer, payment, ...server } = await usePaidServer(await useSettings());
  const photos = join(server.photoPath, '../..');
  rmSync(photos, { recursive: true });
  expect((await customer.api.get(`/payments/${payment.id}/photo`)).body.code).toBe('photo_missing');

  writeFileSync(photos, '');
  const { status, body } = await server.sendTransfer(customer, {}, { 'accept-language': 'es' });
  expect([status, body.code]).toEqual([503, 'photos_unavailable']);
  expect(body.message).toContain('No se pueden guardar');
  expect((await customer.api.read('/payments')).items).toHaveLength(1);
});

test('a request under way at shutdown is answered', async () => {
  const server = await useServer(await useSettings());
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const call = request(`${server.url}/api/auth/staff`, { method: 'POST', headers });
  await once(call, 'continue');
  const stopped = server.stop();
  const [response] = await once(call.end(JSON.stringify(OWNER)), 'response');
  expect(JSON.parse(await text(response))).toHaveProperty('token');
  await stopped;
});

test("a logged database error holds none of the row's values", async () => {
  const { portal, customer } = await useDebtor({ env: { LOG_LEVEL: 'silent' } });
  for (const change of [{ dueDay: 99 }, { dueDay: customer.code }]) {
    const error = await portal.ctx.db
      .updateTable('customers')
      .set(change)
      .execute()
      .catch(e => e);
    const logged = JSON.stringify(describeError(new AggregateError([error], 'A job failed')));
    expect(logged).toContain(error.code);
    expect(logged).not.toMatch(new RegExp(`${customer.code}|argon2|Sample Customer`));
    expect(outageOf(error)).toBeNull();
  }
});
