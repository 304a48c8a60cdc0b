import { expect, onTestFinished, test, vi } from 'vitest';
import { runJobs } from '../../src/jobs/run-jobs';
import { resetPassword } from '../../src/modules/auth/reset-password';
import { checkBooks } from '../../src/operations/check-books';
import { useMockProcessor } from '../cards/support/mock-processor';
import { deliver } from '../cards/support/checkout';
import { client, ok, OWNER } from '../support/portal';
import { PIN } from '../support/seeding';
import { useServer, useSettings } from './installation';

const DAY = 24 * 60 * 60 * 1000;

/** A live portal on a machine whose clock can be set wrong. */
async function useLivePortal(env: object = {}) {
  const today = Date.now();
  vi.useFakeTimers({ toFake: ['Date'], shouldAdvanceTime: true, now: today });
  onTestFinished(() => void vi.useRealTimers());
  const settings = { ...(await useSettings()), PORTAL_MODE: 'live' as const, ...env };
  const server = await useServer(settings);
  const customer = await server.addCustomer(await server.addBranch());
  const invoice = await server.addInvoice(customer);
  const stranger = client(server.url);
  const setClock = (days: number) => void vi.setSystemTime(today + days * DAY);
  async function signInAt(days: number) {
    setClock(days);
    server.owner.token = ok(await stranger.post('/auth/staff', OWNER)).token;
  }
  return { ...server, settings, customer, invoice, stranger, setClock, signInAt };
}

test.each([
  [365, 'clock_ahead'],
  [-2, 'clock_behind'],
])('with the clock off by %i days nothing is issued until it is mended', async (days, hold) => {
  const { customer, settings, setClock, ...first } = await useLivePortal();
  const pending = await first.addTransfer(customer);
  await runJobs(first.ctx);
  const invoices = await first.owner.read('/invoices');
  await first.stop();

  setClock(days);
  const { owner, ctx, url } = await useServer(settings);
  const logged = vi.spyOn(ctx.log, 'error');
  await runJobs({ ...ctx });
  expect(logged.mock.calls).toEqual([[expect.objectContaining({ hold }), expect.any(String)]]);
  expect((await owner.read('/invoices')).items.map(({ id }) => id)).toEqual(
    invoices.items.map(({ id }) => id),
  );
  expect(await owner.read('/warnings')).toMatchObject({ hold });
  const refused = await owner.post(`/payments/${pending.id}/approve`);
  expect([refused.status, refused.body.code]).toEqual([503, 'issuing_paused']);

  setClock(0);
  await runJobs(ctx);
  // Sign-ins from before were not swept away as expired.
  const { token } = first.owner;
  ok(await client(url, customer.api.token).get('/home'));
  expect(await client(url, token).read('/warnings')).toMatchObject({ hold: null });
  ok(await client(url, token).post(`/payments/${pending.id}/approve`));
  const ends = await ctx.db.selectFrom('sessions').select('expiresAt').execute();
  expect(ends.filter(({ expiresAt }) => Date.parse(expiresAt) > Date.now() + 31 * DAY)).toEqual([]);
});

test('billing catches up after 35 days by itself, and after more once an owner confirms', async () => {
  const { owner, ctx, signInAt } = await useLivePortal();
  const count = async () => (await owner.read('/invoices')).items.length;
  await signInAt(34);
  await runJobs(ctx);
  const billed = await count();
  expect(billed).toBeGreaterThan(1);

  const { serverTime: stale } = await owner.read('/operations');
  await signInAt(100);
  await runJobs(ctx);
  expect(await count()).toBe(billed);
  expect((await owner.post('/operations/confirm-date', { serverTime: stale })).status).toBe(409);
  ok(await owner.post('/operations/confirm-date', await owner.read('/operations')));
  await runJobs(ctx);
  expect(await count()).toBeGreaterThan(billed + 1);
  expect(await checkBooks(ctx.db)).toEqual([]);
});

test('a card capture under a wrong clock waits, and is recorded once the clock is mended', async () => {
  const mock = await useMockProcessor();
  const { customer, invoice, owner, ctx, url, signInAt } = await useLivePortal({
    CARD_PROCESSOR: mock.adapterPath(),
  });
  const { id } = ok(await customer.api.post('/payments/card', { invoiceIds: [invoice.id] }));
  await signInAt(365);
  expect(await deliver(url, mock.charge(id))).toBe(503);
  expect((await owner.read(`/payments/${id}`)).status).toBe('processing');

  await signInAt(0);
  await runJobs(ctx);
  expect(await ctx.db.selectFrom('payments').select('status').execute()).toEqual([
    { status: 'approved' },
  ]);
});

test('no lock outlasts its length, and the reset-password command lifts a throttle', async () => {
  const { customer, stranger, ctx, owner, setClock } = await useLivePortal();
  const { id: ownerId } = await owner.read('/me');
  const asCustomer = async (pin: string) =>
    (await stranger.post('/auth/customer', { code: customer.code, pin })).status;
  const asOwner = async (password: string) =>
    (await stranger.post('/auth/staff', { ...OWNER, password })).status;
  const guess = () => Promise.all(Array.from({ length: 10 }, () => asOwner('wrong-guess')));

  setClock(365);
  await Promise.all([guess(), ...Array.from({ length: 5 }, () => asCustomer('9999'))]);
  expect([await asCustomer(PIN), await asOwner(OWNER.password)]).toEqual([423, 429]);
  setClock(0);
  expect((await owner.read(`/customers/${customer.id}`)).lockedUntil).toBeNull();
  expect([await asCustomer(PIN), await asOwner(OWNER.password)]).toEqual([200, 200]);

  await guess();
  expect(await asOwner(OWNER.password)).toBe(429);
  await resetPassword(ctx, null, ownerId, 'from-the-command');
  expect(await asOwner('from-the-command')).toBe(200);
});
