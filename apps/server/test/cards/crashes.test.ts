import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { deliver as post } from '../../assets/card-examples/mocks/server.mjs';
import { openDatabase } from '../../src/db/open';
import { readSettings } from '../../src/runtime/settings';
import { client, ok } from '../support/client';
import { testDatabase } from '../support/database';
import { OWNER } from '../support/portal';
import { startProcess } from '../support/process';
import { seeding } from '../support/seeding';
import { submitTestCard } from '../support/stand-in';
import { deliver, moneyIn, PAID, useCardDebtor, WAITING } from './support/checkout';
import { CHILE, KINDS } from './support/example';
import { comeBack, EMAIL, useExample } from './support/kind';
import { useMockProcessor } from './support/mock-processor';

const EVENTUALLY = { timeout: 30_000, interval: 200 };

/** An adapter whose server dies the moment that `method` has an answer containing `word`. */
const dyingAfter = (method: string, word: string) => `{
  ...processor,
  async ${method}(...call) {
    const answer = await processor.${method}(...call);
    if (JSON.stringify(answer ?? null).includes('${word}')) process.kill(process.pid, 'SIGKILL');
    return answer;
  },
}`;

/** A server in a process of its own, on a database that outlives it, with one debtor. */
async function useInstallation(settings: Record<string, string>, branch = {}) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'card-crash-'));
  const database = await testDatabase();
  onTestFinished(async () => {
    await database.drop();
    rmSync(DATA_DIR, { recursive: true });
  });
  const DATABASE_URL = database.url === ':memory:' ? '' : database.url;
  const base = {
    PORT: '0',
    WORKERS: '1',
    SETUP_TOKEN: 'token',
    DATA_DIR,
    DATABASE_URL,
    ...settings,
  };
  const server = await startProcess(base);
  const db = await openDatabase(readSettings(base), () => {});
  onTestFinished(() => db.destroy());

  const names = { providerName: 'Sample Fibre', displayName: 'Sample Owner', ...OWNER };
  const setup = { token: 'token', publicUrl: 'https://pay.example.com', ...names };
  const owner = client(server.url, ok(await client(server.url).post('/setup', setup)).token);
  const seed = seeding(server.url, owner);
  const customer = await seed.addCustomer(await seed.addBranch(branch));
  const invoiceIds = [(await seed.addInvoice(customer)).id];
  return {
    server,
    another: (changes = {}) => startProcess({ ...base, ...changes }),
    start: async ({ url } = server) =>
      ok(
        await client(url, customer.api.token).post('/payments/card', { invoiceIds, email: EMAIL }),
      ),
    money: () => moneyIn(db),
  };
}

test('killed after the processor opened the checkout, the server finds that same one', async () => {
  const mock = await useMockProcessor();
  const CARD_PROCESSOR = mock.adapterPath(dyingAfter('startCheckout', 'checkoutUrl'));
  const { server, another, start, money } = await useInstallation({ CARD_PROCESSOR });
  await expect(start()).rejects.toThrow('fetch failed');
  await server.ended;
  expect(await money()).toEqual(WAITING);

  const restarted = await another({ CARD_PROCESSOR: mock.adapterPath() });
  const { id, checkoutUrl } = await start(restarted);
  expect([...mock.orders.values()]).toMatchObject([
    { sheet: checkoutUrl, returnUrl: `https://pay.example.com/payments/${id}` },
  ]);
  await deliver(restarted.url, mock.charge(id));
  expect(await money()).toEqual(PAID);
});

test('killed after the processor said paid, the server settles when it starts again', async () => {
  const mock = await useMockProcessor();
  const CARD_PROCESSOR = mock.adapterPath(dyingAfter('lookUp', 'paid'));
  const { server, another, start, money } = await useInstallation({ CARD_PROCESSOR });
  const paid = mock.charge((await start()).id);
  await expect(deliver(server.url, paid)).rejects.toThrow('fetch failed');
  await server.ended;
  expect(await money()).toEqual(WAITING);

  const restarted = await another({ CARD_PROCESSOR: mock.adapterPath() });
  await expect.poll(money, EVENTUALLY).toEqual(PAID);
  expect(await deliver(restarted.url, paid)).toBe(200);
  expect(await money()).toEqual(PAID);
});

test.each(KINDS)('%s: killed between confirming and storing, it settles later', async kind => {
  const mock = await useExample(kind);
  const fatal =
    kind === 'confirm-on-return' ? dyingAfter('confirmReturn', '') : dyingAfter('lookUp', 'paid');
  const { server, another, start, money } = await useInstallation(
    { CARD_PROCESSOR: mock.adapterPath(fatal) },
    CHILE,
  );
  const { processorRef } = await start();
  const { callback, returned } = mock.press(mock.orders.get(processorRef), 'approve');
  const here = (message: any) => ({ ...message, to: server.url + new URL(message.to).pathname });
  await expect(callback ? post(here(callback)) : comeBack(here(returned))).rejects.toThrow();
  await server.ended;
  expect(await money()).toEqual(WAITING);

  await another({ CARD_PROCESSOR: mock.adapterPath() });
  await expect.poll(money, EVENTUALLY).toEqual(PAID);
  expect(mock.calls.filter(call => call.startsWith('PUT'))).toHaveLength(callback ? 0 : 1);
});

test('a failure halfway through the approval leaves none of it behind', async () => {
  const { portal, mock, start, deliver, money } = await useCardDebtor();
  const { db, log } = portal.ctx;
  const paid = mock.charge((await start()).id);
  log.level = 'silent';
  // With no counter, issuing the receipt fails after the money has been applied.
  const counter = db.deleteFrom('counters').where('kind', '=', 'receipt').returningAll();
  const removed = await counter.execute();
  expect(await deliver(paid)).toBe(500);
  await db.insertInto('counters').values(removed).execute();
  expect(await money()).toEqual(WAITING);
  await portal.runJobs();
  expect(await money()).toEqual(PAID);
});

test('two servers on one database make one checkout and one receipt, and log no callback', async () => {
  const mock = await useMockProcessor();
  const { server, another, start, money } = await useInstallation({
    CARD_PROCESSOR: mock.adapterPath(),
  });
  const second = await another();
  const servers = [server, second, server, second, server, second];
  const [{ id }] = await Promise.all(servers.map(each => start(each)));
  mock.charge(id);
  const paid = mock.sign({ order: mock.orders.get(id), card: '4242424242424242' });
  const statuses = await Promise.all(servers.map(({ url }) => deliver(url, paid)));
  expect(statuses).toEqual(servers.map(() => 200));
  expect(mock.orders.size).toBe(1);
  expect(await money()).toEqual(PAID);

  mock.faults.down = true;
  await deliver(server.url, paid);
  const { stdout, stderr } = await server.stop();
  expect(stdout).toContain('no answer from the card processor');
  expect(stdout + stderr).not.toContain('42424242');
});

test("the stand-in's sheet survives a restart", async () => {
  const { server, another, start, money } = await useInstallation({ PORTAL_MODE: 'sandbox' });
  const { checkoutUrl } = await start();
  await (await fetch(checkoutUrl)).text();
  server.child.kill('SIGKILL');
  await server.ended;

  const { url } = await another();
  await submitTestCard(checkoutUrl.replace(server.url, url), 'approve');
  await expect.poll(money, EVENTUALLY).toEqual(PAID);
});
