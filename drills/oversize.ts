import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import sharp from 'sharp';
import { scratchFolder, until } from './support/processes';
import { setUpProvider } from './support/provider';
import { type Options, Server } from './support/server';

const MEGABYTE = 2 ** 20;
const CAP_MEGABYTES = 640;

/** Sends `head` and then up to a gigabyte, and gives the status as soon as there is one. */
function flood(url: string, headers: Record<string, string>, head: string): Promise<number> {
  const filler = Buffer.alloc(64 * 1024, 'a');
  const body = Readable.from([head, ...Array<Buffer>(16_384).fill(filler)]);
  return new Promise((resolve, reject) => {
    const call = request(url, { method: 'POST', headers }, ({ statusCode = 0 }) => {
      resolve(statusCode);
      call.destroy();
    });
    body.pipe(call.on('error', reject));
  });
}

/** Starts uploads that stop just short of their end. Gives the statuses of those that are refused. */
async function stall(
  url: string,
  headers: Record<string, string>,
  head: string,
): Promise<number[]> {
  const statuses: number[] = [];
  const filler = Buffer.alloc(5 * MEGABYTE - 1024);
  const calls = Array.from({ length: 200 }, () =>
    request(url, { method: 'POST', headers }, ({ statusCode = 0 }) => statuses.push(statusCode)).on(
      'error',
      () => {},
    ),
  );
  for (const call of calls) for (const chunk of [head, filler]) call.write(chunk);
  await until('all but 20 stalled uploads to be refused', () => statuses.length >= 180);
  for (const call of calls) call.destroy();
  return statuses;
}

async function post(url: string, body: string): Promise<number> {
  const headers = { 'content-type': 'application/json' };
  return (await fetch(url, { method: 'POST', headers, body })).status;
}

/** Input that is made to use up memory, sent to a server that the kernel gives little. */
export async function oversize({ cli, short }: Options): Promise<string> {
  const cap = ['prlimit', `--data=${CAP_MEGABYTES * MEGABYTE}`];
  const server = new Server(cli, { DATA_DIR: scratchFolder(), WORKERS: '1' }, cap);
  const url = await server.start();
  const provider = await setUpProvider(url, 1);
  const [customer] = provider.customers;
  assert(customer);
  await provider.addInvoice(customer);
  await provider.addTransfer(customer);

  const create = { width: 16_000, height: 16_000, channels: 3, background: 'white' } as const;
  const hugePng = await sharp({ create, limitInputPixels: false }).png().toBuffer();
  const upload = {
    authorization: `Bearer ${customer.api.token}`,
    'content-type': 'multipart/form-data; boundary=cut',
  };
  const photoPart =
    '--cut\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';
  const signIn = `${url}/api/auth/customer`;
  const nested = (depth: number): string => `{"code":${'['.repeat(depth)}${']'.repeat(depth)}}`;
  const transfer = async (photo: Buffer): Promise<number> =>
    (await provider.sendTransfer(customer, { photo })).status;

  const cases: [string, number, () => Promise<number>][] = [
    ['endless JSON', 413, () => flood(signIn, { 'content-type': 'application/json' }, '{"code":"')],
    ['an endless photo', 413, () => flood(`${url}/api/payments/transfer`, upload, photoPart)],
    ['a 6 MB photo', 413, () => transfer(Buffer.alloc(6 * MEGABYTE))],
    ['a PNG of 256 megapixels', 422, () => transfer(hugePng)],
    ['JSON 30,000 deep', 422, () => post(signIn, nested(30_000))],
    ['JSON 1,000,000 deep', 413, () => post(signIn, nested(1_000_000))],
  ];
  let slowest = 0;
  for (const [name, status, send] of cases) {
    for (let round = 0; round < (short ? 2 : 20); round++) {
      const started = performance.now();
      assert.equal(await send().catch(String), status, name);
      slowest = Math.max(slowest, performance.now() - started);
    }
  }
  // The short run is for shared machines, where a time proves nothing.
  assert(short || slowest < 1000, `The slowest refusal took ${slowest} ms`);

  const stalled = await stall(`${url}/api/payments/transfer`, upload, photoPart);
  assert.deepEqual(new Set(stalled), new Set([429]));
  await until(
    'uploads to be taken again',
    async () => (await provider.sendTransfer(customer)).status === 200,
  );
  assert.equal((await provider.owner.read('/payments')).items.length, 2);
  const peak = /VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${server.current.pid}/status`, 'utf8'));
  await server.stop();
  await server.command('check');
  return `slowest refusal ${Math.round(slowest)} ms; peak memory ${Math.round(Number(peak?.[1]) / 1024)} MB under a cap of ${CAP_MEGABYTES} MB`;
}
