import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { MissingFile } from '../../src/adapters/file-store';
import { openFileStore } from '../../src/adapters/open-file-store';
import { readSettings } from '../../src/runtime/settings';
import { useDebtor } from '../support/use-portal';

/** A stand-in that checks no signature. `drills/run.ts --seaweedfs` runs against a real store. */
async function useBucket() {
  const objects = new Map<string, Buffer>();
  const server = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url!, 'http://localhost');
    const key = pathname.slice('/photos/'.length);
    const xml = (status: number, body: string) =>
      response.writeHead(status, { 'content-type': 'application/xml' }).end(body);
    if (!request.headers.authorization?.includes('Credential=key/'))
      return xml(403, '<Error><Code>InvalidAccessKeyId</Code></Error>');
    if (request.method === 'PUT') objects.set(key, await buffer(request));
    if (request.method === 'DELETE') objects.delete(key);
    if (request.method !== 'GET') return response.end();
    if (objects.has(key)) return response.end(objects.get(key));
    if (key) return xml(404, '<Error><Code>NoSuchKey</Code></Error>');

    const [first, next] = [...objects.keys()].filter(
      name => name >= (searchParams.get('continuation-token') ?? ''),
    );
    const item = `<Contents><Key>${first}</Key><LastModified>2027-01-06T15:00:00Z</LastModified></Contents>`;
    const more = next ? `<NextContinuationToken>${next}</NextContinuationToken>` : '';
    return xml(200, `<ListBucketResult>${item}${more}</ListBucketResult>`);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const S3_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}/photos`;
  return { objects, env: { S3_URL, S3_ACCESS_KEY: 'key', S3_SECRET_KEY: 'secret' } };
}

test('files are stored, listed page by page and removed', async () => {
  const store = await openFileStore(readSettings((await useBucket()).env));
  for (const key of ['a/1.jpg', 'b/2.jpg', 'c/3.jpg']) await store.put(key, Buffer.from(key));
  await store.remove('b/2.jpg');

  expect(String(await store.get('c/3.jpg'))).toBe('c/3.jpg');
  await expect(store.get('b/2.jpg')).rejects.toThrow(MissingFile);
  const keys = [];
  for await (const { key } of store.list()) keys.push(key);
  expect(keys).toEqual(['a/1.jpg', 'c/3.jpg']);
});

test("a transfer's photo goes to the bucket and comes back", async () => {
  const { objects, env } = await useBucket();
  const { portal, customer } = await useDebtor({ env });
  const { id } = await portal.addTransfer(customer);
  expect([...objects.values()]).toEqual([await customer.api.read(`/payments/${id}/photo`)]);
});

test('a store that refuses our key makes no payment', async () => {
  const env = { ...(await useBucket()).env, S3_ACCESS_KEY: 'wrong', LOG_LEVEL: 'silent' };
  const { portal, customer } = await useDebtor({ env });
  const { status, body } = await portal.sendTransfer(customer);
  expect([status, body.code]).toEqual([503, 'photos_unavailable']);
  expect((await customer.api.read('/payments')).items).toEqual([]);
});
