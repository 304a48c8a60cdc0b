import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { announce } from '../../src/modules/credits/announce';
import { balancesOf, expectSoundBooks, record } from '../counter/support';
import { ok } from '../support/client';
import { payByCard } from '../support/stand-in';
import { usePortal } from '../support/use-portal';

vi.mock('../../src/modules/credits/announce', { spy: true });
// One customer in each transaction, so that a batch of three has several.
vi.mock('../../src/runtime/pace', async importOriginal => {
  const pace = await importOriginal<typeof import('../../src/runtime/pace')>();
  return { ...pace, slicesOf: (items: unknown[]) => pace.slicesOf(items, 1) };
});

const reason = 'Sample reason';

/** A customer on 25.00 a month who owes nothing, and whose first due date is 28 January. */
async function useCustomer() {
  const portal = await usePortal({ env: { LOG_LEVEL: 'silent' } });
  const branch = await portal.addBranch();
  const customer = await portal.addCustomer(branch);
  const edit = (fields: object) => portal.owner.patch(`/customers/${customer.id}`, fields);
  const refund = async (amount: number) =>
    ok(
      await portal.owner.post('/refunds', {
        customerId: customer.id,
        method: 'cash',
        amount,
        reason,
      }),
    );
  return { portal, owner: portal.owner, branch, customer, edit, refund };
}

test('a batch of credit that failed half way is finished by sending it again, and so is its undoing', async () => {
  const { portal, owner, branch } = await useCustomer();
  await Promise.all([portal.addNewCustomer(branch), portal.addNewCustomer(branch)]);
  async function sendTwice(path: string, body: object) {
    const headers = { 'idempotency-key': randomUUID() };
    vi.mocked(announce).mockResolvedValueOnce().mockRejectedValueOnce(new Error('Power cut'));
    expect((await owner.post(path, body, headers)).status).toBe(500);
    await portal.ctx.db.updateTable('call_steps').set({ at: '2020-01-01T00:00:00.000Z' }).execute();
    return ok(await owner.post(path, body, headers));
  }
  const batchId = randomUUID();
  const batch = { branchId: branch.id, kind: 'each', amount: 100, batchId, reason };
  expect(await sendTwice('/credit-batches', batch)).toMatchObject({ customers: 3, total: 300 });
  expect(await sendTwice(`/credit-batches/${batchId}/cancel`, { reason })).toMatchObject({
    total: 0,
  });
  await expectSoundBooks(portal);
});

test.each([
  ['reject', 4000],
  ['reverse', 4000],
  ['reverse', 1000],
])('%s gives back months ahead that were since repriced to %i', async (undo, monthlyPrice) => {
  const { portal, owner, customer, edit } = await useCustomer();
  const { id } = await portal.addTransfer(customer, { amount: 7500, monthsAhead: 3 });
  if (undo === 'reverse') ok(await owner.post(`/payments/${id}/approve`));
  ok(await edit({ monthlyPrice, prorate: true }));
  ok(await owner.post(`/payments/${id}/${undo}`, { reason }));
  expect(await balancesOf(portal, customer)).toEqual([0]);

  await portal.setClock('2027-01-18T15:00:00Z');
  await portal.runJobs();
  expect(await balancesOf(portal, customer)).toEqual([monthlyPrice]);
  await expectSoundBooks(portal);
});

test('a payment that bounces after its months ahead were refunded leaves that refund owed', async () => {
  const { portal, owner, customer, edit, refund } = await useCustomer();
  const { id } = await record(owner, customer, {
    method: 'transfer',
    amount: 7500,
    monthsAhead: 3,
  });
  ok(await edit({ serviceStatus: 'cut_off' }));
  await refund(7500);
  ok(await owner.post(`/payments/${id}/reverse`, { reason }));
  expect(await balancesOf(portal, customer)).toEqual([7500]);
  await expectSoundBooks(portal);
});

test('a refund, which can still be cancelled, keeps its customer in its currency', async () => {
  const { portal, owner, customer, edit, refund } = await useCustomer();
  const abroad = await portal.addBranch({ currency: 'EUR' });
  await record(owner, customer);
  await refund(2500);
  const { status, body } = await edit({ branchId: abroad.id, planId: abroad.plan.id });
  expect([status, Object.keys(body.fields ?? {})]).toEqual([422, ['branchId']]);
});

test('only staff read why a card refund was made or refused', async () => {
  const { portal, owner, customer } = await useCustomer();
  const invoice = await portal.addInvoice(customer);
  const { id } = await payByCard(portal, customer, [invoice.id]);
  ok(await owner.post(`/invoices/${invoice.id}/void`, { reason }));
  // The stand-in refuses 402.
  for (const amount of [402, 500])
    ok(await owner.post(`/payments/${id}/refund`, { amount, reason }));
  const reasonsFor = async (api: typeof owner) =>
    (await api.read(`/adjustments?customerId=${customer.id}`)).items
      .flatMap((row: any) => [row.reason, row.cancelReason])
      .filter(Boolean);
  expect(await reasonsFor(owner)).toHaveLength(3);
  expect(await reasonsFor(customer.api)).toEqual([]);
});
