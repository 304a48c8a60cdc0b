import { expect, test } from 'vitest';
import { ok } from '../support/client';
import { samplePhoto } from '../support/seeding';
import { useDebtor } from '../support/use-portal';
import { statementOf, uploadForm } from '../access/world';
import { balancesOf, expectSoundBooks, record, sendRecord } from './support';
import { expectTiesOut } from './tie-out';

const reason = 'Wrong customer';

/** A son and his mother, who owe 25.00 each. */
async function useFamily() {
  const { customer: son, ...world } = await useDebtor();
  const mother = await world.portal.addCustomer(world.branch, { name: 'Sample Mother' });
  await world.portal.addInvoice(mother);
  const parts = (his: number, hers: number, other = mother) => [
    { customerId: son.id, amount: his },
    { customerId: other.id, amount: hers },
  ];
  return { ...world, son, mother, parts };
}

test('a payment split at the counter gives each a receipt, and its parts must add up', async () => {
  const { portal, owner, son, mother, parts } = await useFamily();
  const abroad = await portal.addNewCustomer(await portal.addBranch({ currency: 'EUR' }));
  for (const wrong of [parts(2500, 2400), parts(2500, 2500, son), parts(2500, 2500, abroad), []]) {
    const { status, body } = await sendRecord(owner, son, { amount: 5000, parts: wrong });
    expect([status, Object.keys(body.fields)]).toEqual([422, ['parts']]);
  }
  const transfer = { method: 'transfer', bankReference: 'TRX-804211', refuseDuplicate: true };
  const his = await record(owner, son, { ...transfer, amount: 5000, parts: parts(3000, 2000) });
  expect(his).toMatchObject({ amount: 3000, related: [{ relation: 'part', amount: 2000 }] });
  const hers = await mother.api.read(`/payments/${his.related[0].id}`);
  expect(hers.receipt.number).not.toBe(his.receipt.number);
  expect(hers.related).toBeUndefined();
  expect(await balancesOf(portal, son, mother)).toEqual([-500, 500]);
  await expectSoundBooks(portal);
});

test("a transfer split in review keeps the sender's photo from the others, and is decided once", async () => {
  const { portal, owner, son, mother, parts } = await useFamily();
  const { id } = await portal.addTransfer(son, { amount: 5000 });
  const split = (body: object) => owner.post(`/payments/${id}/split`, body);
  expect((await split({ parts: parts(2500, 2400) })).body.fields.parts).toContain('$49.00');
  const short = { parts: parts(2500, 2400), receivedAmount: 4900 };
  expect((await split(short)).body.fields).toHaveProperty('reason');

  const his = ok(await split({ ...short, reason: 'Bank fee' }));
  expect(his).toMatchObject({ status: 'approved', amount: 2500, claimedAmount: 5000 });
  expect((await split({ ...short, reason: 'Again' })).status).toBe(409);
  expect((await mother.api.get(`/payments/${his.related[0].id}/photo`)).status).toBe(404);
  expect((await son.api.read('/notifications')).items[0].body).toContain('several accounts');
  expect(await balancesOf(portal, son, mother)).toEqual([0, 100]);
  await expectSoundBooks(portal);
});

test('a move is a reversal and a new payment, still in the name of who took the money', async () => {
  const { portal, owner, branch, son, mother } = await useFamily();
  const cashier = await portal.addAdmin([branch]);
  const wrong = await record(cashier.api, son, { photo: await samplePhoto() });
  const move = (to: { id: string }) =>
    owner.post(`/payments/${wrong.id}/move`, { customerId: to.id, reason });
  expect((await move(son)).status).toBe(422);
  const abroad = await portal.addNewCustomer(await portal.addBranch({ currency: 'EUR' }));
  expect((await move(abroad)).status).toBe(422);

  const replies = await Promise.all([move(mother), move(mother)]);
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
  const right = replies.find(reply => reply.status === 200)!.body;
  expect(right).toMatchObject({
    method: 'cash',
    reviewedBy: cashier.id,
    related: [{ relation: 'moved_from', id: wrong.id, label: 'reversed' }],
  });
  expect(await owner.read(`/payments/${wrong.id}`)).toMatchObject({
    receipt: { voided: true },
    related: [{ relation: 'moved_to', id: right.id }],
  });
  expect((await son.api.get(`/payments/${wrong.id}/photo`)).status).toBe(404);
  expect((await mother.api.get(`/payments/${right.id}/photo`)).status).toBe(200);
  expect(await balancesOf(portal, son, mother)).toEqual([2500, 0]);
  const { items } = await owner.read('/audit');
  expect(items.map((row: any) => `${row.action} ${row.entityId}`)).toEqual(
    expect.arrayContaining([`payment.reverse ${wrong.id}`, `payment.record ${right.id}`]),
  );
  await expectSoundBooks(portal);
});

test('only an owner reverses, only what was approved, and only once', async () => {
  const { portal, owner, branch, customer } = await useDebtor();
  const admin = await portal.addAdmin([branch]);
  const pending = await portal.addTransfer(customer);
  const cash = await record(admin.api, customer);
  const reverse = ({ id }: { id: string }, api = owner) =>
    api.post(`/payments/${id}/reverse`, { reason });
  expect((await reverse(cash, admin.api)).status).toBe(403);
  expect((await admin.api.read('/owners')).items).toEqual([{ displayName: 'Sample Owner' }]);
  expect((await reverse(pending)).status).toBe(409);
  expect(ok(await reverse(cash))).toMatchObject({ label: 'reversed', receipt: { voided: true } });
  expect((await reverse(cash)).status).toBe(409);
  expect(await balancesOf(portal, customer)).toEqual([2500]);
  await expectSoundBooks(portal);
});

test('the customer is told when a receipt is replaced', async () => {
  const { owner, customer } = await useDebtor();
  const { id, receipt } = await record(owner, customer);
  ok(await owner.post(`/receipts/${receipt.id}/void`, { reason, reversePayment: false }));
  expect((await customer.api.read('/notifications')).items[0]).toMatchObject({
    title: 'Receipt replaced',
    targetRoute: `/payments/${id}`,
  });
});

test('one bank line backs every part, follows a move, and is freed by a reversal', async () => {
  const { portal, owner, branch, son, parts } = await useFamily();
  const transfer = { method: 'transfer', bankReference: 'TRX-804211', parts: parts(1500, 1000) };
  const his = await record(owner, son, transfer);
  const file = statementOf('TRX-804211');
  ok(await owner.post('/statements', uploadForm({ branchId: branch.id, file })));
  const deposits = async () => (await expectTiesOut(owner, '')).currencies[0].deposits;
  expect(await deposits()).toEqual({ matched: 2500, setAside: 0, unclaimed: 0 });

  const { id: customerId } = await portal.addNewCustomer(branch);
  const moved = ok(await owner.post(`/payments/${his.id}/move`, { customerId, reason }));
  expect(await deposits()).toMatchObject({ matched: 2500, unclaimed: 0 });
  ok(await owner.post(`/payments/${moved.id}/reverse`, { reason }));
  expect(await deposits()).toMatchObject({ matched: 1000, unclaimed: 1500 });
  await expectTiesOut(owner, '', 50);
  await expectSoundBooks(portal);
});
